import {ok} from './caller';
import type {TestUser, TestBackend} from './testBackend';

/** Earlier than every test clock and later than the default manufacture date. */
export const SALE_DATE = '2024-03-01';

export function buildSaleInput(serial: string, overrides: object = {}) {
  return {
    serial,
    customerName: 'Sample Customer',
    customerMobile: '9876504321',
    saleDate: SALE_DATE,
    invoiceNo: 'INV-1001',
    ...overrides,
  };
}

export function buildWarrantyInput(serial: string, overrides: object = {}) {
  return {
    serial,
    purchaseDate: SALE_DATE,
    location: 'Survey 42, Gondal',
    ...overrides,
  };
}

export async function createDealerWithPump(backend: TestBackend) {
  const dealer = await backend.createUser('dealer');
  const {serial} = await backend.createPump({dealerId: dealer.id});
  return {dealer, serial};
}

/** A pump that `dealer` sold to `customer`, who then registered it. */
export async function createRegisteredPump(backend: TestBackend) {
  const {dealer, serial} = await createDealerWithPump(backend);
  const customer = await backend.createUser('customer');
  const sale = await createTestSale(dealer, serial, toOwnerInput(customer));
  const warranty = await createTestWarranty(customer, serial);
  return {dealer, customer, serial, sale, warranty};
}

export function toOwnerInput({name, mobile}: {name: string; mobile: string}) {
  return {customerName: name, customerMobile: mobile};
}

export async function createTestAmc(
  ho: TestUser,
  seller: TestUser,
  serial: string,
  customer: TestUser,
) {
  const plan = await ok(
    ho.post('/amc-plans', {
      name: `Care ${serial}`,
      months: 12,
      price: 2000,
      payoutPct: 10,
    }),
  );
  return ok(
    seller.post('/amc-contracts', {
      serial,
      planId: plan.id,
      paymentMode: 'cash',
      ...toOwnerInput(customer),
    }),
  );
}

export function createTestSale(
  seller: TestUser,
  serial: string,
  overrides?: object,
) {
  return ok(seller.post('/sales', buildSaleInput(serial, overrides)));
}

/** A dealer `registrar` must pass `customerName` and `customerMobile` in `overrides`. */
export function createTestWarranty(
  registrar: TestUser,
  serial: string,
  overrides?: object,
) {
  return ok(
    registrar.post('/warranties', buildWarrantyInput(serial, overrides)),
  );
}

export function getPump(viewer: TestUser, serial: string) {
  return ok(viewer.get(`/serials/${encodeURIComponent(serial)}`));
}

export async function listHistory(
  viewer: TestUser,
  serial: string,
): Promise<any[]> {
  return (await ok(viewer.get(`/serials/${serial}/history`))).items;
}

/** Returns the `serial` of every item on the page at `path`. */
export async function listSerials(
  viewer: TestUser,
  path: string,
): Promise<string[]> {
  const {items} = await ok(viewer.get(path));
  return items.map((item: any) => item.serial);
}

export async function listFlagReasons(
  ho: TestUser,
  serial: string,
): Promise<string[]> {
  const {items} = await ok(ho.get(`/flags?q=${serial}`));
  return items.map((flag: any) => flag.reason).sort();
}

/** Returns the points of each ledger entry, oldest first. */
export async function listPoints(earner: TestUser): Promise<number[]> {
  const {items} = await ok(earner.get('/rewards'));
  return items.map((entry: any) => entry.points).reverse();
}

export async function listNoticeKinds(user: TestUser): Promise<string[]> {
  const {items} = await ok(user.get('/inbox'));
  return items.map((notice: any) => notice.kind);
}

export const TEST_POINTS = {
  dealerSale: 10,
  dealerWarranty: 5,
  mechanicSale: 4,
  mechanicWarranty: 2,
};

export async function createTestRewardRules(ho: TestUser) {
  for (const [event, role, points] of [
    ['sale', 'dealer', TEST_POINTS.dealerSale],
    ['warranty', 'dealer', TEST_POINTS.dealerWarranty],
    ['sale', 'mechanic', TEST_POINTS.mechanicSale],
    ['warranty', 'mechanic', TEST_POINTS.mechanicWarranty],
  ]) {
    await ok(ho.post('/reward-rules', {event, role, points}));
  }
}
