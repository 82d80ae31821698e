import {getNewsText, type Language} from '@pumpsetu/domain';
import i18next from 'i18next';
import {inboxApi} from '../../src/services/api/endpoints/inbox.api';
import {newsApi} from '../../src/services/api/endpoints/news.api';
import type {
  Notifier,
  NotifierMessage,
} from '../../src/services/notifier/notifier.types';

export const POLL_INTERVAL_MS = 15_000;

interface PolledMessage extends NotifierMessage {
  id: string;
}

/** Complaint changes arrive as inbox notices, so two lists cover both topics. */
async function fetchMessages(): Promise<PolledMessage[]> {
  const [notices, posts] = await Promise.all([
    inboxApi.list({query: {}}),
    newsApi.list({query: {}}),
  ]);
  return [
    ...notices.items.map(({id, kind, label}) => ({
      id,
      text: i18next.t(`inbox.${kind}`, {label}),
    })),
    ...posts.items.map(({id, title}) => ({
      id,
      text: getNewsText(title, i18next.language as Language),
    })),
  ];
}

/** Emits each notice or news post that appears after `register()`. */
export function createPollingNotifier(): Notifier {
  const listeners = new Set<(message: NotifierMessage) => void>();
  let stopPolling: (() => void) | undefined;

  function register(): Promise<void> {
    let isStopped = false;
    // Undefined until the first response, which is the baseline and emits nothing.
    let seenIds: Set<string> | undefined;

    async function pollMessages(): Promise<void> {
      // A failed poll needs no handling: the next interval repeats it.
      const messages = await fetchMessages().catch(() => undefined);
      if (!messages || isStopped) {
        return;
      }
      seenIds ??= new Set(messages.map(({id}) => id));
      for (const {id, text} of messages) {
        if (!seenIds.has(id)) {
          seenIds.add(id);
          listeners.forEach(listener => listener({text}));
        }
      }
    }

    stopPolling?.();
    const timer = setInterval(pollMessages, POLL_INTERVAL_MS);
    stopPolling = () => {
      isStopped = true;
      clearInterval(timer);
    };
    return pollMessages();
  }

  return {
    register,
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopPolling?.();
        }
      };
    },
  };
}
