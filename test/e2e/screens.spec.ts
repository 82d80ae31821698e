import {test as base, expect, type Page} from '@playwright/test';
import {LANGUAGE_NAMES, type Language, type Role} from '@pumpsetu/domain';
import {TEST_PASSWORD} from '../../dev/server/testLogins';
import {createApiClient, ok} from '../support/caller';
import {listScreenCases} from '../support/screenCases';
import {startDemoInstallation} from './support/demoInstallation';
import {signIn} from './support/fixtures';
import {findScreenFaults, installAxe} from './support/screenFaults';
import {
  createScreenOpener,
  resolveScreenPath,
} from './support/screenNavigation';

const PASSES: [role: Role, language: Language, width: number][] = [
  ['customer', 'gu', 320],
  ['dealer', 'hi', 320],
  ['mechanic', 'en', 390],
  ['ss', 'gu', 390],
  ['ho', 'en', 1366],
];

const test = base.extend<object, {demoUrl: string}>({
  demoUrl: [
    async ({}, provide) => {
      const installation = await startDemoInstallation();
      await provide(installation.url);
      await installation.stop();
    },
    {scope: 'worker', timeout: 300_000},
  ],
  baseURL: ({demoUrl}, provide) => provide(demoUrl),
});

test.describe.configure({timeout: 300_000});
test.beforeEach(({page}) => installAxe(page));

/** Opens each of `paths`, and returns the faults prefixed with their path. */
async function collectFaults(page: Page, paths: string[]): Promise<string[]> {
  const consoleErrors: string[] = [];
  page.on('pageerror', error => consoleErrors.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(`${message.text()} (${message.location().url})`);
    }
  });
  const openScreen = createScreenOpener(page);
  const faults: string[] = [];
  for (const path of paths) {
    await openScreen(path);
    const screenFaults = await findScreenFaults(page);
    for (const fault of [...screenFaults, ...consoleErrors.splice(0)]) {
      faults.push(`/app/${path}: ${fault}`);
    }
  }
  return faults;
}

for (const [role, language, width] of PASSES) {
  test(`no ${role} screen has a fault in ${language} at ${width} px`, async ({
    page,
    demoUrl,
  }) => {
    const login = {
      loginId: role === 'ss' ? 'station' : role,
      password: TEST_PASSWORD,
    };
    const {accessToken} = await ok(
      createApiClient(demoUrl).post('/auth/login', login),
    );
    const api = createApiClient(demoUrl, accessToken);
    await ok(api.patch('/me', {language}));
    const paths = await Promise.all(
      listScreenCases(role).map(screen => resolveScreenPath(api, screen)),
    );
    await page.setViewportSize({width, height: 800});
    await signIn(page, login);
    await expect(page.locator('html')).toHaveAttribute('lang', language);

    expect(await collectFaults(page, [...paths, 'unknown-path'])).toEqual([]);
  });
}

test('no signed-out screen has a fault in gu at 320 px', async ({page}) => {
  await page.setViewportSize({width: 320, height: 800});
  await page.goto('/app/');
  await page.getByRole('radio', {name: LANGUAGE_NAMES.gu}).click();

  expect(await collectFaults(page, ['', 'forgot-password'])).toEqual([]);
});

test('a filter chip that the URL selects is scrolled into view', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 800});
  await signIn(
    page,
    {loginId: 'ho', password: TEST_PASSWORD},
    'admin/users?role=ho',
  );

  await expect(page.getByRole('radio', {name: 'Head office'})).toBeInViewport();
});
