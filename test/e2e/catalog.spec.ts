import type {Locator} from '@playwright/test';
import {addDemoCatalog} from '../../dev/server/demo/catalog';
import {createImage} from '../support/images';
import {confirmDialog, pickFiles} from './support/actions';
import {waitForCachedCatalog} from './support/catalog';
import {
  button,
  expect,
  field,
  signIn,
  test,
  text,
  tile,
} from './support/fixtures';

/** The list's padding; cards are half this far apart. */
const MAX_GAP_PX = 16;

/** Returns the tallest vertical span of the viewport of `list` that no row covers. */
function measureLargestGap(list: Locator) {
  return list.evaluate(element => {
    const viewport = element.getBoundingClientRect();
    const rows = [...element.querySelectorAll('[role=button]')]
      .map(row => row.getBoundingClientRect())
      .filter(row => row.bottom > viewport.top && row.top < viewport.bottom)
      .sort((a, b) => a.top - b.top);
    const gapStarts = [viewport.top, ...rows.map(row => row.bottom)];
    const gapEnds = [...rows.map(row => row.top), viewport.bottom];
    return Math.max(...gapEnds.map((end, index) => end - gapStarts[index]));
  });
}

test('acceptance 10: "impeller" pages through 12,000 parts and scrolls without blank gaps', async ({
  page,
  backend,
}) => {
  await addDemoCatalog(backend.db);
  await signIn(page, await backend.createUser('mechanic'));
  await tile(page, 'Catalog').click();
  await page.getByRole('radio', {name: 'Parts'}).click();
  await page.getByRole('searchbox').pressSequentially('impeller');

  const list = page.getByTestId('record-list').filter({visible: true});
  const rows = list.getByRole('button');
  await expect(rows.first()).toContainText('Impeller');
  const getScrollHeight = () => list.evaluate(element => element.scrollHeight);
  const initialHeight = await getScrollHeight();

  const seenRows = new Set<string>();
  while (seenRows.size < 150) {
    await list.evaluate(element => element.scrollBy(0, element.clientHeight));
    await expect
      .poll(() => measureLargestGap(list))
      .toBeLessThanOrEqual(MAX_GAP_PX);
    const mountedRows = await rows.allInnerTexts();
    expect(mountedRows.length).toBeLessThan(100);
    mountedRows.forEach(row => seenRows.add(row));
  }
  expect([...seenRows].filter(row => !row.includes('Impeller'))).toEqual([]);
  expect(await getScrollHeight()).toBeGreaterThan(initialHeight);
});

test('search, filters and details work offline for items never opened', async ({
  page,
  context,
  backend,
}) => {
  const v4 = await backend.createModel({
    name: 'V4 Borewell 1',
    hp: 1,
    specs: {Head: '50 m'},
    warrantyMonths: 24,
  });
  const v6 = await backend.createModel();
  await backend.createPart({
    name: 'Impeller, V4',
    price: 240,
    modelIds: [v4.id],
  });
  await backend.createPart({name: 'Impeller, V6', modelIds: [v6.id]});
  await backend.createPart({name: 'Oil seal', modelIds: [v4.id]});
  await signIn(page, await backend.createUser('mechanic'));
  await waitForCachedCatalog(page);
  await context.setOffline(true);

  await tile(page, 'Catalog').click();
  await page.getByRole('radio', {name: 'Parts'}).click();
  await page.getByRole('searchbox').fill('impeler');
  await button(page, 'HP').click();
  await button(page, '1 HP').click();
  await expect(button(page, /₹/)).toHaveText([/Impeller, V4.*₹240/]);

  await button(page, /Impeller, V4/).click();
  await button(page, /V4 Borewell 1/).click();
  await expect(text(page, '24 months')).toBeVisible();
  await expect(text(page, '50 m')).toBeVisible();
  await expect(button(page, /Oil seal/)).toBeVisible();
});

test("head office edits a model's specs and picture", async ({
  page,
  backend,
}) => {
  const model = await backend.createModel({specs: {Head: '90 m'}});
  await signIn(page, await backend.createUser('ho'), `models/${model.id}`);
  await button(page, 'Edit').click();
  await pickFiles(page, 'Add photo', {
    name: 'pump.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
  await button(page, 'Add').click();
  await field(page, 'Specification 2').fill('Head');
  await field(page, 'Value 2').fill('50 mm');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(
    'Another specification has this name.',
  );

  await field(page, 'Specification 2').fill('Outlet');
  await button(page, 'Save').click();
  await expect(text(page, 'Outlet')).toBeVisible();
  await expect(page.getByRole('img', {name: model.name})).toBeAttached();
});

test("head office edits a part's price and models", async ({page, backend}) => {
  const [oldModel, newModel] = [
    await backend.createModel(),
    await backend.createModel({name: 'Monoblock 2'}),
  ];
  const part = await backend.createPart({modelIds: [oldModel.id]});
  await signIn(page, await backend.createUser('ho'), `parts/${part.id}`);
  await button(page, 'Edit').click();
  await field(page, 'List price').fill('1,250.50');
  await button(page, oldModel.code).click();
  await button(page, 'Add model').click();
  await button(page, /Monoblock 2/).click();
  await button(page, 'Save').click();
  await expect(text(page, '₹1,250.50')).toBeVisible();
  await expect(button(page, / HP$/)).toHaveText([new RegExp(newModel.code)]);
});

test('head office retires a part', async ({page, backend}) => {
  const part = await backend.createPart();
  await signIn(page, await backend.createUser('ho'), `parts/${part.id}`);
  await button(page, 'Retire part').click();
  await confirmDialog(page, 'Retire part');
  await expect(text(page, 'This part is retired')).toBeVisible();
});
