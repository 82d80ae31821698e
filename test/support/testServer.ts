import {dayInIndia} from '@pumpsetu/domain';
import {randomBytes} from 'node:crypto';
import {buildApp} from '../../server/src/app';
import {readConfig, ServerConfig} from '../../server/src/config';
import {openDatabase} from '../../server/src/db/database';
import type {Dependencies} from '../../server/src/http/context';
import {throwawayDatabase} from './database';
import {createTestBackend} from './testBackend';

export const START_TIME = '2027-03-01T06:30:00.000Z';

/** The real server in this process, on a database of its own, with a clock that stands still. */
export async function startTestServer(
  settings: Record<string, string> = {},
  handedIn: Partial<Dependencies> = {},
) {
  const throwaway = await throwawayDatabase();
  const database = await openDatabase(throwaway.url);
  const config = readConfig(ServerConfig, {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    RATE_LIMIT_PER_MINUTE: '0',
    ...settings,
  });
  let now = new Date(START_TIME);
  const app = await buildApp({database, config, clock: () => now, ...handedIn});
  const url = await app.listen({host: '127.0.0.1', port: 0});

  return {
    ...createTestBackend(url, database.db),
    app,
    databaseUrl: throwaway.url,
    today: () => dayInIndia(now),
    setTime(instant: string) {
      now = new Date(instant);
    },
    async stop() {
      await app.close();
      await database.close();
      await throwaway.drop();
    },
  };
}
