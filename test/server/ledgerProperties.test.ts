import fc from 'fast-check';
import {sumBy} from 'lodash-es';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, type Reply} from '../support/caller';
import {
  buildSaleInput,
  createTestRewardRules,
  getPump,
} from '../support/pumpRecords';
import {holds} from '../support/seeded';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
await createTestRewardRules(ho);

const PUMP_COUNT = 3;
const RUN_COUNT = 6;

// `sell` and `reverse` are repeated to weight them.
const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'sell',
    'sell',
    'sell',
    'reverse',
    'reverse',
    'void',
    'addScheme',
    'redeem',
    'settle',
    'decline',
  ),
  pumpIndex: fc.nat(PUMP_COUNT - 1),
  earnerIndex: fc.nat(1),
  points: fc.integer({min: 1, max: 15}),
  hasWarranty: fc.boolean(),
});
const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 20,
  maxLength: 30,
});
type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each scenario has its own model category, so its schemes affect no other. */
async function createScenario() {
  const dealer = await server.createUser('dealer');
  const mechanic = await server.createUser('mechanic', {dealerId: dealer.id});
  const model = await server.createModel({category: randomUUID()});
  const pumps = await Promise.all(
    Array.from({length: PUMP_COUNT}, () =>
      server.createPump({dealerId: dealer.id, modelId: model.id}),
    ),
  );
  return {dealer, mechanic, earners: [dealer, mechanic], model, pumps};
}
type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Resolves to nothing if the record that `operation` needs does not exist. */
async function sendOperation(
  scenario: Scenario,
  operation: Operation,
): Promise<Reply | undefined> {
  const {kind, points, hasWarranty} = operation;
  const {serial} = scenario.pumps[operation.pumpIndex];
  const earner = scenario.earners[operation.earnerIndex];
  switch (kind) {
    case 'sell': {
      const dealerOptions = {
        mechanicMobile: scenario.mechanic.mobile,
        warranty: hasWarranty ? {location: 'Gondal'} : undefined,
      };
      return earner.post(
        '/sales',
        buildSaleInput(serial, earner === scenario.dealer ? dealerOptions : {}),
      );
    }
    case 'reverse': {
      const {sale} = await getPump(ho, serial);
      return sale && ho.post(`/sales/${sale.id}/reverse`, {reason: 'Returned'});
    }
    case 'void': {
      const {warranty} = await getPump(ho, serial);
      return (
        warranty &&
        ho.post(`/warranties/${warranty.id}/void`, {reason: 'Wrong owner'})
      );
    }
    case 'addScheme':
      return ho.post('/reward-schemes', {
        name: randomUUID(),
        event: hasWarranty ? 'warranty' : 'sale',
        modelCategory: scenario.model.category,
        points,
        startDate: server.today(),
        endDate: server.today(),
      });
    case 'redeem':
      return earner.post('/redemptions', {points});
    default: {
      const [request] = (await ok(earner.get('/redemptions'))).items;
      return (
        request &&
        ho.post(`/redemptions/${request.id}/${kind}`, {remark: 'Decided'})
      );
    }
  }
}

async function applyOperation(scenario: Scenario, operation: Operation) {
  const response = await sendOperation(scenario, operation);
  if (response && response.status !== 200) {
    assert.match(
      response.body.code,
      /^(already_registered|not_enough_points)$/,
    );
  }
}

/** Returns the whole ledger, with `entries` oldest first. */
async function getLedger(
  earner: TestUser,
): Promise<{balance: number; entries: any[]}> {
  const {items, balance, hasMore} = await ok(earner.get('/rewards?size=200'));
  assert.equal(hasMore, false);
  return {balance, entries: items.reverse()};
}

test('after every operation each balance is the sum of its entries', async () => {
  const entryKinds = new Set<string>();
  await holds(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const scenario = await createScenario();
      for (const operation of operations) {
        await applyOperation(scenario, operation);
        for (const earner of scenario.earners) {
          const {balance, entries} = await getLedger(earner);
          assert.equal(balance, sumBy(entries, 'points'));
          entries.forEach(entry => entryKinds.add(entry.cause ?? entry.reason));
        }
      }
    }),
    RUN_COUNT,
  );
  // Fails if the generated sequences miss a kind of entry.
  assert.deepEqual([...entryKinds].sort(), [
    'redemption',
    'reversal',
    'sale',
    'scheme',
    'warranty',
  ]);
});

test('no operation changes or removes an existing entry', () =>
  holds(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const scenario = await createScenario();
      const previousEntries = new Map<TestUser, unknown[]>();
      for (const operation of operations) {
        await applyOperation(scenario, operation);
        for (const earner of scenario.earners) {
          const expected = previousEntries.get(earner) ?? [];
          const {entries} = await getLedger(earner);
          assert.deepEqual(entries.slice(0, expected.length), expected);
          previousEntries.set(earner, entries);
        }
      }
    }),
    RUN_COUNT,
  ));

test('reversing every sale leaves only the settled redemptions', () =>
  holds(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const scenario = await createScenario();
      const reversals = scenario.pumps.map((_, pumpIndex): Operation => ({
        ...operations[0],
        kind: 'reverse',
        pumpIndex,
      }));
      for (const operation of [...operations, ...reversals]) {
        await applyOperation(scenario, operation);
      }
      for (const earner of scenario.earners) {
        const {items} = await ok(earner.get('/redemptions?status=settled'));
        assert.equal(
          (await getLedger(earner)).balance + sumBy(items, 'points'),
          0,
        );
      }
    }),
    RUN_COUNT,
  ));
