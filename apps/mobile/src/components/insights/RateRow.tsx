import { percentOf, type Rate } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import FigureRow from './FigureRow';
import { countsText, percentText } from './figureWords';

const RATE_TONES = {
  onTime: 'action',
  onTimeInPeriod: 'action',
  overconfidence: 'notice',
  mismatch: 'info',
} as const;

export default function RateRow({ kind, rate }: { kind: keyof typeof RATE_TONES; rate: Rate }): ReactNode {
  const words = useI18n();
  return (
    <FigureRow
      label={words.t(`insights.figures.${kind}.name`)}
      value={percentText(rate)}
      counts={countsText(rate, words)}
      fill={(percentOf(rate) ?? 0) / 100}
      tone={RATE_TONES[kind]}
      working={[{ formula: words.t(`insights.figures.${kind}.formula`) }]}
    />
  );
}
