import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {Services} from '../../services';
import {netInfoConnectivity} from '../netInfoConnectivity';
import {keychainKeystore} from './keychainKeystore';

export function phoneServices(serverUrl: string): Services {
  return {
    serverUrl,
    transport: axios.getAdapter('xhr'),
    storage: createAsyncStorage('pumpsetu'),
    keystore: keychainKeystore,
    connectivity: netInfoConnectivity(serverUrl),
  };
}
