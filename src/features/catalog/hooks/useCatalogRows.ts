import {
  PAGE_SIZE,
  partsListedFor,
  type Catalog,
  type Model,
  type ModelsQuery,
  type Page,
  type PageRequest,
  type Part,
  type PartsQuery,
} from '@pumpsetu/domain';
import {hashKey} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {SEARCH_DELAY_MS} from '../../../config';
import {usePages} from '../../../services/api';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import {useProfile} from '../../../services/session';
import type {LoadingRows} from '../../../shared';
import {useDeviceCatalog} from '../deviceCatalog';
import {useCatalog} from './useCatalog';

export type ModelFilter = Omit<ModelsQuery, keyof PageRequest>;
export type PartFilter = Omit<PartsQuery, keyof PageRequest>;

/** Pages through the cached catalog. Returns null while the device has none. */
function useCachedRows<Filter, Item>(
  findPage: (catalog: Catalog, query: Filter & PageRequest) => Page<Item>,
  filter: Filter,
): LoadingRows<Item> | null {
  const {catalog, reload} = useCatalog();
  const filterKey = hashKey([filter]);
  const [request, setRequest] = useState({filter, filterKey, size: PAGE_SIZE});
  if (request.filterKey !== filterKey) {
    setRequest({filter, filterKey, size: PAGE_SIZE});
  }
  const page = useMemo(
    () =>
      catalog &&
      findPage(catalog, {...request.filter, page: 1, size: request.size}),
    [catalog, findPage, request],
  );

  if (page === null) {
    return null;
  }
  return {
    data: page?.items,
    error: null,
    updatedAt: 0,
    reload,
    filterKey,
    hasMore: page?.hasMore ?? false,
    loadMore() {
      if (page?.hasMore) {
        setRequest({...request, size: request.size + PAGE_SIZE});
      }
    },
  };
}

function findModels(catalog: Catalog, query: ModelsQuery): Page<Model> {
  return catalog.findModels(query);
}

function findParts(catalog: Catalog, query: PartsQuery): Page<Part> {
  return catalog.findParts(query);
}

/** Reads from the cached catalog, falling back to the API until it is downloaded. */
export function useModels(filter: ModelFilter): LoadingRows<Model> {
  const cachedRows = useCachedRows(findModels, filter);
  const remoteRows = usePages(
    catalogApi.models,
    {query: filter},
    {enabled: !cachedRows},
  );
  return cachedRows ?? remoteRows;
}

export function useParts(filter: PartFilter): LoadingRows<Part> {
  const query = {...filter, ...partsListedFor(useProfile().role)};
  const cachedRows = useCachedRows(findParts, query);
  const remoteRows = usePages(
    catalogApi.parts,
    {query},
    {enabled: !cachedRows},
  );
  return cachedRows ?? remoteRows;
}

/** Runs the search for `searchText` during the debounce, to fill the lazily built index. */
export function useSearchWarmup(
  tab: 'models' | 'parts',
  searchText: string,
): void {
  const {catalog} = useDeviceCatalog();
  useEffect(() => {
    const findPage = tab === 'parts' ? findParts : findModels;
    const timer = setTimeout(
      () => catalog && findPage(catalog, {q: searchText, page: 1, size: 1}),
      SEARCH_DELAY_MS / 3,
    );
    return () => clearTimeout(timer);
  }, [catalog, tab, searchText]);
}
