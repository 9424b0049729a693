import { regretList } from '@journal/core/insights';
import { useMemo, type ReactNode } from 'react';

import { List, Screen, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import RegretRow from '@/screens/insights/RegretRow';
import { useReviewed } from '@/screens/insights/useReviewed';
import { goBack } from '@/screens/shell/navigation';

export default function RegretsRoute(): ReactNode {
  const { t } = useI18n();
  const reviewed = useReviewed();
  const regrets = useMemo(() => regretList(reviewed), [reviewed]);

  return (
    <Screen title={t('insights.regrets.title')} scrolls={false} onBack={() => goBack('/insights')}>
      <List
        data={regrets}
        keyExtractor={({ cycle }) => cycle.id}
        ListHeaderComponent={
          <Text variant="meta" className="pb-3">
            {t(regrets.length > 0 ? 'insights.regrets.rule' : 'insights.regrets.empty')}
          </Text>
        }
        renderItem={({ item }) => <RegretRow entry={item} />}
      />
    </Screen>
  );
}
