// Prefetches the details that cost one request per record, for the records
// that the user is most likely to open.
import type {Endpoint} from '@pumpsetu/domain';
import {isMatch, uniq, uniqBy} from 'lodash-es';
import type {ApiCall} from '../api/client';
import {complaintsApi} from '../api/endpoints/complaints.api';
import {invoicesApi} from '../api/endpoints/invoices.api';
import {pumpsApi} from '../api/endpoints/pumps.api';
import {salesApi} from '../api/endpoints/sales.api';
import {
  getCachedPages,
  getCachedResponse,
  type ItemOf,
  type ListRequest,
} from '../api/responseCache';
import type {CacheEntry} from '../storage/userCache';
import {findCachedRecord} from './localQueries';
import type {PrefetchClient} from './prefetchClient';

const MAX_JOB_COUNT = 50;
const MAX_RECENT_COUNT = 20;
const DETAIL_MAX_AGE_MS = 24 * 60 * 60_000;

function listCachedItems<E extends Endpoint>(
  api: ApiCall<E>,
  maxCount = MAX_RECENT_COUNT,
): ItemOf<E>[] {
  return getCachedPages(api, {query: {}} as ListRequest<E>)
    .flatMap(page => page.data.items)
    .slice(0, maxCount);
}

/** A detail is stale after a day, or as soon as its list `row` differs from it. */
function getStaleBefore(
  detail: CacheEntry<object> | undefined,
  row: object,
): number {
  const isUnchanged = detail && isMatch(detail.data, row);
  return Date.now() - (isUnchanged ? DETAIL_MAX_AGE_MS : 0);
}

async function prefetchRepairs({
  prefetchRecord,
}: PrefetchClient): Promise<void> {
  const complaints = [
    ...listCachedItems(complaintsApi.listWorkQueue, MAX_JOB_COUNT),
    ...listCachedItems(complaintsApi.list),
  ];
  const invoices = listCachedItems(invoicesApi.list);
  for (const row of uniqBy(complaints, 'id')) {
    const request = {params: {id: row.id}};
    const cached = getCachedResponse(complaintsApi.get, request);
    const complaint = await prefetchRecord(
      complaintsApi.get,
      request,
      getStaleBefore(cached, row),
    );
    if (complaint?.invoice) {
      invoices.push(complaint.invoice);
    }
  }
  for (const row of uniqBy(invoices, 'id')) {
    const request = {params: {id: row.id}};
    const cached = getCachedResponse(invoicesApi.get, request);
    await prefetchRecord(invoicesApi.get, request, getStaleBefore(cached, row));
  }
}

async function prefetchPumps({
  prefetchRecord,
  prefetchPages,
}: PrefetchClient): Promise<void> {
  const complaints = listCachedItems(complaintsApi.list);
  // Only a customer has the unfiltered pump list.
  const rows = [
    ...listCachedItems(pumpsApi.list),
    ...listCachedItems(complaintsApi.listWorkQueue),
    ...listCachedItems(salesApi.list),
  ];
  for (const serial of uniq(rows.map(row => row.serial))) {
    const params = {serial};
    const dayAgo = Date.now() - DETAIL_MAX_AGE_MS;
    const pump = findCachedRecord(pumpsApi.get, {params});
    if (!pump || pump.updatedAt < dayAgo) {
      await prefetchRecord(pumpsApi.get, {params}, dayAgo);
    }
    // Every step of a complaint adds to its pump's history.
    const stepTimes = complaints
      .filter(complaint => complaint.serial === serial)
      .map(complaint => Date.parse(complaint.updatedAt));
    await prefetchPages(
      pumpsApi.history,
      {params, query: {}},
      Math.max(dayAgo, ...stepTimes),
      1,
    );
  }
}

export async function prefetchDetails(client: PrefetchClient): Promise<void> {
  await prefetchRepairs(client);
  await prefetchPumps(client);
}
