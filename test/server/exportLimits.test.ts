import {MAX_EXPORT_ROWS} from '@pumpsetu/domain';
import {sql} from 'drizzle-orm';
import {range} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {readTestWorkbook} from '../support/imports';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');

const POINTS_COLUMN_INDEX = 2;

/** Gives a new dealer entries of 1 to `entryCount` points, and returns the path of their export. */
async function createLedger(entryCount: number) {
  const {id} = await server.createUser('dealer');
  await server.db.execute(sql`
    insert into reward_entries (user_id, points, reason, ref_id, created_at)
    select ${id}, points, 'sale', ${id}, ${START_TIME}
    from generate_series(1, ${entryCount}::int) as points`);
  return `/exports/ledger?userId=${id}`;
}

async function readPoints(path: string) {
  const rows = await readTestWorkbook(await ok(ho.get(path)));
  return rows.slice(1).map(row => row[POINTS_COLUMN_INDEX]);
}

test('an export of several batches has every row once, in list order', async () => {
  assert.deepEqual(await readPoints(await createLedger(2500)), range(2500, 0));
});

test('concurrent exports each get their own rows', async () => {
  const paths = [
    await createLedger(1),
    await createLedger(2),
    await createLedger(3),
  ];
  assert.deepEqual(await Promise.all(paths.map(readPoints)), [
    [1],
    [2, 1],
    [3, 2, 1],
  ]);
});

test('an export past MAX_EXPORT_ROWS is rejected with the limit', async () => {
  const path = await createLedger(MAX_EXPORT_ROWS + 1);
  const error = await refused(ho.get(path), 413, 'export_too_many_rows');
  assert.match(error.message, /1,00,000 rows/);
});
