import {randomBytes} from 'node:crypto';
import type {TestContext} from 'node:test';
import {openDatabase, type Database} from '../../../server/src/db/database';
import {startBuiltServer} from '../../support/builtServer';
import {throwawayDatabase} from '../../support/database';
import {createTestBackend} from '../../support/testBackend';

const TOKEN_SECRET = randomBytes(32).toString('hex');

/** An empty database and the server processes started on it, all removed when the test ends. */
export async function createCluster(context: TestContext) {
  const {url: databaseUrl, drop: dropDatabase} = await throwawayDatabase();
  const servers: Awaited<ReturnType<typeof startBuiltServer>>[] = [];
  let database: Database | undefined;

  context.after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await database?.close();
    await dropDatabase();
  });

  return {
    databaseUrl,
    async startServer() {
      const server = await startBuiltServer(databaseUrl, {
        TOKEN_SECRET,
        LOG_LEVEL: 'silent',
      });
      servers.push(server);
      return server;
    },
    async openBackend(serverUrl: string) {
      database ??= await openDatabase(databaseUrl);
      return createTestBackend(serverUrl, database.db);
    },
  };
}
