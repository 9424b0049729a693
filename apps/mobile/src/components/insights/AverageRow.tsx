import { meanOf, type Average } from '@journal/core/insights';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import FigureRow from './FigureRow';
import { meanText } from './figureWords';

interface AverageRowProps {
  kind: 'satisfaction' | 'regret';
  average: Average;
}

export default function AverageRow({ kind, average }: AverageRowProps): ReactNode {
  const { t } = useI18n();
  return (
    <FigureRow
      label={t(`insights.figures.${kind}.name`)}
      value={meanText(average)}
      counts={t('insights.ratings', { count: average.count })}
      fill={(meanOf(average) ?? 0) / 5}
      tone={kind === 'regret' ? 'accent' : 'action'}
      working={[{ formula: t(`insights.figures.${kind}.formula`) }]}
    />
  );
}
