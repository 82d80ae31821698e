import {addDays, addMonths, dayInIndia, formatDay} from '@pumpsetu/domain';
import {ok} from '../support/caller';
import {
  createPayableInvoice,
  createTestAmcPlan,
  createTestContract,
} from '../support/partnerRecords';
import {createTestSale, createTestWarranty} from '../support/pumpRecords';
import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  signOut,
  tab,
  test,
  text,
  tile,
} from './support/fixtures';

test('acceptance 9: a 12-month contract priced 2,000 at 10% shows its end date and a payout of 200 due', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await createTestSale(dealer, serial);

  await signIn(page, await backend.createUser('ho'));
  await tile(page, 'Admin').click();
  await button(page, 'AMC plans').click();
  await button(page, 'Add plan').first().click();
  await field(page, 'Plan name').fill('Annual care');
  await field(page, 'Months').fill('12');
  await field(page, 'Price').fill('2,000');
  await field(page, 'Payout (%)').fill('10');
  await button(page, 'Save').click();
  await expect(text(page, 'Plan saved')).toBeVisible();
  await signOut(page);

  await signIn(page, dealer);
  await tile(page, 'AMC').click();
  await button(page, 'Create AMC').click();
  await field(page, 'Serial number').fill(serial);
  await page.keyboard.press('Enter');
  await page.getByRole('radio', {name: 'Annual care'}).click();
  await button(page, 'Next').click();
  await expect(field(page, 'Customer mobile')).toHaveValue('9876504321');
  await page.getByRole('radio', {name: 'UPI'}).click();
  await button(page, 'Next').click();
  await expect(text(page, 'Your payout: ₹200')).toBeVisible();
  await button(page, 'Create contract').click();

  await expect(page.getByRole('heading', {name: 'AMC contract'})).toBeVisible();
  const [{startDate}] = (await ok(dealer.get('/amc-contracts'))).items;
  await expect(text(page, formatDay(startDate, 'en'))).toBeVisible();
  await expect(
    text(page, formatDay(addMonths(startDate, 12), 'en')),
  ).toBeVisible();
  await button(page, /Payout ₹200.*Due/).click();
  await expect(page).toHaveURL(/\/payouts$/);
  await expect(page.getByRole('main')).toContainText(
    new RegExp(`${serial}.*₹200Due`),
  );
});

test('a lead opens a prefilled extended warranty that starts after the warranty', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  const owner = await backend.createUser('customer');
  await createTestAmcPlan(await backend.createUser('ho'));
  const {serial} = await backend.createPump({dealerId: dealer.id});
  const warranty = await createTestWarranty(owner, serial, {
    purchaseDate: addMonths(dayInIndia(new Date()), -11),
  });

  await signIn(page, dealer, 'amc');
  await button(page, 'Leads').click();
  await expect(button(page, `Call ${owner.name}`)).toBeVisible();
  await button(page, 'Create AMC').click();
  await page.getByRole('radio', {name: 'Annual care'}).click();
  await button(page, 'Next').click();
  await expect(field(page, 'Customer mobile')).toHaveValue(owner.mobile);
  await button(page, 'Next').click();
  await button(page, 'Create contract').click();

  await expect(page.getByRole('heading', {name: 'AMC contract'})).toBeVisible();
  await expect(
    text(page, formatDay(addDays(warranty.endDate, 1), 'en')),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No leads now')).toBeVisible();
});

test('a double click on Next does not skip the review of a contract', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  await createTestAmcPlan(await backend.createUser('ho'));
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await createTestSale(dealer, serial);

  await signIn(page, dealer, `amc/new/${serial}`);
  await page.getByRole('radio', {name: 'Annual care'}).click();
  await button(page, 'Next').click();
  await expect(field(page, 'Customer mobile')).toBeVisible();
  await button(page, 'Next').dblclick({delay: 30});

  await expect(button(page, 'Create contract')).toBeEnabled();
  expect((await ok(dealer.get('/amc-contracts'))).items).toEqual([]);
});

test('head office marks the payouts of several partners paid with one reference', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const dealer = await backend.createUser('dealer');
  const station = await backend.createUser('ss');
  const unpaidDealer = await backend.createUser('dealer');
  const plan = await createTestAmcPlan(ho);
  for (const seller of [dealer, dealer, station, unpaidDealer]) {
    await createTestContract(backend, seller, plan.id);
  }

  await page.setViewportSize(DESKTOP);
  await signIn(page, ho);
  await tile(page, 'Payouts').click();
  await button(page, 'Select all 3').click();
  await page.getByRole('checkbox', {name: unpaidDealer.name}).click();
  await button(page, 'Mark paid').click();
  await field(page, 'Bank reference').fill('UTR 4471');
  await button(page, 'Confirm payment').click();
  await expect(text(page, 'Payment of ₹600 recorded')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    unpaidDealer.name,
  );
  await signOut(page);

  await signIn(page, station);
  await tile(page, 'AMC').click();
  await button(page, 'Payouts').click();
  await expect(text(page, /Paid on .* UTR 4471/)).toBeVisible();
});

test("a payment recorded by head office appears on the station's statement", async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const station = await backend.createUser('ss');
  await createPayableInvoice(backend, {ho, station});

  await signIn(page, ho, 'admin');
  await button(page, 'Station statements').click();
  await button(page, new RegExp(station.name)).click();
  await button(page, 'Record payment').click();
  await field(page, 'Bank reference').fill('UTR 9902');
  await button(page, 'Confirm payment').click();
  await expect(text(page, '₹1,300 billed · ₹1,300 paid')).toBeVisible();
  await expect(button(page, 'Record payment')).toBeHidden();
  await signOut(page);

  await signIn(page, station);
  await tab(page, 'Invoices').click();
  await button(page, /statement/i).click();
  await expect(text(page, /Paid on .* UTR 9902/)).toBeVisible();
});
