import {fieldError, found, recoveryEndpoints} from '@pumpsetu/domain';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {finished} from 'node:stream';
import {registerRoute} from '../../http/route';
import type {CodeMessage, CodeSender} from './codeSenders';
import {setDeviceCookie} from './cookies';
import {issueResetCode, resetPasswordWithCode} from './recovery.service';

type SendError = Error & {code?: string; cause?: {code?: string}};

// Deferred so that neither latency nor a delivery error reveals that the login ID exists.
function sendCodeAfterResponse(
  reply: FastifyReply,
  sender: CodeSender,
  message: CodeMessage,
): void {
  finished(reply.raw, () =>
    sender.send(message).catch(({name, code, cause}: SendError) =>
      // `error.message` may contain the recipient, so only the code is logged.
      reply.log.error(
        {channel: sender.channel, reason: cause?.code ?? code ?? name},
        'reset code delivery failed',
      ),
    ),
  );
}

export function registerRecoveryRoutes(app: FastifyInstance): void {
  const {codeSender, config, database} = app.dependencies;

  registerRoute(app, recoveryEndpoints.getChannel, async () => ({
    channel: codeSender?.channel ?? null,
  }));

  registerRoute(
    app,
    recoveryEndpoints.sendCode,
    async (context, {body, reply}) => {
      const sender = found(codeSender, 'code_sender_missing');
      const message = await issueResetCode(
        context,
        {...body, channel: sender.channel},
        config.TOKEN_SECRET,
      );
      if (message) {
        sendCodeAfterResponse(reply, sender, message);
      }
      return {ok: true};
    },
    {ownTransaction: true},
  );

  registerRoute(
    app,
    recoveryEndpoints.resetPassword,
    async (context, {body, reply}) => {
      const isValid = await database.transaction(db =>
        resetPasswordWithCode({...context, db}, body, config.TOKEN_SECRET),
      );
      if (!isValid) {
        throw fieldError('code', 'wrong_reset_code');
      }
      setDeviceCookie(reply, body.loginId);
      return {ok: true};
    },
    {ownTransaction: true},
  );
}
