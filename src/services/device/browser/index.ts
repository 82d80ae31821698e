import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {Services} from '../../services';
import type {Keystore} from '../device.types';
import {browserConnectivity} from './browserConnectivity';
import {browserFiles} from './browserFiles';
import {browserPhotos} from './browserPhotos';
import {BrowserViewfinder} from './BrowserViewfinder';
import {createTabCoordinator} from './browserTabs';

// The page never sees the token, so there is nothing to read, write or clear.
const cookieKeystore: Keystore = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => {},
  clear: async () => {},
};

export function createBrowserServices(): Services {
  return {
    serverUrl: window.location.origin,
    transport: axios.getAdapter('xhr'),
    storage: createAsyncStorage('pumpsetu'),
    keystore: cookieKeystore,
    tabs: createTabCoordinator(),
    connectivity: browserConnectivity,
    photos: browserPhotos,
    files: browserFiles,
    camera: {Viewfinder: BrowserViewfinder},
  };
}
