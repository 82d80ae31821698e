import fc from 'fast-check';
import {range} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {
  buildGstin,
  createComplaintAt,
  type RepairOptions,
} from '../support/complaints';
import {createPayableInvoice} from '../support/partnerRecords';
import {extractPageTexts, extractText} from '../support/pdf';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(server.stop);
const ho = await server.createUser('ho');
const customer = await server.createUser('customer', {name: 'Sample Customer'});
const station = await server.createUser('ss', {
  name: 'Gondal Pump Care',
  address: 'Market Yard\nGondal',
  gstin: buildGstin('24'),
});

const COMPANY = {
  companyName: 'Sample Pumps Ltd',
  address: 'MIDC, Pune',
  gstin: buildGstin('27'),
  gstRate: 18,
};
await ok(ho.patch('/admin/settings', COMPANY));

async function createApprovedInvoice(options: Partial<RepairOptions> = {}) {
  const complaint = await createComplaintAt(server, 'closed', {
    ho,
    station,
    raiser: customer,
    input: {address: 'Survey 42, Gondal'},
    ...options,
  });
  return complaint.invoice;
}

function downloadPdf({id}: {id: string}): Promise<Buffer> {
  return ok(ho.get(`/invoices/${id}/pdf`));
}

async function renderDescriptions(descriptions: string[]) {
  const lines = descriptions.map(description => ({
    description,
    qty: 1,
    rate: 10,
    chargeable: true,
  }));
  return downloadPdf(await createApprovedInvoice({jobCard: {lines}}));
}

const invoice = await createApprovedInvoice();
const invoicePath = `/invoices/${invoice.id}/pdf`;
const invoiceText = await extractText(await downloadPdf(invoice));

for (const [subject, expected] of Object.entries({
  title: 'TAX INVOICE',
  seller: `Gondal Pump Care Market Yard, Gondal GSTIN: ${station.gstin}`,
  buyer: 'Bill to Sample Customer Survey 42, Gondal',
  number: 'Invoice no.: S001/26-27/00001',
  date: 'Invoice date: 1 Mar 2027',
  'place of supply': 'Place of supply: Gujarat (24)',
  'reverse charge': 'Reverse charge: No',
  'part with its HSN': 'Impeller 84139190 2 ₹500.00 ₹1,000.00',
  'labour with its SAC': 'Labour 998717 1 ₹300.00 ₹300.00',
  'taxable value': 'Taxable value ₹1,300.00',
  'CGST and SGST': 'CGST @ 9% ₹117.00 SGST @ 9% ₹117.00',
  total: 'Total ₹1,534.00',
  'total in words': 'Rupees One Thousand Five Hundred Thirty Four Only',
  'signature line': 'For Gondal Pump Care Authorised signatory',
})) {
  test(`a tax invoice prints the ${subject}`, () => {
    assert.ok(invoiceText.includes(expected), invoiceText);
  });
}

test('the file is named after the invoice number', async () => {
  const {headers} = await ho.get(invoicePath);
  assert.equal(
    headers.get('content-disposition'),
    'attachment; filename="invoice-S001-26-27-00001.pdf"',
  );
});

test("an inter-state invoice prints the buyer's GSTIN and IGST", async () => {
  const payableInvoice = await createPayableInvoice(server, {ho, station});
  const text = await extractText(await downloadPdf(payableInvoice));
  assert.match(text, new RegExp(`MIDC, Pune GSTIN: ${COMPANY.gstin}`));
  assert.match(text, /₹1,300.00 IGST @ 18% ₹234.00 Total/);
});

test('an amount below the estimate prints a discount', async () => {
  const pdf = await downloadPdf(await createApprovedInvoice({amount: 100.25}));
  assert.match(
    await extractText(pdf),
    /Discount −₹1,199.75 Taxable value ₹100.25/,
  );
});

test('a station without a GSTIN gets a plain invoice', async () => {
  const plainInvoice = await createApprovedInvoice({
    station: await server.createUser('ss'),
  });
  const text = await extractText(await downloadPdf(plainInvoice));
  assert.match(text, /INVOICE.*Total ₹1,300.00/);
  assert.doesNotMatch(text, /TAX INVOICE|Taxable|[CSI]GST|Place of supply/);
});

test('later settings and station details do not change the PDF', async context => {
  const seller = await server.createUser('ss', {gstin: buildGstin('24')});
  const payableInvoice = await createPayableInvoice(server, {
    ho,
    station: seller,
  });
  const expected = await extractText(await downloadPdf(payableInvoice));

  context.after(() => ok(ho.patch('/admin/settings', COMPANY)));
  await ok(ho.patch('/admin/settings', {companyName: 'Renamed', gstRate: 5}));
  await ok(ho.patch(`/admin/users/${seller.id}`, {name: 'Renamed'}));

  assert.equal(await extractText(await downloadPdf(payableInvoice)), expected);
});

test('50 lines continue on a second page under a repeated header', async () => {
  const descriptions = range(50).map(index => `Part-${index}`);
  const pageTexts = await extractPageTexts(
    await renderDescriptions(descriptions),
  );
  assert.deepEqual(pageTexts.join(' ').match(/Part-\d+/g), descriptions);
  assert.match(pageTexts[1], /Description HSN\/SAC/);
});

test('a word of 200 characters wraps without loss', async () => {
  const text = await extractText(await renderDescriptions(['W'.repeat(200)]));
  const fragments = text.match(/\bW+\b/g)!;
  assert.ok(fragments.length > 1);
  assert.equal(fragments.join('').length, 200);
});

test('markup in a description prints literally', async () => {
  const description = '<b>Seal</b> (1) \\n {{total}}';
  const text = await extractText(await renderDescriptions([description]));
  assert.ok(text.includes(description), text);
});

test('a mixed-script description prints each script', async () => {
  const text = await extractText(await renderDescriptions(['V6 मोटर મોટર']));
  assert.match(text, /V6 मोटर મોટર/);
});

test('malformed Indic text and characters without a glyph still render', async () => {
  const codePoints = [...range(0x900, 0x980), ...range(0xa80, 0xb00)];
  const unit = fc.oneof(
    fc.constantFrom(...String.fromCodePoint(...codePoints)),
    fc.constantFrom(...'\u094d\u0acd\u200c\u200d\u202e\ufe0f\u0301😀த水م'),
  );
  const samples = fc.sample(fc.string({unit, minLength: 20}), {
    seed: 1,
    numRuns: 50,
  });
  assert.match(
    await extractText(await renderDescriptions(samples)),
    /TAX INVOICE/,
  );
});

test('an unapproved invoice has no PDF', async () => {
  const complaint = await createComplaintAt(server, 'invoice_pending', {
    ho,
    station,
  });
  await refused(
    station.get(`/invoices/${complaint.invoice.id}/pdf`),
    422,
    'invoice_not_approved',
  );
});

for (const user of [customer, station]) {
  test(`the complaint's ${user.role} gets the PDF`, async () => {
    const {headers} = await user.get(invoicePath);
    assert.equal(headers.get('content-type'), 'application/pdf');
  });
}

for (const role of ['customer', 'dealer', 'mechanic', 'ss'] as const) {
  test(`an unrelated ${role} gets 403`, async () => {
    const user = await server.createUser(role);
    await refused(user.get(invoicePath), 403, 'not_allowed');
  });
}
