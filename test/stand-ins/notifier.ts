import type {
  Notifier,
  NotifierMessage,
} from '../../src/services/notifier/notifier.types';

/** A Notifier that delivers the messages passed to `emitMessage`, once registered. */
export function createTestNotifier() {
  const listeners = new Set<(message: NotifierMessage) => void>();
  let isRegistered = false;
  const notifier: Notifier = {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...notifier,
    emitMessage(message: NotifierMessage) {
      if (isRegistered) {
        listeners.forEach(listener => listener(message));
      }
    },
  };
}
