import * as SecureStore from 'expo-secure-store';

import type { DeviceSecrets } from '../device/ports';

export const deviceSecrets: DeviceSecrets = {
  get: (name) => SecureStore.getItemAsync(name),
  set: (name, value) =>
    SecureStore.setItemAsync(name, value, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
};
