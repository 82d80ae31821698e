import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {fromRoot} from '../../server/src/paths';
import {createApiClient, ok, refused} from '../support/caller';
import {runWithDatabaseUnavailable} from '../support/databaseFaults';
import {buildSaleInput} from '../support/pumpRecords';
import {waitUntil} from '../support/waitUntil';
import {createCluster} from './support/cluster';
import {assertSalesStoredOnce, startSalesLoad} from './support/salesLoad';

async function startTwoServers(context) {
  const cluster = await createCluster(context);
  const servers = await Promise.all([
    cluster.startServer(),
    cluster.startServer(),
  ]);
  const urls = servers.map(({url}) => url);
  return {cluster, servers, urls, backend: await cluster.openBackend(urls[0])};
}

test('two servers that start together on an empty database apply each migration once', async context => {
  const {backend} = await startTwoServers(context);
  const fileNames = await readdir(fromRoot('server/migrations'));
  const {rowCount} = await backend.db.execute(
    sql`select from drizzle.__drizzle_migrations`,
  );
  assert.equal(
    rowCount,
    fileNames.filter(name => name.endsWith('.sql')).length,
  );
});

test('a sign-out on one server applies on the other', async context => {
  const {backend, urls} = await startTwoServers(context);
  const {accessToken, refreshToken} = await backend.createUser('dealer');
  const secondServer = createApiClient(urls[1], accessToken);
  await ok(secondServer.get('/me'));
  await ok(backend.anonymous.post('/auth/logout', {refreshToken}));
  await refused(secondServer.get('/me'), 401, 'not_signed_in');
});

test('failed sign-ins are counted across servers', async context => {
  const {backend, urls} = await startTwoServers(context);
  const {loginId} = await backend.createUser('dealer');
  const signIn = url =>
    createApiClient(url).post('/auth/login', {
      loginId,
      password: 'wrong password',
    });
  for (let attempt = 0; attempt < 5; attempt++) {
    await refused(signIn(urls[attempt % 2]), 401, 'invalid_login');
  }
  await refused(signIn(urls[1]), 429, 'sign_in_throttled');
});

test('one idempotency key sent to both servers at once stores one sale', async context => {
  const {backend, urls} = await startTwoServers(context);
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  const [firstSale, secondSale] = await Promise.all(
    urls.map(url =>
      ok(
        createApiClient(url, dealer.accessToken).post(
          '/sales',
          buildSaleInput(serial),
          {
            'idempotency-key': 'key-1',
          },
        ),
      ),
    ),
  );
  assert.deepEqual(firstSale, secondSale);
  assert.equal((await ok(dealer.get('/sales'))).items.length, 1);
});

test('SIGKILL of one server under load loses and duplicates no sale', async context => {
  const {backend, servers, urls} = await startTwoServers(context);
  const load = await startSalesLoad(backend, urls);
  await waitUntil(() => load.acknowledgedIds.length >= 100);
  await servers[0].stop('SIGKILL');

  await load.completion;
  assert.ok(load.getRetryCount() > 0);
  await assertSalesStoredOnce(backend, load.acknowledgedIds);
});

test('three database outages under load lose and duplicate no sale', async context => {
  const {cluster, backend, urls} = await startTwoServers(context);
  const load = await startSalesLoad(backend, urls);
  for (const saleCount of [50, 150, 250]) {
    await waitUntil(() => load.acknowledgedIds.length >= saleCount);
    const previousRetryCount = load.getRetryCount();
    await runWithDatabaseUnavailable(cluster.databaseUrl, () =>
      waitUntil(() => load.getRetryCount() > previousRetryCount + 20),
    );
  }

  await load.completion;
  await Promise.all(urls.map(url => ok(createApiClient(url).get('/health'))));
  await assertSalesStoredOnce(backend, load.acknowledgedIds);
});
