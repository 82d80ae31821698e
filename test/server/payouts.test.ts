import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {sumDuePayouts} from '../../server/src/features/payouts/sumDuePayouts';
import {ok, refused} from '../support/caller';
import {
  countConcurrentOutcomes,
  createTestAmcPlan,
  createTestContract,
} from '../support/partnerRecords';
import {listNoticeKinds} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const plan = await createTestAmcPlan(ho);
let dealer: TestUser;

beforeEach(async () => {
  dealer = await server.createUser('dealer');
});

/** Creates a due payout of 200. */
async function createPayout(seller = dealer) {
  return (await createTestContract(server, seller, plan.id)).payout;
}

function payPayouts(payouts: {id: string}[], overrides: object = {}) {
  return ho.post('/payouts/pay', {
    ids: payouts.map(({id}) => id),
    reference: 'UTR 4471',
    ...overrides,
  });
}

function cancelContract(payout: {amcContractId: string}) {
  return ho.post(`/amc-contracts/${payout.amcContractId}/cancel`, {
    reason: 'Customer withdrew',
  });
}

/** Creates a due line of -200 by cancelling a contract whose payout is paid. */
async function createOffsettingLine() {
  const payout = await createPayout();
  await ok(payPayouts([payout]));
  await ok(cancelContract(payout));
  return (await ok(dealer.get('/payouts?status=due'))).items[0];
}

/** Returns `[amount, status]` of each of the dealer's lines, oldest first. */
async function listLines(query = '') {
  const {items} = await ok(dealer.get(`/payouts${query}`));
  return items.map(({amount, status}) => [amount, status]).reverse();
}

test('one payment marks the payouts of several partners with its date and reference', async () => {
  const payouts = [
    await createPayout(),
    await createPayout(await server.createUser('ss')),
  ];
  const {items, total} = await ok(payPayouts(payouts, {paidOn: '2027-02-27'}));
  const expected = ['paid', '2027-02-27', 'UTR 4471'];
  assert.deepEqual(
    items.map(line => [line.status, line.paidOn, line.reference]),
    [expected, expected],
  );
  assert.equal(total, 400);
});

test('paidOn defaults to today', async () => {
  const {items} = await ok(payPayouts([await createPayout()]));
  assert.equal(items[0].paidOn, server.today());
});

test('a paidOn in the future is refused', async () => {
  await refused(
    payPayouts([await createPayout()], {paidOn: '2027-03-02'}),
    422,
    'date_in_future',
  );
});

test('a payment needs a reference', async () => {
  await refused(
    payPayouts([await createPayout()], {reference: ' '}),
    400,
    'invalid_input',
  );
});

test('a payment that includes a paid payout marks none', async () => {
  const payouts = [await createPayout(), await createPayout()];
  await ok(payPayouts([payouts[0]]));
  await refused(payPayouts(payouts), 422, 'payout_not_due');
  assert.deepEqual(await listLines(), [
    [200, 'paid'],
    [200, 'due'],
  ]);
});

test('a payment that includes an unknown id marks none', async () => {
  await refused(
    payPayouts([await createPayout(), {id: randomUUID()}]),
    404,
    'not_found',
  );
  assert.deepEqual(await listLines(), [[200, 'due']]);
});

test('an id listed twice is paid once', async () => {
  const payout = await createPayout();
  assert.equal((await ok(payPayouts([payout, payout]))).total, 200);
});

test('cancelling a contract withdraws its due payout', async () => {
  await ok(cancelContract(await createPayout()));
  assert.deepEqual(await listLines(), []);
  assert.deepEqual(await listLines('?status=withdrawn'), [[200, 'withdrawn']]);
});

test('a withdrawn payout cannot be paid', async () => {
  const payout = await createPayout();
  await ok(cancelContract(payout));
  await refused(payPayouts([payout]), 422, 'payout_not_due');
});

test('cancelling a contract offsets its paid payout', async () => {
  await createOffsettingLine();
  assert.deepEqual(await listLines(), [
    [200, 'paid'],
    [-200, 'due'],
  ]);
});

test("a payment is refused if one partner's net amount is negative", async () => {
  const lines = [
    await createOffsettingLine(),
    await createPayout(await server.createUser('ss')),
  ];
  await refused(payPayouts(lines), 422, 'payout_net_negative');
});

test('an offsetting line is deducted from the next payment', async () => {
  const lines = [
    await createOffsettingLine(),
    await createPayout(),
    await createPayout(),
  ];
  assert.equal((await ok(payPayouts(lines))).total, 200);
});

test('head office gets the due amount and ids of each partner', async () => {
  await ok(payPayouts([await createPayout()]));
  const expectedIds = [(await createPayout()).id, (await createPayout()).id];
  const {items} = await ok(ho.get(`/payouts/due?q=${dealer.mobile}`));
  assert.deepEqual(
    items.map(({amount, ids}) => ({amount, ids})),
    [{amount: 400, ids: expectedIds}],
  );
});

test('the totals of a partner exclude withdrawn payouts', async () => {
  await ok(payPayouts([await createPayout(), await createPayout()]));
  await ok(cancelContract(await createPayout()));
  await createPayout();
  assert.deepEqual(await ok(dealer.get('/payouts/totals')), {
    partnerName: dealer.name,
    due: 200,
    paid: 400,
  });
});

test('sumDuePayouts counts only the due lines of partnerId', async () => {
  await ok(payPayouts([await createPayout()]));
  await createPayout();
  await createPayout(await server.createUser('ss'));
  assert.equal(await sumDuePayouts(server.db, dealer.id), 200);
});

test("a partner cannot read another partner's payouts", async () => {
  const station = await server.createUser('ss');
  await createPayout(station);
  assert.deepEqual(await listLines(), []);
  for (const path of ['/payouts', '/payouts/totals', '/payouts/due']) {
    await refused(
      dealer.get(`${path}?partnerId=${station.id}`),
      403,
      'not_allowed',
    );
  }
});

test('a partner cannot mark a payout paid', async () => {
  const {id} = await createPayout();
  await refused(
    dealer.post('/payouts/pay', {ids: [id], reference: 'UTR 1'}),
    403,
    'not_allowed',
  );
});

test('20 concurrent payments of the same payouts, in either order, leave exactly one', async () => {
  const [first, second] = [await createPayout(), await createPayout()];
  const outcomes = await countConcurrentOutcomes(index =>
    payPayouts(index % 2 ? [first, second] : [second, first]),
  );
  assert.deepEqual(outcomes, {ok: 1, payout_not_due: 19});
  assert.deepEqual(await listNoticeKinds(dealer), ['payout_paid']);
});

test('20 concurrent cancellations of a paid contract write one offsetting line', async () => {
  const payout = await createPayout();
  await ok(payPayouts([payout]));
  assert.deepEqual(
    await countConcurrentOutcomes(() => cancelContract(payout)),
    {ok: 1, amc_already_cancelled: 19},
  );
  assert.deepEqual(await listLines(), [
    [200, 'paid'],
    [-200, 'due'],
  ]);
});

test('a payment concurrent with the cancellation leaves a net amount of zero', async () => {
  const payouts = await Promise.all(
    Array.from({length: 10}, () => createPayout()),
  );
  await Promise.all(
    payouts.flatMap(payout => [
      ok(cancelContract(payout)),
      payPayouts([payout]),
    ]),
  );
  const {due, paid} = await ok(dealer.get('/payouts/totals'));
  assert.equal(due + paid, 0);
});
