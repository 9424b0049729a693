import { fullReviews, type ReviewedEntry } from '@journal/core';
import { biasSnapshotOf, overviewOf } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { BiasCard, Counters, RateRow } from '@/components/insights';
import { MenuGroup, Section } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';

import { openFigure } from './openFigure';
import RegretSection from './RegretSection';

/** The counters, the bias snapshot and the regret list. */
export default function OverviewSections({ reviewed }: { reviewed: ReviewedEntry[] }): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const today = useToday();
  const emotions = useLabels('emotion');
  const overview = useMemo(() => overviewOf(decisions, today), [decisions, today]);
  const bias = useMemo(() => biasSnapshotOf(reviewed, emotions), [reviewed, emotions]);
  const fullCount = useMemo(() => fullReviews(reviewed).length, [reviewed]);

  return (
    <>
      <Section title={t('insights.overview')}>
        <MenuGroup>
          <Counters
            counters={[
              { name: 'decisions', value: overview.decisions, onPress: () => router.push('/decisions') },
              { name: 'reviews', value: overview.reviews, onPress: () => openFigure('reviews') },
              {
                name: 'sealedLetters',
                value: overview.sealedLetters,
                onPress: () => router.navigate('/letters'),
              },
            ]}
          />
          <RateRow kind="onTime" rate={overview.onTime} onOpen={openFigure} />
        </MenuGroup>
      </Section>
      <Section title={t('insights.bias')}>
        <BiasCard
          bias={bias}
          reviews={fullCount}
          hasInterim={fullCount < reviewed.length}
          onOpen={openFigure}
        />
      </Section>
      <RegretSection reviewed={reviewed} />
    </>
  );
}
