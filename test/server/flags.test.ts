import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createTestSale, listFlagReasons} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const dealer = await server.createUser('dealer');

async function createFlaggedSale() {
  const {serial} = await server.createPump();
  const sale = await createTestSale(dealer, serial);
  const {items} = await ok(ho.get(`/flags?q=${serial}`));
  return {serial, sale, flag: items[0]};
}

test('a flag names its record and who entered it', async () => {
  const {sale, flag} = await createFlaggedSale();
  assert.deepEqual(
    [flag.recordKind, flag.recordId, flag.enteredByName],
    ['sale', sale.id, dealer.name],
  );
});

test('a cleared flag leaves the queue', async () => {
  const {serial, flag} = await createFlaggedSale();
  await ok(ho.post(`/flags/${flag.id}/clear`, {note: 'Dispatch confirmed'}));
  assert.deepEqual(await listFlagReasons(ho, serial), []);
});

test('a flag is cleared only once', async () => {
  const {flag} = await createFlaggedSale();
  await ok(ho.post(`/flags/${flag.id}/clear`));
  await refused(
    ho.post(`/flags/${flag.id}/clear`),
    422,
    'flag_already_cleared',
  );
});

test('a dealer cannot clear their own flag', async () => {
  const {flag} = await createFlaggedSale();
  await refused(dealer.post(`/flags/${flag.id}/clear`), 403, 'not_allowed');
});

test('reversing a sale clears its flag', async () => {
  const {serial, sale} = await createFlaggedSale();
  await ok(ho.post(`/sales/${sale.id}/reverse`, {reason: 'Wrong serial'}));
  assert.deepEqual(await listFlagReasons(ho, serial), []);
});
