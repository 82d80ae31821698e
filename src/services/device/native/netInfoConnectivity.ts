import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../device.types';

export function netInfoConnectivity(serverUrl: string): Connectivity {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
