import type {Page} from '@playwright/test';
import type {TestBackend} from '../support/testBackend';
import {button, DESKTOP, expect, signIn, tab, test} from './support/fixtures';

const BRANCH_NAMES = Array.from(
  {length: 45},
  (_, index) => `Area ${index + 10}`,
);

test.use({viewport: DESKTOP});

const getBranchRow = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}`));

async function openBranchList(page: Page, backend: TestBackend) {
  await Promise.all(BRANCH_NAMES.map(name => backend.createBranch({name})));
  await signIn(page, await backend.createUser('ho'), 'admin/branches');
}

test('Tab visits recycled list rows in order', async ({page, backend}) => {
  await openBranchList(page, backend);
  await page.getByRole('searchbox').focus();

  for (const name of BRANCH_NAMES) {
    await getBranchRow(page, name).waitFor();
    await page.keyboard.press('Tab');
    await expect(getBranchRow(page, name)).toBeFocused();
  }
});

test('Back refocuses the row that Enter opened', async ({page, backend}) => {
  await openBranchList(page, backend);
  await getBranchRow(page, 'Area 12').press('Enter');
  await expect(page).toHaveTitle('Edit branch · PumpSetu');
  await page.goBack();

  await expect(getBranchRow(page, 'Area 12')).toBeFocused();
});

test("Back hides a tab's open sheet", async ({page, backend}) => {
  await signIn(page, await backend.createUser('ho'));
  await tab(page, 'Complaints').click();
  await button(page, 'Status').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();

  await expect(button(page, 'Close')).toBeHidden();
});
