import {userInfo} from 'node:os';
import pg from 'pg';
import {SetupError} from '../setupError';

function describeConnectionError(
  error: Error & {code?: string},
  {host, port, user, database}: pg.Client,
): string {
  // pg sets no `code` on this error.
  if (error.message.includes('client password must be')) {
    return `PostgreSQL asks for the password of "${user}"; add it to DATABASE_URL, as in postgres://${user}:password@host/${database}.`;
  }
  switch (error.code) {
    case 'ECONNREFUSED':
    case 'ENOENT':
    case 'ENOTFOUND':
      return `No PostgreSQL server answers at ${host}:${port}; start it (such as \`sudo service postgresql start\`) or set DATABASE_URL to its address.`;
    case '28000':
      return `PostgreSQL does not admit the role "${user}"; run \`sudo -u postgres createuser --createdb ${user}\` or set DATABASE_URL to another role.`;
    case '28P01':
      return `PostgreSQL refused the password for "${user}"; correct it in DATABASE_URL.`;
    case '3D000':
      return `The database "${database}" does not exist; run \`createdb ${database}\` or correct DATABASE_URL.`;
    default:
      return `PostgreSQL at ${host}:${port} could not be used (${error.message}); check DATABASE_URL.`;
  }
}

/** One connection, or a SetupError that says how to get one. */
export async function connectClient(url: string): Promise<pg.Client> {
  // pg's default role is $USER, which containers often leave unset.
  if (!new pg.Client(url).user) {
    pg.defaults.user = userInfo().username;
  }
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(describeConnectionError(error as Error, client), {
      cause: error,
    });
  }
  return client;
}
