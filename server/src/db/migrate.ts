import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {fromRoot} from '../paths';
import {connect} from './connect';

export async function migrateDatabase(url: string): Promise<void> {
  const client = await connect(url);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(
      "select pg_advisory_lock(hashtext('pumpsetu.migrations'))",
    );
    await migrate(drizzle(client), {
      migrationsFolder: fromRoot('server/migrations'),
    });
  } finally {
    await client.end();
  }
}
