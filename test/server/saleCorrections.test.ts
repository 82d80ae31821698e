import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildSaleInput,
  createDealerWithPump,
  createRegisteredPump,
  createTestRewardRules,
  createTestSale,
  createTestWarranty,
  getPump,
  listHistory,
  listPoints,
  listSerials,
  TEST_POINTS,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
await createTestRewardRules(ho);
const reason = 'Confirmed by phone';

function reverseSale(id: string) {
  return ho.post(`/sales/${id}/reverse`, {reason});
}

function addSale(serial: string, overrides: object) {
  return ho.post(
    `/serials/${serial}/sale`,
    buildSaleInput(serial, {reason, ...overrides}),
  );
}

async function createPumpRegisteredBeforeSale() {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestWarranty(await server.createUser('customer'), serial);
  return {dealer, serial};
}

test('an edit records its changes and reason in the history', async () => {
  const {serial, sale} = await createRegisteredPump(server);
  const editedSale = await ok(
    ho.patch(`/sales/${sale.id}`, {invoiceNo: 'INV-2002', reason}),
  );

  const entry = (await listHistory(ho, serial)).at(-1);
  assert.equal(editedSale.invoiceNo, 'INV-2002');
  assert.deepEqual(
    [entry.kind, entry.reason, entry.changes],
    [
      'sale_edited',
      reason,
      [{field: 'invoiceNo', from: 'INV-1001', to: 'INV-2002'}],
    ],
  );
});

test("an edited saleDate is also the pump's", async () => {
  const {serial, sale} = await createRegisteredPump(server);
  await ok(ho.patch(`/sales/${sale.id}`, {saleDate: '2024-02-20', reason}));
  assert.equal((await getPump(ho, serial)).saleDate, '2024-02-20');
});

test('an edit without changes is rejected', async () => {
  const {sale} = await createRegisteredPump(server);
  await refused(
    ho.patch(`/sales/${sale.id}`, {invoiceNo: sale.invoiceNo, reason}),
    422,
    'nothing_corrected',
  );
});

test('a reversal requires a reason', async () => {
  const {sale} = await createRegisteredPump(server);
  await refused(
    ho.post(`/sales/${sale.id}/reverse`, {reason: ' '}),
    400,
    'invalid_input',
  );
});

test('a dealer cannot reverse their own sale', async () => {
  const {dealer, sale} = await createRegisteredPump(server);
  await refused(
    dealer.post(`/sales/${sale.id}/reverse`, {reason}),
    403,
    'not_allowed',
  );
});

test('sale, reversal and second sale leave +10, -10, +10', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await ok(reverseSale((await createTestSale(dealer, serial)).id));
  await createTestSale(dealer, serial);
  assert.deepEqual(await listPoints(dealer), [10, -10, 10]);
});

for (const [expectedWhereabouts, status, hasDealer] of [
  ['at_factory', 'in_stock', false],
  ['dispatched', 'in_stock', true],
  ['with_dealer', 'with_dealer', true],
] as const) {
  test(`a reversal restores the whereabouts ${expectedWhereabouts}`, async () => {
    const dealer = await server.createUser('dealer');
    const {serial} = await server.createPump({
      status,
      dealerId: hasDealer ? dealer.id : null,
    });
    await ok(reverseSale((await createTestSale(dealer, serial)).id));
    assert.equal((await getPump(ho, serial)).whereabouts, expectedWhereabouts);
  });
}

test('a reversal voids the warranty', async () => {
  const {customer, serial, sale} = await createRegisteredPump(server);
  await ok(reverseSale(sale.id));

  assert.deepEqual(await listSerials(customer, '/warranties?status=void'), [
    serial,
  ]);
  assert.deepEqual(await listSerials(customer, '/serials'), []);
});

test('a reversal undoes the sale and warranty points of every earner', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const mechanic = await server.createUser('mechanic');
  const sale = await createTestSale(dealer, serial, {
    mechanicMobile: mechanic.mobile,
    warranty: {location: 'Gondal'},
  });
  await ok(reverseSale(sale.id));

  assert.deepEqual(await listPoints(dealer), [10, 5, -10, -5]);
  assert.deepEqual(await listPoints(mechanic), [4, 2, -4, -2]);
});

test('20 concurrent reversals undo the points once', async () => {
  const {dealer, sale} = await createRegisteredPump(server);
  const responses = await Promise.all(
    Array.from({length: 20}, () => reverseSale(sale.id)),
  );

  assert.deepEqual(responses.map(response => response.status).sort(), [
    200,
    ...Array(19).fill(422),
  ]);
  assert.deepEqual(await listPoints(dealer), [10, -10]);
});

test('an added sale leaves the pump registered', async () => {
  const {dealer, serial} = await createPumpRegisteredBeforeSale();
  await ok(addSale(serial, {sellerId: dealer.id}));

  const pump = await getPump(ho, serial);
  assert.deepEqual([pump.status, pump.soldBy], ['registered', dealer.id]);
});

test('an added sale awards the points of a sale recorded in time', async () => {
  const {dealer, serial} = await createPumpRegisteredBeforeSale();
  const mechanic = await server.createUser('mechanic');
  await ok(
    addSale(serial, {sellerId: dealer.id, mechanicMobile: mechanic.mobile}),
  );

  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
  assert.deepEqual(await listPoints(mechanic), [
    TEST_POINTS.mechanicSale,
    TEST_POINTS.mechanicWarranty,
  ]);
});

test('a sale cannot be added for a dealer who did not hold the pump', async () => {
  const {serial} = await createPumpRegisteredBeforeSale();
  const otherDealer = await server.createUser('dealer');
  await refused(
    addSale(serial, {sellerId: otherDealer.id}),
    422,
    'left_other_stock',
  );
});

test('a sale cannot be added to a pump that has one', async () => {
  const {dealer, serial} = await createRegisteredPump(server);
  await refused(
    addSale(serial, {sellerId: dealer.id}),
    409,
    'already_registered',
  );
});

test('a sale cannot be added to an unregistered pump', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await refused(addSale(serial, {sellerId: dealer.id}), 422, 'sale_not_missed');
});
