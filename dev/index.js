import {App} from '../App';
import {runOnPhone} from '../src/app/runOnPhone';
import {phoneServices} from '../src/services/device/native';
import {createPollingNotifier} from './app/pollingNotifier';

runOnPhone(App, serverUrl => ({
  ...phoneServices(serverUrl),
  notifier: createPollingNotifier(),
}));
