import type { InstallMark } from './ports';

/** Android's keystore and a browser's storage never come back from a backup, so the device id's twin is enough. */
export const installMark: InstallMark = { read: async () => 'placed', place: async () => undefined };
