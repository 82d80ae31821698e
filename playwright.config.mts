import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: {width: 390, height: 800},
    // Skips the precache download. A spec that reloads offline sets 'allow'.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
