import {ok} from '../support/caller';
import {createImage} from '../support/images';
import {
  createTestRewardRules,
  createTestWarranty,
  listPoints,
  listSerials,
} from '../support/pumpRecords';
import {pickFiles, submitSerial} from './support/actions';
import {
  button,
  expect,
  field,
  signIn,
  signOut,
  tab,
  test,
  text,
  tile,
} from './support/fixtures';
import {disconnectNetwork} from './support/offline';

test.use({serviceWorkers: 'allow'});

test('acceptance 11: an offline sale is pending, survives a reload, and earns its points on reconnect', async ({
  page,
  context,
  backend,
}) => {
  await createTestRewardRules(await backend.createUser('ho'));
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await signIn(page, dealer);
  await disconnectNetwork(page);

  await tile(page, 'Sale').click();
  await submitSerial(page, serial);
  await field(page, 'Customer mobile').fill('9876504321');
  await field(page, 'Customer name').fill('Sample Customer');
  await field(page, 'Invoice number').fill('AM/1042');
  await button(page, 'Save sale').click();
  await expect(text(page, 'Pending sync')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Pending sync')).toBeVisible();
  await expect(text(page, 'Offline. 1 form waits')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Rewards').click();
  expect(await listSerials(dealer, '/sales')).toEqual([]);

  await context.setOffline(false);
  await expect(text(page, /^10 points$/)).toBeVisible();
  await expect(text(page, /^\+10$/)).toBeVisible();
  await expect(text(page, 'Pending sync')).toBeHidden();
  expect(await listSerials(dealer, '/sales')).toEqual([serial]);
  expect(await listPoints(dealer)).toEqual([10]);
});

test('an offline complaint with two photos survives a reload and is sent once by two tabs', async ({
  page,
  context,
  backend,
}) => {
  const customer = await backend.createUser('customer');
  const {serial} = await backend.createPump();
  await createTestWarranty(customer, serial);
  const photos = await Promise.all(
    ['red', 'blue'].map(async color => ({
      name: `${color}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createImage(640, 480, color).jpeg().toBuffer(),
    })),
  );
  await signIn(page, customer);
  await disconnectNetwork(page);

  await page.goto(`/app/complaints/new?serial=${serial}`);
  await page.getByRole('radio', {name: 'No water'}).click();
  await pickFiles(page, 'Add photo', ...photos);
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Send complaint').click();
  await expect(text(page, 'Pending sync')).toBeVisible();
  await page.reload();
  const secondTab = await context.newPage();
  await secondTab.goto('/app/sync');
  await expect(text(secondTab, '2 photos')).toBeVisible();

  await context.setOffline(false);
  await expect(text(secondTab, 'Everything is sent')).toBeVisible();
  await expect(text(page, /C-\d+/)).toBeVisible();
  const {items} = await ok(customer.get('/complaints'));
  expect(items.map((complaint: any) => complaint.photoUrls.length)).toEqual([
    2,
  ]);
});

test('an offline sign-out applies to every tab and revokes the cookie on reconnect', async ({
  page,
  context,
  backend,
}) => {
  const hasRefreshCookie = async () =>
    (await context.cookies()).some(({name}) => name === 'pumpsetu_refresh');
  await signIn(page, await backend.createUser('dealer'));
  await disconnectNetwork(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(tile(secondTab, 'Sale')).toBeVisible();

  await signOut(page);
  await expect(button(secondTab, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await hasRefreshCookie()).toBe(true);

  await context.setOffline(false);
  await expect.poll(hasRefreshCookie).toBe(false);
});

test("an online reload gets the server's page, not the precached one", async ({
  page,
  context,
}) => {
  await page.goto('/app/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.route('**/app/', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Next release</h1>'}),
  );
  const response = await page.reload();

  expect(response!.fromServiceWorker()).toBe(true);
  await expect(text(page, 'Next release')).toBeVisible();
});
