import type { HomeWidgets } from './homeWidgetsPort';

/** A browser has no widgets. Each phone has its own twin of this file. */
export const homeWidgets: HomeWidgets = {
  available: false,
  show: () => Promise.reject(new Error('A browser has no widgets')),
  hintAtLetters: null,
};
