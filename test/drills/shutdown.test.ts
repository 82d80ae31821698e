import assert from 'node:assert/strict';
import {test} from 'node:test';
import {connectClient} from '../../server/src/db/connect';
import {createTestSale} from '../support/pumpRecords';
import {waitForBlockedQueries, waitUntil} from '../support/waitUntil';
import {createCluster} from './support/cluster';
import {assertSalesStoredOnce, startSalesLoad} from './support/salesLoad';

const isRefusingConnections = client =>
  client.get('/health').then(
    () => false,
    error => error.cause?.code === 'ECONNREFUSED',
  );

test('SIGTERM completes the in-flight request, then exits with code 0', async context => {
  const cluster = await createCluster(context);
  const server = await cluster.startServer();
  const backend = await cluster.openBackend(server.url);
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});

  // A table lock keeps the sale in flight until the server has stopped listening.
  const lockClient = await connectClient(cluster.databaseUrl);
  await lockClient.query('begin; lock table sales');
  const sale = createTestSale(dealer, serial);
  await waitForBlockedQueries(backend.db, 1);
  const exit = server.stop('SIGTERM');
  await waitUntil(() => isRefusingConnections(backend.anonymous));
  await lockClient.end();

  assert.equal((await sale).serial, serial);
  assert.deepEqual(await exit, [0, null]);
});

test('SIGTERM under load drains keep-alive connections without losing a sale', async context => {
  const cluster = await createCluster(context);
  const servers = await Promise.all([
    cluster.startServer(),
    cluster.startServer(),
  ]);
  const backend = await cluster.openBackend(servers[0].url);
  const load = await startSalesLoad(
    backend,
    servers.map(({url}) => url),
  );
  await waitUntil(() => load.acknowledgedIds.length >= 100);

  assert.deepEqual(await servers[0].stop('SIGTERM'), [0, null]);
  await load.completion;
  await assertSalesStoredOnce(backend, load.acknowledgedIds);
});
