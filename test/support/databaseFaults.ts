import {databaseNameOf, withDatabaseName} from '../../dev/server/localDatabase';
import {connect} from '../../server/src/db/connect';

/** Terminates the connections to the test database at `url` and rejects new ones while `callback` runs. */
export async function runWithDatabaseUnavailable(
  url: string,
  callback: () => Promise<unknown>,
) {
  const databaseName = databaseNameOf(url);
  const client = await connect(withDatabaseName(url, 'postgres'));
  const allowConnections = (isAllowed: boolean) =>
    client.query(
      `alter database ${client.escapeIdentifier(databaseName)} allow_connections ${isAllowed}`,
    );
  const terminateConnections = () =>
    client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [databaseName],
    );
  try {
    await allowConnections(false);
    let connectionCount;
    do {
      connectionCount = (await terminateConnections()).rowCount;
    } while (connectionCount);
    await callback();
  } finally {
    await allowConnections(true);
    await client.end();
  }
}
