import {createApiClient, ok, refused} from '../support/caller';
import {createTestWarranty} from '../support/pumpRecords';
import {confirmDialog} from './support/actions';
import {
  button,
  DESKTOP,
  expect,
  field,
  signIn,
  test,
  text,
} from './support/fixtures';

test('a mechanic created with a generated password signs in attached to their dealer', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer', {name: 'Ambika Machinery'});
  await signIn(page, await backend.createUser('ho'), 'admin/users');
  await page.getByRole('radio', {name: 'Mechanic'}).click();
  await button(page, 'Add user').first().click();
  await field(page, 'Name').fill('Gondal Rewinding');
  await field(page, 'Mobile').fill('+91 98250 12345');
  await button(page, /^Dealer/).click();
  await page.getByRole('dialog').getByText(dealer.name).click();
  await field(page, 'Login ID').fill('Gondal1');
  await button(page, 'Generate password').click();
  await expect(field(page, 'Password')).toHaveValue(/^\w{4}-\w{4}-\w{4}$/);
  const password = await field(page, 'Password').inputValue();
  await button(page, 'Create user').click();

  await expect(text(page, password)).toBeVisible();
  await button(page, 'Done').click();
  await expect(text(page, 'Gondal Rewinding')).toBeVisible();
  await expect(page.getByText(password)).toHaveCount(0);
  const {profile} = await ok(
    backend.anonymous.post('/auth/login', {loginId: 'gondal1', password}),
  );
  expect(profile).toMatchObject({role: 'mechanic', dealerId: dealer.id});
});

test('head office deactivates, reactivates and resets a login', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer', {name: 'Ambika Machinery'});
  const signInAsDealer = (password: string) =>
    backend.anonymous.post('/auth/login', {loginId: dealer.loginId, password});
  await page.setViewportSize(DESKTOP);
  await signIn(page, await backend.createUser('ho'), 'admin/users');
  await page.getByRole('searchbox').fill(dealer.mobile);
  await expect(button(page, /Head office/)).toHaveCount(0);
  await text(page, dealer.name).click();

  await button(page, 'Deactivate').click();
  await confirmDialog(page, 'Deactivate');
  await expect(text(page, 'Account deactivated')).toBeVisible();
  await refused(signInAsDealer(dealer.password), 403, 'account_disabled');

  await button(page, 'Reactivate').click();
  await button(page, 'Reset password').click();
  await field(page, 'Password').fill('second password');
  await confirmDialog(page, 'Save');
  await expect(text(page, 'It will not be shown again')).toBeVisible();
  await ok(signInAsDealer('second password'));
});

test('a customer entered by a dealer sees their pump after getting a login', async ({
  page,
  backend,
}) => {
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  await createTestWarranty(dealer, serial, {
    customerName: 'Sample Customer',
    customerMobile: '9876504321',
  });
  await signIn(
    page,
    await backend.createUser('ho'),
    'admin/users?role=customer',
  );
  await text(page, 'No login').click();
  await button(page, 'Issue login').click();
  await field(page, 'Password').fill('first password');
  await confirmDialog(page, 'Save');
  await button(page, 'Done').click();

  const {accessToken} = await ok(
    backend.anonymous.post('/auth/login', {
      loginId: '9876504321',
      password: 'first password',
    }),
  );
  const {items} = await ok(
    createApiClient(backend.url, accessToken).get('/warranties'),
  );
  expect(items).toMatchObject([{serial}]);
});

test('an edit appears in the change log with its old and new values', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  const dealer = await backend.createUser('dealer');
  await signIn(page, ho, `admin/users/${dealer.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Mobile').fill('9825012345');
  await page.getByRole('radio', {name: 'ગુજરાતી'}).click();
  await button(page, 'Save').click();
  await button(page, 'Change log').click();

  await expect(text(page, `Changed by ${ho.name}`)).toBeVisible();
  await expect(page.getByRole('main')).toContainText(
    new RegExp(`Mobile${dealer.mobile}.9825012345LanguageEnglish.ગુજરાતી`),
  );
});
