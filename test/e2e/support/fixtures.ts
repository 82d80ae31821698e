import {test as base, expect, type Page} from '@playwright/test';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../../dev/server/localDatabase';
import {openDatabase} from '../../../server/src/db/database';
import {startBuiltServer} from '../../support/builtServer';
import {throwawayDatabase} from '../../support/database';
import {createTestBackend, type TestBackend} from '../../support/testBackend';

export {expect};

export const DESKTOP = {width: 1366, height: 768};

interface TestServer {
  url: string;
  databaseUrl: string;
}

/** Provides the production build, started with `settings`, to a fixture. */
export async function provideServer(
  provide: (server: TestServer) => Promise<void>,
  settings: Record<string, string> = {},
) {
  const database = await throwawayDatabase();
  const server = await startBuiltServer(database.url, settings);
  await provide({url: server.url, databaseUrl: database.url});
  await server.stop('SIGKILL');
  await database.drop();
}

/** A worker's tests share one server process, and each test gets an empty database. */
export const test = base.extend<
  {server: TestServer; backend: TestBackend; browserErrorCheck: void},
  {workerServer: TestServer}
>({
  workerServer: [({}, provide) => provideServer(provide), {scope: 'worker'}],

  server: ({workerServer}, provide) => provide(workerServer),

  backend: async ({server}, provide) => {
    await dropDatabase(server.databaseUrl);
    await createDatabaseIfMissing(server.databaseUrl);
    const database = await openDatabase(server.databaseUrl);
    await provide(createTestBackend(server.url, database.db));
    await database.close();
  },

  baseURL: ({backend}, provide) => provide(backend.url),

  // Fails any test on an uncaught error, a content policy violation or a cross-origin request.
  browserErrorCheck: [
    async ({context, baseURL}, provide) => {
      const errors: string[] = [];
      context.on('weberror', webError =>
        errors.push(String(webError.error().stack)),
      );
      context.on('console', message => {
        if (message.text().includes('Content Security Policy')) {
          errors.push(message.text());
        }
      });
      context.on('request', request => {
        if (
          /^(http|ws)/.test(request.url()) &&
          new URL(request.url()).origin !== baseURL
        ) {
          errors.push(`Request to ${request.url()}`);
        }
      });
      await provide();
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', {name, exact: true});

export const tile = (page: Page, name: string) =>
  page.getByTestId('tiles').getByRole('button', {name, exact: true});

// Covered screens stay in the page, so these two look only at what is in view.
export const field = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});

export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({visible: true}).first();

export async function signIn(
  page: Page,
  {loginId, password}: {loginId: string | null; password: string},
  path = '',
) {
  await page.goto(`/app/${path}`);
  await page.locator('[autocomplete=username]').fill(loginId!);
  await page.locator('[type=password]').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.locator('[autocomplete=username]')).toBeHidden();
  await expect(page.getByRole('main')).toBeVisible();
}

export async function signOut(page: Page) {
  await page.goto('/app/profile');
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
