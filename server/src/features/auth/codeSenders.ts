import type {CodeChannel} from '@pumpsetu/domain';
import {createTransport} from 'nodemailer';
import type {ServerConfig} from '../../config';
import {SetupError} from '../../setupError';

export interface CodeMessage {
  /** An email address, or a mobile as +91 and ten digits. */
  to: string;
  subject: string;
  text: string;
}

export interface CodeSender {
  channel: CodeChannel;
  send(message: CodeMessage): Promise<void>;
}

const TIMEOUT_MS = 15_000;

function createMailSender(url: string, from: string): CodeSender {
  const transport = createTransport(url, {from});
  return {
    channel: 'email',
    async send(message) {
      await transport.sendMail(message);
    },
  };
}

function createSmsSender(url: string, token: string | undefined): CodeSender {
  return {
    channel: 'sms',
    async send({to, text}) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && {authorization: `Bearer ${token}`}),
        },
        body: JSON.stringify({to, text}),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw Object.assign(
          new Error(`The SMS gateway responded with status ${response.status}`),
          {
            code: `HTTP ${response.status}`,
          },
        );
      }
    },
  };
}

/** Returns undefined if neither SMTP_URL nor SMS_GATEWAY_URL is set. */
export function createCodeSender({
  SMTP_URL,
  MAIL_FROM,
  SMS_GATEWAY_URL,
  SMS_GATEWAY_TOKEN,
}: ServerConfig): CodeSender | undefined {
  if (SMTP_URL && SMS_GATEWAY_URL) {
    throw new SetupError(
      'SMTP_URL and SMS_GATEWAY_URL are both set; unset one of them.',
    );
  }
  if (SMS_GATEWAY_URL) {
    return createSmsSender(SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN);
  }
  if (!SMTP_URL) {
    return undefined;
  }
  if (!MAIL_FROM) {
    throw new SetupError(
      'MAIL_FROM is not set; set it to the sender address for SMTP_URL.',
    );
  }
  return createMailSender(SMTP_URL, MAIL_FROM);
}
