import {DAILY_SERIAL_QUOTA} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildWarrantyInput,
  createTestWarranty,
  getPump,
} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';

// `undefined` selects the production default.
const server = await startTestServer({RATE_LIMIT_PER_MINUTE: undefined});
after(server.stop);
beforeEach(() => server.setTime(START_TIME));

const buildSerials = serialCount =>
  Array.from({length: serialCount}, (_, index) => `UNKNOWN${index}`);
const lookUpSerials = (user, serials) =>
  Promise.all(serials.map(serial => user.get(`/serials/${serial}`)));
const exhaustQuota = customer =>
  lookUpSerials(customer, buildSerials(DAILY_SERIAL_QUOTA.customer));

test('concurrent lookups stop exactly at the quota', async () => {
  const customer = await server.createUser('customer');
  const responses = await lookUpSerials(
    customer,
    buildSerials(DAILY_SERIAL_QUOTA.customer + 20),
  );
  assert.deepEqual(responses.map(({status}) => status).sort(), [
    ...Array(DAILY_SERIAL_QUOTA.customer).fill(404),
    ...Array(20).fill(429),
  ]);
});

test('the quota also applies to a serial in a request body', async () => {
  const customer = await server.createUser('customer');
  const {serial} = await server.createPump();
  await exhaustQuota(customer);
  await refused(
    customer.post('/warranties', buildWarrantyInput(serial)),
    429,
    'serial_limit_reached',
  );
});

test('one request cannot name more foreign serials than the quota', async () => {
  const dealer = await server.createUser('dealer');
  const serials = buildSerials(DAILY_SERIAL_QUOTA.dealer + 1);
  await refused(
    dealer.post('/serials/receive', {serials}),
    429,
    'serial_limit_reached',
  );
});

test('a repeated serial counts once', async () => {
  const customer = await server.createUser('customer');
  await exhaustQuota(customer);
  assert.equal((await customer.get('/serials/unknown0')).status, 404);
});

test("a customer's own pump is exempt from the quota", async () => {
  const customer = await server.createUser('customer');
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial);
  server.setTime('2027-03-02T06:30:00Z');
  await exhaustQuota(customer);
  await getPump(customer, serial);
});

test('the quota resets at midnight in India', async () => {
  const customer = await server.createUser('customer');
  const {serial} = await server.createPump();
  await exhaustQuota(customer);
  server.setTime('2027-03-01T18:29:59Z');
  const {status, headers} = await customer.get(`/serials/${serial}`);
  assert.deepEqual([status, headers.get('retry-after')], [429, '1']);
  server.setTime('2027-03-01T18:30:00Z');
  await getPump(customer, serial);
});

test('a dealer looks up and receives 200 pumps one by one within the default limits', async () => {
  const dealer = await server.createUser('dealer');
  const {id: modelId} = await server.createModel();
  for (let index = 0; index < 200; index++) {
    const {serial} = await server.createPump({
      modelId,
      dealerId: dealer.id,
      status: 'in_stock',
    });
    await getPump(dealer, serial);
    await ok(dealer.post('/serials/receive', {serials: [serial]}));
  }
  assert.equal((await ok(dealer.get('/stock'))).inStock, 200);
});
