import assert from 'node:assert/strict';
import type {TestContext} from 'node:test';
import {syncProfile} from './appModules';
import {startHeadlessApp} from './headlessApp';
import {
  buildSaleInput,
  listPoints,
  listSerials,
  TEST_POINTS,
} from './pumpRecords';
import type {TestBackend} from './testBackend';

/** Starts the headless app as a new dealer, whose stock holds the pump `serial`. */
export async function startDealerApp(
  context: TestContext,
  server: TestBackend,
) {
  const dealer = await server.createUser('dealer');
  const createSerial = async () =>
    (await server.createPump({dealerId: dealer.id})).serial;
  const serial = await createSerial();
  const sale = buildSaleInput(serial);
  const app = await startHeadlessApp(context, server.url, dealer);
  // Waits for the profile request that follows sign-in.
  await syncProfile();

  return {
    app,
    dealer,
    serial,
    sale,
    createSerial,
    submitSale: () => app.submitForm('sale', sale),
    countRefreshes: () => app.network.listRequests('POST /auth/refresh').length,
    /** Expects the rules of `createTestRewardRules`. */
    async assertSoldOnce() {
      assert.deepEqual(await listSerials(dealer, '/sales'), [serial]);
      assert.deepEqual(await listPoints(dealer), [TEST_POINTS.dealerSale]);
      assert.deepEqual(app.listQueuedItems(), []);
    },
  };
}
