import {SETUP_STEPS} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const initialSummary = await ok(ho.get('/home'));

async function getFigures(user) {
  const {figures} = await ok(user.get('/home'));
  return Object.fromEntries(figures.map(({name, value}) => [name, value]));
}

const buyer = {customerName: 'Sample Customer', customerMobile: '9000000012'};

async function sellNewPump(seller, dealerId, saleDate = server.today()) {
  const {serial} = await server.createPump({dealerId});
  return ok(
    seller.post('/sales', {...buyer, serial, saleDate, invoiceNo: 'B-1'}),
  );
}

test("a dealer's figures cover only their own points, stock and payouts", async () => {
  const dealer = await server.createUser('dealer');
  const otherDealer = await server.createUser('dealer');
  await ok(
    ho.post('/reward-rules', {event: 'sale', role: 'dealer', points: 10}),
  );
  const plan = await ok(
    ho.post('/amc-plans', {
      name: 'Annual',
      months: 12,
      price: 2000,
      payoutPct: 10,
    }),
  );
  for (const seller of [dealer, otherDealer]) {
    await server.createPump({dealerId: seller.id});
    await server.createPump({dealerId: seller.id});
    await server.createPump({dealerId: seller.id, status: 'in_stock'});
    const {serial} = await sellNewPump(seller, seller.id);
    await ok(
      seller.post('/amc-contracts', {
        ...buyer,
        serial,
        planId: plan.id,
        paymentMode: 'upi',
      }),
    );
  }
  assert.deepEqual(await getFigures(dealer), {
    points: 10,
    inStock: 2,
    toReceive: 1,
    payoutDue: 200,
  });
});

test("a mechanic's sale count excludes earlier months and reversed sales", async () => {
  const mechanic = await server.createUser('mechanic');
  await sellNewPump(mechanic, null, '2027-02-28');
  await sellNewPump(mechanic, null, '2027-03-01');
  const reversedSale = await sellNewPump(mechanic, null, '2027-03-01');
  await ok(ho.post(`/sales/${reversedSale.id}/reverse`, {reason: 'Returned'}));
  assert.deepEqual(await getFigures(mechanic), {points: 0, salesThisMonth: 1});
});

test('service figures count jobs by their next actor and due time', async context => {
  const station = await server.createUser('ss');
  for (const status of [
    'open',
    'assigned',
    'in_repair',
    'estimate_pending',
    'closed',
  ] as const) {
    await createComplaintAt(server, status, {ho, station});
  }
  // Past the inspection due time of the assigned job, and before any closing due time.
  server.setTime('2027-03-05T06:30:00.000Z');
  context.after(() => server.setTime(START_TIME));

  assert.deepEqual(await getFigures(station), {
    jobsToDo: 2,
    jobsAwaitingApproval: 1,
    overdueJobs: 1,
    unpaidInvoices: 0,
  });
  const {toApprove, toAssign, overdueJobs} = await getFigures(ho);
  assert.deepEqual(
    {toApprove, toAssign, overdueJobs},
    {toApprove: 1, toAssign: 1, overdueJobs: 1},
  );
});

async function isStepPending(step: string) {
  return (await ok(ho.get('/home'))).pendingSetupSteps.includes(step);
}

test('every set-up step is pending on an empty database', () => {
  assert.deepEqual(initialSummary.pendingSetupSteps, SETUP_STEPS);
});

test('the first record of a set-up step completes it', async () => {
  await server.createPart();
  assert.equal(await isStepPending('parts'), false);
});

test('the company step needs both a GSTIN and an address', async () => {
  await ok(ho.patch('/admin/settings', {gstin: '27AAPFU0939F1ZV'}));
  assert.equal(await isStepPending('company'), true);
  await ok(ho.patch('/admin/settings', {address: 'Market Yard, Pune'}));
  assert.equal(await isStepPending('company'), false);
});
