import {
  can,
  isTransientError,
  type Endpoint,
  type Page,
  type ReplyOf,
  type RequestOf,
  type Role,
} from '@pumpsetu/domain';
import type {ApiCall} from '../api/client';
import {
  fetchAndCache,
  getCachedResponse,
  isCacheable,
  toPageRequest,
  type ListRequest,
} from '../api/responseCache';

/** How long cached responses may be parsed before the event loop gets to handle input. */
const MAX_BLOCKING_MS = 16;

/** Each method skips a response that was cached after `staleBefore` (epoch milliseconds). */
export interface PrefetchClient {
  prefetchRecord<E extends Endpoint>(
    api: ApiCall<E>,
    request: RequestOf<E>,
    staleBefore: number,
  ): Promise<ReplyOf<E> | undefined>;
  prefetchPages<E extends Endpoint>(
    api: ApiCall<E>,
    request: ListRequest<E>,
    staleBefore: number,
    maxPageCount: number,
  ): Promise<void>;
}

/** Skips endpoints that `role` may not call. Throws on a transient error or once `signal` aborts. */
export function createPrefetchClient(
  role: Role,
  signal: AbortSignal,
): PrefetchClient {
  let blockingMs = 0;

  async function yieldIfBlocking(parseDurationMs: number): Promise<void> {
    blockingMs += parseDurationMs;
    if (blockingMs > MAX_BLOCKING_MS) {
      blockingMs = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }

  const prefetchRecord: PrefetchClient['prefetchRecord'] = async (
    api,
    request,
    staleBefore,
  ) => {
    const {endpoint} = api;
    const isAllowed =
      endpoint.access === 'public' || can(role, endpoint.access);
    if (!isAllowed || !isCacheable(endpoint)) {
      return undefined;
    }
    const startTime = Date.now();
    const cached = getCachedResponse(api, request);
    await yieldIfBlocking(Date.now() - startTime);
    // A future `updatedAt` means that the device's clock was set back.
    if (
      cached &&
      cached.updatedAt > staleBefore &&
      cached.updatedAt <= Date.now()
    ) {
      return cached.data;
    }
    try {
      return await fetchAndCache(api, request, signal);
    } catch (error) {
      if (signal.aborted || isTransientError(error)) {
        throw error;
      }
      // A permanent error concerns this record only.
      return undefined;
    }
  };

  return {
    prefetchRecord,
    async prefetchPages(api, request, staleBefore, maxPageCount) {
      for (let page = 1; page <= maxPageCount; page++) {
        const response = await prefetchRecord(
          api,
          toPageRequest(request, page),
          staleBefore,
        );
        if (!(response as Page<unknown> | undefined)?.hasMore) {
          return;
        }
      }
    },
  };
}
