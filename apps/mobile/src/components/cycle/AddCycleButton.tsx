import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Button } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface AddCycleButtonProps {
  /** Marks it as something that Basic does not have. */
  pro: boolean;
  onPress: () => void;
}

export default function AddCycleButton({ pro, onPress }: AddCycleButtonProps): ReactNode {
  const { t } = useI18n();
  return (
    <View className="flex-row items-center rounded-card border border-dashed border-line-strong">
      <Button
        variant="quiet"
        icon="add"
        label={t('decision.detail.addCycle')}
        accessibilityHint={pro ? t('common.pro') : undefined}
        onPress={onPress}
        className="flex-1 justify-start px-4"
      />
      {pro && (
        <View className="pr-4">
          <Badge tone="notice" label={t('common.pro')} />
        </View>
      )}
    </View>
  );
}
