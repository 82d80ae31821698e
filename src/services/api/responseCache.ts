import {
  AppError,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import {hashKey} from '@tanstack/react-query';
import {pickBy} from 'lodash-es';
import {useSession} from '../session/session.store';
import {
  readCacheEntry,
  removeCacheEntry,
  writeCacheEntry,
  type CacheEntry,
} from '../storage/userCache';
import type {ApiCall} from './client';
import type {Call} from './transport';

interface AnyRequest {
  params?: object;
  query?: {q?: string};
}

// An empty search or filter value is equivalent to an absent one.
function buildCacheKey({path}: Endpoint, {params, query}: AnyRequest): string {
  return path + hashKey([params, pickBy(query, value => value !== '')]);
}

function isCacheable(endpoint: Endpoint, {query}: AnyRequest): boolean {
  // Head office's lists and reports hold every user's records, not its own.
  const isCompanyWide =
    useSession.getState().profile?.role === 'ho' &&
    endpoint.access !== 'signedIn';
  return endpoint.response !== 'file' && !query?.q && !isCompanyWide;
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

export function cacheResponse<E extends Endpoint>(
  {endpoint}: ApiCall<E>,
  request: RequestOf<E>,
  data: ReplyOf<E>,
  updatedAt = Date.now(),
): void {
  if (isCacheable(endpoint, request as AnyRequest)) {
    const key = buildCacheKey(endpoint, request as AnyRequest);
    writeCacheEntry(key, {data, updatedAt});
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
