import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {createImage} from '../support/images';
import {
  createDealerWithPump,
  createTestSale,
  createTestWarranty,
  getPump,
  listHistory,
  toOwnerInput,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const LOCATION = 'Survey 42, Gondal';

/** A pump with a sale, a warranty with a bill photo, and a closed repair. */
async function createRepairedPump() {
  const {dealer, serial} = await createDealerWithPump(server);
  const owner = await server.createUser('customer');
  const mechanic = await server.createUser('mechanic', {dealerId: dealer.id});
  const station = await server.createUser('ss');
  const photo = await createImage().jpeg().toBuffer();
  const {url: billPhotoUrl} = await ok(
    owner.upload('/media', photo, 'bill.jpg'),
  );
  await createTestSale(dealer, serial, {
    ...toOwnerInput(owner),
    mechanicMobile: mechanic.mobile,
  });
  const warranty = await createTestWarranty(owner, serial, {
    location: LOCATION,
    billPhotoUrl,
  });
  await createComplaintAt(server, 'closed', {
    ho,
    station,
    raiser: owner,
    input: {serial},
  });
  return {serial, dealer, owner, mechanic, station, warranty};
}

async function createTransferredPump() {
  const pump = await createRepairedPump();
  const newOwner = await server.createUser('customer');
  await ok(
    ho.post(`/warranties/${pump.warranty.id}/transfer`, {
      ...toOwnerInput(newOwner),
      location: 'Jetpur',
      reason: `Bought from ${pump.owner.mobile}`,
    }),
  );
  return {...pump, newOwner};
}

const repaired = await createRepairedPump();

const AUTHORISED_VIEWERS = {
  'the owner': repaired.owner,
  'the selling dealer': repaired.dealer,
  'the assigned station': repaired.station,
  'head office': ho,
};
const OTHER_VIEWERS = {
  'another customer': await server.createUser('customer'),
  'another dealer': await server.createUser('dealer'),
  'another station': await server.createUser('ss'),
  'the helping mechanic': repaired.mechanic,
};

for (const [viewerName, viewer] of Object.entries(AUTHORISED_VIEWERS)) {
  test(`${viewerName} reads the owner's mobile and location`, async () => {
    const {holder, warranty} = await getPump(viewer, repaired.serial);
    assert.deepEqual(
      [holder.mobile, warranty.location],
      [repaired.owner.mobile, LOCATION],
    );
  });

  test(`${viewerName} reads the bill photo`, async () => {
    assert.equal(
      (await viewer.get(repaired.warranty.billPhotoUrl)).status,
      200,
    );
  });

  test(`${viewerName} reads the history`, async () => {
    const history = await listHistory(viewer, repaired.serial);
    assert.deepEqual(
      history.map(entry => entry.kind),
      ['sold', 'registered', 'complaint'],
    );
  });
}

for (const [viewerName, viewer] of Object.entries(OTHER_VIEWERS)) {
  test(`${viewerName} gets the cover dates and a masked holder only`, async () => {
    const {holder, warranty, sale, customerId} = await getPump(
      viewer,
      repaired.serial,
    );
    assert.deepEqual(holder, {
      name: repaired.owner.name,
      mobile: `••••••${repaired.owner.mobile.slice(-4)}`,
    });
    assert.equal(warranty.endDate, repaired.warranty.endDate);
    assert.deepEqual(
      [sale, customerId, warranty.location, warranty.billPhotoUrl],
      [null, null, null, null],
    );
  });

  test(`${viewerName} cannot read the bill photo`, async () => {
    assert.equal(
      (await viewer.get(repaired.warranty.billPhotoUrl)).status,
      403,
    );
  });

  test(`${viewerName} gets an empty history`, async () => {
    assert.deepEqual(await listHistory(viewer, repaired.serial), []);
  });
}

test('the history holds every step of a repair', async () => {
  const {complaint} = (await listHistory(repaired.owner, repaired.serial)).at(
    -1,
  );
  assert.deepEqual(
    complaint.timeline.map((step: any) => step.status),
    [
      'open',
      'assigned',
      'accepted',
      'inspected',
      'estimate_pending',
      'estimate_approved',
      'in_repair',
      'invoice_pending',
      'closed',
    ],
  );
});

test("the helping mechanic's list of sales masks the buyer's mobile", async () => {
  const {items} = await ok(repaired.mechanic.get('/sales'));
  assert.match(items[0].customerMobile, /^•{6}\d{4}$/);
});

test('a mechanic reads the mobile that they entered', async () => {
  const {serial} = await createDealerWithPump(server);
  const mechanic = await server.createUser('mechanic');
  const sale = await createTestSale(mechanic, serial);
  assert.equal(
    (await getPump(mechanic, serial)).holder.mobile,
    sale.customerMobile,
  );
});

test("no response to a new owner holds the previous owner's details", async () => {
  const {serial, owner, newOwner, warranty} = await createTransferredPump();
  const privateValues = [
    owner.name,
    owner.mobile,
    LOCATION,
    warranty.billPhotoUrl,
    'no_water',
  ];

  for (const path of [
    '/serials',
    `/serials/${serial}`,
    `/serials/${serial}/history`,
    '/warranties',
  ]) {
    const json = JSON.stringify(await ok(newOwner.get(path)));
    assert.deepEqual(
      privateValues.filter(value => json.includes(value)),
      [],
      path,
    );
  }
});

test('the previous owner and their station get the new owner masked', async () => {
  const {serial, owner, station} = await createTransferredPump();
  for (const viewer of [owner, station]) {
    assert.match((await getPump(viewer, serial)).holder.mobile, /^•{6}\d{4}$/);
  }
});

test("a pump's next dealer does not read a reversed sale", async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const nextDealer = await server.createUser('dealer');
  const sale = await createTestSale(dealer, serial);
  await ok(ho.post(`/sales/${sale.id}/reverse`, {reason: 'Returned'}));
  await ok(
    ho.post('/serials/dispatch', {
      serials: [serial],
      dealerId: nextDealer.id,
      reason: 'Order 17',
    }),
  );

  const history = await listHistory(nextDealer, serial);
  assert.deepEqual(
    history.map(entry => entry.kind),
    ['moved'],
  );
});

test('a corrected buyer does not read the mobile that was replaced', async () => {
  const {dealer, serial} = await createDealerWithPump(server);
  const buyer = await server.createUser('customer');
  const sale = await createTestSale(dealer, serial);
  await ok(
    ho.patch(`/sales/${sale.id}`, {
      ...toOwnerInput(buyer),
      reason: 'Wrong customer',
    }),
  );

  assert.deepEqual((await listHistory(buyer, serial)).at(-1).changes, []);
});

test('the selling dealer still reads the bill photo after a replacement', async () => {
  const {serial, dealer, warranty} = await createRepairedPump();
  const {serial: newSerial} = await server.createPump();
  await ok(
    ho.post(`/serials/${serial}/replace`, {newSerial, reason: 'Beyond repair'}),
  );

  assert.equal((await dealer.get(warranty.billPhotoUrl)).status, 200);
});
