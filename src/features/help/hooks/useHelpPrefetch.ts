import {noop} from 'lodash-es';
import {useEffect} from 'react';
import {subscribeToSyncTriggers} from '../../../services/api/connection';
import {helpApi} from '../../../services/api/endpoints/help.api';
import {fetchAndCache} from '../../../services/api/responseCache';

/** Caches the contacts for offline use. A failed fetch is retried on the next sync trigger. */
export function useHelpPrefetch(): void {
  useEffect(
    () =>
      subscribeToSyncTriggers(() =>
        fetchAndCache(helpApi.contacts, {}).catch(noop),
      ),
    [],
  );
}
