import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  createDealerWithPump,
  createTestSale,
  getPump,
  listHistory,
  listNoticeKinds,
  listSerials,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const model = await server.createModel();

function dispatchPumps(serials: string[], dealerId: string | null) {
  return ho.post('/serials/dispatch', {serials, dealerId, reason: 'Order 17'});
}

async function createDelivery(pumpCount: number) {
  const dealer = await server.createUser('dealer');
  const pumps = await Promise.all(
    Array.from({length: pumpCount}, () =>
      server.createPump({modelId: model.id}),
    ),
  );
  const serials = pumps.map(pump => pump.serial);
  await ok(dispatchPumps(serials, dealer.id));
  return {dealer, serials};
}

test('a dispatched pump is in_stock with its dealer set', async () => {
  const {dealer, serials} = await createDelivery(1);
  const pump = await getPump(dealer, serials[0]);
  assert.deepEqual(
    [pump.status, pump.whereabouts, pump.dealerId],
    ['in_stock', 'dispatched', dealer.id],
  );
});

test('a dispatch notifies the dealer once', async () => {
  const {dealer} = await createDelivery(3);
  assert.deepEqual(await listNoticeKinds(dealer), ['stock_dispatched']);
});

test('receiving a selection changes only those pumps', async () => {
  const {dealer, serials} = await createDelivery(3);
  await ok(dealer.post('/serials/receive', {serials: serials.slice(0, 2)}));

  assert.deepEqual(
    await listSerials(dealer, '/serials?status=with_dealer'),
    serials.slice(0, 2),
  );
  assert.deepEqual(await ok(dealer.get('/stock')), {toReceive: 1, inStock: 2});
});

test("receive-all takes 200 pumps and none of another dealer's", async () => {
  const {dealer} = await createDelivery(200);
  const {dealer: otherDealer} = await createDelivery(1);

  assert.deepEqual(await ok(dealer.post('/serials/receive-all')), {count: 200});
  assert.deepEqual(await ok(otherDealer.get('/stock')), {
    toReceive: 1,
    inStock: 0,
  });
});

test('concurrent receipts of one pump append one history event', async () => {
  const {dealer, serials} = await createDelivery(1);
  await Promise.all(
    Array.from({length: 5}, () =>
      ok(dealer.post('/serials/receive', {serials})),
    ),
  );

  const history = await listHistory(dealer, serials[0]);
  assert.deepEqual(
    history.map(entry => entry.kind),
    ['dispatched', 'received'],
  );
});

test('receiving a sold pump does not return it to stock', async () => {
  const {dealer, serials} = await createDelivery(1);
  await createTestSale(dealer, serials[0]);
  await ok(dealer.post('/serials/receive', {serials}));
  assert.equal((await getPump(dealer, serials[0])).status, 'sold');
});

test("a batch with another dealer's pump receives nothing", async () => {
  const {dealer, serials} = await createDelivery(1);
  const {serials: otherSerials} = await createDelivery(1);

  await refused(
    dealer.post('/serials/receive', {serials: [...serials, ...otherSerials]}),
    403,
    'not_sent_to_you',
  );
  assert.equal((await ok(dealer.get('/stock'))).inStock, 0);
});

test('an unknown serial in a batch is named in the error', async () => {
  const {dealer, serials} = await createDelivery(1);
  const error = await refused(
    dealer.post('/serials/receive', {serials: [...serials, 'unknown1']}),
    404,
    'listed_serial_not_recognised',
  );
  assert.equal(error.details.serial, 'UNKNOWN1');
});

test("an attached mechanic lists only the dealer's unsold pumps", async () => {
  const {dealer, serials} = await createDelivery(2);
  await createTestSale(dealer, serials[0]);
  const mechanic = await server.createUser('mechanic', {dealerId: dealer.id});
  assert.deepEqual(await listSerials(mechanic, '/serials'), [serials[1]]);
});

test('an unattached mechanic lists no pumps', async () => {
  await server.createPump();
  assert.deepEqual(
    await listSerials(await server.createUser('mechanic'), '/serials'),
    [],
  );
});

test('a moved pump must be received by its new dealer', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const newDealer = await server.createUser('dealer');
  await ok(dispatchPumps([serial], newDealer.id));

  assert.deepEqual(await listSerials(dealer, '/serials'), []);
  assert.deepEqual(await listSerials(newDealer, '/serials?status=dispatched'), [
    serial,
  ]);
});

test('the history of a dispatch holds the dealer and the reason', async () => {
  const {dealer, serials} = await createDelivery(1);
  const [entry] = await listHistory(ho, serials[0]);
  assert.deepEqual(
    [entry.subject, entry.reason, entry.actorName],
    [dealer.name, 'Order 17', ho.name],
  );
});

test('a null dealerId returns the pump to the factory', async () => {
  const {serial} = await createDealerWithPump(server);
  await ok(dispatchPumps([serial], null));
  assert.equal((await getPump(ho, serial)).whereabouts, 'at_factory');
});

test('a dispatch to the holding dealer changes nothing', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  assert.deepEqual(await ok(dispatchPumps([serial], dealer.id)), {count: 0});
});

test('a sold pump cannot be moved', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(dealer, serial);
  await refused(dispatchPumps([serial], null), 422, 'no_longer_in_stock');
});

test('dealerId must be a dealer', async () => {
  const {serial} = await server.createPump();
  await refused(dispatchPumps([serial], ho.id), 422, 'dealer_not_active');
});
