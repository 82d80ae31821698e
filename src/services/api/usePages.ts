import type {Endpoint, Page, ReplyOf} from '@pumpsetu/domain';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';
import {minBy, uniqBy} from 'lodash-es';
import {useShallow} from 'zustand/react/shallow';
import type {LoadingRows} from '../../shared';
import {queryCachedList} from '../offline/localQueries';
import type {CacheEntry} from '../storage/userCache';
import type {ApiCall} from './client';
import {
  fetchAndCache,
  getCachedPages,
  getItemKey,
  toPageRequest,
  type ItemOf,
  type ListRequest,
} from './responseCache';
import {useEnabledOnFocus} from './useEnabledOnFocus';
import {toLoading} from './useRecord';

export interface Pages<E extends Endpoint> extends LoadingRows<ItemOf<E>> {
  /** For what a list sends beside its items, such as a balance. */
  firstPage: ReplyOf<E> | undefined;
  /** The rows are still those of the last search or filter. */
  outdated: boolean;
  /** Fetches the remaining pages and returns the items of all pages. */
  loadAllItems(): Promise<ItemOf<E>[]>;
}

function getFallbackPages<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
  hasFailed: boolean,
): CacheEntry<Page<ItemOf<E>>>[] {
  const pages = getCachedPages(api, request);
  if (pages.length > 0) {
    return pages;
  }
  // While the request is in flight, an empty local result would flash "no match".
  const result = queryCachedList(api, request);
  return result && (hasFailed || result.data.items.length > 0) ? [result] : [];
}

/** An endless list. Each search or filter is its own query, so a slow reply never replaces a newer one. */
export function usePages<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
  {enabled = true}: {enabled?: boolean} = {},
): Pages<E> {
  const queryKey = ['pages', api.endpoint.path, request];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({pageParam}) =>
      (await fetchAndCache(api, toPageRequest(request, pageParam))) as Page<
        ItemOf<E>
      >,
    initialPageParam: 1,
    getNextPageParam: last => (last.hasMore ? last.page + 1 : undefined),
    placeholderData: keepPreviousData,
    enabled: useEnabledOnFocus(queryKey, enabled),
  });
  const hasResponse = query.data !== undefined && !query.isPlaceholderData;
  // Cached pages are used until the first response, and whenever a fetch fails.
  const cached =
    hasResponse && !query.error
      ? []
      : getFallbackPages(api, request, query.isError);
  const pages =
    cached.length > 0 ? cached.map(entry => entry.data) : query.data?.pages;
  // A record added between two pages pushes one row onto the next page as well.
  const uniqueItems =
    pages &&
    uniqBy(
      pages.flatMap(page => page.items),
      getItemKey,
    );
  // Preserves the array's identity while its elements are unchanged.
  const items = useShallow(() => uniqueItems)(null);

  return {
    ...toLoading(query, items, minBy(cached, 'updatedAt')?.updatedAt),
    firstPage: pages?.[0] as ReplyOf<E> | undefined,
    outdated: query.isPlaceholderData && cached.length === 0,
    filterKey: hashKey([request]),
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
    async loadAllItems() {
      let result = query;
      while (result.hasNextPage) {
        result = await query.fetchNextPage({throwOnError: true});
      }
      return result.data?.pages.flatMap(page => page.items) ?? [];
    },
  };
}
