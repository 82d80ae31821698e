import {ComplaintRow} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import * as v from 'valibot';
import {ok} from '../support/caller';
import {createComplaintAt, listIds} from '../support/complaints';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
beforeEach(() => server.setTime(START_TIME));

async function createStaff() {
  return {ho, station: await server.createUser('ss')};
}

// `target` differs from every other complaint in each value that is searched or filtered.
await createComplaintAt(server, 'invoice_pending', await createStaff());
const branch = await server.createBranch();
const pump = await server.createPump({
  serial: 'TARGET-77',
  mfgDate: '2021-06-30',
});
const part = await server.createPart();
const raiser = await server.createUser('customer', {
  name: 'અંબિકા Farms',
  branchId: branch.id,
});
server.setTime('2027-02-10T00:10:00+05:30');
const target = await createComplaintAt(server, 'closed', {
  ...(await createStaff()),
  raiser,
  input: {serial: pump.serial, contact: '9822233344'},
  jobCard: {
    lines: [{partId: part.id, description: part.name, qty: 1, rate: 500}],
  },
});

for (const [name, query] of Object.entries({
  'complaint number': {q: target.number.toLowerCase()},
  'partial serial': {q: 'get-77'},
  'formatted mobile': {q: '+91 98222 33344'},
  'customer name': {q: 'અંબિકા'},
  status: {status: 'closed'},
  station: {ssId: target.ssId},
  model: {modelId: pump.modelId},
  'manufacture month': {mfgMonth: '2021-06'},
  part: {partId: part.id},
  branch: {branchId: branch.id},
  'day in IST': {from: '2027-02-10', to: '2027-02-10'},
})) {
  test(`complaints are found by ${name}`, async () => {
    const path = `/complaints?${new URLSearchParams(query)}`;
    assert.deepEqual(await listIds(ho, path), [target.id]);
  });
}

for (const [name, query] of Object.entries({
  'invoice number': {q: target.invoice.number},
  'complaint number': {q: target.number},
  serial: {q: pump.serial},
  status: {status: 'approved'},
  branch: {branchId: branch.id},
})) {
  test(`invoices are found by ${name}`, async () => {
    const path = `/invoices?${new URLSearchParams(query)}`;
    assert.deepEqual(await listIds(ho, path), [target.invoice.id]);
  });
}

test("a station's complaints are paged newest first", async () => {
  const staff = await createStaff();
  const older = await createComplaintAt(server, 'assigned', staff);
  const newer = await createComplaintAt(server, 'assigned', staff);
  const first = await ok(staff.station.get('/complaints?size=1'));
  const second = await ok(staff.station.get('/complaints?size=1&page=2'));
  assert.deepEqual(
    [first, second].map(({items, hasMore}) => [
      items.map((item: any) => item.id),
      hasMore,
    ]),
    [
      [[newer.id], true],
      [[older.id], false],
    ],
  );
});

test("a station's unfiltered list equals head office's list for that station", async () => {
  const staff = await createStaff();
  await createComplaintAt(server, 'assigned', {
    ...staff,
    raiser,
    input: {description: 'Says "no\\water"\nપાણી નથી'},
  });
  await createComplaintAt(server, 'inspected', staff);
  server.setTime('2027-03-05T00:00:00Z');
  assert.deepEqual(
    await ok(staff.station.get('/complaints')),
    await ok(ho.get(`/complaints?ssId=${staff.station.id}`)),
  );
});

test('a list item holds exactly the row fields of its complaint', async () => {
  const staff = await createStaff();
  await createComplaintAt(server, 'inspected', staff);
  const [item] = (await ok(staff.station.get('/complaints'))).items;
  const complaint = await ok(staff.station.get(`/complaints/${item.id}`));
  assert.deepEqual(item, v.parse(ComplaintRow, complaint));
});

for (const [status, dueAt] of [
  ['accepted', '2027-03-03T06:30:00.000Z'],
  ['inspected', '2027-03-08T06:30:00.000Z'],
] as const) {
  test(`an ${status} complaint becomes overdue after ${dueAt}`, async () => {
    const staff = await createStaff();
    const {id} = await createComplaintAt(server, status, staff);
    server.setTime(dueAt);
    assert.deepEqual(
      await listIds(staff.station, '/complaints?overdue=true'),
      [],
    );
    server.setTime(dueAt.replace('.000Z', '.001Z'));
    assert.deepEqual(await listIds(staff.station, '/complaints?overdue=true'), [
      id,
    ]);
  });
}

test('a closed complaint is never overdue', async () => {
  assert.equal((await ok(ho.get(`/complaints/${target.id}`))).overdue, false);
});

test('the work queue lists jobs awaiting the station before those awaiting head office', async () => {
  const staff = await createStaff();
  const pending = await createComplaintAt(server, 'estimate_pending', staff);
  const inRepair = await createComplaintAt(server, 'in_repair', staff);
  assert.deepEqual(await listIds(staff.station, '/work-queue'), [
    inRepair.id,
    pending.id,
  ]);
});

test('the work queue counts a rejected invoice as awaiting the station', async () => {
  const staff = await createStaff();
  const {invoice} = await createComplaintAt(server, 'invoice_pending', staff);
  await ok(
    ho.post(`/invoices/${invoice.id}/reject`, {
      revision: invoice.revision,
      remark: 'Too high',
    }),
  );
  assert.deepEqual((await ok(staff.station.get('/work-queue'))).counts, {
    station: 1,
    ho: 0,
  });
});
