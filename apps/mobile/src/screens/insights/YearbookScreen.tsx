import { openingYears, yearbookOf } from '@journal/core/insights';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { YearbookCover, YearbookPage } from '@/components/reports';
import { List, PillGroup, Screen } from '@/components/ui';
import { useCaptureBlock } from '@/hooks/useCaptureBlock';
import { useDecisions } from '@/hooks/useJournal';
import { useSkin } from '@/hooks/useSkin';
import { useI18n } from '@/i18n/useI18n';
import { useScheme } from '@/theme';

import EmptyPage from './EmptyPage';
import { goBack } from '../shell/navigation';

export default function YearbookScreen(): ReactNode {
  const { t } = useI18n();
  const decisions = useDecisions();
  const skin = useSkin();
  const paper = skin.paper[useScheme()];
  const years = useMemo(() => openingYears(decisions), [decisions]);
  const [chosen, setChosen] = useState<string>();
  const year = years.find((each) => String(each) === chosen) ?? years[0];
  const pages = useMemo(() => (year ? yearbookOf(decisions, year) : []), [decisions, year]);
  const title = t('insights.pages.yearbook.title');
  useCaptureBlock();

  if (!year) {
    return (
      <EmptyPage
        title={title}
        icon="book-outline"
        message={t('letterBox.empty.opened')}
        detail={t('reports.yearbook.empty')}
      />
    );
  }

  const header = (
    <View className="gap-2 pb-3">
      {years.length > 1 && (
        <PillGroup
          role="tab"
          label={t('reports.yearbook.years')}
          options={years.map((each) => ({ id: String(each), label: String(each) }))}
          selected={[String(year)]}
          onPress={setChosen}
        />
      )}
      <YearbookCover year={year} letters={pages.length} skin={skin} />
    </View>
  );
  return (
    <Screen title={title} scrolls={false} onBack={() => goBack('/insights')}>
      <List
        data={pages}
        keyExtractor={({ cycle }) => cycle.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <YearbookPage
            entry={item}
            paper={paper}
            onRead={() => router.push(`/cycle/${item.cycle.id}/letter`)}
          />
        )}
      />
    </Screen>
  );
}
