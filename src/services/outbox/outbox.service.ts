import {AppError} from '@pumpsetu/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {REQUEST_TIMEOUT_MS} from '../../config';
import {isOnline} from '../api/connection';
import {isSendable, type QueuedItem} from './queuedItem';
import {createQueueStorage, type ItemRecord} from './queueStorage';
import {sendItem, type ItemResult} from './sendItem';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

type Timer = ReturnType<typeof setTimeout>;

export interface OutboxState {
  /** In send order. */
  items: QueuedItem[];
  /** The item whose form is open and awaits the first attempt. */
  submittingId?: string;
  isSending: boolean;
  /** The transient error that stopped the last flush. */
  flushError?: unknown;
}

export interface Outbox {
  store: StoreApi<OutboxState>;
  loadItems(): Promise<void>;
  /** Sends pending items in order until one fails with a transient error. Never throws. */
  flushQueue(): Promise<void>;
  /** Runs `persist` and, if online, awaits the first attempt. Undefined means still queued. */
  submitItem(
    id: string,
    persist: (record: ItemRecord) => Promise<void>,
  ): Promise<ItemResult | undefined>;
  retryItem(id: string): Promise<void>;
  discardItem(id: string): Promise<void>;
}

/** Exponential backoff with jitter, added to the server's `retryAfter` seconds. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const retryAfter =
    error instanceof AppError ? Number(error.details?.retryAfter ?? 0) : 0;
  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  return retryAfter * 1000 + backoffMs * (0.5 + Math.random() / 2);
}

/**
 * Creates the queue of `userId`, which stops when `sessionSignal` aborts.
 * `onBackgroundResult` receives the results that no open form awaits.
 */
export function createOutbox(
  userId: string,
  sessionSignal: AbortSignal,
  onBackgroundResult: (result: ItemResult) => void,
): Outbox {
  const store = createStore<OutboxState>(() => ({items: [], isSending: false}));
  const storage = createQueueStorage(userId, items => store.setState({items}));
  const formListeners = new Map<string, (result: ItemResult) => void>();
  let lastFlush = Promise.resolve();
  let isFlushScheduled = false;
  let failureCount = 0;
  let retryTimer: Timer | undefined;

  function findNextId(): string | undefined {
    const {items} = store.getState();
    return isOnline() && !sessionSignal.aborted
      ? items.find(item => isSendable(item, items))?.id
      : undefined;
  }

  async function sendPendingItems(): Promise<void> {
    await storage.loadItems();
    for (let id = findNextId(); id; id = findNextId()) {
      store.setState({isSending: true});
      // Another tab may have sent the item while this one waited for the lock.
      const result = await storage.lockItem(id, async record =>
        record.item && !record.item.rejection
          ? sendItem(record, record.item, sessionSignal)
          : undefined,
      );
      failureCount = 0;
      if (result && !sessionSignal.aborted) {
        const listener = formListeners.get(id) ?? onBackgroundResult;
        listener(result);
      }
    }
  }

  async function runFlush(): Promise<void> {
    isFlushScheduled = false;
    clearTimeout(retryTimer);
    try {
      await sendPendingItems();
      store.setState({isSending: false, flushError: undefined});
    } catch (flushError) {
      store.setState({isSending: false, flushError});
      if (!sessionSignal.aborted) {
        const delayMs = getRetryDelayMs(failureCount++, flushError);
        retryTimer = setTimeout(flushQueue, delayMs);
      }
    }
  }

  // All calls made during a flush share one follow-up flush.
  function flushQueue(): Promise<void> {
    if (!isFlushScheduled) {
      isFlushScheduled = true;
      lastFlush = lastFlush.then(runFlush);
    }
    return lastFlush;
  }

  async function awaitFirstAttempt(
    id: string,
  ): Promise<ItemResult | undefined> {
    let timeout: Timer | undefined;
    const result = await new Promise<ItemResult | undefined>(resolve => {
      formListeners.set(id, resolve);
      timeout = setTimeout(() => resolve(undefined), REQUEST_TIMEOUT_MS);
      flushQueue().then(() => resolve(undefined));
    });
    clearTimeout(timeout);
    formListeners.delete(id);
    return result;
  }

  sessionSignal.addEventListener('abort', () => clearTimeout(retryTimer));

  return {
    store,
    flushQueue,
    loadItems: () =>
      storage.loadItems().catch(flushError => store.setState({flushError})),

    async submitItem(id, persist) {
      store.setState({submittingId: id});
      try {
        await storage.lockItem(id, persist);
        return isOnline() ? await awaitFirstAttempt(id) : undefined;
      } finally {
        store.setState({submittingId: undefined});
      }
    },

    async retryItem(id) {
      await storage.lockItem(id, async ({item, writeItem}) => {
        if (item) {
          await writeItem({...item, rejection: undefined});
        }
      });
      await flushQueue();
    },

    async discardItem(id) {
      await storage.lockItem(id, record => record.removeItem());
      // The item may have blocked later items with the same serial.
      flushQueue();
    },
  };
}
