import type {Profile} from '@pumpsetu/domain';
import {useEffect} from 'react';
import {startPrefetch} from '../../../services/offline/prefetch.service';

/** Prefetches the records of `profile` while the component is mounted. */
export function usePrefetch(profile: Profile): void {
  useEffect(() => startPrefetch(profile), [profile]);
}
