import type { ReactNode } from 'react';
import { View } from 'react-native';

import ProgressBar from '@/components/data/ProgressBar';
import { Button } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface JobProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  onCancel(): void;
}

export default function JobProgress({ label, share, onCancel }: JobProgressProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <View className="grow basis-40">
        <ProgressBar label={label} share={share} />
      </View>
      <Button variant="secondary" size="small" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}
