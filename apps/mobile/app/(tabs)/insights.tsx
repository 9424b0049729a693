import { fullReviews } from '@journal/core';
import { biasSnapshotOf, overviewOf, regretList } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BiasCard, RateRow, StatTiles } from '@/components/insights';
import { Button, Card, MenuGroup, Row, Section, Text } from '@/components/ui';
import { useDecisions } from '@/hooks/useJournal';
import { useLabels } from '@/hooks/useLabels';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import ProLinks from '@/screens/insights/ProLinks';
import RegretRow from '@/screens/insights/RegretRow';
import { useReviewed } from '@/screens/insights/useReviewed';
import JournalNotices from '@/screens/shell/JournalNotices';
import TabScreen from '@/screens/shell/TabScreen';

const REGRETS_SHOWN = 3;

export default function InsightsRoute(): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const reviewed = useReviewed();
  const today = useToday();
  const emotions = useLabels('emotion');
  const overview = useMemo(() => overviewOf(decisions, today), [decisions, today]);
  const bias = useMemo(() => biasSnapshotOf(reviewed, emotions), [reviewed, emotions]);
  const regrets = useMemo(() => regretList(reviewed), [reviewed]);

  return (
    <TabScreen title={t('common.tabs.insights')}>
      <View className="gap-3">
        <JournalNotices />
        <StatTiles
          tiles={[
            { label: t('insights.tiles.decisions'), value: overview.decisions, tone: 'info' },
            { label: t('insights.tiles.reviews'), value: overview.reviews, tone: 'action' },
            { label: t('insights.tiles.sealedLetters'), value: overview.sealedLetters, tone: 'accent' },
          ]}
        />
        <MenuGroup>
          <RateRow kind="onTime" rate={overview.onTime} />
        </MenuGroup>
        <Row
          icon="git-compare-outline"
          tone="action"
          title={t('mirror.title')}
          meta={t('insights.mirrorDetail')}
          onPress={() => router.push('/insights/mirror')}
        />
      </View>
      <Section title={t('insights.bias')}>
        <BiasCard bias={bias} reviews={fullReviews(reviewed).length} />
      </Section>
      <Section title={t('insights.regrets.title')}>
        {regrets.length === 0 ? (
          <Card>
            <Text variant="meta">{t('insights.regrets.empty')}</Text>
          </Card>
        ) : (
          <Text variant="meta" className="-mt-2">
            {t('insights.regrets.rule')}
          </Text>
        )}
        {regrets.slice(0, REGRETS_SHOWN).map((entry) => (
          <RegretRow key={entry.cycle.id} entry={entry} />
        ))}
        {regrets.length > REGRETS_SHOWN && (
          <Button
            variant="secondary"
            size="small"
            label={t('insights.regrets.all', { total: regrets.length })}
            onPress={() => router.push('/insights/regrets')}
          />
        )}
      </Section>
      <ProLinks />
    </TabScreen>
  );
}
