import { addMonths, firstDayOf, type Month } from '@journal/core/calendar';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceTile, IconButton, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

import DayMark from './DayMark';

interface MonthPickerProps {
  month: Month;
  /** The months that have a review day. */
  marked: ReadonlySet<Month>;
  onPick: (month: Month) => void;
  onClose: () => void;
}

export default function MonthPicker({ month, marked, onPick, onClose }: MonthPickerProps): ReactNode {
  const { t, day } = useI18n();
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  const title = t('calendar.pickMonth');

  return (
    <Sheet visible title={title} onClose={onClose}>
      <View className="flex-row items-center">
        <IconButton
          repeats
          icon="chevron-back"
          label={t('calendar.previousYear')}
          onPress={() => setJanuary(addMonths(january, -12))}
        />
        <Text variant="subheading" aria-live="polite" className="flex-1 text-center tabular-nums">
          {t('reports.year', { year: january.slice(0, 4) })}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('calendar.nextYear')}
          onPress={() => setJanuary(addMonths(january, 12))}
        />
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {range(12).map((offset) => {
          const each = addMonths(january, offset);
          const name = day(firstDayOf(each), 'month');
          return (
            <ChoiceTile
              key={offset}
              aria-label={marked.has(each) ? `${name}, ${t('calendar.hasReviewDays')}` : name}
              selected={each === month}
              onPress={() => onPick(each)}
              className="grow basis-[30%] flex-row items-center gap-1.5 px-1"
            >
              <Text className={cn(marked.has(each) ? 'font-semibold' : 'text-muted')}>
                {day(firstDayOf(each), 'monthName')}
              </Text>
              {marked.has(each) && <DayMark kind="waiting" />}
            </ChoiceTile>
          );
        })}
      </View>
    </Sheet>
  );
}
