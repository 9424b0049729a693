import type { Authenticator } from './authenticatorPort';

// A page cannot ask for the device's passcode.
export const authenticator: Authenticator = { available: false, checkOwner: async () => 'failed' };
