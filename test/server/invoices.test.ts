import {sql} from 'drizzle-orm';
import {pick, range} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {buildGstin, createComplaintAt} from '../support/complaints';
import {
  countConcurrentOutcomes,
  createPayableInvoice,
} from '../support/partnerRecords';
import {START_TIME, startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const station = await server.createUser('ss', {
  gstin: buildGstin('24'),
  address: 'Market Yard, Gondal',
});
const staff = {ho, station};

const COMPANY = {
  companyName: 'Sample Pumps Ltd',
  address: 'MIDC, Pune',
  gstin: buildGstin('27'),
  gstRate: 18,
};
const TAX_FIELDS = ['cgst', 'sgst', 'igst', 'total', 'placeOfSupply'];

beforeEach(async () => {
  server.setTime(START_TIME);
  await ok(ho.patch('/admin/settings', COMPANY));
});

async function postInvoice(amount?: number) {
  const {jobCard} = await createComplaintAt(server, 'in_repair', staff);
  return station.post('/invoices', {jobCardId: jobCard.id, amount});
}

async function createPendingInvoice(seller = station) {
  return (
    await createComplaintAt(server, 'invoice_pending', {ho, station: seller})
  ).invoice;
}

function postDecision({id, revision}: any, decision: string) {
  return ho.post(`/invoices/${id}/${decision}`, {revision, remark: 'Checked'});
}

for (const status of ['inspected', 'estimate_pending'] as const) {
  test(`an invoice cannot be created in status ${status}`, async () => {
    const {jobCard} = await createComplaintAt(server, status, staff);
    await refused(
      station.post('/invoices', {jobCardId: jobCard.id}),
      422,
      'estimate_not_approved',
    );
  });
}

test('a new invoice is an unnumbered draft for the approved total', async () => {
  const {status, number, amount} = await ok(postInvoice());
  assert.deepEqual([status, number, amount], ['draft', null, 1300]);
});

test('an invoice cannot be created one paisa above the estimate', async () => {
  await refused(postInvoice(1300.01), 422, 'amount_above_estimate');
});

test('an invoice cannot be raised above the estimate by an edit', async () => {
  const {id} = await ok(postInvoice());
  await refused(
    station.patch(`/invoices/${id}`, {amount: 1300.01}),
    422,
    'amount_above_estimate',
  );
});

test('an amount below the estimate is a discount', async () => {
  assert.equal((await ok(postInvoice(1199.9))).discount, 100.1);
});

test('of concurrent creations for one job, one succeeds', async () => {
  const {jobCard} = await createComplaintAt(server, 'in_repair', staff);
  const outcomes = await countConcurrentOutcomes(() =>
    station.post('/invoices', {jobCardId: jobCard.id}),
  );
  assert.deepEqual(outcomes, {ok: 1, invoice_exists: 19});
});

test('a customer pays CGST and SGST, each rounded separately', async () => {
  assert.deepEqual(pick(await ok(postInvoice(100.25)), TAX_FIELDS), {
    cgst: 9.02,
    sgst: 9.02,
    igst: 0,
    total: 118.29,
    placeOfSupply: 'Gujarat (24)',
  });
});

test('head office in another state pays IGST', async () => {
  const invoice = await createPayableInvoice(server, staff);
  assert.deepEqual(pick(invoice, TAX_FIELDS), {
    cgst: 0,
    sgst: 0,
    igst: 234,
    total: 1534,
    placeOfSupply: 'Maharashtra (27)',
  });
});

test("head office in the station's state pays CGST and SGST", async () => {
  const localStation = await server.createUser('ss', {gstin: buildGstin('27')});
  const invoice = await createPayableInvoice(server, {
    ho,
    station: localStation,
  });
  assert.deepEqual(pick(invoice, TAX_FIELDS), {
    cgst: 117,
    sgst: 117,
    igst: 0,
    total: 1534,
    placeOfSupply: 'Maharashtra (27)',
  });
});

test('a station without a GSTIN charges no tax', async () => {
  const invoice = await createPendingInvoice(await server.createUser('ss'));
  assert.deepEqual(pick(invoice, TAX_FIELDS), {
    cgst: 0,
    sgst: 0,
    igst: 0,
    total: 1300,
    placeOfSupply: null,
  });
});

test("lines carry the part's HSN, the default HSN or the SAC", async () => {
  const part = await server.createPart({hsn: '84821011'});
  const line = {description: 'Bearing', qty: 1, rate: 100};
  const {invoice} = await createComplaintAt(server, 'closed', {
    ...staff,
    jobCard: {lines: [{...line, partId: part.id}, line]},
  });
  assert.deepEqual(
    invoice.lines.map((invoiceLine: any) => invoiceLine.taxCode),
    ['84821011', '84139190', '998717'],
  );
});

test('an invoice stores the name, address and GSTIN of both parties', async () => {
  const {seller, buyer} = await createPayableInvoice(server, staff);
  assert.deepEqual(seller, pick(station, 'name', 'address', 'gstin'));
  assert.deepEqual(buyer, {
    name: COMPANY.companyName,
    ...pick(COMPANY, 'address', 'gstin'),
  });
});

test('later settings do not change an approved invoice', async () => {
  const invoice = await createPayableInvoice(server, staff);
  await ok(
    ho.patch('/admin/settings', {companyName: 'Renamed Ltd', gstRate: 5}),
  );
  assert.deepEqual(await ok(ho.get(`/invoices/${invoice.id}`)), invoice);
});

for (const status of ['invoice_pending', 'closed'] as const) {
  test(`an invoice is frozen in status ${status}`, async () => {
    const {invoice} = await createComplaintAt(server, status, staff);
    await refused(
      station.patch(`/invoices/${invoice.id}`, {amount: 1}),
      422,
      'invoice_frozen',
    );
    await refused(
      station.post(`/invoices/${invoice.id}/submit`),
      422,
      'invoice_frozen',
    );
  });
}

test('the database rejects a change to an approved invoice', async () => {
  const {invoice} = await createComplaintAt(server, 'closed', staff);
  await assert.rejects(
    server.db.execute(
      sql`update invoices set amount = 1 where id = ${invoice.id}`,
    ),
  );
});

test('a rejection leaves the complaint at invoice_pending', async () => {
  const invoice = await createPendingInvoice();
  await ok(postDecision(invoice, 'reject'));
  const complaint = await ok(ho.get(`/complaints/${invoice.complaintId}`));
  assert.deepEqual(
    [complaint.status, complaint.invoice.status],
    ['invoice_pending', 'rejected'],
  );
});

test('a rejected invoice cannot be approved until it is resubmitted', async () => {
  const invoice = await createPendingInvoice();
  await ok(postDecision(invoice, 'reject'));
  await refused(postDecision(invoice, 'approve'), 422, 'not_awaiting_decision');
});

test('a corrected invoice is approved only with its new revision', async () => {
  const invoice = await createPendingInvoice();
  await ok(postDecision(invoice, 'reject'));
  await ok(station.patch(`/invoices/${invoice.id}`, {amount: 1000}));
  const corrected = await ok(station.post(`/invoices/${invoice.id}/submit`));
  await refused(postDecision(invoice, 'approve'), 422, 'stale_revision');
  assert.equal((await ok(postDecision(corrected, 'approve'))).total, 1180);
});

test('of concurrent decisions, one succeeds', async () => {
  const invoice = await createPendingInvoice();
  const outcomes = await countConcurrentOutcomes(index =>
    postDecision(invoice, index % 2 ? 'reject' : 'approve'),
  );
  assert.deepEqual(outcomes, {ok: 1, not_awaiting_decision: 19});
});

test('50 concurrent approvals give consecutive numbers', async () => {
  const newStation = await server.createUser('ss');
  const pending = await Promise.all(
    range(50).map(() => createPendingInvoice(newStation)),
  );
  const approved = await Promise.all(
    pending.map(invoice => ok(postDecision(invoice, 'approve'))),
  );
  const prefix = approved[0].number.slice(0, 4);
  assert.deepEqual(
    approved.map(invoice => invoice.number).sort(),
    range(1, 51).map(
      sequence => `${prefix}/26-27/${String(sequence).padStart(5, '0')}`,
    ),
  );
});

test('each station has its own series', async () => {
  const first = await createPendingInvoice(await server.createUser('ss'));
  const second = await createPendingInvoice(await server.createUser('ss'));
  for (const invoice of [first, second]) {
    assert.match(
      (await ok(postDecision(invoice, 'approve'))).number,
      /^S\d{3}\/26-27\/00001$/,
    );
  }
});

test('the series restarts at midnight IST on 1 April', async () => {
  const newStation = await server.createUser('ss');
  const suffixes: string[] = [];
  for (const time of [
    '03-31T12:00:00',
    '03-31T23:59:59.999',
    '04-01T00:00:00',
  ]) {
    const invoice = await createPendingInvoice(newStation);
    server.setTime(`2027-${time}+05:30`);
    suffixes.push((await ok(postDecision(invoice, 'approve'))).number.slice(5));
  }
  assert.deepEqual(suffixes, ['26-27/00001', '26-27/00002', '27-28/00001']);
});
