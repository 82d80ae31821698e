import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {Linking} from 'react-native';
import type {Services} from '../../services';
import {keychainKeystore} from './keychainKeystore';
import {netInfoConnectivity} from './netInfoConnectivity';
import {phoneFiles} from './phoneFiles';
import {phonePhotos} from './phonePhotos';
import {PhoneViewfinder} from './PhoneViewfinder';

export function phoneServices(serverUrl: string): Services {
  return {
    serverUrl,
    transport: axios.getAdapter('xhr'),
    storage: createAsyncStorage('pumpsetu'),
    keystore: keychainKeystore,
    connectivity: netInfoConnectivity(serverUrl),
    photos: phonePhotos,
    files: phoneFiles,
    camera: {
      Viewfinder: PhoneViewfinder,
      openSettings: () => Linking.openSettings(),
    },
  };
}
