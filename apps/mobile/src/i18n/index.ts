import type { Language } from '@journal/core';
import { createInstance, type TFunction } from 'i18next';

import en from './en';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: { translation: en },
    'zh-Hans': { translation: zhHans },
    'zh-Hant': { translation: zhHant },
  },
  // React and each exporter escape for themselves.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useI18n`, which follows a change of language. */
export const t: TFunction = i18n.t;

export function applyLanguage(language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
