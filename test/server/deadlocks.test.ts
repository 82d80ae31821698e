import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {openDatabase} from '../../server/src/db/database';
import {throwawayDatabase} from '../support/database';

const temporaryDatabase = await throwawayDatabase();
const database = await openDatabase(temporaryDatabase.url);
after(async () => {
  await database.close();
  await temporaryDatabase.drop();
});

test('two deadlocked transactions each commit exactly once', async () => {
  await database.db.execute(sql`create table commits (lock_id int)`);
  const events = new EventEmitter();
  const bothLocksHeld = Promise.all([once(events, '1'), once(events, '2')]);

  function lockInOrder(firstId: number, secondId: number) {
    return database.transaction(async db => {
      await db.execute(sql`insert into commits values (${firstId})`);
      await db.execute(sql`select pg_advisory_xact_lock(${firstId})`);
      events.emit(String(firstId));
      await bothLocksHeld;
      await db.execute(sql`select pg_advisory_xact_lock(${secondId})`);
    });
  }

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);
  const {rows} = await database.db.execute(
    sql`select lock_id from commits order by lock_id`,
  );
  assert.deepEqual(rows, [{lock_id: 1}, {lock_id: 2}]);
});

test('a transaction that fails for another reason is not retried', async () => {
  let attemptCount = 0;
  await assert.rejects(
    database.transaction(async db => {
      attemptCount += 1;
      await db.execute(sql`select 1 / 0`);
    }),
  );
  assert.equal(attemptCount, 1);
});
