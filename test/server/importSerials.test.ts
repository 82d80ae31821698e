import {eq, sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {connectClient} from '../../server/src/db/connect';
import {notices} from '../../server/src/features/inbox/inbox.tables';
import {
  pumpEvents,
  serials,
} from '../../server/src/features/pumps/pumps.tables';
import {users} from '../../server/src/features/users/users.tables';
import {ok, refused} from '../support/caller';
import {listErrorLocations, postImport} from '../support/imports';
import {startTestServer} from '../support/testServer';
import {waitForBlockedQueries} from '../support/waitUntil';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer', {loginId: 'ambika'});
await server.createUser('dealer', {loginId: 'morbi'});
const model = await server.createModel({code: 'V6'});
await server.createModel({code: 'V4'});

const HEADER = 'serial,model_code,mfg_date,dealer_login_id,status';

const importRows = (...rows: string[]) =>
  postImport(ho, 'serials', [HEADER, ...rows]);

const createPump = (values = {}) =>
  server.createPump({modelId: model.id, mfgDate: '2026-04-03', ...values});

async function findPump(serial: string) {
  const [pump] = await db
    .select()
    .from(serials)
    .where(eq(serials.serial, serial));
  return pump;
}

async function listRowErrors(...rows: string[]) {
  const {details} = await refused(importRows(...rows), 422, 'import_refused');
  return listErrorLocations(details);
}

test('a clean import returns exactly the documented fields', async () => {
  assert.deepEqual(await ok(importRows('A1,V6,03/04/2026')), {
    created: 1,
    updated: 0,
    unchanged: 0,
    errors: [],
  });
});

test('a dealer without a status means dispatched', async () => {
  await ok(importRows('b 1,v6,03/04/2026,AMBIKA,'));
  const {status, dealerId} = await findPump('B1');
  assert.deepEqual([status, dealerId], ['in_stock', dealer.id]);
});

test('a dispatch and its receipt are recorded in the history', async () => {
  await ok(importRows('B2,V6,03/04/2026'));
  await ok(importRows('B2,V6,03/04/2026,ambika,'));
  await ok(importRows('B2,V6,03/04/2026,ambika,With Dealer'));
  const events = await db
    .select()
    .from(pumpEvents)
    .where(eq(pumpEvents.serial, 'B2'))
    .orderBy(pumpEvents.position);
  assert.deepEqual(
    events.map(({kind, details}) => [kind, details]),
    [
      ['dispatched', {dealer: dealer.name}],
      ['received', null],
    ],
  );
});

test('a dealer gets one notice with the count of pumps to receive', async () => {
  const {id, loginId} = await server.createUser('dealer');
  const rows = [
    `C1,V6,3-4-26,${loginId},`,
    `C2,V6,3-4-26,${loginId},in_stock`,
    `C3,V6,3-4-26,${loginId},with_dealer`,
  ];
  await ok(importRows(...rows));
  await ok(importRows(...rows));
  const inbox = await db.select().from(notices).where(eq(notices.userId, id));
  assert.deepEqual(
    inbox.map(({kind, label}) => [kind, label]),
    [['stock_dispatched', '2']],
  );
});

for (const status of ['with_dealer', 'sold', 'registered']) {
  test(`an in_stock row does not rewind a ${status} pump`, async () => {
    const pump = await createPump({status, dealerId: dealer.id});
    const result = await ok(
      importRows(`${pump.serial},V6,03/04/2026,,in_stock`),
    );
    assert.equal(result.unchanged, 1);
    assert.deepEqual(await findPump(pump.serial), pump);
  });
}

test('a row cannot move a pump to another dealer', async () => {
  const {serial} = await createPump({status: 'in_stock', dealerId: dealer.id});
  assert.deepEqual(await listRowErrors(`${serial},V6,03/04/2026,morbi`), [
    [2, 'dealer_login_id', 'import_other_dealer'],
  ]);
});

test("a row corrects an unsold pump's date", async () => {
  const {serial} = await createPump();
  await ok(importRows(`${serial},V6,05/04/2026`));
  assert.equal((await findPump(serial)).mfgDate, '2026-04-05');
});

test("a row cannot change a sold pump's model", async () => {
  const {serial} = await createPump({status: 'sold'});
  assert.deepEqual(await listRowErrors(`${serial},V4,03/04/2026`), [
    [2, 'model_code', 'import_serial_sold'],
  ]);
});

test('with_dealer requires a dealer', async () => {
  assert.deepEqual(await listRowErrors('D1,V6,03/04/2026,,with_dealer'), [
    [2, 'status', 'import_dealer_required'],
  ]);
});

test('an import cannot mark a pump as sold', async () => {
  assert.deepEqual(await listRowErrors('D2,V6,03/04/2026,ambika,sold'), [
    [2, 'status', 'import_invalid_choice'],
  ]);
});

test('only an active dealer can be sent pumps', async () => {
  const {id, loginId} = await server.createUser('dealer');
  await db.update(users).set({active: false}).where(eq(users.id, id));
  assert.deepEqual(
    await listRowErrors(
      `E1,V6,3-4-26,${loginId}`,
      `E2,V6,3-4-26,${ho.loginId}`,
      'E3,V6,3-4-26,unknown',
    ),
    [2, 3, 4].map(row => [row, 'dealer_login_id', 'import_unknown_dealer']),
  );
});

test('concurrent imports of one file create each serial once', async () => {
  const rows = Array.from(
    {length: 2500},
    (_, index) => `F${index},V6,03/04/2026`,
  );
  const results = await Promise.all(
    [1, 2, 3].map(() => ok(importRows(...rows))),
  );
  assert.deepEqual(results.map(result => result.created).sort(), [0, 0, 2500]);
});

test('a sale that commits during an import is not rewound', async () => {
  const {serial} = await createPump({status: 'in_stock', dealerId: dealer.id});
  const sale = await connectClient(server.databaseUrl);
  await sale.query('begin');
  await sale.query("update serials set status = 'sold' where serial = $1", [
    serial,
  ]);
  const response = importRows(
    `${serial},V6,03/04/2026,ambika,with_dealer`,
    'G1,V6,03/04/2026',
  );
  await waitForBlockedQueries(db, 1);
  await sale.query('commit');
  await sale.end();

  assert.deepEqual(await ok(response), {
    created: 1,
    updated: 0,
    unchanged: 1,
    errors: [],
  });
  assert.equal((await findPump(serial)).status, 'sold');
});

test('an import of 1,000 rows updates the planner statistics', async () => {
  await ok(
    importRows(
      ...Array.from(
        {length: 1000},
        (_, index) => `BULK${index},V6,2026-04-03,,`,
      ),
    ),
  );
  const {rows} = await db.execute(
    sql`select reltuples from pg_class where relname = 'serials'`,
  );
  assert.equal(rows[0].reltuples, await db.$count(serials));
});
