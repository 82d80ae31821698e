import {REPORT_NAMES} from '@pumpsetu/domain';
import {zipObject} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import readWorkbook from 'read-excel-file/node';
import {ok, refused} from '../support/caller';
import {buildGstin} from '../support/complaints';
import {readTestWorkbook} from '../support/imports';
import {createReportData} from '../support/reportData';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {ho, north, south} = await createReportData(server);

/** The rows of the export's first sheet, as objects keyed by column title. */
async function readExport(path: string, user = ho): Promise<any[]> {
  const [titles, ...rows] = await readTestWorkbook(
    await ok(user.get(`/exports/${path}`)),
  );
  return rows.map(row => zipObject(titles, row));
}

for (const [name, listPath, query, expectedCount] of [
  ['serials', '/serials', 'status=registered', 3],
  ['serials', '/serials', 'q=9876500002', 2],
  ['sales', '/sales', 'from=2027-02-01&subset=not_reversed', 3],
  ['warranties', '/warranties', 'status=active&q=9876500001', 2],
  ['complaints', '/complaints', 'status=unfinished', 4],
  ['invoices', '/invoices', 'payer=ho', 2],
  ['payouts', '/payouts', 'status=due&q=north', 2],
  ['ledger', '/rewards', `branchId=${south.branchId}&month=2027-02`, 4],
] as const) {
  const filterNames = [...new URLSearchParams(query).keys()].join(' and ');
  test(`the ${name} export has the rows of its list, filtered by ${filterNames}`, async () => {
    const rows = await readExport(`${name}?${query}`);
    const {items} = await ok(ho.get(`${listPath}?${query}`));
    assert.equal(rows.length, expectedCount);
    assert.deepEqual(
      rows.map(row => row['Serial number']),
      items.map(item => item.serial),
    );
  });
}

test('serials and mobiles are text cells', async () => {
  const [row] = await readExport('sales?from=2027-03-01');
  assert.deepEqual(
    [row['Serial number'], row['Customer mobile']],
    ['006', '9876500002'],
  );
});

test('a day is a date cell', async () => {
  const [row] = await readExport('sales?from=2027-03-01');
  assert.deepEqual(row['Sale date'], new Date('2027-03-05'));
});

test('text that starts with = is not a formula', async () => {
  const [row] = await readExport(
    `sales?subset=unregistered&branchId=${north.branchId}`,
  );
  assert.equal(row['Customer name'], '=1+1');
});

test('an invoice row has the parties and each tax, with money as numbers', async () => {
  assert.deepEqual(await readExport('invoices?from=2027-03-01'), [
    {
      'Invoice number': 'S001/26-27/00002',
      Date: new Date('2027-03-01'),
      Status: 'Approved',
      Complaint: 'C-10005',
      'Serial number': '001',
      'Service station': 'North Station',
      'Station GSTIN': buildGstin('24'),
      'Paid by': 'Head office',
      'Billed to': 'Sample Pumps',
      'Recipient GSTIN': buildGstin('24'),
      'Place of supply': 'Gujarat (24)',
      'HSN/SAC': '84139190, 998717',
      Discount: 0,
      'Taxable value': 550.5,
      'CGST %': 9,
      CGST: 49.55,
      'SGST %': 9,
      SGST: 49.55,
      'IGST %': 0,
      IGST: 0,
      'Total GST': 99.1,
      Total: 649.6,
    },
  ]);
});

test("titles and status words are in the user's language", async () => {
  const gujaratiUser = await server.createUser('ho', {language: 'gu'});
  const [row] = await readExport('payouts?status=paid', gujaratiUser);
  assert.equal(row['સ્થિતિ'], 'ચૂકવ્યું');
});

test('an export without matches has only its header', async () => {
  const rows = await readTestWorkbook(
    await ok(ho.get('/exports/sales?to=2020-01-01')),
  );
  assert.equal(rows.length, 1);
});

test('a dealer cannot export', async () => {
  await refused(north.dealer.get('/exports/sales'), 403, 'not_allowed');
});

test('every report exports all of its rows', async () => {
  for (const report of REPORT_NAMES) {
    const {rows} = await ok(ho.get(`/reports/${report}`));
    assert.equal(
      (await readExport(`reports/${report}`)).length,
      rows.length,
      report,
    );
  }
});

test("a report's month is a date cell and its figures are numbers", async () => {
  assert.deepEqual(await readExport('reports/warranty-cost?from=2027-03-01'), [
    {
      Month: new Date('2027-03-01'),
      'Total cost': 1050.5,
      'Billed by stations': 550.5,
      'Free parts': 500,
      'GST on top': 99.1,
      Invoices: 1,
    },
  ]);
});

test("a report's second sheet has its filters and totals", async () => {
  const [, summarySheet] = await readWorkbook(
    await ok(
      ho.get(
        `/exports/reports/dealers?from=2027-02-01&branchId=${south.branchId}`,
      ),
    ),
  );
  const summary = Object.fromEntries(summarySheet.data);
  assert.deepEqual(
    [
      summary['Start date'],
      summary.Branch,
      summary['Pumps sold'],
      summary['Registration rate'],
    ],
    [new Date('2027-02-01'), 'South', 2, 0.5],
  );
});
