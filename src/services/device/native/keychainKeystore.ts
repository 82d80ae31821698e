import * as Keychain from 'react-native-keychain';
import type {Keystore} from '../device.types';

const service = 'com.pumpsetu.app.refresh';

export const keychainKeystore: Keystore = {
  usesCookie: false,
  async read() {
    const stored = await Keychain.getGenericPassword({service});
    return stored ? stored.password : undefined;
  },
  async write(token) {
    await Keychain.setGenericPassword('refresh', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({service});
  },
};
