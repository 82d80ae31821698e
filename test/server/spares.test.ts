import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createComplaintAt, listIds} from '../support/complaints';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');
const otherStation = await server.createUser('ss');
const impeller = await server.createPart({price: 500});
const lines = [{partId: impeller.id, qty: 2}];

function createOrder(overrides: object = {}, user = station) {
  return ok(user.post('/spare-orders', {lines, ...overrides}));
}

async function createDispatchedOrder(docketNo = 'LR-1', user = station) {
  const {id} = await createOrder({}, user);
  await ok(ho.post(`/spare-orders/${id}/approve`));
  return ok(ho.post(`/spare-orders/${id}/dispatch`, {docketNo}));
}

function listOrderIds(user: TestUser, query: string): Promise<string[]> {
  return listIds(user, `/spare-orders?${query}`);
}

test('the timeline records each status and its actor through to received', async () => {
  const {id} = await createDispatchedOrder();
  const order = await ok(station.post(`/spare-orders/${id}/receive`));
  assert.equal(order.status, 'received');
  assert.deepEqual(
    order.timeline.map(event => [event.status, event.byName]),
    [
      ['submitted', station.name],
      ['approved', ho.name],
      ['dispatched', ho.name],
      ['received', station.name],
    ],
  );
});

test('duplicate parts are merged into one line', async () => {
  const order = await createOrder({lines: [...lines, ...lines]});
  assert.deepEqual(
    order.lines.map(line => line.qty),
    [4],
  );
});

test('a later price change does not alter the total', async () => {
  const part = await server.createPart({price: 10.1});
  const {id} = await createOrder({lines: [{partId: part.id, qty: 3}]});
  await ok(ho.patch(`/parts/${part.id}`, {price: 99}));
  assert.equal((await ok(station.get(`/spare-orders/${id}`))).total, 30.3);
});

test('a retired part is rejected on its line', async () => {
  const part = await server.createPart({active: false});
  const input = {lines: [...lines, {partId: part.id, qty: 1}]};
  const {fields} = await refused(
    station.post('/spare-orders', input),
    422,
    'part_not_supplied',
  );
  assert.deepEqual(Object.keys(fields), ['lines.1.partId']);
});

test('an order without lines is rejected', async () => {
  const {fields} = await refused(
    station.post('/spare-orders', {lines: []}),
    400,
    'invalid_input',
  );
  assert.equal(fields.lines.code, 'spare_order_empty');
});

for (const qty of [0, -1, 1.5, 10_000, 'two']) {
  test(`qty ${qty} is rejected`, async () => {
    await refused(
      station.post('/spare-orders', {lines: [{partId: impeller.id, qty}]}),
      400,
      'invalid_input',
    );
  });
}

test('the quantity limit applies after merging', async () => {
  const input = {lines: [...lines, {partId: impeller.id, qty: 9999}]};
  await refused(station.post('/spare-orders', input), 422, 'too_big');
});

test('a repeated Idempotency-Key returns the first order', async () => {
  const headers = {'idempotency-key': randomUUID()};
  const firstOrder = await ok(station.post('/spare-orders', {lines}, headers));
  assert.deepEqual(
    await ok(station.post('/spare-orders', {lines}, headers)),
    firstOrder,
  );
});

test('rejection requires a remark', async () => {
  const {id} = await createOrder();
  const {fields} = await refused(
    ho.post(`/spare-orders/${id}/reject`),
    400,
    'invalid_input',
  );
  assert.equal(fields.remark.code, 'required');
});

test('dispatch requires a docket number', async () => {
  const {id} = await createOrder();
  await ok(ho.post(`/spare-orders/${id}/approve`));
  const {fields} = await refused(
    ho.post(`/spare-orders/${id}/dispatch`),
    400,
    'invalid_input',
  );
  assert.equal(fields.docketNo.code, 'required');
});

test('an order cannot be received before dispatch', async () => {
  const {id} = await createOrder();
  await refused(
    station.post(`/spare-orders/${id}/receive`),
    422,
    'spare_order_not_at_step',
  );
});

test('exactly one of several concurrent decisions succeeds', async () => {
  const {id} = await createOrder();
  const responses = await Promise.all(
    ['approve', 'reject', 'approve', 'reject'].map(action =>
      ho.post(`/spare-orders/${id}/${action}`, {remark: 'Checked'}),
    ),
  );
  assert.deepEqual(
    responses.map(response => response.status).sort(),
    [200, 422, 422, 422],
  );
});

test('a station cannot approve its own order', async () => {
  const {id} = await createOrder();
  await refused(
    station.post(`/spare-orders/${id}/approve`),
    403,
    'not_allowed',
  );
});

test("a station has no access to another station's order", async () => {
  const {id, number} = await createDispatchedOrder();
  await refused(otherStation.get(`/spare-orders/${id}`), 403, 'not_allowed');
  await refused(
    otherStation.post(`/spare-orders/${id}/receive`),
    403,
    'not_allowed',
  );
  assert.deepEqual(await listOrderIds(otherStation, `q=${number}`), []);
});

test('an order is found by its complaint', async () => {
  const complaint = await createComplaintAt(server, 'accepted', {ho, station});
  const {id} = await createOrder({complaintId: complaint.id});
  assert.deepEqual(await listOrderIds(station, `complaintId=${complaint.id}`), [
    id,
  ]);
  assert.deepEqual(await listOrderIds(station, `q=${complaint.number}`), [id]);
});

test("an order cannot reference another station's complaint", async () => {
  const complaint = await createComplaintAt(server, 'accepted', {ho, station});
  await refused(
    otherStation.post('/spare-orders', {lines, complaintId: complaint.id}),
    403,
    'not_allowed',
  );
});

test('the station is notified of each decision and of dispatch', async () => {
  const recipient = await server.createUser('ss');
  const dispatched = await createDispatchedOrder('LR-2', recipient);
  const rejected = await createOrder({}, recipient);
  await ok(
    ho.post(`/spare-orders/${rejected.id}/reject`, {remark: 'Duplicate'}),
  );
  const {items} = await ok(recipient.get('/inbox'));
  assert.deepEqual(
    items.map(notice => [notice.kind, notice.targetId]),
    [
      ['spares_rejected', rejected.id],
      ['spares_dispatched', dispatched.id],
      ['spares_approved', dispatched.id],
    ],
  );
});

test('waiting=true lists undecided orders, then undispatched ones', async () => {
  const owner = await server.createUser('ss');
  const approved = await createOrder({}, owner);
  await ok(ho.post(`/spare-orders/${approved.id}/approve`));
  await createDispatchedOrder('LR-3', owner);
  const submitted = await createOrder({}, owner);
  assert.deepEqual(await listOrderIds(ho, `waiting=true&ssId=${owner.id}`), [
    submitted.id,
    approved.id,
  ]);
});

test('head office searches by order number, docket number or station name', async () => {
  const owner = await server.createUser('ss', {name: 'Deesa Rewinding'});
  const {id, number} = await createDispatchedOrder('VRL-778899', owner);
  for (const q of [number.toLowerCase(), '778899', 'rewinding deesa']) {
    assert.deepEqual(await listOrderIds(ho, `q=${q}`), [id], `q=${q}`);
  }
});

test('a station searches by part name', async () => {
  const part = await server.createPart({name: 'Thrust bearing set'});
  const {id} = await createOrder({lines: [{partId: part.id, qty: 1}]});
  assert.deepEqual(await listOrderIds(station, 'q=thrust'), [id]);
});
