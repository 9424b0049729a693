import { meanOf, type Figures } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import FigureRow, { type Working } from './FigureRow';
import { countsText, meanText, percentText } from './figureWords';

/** A group's average satisfaction. A tap shows all its figures, each with its counts and formula. */
export default function GroupRow({ label, figures }: { label: string; figures: Figures }): ReactNode {
  const words = useI18n();
  const { t } = words;
  const line = (kind: Exclude<keyof Figures, 'reviews'>, value: string, counts: string): Working => ({
    result: t('insights.result', { name: t(`insights.figures.${kind}.name`), value, counts }),
    formula: t(`insights.figures.${kind}.formula`),
  });
  const averages = (['satisfaction', 'regret'] as const).map((kind) =>
    line(kind, meanText(figures[kind]), t('insights.ratings', { count: figures[kind].count })),
  );
  const rates = (['overconfidence', 'mismatch'] as const).map((kind) =>
    line(kind, percentText(figures[kind]), countsText(figures[kind], words)),
  );

  return (
    <FigureRow
      label={label}
      value={meanText(figures.satisfaction)}
      counts={t('insights.reviews', { count: figures.reviews })}
      fill={(meanOf(figures.satisfaction) ?? 0) / 5}
      working={[...averages, ...rates]}
    />
  );
}
