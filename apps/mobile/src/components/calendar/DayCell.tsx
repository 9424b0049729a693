import type { Day } from '@journal/core';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useWords } from '@/i18n/useWords';
import { cn } from '@/theme';

import DayMark from './DayMark';
import { GridContext } from './gridContext';
import { marksInWords } from './marksInWords';

export default function DayCell({ date }: { date?: { dateString: Day; day: number } }): ReactNode {
  const words = useWords();
  const grid = useContext(GridContext);
  if (!grid || !date) return null;

  const day = date.dateString;
  const marks = grid.marks.get(day);
  const selected = day === grid.selected;
  const isToday = day === grid.today;
  const name = [
    words.day(day, 'weekday'),
    isToday && words.t('common.tabs.today'),
    ...marksInWords(marks, words),
  ];

  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => grid.onSelect(day)}
      className="w-full"
      style={{ padding: 2 }}
    >
      <View
        className={cn(
          'min-h-11 items-center justify-center rounded-card border',
          selected
            ? 'border-action bg-action'
            : isToday
              ? 'border-action bg-action-tint'
              : 'border-transparent',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.6}
          className={cn(
            'tabular-nums',
            (marks || isToday) && 'font-bold',
            selected ? 'text-on-action' : isToday ? 'text-action' : !marks && 'text-muted',
          )}
        >
          {date.day}
        </Text>
        <View className="flex-row items-center" style={{ height: 12, gap: 1 }}>
          {marks && marks.waiting > marks.sealed && <DayMark kind="waiting" inverted={selected} />}
          {marks && marks.sealed > 0 && <DayMark kind="sealed" inverted={selected} />}
          {marks && marks.reviewed > 0 && <DayMark kind="reviewed" inverted={selected} />}
        </View>
      </View>
    </Touchable>
  );
}
