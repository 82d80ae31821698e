import type {Page} from '@playwright/test';
import {
  createDealerWithPump,
  createRegisteredPump,
  createTestAmc,
  createTestSale,
  createTestWarranty,
} from '../support/pumpRecords';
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

test.use({viewport: DESKTOP});

async function fillCorrection(
  page: Page,
  title: string,
  values: Record<string, string>,
) {
  await button(page, 'Correct a record').click();
  await button(page, new RegExp(`^${title}`)).click();
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

async function confirmCorrection(page: Page, title: string) {
  await button(page, title).click();
  await confirmDialog(page, title);
}

function getLastHistoryEntry(page: Page) {
  return page.getByRole('listitem').last();
}

test('each sale correction appears in the history with its reason', async ({
  page,
  backend,
}) => {
  const {serial} = await createDealerWithPump(backend);
  await createTestWarranty(await backend.createUser('customer'), serial);
  await signIn(page, await backend.createUser('ho'), `pump/${serial}`);

  await fillCorrection(page, 'Add missed sale', {
    'Invoice number': 'AM/1',
    Reason: 'Bill seen',
  });
  await button(page, 'Save').click();
  await expect(getLastHistoryEntry(page)).toContainText(
    /Missed sale added.*Bill seen/,
  );

  await fillCorrection(page, 'Edit sale', {
    'Invoice number': 'AM/2',
    Reason: 'Typing error',
  });
  await button(page, 'Save').click();
  await expect(getLastHistoryEntry(page)).toContainText(
    /from AM\/1 to AM\/2.*Typing error/,
  );

  await fillCorrection(page, 'Reverse sale', {Reason: 'Pump returned'});
  await confirmCorrection(page, 'Reverse sale');
  await expect(page.getByRole('list')).toContainText(
    /Sale reversed.*Pump returned.*Warranty voided/,
  );
});

test('each cover correction appears in the history with its reason', async ({
  page,
  backend,
}) => {
  const {dealer, customer, serial} = await createRegisteredPump(backend);
  const newPump = await backend.createPump();
  const ho = await backend.createUser('ho');
  await createTestAmc(ho, dealer, serial, customer);
  await signIn(page, ho, `pump/${serial}`);

  await fillCorrection(page, 'Change warranty', {
    'Install location': 'Jetpur',
    Reason: 'New borewell',
  });
  await button(page, 'Save').click();
  await expect(getLastHistoryEntry(page)).toContainText(
    /to Jetpur.*New borewell/,
  );

  await fillCorrection(page, 'Cancel AMC', {Reason: 'Refunded'});
  await confirmCorrection(page, 'Cancel AMC');
  await expect(getLastHistoryEntry(page)).toContainText(
    /AMC cancelled.*Refunded/,
  );

  await fillCorrection(page, 'Transfer warranty', {
    'Customer mobile': '9000000012',
    'Customer name': 'Narmada Dairy',
    'Install location': 'Morbi',
    Reason: 'Farm sold',
  });
  await confirmCorrection(page, 'Transfer warranty');
  await expect(getLastHistoryEntry(page)).toContainText(
    /Warranty transferred.*Farm sold/,
  );

  await fillCorrection(page, 'Replace pump', {
    'New pump’s serial number': newPump.serial,
    Reason: 'Beyond repair',
  });
  await confirmCorrection(page, 'Replace pump');
  await button(page, 'View pump').click();
  await expect(getLastHistoryEntry(page)).toContainText(
    /Given as a replacement.*Beyond repair/,
  );
  await expect(text(page, 'Narmada Dairy')).toBeVisible();

  await fillCorrection(page, 'Void warranty', {Reason: 'False bill'});
  await confirmCorrection(page, 'Void warranty');
  await expect(getLastHistoryEntry(page)).toContainText(
    /Warranty voided.*False bill/,
  );
});

test('a flagged sale leaves To check once it is marked checked', async ({
  page,
  backend,
}) => {
  const {serial} = await backend.createPump();
  await createTestSale(await backend.createUser('dealer'), serial);
  await signIn(page, await backend.createUser('ho'), 'approvals?queue=flags');
  const flagCard = button(page, /not in this partner’s stock/);
  await expect(flagCard).toContainText(serial);

  await button(page, 'Mark checked').click();

  await expect(flagCard).toBeHidden();
});
