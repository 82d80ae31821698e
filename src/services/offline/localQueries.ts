// Answers requests that have no cache entry of their own from the prefetched lists.
import {
  readMobile,
  toLatinDigits,
  type Endpoint,
  type Page,
  type ReplyOf,
  type RequestOf,
} from '@pumpsetu/domain';
import {castArray, find, maxBy, minBy, orderBy, uniqBy} from 'lodash-es';
import type {ApiCall} from '../api/client';
import {
  getCachedPages,
  getCachedResponse,
  getItemKey,
  omitEmptyValues,
  type ItemOf,
  type ListRequest,
} from '../api/responseCache';
import {useSession} from '../session/session.store';
import type {CacheEntry} from '../storage/userCache';
import {listRequests, type OfflineList} from './offlineList';
import {OFFLINE_LISTS} from './offlineResources';

/** The cached pages of each prefetched query of `list`. */
function getPrefetchedPages(list: OfflineList): CacheEntry<Page<object>>[][] {
  const {profile} = useSession.getState();
  const requests = profile ? listRequests(list, profile) : [];
  return requests.map(request => getCachedPages(list.api, request));
}

function isSearchMatch(list: OfflineList, item: object, q: string): boolean {
  const normalizeText = (text: string): string =>
    toLatinDigits(text).toLowerCase();
  const itemText = normalizeText(list.getSearchValues?.(item).join(' ') ?? '');
  const words = normalizeText(readMobile(q) ?? q).split(/\s+/);
  return words.every(word => itemText.includes(word));
}

/** Returns undefined if `query` has a parameter that `list` cannot evaluate. */
function filterItems(
  list: OfflineList,
  items: object[],
  query: object,
): object[] | undefined {
  const {q = '', ...filters} = omitEmptyValues(query);
  const filterNames = Object.keys(filters);
  const matches: object[] = [];
  for (const item of items) {
    const values = list.getFilterValues?.(item) ?? {};
    if (filterNames.some(name => !(name in values))) {
      return undefined;
    }
    if (
      filterNames.every(name =>
        castArray(values[name]).includes(filters[name]),
      ) &&
      isSearchMatch(list, item, String(q))
    ) {
      matches.push(item);
    }
  }
  return matches;
}

/** Applies the search and filters of `request` to the prefetched pages of `api`. */
export function queryCachedList<E extends Endpoint>(
  api: ApiCall<E>,
  request: ListRequest<E>,
): CacheEntry<Page<ItemOf<E>>> | undefined {
  const list = OFFLINE_LISTS.find(entry => entry.api.endpoint === api.endpoint);
  const pagesByQuery = list ? getPrefetchedPages(list) : [];
  const oldestPage = minBy(pagesByQuery.flat(), 'updatedAt');
  if (!list || !oldestPage) {
    return undefined;
  }
  // An item that moved between two queries is cached twice; the newer copy wins.
  const newestFirst = orderBy(
    pagesByQuery,
    pages => pages[0]?.updatedAt,
    'desc',
  );
  const allItems = newestFirst.flat().flatMap(page => page.data.items);
  const items = filterItems(list, uniqBy(allItems, getItemKey), request.query);
  const isComplete = pagesByQuery.every(pages =>
    pages.some(page => !page.data.hasMore),
  );
  // An empty result from a partial list would wrongly read as "no match".
  if (!items || (items.length === 0 && !isComplete)) {
    return undefined;
  }
  return {
    data: {
      ...oldestPage.data,
      items: items as ItemOf<E>[],
      page: 1,
      hasMore: false,
    },
    updatedAt: oldestPage.updatedAt,
  };
}

/** The newest cached copy of a record: its own response, or its item in a prefetched list. */
export function findCachedRecord<E extends Endpoint>(
  api: ApiCall<E>,
  request: RequestOf<E>,
): CacheEntry<ReplyOf<E>> | undefined {
  const list = OFFLINE_LISTS.find(
    entry => entry.itemApi?.endpoint === api.endpoint,
  );
  const {params} = request as {params?: object};
  const candidates = [getCachedResponse(api, request)];
  for (const {data, updatedAt} of list ? getPrefetchedPages(list).flat() : []) {
    const item = find(data.items, params);
    if (item) {
      candidates.push({data: item as ReplyOf<E>, updatedAt});
    }
  }
  return maxBy(candidates, 'updatedAt');
}
