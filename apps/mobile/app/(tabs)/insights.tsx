import { tallyMirror } from '@journal/core';
import { asExpectedOf } from '@journal/core/insights';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AsExpectedCard } from '@/components/insights';
import { JudgementGrid } from '@/components/mirror';
import { Row, Section } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useI18n } from '@/i18n/useI18n';
import LessonsSection from '@/screens/insights/LessonsSection';
import { openFigure } from '@/screens/insights/openFigure';
import OverviewSections from '@/screens/insights/OverviewSections';
import ProLinks from '@/screens/insights/ProLinks';
import { useReviewed } from '@/screens/insights/useReviewed';
import JournalNotices from '@/screens/shell/JournalNotices';
import TabScreen from '@/screens/shell/TabScreen';

export default function InsightsRoute(): ReactNode {
  const { t } = useI18n();
  const reviewed = useReviewed();
  const { fullReports } = useLimits();
  const asExpected = useMemo(() => asExpectedOf(reviewed), [reviewed]);
  const tally = useMemo(() => tallyMirror(reviewed), [reviewed]);
  // It starts below the first screen of a large journal, so the tab answers without it.
  const withOverview = useDeferredValue(true, false);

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
      {withOverview && (
        <>
          <OverviewSections reviewed={reviewed} />
          <ProLinks />
        </>
      )}
    </TabScreen>
  );
}
