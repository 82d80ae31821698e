import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {buildComplaintInput, buildJobCardInput} from '../support/complaints';
import {createImage} from '../support/images';
import {buildWarrantyInput, createTestSale} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(() => server.stop());

const users = {
  customer: await server.createUser('customer'),
  otherCustomer: await server.createUser('customer'),
  dealer: await server.createUser('dealer'),
  otherDealer: await server.createUser('dealer'),
  mechanic: await server.createUser('mechanic'),
  station: await server.createUser('ss'),
  otherStation: await server.createUser('ss'),
  ho: await server.createUser('ho'),
};
const {customer, otherCustomer, dealer, station, otherStation, ho} = users;

// Every test uploads the same bytes, so access cannot depend on the content hash.
const jpeg = await createImage().jpeg().toBuffer();

async function uploadPhoto(author: TestUser): Promise<string> {
  return (await ok(author.upload('/media', jpeg, 'photo.jpg'))).url;
}

/** The keys of `users` that get 200 for `url`; asserts that the others get 403. */
async function listReaders(url: string): Promise<string[]> {
  const readers = [];
  for (const [name, user] of Object.entries(users)) {
    const {status} = await user.get(url);
    if (status === 200) {
      readers.push(name);
    } else {
      assert.equal(status, 403, name);
    }
  }
  return readers;
}

async function sellPump(): Promise<string> {
  const {serial} = await server.createPump({dealerId: dealer.id});
  await createTestSale(dealer, serial, {customerMobile: customer.mobile});
  return serial;
}

function postWarranty(serial: string, billPhotoUrl?: string) {
  return customer.post(
    '/warranties',
    buildWarrantyInput(serial, {billPhotoUrl}),
  );
}

async function postComplaint(photoUrls: string[]) {
  const serial = await sellPump();
  await ok(postWarranty(serial));
  return customer.post('/complaints', buildComplaintInput(serial, {photoUrls}));
}

async function createAcceptedComplaint(
  photoUrls: string[] = [],
): Promise<string> {
  const {id} = await ok(postComplaint(photoUrls));
  await ok(ho.post(`/complaints/${id}/assign`, {ssId: station.id}));
  await ok(station.post(`/complaints/${id}/accept`));
  return id;
}

function postJobCard(complaintId: string, photoUrls: string[]) {
  return station.post(
    '/job-cards',
    buildJobCardInput({complaintId, photoUrls}),
  );
}

test('reading a photo requires a sign-in', async () => {
  await refused(
    server.anonymous.get(await uploadPhoto(customer)),
    401,
    'not_signed_in',
  );
});

test('an unknown photo id returns 404', async () => {
  await refused(ho.get(`/media/${randomUUID()}`), 404, 'not_found');
});

test('an unattached photo is readable only by its author', async () => {
  assert.deepEqual(await listReaders(await uploadPhoto(customer)), [
    'customer',
  ]);
});

test('a bill photo is readable by the owner, the selling dealer and head office', async () => {
  const url = await uploadPhoto(customer);
  await ok(postWarranty(await sellPump(), url));
  assert.deepEqual(await listReaders(url), ['customer', 'dealer', 'ho']);
});

test('a complaint photo is readable by those who see the complaint', async () => {
  const url = await uploadPhoto(customer);
  await createAcceptedComplaint([url]);
  assert.deepEqual(await listReaders(url), [
    'customer',
    'dealer',
    'station',
    'ho',
  ]);
});

test('reassignment moves access to a job card photo from its author to the new station', async () => {
  const complaintId = await createAcceptedComplaint();
  const url = await uploadPhoto(station);
  await ok(postJobCard(complaintId, [url]));

  await ok(
    ho.post(`/complaints/${complaintId}/assign`, {ssId: otherStation.id}),
  );

  assert.deepEqual(await listReaders(url), [
    'customer',
    'dealer',
    'otherStation',
    'ho',
  ]);
});

test('a model photo is readable by every signed-in user', async () => {
  const model = await server.createModel();
  const imageUrl = await uploadPhoto(ho);
  await ok(ho.patch(`/models/${model.id}`, {imageUrl}));
  assert.deepEqual(await listReaders(imageUrl), Object.keys(users));
});

test("a complaint rejects another user's upload", async () => {
  await refused(
    postComplaint([await uploadPhoto(otherCustomer)]),
    422,
    'unknown_photo',
  );
});

test("a warranty rejects another user's upload", async () => {
  const url = await uploadPhoto(otherCustomer);
  await refused(postWarranty(await sellPump(), url), 422, 'unknown_photo');
});

test("a job card rejects another user's upload", async () => {
  const complaintId = await createAcceptedComplaint();
  const url = await uploadPhoto(otherCustomer);
  await refused(postJobCard(complaintId, [url]), 422, 'unknown_photo');
});

test('a record rejects a URL that is not a media path', async () => {
  const {body} = await postWarranty(
    await sellPump(),
    'https://pumps.example/bill.jpg',
  );
  assert.equal(body.fields.billPhotoUrl.code, 'unknown_photo');
});
