import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {fromRoot} from '../../server/src/paths';
import {ok, refused} from '../support/caller';
import {extractResetCode} from '../support/smsGateway';
import {startTestServer} from '../support/testServer';

let log = '';
let smsText = '';
const server = await startTestServer(
  {LOG_LEVEL: 'info'},
  {
    webRoot: fromRoot('public'),
    logStream: {write: line => (log += line)},
    codeSender: {
      channel: 'sms',
      async send({to, text}) {
        smsText = text;
        throw new Error(`Failed to send "${text}" to ${to}`);
      },
    },
  },
);
after(server.stop);
beforeEach(() => (log = ''));
const {anonymous} = server;
const ho = await server.createUser('ho');

function assertNotLogged(...secrets: string[]) {
  assert.deepEqual(
    secrets.filter(secret => log.includes(secret)),
    [],
  );
}

test('sign-in and refresh log no password or token', async () => {
  const user = await server.createUser('dealer');
  await ok(user.get('/me'));
  await ok(anonymous.post('/auth/refresh', {refreshToken: user.refreshToken}));
  assert.match(log, /"route":"\/auth\/refresh"/);
  assertNotLogged(user.password, user.accessToken, user.refreshToken);
});

test('a mobile number in a URL is not logged', async () => {
  for (const prefix of ['/admin/users?q=', '/unknown/', '/%zz', '/app/x?q=']) {
    await ho.get(prefix + ho.mobile);
  }
  assert.match(log, /"route":"\/admin\/users"/);
  assertNotLogged(ho.mobile);
});

test('a delivery failure is logged without the code or recipient', async () => {
  const {loginId, mobile} = await server.createUser('dealer');
  await ok(anonymous.post('/auth/forgot-password', {loginId}));
  await ok(anonymous.get('/health'));
  const code = extractResetCode(smsText);
  await ok(
    anonymous.post('/auth/reset-password', {
      loginId,
      code,
      newPassword: 'a new password',
    }),
  );
  assert.match(log, /reset code delivery failed/);
  // Delimited, because a timestamp can contain the same six digits.
  assertNotLogged(` ${code}`, `"${code}"`, mobile, 'a new password');
});

test('a failed query is logged without its parameters', async () => {
  await server.db.execute(
    sql`alter table users add check (name <> 'Rejected')`,
  );
  const mobile = '9400000002';
  const body = {
    role: 'dealer',
    branchId: ho.branchId,
    loginId: 'rejected',
    name: 'Rejected',
    password: 'first password',
    mobile,
    // Formatted like a stack frame, which the log does include.
    address: `Call\n    at ${mobile}`,
  };
  await refused(ho.post('/admin/users', body), 500, 'server_fault');
  assert.match(log, /"route":"\/admin\/users".*"code":"23514"/);
  assertNotLogged(mobile, body.password, '$argon2');
});
