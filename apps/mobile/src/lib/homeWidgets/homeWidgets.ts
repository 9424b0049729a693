import type { HomeWidgets } from './homeWidgetsPort';

/** A browser has no widgets. See the .ios and .android versions of this file. */
export const homeWidgets: HomeWidgets = {
  available: false,
  show: () => Promise.reject(new Error('A browser has no widgets')),
  showLiveActivity: null,
};
