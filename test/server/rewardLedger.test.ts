import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {rewardEntries} from '../../server/src/features/rewards/rewards.tables';
import {ok, refused} from '../support/caller';
import {
  adjustPoints,
  countConcurrentOutcomes,
  getBalance,
} from '../support/partnerRecords';
import {listNoticeKinds, listPoints} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');

async function createDealerWithTwoMonths() {
  const dealer = await server.createUser('dealer');
  server.setTime('2027-01-31T23:59:59+05:30');
  await adjustPoints(ho, dealer, 1);
  server.setTime('2027-02-01T00:00:00+05:30');
  await adjustPoints(ho, dealer, 20);
  return dealer;
}

test('the balance is the sum of positive and negative adjustments', async () => {
  const mechanic = await server.createUser('mechanic');
  await adjustPoints(ho, mechanic, 100);
  await adjustPoints(ho, mechanic, -130);
  assert.equal(await getBalance(mechanic), -30);
});

test('an adjustment notifies the partner', async () => {
  const dealer = await server.createUser('dealer');
  await adjustPoints(ho, dealer, 5);
  assert.deepEqual(await listNoticeKinds(dealer), ['points_adjusted']);
});

test('an adjustment needs nonzero points and a note', async () => {
  const dealer = await server.createUser('dealer');
  const {fields} = await refused(
    ho.post('/rewards/adjustments', {userId: dealer.id, points: 0, note: ' '}),
    400,
    'invalid_input',
  );
  assert.deepEqual(
    [fields.points.code, fields.note.code],
    ['no_points_given', 'required'],
  );
});

test('an adjustment for a role without points is refused', async () => {
  const station = await server.createUser('ss');
  await refused(
    ho.post('/rewards/adjustments', {
      userId: station.id,
      points: 5,
      note: 'Bonus',
    }),
    422,
    'not_an_earner',
  );
});

test('a dealer cannot adjust points', async () => {
  const dealer = await server.createUser('dealer');
  await refused(
    dealer.post('/rewards/adjustments', {
      userId: dealer.id,
      points: 5,
      note: 'Bonus',
    }),
    403,
    'not_allowed',
  );
});

test('20 concurrent adjustments with one idempotency key write one entry', async () => {
  const dealer = await server.createUser('dealer');
  const outcomes = await countConcurrentOutcomes(() =>
    ho.post(
      '/rewards/adjustments',
      {userId: dealer.id, points: 5, note: 'Bonus'},
      {'idempotency-key': 'adjustment'},
    ),
  );
  assert.deepEqual(outcomes, {ok: 20});
  assert.deepEqual(await listPoints(dealer), [5]);
});

test('the month filter splits entries at midnight in India', async () => {
  const dealer = await createDealerWithTwoMonths();
  const {items} = await ok(dealer.get('/rewards?month=2027-02'));
  assert.deepEqual(
    items.map(entry => entry.points),
    [20],
  );
});

test('the summary lists the months that have entries, newest first', async () => {
  const dealer = await createDealerWithTwoMonths();
  assert.deepEqual((await ok(dealer.get('/rewards/summary'))).months, [
    '2027-02',
    '2027-01',
  ]);
});

test('thisMonth excludes earlier months and redemptions', async () => {
  const dealer = await createDealerWithTwoMonths();
  const {id} = await ok(dealer.post('/redemptions', {points: 5}));
  await ok(ho.post(`/redemptions/${id}/settle`));
  assert.equal((await ok(dealer.get('/rewards/summary'))).thisMonth, 20);
});

test('a malformed month is a validation error', async () => {
  await refused(ho.get('/rewards?month=2027-13'), 400, 'invalid_input');
});

test("a partner cannot read another partner's points", async () => {
  const dealer = await server.createUser('dealer');
  const mechanic = await server.createUser('mechanic', {dealerId: dealer.id});
  for (const path of [
    '/rewards',
    '/rewards/summary',
    '/redemptions',
    '/rewards/balances',
  ]) {
    await refused(
      mechanic.get(`${path}?userId=${dealer.id}`),
      403,
      'not_allowed',
    );
  }
});

test('head office finds a partner with their balance by mobile', async () => {
  const dealer = await server.createUser('dealer');
  await adjustPoints(ho, dealer, 40);
  const {items} = await ok(ho.get(`/rewards/balances?q=${dealer.mobile}`));
  assert.deepEqual(
    items.map(({userId, balance}) => [userId, balance]),
    [[dealer.id, 40]],
  );
});

test('the database rejects updates and deletes of ledger entries', async () => {
  const isAppendOnlyError = (error: any) =>
    /append-only/.test(error.cause.message);
  await assert.rejects(
    server.db.update(rewardEntries).set({points: 1}).execute(),
    isAppendOnlyError,
  );
  await assert.rejects(
    server.db.delete(rewardEntries).execute(),
    isAppendOnlyError,
  );
});
