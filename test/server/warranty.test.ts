import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildSaleInput,
  buildWarrantyInput,
  createDealerWithPump,
  createRegisteredPump,
  createTestRewardRules,
  createTestSale,
  createTestWarranty,
  getPump,
  listFlagReasons,
  listNoticeKinds,
  listPoints,
  listSerials,
  TEST_POINTS,
  toOwnerInput,
} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const customer = await server.createUser('customer');
await createTestRewardRules(ho);

for (const [purchaseDate, warrantyMonths, expectedEndDate] of [
  ['2027-03-01', 12, '2028-03-01'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2026-08-31', 18, '2028-02-29'],
] as const) {
  test(`${warrantyMonths} months from ${purchaseDate} end on ${expectedEndDate}`, async () => {
    const model = await server.createModel({warrantyMonths});
    const {serial} = await server.createPump({modelId: model.id});

    const warranty = await createTestWarranty(customer, serial, {purchaseDate});
    assert.equal(warranty.endDate, expectedEndDate);
  });
}

test('a warranty expires at midnight IST after its endDate', async t => {
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial, {purchaseDate: '2026-02-28'});
  t.after(() => server.setTime(START_TIME));

  server.setTime('2027-02-28T23:59:59+05:30');
  assert.equal((await getPump(customer, serial)).warranty.status, 'active');
  server.setTime('2027-03-01T00:00:00+05:30');
  assert.equal((await getPump(customer, serial)).warranty.status, 'expired');
});

test('an unsold pump can be registered', async () => {
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial);

  const pump = await getPump(customer, serial);
  assert.deepEqual([pump.status, pump.customerId], ['registered', customer.id]);
});

test('a future purchaseDate is rejected', async () => {
  const {serial} = await server.createPump();
  const input = buildWarrantyInput(serial, {purchaseDate: '2027-03-02'});
  await refused(customer.post('/warranties', input), 422, 'date_in_future');
});

test('a second registration returns 409 with the masked owner', async () => {
  const {serial, customer: owner} = await createRegisteredPump(server);

  const error = await refused(
    customer.post('/warranties', buildWarrantyInput(serial)),
    409,
    'already_registered',
  );
  assert.deepEqual(error.details.holder, {
    name: owner.name,
    mobile: `••••••${owner.mobile.slice(-4)}`,
  });
});

test('a pump that its owner registered first cannot be sold', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestWarranty(customer, serial);
  await refused(
    dealer.post('/sales', buildSaleInput(serial)),
    409,
    'already_registered',
  );
});

test('a customer cannot register a pump to another mobile', async () => {
  const {serial} = await server.createPump();
  const warranty = await createTestWarranty(customer, serial, {
    customerName: 'Other Farm',
    customerMobile: '9811100001',
  });
  assert.equal(warranty.customerId, customer.id);
});

test("a dealer must give the owner's name and mobile", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const error = await refused(
    dealer.post('/warranties', buildWarrantyInput(serial)),
    400,
    'invalid_input',
  );
  assert.deepEqual(Object.keys(error.fields), [
    'customerMobile',
    'customerName',
  ]);
});

test("a dealer's registration finds the customer with that mobile", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const owner = await server.createUser('customer');
  await createTestWarranty(dealer, serial, {
    customerName: 'Other Spelling',
    customerMobile: owner.mobile,
  });

  assert.deepEqual(await listSerials(owner, '/serials'), [serial]);
});

test('a login issued for a dealer-entered mobile belongs to the same owner', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const owner = {name: 'Sample Farm', mobile: '9811100002'};
  await createTestWarranty(dealer, serial, toOwnerInput(owner));

  const user = await ok(
    ho.post('/admin/users', {
      ...owner,
      role: 'customer',
      loginId: 'samplefarm',
      password: randomUUID(),
      branchId: ho.branchId,
    }),
  );
  assert.equal((await getPump(ho, serial)).customerId, user.id);
});

test("a dealer cannot register a pump in another dealer's stock", async () => {
  const {serial} = await createDealerWithPump(server);
  const otherDealer = await server.createUser('dealer');
  const input = buildWarrantyInput(serial, toOwnerInput(customer));
  await refused(otherDealer.post('/warranties', input), 403, 'in_other_stock');
});

test("the holding dealer is notified of a customer's registration", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestWarranty(customer, serial);
  assert.deepEqual(await listNoticeKinds(dealer), [
    'stock_registered_elsewhere',
  ]);
});

test("the sale's mechanic earns when the customer registers the pump", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const mechanic = await server.createUser('mechanic');
  await createTestSale(dealer, serial, {mechanicMobile: mechanic.mobile});
  await createTestWarranty(customer, serial);

  assert.deepEqual(await listPoints(mechanic), [
    TEST_POINTS.mechanicSale,
    TEST_POINTS.mechanicWarranty,
  ]);
});

test('an unknown billPhotoUrl rolls the registration back', async () => {
  const {serial} = await server.createPump();
  const input = buildWarrantyInput(serial, {
    billPhotoUrl: `/media/${randomUUID()}`,
  });

  await refused(customer.post('/warranties', input), 422, 'unknown_photo');
  assert.equal((await getPump(ho, serial)).warranty, null);
});

test('20 concurrent registrations store one warranty and one reward entry', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const input = buildWarrantyInput(serial, toOwnerInput(customer));
  const responses = await Promise.all(
    Array.from({length: 20}, () => dealer.post('/warranties', input)),
  );

  assert.deepEqual(responses.map(response => response.status).sort(), [
    200,
    ...Array(19).fill(409),
  ]);
  assert.deepEqual(await listSerials(dealer, '/warranties'), [serial]);
  assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerWarranty]);
});

test('a repeated Idempotency-Key replays the first receipt', async () => {
  const input = buildWarrantyInput((await server.createPump()).serial);
  const headers = {'idempotency-key': randomUUID()};
  const expected = await ok(customer.post('/warranties', input, headers));

  assert.deepEqual(
    await ok(customer.post('/warranties', input, headers)),
    expected,
  );
});

test('a purchase before manufacture is accepted and flagged', async () => {
  const {serial} = await server.createPump({mfgDate: '2025-01-01'});
  await createTestWarranty(customer, serial, {purchaseDate: '2024-12-31'});
  assert.deepEqual(await listFlagReasons(ho, serial), ['before_manufacture']);
});

for (const [purchaseDate, expectedReasons] of [
  ['2024-03-31', []],
  ['2024-04-01', ['far_from_sale']],
] as const) {
  test(`a purchase on ${purchaseDate} after a sale on 2024-03-01 has flags [${expectedReasons}]`, async () => {
    const {dealer, serial} = await createDealerWithPump(server);
    await createTestSale(dealer, serial, {
      ...toOwnerInput(customer),
      saleDate: '2024-03-01',
    });
    await createTestWarranty(customer, serial, {purchaseDate});
    assert.deepEqual(await listFlagReasons(ho, serial), expectedReasons);
  });
}

test("an owner whose mobile differs from the buyer's is flagged", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  await createTestSale(dealer, serial);
  await createTestWarranty(customer, serial);
  assert.deepEqual(await listFlagReasons(ho, serial), ['owner_differs']);
});

test('both the sale and the warranty of a factory pump are flagged', async () => {
  const {serial} = await server.createPump();
  await createTestSale(await server.createUser('dealer'), serial, {
    warranty: {location: 'Gondal'},
  });
  assert.deepEqual(await listFlagReasons(ho, serial), [
    'not_from_stock',
    'not_from_stock',
  ]);
});
