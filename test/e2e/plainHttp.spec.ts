import {chromiumLaunchOptions} from '../support/chromium';
import {expect, signIn, tab, test} from './support/fixtures';

// Browsers treat loopback as a secure context. A host name mapped to it behaves like a LAN address.
const LAN_HOST = 'pumpsetu.test';

test.use({
  launchOptions: chromiumLaunchOptions([
    `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`,
  ]),
  baseURL: ({backend}, provide) =>
    provide(backend.url.replace('127.0.0.1', LAN_HOST)),
});

test('a session survives a reload over plain HTTP', async ({page, backend}) => {
  await signIn(page, await backend.createUser('dealer'));
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await page.reload();
  expect((await refreshResponse).status()).toBe(200);
  await expect(tab(page, 'Home')).toBeVisible();
});
