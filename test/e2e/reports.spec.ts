import {createTestComplaint} from '../support/complaints';
import {createTestSale, SALE_DATE} from '../support/pumpRecords';
import {downloadWorkbook} from './support/actions';
import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  tab,
  test,
  text,
  tile,
} from './support/fixtures';

test('head office opens a report, follows a figure to its records and exports them', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer', {name: 'Ambika Machinery'});
  for (const [serial, overrides] of [
    ['001', {warranty: {location: 'Survey 42, Gondal'}}],
    ['002', {}],
    ['003', {saleDate: '2023-01-01'}],
  ] as const) {
    await backend.createPump({serial, dealerId: dealer.id});
    await createTestSale(dealer, serial, overrides);
  }
  await page.setViewportSize(DESKTOP);
  await signIn(page, await backend.createUser('ho'));

  await tile(page, 'Reports').click();
  await page.getByRole('radio', {name: 'Sales by dealer'}).click();
  await button(page, 'Choose dates').click();
  await field(page, 'First day').fill(SALE_DATE);
  await field(page, 'Last day').fill(SALE_DATE);
  await button(page, 'Show report').click();
  await button(page, 'Ambika Machinery, No warranty yet: 1').click();

  await expect(text(page, /^002$/)).toBeVisible();
  await expect(text(page, /^00[13]$/)).toBeHidden();
  const rows = await downloadWorkbook(page, 'Export');
  expect(rows.map(row => row[1])).toEqual(['Serial number', '002']);
});

test('a report keeps its filters after Back, and exports with them', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const {number} = await createTestComplaint(backend, ho);
  await signIn(page, ho, 'reports?report=models&period=all_time');

  await button(page, 'V6 Borewell 7.5, Complaints: 1').click();
  await expect(text(page, number)).toBeVisible();
  await page.goBack();

  await expect(button(page, 'All time')).toBeVisible();
  const rows = await downloadWorkbook(page, 'Export');
  expect(rows.map(row => row[0])).toEqual(['Model', 'V6 Borewell 7.5']);
});

test("a figure replaces the Complaints tab's earlier search and filters", async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const {number} = await createTestComplaint(backend, ho);
  await page.setViewportSize(DESKTOP);
  await signIn(page, ho, 'complaints?status=closed');
  await page.getByPlaceholder(/Serial/).fill('no such pump');

  await tab(page, 'Reports').click();
  await page.getByRole('radio', {name: 'Complaints by model'}).click();
  await button(page, 'V6 Borewell 7.5, Complaints: 1').click();

  await expect(text(page, number)).toBeVisible();
});
