import type {AxiosAdapter} from 'axios';
import fc from 'fast-check';
import {countBy, range} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {serials as serialsTable} from '../../server/src/features/pumps/pumps.tables';
import {FAULTS} from '../stand-ins/network';
import {ok} from '../support/caller';
import {buildComplaintInput} from '../support/complaints';
import {sendOverHttp, startHeadlessApp} from '../support/headlessApp';
import {createImage} from '../support/images';
import {
  buildSaleInput,
  buildWarrantyInput,
  createTestRewardRules,
  listSerials,
  TEST_POINTS,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const SEED = 20270301;
const SALE_COUNT = 600;
const WARRANTY_COUNT = 200;
const COMPLAINT_COUNT = 200;
const PHOTO_COUNT = 20;
const FAULT_PERCENT = 25;
const RESTART_PERCENT = 10;
const FULL_STORAGE_PERCENT = 10;
const MAX_FLUSH_COUNT = 5000;
const FAULT_NAMES = [
  'lostResponse',
  'captivePortal',
  'timeout',
  'networkError',
  429,
  500,
] as const;

const server = await startTestServer();
after(() => server.stop());
await createTestRewardRules(await server.createUser('ho'));
const dealer = await server.createUser('dealer');

/** Returns a seeded generator of integers in `[0, limit)`. */
function createRandom() {
  const [stream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), {
    seed: SEED,
    numRuns: 1,
  });
  return (limit: number): number => stream.next().value % limit;
}

async function createStock() {
  const modelId = (await server.createModel()).id;
  const serials = range(SALE_COUNT).map(index => `QUEUE${1000 + index}`);
  await server.db.insert(serialsTable).values(
    serials.map(serial => ({
      serial,
      modelId,
      mfgDate: '2020-01-01',
      status: 'with_dealer' as const,
      dealerId: dealer.id,
    })),
  );
  return serials;
}

async function listStoredSerials(path: string, page = 1): Promise<string[]> {
  const serials = await listSerials(dealer, `${path}?size=200&page=${page}`);
  return serials.length > 0
    ? [...serials, ...(await listStoredSerials(path, page + 1))].sort()
    : [];
}

test('1,000 queued items under random faults are each stored exactly once', async context => {
  const getRandom = createRandom();
  const injectedFaults: unknown[] = [];
  // Only the queue's requests draw numbers; they are sequential, so the run is reproducible.
  const sendWithRandomFault: AxiosAdapter = config => {
    const isQueueRequest =
      config.url === '/media' || config.headers['Idempotency-Key'];
    if (!isQueueRequest || getRandom(100) >= FAULT_PERCENT) {
      return sendOverHttp(config);
    }
    const faultName = FAULT_NAMES[getRandom(FAULT_NAMES.length)];
    injectedFaults.push(faultName);
    return FAULTS[faultName](config, () => sendOverHttp(config));
  };
  const app = await startHeadlessApp(
    context,
    server.url,
    dealer,
    sendWithRandomFault,
  );
  const serials = await createStock();
  const jpeg = await createImage().jpeg().toBuffer();

  app.network.setOnline(false);
  for (const [index, serial] of serials.entries()) {
    const sale = buildSaleInput(serial);
    const {customerName, customerMobile} = sale;
    await app.submitForm('sale', sale);
    if (index < WARRANTY_COUNT) {
      await app.submitForm(
        'warranty',
        buildWarrantyInput(serial, {customerName, customerMobile}),
      );
    }
    if (index < COMPLAINT_COUNT) {
      const photos = index < PHOTO_COUNT ? [app.createPhoto(jpeg)] : [];
      await app.submitForm('complaint', buildComplaintInput(serial), photos);
    }
  }
  assert.equal(app.listQueuedItems().length, 1000);

  await app.restoreConnection();
  for (
    let count = 0;
    count < MAX_FLUSH_COUNT && app.listQueuedItems().length > 0;
    count++
  ) {
    app.network.setOnline(false);
    app.disk.isFull = getRandom(100) < FULL_STORAGE_PERCENT;
    if (getRandom(100) < RESTART_PERCENT) {
      injectedFaults.push('restart');
      await app.restartApp();
    }
    await app.restoreConnection();
  }
  context.diagnostic(`Faults: ${JSON.stringify(countBy(injectedFaults))}`);

  assert.deepEqual(app.listQueuedItems(), []);
  assert.deepEqual(await listStoredSerials('/sales'), serials);
  assert.deepEqual(
    await listStoredSerials('/warranties'),
    serials.slice(0, WARRANTY_COUNT),
  );
  assert.deepEqual(
    await listStoredSerials('/complaints'),
    serials.slice(0, COMPLAINT_COUNT),
  );
  assert.equal(
    (await ok(dealer.get('/rewards'))).balance,
    SALE_COUNT * TEST_POINTS.dealerSale +
      WARRANTY_COUNT * TEST_POINTS.dealerWarranty,
  );
});
