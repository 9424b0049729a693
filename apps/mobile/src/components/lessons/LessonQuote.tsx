import type { ReviewedEntry } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface LessonQuoteProps {
  lesson: ReviewedEntry;
  /** Says why it is shown. */
  heading?: string;
  lines?: number;
  onPress: () => void;
}

/** A lesson in the user's own words, with its decision and date. */
export default function LessonQuote({ lesson, heading, lines = 8, onPress }: LessonQuoteProps): ReactNode {
  const { day } = useI18n();
  const { decision, review } = lesson;
  return (
    <Touchable onPress={onPress} className="gap-2.5 rounded-card border border-line bg-card p-4">
      {heading !== undefined && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="bulb-outline" size={15} color="notice" />
          <Text variant="caption" className="shrink font-semibold text-notice">
            {heading}
          </Text>
        </View>
      )}
      <Text numberOfLines={lines}>{review.lesson}</Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink font-medium text-muted">
            {decision.title}
          </Text>
          <Text variant="caption">{day(review.reviewedOn)}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="hint" />
      </View>
    </Touchable>
  );
}
