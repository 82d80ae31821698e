import type {Endpoint, Page, ReplyOf, RequestOf} from '@pumpsetu/domain';
import {useIsFocused} from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
} from '@tanstack/react-query';
import {uniqBy} from 'lodash-es';
import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {LoadingRows} from '../../shared';
import type {CacheEntry} from '../storage/userCache';
import type {ApiCall} from './client';
import {fetchAndCache, getCachedResponse, toPageRequest} from './responseCache';
import {toLoading} from './useRecord';

export type ItemOf<E extends Endpoint> =
  ReplyOf<E> extends Page<infer Item> ? Item : never;

export type ListRequest<E extends Endpoint> = RequestOf<E> & {query: object};

export interface Pages<E extends Endpoint> extends LoadingRows<ItemOf<E>> {
  /** For what a list sends beside its items, such as a balance. */
  firstPage: ReplyOf<E> | undefined;
  /** The rows are still those of the last search or filter. */
  outdated: boolean;
}

function getCachedPages<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
  from: number,
): CacheEntry<Page<ItemOf<E>>>[] {
  const entry = getCachedResponse(api, toPageRequest(request, from)) as
    CacheEntry<Page<ItemOf<E>>> | undefined;
  if (!entry) {
    return [];
  }
  return [
    entry,
    ...(entry.data.hasMore ? getCachedPages(api, request, from + 1) : []),
  ];
}

/** An endless list. Each search or filter is its own query, so a slow reply never replaces a newer one. */
export function usePages<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
  {enabled = true}: {enabled?: boolean} = {},
): Pages<E> {
  const query = useInfiniteQuery({
    queryKey: ['pages', api.endpoint.path, request],
    queryFn: async ({pageParam}) =>
      (await fetchAndCache(api, toPageRequest(request, pageParam))) as Page<
        ItemOf<E>
      >,
    initialPageParam: 1,
    getNextPageParam: last => (last.hasMore ? last.page + 1 : undefined),
    placeholderData: keepPreviousData,
    enabled,
    subscribed: useIsFocused(),
  });
  // Cached pages are used until the first response, and whenever a fetch fails.
  const cached =
    query.dataUpdatedAt && !query.error ? [] : getCachedPages(api, request, 1);
  const pages = useShallow(() =>
    cached.length > 0 ? cached.map(entry => entry.data) : query.data?.pages,
  )(null);
  // A record added between two pages pushes one row onto the next page as well.
  const items = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap(page => page.items),
        item => (item as {id?: string}).id ?? JSON.stringify(item),
      ),
    [pages],
  );

  return {
    ...toLoading(query, items, cached[0]?.updatedAt),
    firstPage: pages?.[0] as ReplyOf<E> | undefined,
    outdated: query.isPlaceholderData && cached.length === 0,
    filterKey: hashKey([request]),
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
