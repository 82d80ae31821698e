import type {Catalog, Model, Part} from '@pumpsetu/domain';
import {useRecord} from '../../../services/api';
import {catalogApi} from '../../../services/api/endpoints/catalog.api';
import type {Loading} from '../../../shared';
import {useCatalog} from './useCatalog';

/** A record from the device's copy; null when only the server can have it. */
function useDeviceRecord<Item>(
  find: (catalog: Catalog) => Item | undefined,
): Loading<Item> | null {
  const {catalog, reload} = useCatalog();
  const data = catalog ? find(catalog) : undefined;
  return data || catalog === undefined
    ? {data, error: null, updatedAt: 0, reload}
    : null;
}

export function useModel(id: string): Loading<Model> {
  const own = useDeviceRecord(catalog => catalog.model(id));
  const served = useRecord(catalogApi.model, own ? null : {params: {id}});
  return own ?? served;
}

export function usePart(id: string): Loading<Part> {
  const own = useDeviceRecord(catalog => catalog.part(id));
  const served = useRecord(catalogApi.part, own ? null : {params: {id}});
  return own ?? served;
}
