import { meanOf, type Average } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import FigureRow from './FigureRow';
import { meanText, ratingsText, type OpenFigure } from './figureWords';

interface AverageRowProps {
  kind: 'satisfaction' | 'regret';
  average: Average;
  onOpen: OpenFigure;
}

export default function AverageRow({ kind, average, onOpen }: AverageRowProps): ReactNode {
  const words = useI18n();
  const mean = meanOf(average);
  return (
    <FigureRow
      label={words.t(`insights.figures.${kind}.name`)}
      value={meanText(average)}
      counts={ratingsText(average, words)}
      fill={mean === null ? undefined : mean / 5}
      tone={kind === 'regret' ? 'accent' : 'action'}
      onPress={() => onOpen(kind)}
    />
  );
}
