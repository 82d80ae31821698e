import {randomBytes} from 'node:crypto';
import {parseArgs} from 'node:util';
import {buildApp} from '../../server/src/app';
import {environment, readConfig, ServerConfig} from '../../server/src/config';
import {openDatabase} from '../../server/src/db/database';
import {holdsTestLogins} from '../../server/src/features/settings/settings.service';
import {users} from '../../server/src/features/users/users.tables';
import {startListening} from '../../server/src/http/lifecycle';
import {runCommand} from '../../server/src/setupError';
import {
  createDatabaseIfMissing,
  databaseNameOf,
  localDatabaseUrl,
  withDatabaseName,
} from './localDatabase';
import {consoleCodeSender} from './consoleCodeSender';
import {addDemoData} from './demo/addDemoData';
import {addHeadOfficeLogin, TEST_LOGIN_IDS, TEST_PASSWORD} from './testLogins';
import {watchWebApp} from './watchWebApp';

await runCommand(async () => {
  const {empty} = parseArgs({options: {empty: {type: 'boolean'}}}).values;
  const defaultUrl = localDatabaseUrl();
  const url = empty
    ? withDatabaseName(defaultUrl, `${databaseNameOf(defaultUrl)}_empty`)
    : defaultUrl;
  const config = readConfig(ServerConfig, {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    ...environment(),
  });

  await createDatabaseIfMissing(url);
  const database = await openDatabase(url);
  if ((await database.db.$count(users)) === 0) {
    await database.transaction(async db => {
      await addHeadOfficeLogin(db, new Date().toISOString());
      if (!empty) {
        console.log('Loading demo data…');
        await addDemoData(db, config, new Date());
      }
    });
  }

  const app = await buildApp({
    database,
    config,
    clock: () => new Date(),
    codeSender: consoleCodeSender,
    webRoot: await watchWebApp(),
  });
  const address = await startListening(app, '127.0.0.1', config.PORT);
  console.log(`PumpSetu is running at ${address}/app/`);
  if (await holdsTestLogins(database.db)) {
    console.log(`Test logins: ${empty ? 'ho' : TEST_LOGIN_IDS.join(', ')}`);
    console.log(`Password: ${TEST_PASSWORD}`);
  }
});
