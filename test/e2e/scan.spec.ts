import {createQrImage} from '../support/images';
import {submitSerial} from './support/actions';
import {test} from './support/fakeCamera';
import {expect, field, signIn, tab, text, tile} from './support/fixtures';

const AIM_HINT = 'Point at the QR code on the pump or its box';

test('a QR code in front of the camera opens that pump', async ({
  page,
  backend,
  camera,
}) => {
  const {serial} = await backend.createPump();
  await camera.showImage(
    await createQrImage(`https://pumps.example/p?sn=${serial}`),
  );
  await signIn(page, await backend.createUser('customer'));

  await tab(page, 'Scan').click();

  await expect(text(page, 'V6 Borewell 7.5')).toBeVisible();
  await expect(text(page, serial)).toBeVisible();
});

test('the Sale tile and a scan open the sale form', async ({
  page,
  backend,
  camera,
}) => {
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await signIn(page, dealer);

  await tile(page, 'Sale').click();
  await expect(text(page, AIM_HINT)).toBeVisible();
  await camera.showImage(await createQrImage(serial));

  await expect(field(page, 'Customer name')).toBeVisible();
  await expect(text(page, serial)).toBeVisible();
});

test('the camera stops when the Scan tab loses focus', async ({
  page,
  backend,
  camera,
}) => {
  await camera.showImage(await createQrImage('upi://pay?pa=shop@bank'));
  await signIn(page, await backend.createUser('customer'), 'scan');
  await expect(text(page, 'That QR code holds no serial number')).toBeVisible();
  const stream = await page
    .locator('video')
    .evaluateHandle(
      (video: HTMLVideoElement) => video.srcObject as MediaStream,
    );

  await tab(page, 'Home').click();

  await expect.poll(() => stream.evaluate(({active}) => active)).toBe(false);
});

test('a denied camera permission shows how to allow it, above a working serial field', async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.createUser('customer'), 'scan');
  await expect(
    text(page, /beside this page’s address and allow the camera/),
  ).toBeVisible();

  await submitSerial(page, 'UNKNOWN1');

  await expect(page.getByRole('alert')).toHaveText(/Serial not recognised/);
});

test('offline, a typed serial opens the form without a lookup', async ({
  page,
  context,
  backend,
}) => {
  await signIn(page, await backend.createUser('dealer'), 'scan/sale');
  await context.setOffline(true);

  await submitSerial(page, 'UNKNOWN1');

  await expect(field(page, 'Customer name')).toBeVisible();
});
