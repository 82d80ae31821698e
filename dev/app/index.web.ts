import {App} from '../../App';
import {runInBrowser} from '../../src/app/runInBrowser';
import {browserServices} from '../../src/services/device/browser';
import {createPollingNotifier} from './pollingNotifier';

runInBrowser(App, {...browserServices(), notifier: createPollingNotifier()});

// `npm run serve` on the same port may have left its service worker installed.
navigator.serviceWorker
  ?.getRegistration()
  .then(registration => registration?.unregister());
