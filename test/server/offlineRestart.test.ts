import {map} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test, type TestContext} from 'node:test';
import {FAULTS, type Fault} from '../stand-ins/network';
import {ok} from '../support/caller';
import {buildComplaintInput} from '../support/complaints';
import {startHeadlessApp} from '../support/headlessApp';
import {createImage} from '../support/images';
import {createTestWarranty, listFlagReasons} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());

const JPEGS = await Promise.all(
  ['red', 'blue'].map(color => createImage(64, 48, color).jpeg().toBuffer()),
);

async function queueComplaintWithPhotos(context: TestContext) {
  const customer = await server.createUser('customer');
  const {serial} = await server.createPump();
  const app = await startHeadlessApp(context, server.url, customer);
  app.network.setOnline(false);
  await app.submitForm(
    'complaint',
    buildComplaintInput(serial),
    JPEGS.map(app.createPhoto),
  );
  return {app, customer};
}

const forwardRequest: Fault = (_config, forward) => forward();

/** The app stops during request number `requestIndex` to `route`, which ends in `fault`. */
const CRASH_POINTS = [
  {
    step: 'before the first photo',
    route: 'POST /media',
    requestIndex: 0,
    fault: FAULTS.networkError,
  },
  {
    step: "before the first photo's URL is persisted",
    route: 'POST /media',
    requestIndex: 0,
    fault: FAULTS.lostResponse,
  },
  {
    step: 'between the photos',
    route: 'POST /media',
    requestIndex: 1,
    fault: FAULTS.networkError,
  },
  {
    step: 'after the last photo',
    route: 'POST /complaints',
    requestIndex: 0,
    fault: FAULTS.networkError,
  },
  {
    step: 'after the commit',
    route: 'POST /complaints',
    requestIndex: 0,
    fault: FAULTS.lostResponse,
  },
];

for (const {step, route, requestIndex, fault} of CRASH_POINTS) {
  test(`a restart ${step} yields one complaint with both photos`, async context => {
    const {app, customer} = await queueComplaintWithPhotos(context);
    app.network.injectFaults(
      route,
      ...Array(requestIndex).fill(forwardRequest),
      (config, forward) => fault(config, forward).finally(app.stopApp),
    );
    await app.restoreConnection();
    assert.equal(app.listQueuedItems().length, 1);
    await app.restartApp();
    await app.flushQueue();

    const {items} = await ok(customer.get('/complaints'));
    assert.deepEqual(map(items, 'photoUrls.length'), [2]);
    assert.deepEqual(app.listQueuedItems(), []);
  });
}

test('an uploaded photo is not uploaded again after a restart', async context => {
  const {app} = await queueComplaintWithPhotos(context);
  app.network.injectFaults('POST /media', forwardRequest, FAULTS.networkError);
  await app.restoreConnection();
  await app.restartApp();
  await app.flushQueue();

  const fileNames = app.network
    .listRequests('POST /media')
    .map(({data}) => data.get('file').name);
  assert.deepEqual(fileNames, ['photo-1.jpg', 'photo-2.jpg', 'photo-2.jpg']);
});

test('durable photo copies are deleted once the item is sent', async context => {
  const {app} = await queueComplaintWithPhotos(context);
  assert.equal(app.disk.files.size, 2);
  await app.restoreConnection();
  assert.equal(app.disk.files.size, 0);
});

test('a missing photo file rejects the item with a visible error', async context => {
  const {app} = await queueComplaintWithPhotos(context);
  app.disk.files.clear();
  await app.restoreConnection();

  assert.deepEqual(map(app.listQueuedItems(), 'rejection.code'), [
    'file_missing',
  ]);
});

test("a complaint written on the warranty's last day and sent two days later is covered and flagged", async context => {
  const lastDayEvening = '2027-03-01T23:30:00+05:30';
  const twoDaysLater = '2027-03-03T10:00:00+05:30';
  context.mock.timers.enable({apis: ['Date'], now: new Date(lastDayEvening)});
  const customer = await server.createUser('customer');
  const {serial} = await server.createPump();
  await createTestWarranty(customer, serial, {purchaseDate: '2026-03-01'});
  const app = await startHeadlessApp(context, server.url, customer);
  app.network.setOnline(false);
  await app.submitForm('complaint', buildComplaintInput(serial));

  context.mock.timers.setTime(Date.parse(twoDaysLater));
  server.setTime(twoDaysLater);
  await app.restartApp();
  await app.restoreConnection();

  const ho = await server.createUser('ho');
  const {items} = await ok(ho.get(`/complaints?serial=${serial}`));
  assert.deepEqual(map(items, 'inWarranty'), [true]);
  assert.ok((await listFlagReasons(ho, serial)).includes('backdated_cover'));
});
