import { fullReviews } from '@journal/core';
import { byConfidence, byLabel, REVIEWS_FOR_PATTERNS, type Figures } from '@journal/core/insights';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { GroupRow } from '@/components/insights';
import { List, PillGroup, Screen, Text } from '@/components/ui';
import { useLabels } from '@/hooks/useLabels';
import { useI18n } from '@/i18n/useI18n';
import EmptyPage from '@/screens/insights/EmptyPage';
import { openFigure } from '@/screens/insights/openFigure';
import ProOnly from '@/screens/insights/ProOnly';
import { useReviewed } from '@/screens/insights/useReviewed';
import { goBack } from '@/screens/shell/navigation';

const GROUPINGS = ['confidence', 'tags', 'emotions'] as const;
const FILTERS = { confidence: 'confidence', tags: 'tag', emotions: 'emotion' } as const;

export default function FullReportRoute(): ReactNode {
  const { t } = useI18n();
  const reviewed = useReviewed();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('confidence');
  const labels = useLabels(grouping === 'tags' ? 'tag' : 'emotion');
  const title = t('insights.pages.full.title');

  const groups = useMemo((): { id: string; name: string; figures: Figures }[] => {
    if (grouping === 'confidence') {
      return byConfidence(reviewed).map(({ confidence, ...figures }) => ({
        id: String(confidence),
        name: t('insights.facts.confidence', { value: confidence }),
        figures,
      }));
    }
    return byLabel(reviewed, grouping === 'tags' ? 'tagIds' : 'emotionIds', labels).map(
      ({ label, ...figures }) => ({ id: label.id, name: label.label, figures }),
    );
  }, [reviewed, grouping, labels, t]);

  const header = (
    <View className="gap-2 pb-3">
      <PillGroup
        role="tab"
        label={t('insights.full.groupBy')}
        options={GROUPINGS.map((id) => ({ id, label: t(`common.fields.${id}`) }))}
        selected={[grouping]}
        onPress={setGrouping}
      />
      <Text variant="meta">{t(groups.length > 0 ? `insights.full.${grouping}` : 'insights.full.none')}</Text>
    </View>
  );

  return (
    <ProOnly title={title}>
      {fullReviews(reviewed).length < REVIEWS_FOR_PATTERNS ? (
        <EmptyPage title={title} icon="layers-outline" message={t('insights.tooFew')} />
      ) : (
        <Screen title={title} scrolls={false} onBack={() => goBack('/insights')}>
          <List
            data={groups}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={header}
            renderItem={({ item }) => (
              // The key keeps a recycled row from staying open for another group.
              <GroupRow
                key={item.id}
                label={item.name}
                figures={item.figures}
                onOpen={(name) => openFigure(name, { [FILTERS[grouping]]: item.id })}
              />
            )}
          />
        </Screen>
      )}
    </ProOnly>
  );
}
