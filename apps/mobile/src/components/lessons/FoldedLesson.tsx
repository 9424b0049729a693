import type { ReviewedEntry } from '@journal/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

/** One line of a past lesson, over its decision and date. A tap shows the rest in place. */
export default function FoldedLesson({ lesson }: { lesson: ReviewedEntry }): ReactNode {
  const { t, day } = useI18n();
  const [open, setOpen] = useState(false);
  const { decision, review } = lesson;
  const lines = open ? undefined : 1;
  const date = day(review.reviewedOn);

  return (
    <Touchable
      aria-label={[t('learning.pastLesson'), review.lesson, date, decision.title].join(', ')}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      className="mt-2 flex-row gap-2.5 rounded-input bg-sunken px-3 py-2.5"
    >
      <Icon name="bulb-outline" size={18} color="notice" />
      <View className="flex-1 gap-0.5">
        <Text variant="meta" numberOfLines={lines} className="text-ink">
          {open ? review.lesson : review.lesson.replace(/\s+/g, ' ')}
        </Text>
        <Text variant="caption" numberOfLines={lines}>
          {date} · {decision.title}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="hint" />
    </Touchable>
  );
}
