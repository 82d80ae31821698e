import {DrizzleQueryError} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import {fromRoot} from '../paths';
import {SetupError} from '../setupError';
import {connectClient} from './connect';

async function assertUtf8Encoding(client: pg.Client): Promise<void> {
  const {rows} = await client.query<{server_encoding: string}>(
    'show server_encoding',
  );
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    throw new SetupError(
      `The database "${client.database}" has the encoding ${encoding}, but Hindi and Gujarati need UTF8; create it with \`createdb --encoding=UTF8 --template=template0\`.`,
    );
  }
}

export async function migrateDatabase(url: string): Promise<void> {
  const client = await connectClient(url);
  try {
    await assertUtf8Encoding(client);
    // Serializes servers that start concurrently. Closing the connection releases the lock.
    await client.query(
      "select pg_advisory_lock(hashtext('pumpsetu.migrations'))",
    );
    await migrate(drizzle(client), {
      migrationsFolder: fromRoot('server/migrations'),
    });
  } catch (error) {
    if (error instanceof DrizzleQueryError) {
      throw new SetupError(
        `Migrating the database "${client.database}" failed (${error.cause?.message}); it must be owned by "${client.user}", on PostgreSQL 13 or later with the contrib extensions.`,
        {cause: error},
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}
