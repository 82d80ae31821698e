import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildJobCardInput,
  createComplaintAt,
  createTestComplaint,
  listIds,
} from '../support/complaints';
import {createImage} from '../support/images';
import {createTestSale, createTestWarranty} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss');
const owner = await server.createUser('customer');
const sellingDealer = await server.createUser('dealer');
const raisingDealer = await server.createUser('dealer');
const otherStation = await server.createUser('ss');
const otherDealer = await server.createUser('dealer');
const otherCustomer = await server.createUser('customer');
const mechanic = await server.createUser('mechanic', {
  dealerId: sellingDealer.id,
});

async function createSoldPumpWarranty() {
  const {serial} = await server.createPump({dealerId: sellingDealer.id});
  await createTestSale(sellingDealer, serial, {customerMobile: owner.mobile});
  return createTestWarranty(owner, serial);
}

const image = await createImage().jpeg().toBuffer();
const faultPhoto = await ok(raisingDealer.upload('/media', image, 'fault.jpg'));
const jobPhoto = await ok(station.upload('/media', image, 'job.jpg'));
const warranty = await createSoldPumpWarranty();
const complaint = await createComplaintAt(server, 'closed', {
  ho,
  station,
  raiser: raisingDealer,
  input: {serial: warranty.serial, photoUrls: [faultPhoto.url]},
  jobCard: {photoUrls: [jobPhoto.url]},
});
const recordPaths = [
  `/complaints/${complaint.id}`,
  `/job-cards/${complaint.jobCard.id}`,
  `/invoices/${complaint.invoice.id}`,
];
const allPaths = [...recordPaths, faultPhoto.url, jobPhoto.url];

for (const [name, viewer] of Object.entries({
  ho,
  station,
  owner,
  sellingDealer,
  raisingDealer,
})) {
  test(`${name} reads the complaint, job card, invoice and photos`, async () => {
    for (const path of allPaths) {
      assert.equal((await viewer.get(path)).status, 200, path);
    }
  });

  test(`${name} lists the complaint`, async () => {
    assert.ok((await listIds(viewer, '/complaints')).includes(complaint.id));
  });
}

for (const [name, viewer] of Object.entries({
  otherStation,
  otherDealer,
  otherCustomer,
  mechanic,
})) {
  test(`${name} gets 403 for the complaint, job card, invoice and photos`, async () => {
    for (const path of allPaths) {
      await refused(viewer.get(path), 403, 'not_allowed');
    }
  });
}

test('no filter lists the complaint to an unrelated user', async () => {
  for (const viewer of [otherStation, otherDealer, otherCustomer]) {
    for (const query of ['', `q=${complaint.number}`, `ssId=${station.id}`]) {
      assert.deepEqual(await listIds(viewer, `/complaints?${query}`), []);
    }
  }
});

test("a station cannot list another station's invoices", async () => {
  assert.deepEqual(
    await listIds(otherStation, `/invoices?ssId=${station.id}`),
    [],
  );
});

test('an unknown id gets 404', async () => {
  for (const resource of ['complaints', 'job-cards', 'invoices']) {
    await refused(ho.get(`/${resource}/${randomUUID()}`), 404, 'not_found');
  }
});

test('a dealer who did not sell the pump never receives the warranty address', async () => {
  assert.equal(complaint.invoice.buyer.address, warranty.location);
  for (const path of [...recordPaths, '/complaints']) {
    const json = JSON.stringify(await ok(raisingDealer.get(path)));
    assert.ok(!json.includes(warranty.location), path);
  }
});

test("the customer never receives head office's remark", async () => {
  const {id, jobCard} = await createComplaintAt(server, 'estimate_pending', {
    ho,
    station,
    raiser: owner,
  });
  await ok(
    ho.post(`/job-cards/${jobCard.id}/reject`, {
      revision: 1,
      remark: 'Suspect claim',
    }),
  );
  assert.doesNotMatch(
    JSON.stringify(await ok(owner.get(`/complaints/${id}`))),
    /Suspect claim/,
  );
});

test("a new owner cannot read the previous owner's complaint", async () => {
  const {id: warrantyId, serial} = await createSoldPumpWarranty();
  const {id} = await createTestComplaint(server, owner, {serial});
  const newOwner = await server.createUser('customer');
  await ok(
    ho.post(`/warranties/${warrantyId}/transfer`, {
      customerName: newOwner.name,
      customerMobile: newOwner.mobile,
      location: 'Survey 9, Morbi',
      reason: 'Farm sold',
    }),
  );
  await refused(newOwner.get(`/complaints/${id}`), 403, 'not_allowed');
});

test('registering a pump reveals its earlier complaint whose contact is the owner', async () => {
  const {id, serial} = await createTestComplaint(server, ho, {
    contact: owner.mobile,
  });
  await refused(owner.get(`/complaints/${id}`), 403, 'not_allowed');
  await createTestWarranty(owner, serial);
  await ok(owner.get(`/complaints/${id}`));
});

test('the open-complaint check does not identify a complaint that the user may not see', async () => {
  const {serial} = await createTestComplaint(server, owner);
  assert.deepEqual(
    await ok(otherDealer.get(`/serials/${serial}/open-complaint`)),
    {exists: true, complaint: null},
  );
});

test('everyone who sees an open complaint may cancel it', async () => {
  const {serial} = await createSoldPumpWarranty();
  for (const user of [ho, owner, sellingDealer, raisingDealer]) {
    const {id} = await createTestComplaint(server, raisingDealer, {serial});
    assert.equal(
      (await ok(user.post(`/complaints/${id}/cancel`))).status,
      'cancelled',
    );
  }
});

test('an unrelated customer cannot cancel or rate', async () => {
  const path = `/complaints/${complaint.id}`;
  await refused(otherCustomer.post(`${path}/cancel`), 403, 'not_allowed');
  await refused(
    otherCustomer.post(`${path}/rate`, {rating: 1}),
    403,
    'not_allowed',
  );
});

test("a station gets 403 for every write to another station's job", async () => {
  const {id, jobCard, invoice} = complaint;
  for (const [method, path, body] of [
    ['POST', `/complaints/${id}/accept`, {}],
    ['POST', '/job-cards', buildJobCardInput({complaintId: id})],
    ['PUT', `/job-cards/${jobCard.id}`, buildJobCardInput()],
    ['POST', `/job-cards/${jobCard.id}/submit`, {}],
    ['POST', '/invoices', {jobCardId: jobCard.id}],
    ['PATCH', `/invoices/${invoice.id}`, {amount: 1}],
    ['POST', `/invoices/${invoice.id}/submit`, {}],
  ] as const) {
    await refused(otherStation.send(method, path, body), 403, 'not_allowed');
  }
});

test('a station cannot approve its own estimate', async () => {
  const {jobCard} = await createComplaintAt(server, 'estimate_pending', {
    ho,
    station,
  });
  await refused(
    station.post(`/job-cards/${jobCard.id}/approve`, {revision: 1}),
    403,
    'not_allowed',
  );
});

test('head office cannot create an invoice', async () => {
  const {jobCard} = await createComplaintAt(server, 'in_repair', {ho, station});
  await refused(
    ho.post('/invoices', {jobCardId: jobCard.id}),
    403,
    'not_allowed',
  );
});
