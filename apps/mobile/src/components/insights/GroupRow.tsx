import { meanOf, type Figures } from '@journal/core/insights';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MenuGroup } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import AverageRow from './AverageRow';
import FigureRow from './FigureRow';
import { meanText, type OpenFigure } from './figureWords';
import RateRow from './RateRow';

interface GroupRowProps {
  label: string;
  figures: Figures;
  onOpen: OpenFigure;
}

/** A group's average satisfaction. A tap shows all its figures. */
export default function GroupRow({ label, figures, onOpen }: GroupRowProps): ReactNode {
  const { t } = useI18n();
  const [expanded, setExpanded] = useState(false);
  const { reviews, satisfaction } = figures;
  const mean = meanOf(satisfaction);
  const reviewed = t('insights.reviews', { count: reviews });

  return (
    <MenuGroup>
      <FigureRow
        label={label}
        value={meanText(satisfaction)}
        counts={
          satisfaction.count === reviews
            ? reviewed
            : t('insights.rated', { reviewed, rated: satisfaction.count })
        }
        fill={mean === null ? undefined : mean / 5}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && (
        <View className="bg-page py-1 pl-2">
          <AverageRow kind="satisfaction" average={satisfaction} onOpen={onOpen} />
          <AverageRow kind="regret" average={figures.regret} onOpen={onOpen} />
          <RateRow kind="overconfidence" rate={figures.overconfidence} onOpen={onOpen} />
          <RateRow kind="mismatch" rate={figures.mismatch} onOpen={onOpen} />
        </View>
      )}
    </MenuGroup>
  );
}
