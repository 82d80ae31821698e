import {ok} from '../support/caller';
import {createComplaintAt, listIds} from '../support/complaints';
import type {World} from '../support/world';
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

async function createStaff(world: World) {
  return {ho: await world.user('ho'), station: await world.user('ss')};
}

test('ten key presses approve ten estimates, oldest first', async ({
  page,
  world,
}) => {
  const staff = await createStaff(world);
  const numbers: string[] = [];
  for (let index = 0; index < 10; index++) {
    const complaint = await createComplaintAt(world, 'estimate_pending', staff);
    numbers.push(complaint.number);
  }

  await signIn(page, staff.ho, 'approvals');
  for (const number of numbers) {
    await expect(text(page, `${number} · No water`)).toBeVisible();
    await expect(button(page, 'Approve and open next')).toBeEnabled();
    await page.keyboard.press('a');
  }

  await expect(text(page, 'Nothing is waiting here')).toBeVisible();
  expect(await listIds(staff.ho, '/complaints?status=in_repair')).toHaveLength(
    10,
  );
});

test('a decision on an estimate that was decided concurrently shows an error', async ({
  page,
  world,
}) => {
  const staff = await createStaff(world);
  const {jobCard} = await createComplaintAt(world, 'estimate_pending', staff);
  await signIn(page, await world.user('ho'), 'approvals');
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
  world,
}) => {
  const staff = await createStaff(world);
  await createComplaintAt(world, 'invoice_pending', staff);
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
  world,
}) => {
  const staff = await createStaff(world);
  await world.user('ss', {
    name: 'Anand Pump Care',
    branchId: (await world.branch()).id,
  });
  const {id} = await createComplaintAt(world, 'open', staff);
  await signIn(page, staff.ho, 'approvals');

  await button(page, 'Next: To assign 1').click();
  await button(page, `Assign to ${staff.station.name}`).click();

  await expect(page.getByRole('radio', {name: 'To assign 0'})).toBeVisible();
  expect(await listIds(staff.station, '/work-queue')).toEqual([id]);
});
