import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {connectClient} from '../../server/src/db/connect';
import {ok} from '../support/caller';
import {
  createRegisteredPump,
  createTestAmc,
  listHistory,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';
import {waitForBlockedQueries} from '../support/waitUntil';

const server = await startTestServer();
after(server.stop);

test('a cancellation that waited for a replacement is recorded on the new pump', async () => {
  const ho = await server.createUser('ho');
  const {dealer, customer, serial} = await createRegisteredPump(server);
  const contract = await createTestAmc(ho, dealer, serial, customer);
  const {serial: newSerial} = await server.createPump();
  const reason = 'Burnt motor';

  const lockHolder = await connectClient(server.databaseUrl);
  await lockHolder.query('begin');
  await lockHolder.query('select from serials where serial = $1 for update', [
    serial,
  ]);
  const replacement = ho.post(`/serials/${serial}/replace`, {
    newSerial,
    reason,
  });
  await waitForBlockedQueries(server.db, 1);
  const cancellation = ho.post(`/amc-contracts/${contract.id}/cancel`, {
    reason,
  });
  await waitForBlockedQueries(server.db, 2);
  await lockHolder.end();
  await Promise.all([ok(replacement), ok(cancellation)]);

  const history = await listHistory(ho, newSerial);
  assert.equal(history.at(-1).kind, 'amc_cancelled');
});
