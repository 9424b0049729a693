import { labelsAmong, type Label } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PillStrip } from '@/components/decision';
import { PillGroup, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface EmotionChoiceProps {
  emotions: readonly Label[];
  value: string | null;
  onChange: (emotionId: string | null) => void;
}

export default function EmotionChoice({ emotions, value, onChange }: EmotionChoiceProps): ReactNode {
  const { t } = useI18n();
  const chosen = labelsAmong(emotions, [value]).map(({ id }) => id);
  return (
    <View className="gap-1">
      <Text variant="label">{t('review.emotion')}</Text>
      <PillStrip>
        <PillGroup
          role="radio"
          label={t('review.emotion')}
          options={emotions}
          selected={chosen}
          onPress={(id) => onChange(chosen.includes(id) ? null : id)}
        />
      </PillStrip>
    </View>
  );
}
