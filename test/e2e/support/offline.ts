import type {Page} from '@playwright/test';
import type {TestUser} from '../../support/testBackend';
import {expect, signIn, text} from './fixtures';

/** Signs in as `user` and waits until the Sync screen reports the prefetch as complete. */
export async function signInAndPrefetch(page: Page, user: TestUser) {
  await signIn(page, user, 'sync');
  await expect(text(page, 'Your recent records are saved')).toBeVisible();
}

/**
 * Waits for the precache, then turns the network off for the page and its
 * service worker. The spec needs `test.use({serviceWorkers: 'allow'})`.
 */
export async function disconnectNetwork(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  const [worker] = page.context().serviceWorkers();
  await expect(worker.evaluate(() => fetch('/health'))).rejects.toThrow(
    'Failed to fetch',
  );
}
