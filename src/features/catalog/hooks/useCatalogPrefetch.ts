import {useEffect} from 'react';
import {subscribeToSyncTriggers} from '../../../services/api/connection';
import {queryClient} from '../../../services/api/queryClient';
import {catalogRefresh} from '../deviceCatalog';

/** Revalidates the cached catalog after sign-in, on reconnect and on return to the foreground. */
export function useCatalogPrefetch(): void {
  useEffect(
    () =>
      subscribeToSyncTriggers(() => queryClient.prefetchQuery(catalogRefresh)),
    [],
  );
}
