import {addMonths, APPROVAL_QUEUES} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDemoData} from '../../dev/server/demo/addDemoData';
import {addHeadOfficeLogin, TEST_PASSWORD} from '../../dev/server/testLogins';
import {createApiClient, ok} from '../support/caller';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const {database, config} = server.app.dependencies;
await database.transaction(async db => {
  await addHeadOfficeLogin(db, START_TIME);
  await addDemoData(db, config, new Date(START_TIME));
});

async function signIn(loginId) {
  const {accessToken} = await ok(
    server.anonymous.post('/auth/login', {loginId, password: TEST_PASSWORD}),
  );
  return createApiClient(server.url, accessToken);
}

async function selectValue(query) {
  const {rows} = await server.db.execute(query);
  return Object.values(rows[0])[0];
}

test('the demo catalog holds 2,500 models and 12,000 parts', async () => {
  assert.equal(await selectValue(sql`select count(*)::int from models`), 2500);
  assert.equal(await selectValue(sql`select count(*)::int from parts`), 12_000);
});

test('every demo pump is over two years old', async () => {
  const latestDate = await selectValue(
    sql`select max(mfg_date)::text from serials`,
  );
  assert.ok(latestDate < addMonths(server.today(), -24), latestDate);
});

test('demo complaints exist at every resting status', async () => {
  assert.deepEqual(
    await selectValue(
      sql`select array_agg(distinct status collate "C") from complaints`,
    ),
    [
      'accepted',
      'assigned',
      'cancelled',
      'closed',
      'estimate_pending',
      'in_repair',
      'inspected',
      'invoice_pending',
      'open',
    ],
  );
});

test('no approval queue is empty', async () => {
  const counts = await ok((await signIn('ho')).get('/approvals/counts'));
  assert.deepEqual(
    APPROVAL_QUEUES.filter(queue => counts[queue] === 0),
    [],
  );
});

test("newdealer's first sale gives a balance of 10", async () => {
  const dealer = await signIn('newdealer');
  await ok(
    dealer.post('/sales', {
      serial: 'PSA000001',
      customerName: 'Sample Customer',
      customerMobile: '9000000005',
      saleDate: server.today(),
      invoiceNo: 'J-1',
    }),
  );
  assert.equal((await ok(dealer.get('/rewards'))).balance, 10);
});
