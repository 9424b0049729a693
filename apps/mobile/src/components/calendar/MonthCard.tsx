import type { Day } from '@journal/core';
import { monthOf } from '@journal/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import DayMark from './DayMark';
import type { GridState } from './gridContext';
import MonthPage from './MonthPage';

interface MonthCardProps extends GridState {
  selected: Day;
  onTurn: (months: number) => void;
  onPickMonth: () => void;
}

/** The month of the selected day, with a key to its marks. */
export default function MonthCard(props: MonthCardProps): ReactNode {
  const { t } = useI18n();
  return (
    <MonthPage month={monthOf(props.selected)} {...props}>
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
    </MonthPage>
  );
}
