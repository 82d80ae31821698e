import {DatabaseConfig, environment, readConfig} from './config';
import {openDatabase, type Database} from './db/database';
import {holdsTestLogins} from './features/settings/settings.service';
import {SetupError} from './setupError';

/** Migrates and opens DATABASE_URL. Rejects a database with test logins, whose password is public. */
export async function openProductionDatabase(): Promise<Database> {
  const {DATABASE_URL} = readConfig(DatabaseConfig, environment());
  const database = await openDatabase(DATABASE_URL);
  if (await holdsTestLogins(database.db)) {
    throw new SetupError(
      'This database contains the test logins of `npm run dev`; set DATABASE_URL to another database.',
    );
  }
  return database;
}
