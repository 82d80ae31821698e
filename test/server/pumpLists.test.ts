import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  createRegisteredPump,
  createTestSale,
  createTestWarranty,
  getPump,
  listSerials,
} from '../support/pumpRecords';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const ho = await server.createUser('ho');
const branch = await server.createBranch();
const dealer = await server.createUser('dealer');
const mechanic = await server.createUser('mechanic', {
  dealerId: dealer.id,
  branchId: branch.id,
});
const owner = await server.createUser('customer', {
  name: 'અંબિકા Farm',
  mobile: '9822200001',
});
const model = await server.createModel();

await server.createPump({serial: '000120'});
await server.createPump({
  serial: 'A/DISPATCHED',
  dealerId: dealer.id,
  status: 'in_stock',
});
await server.createPump({serial: 'B-RECEIVED', dealerId: dealer.id});
await server.createPump({
  serial: 'C-SOLD',
  dealerId: dealer.id,
  modelId: model.id,
});
await server.createPump({serial: 'D-REGISTERED', dealerId: dealer.id});
const receipt = await createTestSale(mechanic, 'C-SOLD', {
  customerName: 'Narmada Dairy',
  customerMobile: '9822200002',
  saleDate: '2027-02-10',
  invoiceNo: 'AM/1042',
});
await createTestWarranty(owner, 'D-REGISTERED', {purchaseDate: '2027-01-15'});
const {serial: otherSerial} = await createRegisteredPump(server);

test('without a reward rule a sale is stored with 0 points', () => {
  assert.equal(receipt.points, 0);
});

test('leading zeros are part of a serial', async () => {
  assert.equal((await getPump(owner, '000120')).serial, '000120');
  await refused(owner.get('/serials/120'), 404, 'serial_not_recognised');
});

test('a lookup ignores case and spaces, and accepts a slash', async () => {
  assert.equal((await getPump(owner, ' a/dis patched')).serial, 'A/DISPATCHED');
});

const HO_FILTERS: [string, string, string[]][] = [
  ['status at_factory', '/serials?status=at_factory', ['000120']],
  ['status in_stock', '/serials?status=in_stock', ['000120', 'A/DISPATCHED']],
  ['modelId', `/serials?modelId=${model.id}`, ['C-SOLD']],
  [
    'dealerId and status',
    `/serials?dealerId=${dealer.id}&status=registered`,
    ['D-REGISTERED'],
  ],
  ['part of a serial', '/serials?q=receiv', ['B-RECEIVED']],
  ["the buyer's name", '/serials?q=dairy narmada', ['C-SOLD']],
  ["the buyer's mobile", '/serials?q=098222 00002', ['C-SOLD']],
  ["the owner's name", '/serials?q=અંબિકા', ['D-REGISTERED']],
  ["the owner's mobile", '/serials?q=9822200001', ['D-REGISTERED']],
  ['a literal percent sign', '/serials?q=%25', []],
  ['page and size', '/serials?page=2&size=2', ['B-RECEIVED', 'C-SOLD']],
  ['invoice number', '/sales?q=am/1042', ['C-SOLD']],
  ["the buyer's name", '/sales?q=narmada', ['C-SOLD']],
  ['inclusive dates', '/sales?from=2027-02-10&to=2027-02-10', ['C-SOLD']],
  ['sellerId', `/sales?sellerId=${mechanic.id}`, ['C-SOLD']],
  ['modelId', `/sales?modelId=${model.id}`, ['C-SOLD']],
  ["the seller's branch", `/sales?branchId=${branch.id}`, ['C-SOLD']],
  ['status active', '/warranties?status=active', ['D-REGISTERED']],
  ['status expired', '/warranties?status=expired', [otherSerial]],
  ['part of a serial', '/warranties?q=d-reg', ['D-REGISTERED']],
  ["the owner's mobile", '/warranties?q=9822200001', ['D-REGISTERED']],
];

for (const [filterName, path, expectedSerials] of HO_FILTERS) {
  test(`${path.split('?')[0]} filters by ${filterName}`, async () => {
    assert.deepEqual(await listSerials(ho, path), expectedSerials);
  });
}

test('sales are ordered by saleDate, latest first', async () => {
  assert.deepEqual(await listSerials(ho, '/sales'), ['C-SOLD', otherSerial]);
});

test('hasMore is false only on the last page', async () => {
  assert.equal((await ok(ho.get('/serials?size=3'))).hasMore, true);
  assert.equal((await ok(ho.get('/serials?size=3&page=2'))).hasMore, false);
});

for (const [viewer, path, expectedSerials] of [
  [
    dealer,
    '/serials',
    ['A/DISPATCHED', 'B-RECEIVED', 'C-SOLD', 'D-REGISTERED'],
  ],
  [dealer, '/sales', ['C-SOLD']],
  [dealer, '/warranties', ['D-REGISTERED']],
  [mechanic, '/sales', ['C-SOLD']],
  [owner, '/serials', ['D-REGISTERED']],
  [owner, '/serials?q=9822200002', []],
  [owner, '/warranties', ['D-REGISTERED']],
] as const) {
  test(`${path} returns only the own records of a ${viewer.role}`, async () => {
    assert.deepEqual(await listSerials(viewer, path), expectedSerials);
  });
}
