import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {sumUnpaidInvoices} from '../../server/src/features/statements/statements.service';
import {ok, refused} from '../support/caller';
import {createComplaintAt} from '../support/complaints';
import {
  countConcurrentOutcomes,
  createPayableInvoice,
  createTestAmcPlan,
  createTestContract,
} from '../support/partnerRecords';
import {listNoticeKinds} from '../support/pumpRecords';
import {START_TIME, startTestServer} from '../support/testServer';
import type {TestUser} from '../support/testBackend';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
let station: TestUser;

beforeEach(async () => {
  server.setTime(START_TIME);
  station = await server.createUser('ss');
});

function createInvoice(amount: number) {
  return createPayableInvoice(server, {ho, station, amount});
}

function payInvoices(invoices: {id: string}[], overrides: object = {}) {
  return ho.post('/statements/pay', {
    ids: invoices.map(({id}) => id),
    reference: 'UTR 9902',
    ...overrides,
  });
}

function getStatement(month = '2027-03') {
  return ok(station.get(`/statements/${month}`));
}

test('a statement totals what was billed, paid and is owed', async () => {
  await ok(payInvoices([await createInvoice(1000)]));
  const unpaidInvoice = await createInvoice(250.5);
  const {billed, paid, owed, unpaidIds} = await getStatement();
  assert.deepEqual(
    {billed, paid, owed, unpaidIds},
    {billed: 1250.5, paid: 1000, owed: 250.5, unpaidIds: [unpaidInvoice.id]},
  );
});

test('the amount owed includes GST', async () => {
  station = await server.createUser('ss', {
    gstin: '27AAPFU0939F1ZV',
    address: 'Market Yard, Pune',
  });
  await createInvoice(1300);
  assert.equal((await getStatement()).owed, 1534);
});

test('a paid line shows the date and reference of its payment', async () => {
  const invoice = await createInvoice(1000);
  server.setTime('2027-04-10T10:00:00+05:30');
  await ok(payInvoices([invoice], {paidOn: '2027-04-08'}));
  const [{number, paidOn, reference}] = (await getStatement('2027-03')).items;
  assert.deepEqual(
    {number, paidOn, reference},
    {number: invoice.number, paidOn: '2027-04-08', reference: 'UTR 9902'},
  );
});

test('an invoice belongs to the month of its approval in India', async () => {
  server.setTime('2027-02-28T23:59:59+05:30');
  await createInvoice(100);
  server.setTime('2027-03-01T00:00:00+05:30');
  await createInvoice(200);
  const {items, otherUnpaidMonths} = await getStatement('2027-03');
  assert.deepEqual(
    items.map(line => line.total),
    [200],
  );
  assert.deepEqual(otherUnpaidMonths, [{month: '2027-02', owed: 100}]);
});

test('sumUnpaidInvoices adds the unpaid invoices of all months', async () => {
  await ok(payInvoices([await createInvoice(1000)]));
  await createInvoice(100);
  server.setTime('2027-04-10T10:00:00+05:30');
  await createInvoice(200);
  assert.equal(await sumUnpaidInvoices(server.db, station.id), 300);
});

test('an invoice that the customer pays is not payable by head office', async () => {
  const {invoice} = await createComplaintAt(server, 'closed', {ho, station});
  assert.deepEqual((await getStatement()).items, []);
  await refused(payInvoices([invoice]), 422, 'invoice_not_payable');
});

test('an invoice is not payable before its approval', async () => {
  const plan = await createTestAmcPlan(ho);
  const {serial} = await createTestContract(server, station, plan.id);
  const {invoice} = await createComplaintAt(server, 'invoice_pending', {
    ho,
    station,
    input: {serial},
  });
  assert.deepEqual((await getStatement()).items, []);
  await refused(payInvoices([invoice]), 422, 'invoice_not_payable');
});

test('a payment that includes a paid invoice records nothing', async () => {
  const invoices = [await createInvoice(100), await createInvoice(200)];
  await ok(payInvoices([invoices[0]]));
  await refused(payInvoices(invoices), 422, 'invoice_already_paid');
  assert.equal((await getStatement()).owed, 200);
});

test('20 concurrent payments of one invoice leave exactly one', async () => {
  const invoice = await createInvoice(1000);
  assert.deepEqual(
    await countConcurrentOutcomes(() => payInvoices([invoice])),
    {ok: 1, invoice_already_paid: 19},
  );
  const noticeKinds = await listNoticeKinds(station);
  assert.equal(noticeKinds.filter(kind => kind === 'invoice_paid').length, 1);
});

test("head office lists each station's totals for the month", async () => {
  station = await server.createUser('ss', {name: 'Deesa Rewinding'});
  await ok(payInvoices([await createInvoice(1000)]));
  await createInvoice(300);
  const {items} = await ok(ho.get('/statements/2027-03/stations?q=deesa'));
  assert.deepEqual(
    items.map(({ssId, invoiceCount, billed, paid, owed}) => ({
      ssId,
      invoiceCount,
      billed,
      paid,
      owed,
    })),
    [{ssId: station.id, invoiceCount: 2, billed: 1300, paid: 1000, owed: 300}],
  );
});

test("a station cannot read another station's statement", async () => {
  const otherStation = await server.createUser('ss');
  await refused(
    otherStation.get(`/statements/2027-03?ssId=${station.id}`),
    403,
    'not_allowed',
  );
  await refused(
    otherStation.get('/statements/2027-03/stations'),
    403,
    'not_allowed',
  );
});

test('a station cannot record a payment', async () => {
  const {id} = await createInvoice(1000);
  await refused(
    station.post('/statements/pay', {ids: [id], reference: 'UTR 1'}),
    403,
    'not_allowed',
  );
});

test('the station totals include what is still owed for the previous month', async () => {
  server.setTime('2026-12-31T23:00:00+05:30');
  await ok(payInvoices([await createInvoice(1000)]));
  await createInvoice(300);
  const {previousMonth} = await ok(ho.get('/statements/2027-01/stations'));
  assert.deepEqual(previousMonth, {month: '2026-12', owed: 300});
});

test("the notice of a payment targets the invoice's month", async () => {
  const invoice = await createInvoice(1000);
  server.setTime('2027-04-10T10:00:00+05:30');
  await ok(payInvoices([invoice]));
  const [{kind, targetId}] = (await ok(station.get('/inbox'))).items;
  assert.deepEqual(
    {kind, targetId},
    {kind: 'invoice_paid', targetId: '2027-03'},
  );
});
