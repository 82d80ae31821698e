import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildSaleInput,
  buildWarrantyInput,
  createDealerWithPump,
  createRegisteredPump,
  createTestAmc,
  createTestRewardRules,
  createTestWarranty,
  getPump,
  listHistory,
  listPoints,
  listSerials,
  toOwnerInput,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
await createTestRewardRules(ho);
const reason = 'Confirmed by phone';

function changeWarranty(id: string, changes: object) {
  return ho.patch(`/warranties/${id}`, {...changes, reason});
}

function voidWarranty(id: string) {
  return ho.post(`/warranties/${id}/void`, {reason});
}

function transferWarranty(id: string, newOwner: TestUser) {
  return ho.post(`/warranties/${id}/transfer`, {
    ...toOwnerInput(newOwner),
    location: 'Jetpur',
    reason,
  });
}

function replacePump(serial: string, newSerial: string) {
  return ho.post(`/serials/${serial}/replace`, {newSerial, reason});
}

async function createReplacedPump() {
  const pump = await createRegisteredPump(server);
  const contract = await createTestAmc(
    ho,
    pump.dealer,
    pump.serial,
    pump.customer,
  );
  const newPump = await ok(
    replacePump(pump.serial, (await server.createPump()).serial),
  );
  return {...pump, contract, newPump};
}

test('an omitted endDate follows a changed startDate', async () => {
  const {warranty} = await createRegisteredPump(server);
  const {endDate} = await ok(
    changeWarranty(warranty.id, {startDate: '2026-06-15'}),
  );
  assert.equal(endDate, '2027-06-15');
});

test('a changed location keeps an extended endDate', async () => {
  const {warranty} = await createRegisteredPump(server);
  await ok(changeWarranty(warranty.id, {endDate: '2029-01-01'}));
  const {endDate} = await ok(changeWarranty(warranty.id, {location: 'Jetpur'}));
  assert.equal(endDate, '2029-01-01');
});

test('endDate cannot precede startDate', async () => {
  const {warranty} = await createRegisteredPump(server);
  await refused(
    changeWarranty(warranty.id, {endDate: '2024-02-29'}),
    422,
    'warranty_ends_before_start',
  );
});

test('a void warranty cannot be changed', async () => {
  const {warranty} = await createRegisteredPump(server);
  await ok(voidWarranty(warranty.id));
  await refused(
    changeWarranty(warranty.id, {location: 'Jetpur'}),
    422,
    'warranty_already_void',
  );
});

test('voiding the warranty of a sold pump leaves it sold', async () => {
  const {serial, warranty} = await createRegisteredPump(server);
  await ok(voidWarranty(warranty.id));
  assert.equal((await getPump(ho, serial)).status, 'sold');
});

test('voiding the warranty of an unsold pump returns it to stock', async () => {
  const {serial} = await createDealerWithPump(server);
  const warranty = await createTestWarranty(
    await server.createUser('customer'),
    serial,
  );
  await ok(voidWarranty(warranty.id));
  assert.equal((await getPump(ho, serial)).status, 'with_dealer');
});

test('a serial can be registered again after a void', async () => {
  const {serial, warranty} = await createRegisteredPump(server);
  const newOwner = await server.createUser('customer');
  await ok(voidWarranty(warranty.id));
  assert.equal(
    (await createTestWarranty(newOwner, serial)).customerId,
    newOwner.id,
  );
});

test('a void after a transfer undoes the original points', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const warranty = await createTestWarranty(
    dealer,
    serial,
    toOwnerInput(await server.createUser('customer')),
  );
  const {id} = await ok(
    transferWarranty(warranty.id, await server.createUser('customer')),
  );
  await ok(voidWarranty(id));
  assert.deepEqual(await listPoints(dealer), [5, -5]);
});

test('a transfer moves the pump to the new owner with the same endDate', async () => {
  const {customer, serial, warranty} = await createRegisteredPump(server);
  const newOwner = await server.createUser('customer');
  const {endDate} = await ok(transferWarranty(warranty.id, newOwner));

  assert.equal(endDate, warranty.endDate);
  assert.deepEqual(await listSerials(newOwner, '/serials'), [serial]);
  assert.deepEqual(await listSerials(customer, '/serials'), []);
});

test('a transfer to the present owner is rejected', async () => {
  const {customer, warranty} = await createRegisteredPump(server);
  await refused(transferWarranty(warranty.id, customer), 422, 'same_owner');
});

test('a replacement takes the owner, the warranty dates and the AMC', async () => {
  const {customer, warranty, contract, newPump} = await createReplacedPump();

  assert.deepEqual(await listSerials(customer, '/serials'), [newPump.serial]);
  assert.deepEqual(
    [newPump.warranty.endDate, newPump.amc.id],
    [warranty.endDate, contract.id],
  );
});

test('a replaced pump has no cover', async () => {
  const {serial} = await createReplacedPump();
  const {warranty, amc} = await getPump(ho, serial);
  assert.deepEqual([warranty, amc], [null, null]);
});

test('a replacement changes no points', async () => {
  const {dealer} = await createReplacedPump();
  assert.deepEqual(await listPoints(dealer), [10]);
});

test('a replacement pump cannot be sold', async () => {
  const {dealer, newPump} = await createReplacedPump();
  await refused(
    dealer.post('/sales', buildSaleInput(newPump.serial)),
    409,
    'already_registered',
  );
});

test('a replaced pump cannot be registered again', async () => {
  const {customer, serial} = await createReplacedPump();
  await refused(
    customer.post('/warranties', buildWarrantyInput(serial)),
    422,
    'pump_replaced',
  );
});

test('the sale of a replaced pump cannot be reversed', async () => {
  const {sale} = await createReplacedPump();
  await refused(
    ho.post(`/sales/${sale.id}/reverse`, {reason}),
    422,
    'pump_replaced',
  );
});

test('both histories name the other serial and the reason', async () => {
  const {customer, serial, newPump} = await createReplacedPump();
  const oldEntry = (await listHistory(customer, serial)).at(-1);
  const newEntry = (await listHistory(customer, newPump.serial)).at(-1);

  assert.deepEqual(
    [oldEntry.kind, oldEntry.subject, oldEntry.reason],
    ['replaced_by', newPump.serial, reason],
  );
  assert.deepEqual(
    [newEntry.kind, newEntry.subject, newEntry.reason],
    ['replacement_for', serial, reason],
  );
});

test('a pump cannot replace itself', async () => {
  const {serial} = await createRegisteredPump(server);
  await refused(replacePump(serial, serial), 422, 'no_longer_in_stock');
});

test('a pump without cover cannot be replaced', async () => {
  const [oldPump, newPump] = [
    await server.createPump(),
    await server.createPump(),
  ];
  await refused(
    replacePump(oldPump.serial, newPump.serial),
    422,
    'no_cover_to_move',
  );
});
