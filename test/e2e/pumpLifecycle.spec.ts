import {addMonths, dayInIndia} from '@pumpsetu/domain';
import type {Page} from '@playwright/test';
import {createImage} from '../support/images';
import {addPhoto, confirmDialog, submitSerial} from './support/actions';
import {
  buildLogin,
  createUserOnScreen,
  importCsvOnScreen,
  openAdminScreen,
  startEmptyInstallation,
} from './support/emptyInstallation';
import {
  button,
  expect,
  field,
  signIn,
  signOut,
  tab,
  test as base,
  text,
  tile,
} from './support/fixtures';

const SERIAL = 'PSA004817';
// Two months back lies in the year of the latest 1 March.
const PURCHASE_YEAR = Number(addMonths(dayInIndia(new Date()), -2).slice(0, 4));
const FIRST_OF_MARCH = `${PURCHASE_YEAR}-03-01`;

const ho = buildLogin('manager', 'Service Manager', '9000000001');
const dealer = buildLogin('ambika', 'Ambika Machinery', '9000000002');
const station = buildLogin('gondal', 'Gondal Pump Care', '9000000003');
const customer = buildLogin('farm', 'Sample Customer', '9000000004');

const test = base.extend<{}, {installationUrl: string}>({
  installationUrl: [
    async ({}, provide) => {
      const installation = await startEmptyInstallation(ho);
      await provide(installation.url);
      await installation.stop();
    },
    {scope: 'worker'},
  ],
  baseURL: ({installationUrl}, provide) => provide(installationUrl),
});

// These tests follow one pump through the screens alone, so they share a database and run in order.
test.describe.configure({mode: 'serial'});

async function openComplaint(page: Page, tileName: string) {
  await tile(page, tileName).click();
  await button(page, /C-10001/)
    .first()
    .click();
}

test('acceptance 1: a dealer created by head office sees the dealer tiles', async ({
  page,
}) => {
  await signIn(page, ho);
  await createUserOnScreen(page, 'Dealer', dealer);
  await signOut(page);

  await signIn(page, dealer);
  for (const name of ['Sale', 'Stock', 'AMC', 'Rewards', 'Catalog', 'News']) {
    await expect(tile(page, name)).toBeVisible();
  }
  await expect(page.getByTestId('tiles')).not.toContainText('Invoice');
});

test('acceptance setup: head office adds the other users, the catalog, a serial and a reward rule', async ({
  page,
}) => {
  await signIn(page, ho);
  await createUserOnScreen(page, 'Customer', customer);
  await createUserOnScreen(page, 'Service station', station);
  await importCsvOnScreen(page, 'Models', [
    'code,name,hp,stage,phase,category',
    'V6-75,V6 Borewell 7.5,7.5,10,3,Borewell',
  ]);
  await importCsvOnScreen(page, 'Parts', [
    'code,name,price,model_codes',
    'IMP-6014,"Impeller, V6 radial",500,V6-75',
  ]);
  await importCsvOnScreen(page, 'Serials', [
    'serial,model_code,mfg_date,dealer_login_id,status',
    `${SERIAL},V6-75,15/01/2020,${dealer.loginId},with_dealer`,
  ]);

  await openAdminScreen(page, 'Reward rules');
  await button(page, 'Add rule').first().click();
  await field(page, 'Points').fill('10');
  await button(page, 'Save').click();
  await expect(button(page, /Sale.*Dealer.*10|Dealer.*Sale.*10/)).toBeVisible();
});

test('acceptance 2: an unknown serial is not recognised', async ({page}) => {
  await signIn(page, customer);
  await tab(page, 'Scan').click();
  await submitSerial(page, 'NOSUCHPUMP');
  await expect(text(page, 'Serial not recognised')).toBeVisible();
});

test('acceptance 3: a sale marks the serial sold and earns 10 points', async ({
  page,
}) => {
  await signIn(page, dealer);
  await tile(page, 'Sale').click();
  await submitSerial(page, SERIAL);
  await field(page, 'Customer mobile').fill(customer.mobile);
  await field(page, 'Customer name').fill(customer.name);
  await field(page, 'Sale date').fill(FIRST_OF_MARCH);
  await field(page, 'Invoice number').fill('AM/1042');
  await button(page, 'Save sale').click();
  await expect(text(page, 'Sale saved · +10 points')).toBeVisible();

  await page.goto(`/app/pump/${SERIAL}`);
  await expect(text(page, /^Sold$/)).toBeVisible();
  await page.goto('/app/rewards');
  await expect(text(page, /^\+10$/)).toBeVisible();
  await expect(text(page, /^10 points$/)).toBeVisible();
});

test('acceptance 4: a warranty from 1 March runs to the next 1 March, and registers once', async ({
  page,
}) => {
  await signIn(page, customer);
  await tile(page, 'Warranty').click();
  await submitSerial(page, SERIAL);
  await field(page, 'Purchase date').fill(FIRST_OF_MARCH);
  await field(page, 'Install location').fill('Survey 42, Gondal');
  await button(page, 'Save warranty').click();
  await expect(
    text(page, `Active until 1 Mar ${PURCHASE_YEAR + 1}`),
  ).toBeVisible();

  await page.goto('/app/');
  await tile(page, 'Warranty').click();
  await submitSerial(page, SERIAL);
  await expect(text(page, 'Already registered')).toBeVisible();
});

test('acceptance 5: a complaint with 2 photos reaches the assigned work queue', async ({
  page,
}) => {
  await signIn(page, customer);
  await button(page, 'Raise complaint').click();
  await page.getByRole('radio', {name: 'No water'}).click();
  for (const photoNumber of [1, 2]) {
    await addPhoto(
      page,
      await createImage()
        .resize(400 * photoNumber)
        .jpeg()
        .toBuffer(),
    );
    await expect(button(page, `Remove photo ${photoNumber}`)).toBeVisible();
  }
  await button(page, 'Send complaint').click();
  await expect(text(page, /^Open$/)).toBeVisible();
  await expect(button(page, 'Photo 2 of 2').locator('img')).toBeAttached();
  await signOut(page);

  await signIn(page, ho, 'approvals?queue=assign');
  await button(page, /^C-10001/).click();
  await button(page, `Assign to ${station.name}`).click();
  await expect(text(page, 'Nothing is waiting here')).toBeVisible();
  await signOut(page);

  await signIn(page, station);
  await tile(page, 'Work Queue').click();
  await expect(text(page, /C-10001/)).toBeVisible();
});

test('acceptance 6: 2 × 500 and 300 of labour give a pending estimate of 1,300', async ({
  page,
}) => {
  await signIn(page, station, 'work-queue');
  await button(page, 'Accept').click();
  await button(page, 'Open job card').click();
  await field(page, 'Inspection notes').fill('Two impellers worn by sand.');
  await button(page, 'Add part').click();
  await button(page, /^Impeller/).click();
  await button(page, 'One more').click();
  await page.getByRole('radio', {name: 'Chargeable'}).click();
  await field(page, 'Labour').fill('300');
  await expect(text(page, /^₹1,300$/)).toBeVisible();

  await button(page, 'Submit estimate').click();
  await confirmDialog(page, 'Submit');
  await expect(text(page, 'Estimate pending')).toBeVisible();
});

test('acceptance 7: an invoice is blocked before the estimate is approved', async ({
  page,
}) => {
  await signIn(page, station);
  await openComplaint(page, 'Work Queue');
  await expect(button(page, 'Create invoice')).toBeDisabled();
});

test('acceptance 8: both approvals close the complaint, and the timeline shows every step', async ({
  page,
}) => {
  await signIn(page, ho);
  await openComplaint(page, 'Approvals');
  await button(page, 'Approve').click();
  await expect(text(page, 'Estimate for C-10001 approved')).toBeVisible();
  await signOut(page);

  await signIn(page, station, 'work-queue');
  await button(page, 'Create invoice').click();
  await button(page, 'Submit invoice').click();
  await confirmDialog(page, 'Submit');
  await expect(text(page, 'Invoice sent to head office')).toBeVisible();
  await signOut(page);

  await signIn(page, ho, 'approvals?queue=invoices');
  await button(page, /^C-10001/).click();
  await button(page, 'Approve').click();
  await confirmDialog(page, 'Approve');
  await expect(
    text(page, /Invoice S001\/\d\d-\d\d\/00001 approved/),
  ).toBeVisible();
  await signOut(page);

  await signIn(page, customer);
  await openComplaint(page, 'Complaints');
  await expect(text(page, /^Closed$/)).toBeVisible();
  const expectedSteps = [
    'Complaint raised',
    'Station assigned',
    'Accepted by the station',
    'Pump inspected',
    'Estimate sent',
    'Estimate approved',
    'Repair started',
    'Invoice sent',
    'Invoice approved, complaint closed',
  ];
  await expect(page.getByRole('main')).toContainText(
    new RegExp(expectedSteps.join('.*')),
  );
});
