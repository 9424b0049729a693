import type { Language } from '@journal/core';
import { memoize } from 'es-toolkit/function/memoize';
import { createInstance, type TFunction } from 'i18next';

import en from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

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
    // Getters over named imports, so that a catalogue runs only when its language is first used.
    get 'zh-Hans'() {
      return { translation: zhHans };
    },
    get 'zh-Hant'() {
      return { translation: zhHant };
    },
  },
  // React and each exporter escape for themselves.
  interpolation: { escapeValue: false },
});

// Hermes lacks Intl.PluralRules. i18next then has a rule that suits English, but finds it anew for every count, by
// way of an exception.
const { pluralResolver } = i18n.services;
pluralResolver.getRule = memoize(pluralResolver.getRule.bind(pluralResolver));

/** For code outside React. Components use `useI18n`, which follows a change of language. */
export const t: TFunction = i18n.t;

export function applyLanguage(language: Language): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
