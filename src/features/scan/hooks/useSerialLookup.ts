import {isTransientError} from '@pumpsetu/domain';
import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import {isOnline} from '../../../services/api/connection';
import {pumpsApi} from '../../../services/api/endpoints/pumps.api';

// Shorter than the request timeout: the next screen repeats the lookup and offers Retry.
const LOOKUP_TIMEOUT_MS = 5000;

/** Throws only if the server rejects `serial`; a transient failure passes. */
async function verifySerial(serial: string): Promise<void> {
  try {
    await pumpsApi.get({params: {serial}, timeoutMs: LOOKUP_TIMEOUT_MS});
  } catch (error) {
    if (!isTransientError(error)) {
      throw error;
    }
  }
}

/** Returns a scanner handler that verifies the serial when online, then calls `openScreen`. */
export function useSerialLookup(
  openScreen: (serial: string) => void,
): (serial: string) => Promise<void> {
  const navigation = useNavigation();
  return async serial => {
    if (isOnline()) {
      await verifySerial(serial);
    }
    // The user may have left the screen during the lookup.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      openScreen(serial);
    }
  };
}
