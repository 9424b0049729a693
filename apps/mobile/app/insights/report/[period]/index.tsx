import { periodId, spanOf, type PeriodReport } from '@journal/core/insights';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AverageRow, BiasCard, periodName, RateRow, StatTiles } from '@/components/insights';
import { Button, MenuGroup, Screen, Section } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import LinkedReport from '@/screens/insights/LinkedReport';
import { goBack } from '@/screens/shell/navigation';

export default function ReportRoute(): ReactNode {
  const words = useI18n();
  const { t, day } = words;

  function renderReport(report: PeriodReport): ReactNode {
    const { from, to } = spanOf(report.period);
    return (
      <Screen
        title={periodName(report.period, words)}
        subtitle={`${day(from, 'short')} – ${day(to, 'short')}`}
        onBack={() => goBack('/insights/reports')}
        footer={
          <Button
            icon="share-outline"
            label={t('share.title')}
            onPress={() => router.push(`/insights/report/${periodId(report.period)}/share`)}
          />
        }
      >
        <View className="gap-3">
          <StatTiles
            tiles={[
              { label: t('insights.tiles.decisions'), value: report.decisions, tone: 'info' },
              { label: t('insights.tiles.reviews'), value: report.reviews, tone: 'action' },
              { label: t('insights.tiles.openedLetters'), value: report.openedLetters, tone: 'accent' },
            ]}
          />
          <MenuGroup>
            <RateRow kind="onTimeInPeriod" rate={report.onTime} />
            <AverageRow kind="satisfaction" average={report.satisfaction} />
            <AverageRow kind="regret" average={report.regret} />
          </MenuGroup>
        </View>
        <Section title={t('insights.bias')}>
          <BiasCard bias={report.bias} reviews={report.reviews} />
        </Section>
      </Screen>
    );
  }

  return <LinkedReport render={renderReport} />;
}
