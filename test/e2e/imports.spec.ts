import {ok} from '../support/caller';
import {buildTestWorkbook} from '../support/imports';
import {chooseFile, downloadWorkbook} from './support/actions';
import {button, DESKTOP, expect, signIn, test, text} from './support/fixtures';

test('head office imports a messy workbook, then its corrected refused rows', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  await backend.createUser('dealer', {loginId: 'ambika'});
  await backend.createModel({code: 'V6'});
  const workbook = await buildTestWorkbook([
    [null, 'Dispatch register, April 2026'],
    [],
    [null, 'Sr. No.', 'Mfg. Date', 'Serial No.', 'Model Code', 'Dealer'],
    [
      null,
      1,
      new Date('2026-04-03'),
      {value: 120, format: '000000'},
      'v6',
      'Ambika',
    ],
    [null, 2, '3-Apr-2026', ' ps26a 0002 ', 'V6'],
    [],
    [null, 3, '03.04.2026', 8.93901e18, 'V6'],
    [null, 4, '03/04/2026', 'PS26A0004', 'V66'],
    [null, 'Total', null, 4],
  ]);
  await page.setViewportSize(DESKTOP);
  await signIn(page, ho, 'admin/imports');

  await page.getByRole('radio', {name: 'Serials'}).click();
  await chooseFile(page, 'dispatch.xlsx', workbook);
  await expect(page.getByTestId('import-created')).toHaveText('2New');
  await expect(page.getByTestId('import-refused')).toHaveText('2Refused');
  await expect(text(page, 'Excel has rounded this number')).toBeVisible();
  await button(page, 'Skip refused rows and import').click();
  await button(page, 'Import 2 rows').click();
  await expect(text(page, 'Import complete')).toBeVisible();

  const [header, roundedRow, unknownModelRow] = await downloadWorkbook(
    page,
    'Download refused rows',
  );
  const corrected = await buildTestWorkbook([
    header,
    roundedRow.with(header.indexOf('Serial No.'), '8939012345678901234'),
    unknownModelRow.with(header.indexOf('Model Code'), 'V6'),
  ]);
  await button(page, 'Import another file').click();
  await chooseFile(page, 'corrected.xlsx', corrected);
  await button(page, 'Import 2 rows').click();
  await expect(text(page, 'Import complete')).toBeVisible();

  const {items} = await ok(ho.get('/serials'));
  expect(items.map(pump => [pump.serial, pump.mfgDate]).sort()).toEqual(
    ['000120', '8939012345678901234', 'PS26A0002', 'PS26A0004'].map(serial => [
      serial,
      '2026-04-03',
    ]),
  );
});

test('head office issues a login from the template and downloads its password', async ({
  page,
  backend,
}) => {
  await backend.createBranch({name: 'Rajkot'});
  await signIn(
    page,
    await backend.createUser('ho'),
    'admin/imports?kind=users',
  );

  const [header] = await downloadWorkbook(page, 'Download template');
  const workbook = await buildTestWorkbook([
    header,
    ['ambika', 'Ambika Machinery', 9000000001, 'Dealer', 'Rajkot'],
  ]);
  await chooseFile(page, 'users.xlsx', workbook);
  await button(page, 'Import 1 row').click();
  await button(page, 'Import another file').click();
  await expect(text(page, 'Leave without the passwords?')).toBeVisible();
  await button(page, 'Cancel').click();

  const [, [, , loginId, password]] = await downloadWorkbook(
    page,
    'Download passwords',
  );
  await ok(backend.anonymous.post('/auth/login', {loginId, password}));
});
