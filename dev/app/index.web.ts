import {App} from '../../App';
import {runInBrowser} from '../../src/app/runInBrowser';
import {createBrowserServices} from '../../src/services/device/browser';
import {createPollingNotifier} from './pollingNotifier';

runInBrowser(App, {
  ...createBrowserServices(),
  notifier: createPollingNotifier(),
});

// `npm run serve` on the same port may have left its service worker installed.
navigator.serviceWorker
  ?.getRegistration()
  .then(registration => registration?.unregister());
