import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import type { Paper } from '@/theme/skins';

interface FaceDownCardProps {
  paper: Paper;
  onPress: () => void;
}

export default function FaceDownCard({ paper, onPress }: FaceDownCardProps): ReactNode {
  const { t } = useI18n();
  return (
    <Touchable
      onPress={onPress}
      className="rounded-hero border p-1.5"
      style={{ backgroundColor: paper.sheet, borderColor: paper.line }}
    >
      <View
        className="items-center gap-1 rounded-card border border-dashed p-3"
        style={{ borderColor: paper.line }}
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name="eye-outline" tint={paper.accent} />
          <Text variant="strong" className="shrink" style={{ color: paper.ink }}>
            {t('review.expected.reveal')}
          </Text>
        </View>
        <Text variant="caption" className="text-center" style={{ color: paper.faded }}>
          {t('review.expected.hint')}
        </Text>
      </View>
    </Touchable>
  );
}
