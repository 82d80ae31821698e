import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {migrateDatabase} from './migrate';
import {DatabaseConnectionError} from './connectionErrors';

/** Runs queries, on the pool or inside one transaction. */
export type Db = Omit<NodePgDatabase, 'transaction'>;

export interface Database {
  db: Db;
  /** Runs `work` again after a deadlock, so it must have no effect outside `db`. */
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

// A lost connection fails its query and leaves the pool; unheard, it would end the process.
function ignoreLostConnection(): void {}

const DEADLOCK_SQLSTATE = '40P01';
const MAX_DEADLOCK_RETRIES = 2;

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK_SQLSTATE;
}

async function retryOnDeadlock<T>(runAttempt: () => Promise<T>): Promise<T> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!isDeadlock(error) || retryCount === MAX_DEADLOCK_RETRIES) {
        throw error;
      }
    }
  }
}

// JIT compilation costs these short queries more than it saves. The default
// `random_page_cost` assumes spinning disks, and so prefers table scans to indexes.
const SESSION_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

/** Migrates the database, then opens a pool on it. */
export async function openDatabase(url: string): Promise<Database> {
  await migrateDatabase(url);
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 15_000,
    // A new connection starts with no prepared statements and a cold catalog cache.
    idleTimeoutMillis: 300_000,
    allowExitOnIdle: true,
    onConnect: client => client.query(SESSION_SETTINGS),
    // TCP keep-alive detects half-open connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', ignoreLostConnection);
  pool.on('connect', client => client.on('error', ignoreLostConnection));

  // One Db per connection, so that prepared queries outlive a transaction.
  const dbs = new WeakMap<pg.PoolClient, Db>();

  async function runTransaction<T>(work: (db: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw new DatabaseConnectionError(
        'Failed to acquire a database connection',
        {cause},
      );
    });
    const db = dbs.get(client) ?? drizzle(client, {casing: 'snake_case'});
    dbs.set(client, db);
    let rollbackError: Error | undefined;
    try {
      await client.query('begin');
      const result = await work(db);
      await client.query('commit');
      return result;
    } catch (error) {
      await client
        .query('rollback')
        .catch((failure: Error) => (rollbackError = failure));
      throw rollbackError
        ? new DatabaseConnectionError('The database connection was lost', {
            cause: rollbackError,
          })
        : error;
    } finally {
      client.release(rollbackError);
    }
  }

  return {
    db: drizzle(pool, {casing: 'snake_case'}),
    transaction: work => retryOnDeadlock(() => runTransaction(work)),
    close: () => pool.end(),
  };
}
