import {onlineManager} from '@tanstack/react-query';
import {REQUEST_TIMEOUT_MS} from '../../config';
import type {Services} from '../services';
import {createHttp, subscribeToRequestResults} from './transport';

export const PROBE_INTERVAL_MS = 3000;

/**
 * Sets the app's online state. A device may report a network that carries no
 * data, so a failed request starts a `/health` probe; while that fails too, the
 * app is offline. Returns the stop function.
 */
export function trackReachability({
  connectivity,
  serverUrl,
}: Services): () => void {
  const http = createHttp();
  let hasNetwork = true;
  let isProbing = false;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function probeServer(): Promise<void> {
    if (isProbing || !hasNetwork) {
      return;
    }
    isProbing = true;
    clearTimeout(probeTimer);
    try {
      await http.get(`${serverUrl}/health`, {timeout: REQUEST_TIMEOUT_MS});
    } catch {
      if (hasNetwork) {
        onlineManager.setOnline(false);
        probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
      }
    } finally {
      isProbing = false;
    }
  }

  const unsubscribeNetwork = connectivity.watch(isConnected => {
    hasNetwork = isConnected;
    onlineManager.setOnline(isConnected);
  });
  const unsubscribeResults = subscribeToRequestResults(hasResponse => {
    if (hasResponse) {
      onlineManager.setOnline(hasNetwork);
    } else {
      probeServer();
    }
  });
  return () => {
    // Also makes a probe in flight end without effect.
    hasNetwork = false;
    clearTimeout(probeTimer);
    unsubscribeNetwork();
    unsubscribeResults();
  };
}
