import sharp from 'sharp';
import {addPhoto, submitSerial} from './support/actions';
import {button, expect, field, signIn, test, text} from './support/fixtures';

/** A noisy 12-megapixel JPEG, stored landscape with a portrait EXIF orientation. */
function createCameraPhoto(): Promise<Buffer> {
  const noise = {type: 'gaussian', mean: 128, sigma: 20} as const;
  return sharp({
    create: {width: 2000, height: 1500, channels: 3, background: 'gray', noise},
  })
    .resize(4000, 3000, {kernel: 'nearest'})
    .withMetadata({orientation: 6})
    .jpeg({quality: 98})
    .toBuffer();
}

test('a photo over the 5 MB upload limit is compressed, stored and shown upright', async ({
  page,
  backend,
}) => {
  const photo = await createCameraPhoto();
  expect(photo.length).toBeGreaterThan(5 * 2 ** 20);
  const {serial} = await backend.createPump();
  await signIn(page, await backend.createUser('customer'), 'scan/warranty');
  await submitSerial(page, serial);
  await field(page, 'Install location').fill('Gondal');

  await addPhoto(page, photo);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Save warranty').click();
  await expect(text(page, 'Warranty registered')).toBeVisible();

  await page.goto(`/app/pump/${serial}`);
  await button(page, 'Photo 1 of 1').click();
  const image = page.getByRole('dialog').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  await expect(image).toHaveJSProperty('naturalHeight', 1600);
});
