import { addDays } from '@journal/core';
import { firstDayOf, monthOf } from '@journal/core/calendar';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card, IconButton, Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { weekStart } from '@/lib/device/weekStart';

import DayMark from './DayMark';
import { MonthGrid } from './firstUse';
import { GridContext, type GridState } from './gridContext';

const A_SUNDAY = '2023-01-01';
const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Under this width, seven full-size days fit only if the card reaches into the gutter. */
const ROOMY_WIDTH = 360;

interface MonthCardProps extends GridState {
  onTurn: (months: number) => void;
}

/** The month of the selected day. */
export default function MonthCard({ onTurn, ...grid }: MonthCardProps): ReactNode {
  const { t, day } = useI18n();
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const [firstWeekday] = useState(weekStart);
  const month = monthOf(grid.selected);

  return (
    <Card className="gap-1 p-0" style={narrow ? { marginHorizontal: -12 } : { paddingHorizontal: 6 }}>
      <View className="flex-row items-center pt-1.5">
        <IconButton
          repeats
          icon="chevron-back"
          size={20}
          label={t('calendar.previous')}
          onPress={() => onTurn(-1)}
        />
        <Text variant="subheading" level={2} aria-live="polite" className="flex-1 text-center">
          {day(firstDayOf(month), 'month')}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          size={20}
          label={t('calendar.next')}
          onPress={() => onTurn(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEK.map((offset) => (
          <Text
            key={offset}
            variant="caption"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center font-medium"
            style={{ fontSize: 12 }}
          >
            {day(addDays(A_SUNDAY, firstWeekday + offset), 'weekdayName')}
          </Text>
        ))}
      </View>
      <GridContext value={grid}>
        <MonthGrid month={month} weekStart={firstWeekday} />
      </GridContext>
      <View
        aria-hidden
        className="mx-2 flex-row flex-wrap justify-center gap-x-4 border-t border-line py-2.5"
      >
        {(['waiting', 'sealed', 'reviewed'] as const).map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <DayMark kind={kind} />
            <Text variant="caption">{t(`calendar.key.${kind}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
