import {focusManager, onlineManager} from '@tanstack/react-query';

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToConnection(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/**
 * Calls `listener` now, on every reconnect and on every return to the
 * foreground, but only while online. Returns the unsubscribe function.
 */
export function subscribeToSyncTriggers(listener: () => unknown): () => void {
  function notifyIfOnline(): void {
    if (isOnline()) {
      listener();
    }
  }
  const subscriptions = [
    subscribeToConnection(notifyIfOnline),
    focusManager.subscribe(focused => focused && notifyIfOnline()),
  ];
  notifyIfOnline();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
