import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {
  rewardRules,
  rewardSchemes,
} from '../../server/src/features/rewards/rewards.tables';
import {ok, refused} from '../support/caller';
import {countConcurrentOutcomes} from '../support/partnerRecords';
import {createTestSale, listPoints} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
let dealer: TestUser;

beforeEach(async () => {
  server.setTime(START_TIME);
  await server.db.update(rewardRules).set({active: false});
  await server.db.update(rewardSchemes).set({active: false});
  dealer = await server.createUser('dealer');
});

function postRule(overrides: object = {}) {
  return ho.post('/reward-rules', {
    event: 'sale',
    role: 'dealer',
    points: 10,
    ...overrides,
  });
}

function postScheme(overrides: object = {}) {
  return ho.post('/reward-schemes', {
    name: randomUUID(),
    event: 'sale',
    points: 25,
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    ...overrides,
  });
}

async function sellPump(category = 'Borewell') {
  const model = await server.createModel({category});
  const {serial} = await server.createPump({
    dealerId: dealer.id,
    modelId: model.id,
  });
  return createTestSale(dealer, serial);
}

test('a rule for the model category takes precedence over the general rule', async () => {
  await ok(postRule());
  await ok(postRule({modelCategory: 'openwell', points: 4}));
  await sellPump('Openwell');
  await sellPump('Borewell');
  assert.deepEqual(await listPoints(dealer), [4, 10]);
});

test('a category rule of 0 points excludes that category from the general rule', async () => {
  await ok(postRule());
  await ok(postRule({modelCategory: 'Borewell', points: 0}));
  await sellPump('Borewell');
  assert.deepEqual(await listPoints(dealer), []);
});

test('a sale that matches no active rule is stored without points', async () => {
  await ok(postRule({active: false}));
  await ok(postRule({role: 'mechanic'}));
  await ok(postRule({event: 'warranty'}));
  await sellPump();
  assert.deepEqual(await listPoints(dealer), []);
});

test('editing a rule affects only later sales', async () => {
  const rule = await ok(postRule());
  await sellPump();
  await ok(ho.patch(`/reward-rules/${rule.id}`, {points: 15}));
  await sellPump();
  assert.deepEqual(await listPoints(dealer), [10, 15]);
});

test('a partial update of a rule keeps its other fields', async () => {
  const rule = await ok(postRule({modelCategory: 'Borewell', active: false}));
  assert.deepEqual(
    await ok(ho.patch(`/reward-rules/${rule.id}`, {points: 7})),
    {...rule, points: 7},
  );
});

test('20 concurrent rules for one event, role and category leave exactly one', async () => {
  assert.deepEqual(await countConcurrentOutcomes(() => postRule()), {
    ok: 1,
    reward_rule_exists: 19,
  });
});

test('reactivating a rule is refused while another is active for the same category', async () => {
  const inactiveRule = await ok(
    postRule({modelCategory: 'Borewell', active: false}),
  );
  await ok(postRule({modelCategory: 'BOREWELL'}));
  await refused(
    ho.patch(`/reward-rules/${inactiveRule.id}`, {active: true}),
    422,
    'reward_rule_exists',
  );
});

test('a scheme writes its own entry in addition to the rule entry', async () => {
  await ok(postRule());
  const scheme = await ok(postScheme());
  const sale = await sellPump();
  const {items} = await ok(dealer.get('/rewards'));
  assert.deepEqual(
    items.map(entry => [entry.reason, entry.points, entry.scheme, entry.refId]),
    [
      ['scheme', 25, scheme.name, sale.id],
      ['sale', 10, null, sale.id],
    ],
  );
});

for (const [time, expected] of [
  ['2027-02-28T23:59:59+05:30', []],
  ['2027-03-01T00:00:00+05:30', [25]],
  ['2027-03-31T23:59:59+05:30', [25]],
  ['2027-04-01T00:00:00+05:30', []],
] as const) {
  test(`a March scheme ${expected.length ? 'applies' : 'does not apply'} to a sale stored at ${time}`, async () => {
    await ok(postScheme());
    server.setTime(time);
    await sellPump();
    assert.deepEqual(await listPoints(dealer), expected);
  });
}

test('a scheme applies only to its event, role and category while active', async () => {
  await ok(postScheme({event: 'warranty'}));
  await ok(postScheme({role: 'mechanic'}));
  await ok(postScheme({modelCategory: 'Openwell'}));
  await ok(postScheme({active: false}));
  await ok(postScheme({role: 'dealer', modelCategory: 'Borewell', points: 3}));
  await sellPump('Borewell');
  assert.deepEqual(await listPoints(dealer), [3]);
});

test('the summary gives what was earned in each running scheme, net of reversals', async () => {
  const scheme = await ok(postScheme());
  await ok(postScheme({startDate: '2027-03-02'}));
  await ok(postScheme({role: 'mechanic'}));
  await sellPump();
  const reversedSale = await sellPump();
  await ok(
    ho.post(`/sales/${reversedSale.id}/reverse`, {reason: 'Pump returned'}),
  );
  const {runningSchemes} = await ok(dealer.get('/rewards/summary'));
  assert.deepEqual(runningSchemes, [{...scheme, earned: 25}]);
});

test('the scheme filter narrows the entries but not the balance', async () => {
  await ok(postRule());
  const {name} = await ok(postScheme());
  await sellPump();
  const {items, balance} = await ok(dealer.get(`/rewards?scheme=${name}`));
  assert.deepEqual(
    {points: items.map(entry => entry.points), balance},
    {points: [25], balance: 35},
  );
});

test('an endDate before the startDate of a scheme is refused', async () => {
  const {id} = await ok(postScheme());
  const {fields} = await refused(
    ho.patch(`/reward-schemes/${id}`, {endDate: '2027-02-28'}),
    422,
    'scheme_ends_before_start',
  );
  assert.deepEqual(Object.keys(fields), ['endDate']);
});

test('scheme names are unique regardless of case', async () => {
  await ok(postScheme({name: 'Rabi bonus'}));
  await refused(postScheme({name: 'RABI BONUS'}), 422, 'scheme_name_taken');
});

test('a dealer cannot create rules or schemes', async () => {
  await refused(dealer.post('/reward-rules'), 403, 'not_allowed');
  await refused(dealer.post('/reward-schemes'), 403, 'not_allowed');
});
