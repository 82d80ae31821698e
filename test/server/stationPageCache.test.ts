import {eq} from 'drizzle-orm';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {models} from '../../server/src/features/catalog/catalog.tables';
import {complaints} from '../../server/src/features/complaints/complaints.tables';
import {users} from '../../server/src/features/users/users.tables';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {db} = server;
const ho = await server.createUser('ho');
const raiser = await server.createUser('customer');

/** Creates a station with one complaint, and reads its list once to cache it. */
async function createCachedPage() {
  const station = await server.createUser('ss');
  await createComplaintAt(server, 'assigned', {ho, station, raiser});
  const listItems = async () => (await ok(station.get('/complaints'))).items;
  const [{id}] = await listItems();
  return {
    station,
    listItems,
    complaint: await ok(station.get(`/complaints/${id}`)),
  };
}

test('an unchanged page is returned again', async () => {
  const {station, listItems} = await createCachedPage();
  const expected = await ok(ho.get(`/complaints?ssId=${station.id}`));
  assert.deepEqual(await listItems(), expected.items);
});

test('the page shows a complaint that another process changed', async () => {
  const {complaint, listItems} = await createCachedPage();
  await db
    .update(complaints)
    .set({description: 'Changed'})
    .where(eq(complaints.id, complaint.id));
  assert.equal((await listItems())[0].description, 'Changed');
});

test('the page shows a renamed model', async () => {
  const {complaint, listItems} = await createCachedPage();
  await db
    .update(models)
    .set({name: 'Renamed'})
    .where(eq(models.id, complaint.modelId));
  assert.equal((await listItems())[0].modelName, 'Renamed');
});

test('the page shows a renamed station', async () => {
  const {station, listItems} = await createCachedPage();
  await db.update(users).set({name: 'Renamed'}).where(eq(users.id, station.id));
  assert.equal((await listItems())[0].stationName, 'Renamed');
});

test('the page gains a newly assigned complaint', async () => {
  const {station, listItems} = await createCachedPage();
  await createComplaintAt(server, 'assigned', {ho, station, raiser});
  assert.equal((await listItems()).length, 2);
});

test('the page loses a reassigned complaint', async () => {
  const {complaint, listItems} = await createCachedPage();
  const otherStation = await server.createUser('ss');
  await ok(
    ho.post(`/complaints/${complaint.id}/assign`, {ssId: otherStation.id}),
  );
  assert.deepEqual(await listItems(), []);
});

test('the same rows with another page size report that size', async () => {
  const {station} = await createCachedPage();
  assert.equal((await ok(station.get('/complaints?size=7'))).size, 7);
});

test('the page shows a complaint that became overdue', async () => {
  const {listItems} = await createCachedPage();
  server.setTime('2027-03-20T00:00:00Z');
  assert.equal((await listItems())[0].overdue, true);
});
