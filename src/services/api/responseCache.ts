import {
  AppError,
  type Endpoint,
  type Page,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import {hashKey} from '@tanstack/react-query';
import {isNil, omitBy} from 'lodash-es';
import {useSession} from '../session/session.store';
import {
  readCacheEntry,
  removeCacheEntry,
  writeCacheEntry,
  type CacheEntry,
} from '../storage/userCache';
import type {ApiCall} from './client';
import type {Call} from './transport';

export type ItemOf<E extends Endpoint> =
  ReplyOf<E> extends Page<infer Item> ? Item : never;

export type ListRequest<E extends Endpoint> = RequestOf<E> & {query: object};

interface AnyRequest {
  params?: object;
  query?: {q?: string};
}

/** An empty search or filter value is equivalent to an absent one. */
export function omitEmptyValues(query: object = {}): Record<string, unknown> {
  return omitBy({...query}, value => isNil(value) || value === '');
}

function buildCacheKey({path}: Endpoint, {params, query}: AnyRequest): string {
  return path + hashKey([params, omitEmptyValues(query)]);
}

export function isCacheable(endpoint: Endpoint): boolean {
  // Head office's lists and reports hold every user's records, not its own.
  const isCompanyWide =
    useSession.getState().profile?.role === 'ho' &&
    endpoint.access !== 'signedIn';
  return endpoint.response !== 'file' && !isCompanyWide;
}

export function getCachedResponse<E extends Endpoint>(
  {endpoint}: ApiCall<E>,
  request: RequestOf<E>,
): CacheEntry<ReplyOf<E>> | undefined {
  if (endpoint.response === 'file') {
    return undefined;
  }
  const key = buildCacheKey(endpoint, request as AnyRequest);
  return readCacheEntry(key, endpoint.response) as
    CacheEntry<ReplyOf<E>> | undefined;
}

function cacheResponse<E extends Endpoint>(
  {endpoint}: ApiCall<E>,
  request: RequestOf<E>,
  data: ReplyOf<E>,
): void {
  // Search results would evict the user's lists.
  if (isCacheable(endpoint) && !(request as AnyRequest).query?.q) {
    const key = buildCacheKey(endpoint, request as AnyRequest);
    writeCacheEntry(key, {data, updatedAt: Date.now()});
  }
}

/** Sends a GET and caches its response. A 403 or 404 removes the cached one. */
export async function fetchAndCache<E extends Endpoint>(
  api: ApiCall<E>,
  request: RequestOf<E>,
  signal?: AbortSignal,
): Promise<ReplyOf<E>> {
  try {
    const response = await api({...request, signal} as Call<E>);
    cacheResponse(api, request, response);
    return response;
  } catch (error) {
    if (error instanceof AppError && [403, 404].includes(error.status)) {
      removeCacheEntry(buildCacheKey(api.endpoint, request as AnyRequest));
    }
    throw error;
  }
}

export function toPageRequest<Request extends {query: object}>(
  request: Request,
  page: number,
): Request {
  return {...request, query: {...request.query, page}};
}

/** The consecutive cached pages of `request`, starting at `page`. */
export function getCachedPages<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
  page = 1,
): CacheEntry<Page<ItemOf<E>>>[] {
  const entry = getCachedResponse(api, toPageRequest(request, page)) as
    CacheEntry<Page<ItemOf<E>>> | undefined;
  if (!entry) {
    return [];
  }
  return entry.data.hasMore
    ? [entry, ...getCachedPages(api, request, page + 1)]
    : [entry];
}

/** Identifies a list item. A statement line has only `invoiceId`, and a pump only `serial`. */
export function getItemKey(item: unknown): string {
  const {id, invoiceId, serial} = item as Record<string, string | undefined>;
  return id ?? invoiceId ?? serial ?? JSON.stringify(item);
}
