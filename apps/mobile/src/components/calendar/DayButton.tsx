import type { Day } from '@journal/core';
import type { DayMarks } from '@journal/core/calendar';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import DayMark from './DayMark';
import { marksInWords } from './marksInWords';

interface DayButtonProps {
  day: Day;
  marks: DayMarks | undefined;
  selected: boolean;
  isToday: boolean;
  disabled: boolean;
  /** False in a picker, which knows nothing of what is due. */
  markable: boolean;
  onSelect: (day: Day) => void;
}

function DayButton({
  day,
  marks,
  selected,
  isToday,
  disabled,
  markable,
  onSelect,
}: DayButtonProps): ReactNode {
  const words = useI18n();
  const name = [
    words.day(day, 'weekday'),
    isToday && words.t('common.tabs.today'),
    ...(markable ? marksInWords(marks, words) : []),
  ];

  return (
    <Touchable
      aria-label={name.filter(Boolean).join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onSelect(day)}
      disabled={disabled}
      className={cn('w-full', disabled && 'opacity-35')}
      style={{ padding: 2 }}
    >
      <View
        className={cn(
          'min-h-11 items-center justify-center rounded-card border',
          selected || isToday ? 'border-action' : 'border-transparent',
          selected ? 'bg-action' : isToday && 'bg-action-tint',
          markable && 'pt-1.5',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.6}
          className={cn(
            // A browser ignores the multiplier above.
            'tabular-nums web:text-[length:min(1rem,24px)]',
            (marks || isToday) && 'font-bold',
            selected ? 'text-on-action' : isToday ? 'text-action' : !marks && 'text-muted',
          )}
        >
          {Number(day.slice(-2))}
        </Text>
        <View className="flex-row items-center" style={{ height: markable ? 12 : 0, gap: 1 }}>
          {marks && marks.waiting > marks.sealed && <DayMark kind="waiting" inverted={selected} />}
          {marks && marks.sealed > 0 && <DayMark kind="sealed" inverted={selected} />}
          {marks && marks.reviewed > 0 && <DayMark kind="reviewed" inverted={selected} />}
        </View>
      </View>
    </Touchable>
  );
}

// A tap draws two days again, and not the whole month.
export default memo(DayButton);
