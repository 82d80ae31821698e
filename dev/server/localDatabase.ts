import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import type pg from 'pg';
import {environment} from '../../server/src/config';
import {connectClient} from '../../server/src/db/connect';
import {SetupError} from '../../server/src/setupError';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const URL_PARTS = /^(postgres(?:ql)?:\/\/[^/?]*)\/?([^?]*)(.*)$/;

/** DATABASE_URL, or `pumpsetu_dev` on the local server as the OS user. */
export function localDatabaseUrl(): string {
  // Debian asks for a password over TCP, but trusts the OS user on its socket.
  const viaSocket = existsSync(DEBIAN_SOCKETS) ? `?host=${DEBIAN_SOCKETS}` : '';
  return (
    environment().DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/pumpsetu_dev${viaSocket}`
  );
}

export function databaseNameOf(url: string): string {
  const name = URL_PARTS.exec(url)?.[2];
  if (!name) {
    throw new SetupError(
      'DATABASE_URL must look like postgres://user:password@host:5432/database.',
    );
  }
  return decodeURIComponent(name);
}

/** Another database on the same server. */
export function withDatabaseName(url: string, name: string): string {
  return url.replace(
    URL_PARTS,
    (_, server, _name, options) =>
      `${server}/${encodeURIComponent(name)}${options}`,
  );
}

async function onServerOf(
  url: string,
  work: (client: pg.Client, quotedName: string) => Promise<unknown>,
): Promise<void> {
  const name = databaseNameOf(url);
  const client = await connectClient(withDatabaseName(url, 'postgres'));
  try {
    await work(client, client.escapeIdentifier(name));
  } finally {
    await client.end();
  }
}

async function hasDatabase(
  client: pg.Client,
  databaseName: string,
): Promise<boolean> {
  const {rowCount} = await client.query(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  return rowCount === 1;
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return onServerOf(url, async (client, quotedName) => {
    if (!(await hasDatabase(client, databaseNameOf(url)))) {
      await client
        .query(
          `create database ${quotedName} template template0 encoding 'UTF8'`,
        )
        .catch((error: Error) => {
          throw new SetupError(
            `The database ${quotedName} could not be created (${error.message}); run \`sudo -u postgres psql -c 'alter role "${client.user}" createdb'\`.`,
          );
        });
    }
  });
}

/** Terminates the current role's connections to `databaseName` and waits until they have closed. */
export async function terminateOwnConnections(
  client: pg.Client,
  databaseName: string,
): Promise<void> {
  let result;
  do {
    result = await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
  } while (result.rowCount);
}

export function dropDatabase(url: string): Promise<void> {
  return onServerOf(url, async (client, quotedName) => {
    if (!(await hasDatabase(client, databaseNameOf(url)))) {
      return;
    }
    // A running server would otherwise reconnect before the drop.
    await client.query(`alter database ${quotedName} allow_connections false`);
    // For a non-superuser, `with (force)` fails while an autovacuum worker is connected.
    await terminateOwnConnections(client, databaseNameOf(url));
    await client.query(`drop database ${quotedName}`);
  });
}
