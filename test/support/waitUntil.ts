import {sql} from 'drizzle-orm';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Db} from '../../server/src/db/database';

const WAIT_TIMEOUT_MS = 120_000;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms: ${condition}`);
    }
    await sleep(10);
  }
}

/** Waits until at least `expectedCount` queries of the database wait for a lock. */
export function waitForBlockedQueries(db: Db, expectedCount: number) {
  const blockedQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(
    async () => (await db.execute(blockedQueries)).rowCount! >= expectedCount,
  );
}
