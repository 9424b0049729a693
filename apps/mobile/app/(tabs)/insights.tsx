import { fullReviews, tallyMirror } from '@journal/core';
import { asExpectedOf, biasSnapshotOf, overviewOf } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AsExpectedCard, BiasCard, Counters, RateRow } from '@/components/insights';
import { JudgementGrid } from '@/components/mirror';
import { MenuGroup, Row, Section } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useLimits } from '@/hooks/usePlan';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import LessonsSection from '@/screens/insights/LessonsSection';
import { openFigure } from '@/screens/insights/openFigure';
import ProLinks from '@/screens/insights/ProLinks';
import RegretSection from '@/screens/insights/RegretSection';
import { useReviewed } from '@/screens/insights/useReviewed';
import JournalNotices from '@/screens/shell/JournalNotices';
import TabScreen from '@/screens/shell/TabScreen';

export default function InsightsRoute(): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const reviewed = useReviewed();
  const today = useToday();
  const emotions = useLabels('emotion');
  const { fullReports } = useLimits();
  const overview = useMemo(() => overviewOf(decisions, today), [decisions, today]);
  const bias = useMemo(() => biasSnapshotOf(reviewed, emotions), [reviewed, emotions]);
  const asExpected = useMemo(() => asExpectedOf(reviewed), [reviewed]);
  const fullCount = useMemo(() => fullReviews(reviewed).length, [reviewed]);
  const tally = useMemo(() => tallyMirror(reviewed), [reviewed]);

  return (
    <TabScreen title={t('common.tabs.insights')}>
      <View className="gap-3">
        <JournalNotices />
        <LessonsSection />
      </View>
      {asExpected.all.total > 0 && (
        <Section title={t('insights.figures.asExpected.name')}>
          <AsExpectedCard summary={asExpected} withChart={fullReports} onOpen={openFigure} />
        </Section>
      )}
      <View className="gap-3">
        {tally.judgementCount > 1 && <JudgementGrid tally={tally} onOpen={openFigure} />}
        <Row
          icon="git-compare-outline"
          tone="action"
          title={t('mirror.title')}
          meta={t('insights.mirrorDetail')}
          onPress={() => router.push('/insights/mirror')}
        />
      </View>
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
      <ProLinks />
    </TabScreen>
  );
}
