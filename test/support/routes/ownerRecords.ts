import {ok} from '../caller';
import {createComplaintAt} from '../complaints';
import {createImage} from '../images';
import {
  adjustPoints,
  createTestAmcPlan,
  createTestContract,
} from '../partnerRecords';
import {createTestSale, createTestWarranty, toOwnerInput} from '../pumpRecords';
import type {TestUser, TestBackend} from '../testBackend';

export const PHOTO_BYTES = await createImage().jpeg().toBuffer();

export function buildSchemeInput(name: string) {
  return {
    name,
    event: 'sale',
    points: 5,
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  };
}

export const NEWS_INPUT = {
  type: 'bulletin',
  title: {en: 'Dealer meet', gu: 'ડીલર મીટ'},
  body: {en: 'At the Rajkot branch.'},
  roles: ['dealer'],
  publishedAt: '2027-01-01T00:00:00Z',
};

function uploadPhoto(author: TestUser) {
  return ok(author.upload('/media', PHOTO_BYTES, 'photo.jpg'));
}

/** Creates one record of each kind, around a pump that the dealer sold to the customer. */
export async function createOwnerRecords(
  backend: TestBackend,
  {customer, dealer, mechanic, ss: station, ho}: Record<string, TestUser>,
) {
  const model = await backend.createModel();
  const part = await backend.createPart({modelIds: [model.id]});
  const plan = await createTestAmcPlan(ho);
  const rule = await ok(
    ho.post('/reward-rules', {event: 'sale', role: 'dealer', points: 10}),
  );
  const scheme = await ok(ho.post('/reward-schemes', buildSchemeInput('Rabi')));
  const post = await ok(ho.post('/news', NEWS_INPUT));

  const {serial} = await backend.createPump({
    modelId: model.id,
    dealerId: dealer.id,
  });
  const stockPump = await backend.createPump({
    modelId: model.id,
    dealerId: dealer.id,
  });
  const buyer = toOwnerInput(customer);
  const sale = await createTestSale(dealer, serial, {
    ...buyer,
    mechanicMobile: mechanic.mobile,
  });
  const billPhoto = await uploadPhoto(customer);
  const warranty = await createTestWarranty(customer, serial, {
    billPhotoUrl: billPhoto.url,
  });
  const dealerContract = await createTestContract(backend, dealer, plan.id, {
    ...buyer,
    serial,
  });
  const stationContract = await createTestContract(
    backend,
    station,
    plan.id,
    buyer,
  );

  const faultPhoto = await uploadPhoto(customer);
  const jobPhoto = await uploadPhoto(station);
  const input = {serial, contact: customer.mobile};
  const complaint = await createComplaintAt(backend, 'closed', {
    ho,
    station,
    raiser: customer,
    input: {...input, photoUrls: [faultPhoto.url]},
    jobCard: {photoUrls: [jobPhoto.url]},
  });
  const assignedComplaint = await createComplaintAt(backend, 'assigned', {
    ho,
    station,
    raiser: customer,
    input,
  });
  const spareOrder = await ok(
    station.post('/spare-orders', {
      lines: [{partId: part.id, qty: 1}],
      complaintId: complaint.id,
    }),
  );

  const dealerEntry = await adjustPoints(ho, dealer, 1_000_000);
  const mechanicEntry = await adjustPoints(ho, mechanic, 1_000_000);
  const redemption = await ok(dealer.post('/redemptions', {points: 1}));

  return {
    model,
    part,
    plan,
    rule,
    scheme,
    post,
    serial,
    stockPump,
    sale,
    billPhoto,
    warranty,
    dealerContract,
    stationContract,
    faultPhoto,
    jobPhoto,
    complaint,
    assignedComplaint,
    spareOrder,
    dealerEntry,
    mechanicEntry,
    redemption,
  };
}
