import {
  formatRowLabel,
  REPORT_NAMES,
  REPORTS,
  type ReportName,
} from '@pumpsetu/domain';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok, refused} from '../support/caller';
import {createReportData} from '../support/reportData';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {ho, north, south} = await createReportData(server);

const FEBRUARY = 'from=2027-02-01&to=2027-02-28';

/** The rows of `report` as `[label, ...figures]`, followed by its totals. */
async function getTable(report: ReportName, query = '') {
  const {rows, totals} = await ok(ho.get(`/reports/${report}?${query}`));
  return [...rows, {name: 'Total', values: totals}].map(row => [
    formatRowLabel(row, 'en'),
    ...REPORTS[report].figures.map(figure => row.values[figure]),
  ]);
}

test('open complaints are counted by status and age', async () => {
  // Open, 0–2 days, 3–7, 8–30, 31+, overdue
  assert.deepEqual(await getTable('open-complaints'), [
    ['Open', 2, 1, 0, 1, 0, 1],
    ['Assigned', 1, 0, 0, 0, 1, 1],
    ['Estimate pending', 1, 0, 1, 0, 0, 0],
    ['Total', 4, 1, 1, 1, 1, 2],
  ]);
});

test('station totals average over jobs, not over stations', async () => {
  // Days to close, overdue, rating, jobs, closed, rated
  assert.deepEqual(await getTable('stations'), [
    ['North Station', 3.5, 0, 3.5, 2, 2, 2],
    ['South Station', 1, 1, null, 3, 1, 0],
    ['Total', 2.7, 1, 3.5, 5, 3, 2],
  ]);
});

test("the station report filters by the complaint's branch", async () => {
  assert.deepEqual(await getTable('stations', `branchId=${south.branchId}`), [
    ['South Station', null, 1, null, 2, 0, 0],
    ['Total', null, 1, null, 2, 0, 0],
  ]);
});

test('model rates exclude cancelled complaints, reversed sales and replacements', async () => {
  // Per 100, complaints, sold
  assert.deepEqual(await getTable('models'), [
    ['Beta', 150, 3, 2],
    ['Alpha', 133.3, 4, 3],
    ['Total', 140, 7, 5],
  ]);
});

test("a rate divides the period's complaints by all pumps sold up to its end", async () => {
  assert.deepEqual(await getTable('models', FEBRUARY), [
    ['Beta', 200, 2, 1],
    ['Alpha', 66.7, 2, 3],
    ['Total', 100, 4, 4],
  ]);
});

test('rates by month of manufacture are listed newest first', async () => {
  assert.deepEqual(await getTable('manufacture-months'), [
    ['Nov 2026', 166.7, 5, 3],
    ['Oct 2026', 100, 2, 2],
    ['Total', 140, 7, 5],
  ]);
});

test("warranty cost is head office's invoices plus free parts at list price", async () => {
  // Cost, billed, free parts, GST, invoices
  assert.deepEqual(await getTable('warranty-cost'), [
    ['Mar 2027', 1050.5, 550.5, 500, 99.1, 1],
    ['Feb 2027', 0, 0, 0, 0, 0],
    ['Jan 2027', 1500, 500, 1000, 90, 1],
    ['Total', 2550.5, 1050.5, 1500, 189.1, 2],
  ]);
});

test('parts count approved estimates, and each repair once', async () => {
  // Quantity, repairs, value at list price
  assert.deepEqual(await getTable('parts'), [
    ['Bearing', 4, 2, 800],
    ['Impeller', 4, 2, 2000],
    ['Total', 8, 3, 2800],
  ]);
});

test("dealers' sales exclude reversals and count a replaced pump as registered", async () => {
  // Sold, registered, unregistered, rate
  assert.deepEqual(await getTable('dealers'), [
    ['North Dealer', 3, 2, 1, 66.7],
    ['South Dealer', 2, 1, 1, 50],
    ['Total', 5, 3, 2, 60],
  ]);
});

test('the dealer report filters by sale date and branch', async () => {
  assert.deepEqual(
    await getTable('dealers', `${FEBRUARY}&branchId=${north.branchId}`),
    [
      ['North Dealer', 1, 0, 1, 0],
      ['Total', 1, 0, 1, 0],
    ],
  );
});

test('AMC revenue excludes cancelled contracts, and payouts include their offsets', async () => {
  // Revenue, contracts, paid, due
  assert.deepEqual(await getTable('amc'), [
    ['Mar 2027', 0, 0, 0, -200],
    ['Feb 2027', 2000, 1, 0, 200],
    ['Jan 2027', 2000, 1, 200, 200],
    ['Total', 4000, 2, 200, 200],
  ]);
});

test('points outstanding are earned points less redeemed points', async () => {
  // Outstanding, earned, redeemed
  assert.deepEqual(await getTable('points'), [
    ['North Dealer', 28, 40, 12],
    ['South Dealer', 25, 25, 0],
    ['Total', 53, 65, 12],
  ]);
});

test('points outstanding include entries from before the period', async () => {
  assert.deepEqual(await getTable('points', FEBRUARY), [
    ['North Dealer', 40, 10, 0],
    ['South Dealer', 15, 15, 0],
    ['Total', 55, 25, 0],
  ]);
});

test('a period before the first record has no rows in any report', async () => {
  for (const report of REPORT_NAMES) {
    const {rows} = await ok(ho.get(`/reports/${report}?to=2020-01-01`));
    assert.deepEqual(rows, [], report);
  }
});

test('a period that ends before it starts is rejected', async () => {
  await refused(
    ho.get('/reports/dealers?from=2027-03-02&to=2027-03-01'),
    422,
    'period_ends_before_start',
  );
});

test('a dealer cannot read a report', async () => {
  await refused(north.dealer.get('/reports/dealers'), 403, 'not_allowed');
});
