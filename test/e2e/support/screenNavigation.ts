import {expect, type Page, type Request} from '@playwright/test';
import {ok, type createApiClient} from '../../support/caller';
import type {ScreenCase} from '../../support/screenCases';

type ApiClient = ReturnType<typeof createApiClient>;

/** A customer or dealer may read only some invoices, and only through their complaints. */
async function findInvoiceId(api: ApiClient, complaints: {id: string}[]) {
  for (const {id} of complaints) {
    const {invoice} = await ok(api.get(`/complaints/${id}`));
    if (invoice && (await api.get(`/invoices/${invoice.id}`)).status === 200) {
      return invoice.id;
    }
  }
  throw new Error(`None of ${complaints.length} complaints has an invoice`);
}

export async function resolveScreenPath(
  api: ApiClient,
  {path, listPath}: ScreenCase,
): Promise<string> {
  if (!listPath) {
    return path;
  }
  const {items} = await ok(api.get(listPath));
  expect(items, `items of ${listPath}`).not.toHaveLength(0);
  const fields = path.includes(':invoiceId')
    ? {invoiceId: await findInvoiceId(api, items)}
    : items[0];
  return path.replace(/:(\w+)/g, (_, name) => fields[name]);
}

/** Runs in the page. A list's next-page skeleton is below the viewport, so it is ignored. */
async function hasSkeletonAfterPaint(): Promise<boolean> {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  await document.fonts.ready;
  const skeletons = document.querySelectorAll(
    '[role=progressbar]:not([aria-valuenow])',
  );
  return [...skeletons].some(
    skeleton =>
      skeleton.checkVisibility({visibilityProperty: true}) &&
      skeleton.getBoundingClientRect().top < innerHeight,
  );
}

/** Returns a function that opens a path under /app/ without a reload, and waits for its data. */
export function createScreenOpener(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  async function isLoading(): Promise<boolean> {
    const hadPendingRequests = pendingRequests.size > 0;
    const hasSkeleton = await page.evaluate(hasSkeletonAfterPaint);
    return hadPendingRequests || hasSkeleton || pendingRequests.size > 0;
  }

  return async function openScreen(path: string): Promise<void> {
    await page.evaluate(url => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
    await expect
      .poll(isLoading, {
        message: `/app/${path} is loading`,
        intervals: [10],
        timeout: 30_000,
      })
      .toBe(false);
  };
}
