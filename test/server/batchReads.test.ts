import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setImmediate as waitForImmediate} from 'node:timers/promises';
import {batchReads} from '../../server/src/db/batchReads';
import {ok} from '../support/caller';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;

test('concurrent reads share one batch', async () => {
  const readBatchSize = batchReads(async (_, keys) =>
    keys.map(() => keys.length),
  );
  assert.deepEqual(
    await Promise.all([readBatchSize(db, 'a'), readBatchSize(db, 'b')]),
    [2, 2],
  );
});

test('a read never joins a batch that has already started', async () => {
  let storedValue = 'old';
  const readValue = batchReads(async (_, keys) => {
    const values = keys.map(() => storedValue);
    await waitForImmediate();
    return values;
  });
  const firstRead = readValue(db, 'key');
  await waitForImmediate();
  storedValue = 'new';
  assert.deepEqual(await Promise.all([firstRead, readValue(db, 'key')]), [
    'old',
    'new',
  ]);
});

test('concurrent requests are each authenticated by their own session', async () => {
  const dealer = await server.createUser('dealer');
  const signedOutUser = await server.createUser('ho');
  const customer = await server.createUser('customer');
  await ok(
    server.anonymous.post('/auth/logout', {
      refreshToken: signedOutUser.refreshToken,
    }),
  );

  const responses = await Promise.all(
    [dealer, signedOutUser, customer, dealer].map(({accessToken}) =>
      server.app.inject({
        url: '/me',
        headers: {authorization: `Bearer ${accessToken}`},
      }),
    ),
  );
  assert.deepEqual(
    responses
      .map(response => response.json())
      .map(body => body.id ?? body.code),
    [dealer.id, 'not_signed_in', customer.id, dealer.id],
  );
});
