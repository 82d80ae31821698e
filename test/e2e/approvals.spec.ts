import {ok} from '../support/caller';
import {createComplaintAt, listIds} from '../support/complaints';
import {createTestAmcPlan, createTestContract} from '../support/partnerRecords';
import type {TestBackend} from '../support/testBackend';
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

async function createStaff(backend: TestBackend) {
  return {
    ho: await backend.createUser('ho'),
    station: await backend.createUser('ss'),
  };
}

test('ten key presses approve ten estimates, oldest first', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  const numbers: string[] = [];
  for (let index = 0; index < 10; index++) {
    const complaint = await createComplaintAt(
      backend,
      'estimate_pending',
      staff,
    );
    numbers.push(complaint.number);
  }

  await signIn(page, staff.ho, 'approvals');
  for (const number of numbers) {
    await expect(text(page, `${number} · No water`)).toBeVisible();
    await page.keyboard.press('a');
  }

  await expect(text(page, 'Nothing is waiting here')).toBeVisible();
  expect(await listIds(staff.ho, '/complaints?status=in_repair')).toHaveLength(
    10,
  );
});

test('a decision on an estimate that was decided concurrently shows an error', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  const {jobCard} = await createComplaintAt(backend, 'estimate_pending', staff);
  await signIn(page, await backend.createUser('ho'), 'approvals');
  await field(page, 'Remark').fill('Too high');
  await ok(
    staff.ho.post(`/job-cards/${jobCard.id}/approve`, {
      revision: jobCard.revision,
    }),
  );

  await button(page, 'Reject').click();

  await expect(
    text(page, 'Someone else may have just decided it'),
  ).toBeVisible();
  await expect(text(page, 'Nothing is waiting here')).toBeVisible();
});

test('approving an invoice from the keyboard asks for confirmation', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  await createComplaintAt(backend, 'invoice_pending', staff);
  await signIn(page, staff.ho, 'approvals?queue=invoices');
  await expect(button(page, 'Approve and open next')).toBeEnabled();

  await page.keyboard.press('a');
  await expect(text(page, 'Approve this invoice of ₹1,300?')).toBeVisible();
  await expect(button(page, 'Approve')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(
    text(page, /Invoice S001\/\d\d-\d\d\/00001 approved/),
  ).toBeVisible();
});

test('assignment preselects a station of the same branch', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  await backend.createUser('ss', {
    name: 'Anand Pump Care',
    branchId: (await backend.createBranch()).id,
  });
  const {id} = await createComplaintAt(backend, 'open', staff);
  await signIn(page, staff.ho, 'approvals');

  await button(page, 'Next: To assign 1').click();
  await button(page, `Assign to ${staff.station.name}`).click();

  await expect(page.getByRole('radio', {name: 'To assign 0'})).toBeVisible();
  expect(await listIds(staff.station, '/work-queue')).toEqual([id]);
});

test('the keys 2 and N open the second record of the second queue', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  const first = await createComplaintAt(backend, 'open', staff);
  const second = await createComplaintAt(backend, 'open', staff);
  await signIn(page, staff.ho, 'approvals');

  await page.keyboard.press('2');
  await expect(text(page, `${first.number} · No water`)).toBeVisible();
  await page.keyboard.press('n');

  await expect(text(page, `${second.number} · No water`)).toBeVisible();
});

test('on a phone, Approve is in the viewport for a long estimate', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  const lines = Array(12).fill({description: 'Rewinding', qty: 1, rate: 900});
  await createComplaintAt(backend, 'estimate_pending', {
    ...staff,
    jobCard: {lines},
  });
  await page.setViewportSize({width: 320, height: 640});

  await signIn(page, staff.ho, 'approvals/estimates');

  await expect(button(page, 'Approve')).toBeInViewport({ratio: 1});
});

test("an invoice to head office warns that it lacks the company's GSTIN", async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  const plan = await createTestAmcPlan(staff.ho);
  const {serial} = await createTestContract(backend, staff.station, plan.id);
  const {invoice} = await createComplaintAt(backend, 'invoice_pending', {
    ...staff,
    input: {serial},
  });
  await signIn(page, staff.ho, `invoices/${invoice.id}`);

  await button(page, 'Review invoice').click();

  await expect(
    text(page, 'lacks your company’s GSTIN or address'),
  ).toBeVisible();
});

test('opening a queue refreshes the counts', async ({page, backend}) => {
  const staff = await createStaff(backend);
  await signIn(page, staff.ho, 'approvals');
  await expect(page.getByRole('radio', {name: 'To assign 0'})).toBeVisible();
  await createComplaintAt(backend, 'open', staff);

  await page.getByRole('radio', {name: 'To assign'}).click();

  await expect(page.getByRole('radio', {name: 'To assign 1'})).toBeVisible();
});

test('an empty queue shows a new estimate without user input', async ({
  page,
  backend,
}) => {
  const staff = await createStaff(backend);
  await page.clock.install();
  await signIn(page, staff.ho, 'approvals');
  await expect(text(page, 'Nothing is waiting here')).toBeVisible();

  const {number} = await createComplaintAt(backend, 'estimate_pending', staff);
  await page.clock.fastForward(30_000);

  await expect(text(page, `${number} · No water`)).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Estimates 1'})).toBeVisible();
});
