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
import {isEqual} from 'lodash-es';
import {useMemo, useState} from 'react';
import {usePages} from '../../../services/api';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import {useProfile} from '../../../services/session';
import type {LoadingRows} from '../../../shared';
import {useCatalog} from './useCatalog';

type Unpaged<Query> = Omit<Query, keyof PageRequest>;

/** Rows from the device's copy, a page at a time; null while there is no copy. */
function useDeviceRows<Query, Item>(
  find: (catalog: Catalog, query: Query & PageRequest) => Page<Item>,
  query: Query,
): LoadingRows<Item> | null {
  const {catalog, reload} = useCatalog();
  const [asked, setAsked] = useState({query, size: PAGE_SIZE});
  if (!isEqual(asked.query, query)) {
    setAsked({query, size: PAGE_SIZE});
  }
  const found = useMemo(
    () => catalog && find(catalog, {...asked.query, page: 1, size: asked.size}),
    [catalog, find, asked],
  );

  return found === null
    ? null
    : {
        data: found?.items,
        error: null,
        updatedAt: 0,
        reload,
        hasMore: found?.hasMore ?? false,
        loadMore() {
          if (found?.hasMore) {
            setAsked({query, size: asked.size + PAGE_SIZE});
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

/** The server answers until the catalog has reached the device. */
export function useModels(query: Unpaged<ModelsQuery>): LoadingRows<Model> {
  const own = useDeviceRows(findModels, query);
  const served = usePages(catalogApi.models, {query}, {enabled: !own});
  return own ?? served;
}

export function useParts(filters: Unpaged<PartsQuery>): LoadingRows<Part> {
  const query = {...filters, ...partsListedFor(useProfile().role)};
  const own = useDeviceRows(findParts, query);
  const served = usePages(catalogApi.parts, {query}, {enabled: !own});
  return own ?? served;
}
