import { addDays } from '@journal/core';
import { monthOf, type Month } from '@journal/core/calendar';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { deferred } from '@/components/shell/deferred';
import { Card, IconButton, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { weekStart } from '@/lib/device/weekStart';

import { GridContext, type GridState } from './gridContext';
import MonthTitle from './MonthTitle';
import SwipeArea from './SwipeArea';

const MonthGrid = deferred(async () => (await import('./MonthGrid')).default);

const A_SUNDAY = '2023-01-01';
const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Under this width, seven full-size days fit only if the card reaches into the gutter. */
const ROOMY_WIDTH = 360;
/** Six weeks, so that nothing jumps when the grid's code arrives or the page turns. */
const GRID_ROOM = { minHeight: 6 * 48 };

interface MonthPageProps extends GridState {
  month: Month;
  /** Under the grid. */
  children?: ReactNode;
  onTurn: (months: number) => void;
  onPickMonth?: () => void;
}

export default function MonthPage({
  month,
  children,
  onTurn,
  onPickMonth,
  ...grid
}: MonthPageProps): ReactNode {
  const { t, day } = useI18n();
  const narrow = useWindowDimensions().width < ROOMY_WIDTH;
  const [firstWeekday] = useState(weekStart);

  function turner(months: number, icon: IconName, label: string): ReactNode {
    const atEnd = grid.range && month === monthOf(months < 0 ? grid.range.first : grid.range.last);
    return (
      <IconButton
        repeats
        icon={icon}
        size={20}
        label={label}
        disabled={atEnd}
        onPress={() => onTurn(months)}
      />
    );
  }

  return (
    <Card className="gap-1 p-0" style={narrow ? { marginHorizontal: -12 } : { paddingHorizontal: 6 }}>
      <View className="flex-row items-center pt-1.5">
        {grid.range && turner(-12, 'play-back-outline', t('calendar.previousYear'))}
        {turner(-1, 'chevron-back', t('calendar.previous'))}
        <MonthTitle month={month} onPress={onPickMonth} />
        {turner(1, 'chevron-forward', t('calendar.next'))}
        {grid.range && turner(12, 'play-forward-outline', t('calendar.nextYear'))}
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
        <SwipeArea onSwipe={onTurn}>
          <View style={GRID_ROOM}>
            <MonthGrid month={month} weekStart={firstWeekday} />
          </View>
        </SwipeArea>
      </GridContext>
      {children}
    </Card>
  );
}
