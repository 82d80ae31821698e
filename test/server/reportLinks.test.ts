import {
  buildRecordsLink,
  REPORT_NAMES,
  REPORTS,
  type FigureName,
  type RecordsLink,
} from '@pumpsetu/domain';
import {meanBy, pickBy, round, sumBy} from 'lodash-es';
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ok} from '../support/caller';
import {createReportData} from '../support/reportData';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
after(() => server.stop());
const {ho, north, south} = await createReportData(server);

const LIST_PATHS: Record<RecordsLink['list'], string> = {
  Complaints: '/complaints',
  Sales: '/sales',
  Invoices: '/invoices',
  AmcContracts: '/amc-contracts',
  Payouts: '/payouts',
  Rewards: '/rewards',
};

const QUERIES = [
  {},
  {from: '2027-02-13', to: '2027-03-12'},
  {branchId: south.branchId},
  {from: '2027-01-15', to: '2027-03-01', branchId: north.branchId},
];

const DAY_MS = 86_400_000;

const sumField = (items: any[], field: string) => round(sumBy(items, field), 2);
const getMean = (items: any[], getValue: (item: any) => number) =>
  items.length > 0 ? round(meanBy(items, getValue), 1) : null;

/** How a figure is computed from its list. Any other figure is the item count. */
const AGGREGATES: Partial<Record<FigureName, (items: any[]) => number | null>> =
  {
    daysToClose: items =>
      getMean(
        items,
        item =>
          (Date.parse(item.updatedAt) - Date.parse(item.createdAt)) / DAY_MS,
      ),
    rating: items => getMean(items, item => item.rating),
    registrationRate: items =>
      getMean(items, item => (item.registered ? 100 : 0)),
    invoicedAmount: items => sumField(items, 'amount'),
    taxAmount: items => sumField(items, 'tax'),
    amcRevenue: items => sumField(items, 'price'),
    payoutsPaid: items => sumField(items, 'amount'),
    payoutsDue: items => sumField(items, 'amount'),
    pointsOutstanding: items => sumField(items, 'points'),
    pointsEarned: items => sumField(items, 'points'),
    pointsRedeemed: items => Math.abs(sumField(items, 'points')),
  };

/** Lists lack the fields of these figures, so the item count is compared with the named figure. */
const COUNT_FIGURES: Partial<Record<FigureName, FigureName>> = {
  complaintRate: 'complaintCount',
  warrantyCost: 'invoiceCount',
  freePartsValue: 'invoiceCount',
  partQuantity: 'repairCount',
  partsValue: 'repairCount',
};

function fetchJson(path: string, query: object) {
  return ok(ho.get(`${path}?${new URLSearchParams(pickBy(query))}`));
}

for (const report of REPORT_NAMES) {
  test(`every figure of ${report} agrees with the list that it opens`, async () => {
    for (const query of QUERIES) {
      const {rows, totals, today} = await fetchJson(
        `/reports/${report}`,
        query,
      );
      for (const row of [...rows, undefined]) {
        const values = row?.values ?? totals;
        for (const figure of REPORTS[report].figures) {
          const link = buildRecordsLink(report, figure, {query, today, row});
          const {items} = await fetchJson(LIST_PATHS[link.list], link.filters);
          const aggregate = AGGREGATES[figure];
          assert.equal(
            aggregate ? aggregate(items) : items.length,
            values[COUNT_FIGURES[figure] ?? figure],
            `${figure} differs from ${JSON.stringify(link)}`,
          );
        }
      }
    }
  });
}
