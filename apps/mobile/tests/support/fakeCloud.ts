import { CloudError } from '@journal/sync';
import { MemoryCloud } from '@journal/sync/testing';

/** The phone's account, and what each account's cloud holds. A null account is signed out. */
export const sky = { account: 'first', consented: true, consents: true, clouds: {} };

export const cloudOf = (account = 'first') => (sky.clouds[account] ??= new MemoryCloud());

const listeners = new Set();

/** As iCloud's running query does when files arrive. */
export const announceCloudChange = () => listeners.forEach((listener) => listener());

export const cloud = {
  service: 'icloud',
  async askForAccess() {
    sky.consented ||= sky.consents;
  },
  onChange(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async connect() {
    if (!sky.account || !sky.consented) throw new CloudError('signed-out');
    // Loaded late, because that module is made of this one.
    const { disk } = require('./fakeServices');
    const { account } = sky;
    // As on iOS, each call reaches the account that is signed in at that moment.
    const call =
      (name) =>
      (...given) =>
        cloudOf(sky.account)
          .folderOn(disk)
          [name](...given);
    const names = Object.keys(cloudOf(account).folderOn(disk));
    return {
      account,
      folder: Object.fromEntries(names.map((name) => [name, call(name)])),
      isCurrent: async () => sky.account === account,
    };
  },
};

export function resetCloud() {
  Object.assign(sky, { account: 'first', consented: true, consents: true, clouds: {} });
  cloud.service = 'icloud';
  listeners.clear();
}
