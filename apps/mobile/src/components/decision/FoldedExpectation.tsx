import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

/** Stands in for the expectation and the confidence while a review is due. */
export default function FoldedExpectation({ onUnfold }: { onUnfold: () => void }): ReactNode {
  const { t } = useI18n();
  const [label, detail] = [t('decision.detail.unfold'), t('decision.detail.unfoldDetail')];
  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      onPress={onUnfold}
      className="flex-row items-center gap-3 rounded-input bg-sunken p-3"
    >
      <Icon name="eye-off-outline" color="muted" />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <Icon name="chevron-down" size={18} color="hint" />
    </Touchable>
  );
}
