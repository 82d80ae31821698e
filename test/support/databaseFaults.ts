import {
  databaseNameOf,
  terminateOwnConnections,
  withDatabaseName,
} from '../../dev/server/localDatabase';
import {connectClient} from '../../server/src/db/connect';

/** Terminates the connections to the test database at `url` and rejects new ones while `callback` runs. */
export async function runWithDatabaseUnavailable(
  url: string,
  callback: () => Promise<unknown>,
) {
  const databaseName = databaseNameOf(url);
  const client = await connectClient(withDatabaseName(url, 'postgres'));
  const allowConnections = (isAllowed: boolean) =>
    client.query(
      `alter database ${client.escapeIdentifier(databaseName)} allow_connections ${isAllowed}`,
    );
  try {
    await allowConnections(false);
    await terminateOwnConnections(client, databaseName);
    await callback();
  } finally {
    await allowConnections(true);
    await client.end();
  }
}
