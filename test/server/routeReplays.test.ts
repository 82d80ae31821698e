import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {buildComplaintInput, createComplaintAt} from '../support/complaints';
import {createRegisteredPump, toOwnerInput} from '../support/pumpRecords';
import {ACCESS_TABLE, type AccessRow} from '../support/routes/accessTable';
import {sendRequest} from '../support/routes/routeRequest';
import {startScenario} from '../support/routes/scenario';
import {buildValidRequest} from '../support/routes/validRequests';

const scenario = await startScenario();
const {server, routes, owners, strangers, records} = scenario;
after(server.stop);

const idempotentRows = ACCESS_TABLE.filter(
  ({name}) => routes.get(name)?.isIdempotent,
);

function buildKeyHeader() {
  return {'idempotency-key': randomUUID()};
}

async function sendFirstRequest(row: AccessRow) {
  const sender = owners[row.allowedRole];
  const request = {
    ...(await buildValidRequest(scenario, row)),
    headers: buildKeyHeader(),
  };
  return {sender, request, record: await ok(sendRequest(sender, row, request))};
}

test('the documented routes accept an Idempotency-Key', () => {
  assert.deepEqual(idempotentRows.map(row => row.path).sort(), [
    '/amc-contracts',
    '/complaints',
    '/news',
    '/redemptions',
    '/rewards/adjustments',
    '/sales',
    '/spare-orders',
    '/warranties',
  ]);
});

for (const row of idempotentRows) {
  test(`${row.name} replays the first response to its sender`, async () => {
    const {sender, request, record} = await sendFirstRequest(row);
    assert.deepEqual(await ok(sendRequest(sender, row, request)), record);
  });

  test(`${row.name} does not replay a response to any other caller`, async () => {
    const {request, record} = await sendFirstRequest(row);
    for (const caller of [...Object.values(strangers), server.anonymous]) {
      const {status, body} = await sendRequest(caller, row, request);
      assert.ok(status < 500);
      assert.notEqual(body.id, record.id);
      assert.notEqual(body.code, 'key_reused');
    }
  });

  test(`${row.name} does not replay a response to a deactivated sender`, async context => {
    const {sender, request} = await sendFirstRequest(row);
    const userPath = `/admin/users/${sender.id}`;
    await ok(strangers.ho.patch(userPath, {active: false}));
    context.after(() => ok(strangers.ho.patch(userPath, {active: true})));
    await refused(sendRequest(sender, row, request), 403, 'account_disabled');
  });
}

test('a key is not replayed after its sender signs out', async () => {
  const {customer, serial} = await createRegisteredPump(server);
  const headers = buildKeyHeader();
  const input = buildComplaintInput(serial);
  await ok(customer.post('/complaints', input, headers));
  await ok(
    customer.post('/auth/logout', {refreshToken: customer.refreshToken}),
  );
  await refused(
    customer.post('/complaints', input, headers),
    401,
    'not_signed_in',
  );
});

test("a former owner's key replays only what they were first sent", async () => {
  const {customer, serial, warranty} = await createRegisteredPump(server);
  const headers = buildKeyHeader();
  const input = buildComplaintInput(serial);
  const complaint = await ok(customer.post('/complaints', input, headers));
  await ok(
    owners.ho.post(`/warranties/${warranty.id}/transfer`, {
      ...toOwnerInput(strangers.customer),
      location: 'Plot 7, Jetpur',
      reason: 'Farm sold',
    }),
  );
  assert.deepEqual(
    await ok(customer.post('/complaints', input, headers)),
    complaint,
  );
});

test("a former station's key replays only what it was first sent", async () => {
  const {ho, ss: station} = owners;
  const {id} = await createComplaintAt(server, 'accepted', {ho, station});
  const headers = buildKeyHeader();
  const input = {lines: [{partId: records.part.id, qty: 1}], complaintId: id};
  const order = await ok(station.post('/spare-orders', input, headers));
  await ok(ho.post(`/complaints/${id}/assign`, {ssId: strangers.ss.id}));
  assert.deepEqual(
    await ok(station.post('/spare-orders', input, headers)),
    order,
  );
});
