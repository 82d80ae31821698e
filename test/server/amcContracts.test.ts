import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createTestComplaint, listIds} from '../support/complaints';
import {
  buildContractInput,
  countConcurrentOutcomes,
  createTestAmcPlan,
} from '../support/partnerRecords';
import {createTestWarranty, listSerials} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const customer = await server.createUser('customer');
const plan = await createTestAmcPlan(ho);
let dealer: TestUser;
let serial: string;

beforeEach(async () => {
  server.setTime(START_TIME);
  dealer = await server.createUser('dealer');
  ({serial} = await server.createPump());
});

function postContract(overrides?: object, headers?: object) {
  return dealer.post(
    '/amc-contracts',
    buildContractInput(serial, plan.id, overrides),
    headers,
  );
}

function cancelContract(id: string) {
  return ho.post(`/amc-contracts/${id}/cancel`, {reason: 'Customer withdrew'});
}

test('a contract runs from today in India for the months of its plan', async () => {
  server.setTime('2027-03-01T00:30:00+05:30');
  const {startDate, endDate, status} = await ok(postContract());
  assert.deepEqual(
    {startDate, endDate, status},
    {startDate: '2027-03-01', endDate: '2028-03-01', status: 'active'},
  );
});

test('a contract creates a due payout for its seller, rounded half up', async () => {
  const {id: planId} = await createTestAmcPlan(ho, {
    price: 1999,
    payoutPct: 12.5,
  });
  const {payout} = await ok(postContract({planId}));
  assert.deepEqual(
    [payout.partnerId, payout.amount, payout.status],
    [dealer.id, 249.88, 'due'],
  );
});

test('editing a plan does not change contracts already sold', async () => {
  const {id: planId} = await createTestAmcPlan(ho);
  const contract = await ok(postContract({planId}));
  await ok(
    ho.patch(`/amc-plans/${planId}`, {
      name: 'Renamed',
      months: 6,
      price: 900,
      payoutPct: 1,
    }),
  );
  assert.deepEqual(
    await ok(dealer.get(`/amc-contracts/${contract.id}`)),
    contract,
  );
});

test('an inactive plan cannot be sold', async () => {
  const {id: planId} = await createTestAmcPlan(ho, {active: false});
  await refused(postContract({planId}), 422, 'amc_plan_unavailable');
});

test('only head office lists inactive plans', async () => {
  const {id} = await createTestAmcPlan(ho, {active: false});
  assert.ok((await listIds(ho, '/amc-plans')).includes(id));
  assert.ok(!(await listIds(dealer, '/amc-plans')).includes(id));
});

test('an unknown serial is refused', async () => {
  await refused(
    postContract({serial: 'UNKNOWN1'}),
    404,
    'serial_not_recognised',
  );
});

test('a replaced pump is refused', async () => {
  const replacedPump = await server.createPump({replacedBy: serial});
  await refused(
    postContract({serial: replacedPump.serial}),
    422,
    'pump_replaced',
  );
});

test('an active warranty does not block a contract that starts today', async () => {
  await createTestWarranty(customer, serial, {purchaseDate: '2026-06-10'});
  assert.equal((await ok(postContract())).startDate, '2027-03-01');
});

test('an extended warranty starts the day after the warranty ends', async () => {
  await createTestWarranty(customer, serial, {purchaseDate: '2026-06-10'});
  assert.equal(
    (await ok(postContract({startDate: '2027-06-11'}))).endDate,
    '2028-06-11',
  );
});

test('any other startDate is refused', async () => {
  await createTestWarranty(customer, serial, {purchaseDate: '2026-06-10'});
  for (const startDate of [
    '2027-02-28',
    '2027-03-02',
    '2027-06-10',
    '2027-06-12',
  ]) {
    await refused(postContract({startDate}), 422, 'amc_start_not_allowed');
  }
});

test('an expired warranty cannot be extended from a past day', async () => {
  await createTestWarranty(customer, serial, {purchaseDate: '2026-01-10'});
  await refused(
    postContract({startDate: '2027-01-11'}),
    422,
    'amc_start_not_allowed',
  );
});

test('a contract that has not started blocks another', async () => {
  await createTestWarranty(customer, serial, {purchaseDate: '2026-06-10'});
  await ok(postContract({startDate: '2027-06-11'}));
  const oneMonthPlan = await createTestAmcPlan(ho, {months: 1});
  await refused(
    postContract({planId: oneMonthPlan.id}),
    422,
    'amc_already_active',
  );
});

test('a contract blocks another up to and including its endDate', async () => {
  await ok(postContract());
  server.setTime('2028-03-01T23:59:59+05:30');
  await refused(postContract(), 422, 'amc_already_active');
  server.setTime('2028-03-02T00:00:00+05:30');
  await ok(postContract());
});

test('a cancelled contract does not block another', async () => {
  const {id} = await ok(postContract());
  await ok(cancelContract(id));
  assert.equal((await ok(postContract())).status, 'active');
});

test('an active contract sets inWarranty on a complaint', async () => {
  await ok(postContract());
  assert.equal(
    (await createTestComplaint(server, ho, {serial})).inWarranty,
    true,
  );
});

test('a cancelled contract does not set inWarranty on a complaint', async () => {
  await ok(cancelContract((await ok(postContract())).id));
  assert.equal(
    (await createTestComplaint(server, ho, {serial})).inWarranty,
    false,
  );
});

test('the status filter is evaluated against the current date', async () => {
  await ok(postContract());
  assert.deepEqual(await listSerials(dealer, '/amc-contracts?status=active'), [
    serial,
  ]);
  server.setTime('2028-03-02T00:00:00+05:30');
  assert.deepEqual(
    await listSerials(dealer, '/amc-contracts?status=active'),
    [],
  );
  assert.deepEqual(await listSerials(dealer, '/amc-contracts?status=expired'), [
    serial,
  ]);
});

test('head office finds a contract by a mobile typed with its country code', async () => {
  await ok(postContract({customerMobile: '9000012345'}));
  assert.deepEqual(
    await listSerials(
      ho,
      `/amc-contracts?q=${encodeURIComponent('+91 90000 12345')}`,
    ),
    [serial],
  );
});

test("a partner cannot read another partner's contract", async () => {
  const {id} = await ok(postContract());
  const station = await server.createUser('ss');
  assert.deepEqual(await listSerials(station, '/amc-contracts'), []);
  await refused(station.get(`/amc-contracts/${id}`), 403, 'not_allowed');
  await refused(
    station.get(`/amc-contracts?sellerId=${dealer.id}`),
    403,
    'not_allowed',
  );
});

test('only dealers and stations can sell a contract', async () => {
  for (const user of [ho, customer, await server.createUser('mechanic')]) {
    await refused(
      user.post('/amc-contracts', buildContractInput(serial, plan.id)),
      403,
      'not_allowed',
    );
  }
});

test('the seller cannot cancel a contract', async () => {
  const {id} = await ok(postContract());
  await refused(
    dealer.post(`/amc-contracts/${id}/cancel`, {reason: 'Mistake'}),
    403,
    'not_allowed',
  );
});

test('a repeated idempotency key returns the first contract', async () => {
  const headers = {'idempotency-key': 'contract'};
  const firstResponse = await ok(postContract({}, headers));
  assert.deepEqual(await ok(postContract({}, headers)), firstResponse);
});

test('a repeated idempotency key with another body is refused', async () => {
  const headers = {'idempotency-key': 'contract'};
  await ok(postContract({}, headers));
  await refused(postContract({paymentMode: 'upi'}, headers), 422, 'key_reused');
});

test('20 concurrent contracts for one serial leave exactly one, with one payout', async () => {
  assert.deepEqual(await countConcurrentOutcomes(() => postContract()), {
    ok: 1,
    amc_already_active: 19,
  });
  assert.deepEqual(await listSerials(dealer, '/amc-contracts'), [serial]);
  assert.deepEqual(await listSerials(dealer, '/payouts'), [serial]);
});
