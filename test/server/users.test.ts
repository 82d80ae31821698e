import {and, eq} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {findOrCreateCustomer} from '../../server/src/features/users/customers';
import {users} from '../../server/src/features/users/users.tables';
import {createApiClient, ok, refused} from '../support/caller';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');

let userCount = 0;
const createUser = (values = {}) =>
  ho.post('/admin/users', {
    loginId: `new${++userCount}`,
    name: `New user ${userCount}`,
    mobile: String(9200000000 + userCount),
    role: 'dealer',
    branchId: ho.branchId,
    password: 'first password',
    ...values,
  });
const updateUser = ({id}, changes) => ho.patch(`/admin/users/${id}`, changes);
const signIn = (loginId, password) =>
  server.anonymous.post('/auth/login', {loginId, password});
const upsertCustomer = (mobile, name = 'Sample Customer') =>
  findOrCreateCustomer(
    {db: server.db, user: ho, now: START_TIME},
    {name, mobile},
  );

test('a generated password has three groups of unambiguous characters', async () => {
  const {password} = await ok(ho.get('/admin/password-suggestion'));
  assert.match(password, /^[a-z2-9]{4}(-[a-z2-9]{4}){2}$/);
});

test("a new user's login ID and mobile are normalized", async () => {
  const user = await ok(
    createUser({loginId: ' Ambika.૧ ', mobile: '+91 ૯૮૨૫૦-૧૨૩૪૫'}),
  );
  assert.deepEqual(
    [user.loginId, user.mobile, user.language, user.active, user.createdAt],
    ['ambika.1', '9825012345', 'en', true, START_TIME],
  );
});

test('the response omits the password hash', async () => {
  assert.doesNotMatch(JSON.stringify(await ok(createUser())), /argon2/);
});

test('a new user signs in with passwordIssued set', async () => {
  const user = await ok(createUser());
  const {profile} = await ok(
    signIn(user.loginId.toUpperCase(), 'first password'),
  );
  assert.deepEqual(
    [profile.id, profile.passwordIssued, profile.branch.name],
    [user.id, true, user.branchName],
  );
});

test('each invalid value returns an error for its field', async () => {
  const customer = await server.createUser('customer');
  const dealer = await server.createUser('dealer');
  const cases = [
    [{loginId: dealer.loginId!.toUpperCase()}, 'loginId', 'login_id_taken'],
    [{loginId: 'two words'}, 'loginId', 'invalid_login_id'],
    [{password: 'short'}, 'password', 'too_short'],
    [{password: undefined}, 'password', 'required'],
    [{branchId: randomUUID()}, 'branchId', 'unknown_branch'],
    [{role: 'customer', mobile: customer.mobile}, 'mobile', 'mobile_taken'],
    [{role: 'ss', gstin: '24AAAAA0000A1Z0'}, 'gstin', 'invalid_gstin'],
    [{dealerId: dealer.id}, 'dealerId', 'only_mechanics_attach'],
    [{role: 'mechanic', dealerId: customer.id}, 'dealerId', 'not_a_dealer'],
    [{role: 'mechanic', dealerId: randomUUID()}, 'dealerId', 'not_a_dealer'],
  ];
  for (const [values, name, code] of cases) {
    assert.equal((await createUser(values)).body.fields?.[name].code, code);
  }
});

test('updating an unknown user returns 404', async () => {
  await refused(updateUser({id: randomUUID()}, {}), 404, 'not_found');
});

test('a dealer cannot list users', async () => {
  const dealer = await server.createUser('dealer');
  await refused(dealer.get('/admin/users'), 403, 'not_allowed');
});

test('an update changes only the fields in its body', async () => {
  const dealer = await server.createUser('dealer');
  const mechanic = await ok(
    createUser({role: 'mechanic', dealerId: dealer.id, language: 'gu'}),
  );
  assert.equal(mechanic.dealerName, dealer.name);
  assert.deepEqual(await ok(updateUser(mechanic, {})), mechanic);
  assert.deepEqual(
    await ok(updateUser(mechanic, {role: 'mechanic', dealerId: null})),
    {...mechanic, dealerId: null, dealerName: null},
  );
});

test('the role is immutable', async () => {
  await refused(
    updateUser(await ok(createUser()), {role: 'ho'}),
    422,
    'role_is_fixed',
  );
});

test('a mobile identifies the same customer before and after a login is issued', async () => {
  const customers = await Promise.all(
    Array.from({length: 10}, () => upsertCustomer('9300000001')),
  );
  const issued = await ok(createUser({role: 'customer', mobile: '9300000001'}));
  assert.deepEqual([...new Set(customers.map(({id}) => id))], [issued.id]);
  assert.equal(
    (await upsertCustomer('9300000001', 'Another spelling')).name,
    issued.name,
  );
});

test("a customer cannot take another customer's mobile", async () => {
  const {mobile} = await server.createUser('customer');
  await refused(
    updateUser(await server.createUser('customer'), {mobile}),
    422,
    'mobile_taken',
  );
});

test('a first login requires both loginId and password', async () => {
  const customer = await upsertCustomer('9300000002');
  await refused(updateUser(customer, {loginId: 'farm2'}), 422, 'required');
  await refused(
    updateUser(customer, {password: 'long enough'}),
    422,
    'required',
  );
  await ok(updateUser(customer, {loginId: 'farm2', password: 'long enough'}));
  assert.equal(
    (await ok(signIn('farm2', 'long enough'))).profile.id,
    customer.id,
  );
});

test('deactivation and reactivation apply to the next request', async () => {
  const dealer = await server.createUser('dealer');
  await ok(updateUser(dealer, {active: false}));
  await refused(dealer.get('/me'), 403, 'account_disabled');
  await ok(updateUser(dealer, {active: true}));
  await ok(signIn(dealer.loginId, dealer.password));
});

test('a password reset revokes sessions and the old password', async () => {
  const dealer = await server.createUser('dealer');
  await ok(updateUser(dealer, {password: 'second password'}));
  await refused(dealer.get('/me'), 401, 'not_signed_in');
  await refused(signIn(dealer.loginId, dealer.password), 401, 'invalid_login');
  await ok(signIn(dealer.loginId, 'second password'));
});

test('a password reset revokes sessions created concurrently with it', async () => {
  const dealer = await server.createUser('dealer');
  const [, ...signInResponses] = await Promise.all([
    ok(updateUser(dealer, {password: 'second password'})),
    ...Array.from({length: 8}, () => signIn(dealer.loginId, dealer.password)),
  ]);
  for (const {body} of signInResponses) {
    const {get} = createApiClient(server.url, body.accessToken);
    await refused(get('/me'), 401, 'not_signed_in');
  }
});

test('the user list', async context => {
  const {id: branchId} = await server.createBranch();
  const details = {name: 'Shakti પંપ 100%', mobile: '9427055501', branchId};
  await ok(createUser({...details, loginId: 'skt'}));
  await ok(createUser({name: 'Shakti Motors', role: 'ss', active: false}));
  const listNames = async query =>
    (await ok(ho.get(`/admin/users?${new URLSearchParams(query)}`))).items.map(
      ({name}) => name,
    );

  await context.test(
    'is searched by name, login ID or mobile as typed',
    async () => {
      for (const q of ['પંપ shakti', 'SKT', '+91 94270 55501', '૫૫૫૦૧', '%']) {
        assert.deepEqual(await listNames({q}), [details.name], q);
      }
    },
  );

  await context.test('filters by branch', async () => {
    assert.deepEqual(await listNames({branchId}), [details.name]);
  });

  await context.test('filters by role', async () => {
    assert.deepEqual(await listNames({q: 'shakti', role: 'ss'}), [
      'Shakti Motors',
    ]);
  });

  await context.test('filters by active status', async () => {
    assert.deepEqual(await listNames({active: 'false'}), ['Shakti Motors']);
  });
});

test('the change log says who changed what, newest first, without the password', async () => {
  const user = await ok(createUser({name: 'Logged Agency'}));
  const branch = await server.createBranch();
  await ok(
    updateUser(user, {branchId: branch.id, password: 'second password'}),
  );
  await ok(updateUser(user, {name: user.name}));

  const {items} = await ok(ho.get('/admin/change-log?subject=user&q=logged'));
  assert.deepEqual(
    items.map(({actorName, created}) => [actorName, created]),
    [
      [ho.name, false],
      [ho.name, true],
    ],
  );
  assert.deepEqual(items[0].changes, [
    {field: 'branch', from: user.branchName, to: branch.name},
    {field: 'password', from: null, to: 'issued'},
  ]);
  assert.doesNotMatch(JSON.stringify(items), /argon2|(first|second) password/);
});

test('the last active head office user cannot be deactivated', async () => {
  await refused(updateUser(ho, {active: false}), 422, 'last_head_office');
});

test('concurrent deactivations leave one head office user active', async () => {
  const second = await server.createUser('ho');
  const headOffice = eq(users.role, 'ho');
  for (let iteration = 0; iteration < 10; iteration++) {
    await Promise.all([
      updateUser(second, {active: false}),
      second.patch(`/admin/users/${ho.id}`, {active: false}),
    ]);
    assert.equal(
      await server.db.$count(users, and(headOffice, users.active)),
      1,
    );
    await server.db.update(users).set({active: true}).where(headOffice);
  }
});
