import DataLoader from 'dataloader';
import {sql, type Column, type SQL} from 'drizzle-orm';
import type {Db} from './database';

// Small batches run on several connections at once.
const MAX_BATCH_SIZE = 8;

/**
 * Matches `column` to the array in the `keys` placeholder. The limit removes no key: it
 * makes the planner expect one, so the cached plan uses indexes even if a table was empty.
 */
export function matchKeys(column: Column): SQL {
  const keys = sql`${sql.placeholder('keys')}::${sql.raw(column.getSQLType())}[]`;
  return sql`${column} in (select unnest(${keys}) limit cardinality(${keys}))`;
}

/**
 * Merges the reads of one event loop iteration into calls of `readMany`,
 * which must return a value for each key, in order. Nothing is cached, and the
 * query starts after every read that it serves, so no value is stale.
 */
export function batchReads<Key, Value>(
  readMany: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
): (db: Db, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();
  return (db, key) => {
    const loader =
      loaders.get(db) ??
      new DataLoader<Key, Value>(keys => readMany(db, keys), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
