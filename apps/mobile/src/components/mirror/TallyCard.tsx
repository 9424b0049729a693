import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface TallyCardProps {
  title: string;
  /** How many reviews answered its question. */
  count: number;
  children: ReactNode;
}

export default function TallyCard({ title, count, children }: TallyCardProps): ReactNode {
  const { t } = useI18n();
  if (count === 0) return null;

  return (
    <Card>
      <View>
        <Text variant="strong" level={2}>
          {title}
        </Text>
        <Text variant="caption">{t('mirror.tally.from', { count })}</Text>
      </View>
      {children}
    </Card>
  );
}
