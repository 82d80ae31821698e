import type {Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {fromRoot} from '../../../server/src/paths';
import {startBuiltServer} from '../../support/builtServer';
import {throwawayDatabase} from '../../support/database';
import {chooseFile} from './actions';
import {button, expect, field, text} from './fixtures';

export function buildLogin(loginId: string, name: string, mobile: string) {
  return {loginId, name, mobile, password: randomUUID()};
}

type Login = ReturnType<typeof buildLogin>;

/** Starts the production build on a database that holds only what `admin:create` wrote. */
export async function startEmptyInstallation({
  loginId,
  name,
  mobile,
  password,
}: Login) {
  const database = await throwawayDatabase();
  execFileSync(
    process.execPath,
    [
      fromRoot('dist/server/createAdmin.mjs'),
      `--login-id=${loginId}`,
      `--name=${name}`,
      `--mobile=${mobile}`,
    ],
    {env: {...process.env, DATABASE_URL: database.url}, input: `${password}\n`},
  );
  const server = await startBuiltServer(database.url);
  return {
    url: server.url,
    async stop() {
      await server.stop('SIGKILL');
      await database.drop();
    },
  };
}

export async function openAdminScreen(page: Page, name: string) {
  await page.goto('/app/admin');
  await button(page, name).click();
}

export async function createUserOnScreen(
  page: Page,
  roleLabel: string,
  login: Login,
) {
  await openAdminScreen(page, 'Users');
  await page.getByRole('radio', {name: roleLabel}).click();
  await button(page, 'Add user').first().click();
  await field(page, 'Name').fill(login.name);
  await field(page, 'Mobile').fill(login.mobile);
  await field(page, 'Login ID').fill(login.loginId);
  await field(page, 'Password').fill(login.password);
  await button(page, 'Create user').click();
  await button(page, 'Done').click();
}

export async function importCsvOnScreen(
  page: Page,
  kindLabel: string,
  lines: string[],
) {
  await openAdminScreen(page, 'Import');
  await page.getByRole('radio', {name: kindLabel}).click();
  await chooseFile(page, `${kindLabel}.csv`, lines.join('\r\n'));
  await button(page, /^Import \d+ rows?$/).click();
  await expect(text(page, 'Import complete')).toBeVisible();
}
