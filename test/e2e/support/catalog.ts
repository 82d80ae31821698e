import {expect, type Page} from '@playwright/test';

/** Resolves once the app revalidates its catalog with a 304, which proves that the catalog is on disk. */
export async function waitForCachedCatalog(page: Page) {
  await expect(async () => {
    const response = page.waitForResponse(
      candidate => new URL(candidate.url()).pathname === '/catalog',
      {timeout: 2000},
    );
    // The app revalidates on every return to the foreground.
    await page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', {bubbles: true})),
    );
    expect((await response).status()).toBe(304);
  }).toPass({timeout: 30_000});
}
