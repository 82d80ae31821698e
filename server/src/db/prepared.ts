import type {Db} from './database';

/** A hot query that is built and planned once, with `sql.placeholder` for its values. */
export function prepared<Query>(
  name: string,
  build: (db: Db) => {prepare(name: string): Query},
): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return db => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);
    return query;
  };
}
