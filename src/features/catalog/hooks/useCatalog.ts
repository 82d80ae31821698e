import type {Catalog} from '@pumpsetu/domain';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useEnabledOnFocus} from '../../../services/api/useEnabledOnFocus';
import {
  catalogRefresh,
  openDeviceCatalog,
  useDeviceCatalog,
} from '../deviceCatalog';

interface CatalogOnDevice {
  /** Undefined while it is being read; null until it has been downloaded. */
  catalog: Catalog | null | undefined;
  reload(): Promise<unknown>;
}

/** The device's copy, checked against the server's whenever the screen comes into view. */
export function useCatalog(): CatalogOnDevice {
  const {catalog} = useDeviceCatalog();
  useEffect(() => {
    openDeviceCatalog();
  }, []);
  const {refetch} = useQuery({
    ...catalogRefresh,
    enabled: useEnabledOnFocus(catalogRefresh.queryKey),
  });
  return {
    catalog,
    reload: () => refetch({cancelRefetch: false, throwOnError: true}),
  };
}

/** Empty until the catalog is on the device. */
export function useModelCategories(): string[] {
  return useCatalog().catalog?.categories ?? [];
}
