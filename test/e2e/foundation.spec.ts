import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  signOut,
  tab,
  test,
  text,
  tile,
} from './support/fixtures';

test('a wrong password is refused, and a language picked at sign-in is kept', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  await page.goto('/');
  await field(page, 'Login ID').fill(dealer.loginId!.toUpperCase());
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Invalid login')).toBeVisible();

  await field(page, 'Password').fill(dealer.password);
  await page.getByRole('radio', {name: 'ગુજરાતી'}).click();
  await button(page, 'સાઇન ઇન કરો').click();
  await expect(tile(page, 'વોરંટી')).toBeVisible();
  expect((await dealer.get('/me')).body.language).toBe('gu');

  await page.reload();
  await expect(tile(page, 'વોરંટી')).toBeVisible();
});

test('a form shows errors beside their fields, keeps its text and asks before discarding it', async ({
  page,
  backend,
}) => {
  await backend.createBranch({name: 'Rajkot'});
  await signIn(page, await backend.createUser('ho'), 'admin/branches');
  await button(page, 'Add branch').click();
  await field(page, 'Name').fill('rajkot');
  await field(page, 'Phone').fill('12');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter a phone number/,
    /This is needed/,
  ]);

  await field(page, 'Phone').fill('૦૨૮૨૨ ૨૦૦૦૦૦');
  await field(page, 'Address').fill('Sanala Road');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /A branch with this name exists/,
  ]);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await field(page, 'Name').fill('Morbi');
  await button(page, 'Save').dblclick();
  await expect(button(page, /Morbi.*02822 200000/)).toHaveCount(1);
  await expect(page).toHaveURL(/\/app\/admin\/branches$/);
});

test('screens have addresses that survive reload and Back, and follow the role', async ({
  page,
  backend,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, await backend.createUser('ho'));
  await tab(page, 'Admin').click();
  await button(page, 'Company settings').click();
  await expect(page).toHaveURL(/\/app\/admin\/settings$/);
  await page.reload();
  await expect(field(page, 'GST rate (%)')).toHaveValue('18');
  await page.goBack();
  await expect(button(page, 'Branches')).toBeVisible();
  await tab(page, 'Home').click();
  await tile(page, 'Admin').click();
  await page.goBack();
  await expect(tile(page, 'Admin')).toBeVisible();

  await signOut(page);
  await expect(page).toHaveURL(/\/app\/?$/);
  await signIn(page, await backend.createUser('dealer'), 'admin/settings');
  await expect(text(page, 'Not allowed')).toBeVisible();
});
