import {eq} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {users} from '../../server/src/features/users/users.tables';
import {createApiClient, ok, refused} from '../support/caller';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const {anonymous} = server;

const signIn = ({loginId, password}, extra = {}) =>
  anonymous.post('/auth/login', {loginId, password, ...extra});
const refresh = refreshToken => anonymous.post('/auth/refresh', {refreshToken});

test('signing in gives a 15-minute token and a profile without secrets', async () => {
  const dealer = await server.createUser('dealer');
  const {accessToken, profile} = await ok(
    signIn({...dealer, loginId: ` ${dealer.loginId!.toUpperCase()} `}),
  );
  const {iat, exp} = JSON.parse(
    Buffer.from(accessToken.split('.')[1], 'base64url').toString(),
  );
  assert.equal(exp - iat, 900);
  assert.deepEqual(
    [profile.role, profile.branchId, profile.language, profile.passwordHash],
    ['dealer', dealer.branchId, 'en', undefined],
  );
});

test('"disabled" is told only after the right password, and holds from the next request', async () => {
  const dealer = await server.createUser('dealer');
  await server.db
    .update(users)
    .set({active: false})
    .where(eq(users.id, dealer.id));
  await refused(signIn({...dealer, password: 'wrong'}), 401, 'invalid_login');
  await refused(
    signIn({loginId: 'nobody', password: 'wrong'}),
    401,
    'invalid_login',
  );
  await refused(signIn(dealer), 403, 'account_disabled');
  await refused(dealer.get('/me'), 403, 'account_disabled');
  await refused(refresh(dealer.refreshToken), 403, 'account_disabled');
});

test('a refresh token works until its successor is used; after that it ends the sign-in', async () => {
  const {refreshToken: first} = await server.createUser('customer');
  await ok(refresh(first));
  const second = await ok(refresh(first));
  assert.notEqual(second.refreshToken, first);
  const third = await ok(refresh(second.refreshToken));

  await refused(refresh(first), 401, 'not_signed_in');
  await refused(refresh(third.refreshToken), 401, 'not_signed_in');
  await refused(
    createApiClient(server.url, third.accessToken).get('/me'),
    401,
    'not_signed_in',
  );
});

test('signing out ends both tokens at once', async () => {
  const user = await server.createUser('mechanic');
  await ok(anonymous.post('/auth/logout', {refreshToken: user.refreshToken}));
  await refused(user.get('/me'), 401, 'not_signed_in');
  await refused(refresh(user.refreshToken), 401, 'not_signed_in');
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const {body, headers} = await signIn(await server.createUser('ho'), {
    cookie: true,
  });
  const cookie = headers.get('set-cookie')!;
  assert.equal(body.refreshToken, undefined);
  assert.match(cookie, /HttpOnly; SameSite=Strict/);
  const renewed = await ok(
    anonymous.post('/auth/refresh', {}, {cookie: cookie.split(';')[0]}),
  );
  assert.equal(renewed.refreshToken, undefined);
});

test('a password change ends the other sign-ins only', async () => {
  const user = await server.createUser('ss');
  const other = await ok(signIn(user));
  await refused(
    user.post('/me/password', {
      currentPassword: 'wrong',
      newPassword: 'long enough',
    }),
    422,
    'wrong_password',
  );
  await ok(
    user.post('/me/password', {
      currentPassword: user.password,
      newPassword: 'long enough',
    }),
  );
  await ok(user.get('/me'));
  await refused(
    createApiClient(server.url, other.accessToken).get('/me'),
    401,
    'not_signed_in',
  );
  await ok(signIn({...user, password: 'long enough'}));
});
