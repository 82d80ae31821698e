import {map} from 'lodash-es';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {FAULTS} from '../stand-ins/network';
import {createQueuedForm} from '../support/appModules';
import {ok} from '../support/caller';
import {buildComplaintInput} from '../support/complaints';
import {startDealerApp} from '../support/dealerApp';
import {
  buildSaleInput,
  createTestRewardRules,
  createTestSale,
  listPoints,
  listSerials,
  TEST_POINTS,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
await createTestRewardRules(await server.createUser('ho'));

const FUTURE_DATE = {saleDate: '2099-01-01'};

test('an online form returns the receipt and leaves the queue empty', async context => {
  const {app, sale, assertSoldOnce} = await startDealerApp(context, server);
  const result: any = await app.submitForm('sale', sale);

  assert.equal(result.response.points, TEST_POINTS.dealerSale);
  await assertSoldOnce();
});

test("an online form throws the server's error and leaves the queue empty", async context => {
  const {app, dealer, serial, sale} = await startDealerApp(context, server);
  await createTestSale(dealer, serial);

  await assert.rejects(app.submitForm('sale', sale), {
    code: 'already_registered',
  });
  assert.deepEqual(app.listQueuedItems(), []);
});

test('a response lost after the commit yields one sale', async context => {
  const {app, dealer, serial, sale, assertSoldOnce} = await startDealerApp(
    context,
    server,
  );
  app.network.injectFaults('POST /sales', FAULTS.lostResponse);
  assert.deepEqual(await app.submitForm('sale', sale), {sent: false});
  assert.deepEqual(await listSerials(dealer, '/sales'), [serial]);

  await app.flushQueue();
  await assertSoldOnce();
});

test('one key sent twice concurrently yields one sale and equal responses', async context => {
  const {dealer, sale, assertSoldOnce} = await startDealerApp(context, server);
  const headers = {'idempotency-key': randomUUID()};
  const [first, second] = await Promise.all([
    ok(dealer.post('/sales', sale, headers)),
    ok(dealer.post('/sales', sale, headers)),
  ]);

  assert.deepEqual(second, first);
  await assertSoldOnce();
});

test('a form submitted twice offline queues one item', async context => {
  const {app, sale} = await startDealerApp(context, server);
  app.network.setOnline(false);
  const form = createQueuedForm(app.getOutbox(), 'sale');
  await Promise.all([form.send(sale), form.send(sale)]);

  assert.equal(app.listQueuedItems().length, 1);
});

for (const faultName of ['captivePortal', 'timeout', 429, 500] as const) {
  test(`fault ${faultName} leaves the item pending until a retry succeeds`, async context => {
    const {app, sale, assertSoldOnce} = await startDealerApp(context, server);
    app.network.injectFaults('POST /sales', FAULTS[faultName]);
    await app.submitForm('sale', sale);
    assert.deepEqual(map(app.listQueuedItems(), 'rejection'), [undefined]);

    await app.flushQueue();
    await assertSoldOnce();
  });
}

test('the backoff timer retries without another trigger', async context => {
  const {app, dealer, serial, sale} = await startDealerApp(context, server);
  app.network.injectFaults('POST /sales', FAULTS.timeout);
  const retry = app.network.deferResponse('POST /sales');
  await app.submitForm('sale', sale);
  const releaseResponse = await retry;
  releaseResponse();

  assert.deepEqual(await listSerials(dealer, '/sales'), [serial]);
});

test('when the first of three items is rejected, the other two are sent in order', async context => {
  const {app, dealer, createSerial} = await startDealerApp(context, server);
  const serials = ['UNKNOWN1', await createSerial(), await createSerial()];
  app.network.setOnline(false);
  for (const serial of serials) {
    await app.submitForm('sale', buildSaleInput(serial));
  }
  await app.restoreConnection();

  assert.deepEqual(map(app.backgroundResults, 'item.body.serial'), serials);
  assert.deepEqual(map(app.listQueuedItems(), 'rejection.code'), [
    'serial_not_recognised',
  ]);
  assert.deepEqual(await listPoints(dealer), [
    TEST_POINTS.dealerSale,
    TEST_POINTS.dealerSale,
  ]);
});

test('a rejected item blocks a later item with its serial until it is discarded', async context => {
  const {app, dealer, serial, sale} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await app.submitForm('sale', {...sale, ...FUTURE_DATE});
  await app.submitForm('complaint', buildComplaintInput(serial));
  await app.restoreConnection();
  assert.deepEqual(await listSerials(dealer, '/complaints'), []);

  await app.getOutbox().discardItem(app.listQueuedItems()[0].id);
  await app.flushQueue();
  assert.deepEqual(await listSerials(dealer, '/complaints'), [serial]);
});

test('editing a rejected item sends it under a new idempotency key', async context => {
  const {app, sale, assertSoldOnce} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await app.submitForm('sale', {...sale, ...FUTURE_DATE});
  await app.restoreConnection();
  const [rejected] = app.listQueuedItems();
  await createQueuedForm(app.getOutbox(), 'sale', rejected.id).send(sale);

  const [firstKey, secondKey] = map(
    app.network.listRequests('POST /sales'),
    'headers.Idempotency-Key',
  );
  assert.notEqual(secondKey, firstKey);
  await assertSoldOnce();
});

test('with full storage the form throws storage_failed and sends nothing', async context => {
  const {app, sale} = await startDealerApp(context, server);
  app.disk.isFull = true;

  await assert.rejects(app.submitForm('sale', sale), {code: 'storage_failed'});
  assert.deepEqual(app.listQueuedItems(), []);
  assert.deepEqual(app.network.listRequests('POST /sales'), []);
});

test('an item queued before storage filled up is still sent once', async context => {
  const {app, sale, assertSoldOnce} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await app.submitForm('sale', sale);
  app.disk.isFull = true;
  await app.restoreConnection();

  await assertSoldOnce();
});
