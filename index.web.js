import {App} from './App';
import {registerServiceWorker} from './src/app/registerServiceWorker.web';
import {runInBrowser} from './src/app/runInBrowser';
import {createBrowserServices} from './src/services/device/browser';

runInBrowser(App, createBrowserServices());
registerServiceWorker();
