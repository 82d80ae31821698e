import {noop} from 'lodash-es';

/** Waits for the `load` event, so that precaching does not delay the first screen. */
export function registerServiceWorker(): void {
  window.addEventListener('load', () => {
    // Service workers need a secure context; without one, only offline reload is lost.
    navigator.serviceWorker
      ?.register('/app/service-worker.js', {scope: '/'})
      .catch(noop);
  });
}
