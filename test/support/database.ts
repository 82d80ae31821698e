import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  localDatabaseUrl,
  withDatabaseName,
} from '../../dev/server/localDatabase';

export async function throwawayDatabase() {
  const url = withDatabaseName(
    localDatabaseUrl(),
    `pumpsetu_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return {url, drop: () => dropDatabase(url)};
}
