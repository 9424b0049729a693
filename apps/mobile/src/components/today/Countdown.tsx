import { daysBetween, hasSealedLetter, waitedShare, type CycleEntry, type Day } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

import CountdownDial from './CountdownDial';

/** The wait for the next review day. It is small, since most days of the year show it. */
export default function Countdown({ next, today }: { next: CycleEntry; today: Day }): ReactNode {
  const { t, day } = useI18n();
  const { decision, cycle } = next;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4 rounded-hero border border-line bg-card p-4">
      <CountdownDial daysLeft={daysBetween(today, cycle.dueDate)} waited={waitedShare(cycle, today)} />
      <View className="shrink grow basis-[7.5rem] gap-1">
        <Text variant="label" className="font-medium text-action">
          {t(hasSealedLetter(cycle) ? 'today.hero.untilLetter' : 'today.hero.untilReview')}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {decision.title}
        </Text>
        <Text variant="meta">{day(cycle.dueDate, 'weekday')}</Text>
      </View>
    </View>
  );
}
