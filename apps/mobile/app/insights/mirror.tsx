import { mirrorPairs, tallyMirror } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MirrorRow, Tallies } from '@/components/mirror';
import { EmptyState, List, PillGroup, Screen } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { openFigure } from '@/screens/insights/openFigure';
import { goBack } from '@/screens/shell/navigation';
import { useScheme } from '@/theme';

const VIEWS = ['pairs', 'tallies'] as const;
type MirrorView = (typeof VIEWS)[number];

function openReview(cycleId: string): void {
  router.push(`/cycle/${cycleId}/review`);
}

export default function MirrorRoute(): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const paper = useSkin().paper[useScheme()];
  const emotions = useLabels('emotion');
  const pairs = useMemo(() => mirrorPairs(decisions), [decisions]);
  const tally = useMemo(() => tallyMirror(pairs), [pairs]);
  const [view, setView] = useState<MirrorView>('pairs');
  const frame = { title: t('mirror.title'), onBack: () => goBack('/insights') };

  if (pairs.length === 0) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="git-compare-outline"
          message={t('mirror.empty')}
          detail={t('mirror.emptyDetail')}
          action={{ label: t('common.toToday'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }

  // One review is no pattern, and its own card says the same in words.
  const hasPatterns = tally.judgementCount > 1 || tally.memoryCount > 1;
  const showsTallies = hasPatterns && view === 'tallies';
  const header = hasPatterns ? (
    <View className="gap-3">
      <PillGroup
        role="tab"
        label={t('mirror.title')}
        options={VIEWS.map((id) => ({ id, label: t(`mirror.views.${id}`) }))}
        selected={[view]}
        onPress={setView}
      />
      {showsTallies && <Tallies tally={tally} onOpen={openFigure} />}
    </View>
  ) : null;

  return (
    <Screen {...frame} scrolls={false}>
      <List
        data={showsTallies ? [] : pairs}
        keyExtractor={(pair) => pair.cycle.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <MirrorRow pair={item} paper={paper} emotions={emotions} onOpen={openReview} />
        )}
      />
    </Screen>
  );
}
