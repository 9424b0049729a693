import type { ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LessonCardProps {
  entry: ReviewedEntry;
  onPress: () => void;
}

/** A review of the batch, with its lesson where one was written. */
export default function LessonCard({ entry: { decision, review }, onPress }: LessonCardProps): ReactNode {
  const { t } = useI18n();
  return (
    <Touchable onPress={onPress} className="gap-3 rounded-card border border-line bg-card p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong" className="shrink">
            {decision.title}
          </Text>
          <Badge label={t('common.status.reviewed')} tone="action" />
        </View>
        <Icon name="chevron-forward" size={18} color="hint" />
      </View>
      {review.lesson !== '' && (
        <View className="gap-1 border-t border-line pt-3">
          <Text variant="caption">{t('common.fields.lesson')}</Text>
          <Text numberOfLines={8}>{review.lesson}</Text>
        </View>
      )}
    </Touchable>
  );
}
