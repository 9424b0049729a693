import { mirrorPairs, tallyMirror } from '@journal/core';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { MirrorRow, Tallies } from '@/components/mirror';
import { EmptyState, List, Screen } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useSkin } from '@/hooks/useSkin';
import { useWords } from '@/i18n/useWords';
import { goBack } from '@/screens/navigation';
import { useScheme } from '@/theme';

function openReview(cycleId: string): void {
  router.push(`/cycle/${cycleId}/review`);
}

export default function MirrorRoute(): ReactNode {
  const { t } = useWords();
  const decisions = useDecisions();
  const paper = useSkin().paper[useScheme()];
  const emotions = useLabels('emotion');
  const pairs = useMemo(() => mirrorPairs(decisions), [decisions]);
  const tally = useMemo(() => tallyMirror(pairs), [pairs]);

  return (
    <Screen title={t('mirror.title')} onBack={() => goBack('/insights')} scrolls={pairs.length === 0}>
      {pairs.length === 0 ? (
        <EmptyState
          icon="git-compare-outline"
          message={t('mirror.empty')}
          detail={t('mirror.emptyDetail')}
          action={{ label: t('common.toToday'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <List
          data={pairs}
          keyExtractor={(pair) => pair.cycle.id}
          ListHeaderComponent={<Tallies tally={tally} />}
          renderItem={({ item }) => (
            <MirrorRow pair={item} paper={paper} emotions={emotions} onOpen={openReview} />
          )}
        />
      )}
    </Screen>
  );
}
