import {addDays, dayInIndia} from '@pumpsetu/domain';
import {adjustPoints} from '../support/partnerRecords';
import {createTestSale} from '../support/pumpRecords';
import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  signOut,
  test,
  text,
  tile,
} from './support/fixtures';

test('a redemption that head office settles is deducted from the balance', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const dealer = await backend.createUser('dealer');
  await adjustPoints(ho, dealer, 500);

  await signIn(page, dealer);
  await tile(page, 'Rewards').click();
  await button(page, 'Redeem').click();
  await field(page, 'Points').fill('600');
  await button(page, 'Send request').click();
  await expect(text(page, 'Up to 500 can be redeemed now')).toBeVisible();
  await field(page, 'Points').fill('300');
  await button(page, 'Send request').click();
  await expect(text(page, 'Waiting to be redeemed: 300 points')).toBeVisible();
  await signOut(page);

  await page.setViewportSize(DESKTOP);
  await signIn(page, ho, 'approvals?queue=redemptions');
  await field(page, 'Remark').fill('Credit note 114');
  await button(page, 'Settle').click();
  await expect(text(page, 'Request settled')).toBeVisible();
  await signOut(page);

  await signIn(page, dealer, 'rewards');
  await expect(text(page, '200 points')).toBeVisible();
  await button(page, 'Requests').click();
  await expect(text(page, 'Settled')).toBeVisible();
});

test('a scheme added by head office shows the dealer what they earned in it', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  await signIn(page, await backend.createUser('ho'), 'admin/schemes');
  await button(page, 'Add scheme').first().click();
  await field(page, 'Scheme name').fill('Rabi bonus');
  await field(page, 'Bonus points').fill('25');
  await field(page, 'Last day').fill(addDays(dayInIndia(new Date()), 30));
  await button(page, 'Save').click();
  await expect(button(page, /Rabi bonus.*Running/)).toBeVisible();
  await signOut(page);

  await createTestSale(
    dealer,
    (await backend.createPump({dealerId: dealer.id})).serial,
  );
  await signIn(page, dealer, 'rewards');
  await expect(button(page, /Rabi bonus.*\+25 earned/)).toBeVisible();
});

test("head office deducts points from a partner's ledger", async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const mechanic = await backend.createUser('mechanic');
  await adjustPoints(ho, mechanic, 50);

  await signIn(page, ho, 'admin/points');
  await button(page, new RegExp(mechanic.name)).click();
  await button(page, 'Adjust').click();
  await page.getByRole('radio', {name: 'Deduct'}).click();
  await field(page, 'Points').fill('20');
  await field(page, 'Reason').fill('Entered twice');
  await button(page, 'Save adjustment').click();
  await expect(text(page, '30 points')).toBeVisible();
});
