import {buildApp} from './app';
import {environment, readConfig, ServerConfig} from './config';
import {createCodeSender} from './features/auth/codeSenders';
import {
  shutDownServer,
  startListening,
  waitForStopSignal,
} from './http/lifecycle';
import {fromRoot} from './paths';
import {openProductionDatabase} from './productionDatabase';
import {runCommand} from './setupError';

await runCommand(async () => {
  const config = readConfig(ServerConfig, environment());
  const app = await buildApp({
    config,
    codeSender: createCodeSender(config),
    database: await openProductionDatabase(),
    clock: () => new Date(),
    webRoot: fromRoot('dist/web'),
  });
  const address = await startListening(app, config.HOST, config.PORT);
  const stopSignal = waitForStopSignal();
  console.log(`PumpSetu is listening at ${address}`);

  await stopSignal;
  await shutDownServer(app);
});
