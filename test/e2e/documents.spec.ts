import {createComplaintAt} from '../support/complaints';
import {cropLabel, extractText, rasterizeFirstPage} from '../support/pdf';
import {createRegisteredPump} from '../support/pumpRecords';
import {downloadFile} from './support/actions';
import {test} from './support/fakeCamera';
import {button, expect, field, signIn, tab, text} from './support/fixtures';

test('a customer downloads the invoice of a closed complaint', async ({
  page,
  backend,
}) => {
  const customer = await backend.createUser('customer');
  const complaint = await createComplaintAt(backend, 'closed', {
    ho: await backend.createUser('ho'),
    station: await backend.createUser('ss'),
    raiser: customer,
  });
  await signIn(page, customer, `complaints/${complaint.id}`);

  const pdf = await downloadFile(page, 'Invoice PDF');

  expect(await extractText(pdf)).toContain(complaint.invoice.number);
});

test('a certificate download fails offline and succeeds after reconnecting', async ({
  page,
  context,
  backend,
}) => {
  const {customer, serial} = await createRegisteredPump(backend);
  await signIn(page, customer, `pump/${serial}`);
  await expect(button(page, 'Warranty certificate')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Warranty certificate').click();
  await expect(text(page, 'Connection needed')).toBeVisible();

  await context.setOffline(false);
  const pdf = await downloadFile(page, 'Warranty certificate');
  expect(await extractText(pdf)).toContain(serial);
});

test('a label printed from the Serials list scans back to its pump', async ({
  page,
  backend,
  camera,
}) => {
  await backend.createPump();
  const {serial} = await backend.createPump();
  await signIn(page, await backend.createUser('ho'), 'serials');
  await button(page, 'Select').click();
  await page.getByRole('checkbox', {name: serial}).click();
  await button(page, 'QR labels').click();
  const sheetImage = await rasterizeFirstPage(
    await downloadFile(page, 'Create PDF'),
  );

  await camera.showImage(await cropLabel(sheetImage, 0, 0));
  await page.goto('/app/');
  await tab(page, 'Scan').click();

  await expect(page).toHaveURL(`/app/pump/${serial}`);
  await expect(text(page, 'V6 Borewell 7.5')).toBeVisible();
});

test('the Labels form names the unknown serial among typed and picked ones', async ({
  page,
  backend,
}) => {
  const {serial} = await backend.createPump();
  await signIn(page, await backend.createUser('ho'), 'admin/labels');
  await field(page, 'Serial numbers').fill('x1');
  await button(page, 'Pick serials').click();
  await page.getByRole('checkbox', {name: serial}).click();
  await button(page, 'Done (2)').click();

  await button(page, 'Create PDF').click();

  await expect(text(page, 'Serials not recognised (1): X1')).toBeVisible();
  await expect(field(page, 'Serial numbers')).toHaveValue(`X1\n${serial}`);
});
