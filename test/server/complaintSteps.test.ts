import {sql} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  advanceComplaint,
  createComplaintAt,
  listTimelineStatuses,
} from '../support/complaints';
import {countConcurrentOutcomes} from '../support/partnerRecords';
import {listNoticeKinds} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');
const otherStation = await server.createUser('ss');
const customer = await server.createUser('customer');
const users = {ho, station, raiser: customer};

function assignStation(complaintId: string, ssId: string, input: object = {}) {
  return ho.post(`/complaints/${complaintId}/assign`, {ssId, ...input});
}

test('the timeline of a closed complaint has every status with its actor', async () => {
  const {id} = await createComplaintAt(server, 'closed', users);
  const {timeline} = await ok(customer.get(`/complaints/${id}`));
  assert.deepEqual(
    timeline.map((event: any) => [event.status, event.actorName]),
    [
      ['open', customer.name],
      ['assigned', ho.name],
      ['accepted', station.name],
      ['inspected', station.name],
      ['estimate_pending', station.name],
      ['estimate_approved', ho.name],
      ['in_repair', ho.name],
      ['invoice_pending', station.name],
      ['closed', ho.name],
    ],
  );
});

test('the database rejects a change to a timeline event', async () => {
  await assert.rejects(server.db.execute(sql`delete from complaint_events`));
});

test('an assigned complaint cannot be cancelled', async () => {
  const {id} = await createComplaintAt(server, 'assigned', users);
  await refused(
    customer.post(`/complaints/${id}/cancel`),
    422,
    'cannot_cancel_complaint',
  );
});

test('of concurrent assignments and cancellations, one succeeds', async () => {
  const {id} = await createComplaintAt(server, 'open', users);
  const outcomes = await countConcurrentOutcomes(index =>
    index % 2
      ? assignStation(id, station.id)
      : customer.post(`/complaints/${id}/cancel`),
  );
  assert.equal(outcomes.ok, 1);
  assert.equal((await listTimelineStatuses(ho, id)).length, 2);
});

test('of concurrent assignments that expect no station, one succeeds', async () => {
  const {id} = await createComplaintAt(server, 'open', users);
  const outcomes = await countConcurrentOutcomes(index =>
    assignStation(id, index % 2 ? station.id : otherStation.id, {
      expectedSsId: null,
    }),
  );
  assert.deepEqual(outcomes, {ok: 1, assigned_meanwhile: 19});
});

test('only an active station can be assigned', async () => {
  const {id} = await createComplaintAt(server, 'open', users);
  const inactiveStation = await server.createUser('ss');
  await ok(ho.patch(`/admin/users/${inactiveStation.id}`, {active: false}));
  await refused(assignStation(id, inactiveStation.id), 422, 'unknown_station');
  await refused(assignStation(id, customer.id), 422, 'unknown_station');
});

test('reassignment leaves the status unchanged', async () => {
  for (const status of ['assigned', 'accepted', 'inspected'] as const) {
    const {id} = await createComplaintAt(server, status, users);
    assert.equal((await ok(assignStation(id, otherStation.id))).status, status);
  }
});

test('reassignment removes the access of the previous station', async () => {
  const {id, jobCard} = await createComplaintAt(server, 'inspected', users);
  await ok(assignStation(id, otherStation.id));
  await refused(station.get(`/complaints/${id}`), 403, 'not_allowed');
  await refused(
    station.post(`/job-cards/${jobCard.id}/submit`),
    403,
    'not_allowed',
  );
});

test('after reassignment the new station bills for the job', async () => {
  const {id} = await createComplaintAt(server, 'inspected', users);
  await ok(assignStation(id, otherStation.id));
  const {invoice} = await advanceComplaint(id, 'closed', {
    ho,
    station: otherStation,
  });
  assert.equal(invoice.seller.name, otherStation.name);
});

test('a complaint with a pending estimate cannot be reassigned', async () => {
  const {id} = await createComplaintAt(server, 'estimate_pending', users);
  await refused(assignStation(id, otherStation.id), 422, 'cannot_assign');
});

test('a job with no fault closes with a zero invoice', async () => {
  const {invoice} = await createComplaintAt(server, 'closed', {
    ...users,
    jobCard: {lines: [], labour: 0},
  });
  assert.deepEqual([invoice.status, invoice.total], ['approved', 0]);
});

test('the customer rates a closed repair', async () => {
  const {id} = await createComplaintAt(server, 'closed', users);
  assert.equal(
    (await ok(customer.post(`/complaints/${id}/rate`, {rating: 5}))).rating,
    5,
  );
});

test('an unfinished repair cannot be rated', async () => {
  const {id} = await createComplaintAt(server, 'invoice_pending', users);
  await refused(
    customer.post(`/complaints/${id}/rate`, {rating: 5}),
    422,
    'rate_after_closing',
  );
});

test("the customer is notified of the repair's progress", async () => {
  const raiser = await server.createUser('customer');
  await createComplaintAt(server, 'closed', {...users, raiser});
  assert.deepEqual(await listNoticeKinds(raiser), [
    'complaint_closed',
    'estimate_approved',
    'complaint_accepted',
    'complaint_assigned',
  ]);
});

test("the station is notified of head office's decisions", async () => {
  const newStation = await server.createUser('ss');
  await createComplaintAt(server, 'closed', {...users, station: newStation});
  assert.deepEqual(await listNoticeKinds(newStation), [
    'invoice_approved',
    'estimate_approved',
    'complaint_assigned',
  ]);
});

test('the previous station is notified of a reassignment', async () => {
  const {id} = await createComplaintAt(server, 'assigned', users);
  await ok(assignStation(id, otherStation.id));
  assert.equal((await listNoticeKinds(station))[0], 'complaint_moved_away');
});
