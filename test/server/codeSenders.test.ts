import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createCodeSender} from '../../server/src/features/auth/codeSenders';
import {ok} from '../support/caller';
import {extractResetCode, startSmsGateway} from '../support/smsGateway';
import {startTestServer} from '../support/testServer';

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({username, password}, _, done) =>
    done(null, {user: {username, password}}),
  async onData(stream, {user, envelope}, done) {
    smtpServer.emit('mail', {
      credentials: user,
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({address}) => address),
      source: await text(stream),
    });
    done();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
const SMTP_URL = `smtp://mailer:p%40ss@127.0.0.1:${smtpServer.server.address().port}`;
const server = await startTestServer(
  {},
  {
    codeSender: createCodeSender({
      SMTP_URL,
      MAIL_FROM: 'PumpSetu <codes@example.com>',
    }),
  },
);

const gateway = await startSmsGateway();
const smsSender = createCodeSender({
  SMS_GATEWAY_URL: gateway.url,
  SMS_GATEWAY_TOKEN: 'gateway-token',
})!;
const SMS = {to: '+919000000001', text: 'કોડ: 123456'};

after(() => Promise.all([server.stop(), smtpServer.close(), gateway.stop()]));

const requestCode = ({loginId}) =>
  ok(server.anonymous.post('/auth/forgot-password', {loginId}));
const waitForMail = async () => (await once(smtpServer, 'mail'))[0];

test('mail is sent with the credentials of SMTP_URL and the address of MAIL_FROM', async () => {
  const user = await server.createUser('dealer', {email: 'shop@example.com'});
  const [mail] = await Promise.all([waitForMail(), requestCode(user)]);
  assert.deepEqual(mail.credentials, {username: 'mailer', password: 'p@ss'});
  assert.deepEqual([mail.from, mail.to], ['codes@example.com', [user.email]]);
});

test('a mailed code resets the password', async () => {
  const user = await server.createUser('dealer', {email: 'shop@example.com'});
  const [mail] = await Promise.all([waitForMail(), requestCode(user)]);
  const code = extractResetCode(mail.source.split('\r\n\r\n')[1]);
  await ok(
    server.anonymous.post('/auth/reset-password', {
      loginId: user.loginId,
      code,
      newPassword: 'long enough',
    }),
  );
});

test('no mail is sent for a user without an email address', async () => {
  const firstMail = waitForMail();
  await requestCode(await server.createUser('dealer'));
  await requestCode(
    await server.createUser('dealer', {email: 'second@example.com'}),
  );
  assert.deepEqual((await firstMail).to, ['second@example.com']);
});

test('an SMS is posted to SMS_GATEWAY_URL with the bearer token', async () => {
  const [received] = await Promise.all([
    gateway.receiveMessage(),
    smsSender.send(SMS),
  ]);
  assert.deepEqual(received, {...SMS, authorization: 'Bearer gateway-token'});
});

test('an error status from the SMS gateway rejects the send', async () => {
  await Promise.all([
    gateway.receiveMessage(402),
    assert.rejects(smsSender.send(SMS), {code: 'HTTP 402'}),
  ]);
});

test('no sender is created without SMTP_URL or SMS_GATEWAY_URL', () => {
  assert.equal(createCodeSender({}), undefined);
});

test('SMTP_URL requires MAIL_FROM', () => {
  assert.throws(() => createCodeSender({SMTP_URL}), /MAIL_FROM is not set/);
});

test('SMTP_URL and SMS_GATEWAY_URL are mutually exclusive', () => {
  assert.throws(
    () => createCodeSender({SMTP_URL, SMS_GATEWAY_URL: gateway.url}),
    /both set/,
  );
});
