import type { DecisionEntry } from '@journal/core';
import { FIGURE_NAMES, figureDetailOf, type FigureDetail, type FigureScope } from '@journal/core/insights';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, EmptyState, List, Screen, Section, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import FigureEntryRow from '@/screens/insights/FigureEntryRow';
import { scopeWords } from '@/screens/insights/scopeWords';
import { goBack } from '@/screens/shell/navigation';

const PARTS = ['counted', 'rest'] as const;

/** A part's heading, or one of its rows. */
interface Line {
  part: keyof FigureDetail;
  entry?: DecisionEntry;
}

/** What a figure means, and the decisions that it was counted from. */
export default function FigureRoute(): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { name, ...scope } = useLocalSearchParams<FigureScope & { name?: string }>();
  const figure = FIGURE_NAMES.find((each) => each === name) ?? 'reviews';
  const decisions = useDecisions();
  const context = { today: useToday(), tags: useLabels('tag'), emotions: useLabels('emotion') };
  const detail = figureDetailOf(figure, scope, decisions, context);
  const lines = PARTS.filter((part) => detail[part].length > 0).flatMap((part): Line[] => [
    { part },
    ...detail[part].map((entry) => ({ part, entry })),
  ]);

  function renderLine({ item: { part, entry } }: { item: Line }): ReactElement {
    if (entry) return <FigureEntryRow figure={figure} entry={entry} counted={part === 'counted'} />;
    return (
      <View className="pt-2">
        <Section
          title={t(`insights.parts.${part}`)}
          trailing={
            <Badge tone={part === 'counted' ? 'info' : 'neutral'} label={String(detail[part].length)} />
          }
        />
      </View>
    );
  }

  return (
    <Screen
      title={t(`insights.figures.${figure}.name`)}
      subtitle={scopeWords(scope, context, words) || undefined}
      scrolls={false}
      onBack={() => goBack('/insights')}
    >
      <List
        data={lines}
        keyExtractor={({ part, entry }) => (entry ? (entry.cycle ?? entry.decision).id : part)}
        getItemType={({ entry }) => typeof entry}
        renderItem={renderLine}
        ListHeaderComponent={<Text className="pb-3">{t(`insights.figures.${figure}.meaning`)}</Text>}
        ListEmptyComponent={<EmptyState icon="analytics-outline" message={t('insights.nothingCounted')} />}
      />
    </Screen>
  );
}
