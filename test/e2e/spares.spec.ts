import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {confirmDialog} from './support/actions';
import {
  button,
  expect,
  field,
  signIn,
  signOut,
  test,
  text,
  tile,
} from './support/fixtures';

test('a spare order is submitted, approved, dispatched and received', async ({
  page,
  backend,
}) => {
  const [station, ho] = [
    await backend.createUser('ss'),
    await backend.createUser('ho'),
  ];
  await backend.createPart({name: 'Impeller', price: 500});
  await backend.createPart({name: 'Oil seal', price: 65});

  await signIn(page, station);
  await tile(page, 'Spare Orders').click();
  await button(page, 'New order').first().click();
  await button(page, 'Submit order').click();
  await expect(page.getByRole('alert')).toContainText('Add at least one part.');
  for (const name of ['Oil seal', 'Impeller']) {
    await button(page, 'Add part').click();
    await page.getByRole('searchbox').fill(name);
    await expect(button(page, /₹/)).toHaveCount(1);
    await button(page, /₹/).click();
  }
  await field(page, 'Quantity of Impeller').fill('3');
  await expect(text(page, '₹1,565')).toBeVisible();
  await button(page, 'Remove Oil seal').click();
  await button(page, 'Submit order').click();
  await expect(page.getByRole('heading', {name: 'SO-1001'})).toBeVisible();
  await signOut(page);

  await signIn(page, ho, 'spare-orders');
  await button(page, /SO-1001.*₹1,500.*Submitted.*3 × Impeller/).click();
  await button(page, 'Approve').click();
  await button(page, 'Dispatch order').click();
  await field(page, 'Docket number').fill('LR-4471');
  await button(page, 'Mark dispatched').click();
  await expect(text(page, 'Order SO-1001 dispatched')).toBeVisible();
  await signOut(page);

  await signIn(page, station, 'inbox');
  await button(page, /SO-1001/)
    .first()
    .click();
  await expect(text(page, 'LR-4471')).toBeVisible();
  await button(page, 'Mark received').click();
  await confirmDialog(page, 'Mark received');
  await expect(text(page, 'Order SO-1001 received')).toBeVisible();
  await page.goto('/app/spare-orders?status=received');
  await expect(button(page, /SO-1001.*Received/)).toBeVisible();
});

test("one tap fills an order with the job card's catalog parts", async ({
  page,
  backend,
}) => {
  const [station, ho] = [
    await backend.createUser('ss'),
    await backend.createUser('ho'),
  ];
  const part = await backend.createPart({name: 'Impeller'});
  const lines = [
    {partId: part.id, description: part.name, qty: 2, rate: 500},
    {description: 'Rewinding', qty: 1, rate: 900},
  ];
  const complaint = await createComplaintAt(backend, 'in_repair', {
    ho,
    station,
    jobCard: {lines},
  });
  await signIn(page, station, `complaints/${complaint.id}`);
  await button(page, 'Order spares').click();
  await button(page, 'Submit order').click();
  await expect(text(page, 'Order SO-1001 submitted')).toBeVisible();

  const {items} = await ok(station.get('/spare-orders'));
  expect(items).toMatchObject([
    {complaintId: complaint.id, lines: [{partId: part.id, qty: 2}]},
  ]);
});
