import {listEstimateWarnings} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok} from '../support/caller';
import {
  advanceComplaint,
  createComplaintAt,
  listIds,
} from '../support/complaints';
import {adjustPoints} from '../support/partnerRecords';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');
const staff = {ho, station};
beforeEach(() => server.setTime(START_TIME));

function buildJobOptions(serial: string, part: any, rate = part.price) {
  const lines = [{partId: part.id, description: part.name, qty: 1, rate}];
  return {...staff, input: {serial}, jobCard: {lines}};
}

async function listWarningsForEstimate(
  serial: string,
  part: any,
  rate?: number,
) {
  const {id} = await createComplaintAt(
    server,
    'estimate_pending',
    buildJobOptions(serial, part, rate),
  );
  const review = await ok(ho.get(`/complaints/${id}/review`));
  return listEstimateWarnings(review, review.jobCard.lines);
}

test('each count includes only the records that await head office', async () => {
  const before = await ok(ho.get('/approvals/counts'));
  const {serial} = await createComplaintAt(server, 'open', staff);
  await createComplaintAt(server, 'open', {...staff, input: {serial}});
  for (const status of [
    'estimate_pending',
    'in_repair',
    'invoice_pending',
    'closed',
    'cancelled',
  ] as const) {
    await createComplaintAt(server, status, staff);
  }
  await ok(
    station.post('/spare-orders', {
      lines: [{partId: (await server.createPart()).id, qty: 1}],
    }),
  );
  const dealer = await server.createUser('dealer');
  await adjustPoints(ho, dealer, 100);
  await ok(dealer.post('/redemptions', {points: 50}));

  assert.deepEqual(await ok(ho.get('/approvals/counts')), {
    assign: before.assign + 2,
    estimates: before.estimates + 1,
    invoices: before.invoices + 1,
    spares: before.spares + 1,
    redemptions: before.redemptions + 1,
    flags: before.flags + 1,
  });
});

test('a rejected invoice leaves the queue', async () => {
  const {number, invoice} = await createComplaintAt(
    server,
    'invoice_pending',
    staff,
  );
  await ok(
    ho.post(`/invoices/${invoice.id}/reject`, {
      revision: invoice.revision,
      remark: 'Too high',
    }),
  );
  assert.deepEqual(
    await listIds(ho, `/approvals/complaints?queue=invoices&q=${number}`),
    [],
  );
});

test('estimates are ordered by submission time', async () => {
  const options = {...staff, input: {contact: '9555500000'}};
  const submittedLast = await createComplaintAt(server, 'inspected', options);
  const submittedFirst = await createComplaintAt(
    server,
    'estimate_pending',
    options,
  );
  server.setTime('2027-03-01T07:00:00Z');
  await advanceComplaint(submittedLast.id, 'estimate_pending', staff);
  assert.deepEqual(
    await listIds(ho, '/approvals/complaints?queue=estimates&q=9555500000'),
    [submittedFirst.id, submittedLast.id],
  );
});

test("stations are ordered by the customer's branch, then by open job count", async () => {
  const {id: branchId} = await server.createBranch();
  const busyStation = await server.createUser('ss', {
    branchId,
    name: 'Ranked A',
  });
  await server.createUser('ss', {branchId, name: 'Ranked B'});
  await server.createUser('ss', {name: 'Ranked C'});
  await createComplaintAt(server, 'assigned', {ho, station: busyStation});
  await createComplaintAt(server, 'closed', {ho, station: busyStation});
  const raiser = await server.createUser('customer', {branchId});
  const {id} = await createComplaintAt(server, 'open', {...staff, raiser});

  const {items} = await ok(ho.get(`/complaints/${id}/stations?q=Ranked`));
  assert.deepEqual(
    items.map((item: any) => [item.name, item.inBranch, item.openJobCount]),
    [
      ['Ranked B', true, 0],
      ['Ranked A', true, 1],
      ['Ranked C', false, 0],
    ],
  );
});

test('a compatible part at list price gives no warning', async () => {
  const {serial, modelId} = await server.createPump();
  const part = await server.createPart({
    modelIds: [(await server.createModel()).id, modelId],
  });
  assert.deepEqual(await listWarningsForEstimate(serial, part), []);
});

test('a rate above the list price gives a warning', async () => {
  const {serial} = await server.createPump();
  const part = await server.createPart({price: 500});
  assert.deepEqual(await listWarningsForEstimate(serial, part, 500.01), [
    {kind: 'above_list_price', part: part.name, rate: 500.01, listPrice: 500},
  ]);
});

test('a part for another model gives a warning', async () => {
  const {serial} = await server.createPump();
  const part = await server.createPart({
    modelIds: [(await server.createModel()).id],
  });
  assert.deepEqual(await listWarningsForEstimate(serial, part), [
    {kind: 'incompatible_part', part: part.name},
  ]);
});

test('an open flag on the pump gives a warning', async () => {
  const {serial} = await createComplaintAt(server, 'open', staff);
  assert.deepEqual(
    await listWarningsForEstimate(serial, await server.createPart()),
    [{kind: 'flag', reason: 'second_open_complaint'}],
  );
});

test('a repair closed 90 days earlier gives a warning that names the repeated part', async () => {
  const {serial} = await server.createPump();
  const part = await server.createPart();
  const earlier = await createComplaintAt(
    server,
    'closed',
    buildJobOptions(serial, part),
  );
  server.setTime('2027-05-30T06:30:00Z');
  const warnings = await listWarningsForEstimate(serial, part);
  assert.deepEqual(
    warnings.map((warning: any) => [
      warning.repair.number,
      warning.repeatedParts,
    ]),
    [[earlier.number, [part.name]]],
  );
});

test('a repair closed 91 days earlier gives no warning', async () => {
  const {serial} = await createComplaintAt(server, 'closed', staff);
  server.setTime('2027-05-31T06:30:00Z');
  assert.deepEqual(
    await listWarningsForEstimate(serial, await server.createPart()),
    [],
  );
});
