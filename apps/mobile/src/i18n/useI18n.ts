import type { Day, Language, Refusal } from '@journal/core';
import { memoize } from 'es-toolkit/function/memoize';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import { formatDay, type DayStyle } from './dates';
import { i18n } from './index';

export interface Words {
  t: TFunction;
  language: Language;
  day(day: Day, style?: DayStyle): string;
  refusal(refusal: Refusal): string;
}

// Nearly every component asks, so all share one object for each language.
const wordsIn = memoize((language: Language): Words => {
  const t = i18n.getFixedT(language);
  return {
    t,
    language,
    day: (day, style) => formatDay(day, language, style),
    refusal: ({ code, limit = 0, opensOn }) =>
      t(`refusals.${code}`, {
        count: limit,
        limit: limit.toLocaleString('en'),
        date: opensOn ? formatDay(opensOn, language) : '',
      }),
  };
});

function subscribe(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

const currentWords = (): Words => wordsIn(i18n.language as Language);

export function useI18n(): Words {
  return useSyncExternalStore(subscribe, currentWords);
}
