import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {FAULTS} from '../stand-ins/network';
import {
  changeProfileLanguage,
  fetchAndCache,
  getCachedResponse,
  salesApi,
  signOut,
} from '../support/appModules';
import {ok, refused} from '../support/caller';
import {startDealerApp} from '../support/dealerApp';
import {createTestRewardRules} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
await createTestRewardRules(await server.createUser('ho'));

const HOUR_MS = 3_600_000;
const SALES_REQUEST = {query: {}};

test('an access token that expired offline is refreshed before the sale is sent', async context => {
  const {app, submitSale, assertSoldOnce, countRefreshes} =
    await startDealerApp(context, server);
  app.network.setOnline(false);
  await submitSale();
  context.mock.timers.enable({apis: ['Date'], now: Date.now() + HOUR_MS});
  await app.restoreConnection();
  context.mock.timers.reset();

  assert.equal(countRefreshes(), 1);
  await assertSoldOnce();
});

for (const faultName of ['lostResponse', 'captivePortal', 429, 500] as const) {
  test(`fault ${faultName} on the refresh keeps the session, and the sale is sent once`, async context => {
    const {app, submitSale, assertSoldOnce, countRefreshes} =
      await startDealerApp(context, server);
    app.network.injectFaults('POST /sales', FAULTS[401]);
    app.network.injectFaults('POST /auth/refresh', FAULTS[faultName]);
    await submitSale();
    await app.flushQueue();

    assert.equal(countRefreshes(), 2);
    await assertSoldOnce();
  });
}

test('five concurrent 401 responses cause one refresh', async context => {
  const {app, submitSale, assertSoldOnce, countRefreshes} =
    await startDealerApp(context, server);
  context.mock.timers.enable({apis: ['Date'], now: Date.now() + HOUR_MS});
  const reads = Array.from({length: 4}, () => salesApi.list(SALES_REQUEST));
  await Promise.all([submitSale(), ...reads]);
  context.mock.timers.reset();

  assert.equal(app.network.listRequests('GET /sales').length, 8);
  assert.equal(countRefreshes(), 1);
  await assertSoldOnce();
});

test('a rejected refresh signs out and keeps the queue for the next sign-in', async context => {
  const {app, dealer, submitSale, assertSoldOnce} = await startDealerApp(
    context,
    server,
  );
  await ok(dealer.post('/auth/logout', {refreshToken: app.disk.refreshToken}));
  await submitSale();
  assert.equal(app.getUserId(), undefined);

  await app.signInAs(dealer);
  await app.flushQueue();
  await assertSoldOnce();
});

test("another user who signs in mid-send receives nothing of the first user's sale", async context => {
  const {app, dealer, submitSale, assertSoldOnce} = await startDealerApp(
    context,
    server,
  );
  const deferred = app.network.deferResponse('POST /sales');
  const submission = submitSale();
  const releaseResponse = await deferred;
  await signOut();
  await app.signInAs(await server.createUser('dealer'));
  releaseResponse();

  assert.deepEqual(await submission, {sent: false});
  assert.deepEqual([...app.backgroundResults, ...app.listQueuedItems()], []);

  await signOut();
  await app.signInAs(dealer);
  await app.flushQueue();
  await assertSoldOnce();
});

test("a queued item is not sent with the next user's token", async context => {
  const {app, submitSale} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await submitSale();
  await signOut();
  app.network.setOnline(true);
  await app.signInAs(await server.createUser('dealer'));
  await app.flushQueue();

  assert.deepEqual(app.network.listRequests('POST /sales'), []);
});

test("a late response does not enter the next user's cache", async context => {
  const {app} = await startDealerApp(context, server);
  const deferred = app.network.deferResponse('GET /sales');
  const lateRead = fetchAndCache(salesApi.list, SALES_REQUEST);
  const releaseResponse = await deferred;
  await signOut();
  await app.signInAs(await server.createUser('dealer'));
  releaseResponse();

  await assert.rejects(lateRead);
  assert.equal(getCachedResponse(salesApi.list, SALES_REQUEST), undefined);
});

test("sign-out removes the user's cached records from storage", async context => {
  const {app, dealer} = await startDealerApp(context, server);
  const hasUserData = () =>
    JSON.stringify([...app.disk.values]).includes(dealer.id);
  await fetchAndCache(salesApi.list, SALES_REQUEST);
  assert.equal(hasUserData(), true);
  await signOut();
  assert.equal(hasUserData(), false);
});

test('an offline sign-out survives a restart', async context => {
  const {app} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await signOut();
  await app.restartApp();

  assert.equal(app.getUserId(), undefined);
});

test('an offline sign-out revokes the refresh token on reconnect', async context => {
  const {app} = await startDealerApp(context, server);
  const {refreshToken} = app.disk;
  app.network.setOnline(false);
  await signOut();
  const deferred = app.network.deferResponse('POST /auth/logout');
  app.network.setOnline(true);
  const releaseResponse = await deferred;
  releaseResponse();

  await refused(
    server.anonymous.post('/auth/refresh', {refreshToken}),
    401,
    'not_signed_in',
  );
});

test('a language chosen offline is saved to the profile on reconnect', async context => {
  const {app, dealer} = await startDealerApp(context, server);
  app.network.setOnline(false);
  await changeProfileLanguage('gu');
  await app.restartApp();
  const deferred = app.network.deferResponse('PATCH /me');
  app.network.setOnline(true);
  const releaseResponse = await deferred;
  releaseResponse();

  assert.equal((await ok(dealer.get('/me'))).language, 'gu');
});
