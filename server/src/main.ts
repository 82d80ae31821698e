import {buildApp} from './app';
import {DatabaseConfig, environment, readConfig, ServerConfig} from './config';
import {openDatabase} from './db/database';
import {holdsTestLogins} from './features/settings/settings.service';
import {fromRoot} from './paths';
import {runCommand, SetupError} from './setupError';

await runCommand(async () => {
  const {DATABASE_URL} = readConfig(DatabaseConfig, environment());
  const config = readConfig(ServerConfig, environment());
  const database = await openDatabase(DATABASE_URL);
  if (await holdsTestLogins(database.db)) {
    throw new SetupError(
      'This database holds the test logins of `npm run dev`; set DATABASE_URL to another one.',
    );
  }

  const app = await buildApp({
    database,
    config,
    clock: () => new Date(),
    webRoot: fromRoot('dist/web'),
  });
  const address = await app.listen({host: config.HOST, port: config.PORT});
  console.log(`PumpSetu is listening at ${address}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await app.close();
      await database.close();
    });
  }
});
