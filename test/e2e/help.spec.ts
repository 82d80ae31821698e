import {button, expect, signIn, tab, test, text} from './support/fixtures';

test("Help shows the contacts and the role's guides offline", async ({
  page,
  context,
  backend,
}) => {
  const branch = await backend.createBranch({name: 'Morbi'});
  const contactsResponse = page.waitForResponse('**/help/contacts');
  await signIn(
    page,
    await backend.createUser('mechanic', {branchId: branch.id}),
  );
  await (await contactsResponse).finished();
  await context.setOffline(true);

  await tab(page, 'Profile').click();
  await button(page, 'Help').click();
  await expect(button(page, 'Call Morbi')).toBeVisible();
  await expect(text(page, /^Head office$/)).toBeVisible();
  await expect(button(page, 'Issue a login')).toHaveCount(0);
  await button(page, 'Record a sale').click();
  await expect(text(page, 'then tap “Save sale”.')).toBeVisible();
});
