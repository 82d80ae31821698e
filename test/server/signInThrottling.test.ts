import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.setTime(START_TIME));

const signIn = ({loginId, password}, headers?) =>
  server.anonymous.post('/auth/login', {loginId, password}, headers);
const sendWrongPassword = ({loginId}, headers?) =>
  signIn({loginId, password: 'wrong password'}, headers);

async function getDeviceHeaders(user) {
  const {headers} = await signIn(user);
  return {cookie: headers.get('set-cookie')!.split(';')[0]};
}

async function failSignIns(attemptCount, user, headers?) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await refused(sendWrongPassword(user, headers), 401, 'invalid_login');
  }
}

test('the lockout doubles from 1 minute to 15', async () => {
  const dealer = await server.createUser('dealer');
  await failSignIns(4, dealer);
  let nowMs = Date.parse(START_TIME);
  for (const expectedMinutes of [1, 2, 4, 8, 15, 15]) {
    await failSignIns(1, dealer);
    const {status, headers} = await signIn(dealer);
    assert.deepEqual(
      [status, headers.get('retry-after')],
      [429, String(expectedMinutes * 60)],
    );
    nowMs += expectedMinutes * 60_000;
    server.setTime(new Date(nowMs).toISOString());
  }
  await ok(signIn(dealer));
});

test('an unknown login ID is throttled like an existing one', async () => {
  const dealer = await server.createUser('dealer');
  const unknownUser = {loginId: 'unknown'};
  await failSignIns(5, dealer);
  await failSignIns(5, unknownUser);
  assert.deepEqual(
    await refused(sendWrongPassword(unknownUser), 429, 'sign_in_throttled'),
    await refused(sendWrongPassword(dealer), 429, 'sign_in_throttled'),
  );
});

test('a successful sign-in resets the failure count', async () => {
  const dealer = await server.createUser('dealer');
  await failSignIns(4, dealer);
  await ok(signIn(dealer));
  await failSignIns(5, dealer);
});

test('failures expire after two days', async () => {
  const dealer = await server.createUser('dealer');
  await failSignIns(5, dealer);
  server.setTime('2027-03-03T06:30:00Z');
  await failSignIns(5, dealer);
});

test('only 5 of 20 concurrent wrong passwords are evaluated', async () => {
  const dealer = await server.createUser('dealer');
  const responses = await Promise.all(
    Array.from({length: 20}, () => sendWrongPassword(dealer)),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [
    ...Array(5).fill(401),
    ...Array(15).fill(429),
  ]);
});

test('concurrent correct passwords are not throttled', async () => {
  const dealer = await server.createUser('dealer');
  await Promise.all(Array.from({length: 8}, () => ok(signIn(dealer))));
});

test("another client's failures do not lock out a known device", async () => {
  const dealer = await server.createUser('dealer');
  const ownDevice = await getDeviceHeaders(dealer);
  const otherDevice = await getDeviceHeaders(
    await server.createUser('customer'),
  );
  await failSignIns(5, dealer, otherDevice);

  await ok(dealer.get('/me'));
  await ok(signIn(dealer, ownDevice));
  await refused(signIn(dealer, otherDevice), 429, 'sign_in_throttled');
});

test('a known device is throttled by its own failures', async () => {
  const dealer = await server.createUser('dealer');
  const ownDevice = await getDeviceHeaders(dealer);
  await failSignIns(5, dealer, ownDevice);
  await refused(signIn(dealer, ownDevice), 429, 'sign_in_throttled');
});

test('a password reset by head office clears the lockout', async () => {
  const [ho, dealer] = [
    await server.createUser('ho'),
    await server.createUser('dealer'),
  ];
  await failSignIns(5, dealer);
  await ok(ho.patch(`/admin/users/${dealer.id}`, {password: 'a new password'}));
  await ok(signIn({...dealer, password: 'a new password'}));
});

test('POST /me/password throttles wrong values of currentPassword', async () => {
  const dealer = await server.createUser('dealer');
  const changePassword = currentPassword =>
    dealer.post('/me/password', {currentPassword, newPassword: 'long enough'});
  for (let attempt = 0; attempt < 5; attempt++) {
    await refused(changePassword('wrong password'), 422, 'wrong_password');
  }
  await refused(changePassword(dealer.password), 429, 'sign_in_throttled');
});
