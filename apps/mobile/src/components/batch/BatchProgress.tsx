import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

interface BatchProgressProps {
  position: number;
  total: number;
}

export default function BatchProgress({ position, total }: BatchProgressProps): ReactNode {
  const { t } = useI18n();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('review.batch.title')}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={position}
      className="-mb-2 h-1 overflow-hidden rounded-full bg-line"
    >
      <View className="h-full rounded-full bg-action" style={{ width: `${(position / total) * 100}%` }} />
    </View>
  );
}
