import type { DeviceSecrets } from '../device/ports';

// A browser has no keychain, and no backup that could carry these elsewhere.
export const deviceSecrets: DeviceSecrets = {
  get: async (name) => localStorage.getItem(`device/${name}`),
  set: async (name, value) => localStorage.setItem(`device/${name}`, value),
};
