import {Complaint, ListedSale, type Role} from '@pumpsetu/domain';
import {expect, test} from '@jest/globals';
import {screen} from '@testing-library/react-native';
import {
  PREFETCH_DELAY_MS,
  PREFETCH_MAX_AGE_MS,
  PREFETCH_RETRY_DELAY_MS,
} from '../../src/services/offline/prefetch.service';
import {buildRecord} from '../stand-ins/api/buildRecord';
import {FAULTS} from '../stand-ins/network';
import {
  fillField,
  flushUpdates,
  pressButton,
  renderSignedIn,
} from './support/renderApp';
import {submitSale} from './support/saleForm';

const COMPLAINT_ID = '3f6b1c2d-4e5a-4b7c-8d9e-0a1b2c3d4e5f';

async function renderWithPrefetch(role: Role) {
  const app = await renderSignedIn(role);
  return {
    ...app,
    countRequests: (route: string) => app.network.listRequests(route).length,
    /** Reconnects, and waits for the prefetch that follows. */
    async runPrefetch() {
      await app.setOnline(false);
      await app.setOnline(true);
      await flushUpdates(PREFETCH_DELAY_MS);
    },
  };
}

test('a list is fetched again only after PREFETCH_MAX_AGE_MS', async () => {
  const {runPrefetch, countRequests} = await renderWithPrefetch('dealer');
  await runPrefetch();
  await runPrefetch();
  expect(countRequests('GET /sales')).toBe(1);

  await flushUpdates(PREFETCH_MAX_AGE_MS);
  await runPrefetch();
  expect(countRequests('GET /sales')).toBe(2);
});

test('a sale refreshes only the lists that it changes', async () => {
  const {api, user, runPrefetch, countRequests} =
    await renderWithPrefetch('dealer');
  await runPrefetch();
  await submitSale(api.createPump({dealerId: user.id}).serial);
  await flushUpdates(PREFETCH_DELAY_MS);

  expect(countRequests('GET /rewards')).toBe(2);
  expect(countRequests('GET /complaints')).toBe(1);
});

test('a timeout stops the prefetch, and the retry resumes at the failed request', async () => {
  const {network, runPrefetch, countRequests} =
    await renderWithPrefetch('dealer');
  const routes = ['GET /complaints', 'GET /sales', 'GET /rewards'];
  network.injectFaults('GET /sales', FAULTS.timeout);
  await runPrefetch();
  expect(routes.map(countRequests)).toEqual([1, 1, 0]);

  await flushUpdates(PREFETCH_RETRY_DELAY_MS);
  expect(routes.map(countRequests)).toEqual([1, 2, 1]);
});

test("a complaint's detail is fetched again only when its list item changes", async () => {
  const {api, user, runPrefetch, countRequests} =
    await renderWithPrefetch('customer');
  const complaint = buildRecord(Complaint, {
    id: COMPLAINT_ID,
    raisedBy: user.id,
  });
  const detailRoute = `GET /complaints/${COMPLAINT_ID}`;
  api.complaints.push(complaint);
  await runPrefetch();
  await flushUpdates(PREFETCH_MAX_AGE_MS);
  await runPrefetch();
  expect(countRequests(detailRoute)).toBe(1);

  complaint.status = 'assigned';
  await flushUpdates(PREFETCH_MAX_AGE_MS);
  await runPrefetch();
  expect(countRequests(detailRoute)).toBe(2);
});

test("head office's company-wide lists are not stored on the device", async () => {
  const {disk, runPrefetch} = await renderWithPrefetch('ho');
  await runPrefetch();
  await pressButton('Complaints');

  const storageKeys = [...disk.values.keys()].join();
  expect(storageKeys).toContain('/inbox');
  expect(storageKeys).not.toContain('/complaints');
});

test('an unopened pump in stock is found offline by its serial', async () => {
  const {api, user, runPrefetch, setOnline} =
    await renderWithPrefetch('dealer');
  const {serial, model} = api.createPump({dealerId: user.id});
  await runPrefetch();
  await setOnline(false);
  await pressButton('Sale');
  await fillField('Serial number', serial);
  await pressButton('Find pump');

  expect(await screen.findByText(model.name)).toBeOnTheScreen();
});

async function searchSalesOffline(searchText: string, {hasMore = false} = {}) {
  const {api, runPrefetch, setOnline} = await renderWithPrefetch('mechanic');
  const items = [
    buildRecord(ListedSale, {
      id: '1',
      customerName: 'Green Farms',
      customerMobile: '9876504321',
    }),
    buildRecord(ListedSale, {id: '2', customerName: 'River Dairy'}),
  ];
  api.handlers['GET /sales'] = () => ({items, hasMore});
  await runPrefetch();
  await setOnline(false);
  await pressButton('Sales', 'tab');
  await fillField('Search', searchText);
  await flushUpdates(1000);
}

test.each(['farms GREEN', '+91 ૯૮૭૬૫-04321'])(
  'an offline search for "%s" filters the cached list',
  async searchText => {
    await searchSalesOffline(searchText);

    expect(await screen.findByText('Green Farms')).toBeOnTheScreen();
    expect(screen.queryByText('River Dairy')).toBeNull();
  },
);

test('an offline search without a match in a partly cached list asks for a connection', async () => {
  await searchSalesOffline('Orchard', {hasMore: true});
  expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
});

test('a job card written offline survives a restart', async () => {
  const {api, user, runPrefetch, setOnline, restartApp} =
    await renderWithPrefetch('ss');
  api.complaints.push(
    buildRecord(Complaint, {
      id: COMPLAINT_ID,
      ssId: user.id,
      status: 'accepted',
      serial: api.createPump().serial,
    }),
  );
  api.handlers['GET /work-queue'] = () => ({items: api.complaints});
  await runPrefetch();
  await setOnline(false);
  await pressButton('Work Queue');
  await pressButton('Open job card');
  await fillField('Inspection notes', 'Two impellers worn by sand.');
  await flushUpdates(1000);

  restartApp();
  await pressButton('Work Queue');
  await pressButton('Open job card');
  expect(
    await screen.findByDisplayValue('Two impellers worn by sand.'),
  ).toBeOnTheScreen();
});
