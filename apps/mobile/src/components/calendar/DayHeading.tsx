import type { Day } from '@journal/core';
import type { DayMarks } from '@journal/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useFocusOnRemoval } from '@/hooks/useFocusOnRemoval';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/i18n/useWords';

import { marksInWords } from './marksInWords';

interface DayHeadingProps {
  day: Day;
  marks: DayMarks | undefined;
  onToday: () => void;
}

export default function DayHeading({ day, marks, onToday }: DayHeadingProps): ReactNode {
  const words = useWords();
  const away = day !== useToday();
  const heading = useFocusOnRemoval(away ? 1 : 0);
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between">
        <Text ref={heading} variant="subheading" level={2} className="shrink">
          {words.day(day, 'weekday')}
        </Text>
        {away && (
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
