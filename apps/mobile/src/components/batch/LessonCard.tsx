import type { ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CycleCaption } from '@/components/letterBox';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LessonCardProps {
  entry: ReviewedEntry;
  /** An interim review on a plan that can add a cycle. The offer waits on its Then and Now. */
  offersNextLook: boolean;
  onPress: () => void;
}

/** A review of the batch, with its lesson where one was written. It leads to its Then and Now. */
export default function LessonCard({ entry, offersNextLook, onPress }: LessonCardProps): ReactNode {
  const { t } = useI18n();
  const { decision, review } = entry;
  return (
    <Touchable onPress={onPress} className="gap-3 rounded-card border border-line bg-card p-4">
      <View className="gap-0.5">
        <Text variant="strong">{decision.title}</Text>
        <CycleCaption entry={entry} />
      </View>
      {review.lesson !== '' && (
        <View className="gap-0.5">
          <Text variant="caption">{t('common.fields.lesson')}</Text>
          <Text numberOfLines={8}>{review.lesson}</Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {review.interim ? (
          <Badge label={t('review.interim.label')} tone="info" />
        ) : (
          <Badge label={t('common.status.reviewed')} tone="action" />
        )}
        <View className="max-w-full flex-row items-center gap-0.5">
          <Text variant="label" className="shrink text-action">
            {t(offersNextLook ? 'review.interim.chooseDay' : 'review.saved.title')}
          </Text>
          <Icon name="chevron-forward" size={16} color="action" />
        </View>
      </View>
    </Touchable>
  );
}
