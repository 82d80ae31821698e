import {randomBytes} from 'node:crypto';
import {addDemoData} from '../../../dev/server/demo/addDemoData';
import {addHeadOfficeLogin} from '../../../dev/server/testLogins';
import {readConfig, ServerConfig} from '../../../server/src/config';
import {openDatabase} from '../../../server/src/db/database';
import {settings} from '../../../server/src/features/settings/settings.tables';
import {startBuiltServer} from '../../support/builtServer';
import {throwawayDatabase} from '../../support/database';

async function loadDemoData(databaseUrl: string) {
  const config = readConfig(ServerConfig, {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
  });
  const now = new Date();
  const database = await openDatabase(databaseUrl);
  await database.transaction(async db => {
    await addHeadOfficeLogin(db, now.toISOString());
    await addDemoData(db, config, now);
    // The production server rejects a database with `holdsTestLogins`.
    await db.update(settings).set({holdsTestLogins: false});
  });
  await database.close();
}

/** Starts the production build on a temporary database that holds the demo data. */
export async function startDemoInstallation() {
  const database = await throwawayDatabase();
  await loadDemoData(database.url);
  const server = await startBuiltServer(database.url);
  return {
    url: server.url,
    async stop() {
      await server.stop('SIGKILL');
      await database.drop();
    },
  };
}
