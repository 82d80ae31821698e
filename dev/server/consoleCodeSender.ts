import type {CodeSender} from '../../server/src/features/auth/codeSenders';

/** Writes each password reset SMS to standard output. */
export const consoleCodeSender: CodeSender = {
  channel: 'sms',
  async send({to, text}) {
    console.log(`SMS to ${to}: ${text}`);
  },
};
