import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {createApiClient} from '../../support/caller';
import {
  buildSaleInput,
  createTestRewardRules,
  TEST_POINTS,
} from '../../support/pumpRecords';
import {waitUntil} from '../../support/waitUntil';
import type {TestBackend} from '../../support/testBackend';

const SALE_COUNT = 400;
const CLIENT_COUNT = 16;

/** Posts SALE_COUNT sales concurrently. Like the app, it retries network errors and 503s with the same idempotency key. */
export async function startSalesLoad(
  backend: TestBackend,
  serverUrls: string[],
) {
  await createTestRewardRules(await backend.createUser('ho'));
  const dealer = await backend.createUser('dealer');
  const {id: modelId} = await backend.createModel();
  const queue = await Promise.all(
    Array.from({length: SALE_COUNT}, () =>
      backend.createPump({modelId, dealerId: dealer.id}),
    ),
  );
  const acknowledgedIds: string[] = [];
  let requestCount = 0;
  let retryCount = 0;

  /** Returns false if the request must be retried. */
  async function postSale(serial: string, idempotencyKey: string) {
    const serverUrl = serverUrls[requestCount++ % serverUrls.length];
    const response = await createApiClient(serverUrl, dealer.accessToken)
      .post('/sales', buildSaleInput(serial), {
        'idempotency-key': idempotencyKey,
      })
      .catch(() => undefined);
    if (!response || response.status === 503) {
      retryCount++;
      return false;
    }
    assert.equal(response.status, 200, JSON.stringify(response.body));
    acknowledgedIds.push(response.body.id);
    return true;
  }

  async function runClient() {
    while (queue.length > 0) {
      const {serial} = queue.pop()!;
      const idempotencyKey = randomUUID();
      await waitUntil(() => postSale(serial, idempotencyKey));
    }
  }

  return {
    acknowledgedIds,
    getRetryCount: () => retryCount,
    completion: Promise.all(Array.from({length: CLIENT_COUNT}, runClient)),
  };
}

/** Asserts that the stored sales are exactly `acknowledgedIds`, each with a sold serial and one award of points. */
export async function assertSalesStoredOnce(
  {db}: TestBackend,
  acknowledgedIds: string[],
) {
  const {rows: sales} = await db.execute(sql`select id from sales`);
  assert.deepEqual(sales.map(({id}) => id).sort(), [...acknowledgedIds].sort());
  const {rows: totals} = await db.execute(sql`select
    (select count(*)::int from serials where status = 'sold') as "soldCount",
    (select sum(points)::int from reward_entries) as "totalPoints"`);
  assert.deepEqual(totals, [
    {soldCount: SALE_COUNT, totalPoints: SALE_COUNT * TEST_POINTS.dealerSale},
  ]);
}
