import type {TestBackend} from '../support/testBackend';
import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  test,
  text,
  tile,
} from './support/fixtures';

async function createPumps(
  backend: TestBackend,
  pumpCount: number,
  dealerId?: string,
) {
  const {id: modelId} = await backend.createModel();
  const pumps = await Promise.all(
    Array.from({length: pumpCount}, () =>
      backend.createPump({modelId, dealerId, status: 'in_stock'}),
    ),
  );
  return pumps.map(pump => pump.serial);
}

test('a dealer receives 200 pumps in three taps', async ({page, backend}) => {
  const dealer = await backend.createUser('dealer');
  await createPumps(backend, 200, dealer.id);
  await signIn(page, dealer);

  await tile(page, 'Stock').click();
  await button(page, 'Receive all').click();
  await button(page, 'Receive').click();

  await expect(page.getByRole('radio', {name: 'In stock · 200'})).toBeChecked();
});

test('a dealer receives part of a delivery by selection and by scanning', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  const serials = await createPumps(backend, 4, dealer.id);
  await signIn(page, dealer, 'stock');

  await page.getByRole('checkbox', {name: serials[0]}).click();
  await button(page, 'Receive 1 pump').click();
  await expect(text(page, 'To receive · 3')).toBeVisible();

  await button(page, 'Scan to receive').click();
  for (const serial of [serials[1], serials[2], serials[0]]) {
    await field(page, 'Serial number').fill(serial);
    await page.keyboard.press('Enter');
    await expect(field(page, 'Serial number')).toBeEmpty();
  }
  await expect(text(page, 'Already received')).toBeVisible();
  await expect(
    text(page, '2 pumps received · 1 left to receive'),
  ).toBeVisible();
});

test('head office sends selected serials to a dealer', async ({
  page,
  backend,
}) => {
  await backend.createUser('dealer', {name: 'Ambika Machinery'});
  const serials = await createPumps(backend, 3);
  await page.setViewportSize(DESKTOP);
  await signIn(page, await backend.createUser('ho'), 'serials');

  await button(page, 'Select').click();
  await page.getByRole('checkbox', {name: serials[0]}).click();
  await page.getByRole('checkbox', {name: serials[2]}).click();
  await button(page, 'Send 2 pumps').click();
  await button(page, 'Dealer: Choose').click();
  await button(page, /^Ambika Machinery/).click();
  await field(page, 'Reason').fill('Order 17');
  await button(page, 'Send').click();

  await expect(button(page, /Ambika Machinery.*Dispatched/)).toHaveCount(2);
});
