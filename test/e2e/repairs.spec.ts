import type {Page} from '@playwright/test';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {createImage} from '../support/images';
import {createTestWarranty} from '../support/pumpRecords';
import type {TestBackend} from '../support/testBackend';
import {addPhoto, confirmDialog} from './support/actions';
import {
  button,
  expect,
  field,
  signIn,
  signOut,
  test,
  text,
} from './support/fixtures';

async function createUsers(backend: TestBackend) {
  return {
    ho: await backend.createUser('ho'),
    station: await backend.createUser('ss'),
    raiser: await backend.createUser('customer'),
  };
}

async function rejectFirstRecord(page: Page, remark: string) {
  await button(page, /^C-10001/).click();
  await button(page, 'Reject').click();
  await expect(text(page, 'Write the reason first.')).toBeVisible();
  await field(page, 'Remark').fill(remark);
  await button(page, 'Reject').click();
  await expect(text(page, 'Nothing is waiting here')).toBeVisible();
}

test('a customer raises a complaint in three taps from Home', async ({
  page,
  backend,
}) => {
  const customer = await backend.createUser('customer');
  const {serial} = await backend.createPump();
  await createTestWarranty(customer, serial, {location: 'Survey 7, Morbi'});
  await signIn(page, customer);

  await button(page, /^Raise complaint/i).click();
  await page.getByRole('radio', {name: 'Leakage'}).click();
  await button(page, 'Send complaint').click();

  await expect(text(page, 'We have your complaint')).toBeVisible();
  const {items} = await ok(customer.get('/complaints'));
  expect(await ok(customer.get(`/complaints/${items[0].id}`))).toMatchObject({
    description: 'The pump leaks.',
    contact: customer.mobile,
    address: 'Survey 7, Morbi',
  });
});

test('a customer cancels an open complaint that the form warns about', async ({
  page,
  backend,
}) => {
  const users = await createUsers(backend);
  const {serial, number} = await createComplaintAt(backend, 'open', users);
  await signIn(page, users.raiser, `complaints/new?serial=${serial}`);

  await button(page, `See ${number}`).click();
  await button(page, 'Cancel complaint').click();
  await confirmDialog(page, 'Cancel complaint');

  await expect(text(page, 'This complaint was cancelled')).toBeVisible();
  await expect(button(page, 'Cancel complaint')).toBeHidden();
});

test('a customer rates a closed repair', async ({page, backend}) => {
  const users = await createUsers(backend);
  const {id} = await createComplaintAt(backend, 'closed', users);
  await signIn(page, users.raiser, `complaints/${id}`);

  await page.getByRole('radio', {name: '4 of 5 stars'}).click();

  await expect(page.getByRole('radio', {name: '4 of 5 stars'})).toBeChecked();
  expect((await ok(users.ho.get(`/complaints/${id}`))).rating).toBe(4);
});

test('an unsaved job card survives a reload, photo included', async ({
  page,
  backend,
}) => {
  const users = await createUsers(backend);
  await backend.createPart({name: 'Impeller', price: 500});
  const {id} = await createComplaintAt(backend, 'accepted', users);
  await signIn(page, users.station, `complaints/${id}/job-card`);
  await field(page, 'Inspection notes').fill('Sand in the bowl');
  await button(page, 'Add other item').click();
  await button(page, 'Add part').click();
  await button(page, /^Impeller/).click();
  await button(page, 'Remove Item').click();
  await button(page, 'One more').click();
  await addPhoto(page, await createImage().jpeg().toBuffer());
  await expect(button(page, 'Photo 1 of 1').locator('img')).toBeAttached();

  await page.reload();
  await expect(text(page, 'Your unsaved changes were kept')).toBeVisible();
  await button(page, 'Save').click();

  await expect(text(page, 'Job card saved')).toBeVisible();
  const {jobCard} = await ok(users.station.get(`/complaints/${id}`));
  expect(jobCard).toMatchObject({notes: 'Sand in the bowl', total: 1000});
  expect(jobCard.photoUrls).toHaveLength(1);
});

test('a station corrects and resubmits a rejected estimate', async ({
  page,
  backend,
}) => {
  const users = await createUsers(backend);
  await createComplaintAt(backend, 'estimate_pending', users);
  await signIn(page, users.ho, 'approvals');
  await rejectFirstRecord(page, 'Labour is too high');
  await signOut(page);

  await signIn(page, users.station, 'work-queue');
  await button(page, 'Open job card').click();
  await expect(
    text(page, 'Head office says: Labour is too high'),
  ).toBeVisible();
  await field(page, 'Labour').fill('200');
  await button(page, 'Submit estimate').click();
  await confirmDialog(page, 'Submit');

  await expect(text(page, 'Estimate pending')).toBeVisible();
  const {items} = await ok(
    users.ho.get('/approvals/complaints?queue=estimates'),
  );
  expect(items).toMatchObject([{total: 1200}]);
});

test('a station corrects and resubmits a rejected invoice', async ({
  page,
  backend,
}) => {
  const users = await createUsers(backend);
  await createComplaintAt(backend, 'invoice_pending', users);
  await signIn(page, users.ho, 'approvals?queue=invoices');
  await rejectFirstRecord(page, 'Apply the agreed discount');
  await signOut(page);

  await signIn(page, users.station, 'work-queue');
  await button(page, 'Correct invoice').click();
  await expect(
    text(page, 'Head office says: Apply the agreed discount'),
  ).toBeVisible();
  await button(page, 'Change amount').click();
  await field(page, 'Amount before GST').fill('1100');
  await button(page, 'Save').click();
  await expect(text(page, '−₹200')).toBeVisible();
  await button(page, 'Submit invoice').click();
  await confirmDialog(page, 'Submit');

  await expect(text(page, 'Awaiting approval')).toBeVisible();
  const {items} = await ok(
    users.ho.get('/approvals/complaints?queue=invoices'),
  );
  expect(items).toMatchObject([{total: 1100}]);
});

test("a pump's details open the station's job", async ({page, backend}) => {
  const users = await createUsers(backend);
  const {serial, number} = await createComplaintAt(backend, 'assigned', users);
  await signIn(page, users.station, `pump/${serial}`);

  await button(page, `Open job ${number}`).click();

  await expect(button(page, 'Accept')).toBeVisible();
});
