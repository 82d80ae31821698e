import DataLoader from 'dataloader';
import type {Db} from './database';

/**
 * Merges the reads of one event loop iteration into one call of `readMany`,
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
        batchScheduleFn: setImmediate,
      });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
