import { File, Paths } from 'expo-file-system';

import type { InstallMark } from './ports';

// A restore onto the same iPhone brings back the keychain too. It brings back the documents and never the caches,
// so a mark in the first alone shows it. A purged cache looks the same, which costs one slower sync.

const NAME = 'install-mark';
const backedUp = (): File => new File(Paths.document, NAME);
const cached = (): File => new File(Paths.cache, NAME);

export const installMark: InstallMark = {
  async read() {
    if (cached().exists) return 'placed';
    return backedUp().exists ? 'restored' : 'none';
  },
  async place() {
    for (const file of [backedUp(), cached()]) file.create({ overwrite: true });
  },
};
