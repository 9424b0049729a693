import type { OpenedEntry } from '@journal/core';
import { daysSealed } from '@journal/core/insights';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CycleCaption, LetterExcerpt } from '@/components/letterBox';
import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface YearbookPageProps {
  entry: OpenedEntry;
  paper: Paper;
  onRead: () => void;
}

/** One opening: when it was, what the letter said and what came of the decision. */
export default function YearbookPage({ entry, paper, onRead }: YearbookPageProps): ReactNode {
  const { t, day } = useI18n();
  const { decision, cycle, letter } = entry;
  return (
    <Card>
      <View>
        <Text variant="meta">
          {t('reports.yearbook.waited', { date: day(letter.openedOn, 'short'), count: daysSealed(letter) })}
        </Text>
        <Text variant="strong" level={3} numberOfLines={2}>
          {decision.title}
        </Text>
        <CycleCaption entry={entry} />
      </View>
      <LetterExcerpt letter={letter} paper={paper} onPress={onRead} />
      {cycle.review && (
        <View>
          <Text variant="caption">{t('common.fields.actualOutcome')}</Text>
          <Text numberOfLines={3}>{cycle.review.actualOutcome}</Text>
        </View>
      )}
    </Card>
  );
}
