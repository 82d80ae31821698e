import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {findUserByLoginId} from '../../server/src/features/auth/auth.service';
import {users} from '../../server/src/features/users/users.tables';
import {ok, refused} from '../support/caller';
import {
  listErrorLocations,
  postImport,
  readTestWorkbook,
} from '../support/imports';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const ho = await server.createUser('ho');
const branch = await server.createBranch({name: 'Rajkot'});

const HEADER = 'login_id,name,mobile,role,branch';

const importRows = (...rows: string[]) =>
  postImport(ho, 'users', [HEADER, ...rows]);

const buildDealerRows = (rowCount: number) =>
  Array.from(
    {length: rowCount},
    (_, index) => `bulk${index},Sample Dealer,9000000099,dealer,Rajkot`,
  );

async function listRowErrors(...rows: string[]) {
  const {details} = await refused(importRows(...rows), 422, 'import_refused');
  return listErrorLocations(details);
}

async function waitForStage(expected: string | undefined) {
  while (
    (await ok(ho.get('/admin/imports/users/progress'))).progress?.stage !==
    expected
  ) {
    await sleep(20);
  }
}

test('a new user signs in with the returned password', async () => {
  const {passwords} = await ok(
    importRows('Ambika,Ambika Machinery,+91 90000 00001,Dealer,RAJKOT'),
  );
  const [{loginId, password}] = passwords;
  const {profile} = await ok(
    server.anonymous.post('/auth/login', {loginId, password}),
  );
  assert.deepEqual(
    [profile.loginId, profile.mobile, profile.role, profile.branchId],
    ['ambika', '9000000001', 'dealer', branch.id],
  );
});

test('the passwords workbook lists each new login', async () => {
  const {passwords, passwordsWorkbook} = await ok(
    importRows('007,Gondal Pump Care,9000000002,ss,Rajkot'),
  );
  assert.deepEqual(
    await readTestWorkbook(Buffer.from(passwordsWorkbook.base64, 'base64')),
    [
      ['Name', 'Mobile', 'Login ID', 'Password'],
      ['Gondal Pump Care', '9000000002', '007', passwords[0].password],
    ],
  );
});

test('a dry run returns no passwords', async () => {
  const result = await ok(
    postImport(ho, 'users?dryRun=true', [HEADER, ...buildDealerRows(1)]),
  );
  assert.equal(result.passwords, undefined);
});

test('a second import returns no passwords', async () => {
  const row = 'morbi,Morbi Motor Works,9000000003,mechanic,Rajkot';
  await ok(importRows(row));
  assert.deepEqual(await ok(importRows(row)), {
    created: 0,
    updated: 0,
    unchanged: 1,
    errors: [],
  });
});

test('an update retains the password and the omitted columns', async () => {
  const {loginId} = await server.createUser('dealer', {
    language: 'gu',
    email: 'shop@example.com',
    branchId: branch.id,
  });
  const stored = await findUserByLoginId(db, loginId);
  await ok(
    importRows(`${loginId},Deesa Rewinding,${stored.mobile},dealer,Rajkot`),
  );
  assert.deepEqual(await findUserByLoginId(db, loginId), {
    ...stored,
    name: 'Deesa Rewinding',
  });
});

test('a role cannot change', async () => {
  assert.deepEqual(
    await listRowErrors(`${ho.loginId},Head Office,${ho.mobile},dealer,Rajkot`),
    [[2, 'role', 'role_is_fixed']],
  );
});

test('an unknown branch refuses the row', async () => {
  assert.deepEqual(
    await listRowErrors('kota,Kota Pump Service,9000000004,ss,Kota'),
    [[2, 'branch', 'import_unknown_branch']],
  );
});

test('a customer without a login gets one and remains the same user', async () => {
  const [{id}] = await db
    .insert(users)
    .values({
      role: 'customer',
      name: 'Sample Customer',
      mobile: '9000000005',
      branchId: branch.id,
      createdAt: START_TIME,
    })
    .returning();
  await ok(importRows('farm5,Sample Customer,9000000005,customer,Rajkot'));
  assert.equal((await findUserByLoginId(db, 'farm5')).id, id);
});

test("another customer's mobile refuses the row", async () => {
  const {mobile} = await server.createUser('customer');
  assert.deepEqual(
    await listRowErrors(`farm6,Sample Customer,${mobile},customer,Rajkot`),
    [[2, 'mobile', 'mobile_taken']],
  );
});

test('two new customers with one mobile are both refused', async () => {
  const rows = ['farm7', 'farm8'].map(
    loginId => `${loginId},Sample Customer,9000000007,customer,Rajkot`,
  );
  assert.deepEqual(
    await listRowErrors(...rows),
    [2, 3].map(row => [row, 'mobile', 'import_duplicate_key']),
  );
});

test('more than 10,000 new logins refuse the file', async () => {
  await refused(
    importRows(...buildDealerRows(10_001)),
    413,
    'import_too_many_logins',
  );
});

test('an import rolls back when its client disconnects', async () => {
  const body = new FormData();
  body.append(
    'file',
    new Blob([[HEADER, ...buildDealerRows(1000)].join('\n')]),
    'users.csv',
  );
  const controller = new AbortController();
  const response = fetch(`${server.url}/admin/imports/users`, {
    method: 'POST',
    headers: {authorization: `Bearer ${ho.accessToken}`},
    body,
    signal: controller.signal,
  });
  await waitForStage('saving');
  controller.abort();
  await assert.rejects(response);
  await waitForStage(undefined);

  assert.equal(await findUserByLoginId(db, 'bulk0'), undefined);
});
