import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {decodeQrCodes, extractText, rasterizeFirstPage} from '../support/pdf';
import {
  createDealerWithPump,
  createRegisteredPump,
  createTestAmc,
  createTestWarranty,
  getPump,
  toOwnerInput,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const owner = await server.createUser('customer', {name: 'Sample Customer'});
const station = await server.createUser('ss');
const amcSeller = await server.createUser('ss');
const {dealer, serial} = await createDealerWithPump(server);
const warranty = await createTestWarranty(owner, serial, {
  purchaseDate: server.today(),
});
const contract = await createTestAmc(ho, amcSeller, serial, owner);
await createComplaintAt(server, 'assigned', {
  ho,
  station,
  raiser: owner,
  input: {serial},
});

const getWarrantyPath = (id: string) => `/warranties/${id}/certificate`;
const getAmcPath = (id: string) => `/amc-contracts/${id}/certificate`;

async function downloadText(path: string, user = ho) {
  return extractText(await ok(user.get(path)));
}

for (const {kind, getPath, id} of [
  {kind: 'Warranty', getPath: getWarrantyPath, id: warranty.id},
  {kind: 'AMC', getPath: getAmcPath, id: contract.id},
]) {
  const path = getPath(id);

  test(`${kind}: the certificate prints the period, pump and customer`, async () => {
    const text = await downloadText(path);
    assert.match(text, new RegExp(`${kind} Certificate Period of cover`));
    assert.match(text, /1 Mar 2027 – 1 Mar 2028/);
    assert.match(
      text,
      new RegExp(`${serial} Model V6 Borewell.* 7.5 / 10 / 3`),
    );
    assert.match(text, new RegExp(`Sample Customer Mobile ${owner.mobile}`));
  });

  test(`${kind}: the QR code decodes to the serial`, async () => {
    const image = await rasterizeFirstPage(await ok(ho.get(path)));
    assert.deepEqual(await decodeQrCodes(image), [serial]);
  });

  for (const user of [owner, dealer, station]) {
    test(`${kind}: the pump's ${user.role} gets the certificate`, async () => {
      const {headers} = await user.get(path);
      assert.equal(headers.get('content-type'), 'application/pdf');
    });
  }

  for (const role of ['customer', 'dealer', 'mechanic', 'ss'] as const) {
    test(`${kind}: an unrelated ${role} gets 403`, async () => {
      const user = await server.createUser(role);
      await refused(user.get(path), 403, 'not_allowed');
    });
  }

  test(`${kind}: an unknown id gets 404`, async () => {
    await refused(ho.get(getPath(randomUUID())), 404, 'not_found');
  });
}

test("a contract's seller gets its certificate, with the plan and price", async () => {
  const text = await downloadText(getAmcPath(contract.id), amcSeller);
  assert.match(text, new RegExp(`Plan ${contract.planName} Price ₹2,000`));
});

// Extraction garbles vowel signs, so these two tests match a word without any.
test("a certificate defaults to the profile's language", async () => {
  const user = await server.createUser('ho', {language: 'gu'});
  assert.match(await downloadText(getWarrantyPath(warranty.id), user), /કવર/);
});

test("the language parameter overrides the profile's language", async () => {
  assert.match(
    await downloadText(`${getWarrantyPath(warranty.id)}?language=hi`),
    /कवर/,
  );
});

test('the certificate of expired cover is marked expired', async () => {
  const pump = await createRegisteredPump(server);
  assert.match(
    await downloadText(getWarrantyPath(pump.warranty.id)),
    /EXPIRED/,
  );
});

test('a void warranty has no certificate', async () => {
  const {id} = (await createRegisteredPump(server)).warranty;
  await ok(ho.post(`/warranties/${id}/void`, {reason: 'Wrong serial'}));
  await refused(ho.get(getWarrantyPath(id)), 422, 'cover_cancelled');
});

test('a cancelled contract has no certificate', async () => {
  const pump = await server.createPump();
  const {id} = await createTestAmc(ho, amcSeller, pump.serial, owner);
  await ok(ho.post(`/amc-contracts/${id}/cancel`, {reason: 'Refunded'}));
  await refused(ho.get(getAmcPath(id)), 422, 'cover_cancelled');
});

test("a new owner cannot read the previous owner's AMC certificate", async () => {
  const pump = await createRegisteredPump(server);
  const {id} = await createTestAmc(ho, amcSeller, pump.serial, pump.customer);
  await ok(
    ho.post(`/warranties/${pump.warranty.id}/transfer`, {
      ...toOwnerInput(owner),
      location: 'Survey 7, Jetpur',
      reason: 'Farm sold',
    }),
  );
  await refused(owner.get(getAmcPath(id)), 403, 'not_allowed');
});

test('a pump lookup reports who can read the AMC certificate', async () => {
  const otherCustomer = await server.createUser('customer');
  assert.equal((await getPump(owner, serial)).amc.canReadCertificate, true);
  assert.equal(
    (await getPump(otherCustomer, serial)).amc.canReadCertificate,
    false,
  );
});
