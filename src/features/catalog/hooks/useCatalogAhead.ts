import {onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {queryClient} from '../../../services/api/queryClient';
import {catalogRefresh} from '../deviceCatalog';

/** Fetches the catalog after sign-in and on each reconnect, so that it is there before the signal goes. */
export function useCatalogAhead(): void {
  useEffect(() => {
    const fetchIf = (online: boolean): unknown =>
      online && queryClient.prefetchQuery(catalogRefresh);
    fetchIf(onlineManager.isOnline());
    return onlineManager.subscribe(fetchIf);
  }, []);
}
