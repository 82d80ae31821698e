import {daysOfMonth, type Day} from '../../values/dates';
import type {FigureName} from './figures';
import {getAgeRanges, intersectRanges} from './reportPeriods';
import type {ReportName, ReportQuery, ReportRow} from './reports.contract';

/** A list, with the filters under which it shows exactly the records behind a figure. */
export interface RecordsLink {
  list:
    | 'Complaints'
    | 'Sales'
    | 'Invoices'
    | 'AmcContracts'
    | 'Payouts'
    | 'Rewards';
  filters: Record<string, string | undefined>;
}

export interface FigureScope {
  query: ReportQuery;
  today: Day;
  /** Omitted for the report's totals. */
  row?: ReportRow;
}

type FigureLinks = Partial<Record<FigureName, RecordsLink>>;

function addFilters(
  {list, filters}: RecordsLink,
  added: RecordsLink['filters'],
): RecordsLink {
  return {list, filters: {...filters, ...added}};
}

/** The report's period and branch, narrowed to the month of `row`. */
function getMonthFilters({query, row}: FigureScope): ReportQuery {
  return row?.month
    ? {...query, ...intersectRanges(query, daysOfMonth(row.month))}
    : query;
}

function buildOpenComplaintLinks({
  query,
  today,
  row,
}: FigureScope): FigureLinks {
  const open: RecordsLink = {
    list: 'Complaints',
    filters: {...query, status: row?.status ?? 'unfinished'},
  };
  const ageLinks = Object.entries(getAgeRanges(today)).map(
    ([figure, range]) => [
      figure,
      addFilters(open, {...intersectRanges(query, range)}),
    ],
  );
  return {
    openCount: open,
    overdueCount: addFilters(open, {overdue: 'true'}),
    ...Object.fromEntries(ageLinks),
  };
}

function buildStationLinks({query, row}: FigureScope): FigureLinks {
  const jobs: RecordsLink = {
    list: 'Complaints',
    filters: {...query, ssId: row?.id, subset: 'with_station'},
  };
  const closed = addFilters(jobs, {status: 'closed'});
  const rated = addFilters(jobs, {subset: 'with_rating'});
  return {
    jobCount: jobs,
    closedCount: closed,
    daysToClose: closed,
    overdueCount: addFilters(jobs, {overdue: 'true'}),
    rating: rated,
    ratedCount: rated,
  };
}

function buildComplaintRateLinks({query, row}: FigureScope): FigureLinks {
  const filters = {...query, modelId: row?.id, mfgMonth: row?.month};
  const complaints: RecordsLink = {
    list: 'Complaints',
    filters: {...filters, subset: 'not_cancelled'},
  };
  return {
    complaintRate: complaints,
    complaintCount: complaints,
    // A pump that was sold before the period can fail during it.
    soldCount: {
      list: 'Sales',
      filters: {...filters, from: undefined, subset: 'not_reversed'},
    },
  };
}

function buildWarrantyCostLinks(scope: FigureScope): FigureLinks {
  const invoices: RecordsLink = {
    list: 'Invoices',
    filters: {...getMonthFilters(scope), status: 'approved', payer: 'ho'},
  };
  return {
    warrantyCost: invoices,
    invoicedAmount: invoices,
    freePartsValue: invoices,
    taxAmount: invoices,
    invoiceCount: invoices,
  };
}

function buildPartLinks({query, row}: FigureScope): FigureLinks {
  const repairs: RecordsLink = {
    list: 'Complaints',
    filters: row
      ? {...query, partId: row.id}
      : {...query, subset: 'with_parts'},
  };
  return {partQuantity: repairs, repairCount: repairs, partsValue: repairs};
}

function buildDealerLinks({query, row}: FigureScope): FigureLinks {
  const sales: RecordsLink = {
    list: 'Sales',
    filters: {...query, sellerId: row?.id, subset: 'not_reversed'},
  };
  return {
    soldCount: sales,
    registrationRate: sales,
    registeredCount: addFilters(sales, {subset: 'registered'}),
    unregisteredCount: addFilters(sales, {subset: 'unregistered'}),
  };
}

function buildAmcLinks(scope: FigureScope): FigureLinks {
  const filters = getMonthFilters(scope);
  const contracts: RecordsLink = {
    list: 'AmcContracts',
    filters: {...filters, subset: 'not_cancelled'},
  };
  return {
    amcRevenue: contracts,
    contractCount: contracts,
    payoutsPaid: {list: 'Payouts', filters: {...filters, status: 'paid'}},
    payoutsDue: {list: 'Payouts', filters: {...filters, status: 'due'}},
  };
}

function buildPointLinks({query, row}: FigureScope): FigureLinks {
  const entries: RecordsLink = {
    list: 'Rewards',
    filters: {...query, userId: row?.id},
  };
  return {
    pointsOutstanding: addFilters(entries, {from: undefined}),
    pointsEarned: addFilters(entries, {subset: 'earned'}),
    pointsRedeemed: addFilters(entries, {subset: 'redeemed'}),
  };
}

const LINK_BUILDERS: Record<ReportName, (scope: FigureScope) => FigureLinks> = {
  'open-complaints': buildOpenComplaintLinks,
  stations: buildStationLinks,
  batches: buildComplaintRateLinks,
  models: buildComplaintRateLinks,
  'manufacture-months': buildComplaintRateLinks,
  'warranty-cost': buildWarrantyCostLinks,
  parts: buildPartLinks,
  dealers: buildDealerLinks,
  amc: buildAmcLinks,
  points: buildPointLinks,
};

export function buildRecordsLink(
  report: ReportName,
  figure: FigureName,
  scope: FigureScope,
): RecordsLink {
  const link = LINK_BUILDERS[report](scope)[figure];
  if (!link) {
    throw new Error(`Report "${report}" has no figure "${figure}"`);
  }
  return link;
}
