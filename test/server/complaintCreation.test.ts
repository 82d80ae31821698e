import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildComplaintInput,
  createTestComplaint,
  listIds,
} from '../support/complaints';
import {createImage} from '../support/images';
import {createTestAmcPlan, createTestContract} from '../support/partnerRecords';
import {
  createTestSale,
  createTestWarranty,
  listFlagReasons,
} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');
const customer = await server.createUser('customer');
const plan = await createTestAmcPlan(ho);
beforeEach(() => server.setTime(START_TIME));

/** The warranty ends on 2027-03-01, the day of START_TIME. */
async function createOwnedPump() {
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial, {purchaseDate: '2026-03-01'});
  return serial;
}

function raiseComplaint(serial: string, input: object = {}) {
  return createTestComplaint(server, customer, {serial, ...input});
}

test('a complaint in the last minute of the warranty is covered', async () => {
  const serial = await createOwnedPump();
  server.setTime('2027-03-01T23:59:00+05:30');
  const {inWarranty, coveredBy, coveredUntil} = await raiseComplaint(serial);
  assert.deepEqual(
    [inWarranty, coveredBy, coveredUntil],
    [true, 'warranty', '2027-03-01'],
  );
});

test('a complaint at midnight IST after the warranty is not covered', async () => {
  const serial = await createOwnedPump();
  server.setTime('2027-03-02T00:00:00+05:30');
  assert.equal((await raiseComplaint(serial)).inWarranty, false);
});

test('an unregistered pump is accepted without cover', async () => {
  const {status, inWarranty} = await createTestComplaint(server, customer);
  assert.deepEqual([status, inWarranty], ['open', false]);
});

test('an AMC covers an unregistered pump', async () => {
  const {serial} = await createTestContract(server, dealer, plan.id);
  assert.equal((await raiseComplaint(serial)).coveredBy, 'amc');
});

test('the address defaults to the warranty location', async () => {
  const complaint = await raiseComplaint(await createOwnedPump());
  assert.equal(complaint.address, 'Survey 42, Gondal');
});

test("the customer name of an unregistered pump defaults to its buyer's", async () => {
  const {serial} = await server.createPump({dealerId: dealer.id});
  await createTestSale(dealer, serial);
  const complaint = await createTestComplaint(server, ho, {serial});
  assert.equal(complaint.customerName, 'Sample Customer');
});

test("a customer gets 403 for another customer's pump", async () => {
  const input = buildComplaintInput(await createOwnedPump());
  const otherCustomer = await server.createUser('customer');
  await refused(
    otherCustomer.post('/complaints', input),
    403,
    'pump_has_other_owner',
  );
});

test('an unknown serial gets 404', async () => {
  await refused(
    customer.post('/complaints', buildComplaintInput('UNKNOWN1')),
    404,
    'serial_not_recognised',
  );
});

test('a replaced pump gets 422', async () => {
  const {serial} = await server.createPump({replacedBy: 'PS27A000001'});
  await refused(
    customer.post('/complaints', buildComplaintInput(serial)),
    422,
    'pump_replaced',
  );
});

test('a fourth photo is a field error', async () => {
  const image = await createImage().jpeg().toBuffer();
  const photoUrls: string[] = [];
  while (photoUrls.length < 4) {
    photoUrls.push(
      (await ok(customer.upload('/media', image, 'pump.jpg'))).url,
    );
  }
  const input = buildComplaintInput(await createOwnedPump(), {photoUrls});
  const {fields} = await refused(
    customer.post('/complaints', input),
    400,
    'invalid_input',
  );
  assert.equal(fields.photoUrls.code, 'too_many');
});

test('a repeated idempotency key creates one complaint', async () => {
  const serial = await createOwnedPump();
  const sendRequest = () =>
    ok(
      customer.post('/complaints', buildComplaintInput(serial), {
        'idempotency-key': serial,
      }),
    );
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  assert.deepEqual(second, first);
  assert.deepEqual(await listIds(ho, `/complaints?serial=${serial}`), [
    first.id,
  ]);
});

test('of two simultaneous complaints on a pump, one is flagged', async () => {
  const serial = await createOwnedPump();
  await Promise.all([raiseComplaint(serial), raiseComplaint(serial)]);
  assert.deepEqual(await listFlagReasons(ho, serial), [
    'second_open_complaint',
  ]);
});

test('a complaint after a cancelled one is not flagged', async () => {
  const serial = await createOwnedPump();
  const {id} = await raiseComplaint(serial);
  await ok(customer.post(`/complaints/${id}/cancel`));
  await raiseComplaint(serial);
  assert.deepEqual(await listFlagReasons(ho, serial), []);
});

for (const [dayNumber, expectedReasons] of [
  [30, ['early_amc_claim']],
  [31, []],
] as const) {
  test(`a complaint on day ${dayNumber} of a new AMC has flags [${expectedReasons}]`, async () => {
    const {serial} = await createTestContract(server, dealer, plan.id);
    server.setTime(`2027-03-${dayNumber}T12:00:00+05:30`);
    await raiseComplaint(serial);
    assert.deepEqual(await listFlagReasons(ho, serial), expectedReasons);
  });
}

test('an early AMC complaint is not flagged when the AMC directly follows the warranty', async () => {
  const serial = await createOwnedPump();
  await createTestContract(server, dealer, plan.id, {
    serial,
    startDate: '2027-03-02',
  });
  server.setTime('2027-03-05T12:00:00+05:30');
  assert.equal((await raiseComplaint(serial)).coveredBy, 'amc');
  assert.deepEqual(await listFlagReasons(ho, serial), []);
});

test('a raisedAt that changes the cover is honoured and flagged', async () => {
  const serial = await createOwnedPump();
  server.setTime('2027-03-05T12:00:00+05:30');
  const complaint = await raiseComplaint(serial, {
    raisedAt: '2027-03-01T20:00:00+05:30',
  });
  assert.equal(complaint.inWarranty, true);
  assert.deepEqual(await listFlagReasons(ho, serial), ['backdated_cover']);
});

test('a raisedAt that does not change the cover is not flagged', async () => {
  const serial = await createOwnedPump();
  await raiseComplaint(serial, {raisedAt: '2027-02-27T12:00:00Z'});
  assert.deepEqual(await listFlagReasons(ho, serial), []);
});

test('a raisedAt more than 7 days back gives no cover', async () => {
  const serial = await createOwnedPump();
  server.setTime('2027-03-09T12:00:00+05:30');
  const complaint = await raiseComplaint(serial, {raisedAt: START_TIME});
  assert.equal(complaint.inWarranty, false);
});
