import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {resetCodes} from '../../server/src/features/auth/auth.tables';
import {ok, refused} from '../support/caller';
import {extractResetCode} from '../support/smsGateway';
import {START_TIME, startTestServer} from '../support/testServer';

const NEW_PASSWORD = 'a new password';
const sentMessages = [];
const server = await startTestServer(
  {},
  {
    codeSender: {
      channel: 'sms',
      // Never resolves, so a response that awaited delivery would hang.
      send: message => new Promise(() => sentMessages.push(message)),
    },
  },
);
after(server.stop);
beforeEach(() => server.setTime(START_TIME));
const {anonymous} = server;
const ho = await server.createUser('ho');

const setElapsedSeconds = seconds =>
  server.setTime(
    new Date(Date.parse(START_TIME) + seconds * 1000).toISOString(),
  );
const resetPassword = ({loginId}, code) =>
  anonymous.post('/auth/reset-password', {
    loginId,
    code,
    newPassword: NEW_PASSWORD,
  });
const assertCodeRejected = (user, code) =>
  refused(resetPassword(user, code), 422, 'wrong_reset_code');
const getWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestMessage({loginId}) {
  assert.deepEqual(
    await ok(anonymous.post('/auth/forgot-password', {loginId})),
    {ok: true},
  );
  // Delivery starts after the response; a second round trip waits for that.
  await anonymous.get('/health');
  return sentMessages.pop();
}
const requestCode = async user =>
  extractResetCode((await requestMessage(user)).text);

test("the code is sent to the user's mobile as one SMS in their language", async () => {
  const dealer = await server.createUser('dealer', {language: 'gu'});
  const {to, text} = await requestMessage(dealer);
  assert.equal(to, `+91${dealer.mobile}`);
  assert.match(text, /^પંપસેતુ.{1,63}$/);
});

test('the code is not stored in plain text', async () => {
  const code = await requestCode(await server.createUser('dealer'));
  const rows = await server.db.select().from(resetCodes);
  assert.ok(rows.length > 0);
  assert.ok(!JSON.stringify(rows).includes(code));
});

test('a reset replaces the password and revokes every session', async () => {
  const dealer = await server.createUser('dealer');
  await ok(resetPassword(dealer, await requestCode(dealer)));
  await refused(dealer.get('/me'), 401, 'not_signed_in');
  await ok(
    anonymous.post('/auth/login', {
      loginId: dealer.loginId,
      password: NEW_PASSWORD,
    }),
  );
});

test('a code is single-use under concurrent requests', async () => {
  const dealer = await server.createUser('dealer');
  const code = await requestCode(dealer);
  const responses = await Promise.all(
    [1, 2, 3].map(() => resetPassword(dealer, code)),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [200, 422, 422]);
});

test('an unknown login ID gets the same responses and no message', async () => {
  const dealer = await server.createUser('dealer');
  const code = await requestCode(dealer);
  assert.equal(await requestMessage({loginId: 'unknown'}), undefined);
  assert.deepEqual(
    await assertCodeRejected({loginId: 'unknown'}, code),
    await assertCodeRejected(dealer, getWrongCode(code)),
  );
});

test('a deactivated user can neither use nor receive a code', async () => {
  const dealer = await server.createUser('dealer');
  const code = await requestCode(dealer);
  await ok(ho.patch(`/admin/users/${dealer.id}`, {active: false}));
  await assertCodeRejected(dealer, code);
  setElapsedSeconds(60);
  assert.equal(await requestMessage(dealer), undefined);
});

for (const [failureCount, expectedStatus] of [
  [4, 200],
  [5, 422],
]) {
  test(`the correct code returns ${expectedStatus} after ${failureCount} concurrent wrong codes`, async () => {
    const user = await server.createUser('customer');
    const code = await requestCode(user);
    await Promise.all(
      Array.from({length: failureCount}, () =>
        assertCodeRejected(user, getWrongCode(code)),
      ),
    );
    assert.equal((await resetPassword(user, code)).status, expectedStatus);
  });
}

for (const [elapsedSeconds, expectedStatus] of [
  [599, 200],
  [600, 422],
]) {
  test(`the correct code returns ${expectedStatus} after ${elapsedSeconds} seconds`, async () => {
    const user = await server.createUser('ss');
    const code = await requestCode(user);
    setElapsedSeconds(elapsedSeconds);
    assert.equal((await resetPassword(user, code)).status, expectedStatus);
  });
}

test('a code is accepted in Devanagari digits with spaces', async () => {
  const user = await server.createUser('ss');
  const code = await requestCode(user);
  await ok(
    resetPassword(user, [...code].map(digit => '०१२३४५६७८९'[digit]).join(' ')),
  );
});

test("changing the user's mobile invalidates the code", async () => {
  const dealer = await server.createUser('dealer');
  const code = await requestCode(dealer);
  await ok(ho.patch(`/admin/users/${dealer.id}`, {mobile: '9400000001'}));
  await assertCodeRejected(dealer, code);
});

test('a second request within a minute sends nothing and leaves the code valid', async () => {
  const user = await server.createUser('mechanic');
  const code = await requestCode(user);
  setElapsedSeconds(59);
  assert.equal(await requestMessage(user), undefined);
  await ok(resetPassword(user, code));
});

test('at most 5 codes are sent per day', async () => {
  const user = await server.createUser('mechanic');
  for (let minute = 0; minute < 5; minute++) {
    setElapsedSeconds(minute * 60);
    assert.ok(await requestMessage(user));
  }
  setElapsedSeconds(360);
  assert.equal(await requestMessage(user), undefined);
  setElapsedSeconds(86_400);
  assert.ok(await requestMessage(user));
});
