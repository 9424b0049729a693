import { REVIEWS_FOR_PATTERNS, type Rate } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import FigureRow from './FigureRow';
import { countsText, percentText, type OpenFigure } from './figureWords';

const RATE_TONES = { onTime: 'action', overconfidence: 'notice', mismatch: 'info' } as const;

interface RateRowProps {
  kind: keyof typeof RATE_TONES;
  rate: Rate;
  onOpen: OpenFigure;
}

export default function RateRow({ kind, rate, onOpen }: RateRowProps): ReactNode {
  const words = useI18n();
  const { t } = words;
  // "100%" from one rating would read as a trait.
  const countsAlone = kind !== 'onTime' && rate.total > 0 && rate.total < REVIEWS_FOR_PATTERNS;
  return (
    <FigureRow
      label={t(`insights.figures.${kind}.name`)}
      value={countsAlone ? countsText(rate, words) : percentText(rate)}
      counts={countsAlone ? t('insights.tooFewRated') : countsText(rate, words)}
      fill={countsAlone || rate.total === 0 ? undefined : rate.count / rate.total}
      tone={RATE_TONES[kind]}
      onPress={() => onOpen(kind)}
    />
  );
}
