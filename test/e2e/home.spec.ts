import {createTestWarranty} from '../support/pumpRecords';
import {button, expect, signIn, test, tile} from './support/fixtures';

test('three pumps leave the tiles in view on a small phone', async ({
  page,
  backend,
}) => {
  const customer = await backend.createUser('customer');
  for (let index = 0; index < 3; index++) {
    await createTestWarranty(customer, (await backend.createPump()).serial);
  }
  await page.setViewportSize({width: 320, height: 640});
  await signIn(page, customer);

  await expect(button(page, 'See all your pumps')).toBeVisible();
  await expect(tile(page, 'Warranty')).toBeInViewport();
});
