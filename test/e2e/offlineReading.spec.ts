import type {Page} from '@playwright/test';
import {dayInIndia} from '@pumpsetu/domain';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {createTestAmcPlan, createTestContract} from '../support/partnerRecords';
import {
  createTestRewardRules,
  createTestSale,
  createTestWarranty,
} from '../support/pumpRecords';
import type {TestBackend} from '../support/testBackend';
import {button, DESKTOP, expect, signIn, test, text} from './support/fixtures';
import {disconnectNetwork, signInAndPrefetch} from './support/offline';

test.use({serviceWorkers: 'allow'});

/** A pump that a dealer sold, its owner registered and a station repaired. */
async function createRepairedPump(backend: TestBackend) {
  const [ho, dealer, station, customer] = await Promise.all(
    (['ho', 'dealer', 'ss', 'customer'] as const).map(role =>
      backend.createUser(role),
    ),
  );
  await createTestRewardRules(ho);
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await createTestSale(dealer, serial, {customerMobile: customer.mobile});
  await createTestWarranty(customer, serial);
  const complaint = await createComplaintAt(backend, 'closed', {
    ho,
    station,
    raiser: customer,
    input: {serial},
  });
  return {ho, dealer, station, customer, serial, complaint};
}

/** Loads each path offline, and expects its text and no missing data. */
async function expectCachedScreens(
  page: Page,
  textsByPath: Record<string, string>,
) {
  for (const [path, expected] of Object.entries(textsByPath)) {
    await page.goto(`/app/${path}`);
    await expect(text(page, expected), path).toBeVisible();
    await expect(text(page, 'Last updated'), path).toBeVisible();
    await expect(text(page, 'Connection needed'), path).toBeHidden();
  }
}

test("a dealer's unopened screens are readable offline", async ({
  page,
  backend,
}) => {
  const {ho, dealer, serial, complaint} = await createRepairedPump(backend);
  const stock = await backend.createPump({dealerId: dealer.id});
  const plan = await createTestAmcPlan(ho);
  const contract = await createTestContract(backend, dealer, plan.id, {serial});
  const month = dayInIndia(contract.createdAt).slice(0, 7);
  await signInAndPrefetch(page, dealer);
  await disconnectNetwork(page);

  await expectCachedScreens(page, {
    '': '₹200',
    stock: stock.serial,
    [`pump/${serial}`]: complaint.number,
    'warranties?status=expired': serial,
    [`rewards?month=${month}`]: serial,
    'amc?status=active': serial,
    [`amc/contract/${contract.id}`]: plan.name,
    'payouts?status=due': serial,
    sales: serial,
  });
});

test("a station's unopened screens are readable offline", async ({
  page,
  backend,
}) => {
  const {ho, station, complaint} = await createRepairedPump(backend);
  const job = await createComplaintAt(backend, 'accepted', {ho, station});
  const part = await backend.createPart();
  const order = await ok(
    station.post('/spare-orders', {lines: [{partId: part.id, qty: 2}]}),
  );
  await signInAndPrefetch(page, station);
  await disconnectNetwork(page);

  await expectCachedScreens(page, {
    'work-queue': job.number,
    [`complaints/${job.id}`]: job.description,
    'invoices?status=approved': complaint.invoice.number,
    [`invoices/${complaint.invoice.id}`]: complaint.invoice.number,
    statements: 'Monthly statement',
    'spare-orders': order.number,
    [`spare-orders/${order.id}`]: part.name,
  });
});

test("a customer's unopened screens are readable offline", async ({
  page,
  backend,
}) => {
  const {ho, customer, serial, complaint} = await createRepairedPump(backend);
  const post = await ok(
    ho.post('/news', {
      type: 'bulletin',
      title: {en: 'Monsoon checks'},
      body: {en: 'Check the earthing.'},
    }),
  );
  await signInAndPrefetch(page, customer);
  await disconnectNetwork(page);

  await expectCachedScreens(page, {
    'my-products': serial,
    [`pump/${serial}`]: complaint.number,
    'complaints?status=closed': complaint.number,
    [`complaints/${complaint.id}`]: complaint.description,
    [`news/${post.id}`]: post.body.en,
    inbox: complaint.number,
  });
});

test('an approval without a connection shows "Connection needed"', async ({
  page,
  backend,
}) => {
  const [ho, station] = await Promise.all([
    backend.createUser('ho'),
    backend.createUser('ss'),
  ]);
  await createComplaintAt(backend, 'estimate_pending', {ho, station});
  await page.setViewportSize(DESKTOP);
  await signIn(page, ho, 'approvals?queue=estimates');
  await expect(button(page, /^Approve/)).toBeVisible();
  await disconnectNetwork(page);
  await button(page, /^Approve/).click();

  await expect(text(page, 'Connection needed')).toBeVisible();
});
