import {addDays, dayInIndia} from '@pumpsetu/domain';
import {createImage} from '../support/images';
import {
  createDealerWithPump,
  createTestRewardRules,
  createTestSale,
  getPump,
  SALE_DATE,
} from '../support/pumpRecords';
import {addPhoto, submitSerial} from './support/actions';
import {
  button,
  expect,
  field,
  signIn,
  test,
  text,
  tile,
} from './support/fixtures';

test('a dealer records a sale with its warranty and mechanic', async ({
  page,
  backend,
}) => {
  const {dealer, serial} = await createDealerWithPump(backend);
  const mechanic = await backend.createUser('mechanic');
  await createTestRewardRules(await backend.createUser('ho'));
  await signIn(page, dealer);

  await tile(page, 'Sale').click();
  await submitSerial(page, serial);
  await field(page, 'Customer mobile').fill('+91 90000 00012');
  await field(page, 'Customer name').fill('Sample Customer');
  await field(page, 'Invoice number').fill('AM/1042');
  await page.getByRole('switch', {name: 'Register the warranty too'}).click();
  await field(page, 'Install location').fill('Survey 42, Gondal');
  await field(page, 'Helping mechanic’s mobile').fill(mechanic.mobile);
  await button(page, 'Save sale').click();

  await expect(text(page, 'Sale saved · +15 points')).toBeVisible();
  await expect(text(page, mechanic.name)).toBeVisible();
  await expect(text(page, /^Active until/)).toBeVisible();
});

test('a sale that loses a race shows the holder and keeps the input', async ({
  page,
  backend,
}) => {
  const {dealer, serial} = await createDealerWithPump(backend);
  await signIn(page, dealer, `pump/${serial}/sale`);
  await field(page, 'Customer mobile').fill('9000000012');
  await field(page, 'Customer name').fill('Narmada Dairy');
  await field(page, 'Invoice number').fill('AM/1042');

  await createTestSale(await backend.createUser('mechanic'), serial);
  await button(page, 'Save sale').click();

  await expect(text(page, 'Sample Customer · ••••••4321')).toBeVisible();
  await expect(field(page, 'Customer name')).toHaveValue('Narmada Dairy');
});

test("a dealer registers a sold pump from the sale's details, with a bill photo", async ({
  page,
  backend,
}) => {
  const {dealer, serial} = await createDealerWithPump(backend);
  const sale = await createTestSale(dealer, serial);
  await signIn(page, dealer, `pump/${serial}/warranty`);

  await field(page, 'Install location').fill('Survey 42, Gondal');
  await expect(field(page, 'Customer mobile')).toHaveValue(sale.customerMobile);
  await addPhoto(page, await createImage().jpeg().toBuffer());
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Save warranty').click();

  await expect(text(page, 'No points applied')).toBeVisible();
  expect((await getPump(dealer, serial)).warranty).toMatchObject({
    startDate: SALE_DATE,
    billPhotoUrl: expect.stringMatching(/^\/media\//),
  });
});

test('a future sale date is rejected offline instead of queued', async ({
  page,
  backend,
}) => {
  const {dealer, serial} = await createDealerWithPump(backend);
  await signIn(page, dealer, `pump/${serial}/sale`);
  await field(page, 'Customer mobile').fill('9000000012');
  await field(page, 'Customer name').fill('Narmada Dairy');
  await field(page, 'Invoice number').fill('AM/1042');
  await field(page, 'Sale date').fill(addDays(dayInIndia(new Date()), 2));

  await page.context().setOffline(true);
  await button(page, 'Save sale').click();

  await expect(text(page, 'The date cannot be in the future.')).toBeVisible();
});
