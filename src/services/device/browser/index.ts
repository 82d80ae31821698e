import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {Services} from '../../services';
import type {Keystore} from '../device.types';
import {netInfoConnectivity} from '../netInfoConnectivity';

// The page never sees the token, so there is nothing to read, write or clear.
const cookieKeystore: Keystore = {
  usesCookie: true,
  read: async () => undefined,
  write: async () => {},
  clear: async () => {},
};

export function browserServices(): Services {
  const serverUrl = window.location.origin;
  return {
    serverUrl,
    transport: axios.getAdapter('xhr'),
    storage: createAsyncStorage('pumpsetu'),
    keystore: cookieKeystore,
    connectivity: netInfoConnectivity(serverUrl),
  };
}
