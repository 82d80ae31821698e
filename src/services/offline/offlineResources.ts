// What each role can read offline. A role gets the entries whose endpoint it
// may call. Each request must equal the one that its screen sends.
import {
  dayInIndia,
  getNextActor,
  NEWS_FEED_SIZE,
  toMonth,
  type Role,
  type Whereabouts,
} from '@pumpsetu/domain';
import {amcApi} from '../api/endpoints/amc.api';
import {complaintsApi} from '../api/endpoints/complaints.api';
import {helpApi} from '../api/endpoints/help.api';
import {homeApi} from '../api/endpoints/home.api';
import {inboxApi} from '../api/endpoints/inbox.api';
import {invoicesApi} from '../api/endpoints/invoices.api';
import {newsApi} from '../api/endpoints/news.api';
import {payoutsApi} from '../api/endpoints/payouts.api';
import {pumpsApi} from '../api/endpoints/pumps.api';
import {rewardsApi} from '../api/endpoints/rewards.api';
import {salesApi} from '../api/endpoints/sales.api';
import {sparesApi} from '../api/endpoints/spares.api';
import {statementsApi} from '../api/endpoints/statements.api';
import {stockApi} from '../api/endpoints/stock.api';
import {warrantyApi} from '../api/endpoints/warranty.api';
import {defineList, defineRecord} from './offlineList';

const SALE_WRITES = ['/sales', '/warranties'];
const STOCK_WRITES = [...SALE_WRITES, '/serials'];
const POINTS_WRITES = [...SALE_WRITES, '/redemptions'];
const REPAIR_WRITES = ['/complaints', '/job-cards', '/invoices'];
const AMC_WRITES = ['/amc-contracts'];

const PUMP_STATUSES: Partial<Record<Role, Whereabouts[]>> = {
  dealer: ['with_dealer', 'dispatched', 'sold', 'registered'],
  mechanic: ['with_dealer', 'dispatched'],
};

export const OFFLINE_LISTS = [
  defineList({
    api: pumpsApi.list,
    itemApi: pumpsApi.get,
    getQueries: ({role}) =>
      PUMP_STATUSES[role]?.map(status => ({status})) ?? [{}],
    maxPageCount: 6,
    invalidatedBy: [...STOCK_WRITES, ...AMC_WRITES],
    getSearchValues: ({serial, holder}) => [
      serial,
      holder?.name,
      holder?.mobile,
    ],
    getFilterValues: pump => ({status: [pump.status, pump.whereabouts]}),
  }),
  defineList({
    api: complaintsApi.listWorkQueue,
    maxPageCount: 2,
    invalidatedBy: REPAIR_WRITES,
    getSearchValues: job => [
      job.number,
      job.serial,
      job.customerName,
      job.contact,
    ],
    getFilterValues: job => ({nextActor: getNextActor(job)}),
  }),
  defineList({
    api: complaintsApi.list,
    maxPageCount: 2,
    invalidatedBy: REPAIR_WRITES,
    getSearchValues: row => [
      row.number,
      row.serial,
      row.customerName,
      row.contact,
    ],
    getFilterValues: row => ({
      status: getNextActor(row) ? [row.status, 'unfinished'] : row.status,
      serial: row.serial,
      overdue: row.overdue,
    }),
  }),
  defineList({
    api: salesApi.list,
    maxPageCount: 2,
    invalidatedBy: SALE_WRITES,
    getSearchValues: sale => [
      sale.serial,
      sale.customerName,
      sale.customerMobile,
      sale.invoiceNo,
    ],
    getFilterValues: ({reversedAt, registered}) => ({
      subset: reversedAt
        ? []
        : ['not_reversed', registered ? 'registered' : 'unregistered'],
    }),
  }),
  defineList({
    api: warrantyApi.list,
    maxPageCount: 2,
    invalidatedBy: SALE_WRITES,
    getSearchValues: row => [row.serial, row.customerName, row.customerMobile],
    getFilterValues: ({status}) => ({status}),
  }),
  defineList({
    api: rewardsApi.ledger,
    getQueries: ({id}) => [{userId: id}],
    maxPageCount: 4,
    invalidatedBy: POINTS_WRITES,
    getFilterValues: ({userId, scheme, createdAt}) => ({
      userId,
      scheme,
      month: toMonth(dayInIndia(createdAt)),
    }),
  }),
  defineList({
    api: rewardsApi.redemptions,
    getQueries: () => [{status: 'all' as const}],
    maxPageCount: 1,
    invalidatedBy: ['/redemptions'],
  }),
  defineList({
    api: invoicesApi.list,
    maxPageCount: 2,
    invalidatedBy: ['/invoices'],
    getSearchValues: row => [
      row.number,
      row.complaintNumber,
      row.serial,
      row.customerName,
    ],
    getFilterValues: ({status, payer}) => ({status, payer}),
  }),
  defineList({
    api: sparesApi.list,
    itemApi: sparesApi.get,
    maxPageCount: 1,
    invalidatedBy: ['/spare-orders'],
    getSearchValues: ({number, docketNo, lines}) => [
      number,
      docketNo,
      ...lines.flatMap(line => [line.code, line.name]),
    ],
    getFilterValues: ({status, complaintId}) => ({status, complaintId}),
  }),
  defineList({
    api: amcApi.list,
    itemApi: amcApi.get,
    maxPageCount: 2,
    invalidatedBy: AMC_WRITES,
    getSearchValues: row => [row.serial, row.customerName, row.customerMobile],
    getFilterValues: ({status}) => ({status}),
  }),
  defineList({
    api: amcApi.leads,
    maxPageCount: 1,
    invalidatedBy: AMC_WRITES,
    getSearchValues: row => [row.serial, row.customerName, row.customerMobile],
  }),
  defineList({
    api: payoutsApi.list,
    // The unfiltered list omits withdrawn payouts.
    getQueries: ({id}) => [
      {partnerId: id},
      {partnerId: id, status: 'withdrawn' as const},
    ],
    maxPageCount: 2,
    invalidatedBy: AMC_WRITES,
    getFilterValues: ({partnerId, status}) => ({partnerId, status}),
  }),
  defineList({
    api: newsApi.list,
    itemApi: newsApi.get,
    maxPageCount: 1,
    invalidatedBy: ['/news'],
    getSearchValues: ({title}) => Object.values(title),
    getFilterValues: ({type}) => ({type}),
  }),
  defineList({api: inboxApi.list, maxPageCount: 1, invalidatedBy: ['/inbox']}),
];

export const OFFLINE_RECORDS = [
  defineRecord({
    api: homeApi.getSummary,
    getRequest: () => ({}),
    invalidatedBy: ['/'],
  }),
  defineRecord({
    api: newsApi.list,
    getRequest: () => ({query: {size: NEWS_FEED_SIZE}}),
    invalidatedBy: ['/news'],
  }),
  defineRecord({
    api: helpApi.contacts,
    getRequest: () => ({}),
    invalidatedBy: [],
  }),
  defineRecord({
    api: stockApi.counts,
    getRequest: () => ({}),
    invalidatedBy: STOCK_WRITES,
  }),
  defineRecord({
    api: rewardsApi.summary,
    getRequest: ({id}) => ({query: {userId: id}}),
    invalidatedBy: POINTS_WRITES,
  }),
  defineRecord({
    api: payoutsApi.totals,
    getRequest: ({id}) => ({query: {partnerId: id}}),
    invalidatedBy: AMC_WRITES,
  }),
  defineRecord({
    api: statementsApi.get,
    getRequest: ({id}) => ({
      params: {month: toMonth(dayInIndia(new Date()))},
      query: {ssId: id, page: 1},
    }),
    invalidatedBy: [],
  }),
];
