import type { Day } from '@journal/core';
import type { DayMarks } from '@journal/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useWords } from '@/i18n/useWords';

import { marksInWords } from './marksInWords';

interface DayHeadingProps {
  day: Day;
  marks: DayMarks | undefined;
  onToday: () => void;
}

export default function DayHeading({ day, marks, onToday }: DayHeadingProps): ReactNode {
  const words = useWords();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pt-2">
      <View aria-live="polite" className="shrink grow basis-48">
        <Text variant="subheading" level={2}>
          {words.day(day, 'weekday')}
        </Text>
        <Text variant="meta">{marksInWords(marks, words).join(' · ')}</Text>
      </View>
      <Button variant="tinted" size="small" label={words.t('calendar.showToday')} onPress={onToday} />
    </View>
  );
}
