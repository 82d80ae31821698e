import type {AxiosAdapter} from 'axios';
import type {Device} from './device/device.types';
import type {Notifier} from './notifier/notifier.types';

/** Everything outside the app, as its entry point hands it in. */
export interface Services extends Device {
  serverUrl: string;
  transport: AxiosAdapter;
  notifier?: Notifier;
}

let handedIn: Services | undefined;

export function adoptServices(given: Services): void {
  handedIn = given;
}

export function services(): Services {
  if (!handedIn) {
    throw new Error('The entry point has handed in no services');
  }
  return handedIn;
}
