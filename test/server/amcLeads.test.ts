import {addDays, addMonths} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {createTestAmcPlan, createTestContract} from '../support/partnerRecords';
import {createTestWarranty, listSerials} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const owner = await server.createUser('customer');
const annualPlan = await createTestAmcPlan(ho);
const oneMonthPlan = await createTestAmcPlan(ho, {months: 1});
let dealer: TestUser;

beforeEach(async () => {
  server.setTime(START_TIME);
  dealer = await server.createUser('dealer');
});

/** Registers one of the dealer's pumps so that its warranty ends `dayOffset` days from today. */
async function createWarrantyEndingIn(dayOffset: number) {
  const {serial} = await server.createPump({dealerId: dealer.id});
  const purchaseDate = addMonths(addDays(server.today(), dayOffset), -12);
  await createTestWarranty(owner, serial, {purchaseDate});
  return serial;
}

async function listLeads(partner: TestUser) {
  return (await ok(partner.get('/amc-leads'))).items;
}

test('a lead holds the owner and the end of the cover', async () => {
  const serial = await createWarrantyEndingIn(10);
  assert.deepEqual(await listLeads(dealer), [
    {
      serial,
      modelName: 'V6 Borewell 7.5',
      customerName: owner.name,
      customerMobile: owner.mobile,
      cover: 'warranty',
      endDate: '2027-03-11',
      renewableFrom: null,
    },
  ]);
});

test('leads span 60 days before and after today, inclusive', async () => {
  await createWarrantyEndingIn(61);
  await createWarrantyEndingIn(-61);
  const expected = [
    await createWarrantyEndingIn(60),
    await createWarrantyEndingIn(-60),
  ];
  assert.deepEqual(await listSerials(dealer, '/amc-leads'), expected);
});

test('running cover sorts before ended cover, each nearest first', async () => {
  for (const dayOffset of [-20, 30, -1, 0]) {
    await createWarrantyEndingIn(dayOffset);
  }
  assert.deepEqual(
    (await listLeads(dealer)).map(lead => lead.endDate),
    ['2027-03-01', '2027-03-31', '2027-02-28', '2027-02-09'],
  );
});

test('q finds a lead by serial', async () => {
  await createWarrantyEndingIn(5);
  const serial = await createWarrantyEndingIn(10);
  assert.deepEqual(await listSerials(dealer, `/amc-leads?q=${serial}`), [
    serial,
  ]);
});

test('a contract sold by any partner removes the lead', async () => {
  const serial = await createWarrantyEndingIn(10);
  await createTestContract(
    server,
    await server.createUser('ss'),
    annualPlan.id,
    {
      serial,
    },
  );
  assert.deepEqual(await listLeads(dealer), []);
});

test('an active contract near its end is a lead, renewable the day after', async () => {
  await createTestContract(server, dealer, oneMonthPlan.id);
  const [{cover, endDate, renewableFrom}] = await listLeads(dealer);
  assert.deepEqual(
    {cover, endDate, renewableFrom},
    {cover: 'amc', endDate: '2027-04-01', renewableFrom: '2027-04-02'},
  );
});

test("a dealer does not get another dealer's customers", async () => {
  await createWarrantyEndingIn(10);
  assert.deepEqual(await listLeads(await server.createUser('dealer')), []);
});

test('a station gets the owner of a pump that it was assigned', async () => {
  const serial = await createWarrantyEndingIn(10);
  const station = await server.createUser('ss');
  await createComplaintAt(server, 'assigned', {ho, station, input: {serial}});
  assert.deepEqual(
    (await listLeads(station)).map(lead => lead.customerMobile),
    [owner.mobile],
  );
});

test("selling a contract does not reveal the registered owner's mobile", async () => {
  const serial = await createWarrantyEndingIn(10);
  const station = await server.createUser('ss');
  await createTestContract(server, station, oneMonthPlan.id, {
    serial,
    customerMobile: '9000012345',
  });
  assert.deepEqual(
    (await listLeads(station)).map(lead => lead.customerMobile),
    ['9000012345'],
  );
});
