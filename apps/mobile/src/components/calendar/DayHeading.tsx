import type { Day } from '@journal/core';
import type { DayMarks } from '@journal/core/calendar';
import type { ReactNode, Ref } from 'react';
import { View, type HostInstance } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import { marksInWords } from './marksInWords';

interface DayHeadingProps {
  day: Day;
  marks: DayMarks | undefined;
  ref: Ref<HostInstance>;
  /** Left out while the day is today. */
  onToday?: () => void;
}

export default function DayHeading({ day, marks, ref, onToday }: DayHeadingProps): ReactNode {
  const words = useI18n();
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between">
        <Text ref={ref} variant="subheading" level={2} className="shrink">
          {words.day(day, 'weekday')}
        </Text>
        {onToday && (
          <Button
            variant="quiet"
            size="small"
            label={words.t('calendar.showToday')}
            onPress={onToday}
            className="-mx-3"
          />
        )}
      </View>
      <Text variant="meta" aria-live="polite" className="-mt-2">
        {marksInWords(marks, words).join(' · ')}
      </Text>
    </View>
  );
}
