import {ok} from '../support/caller';
import {confirmDialog} from './support/actions';
import {
  button,
  expect,
  field,
  signIn,
  tab,
  test,
  tile,
} from './support/fixtures';

test('acceptance 12: Gujarati changes the labels and news titles, and an untranslated post stays in English', async ({
  page,
  backend,
}) => {
  const ho = await backend.createUser('ho');
  for (const [title, body] of [
    [{en: 'New cable joint kit'}, {en: 'Use kit CJ-204.'}],
    [{en: 'Office closed', gu: 'ઑફિસ બંધ રહેશે'}, {en: 'We reopen on Monday.'}],
    [
      {en: 'Rabi bonus', gu: 'રવી બોનસ'},
      {en: 'Every sale counts.', gu: 'દરેક વેચાણ ગણાશે.'},
    ],
  ]) {
    await ok(ho.post('/news', {type: 'announcement', title, body}));
  }
  await signIn(page, await backend.createUser('dealer'));
  const posts = page.getByTestId('news-feed').getByRole('button');
  await expect(posts).toHaveText([
    /Rabi bonus/,
    /Office closed/,
    /New cable joint kit/,
  ]);

  await tab(page, 'Profile').click();
  await page.getByRole('radio', {name: 'ગુજરાતી'}).click();
  await tab(page, 'હોમ').click();
  await expect(tile(page, 'વોરંટી')).toBeVisible();
  await expect(posts).toHaveText([
    /જાહેરાત.*રવી બોનસ.*દરેક વેચાણ ગણાશે/,
    /ઑફિસ બંધ રહેશે.*We reopen on Monday/,
    /New cable joint kit.*Use kit CJ-204/,
  ]);
});

test('head office previews, publishes, edits, pins and withdraws a post', async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.createUser('ho'), 'admin/news');
  await button(page, 'Write post').first().click();
  await field(page, 'Title in English').fill('Rabi bonus');
  await field(page, 'Text in English').fill('Every sale counts.');
  await field(page, 'Title in Hindi').fill('रबी बोनस');
  await page.getByRole('checkbox', {name: 'Customer'}).click();

  await button(page, 'Preview').click();
  await page.getByRole('radio', {name: 'हिन्दी'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    /रबी बोनस.*Every sale counts/,
  );
  await button(page, 'Close').click();
  await button(page, 'Publish').click();

  await button(page, /Every sale counts. Dealer, Mechanic.*Published/).click();
  await button(page, 'Edit').click();
  await field(page, 'Title in English').fill('Kharif bonus');
  await button(page, 'Save').click();
  await button(page, 'Pin to the top').click();
  await expect(button(page, 'Unpin')).toBeVisible();
  await button(page, 'Withdraw').click();
  await confirmDialog(page, 'Withdraw');
  await expect(button(page, 'Publish again')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Pinned.*Kharif bonus.*Withdrawn/)).toBeVisible();
});

test('a post in the feed opens offline', async ({page, context, backend}) => {
  const ho = await backend.createUser('ho');
  await ok(
    ho.post('/news', {
      type: 'bulletin',
      title: {en: 'Cable joints'},
      body: {en: 'Use kit CJ-204.'},
    }),
  );
  const prefetchResponse = page.waitForResponse(/\/news\?page=1$/);
  await signIn(page, await backend.createUser('mechanic'));
  await (await prefetchResponse).finished();
  await context.setOffline(true);
  await button(page, /Cable joints/).click();
  await expect(page.getByRole('heading', {name: 'Cable joints'})).toBeVisible();
});
