import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  adjustPoints,
  countConcurrentOutcomes,
  getBalance,
} from '../support/partnerRecords';
import {
  createTestSale,
  listNoticeKinds,
  listPoints,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
await ok(ho.post('/reward-rules', {event: 'sale', role: 'dealer', points: 10}));
let dealer: TestUser;

beforeEach(async () => {
  dealer = await server.createUser('dealer');
  await adjustPoints(ho, dealer, 100);
});

function postRedemption(points: number, headers?: object) {
  return dealer.post('/redemptions', {points}, headers);
}

/** Returns `[points, status]` of each of the dealer's requests, oldest first. */
async function listRequests() {
  const {items} = await ok(dealer.get('/redemptions?status=all'));
  return items.map(({points, status}) => [points, status]).reverse();
}

/** The sale is flagged because the pump was never in the dealer's stock. */
async function createFlaggedSale() {
  return createTestSale(dealer, (await server.createPump()).serial);
}

test('an open request does not change the balance', async () => {
  await ok(postRedemption(100));
  assert.equal(await getBalance(dealer), 100);
});

test('open requests cannot exceed the balance', async () => {
  await ok(postRedemption(70));
  const {details} = await refused(postRedemption(31), 422, 'not_enough_points');
  assert.equal(details.limit, 30);
});

test('the points of a flagged sale cannot be redeemed', async () => {
  await createFlaggedSale();
  assert.equal(await getBalance(dealer), 110);
  await refused(postRedemption(101), 422, 'not_enough_points');
});

test('clearing the flag makes the points of the sale redeemable', async () => {
  const {serial} = await createFlaggedSale();
  const {items} = await ok(ho.get(`/flags?q=${serial}`));
  await ok(ho.post(`/flags/${items[0].id}/clear`));
  assert.equal((await ok(postRedemption(110))).status, 'open');
});

test('settling writes one adjust entry that references the request', async () => {
  const {id} = await ok(postRedemption(60));
  await ok(ho.post(`/redemptions/${id}/settle`, {remark: 'Credit note 114'}));
  const [{points, reason, refId, note}] = (await ok(dealer.get('/rewards')))
    .items;
  assert.deepEqual(
    {points, reason, refId, note},
    {points: -60, reason: 'adjust', refId: id, note: 'Credit note 114'},
  );
});

test('a decision notifies the partner', async () => {
  const {id} = await ok(postRedemption(60));
  await ok(ho.post(`/redemptions/${id}/settle`));
  assert.ok((await listNoticeKinds(dealer)).includes('redemption_settled'));
});

test('declining needs a remark', async () => {
  const {id} = await ok(postRedemption(60));
  await refused(ho.post(`/redemptions/${id}/decline`), 400, 'invalid_input');
});

test('declining releases the reserved points', async () => {
  const {id} = await ok(postRedemption(100));
  await ok(
    ho.post(`/redemptions/${id}/decline`, {remark: 'Gift out of stock'}),
  );
  await ok(postRedemption(100));
  assert.deepEqual(await listRequests(), [
    [100, 'declined'],
    [100, 'open'],
  ]);
});

test('a negative adjustment declines the newer requests that no longer fit', async () => {
  await ok(postRedemption(50));
  await ok(postRedemption(40));
  await adjustPoints(ho, dealer, -20);
  assert.deepEqual(await listRequests(), [
    [50, 'open'],
    [40, 'declined'],
  ]);
});

test('reversing a sale declines a request that needed its points', async () => {
  const {serial} = await server.createPump({dealerId: dealer.id});
  const sale = await createTestSale(dealer, serial);
  await ok(postRedemption(110));
  await ok(ho.post(`/sales/${sale.id}/reverse`, {reason: 'Pump returned'}));
  assert.deepEqual(await listRequests(), [[110, 'declined']]);
});

test('a partner cannot settle their own request', async () => {
  const {id} = await ok(postRedemption(60));
  await refused(dealer.post(`/redemptions/${id}/settle`), 403, 'not_allowed');
});

test('head office lists open requests oldest first', async () => {
  await ok(postRedemption(1));
  await ok(postRedemption(2));
  const {items} = await ok(ho.get(`/redemptions?userId=${dealer.id}`));
  assert.deepEqual(
    items.map(request => request.points),
    [1, 2],
  );
});

test('a repeated idempotency key returns the first request', async () => {
  const headers = {'idempotency-key': 'redemption'};
  const firstResponse = await ok(postRedemption(10, headers));
  assert.deepEqual(await ok(postRedemption(10, headers)), firstResponse);
  assert.deepEqual(await listRequests(), [[10, 'open']]);
});

test('20 concurrent requests for the whole balance leave exactly one', async () => {
  assert.deepEqual(await countConcurrentOutcomes(() => postRedemption(100)), {
    ok: 1,
    not_enough_points: 19,
  });
  assert.deepEqual(await listRequests(), [[100, 'open']]);
});

test('20 concurrent settlements of one request deduct its points once', async () => {
  const {id} = await ok(postRedemption(5));
  const outcomes = await countConcurrentOutcomes(() =>
    ho.post(`/redemptions/${id}/settle`),
  );
  assert.deepEqual(outcomes, {ok: 1, redemption_decided: 19});
  assert.deepEqual(await listPoints(dealer), [100, -5]);
});
