import type { Day, Language, Refusal } from '@journal/core';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDay, type DayStyle } from './dates';
import { i18n } from './index';

export interface Words {
  t: TFunction;
  language: Language;
  day(day: Day, style?: DayStyle): string;
  refusal(refusal: Refusal): string;
}

export function useI18n(): Words {
  const { t } = useTranslation(undefined, { i18n });
  const language = i18n.language as Language;
  return useMemo(
    () => ({
      t,
      language,
      day: (day, style) => formatDay(day, language, style),
      refusal: ({ code, limit = 0, opensOn }) =>
        t(`refusals.${code}`, {
          count: limit,
          limit: limit.toLocaleString('en'),
          date: opensOn ? formatDay(opensOn, language) : '',
        }),
    }),
    [t, language],
  );
}
