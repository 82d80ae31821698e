import type {Endpoint, Page, ReplyOf, RequestOf} from '@pumpsetu/domain';
import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {uniqBy} from 'lodash-es';
import {useMemo} from 'react';
import type {LoadingRows} from '../../shared';
import type {ApiCall} from './client';
import type {Call} from './transport';
import {toLoading} from './useRecord';

type ItemOf<E extends Endpoint> =
  ReplyOf<E> extends Page<infer Item> ? Item : never;

export interface Pages<E extends Endpoint> extends LoadingRows<ItemOf<E>> {
  /** For what a list sends beside its items, such as a balance. */
  firstPage: ReplyOf<E> | undefined;
  /** The rows are still those of the last search or filter. */
  outdated: boolean;
}

/** An endless list. Each search or filter is its own query, so a slow reply never replaces a newer one. */
export function usePages<E extends Endpoint>(
  api: ApiCall<E>,
  request: RequestOf<E> & {query: object},
  {enabled = true}: {enabled?: boolean} = {},
): Pages<E> {
  const query = useInfiniteQuery({
    queryKey: ['pages', api.endpoint.path, request],
    queryFn: async ({pageParam}) =>
      (await api({
        ...request,
        query: {...request.query, page: pageParam},
      } as Call<E>)) as Page<ItemOf<E>>,
    initialPageParam: 1,
    getNextPageParam: last => (last.hasMore ? last.page + 1 : undefined),
    placeholderData: keepPreviousData,
    enabled,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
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
    ...toLoading(query, items),
    firstPage: pages?.[0] as ReplyOf<E> | undefined,
    outdated: query.isPlaceholderData,
    hasMore: query.hasNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
