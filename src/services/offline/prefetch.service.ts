import type {Profile} from '@pumpsetu/domain';
import {create} from 'zustand';
import {subscribeToWrites} from '../api/client';
import {isOnline, subscribeToSyncTriggers} from '../api/connection';
import {listRequests} from './offlineList';
import {OFFLINE_LISTS, OFFLINE_RECORDS} from './offlineResources';
import {createPrefetchClient} from './prefetchClient';
import {prefetchDetails} from './prefetchDetails';

export const PREFETCH_MAX_AGE_MS = 30 * 60_000;
/** Lets the visible screen and the queue use the connection first. */
export const PREFETCH_DELAY_MS = 2000;
export const PREFETCH_RETRY_DELAY_MS = 60_000;

/** `isComplete` is true from the end of a successful run until the next one is scheduled. */
export const usePrefetchStatus = create(() => ({isComplete: false}));

/**
 * Caches the records of `profile`, one request at a time, on every sync trigger
 * and after every write. Returns the stop function.
 */
export function startPrefetch(profile: Profile): () => void {
  const controller = new AbortController();
  const client = createPrefetchClient(profile.role, controller.signal);
  const writeTimesByPath = new Map<string, number>();
  let lastRun = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getStaleBefore(invalidatedBy: string[]): number {
    const writeTimes = [...writeTimesByPath]
      .filter(([path]) => invalidatedBy.some(prefix => path.startsWith(prefix)))
      .map(([, time]) => time);
    return Math.max(Date.now() - PREFETCH_MAX_AGE_MS, ...writeTimes);
  }

  async function prefetchResources(): Promise<void> {
    for (const {api, getRequest, invalidatedBy} of OFFLINE_RECORDS) {
      const staleBefore = getStaleBefore(invalidatedBy);
      await client.prefetchRecord(api, getRequest(profile), staleBefore);
    }
    for (const list of OFFLINE_LISTS) {
      const {api, invalidatedBy, maxPageCount} = list;
      const staleBefore = getStaleBefore(invalidatedBy);
      for (const request of listRequests(list, profile)) {
        await client.prefetchPages(api, request, staleBefore, maxPageCount);
      }
    }
    await prefetchDetails(client);
  }

  async function runPrefetch(): Promise<void> {
    try {
      await prefetchResources();
      usePrefetchStatus.setState({isComplete: timer === undefined});
    } catch {
      // While offline, the reconnect schedules the next run.
      if (isOnline() && timer === undefined && !controller.signal.aborted) {
        scheduleRun(PREFETCH_RETRY_DELAY_MS);
      }
    }
  }

  function scheduleRun(delayMs: number): void {
    usePrefetchStatus.setState({isComplete: false});
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      lastRun = lastRun.then(runPrefetch);
    }, delayMs);
  }

  const unsubscribeTriggers = subscribeToSyncTriggers(() =>
    scheduleRun(PREFETCH_DELAY_MS),
  );
  const unsubscribeWrites = subscribeToWrites(path => {
    writeTimesByPath.set(path, Date.now());
    scheduleRun(PREFETCH_DELAY_MS);
  });
  return () => {
    controller.abort();
    clearTimeout(timer);
    unsubscribeTriggers();
    unsubscribeWrites();
    usePrefetchStatus.setState({isComplete: false});
  };
}
