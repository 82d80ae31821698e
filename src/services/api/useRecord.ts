import {
  isTransientError,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Loading} from '../../shared';
import {findCachedRecord} from '../offline/localQueries';
import type {ApiCall} from './client';
import {fetchAndCache} from './responseCache';
import type {Call} from './transport';
import {useEnabledOnFocus} from './useEnabledOnFocus';

/** `data` stays visible after a transient error, but not after a permanent one. */
export function toLoading<Data>(
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & {
    refetch(): Promise<unknown>;
  },
  data: Data | undefined,
  cachedAt?: number,
): Loading<Data> {
  const {error} = query;
  return {
    data: error && !isTransientError(error) ? undefined : data,
    error,
    // Reading `dataUpdatedAt` subscribes to it, and it changes on every refetch.
    updatedAt: error ? (cachedAt ?? query.dataUpdatedAt) : 0,
    reload: () => query.refetch(),
  };
}

interface RecordOptions {
  /** For a form's starting values: never an older copy, and not refreshed under the user's hands. */
  once?: boolean;
}

/**
 * One GET, shown from the cache at once and refreshed whenever its screen
 * comes into view or something is saved. A null request fetches nothing.
 */
export function useRecord<E extends Endpoint>(
  api: ApiCall<E>,
  request: RequestOf<E> | null,
  {once}: RecordOptions = {},
): Loading<ReplyOf<E>> {
  const queryKey = [once ? 'once' : 'record', api.endpoint.path, request];
  const isEnabled = useEnabledOnFocus(queryKey, request !== null);
  const query = useQuery({
    queryKey,
    queryFn: () =>
      once
        ? api(request as Call<E>)
        : fetchAndCache(api, request as RequestOf<E>),
    ...(once
      ? {enabled: request !== null, gcTime: 0, staleTime: 'static'}
      : {enabled: isEnabled}),
  });
  // The cache is used until the first response, and whenever a fetch fails.
  const shouldUseCache = !once && (query.data === undefined || query.error);
  const cached =
    request && shouldUseCache ? findCachedRecord(api, request) : undefined;
  return toLoading(query, cached?.data ?? query.data, cached?.updatedAt);
}
