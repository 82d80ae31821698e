import type {Connectivity} from '../device.types';

// Not NetInfo: in Chromium it listens for a change in the link's quality, and not for these events.
export const browserConnectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const tell = (): void => listener(navigator.onLine);
    window.addEventListener('online', tell, {signal: watching.signal});
    window.addEventListener('offline', tell, {signal: watching.signal});
    tell();
    return () => watching.abort();
  },
};
