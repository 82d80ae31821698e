import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildSaleInput,
  createDealerWithPump,
  createTestRewardRules,
  createTestSale,
  getPump,
  listFlagReasons,
  listNoticeKinds,
  listPoints,
  SALE_DATE,
  TEST_POINTS,
} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
await createTestRewardRules(ho);

test('a sale marks the pump as sold and starts no warranty', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(dealer, serial);

  const {status, soldBy, saleDate, warranty} = await getPump(dealer, serial);
  assert.deepEqual(
    {status, soldBy, saleDate, warranty},
    {status: 'sold', soldBy: dealer.id, saleDate: SALE_DATE, warranty: null},
  );
});

test('the receipt and the ledger hold the points of the sale rule', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const receipt = await createTestSale(dealer, serial);

  assert.equal(receipt.points, TEST_POINTS.dealerSale);
  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
});

test('serial and customerMobile are normalised', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const sale = await createTestSale(dealer, ` ${serial.toLowerCase()} `, {
    customerMobile: '+91 ૯૮૭૬૫-०४३२१',
  });

  assert.deepEqual([sale.serial, sale.customerMobile], [serial, '9876504321']);
});

test('an unknown serial returns 404', async () => {
  const {dealer} = await createDealerWithPump(server);
  await refused(
    dealer.post('/sales', buildSaleInput('UNKNOWN1')),
    404,
    'serial_not_recognised',
  );
});

test('the next saleDate is rejected at 23:59 IST', async t => {
  const {dealer, serial} = await createDealerWithPump(server);
  t.after(() => server.setTime(START_TIME));
  server.setTime('2027-02-28T23:59:00+05:30');

  const input = buildSaleInput(serial, {saleDate: '2027-03-01'});
  const error = await refused(
    dealer.post('/sales', input),
    422,
    'date_in_future',
  );
  assert.deepEqual(Object.keys(error.fields), ['saleDate']);
});

test('the current saleDate is accepted at 00:30 IST', async t => {
  const {dealer, serial} = await createDealerWithPump(server);
  t.after(() => server.setTime(START_TIME));
  server.setTime('2027-03-01T00:30:00+05:30');

  const sale = await createTestSale(dealer, serial, {saleDate: '2027-03-01'});
  assert.equal(sale.saleDate, '2027-03-01');
});

test('a second sale returns 409 with the masked buyer', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(dealer, serial);

  const error = await refused(
    dealer.post('/sales', buildSaleInput(serial)),
    409,
    'already_registered',
  );
  assert.deepEqual(error.details.holder, {
    name: 'Sample Customer',
    mobile: '••••••4321',
  });
});

test("a dealer cannot sell a pump in another dealer's stock", async () => {
  const {serial} = await createDealerWithPump(server);
  const otherDealer = await server.createUser('dealer');
  await refused(
    otherDealer.post('/sales', buildSaleInput(serial)),
    403,
    'in_other_stock',
  );
});

test("a dealer's sale of a factory pump is accepted and flagged", async () => {
  const {serial} = await server.createPump();
  await createTestSale(await server.createUser('dealer'), serial);

  assert.deepEqual(await listFlagReasons(ho, serial), ['not_from_stock']);
});

test("an attached mechanic's sale from the dealer's stock is not flagged", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(
    await server.createUser('mechanic', {dealerId: dealer.id}),
    serial,
  );

  assert.deepEqual(await listFlagReasons(ho, serial), []);
});

test("an unattached mechanic's sale is flagged", async () => {
  const {serial} = await createDealerWithPump(server);
  await createTestSale(await server.createUser('mechanic'), serial);

  assert.deepEqual(await listFlagReasons(ho, serial), ['not_from_stock']);
});

test("the holding dealer is notified of another user's sale", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(await server.createUser('mechanic'), serial);

  assert.deepEqual(await listNoticeKinds(dealer), ['stock_sold_elsewhere']);
});

test('the dealer and the helping mechanic each earn under their own rule', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const mechanic = await server.createUser('mechanic');
  await createTestSale(dealer, serial, {mechanicMobile: mechanic.mobile});

  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
  assert.deepEqual(await listPoints(mechanic), [TEST_POINTS.mechanicSale]);
});

test('an unknown mechanicMobile is a field error', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const input = buildSaleInput(serial, {mechanicMobile: '9000000999'});

  const error = await refused(
    dealer.post('/sales', input),
    422,
    'unknown_mechanic',
  );
  assert.deepEqual(Object.keys(error.fields), ['mechanicMobile']);
});

test('the warranty option registers the pump to the buyer from saleDate', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const {warranty, points} = await createTestSale(dealer, serial, {
    warranty: {location: 'Gondal'},
  });

  assert.deepEqual(
    [warranty.customerMobile, warranty.startDate],
    ['9876504321', SALE_DATE],
  );
  assert.equal(points, TEST_POINTS.dealerSale + TEST_POINTS.dealerWarranty);
});

test('a mechanic cannot use the warranty option', async () => {
  const {serial} = await createDealerWithPump(server);
  const mechanic = await server.createUser('mechanic');
  const input = buildSaleInput(serial, {warranty: {location: 'Gondal'}});

  await refused(mechanic.post('/sales', input), 403, 'not_allowed');
});

test('20 concurrent sales of one serial store one sale and one reward entry', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const responses = await Promise.all(
    Array.from({length: 20}, () =>
      dealer.post('/sales', buildSaleInput(serial)),
    ),
  );

  const statuses = responses.map(response => response.status).sort();
  assert.deepEqual(statuses, [200, ...Array(19).fill(409)]);
  assert.equal((await ok(dealer.get('/sales'))).items.length, 1);
  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
});

test('20 concurrent requests with one Idempotency-Key all get the first receipt', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const headers = {'idempotency-key': randomUUID()};
  const receipts = await Promise.all(
    Array.from({length: 20}, () =>
      ok(dealer.post('/sales', buildSaleInput(serial), headers)),
    ),
  );

  assert.deepEqual(receipts, Array(20).fill(receipts[0]));
  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
});

test('an Idempotency-Key reused with another body returns 422', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const otherPump = await server.createPump({dealerId: dealer.id});
  const headers = {'idempotency-key': randomUUID()};
  await ok(dealer.post('/sales', buildSaleInput(serial), headers));

  await refused(
    dealer.post('/sales', buildSaleInput(otherPump.serial), headers),
    422,
    'key_reused',
  );
  assert.equal((await getPump(dealer, otherPump.serial)).status, 'with_dealer');
});
