import { timelineOf, type CycleEntry, type Day, type TimelineStop } from '@journal/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn, TONES, type Tone } from '@/theme';

import { waitInWords } from './cycleWords';

const MARKS: Record<TimelineStop['kind'], { icon: IconName; tone: Tone }> = {
  decided: { icon: 'git-branch-outline', tone: 'action' },
  began: { icon: 'repeat', tone: 'action' },
  sealed: { icon: 'mail', tone: 'accent' },
  due: { icon: 'flag', tone: 'action' },
  opened: { icon: 'mail-open', tone: 'accent' },
  reviewed: { icon: 'checkmark', tone: 'action' },
  today: { icon: 'ellipse', tone: 'info' },
};

interface TimelineProps {
  entry: CycleEntry;
  today: Day;
}

export default function Timeline({ entry, today }: TimelineProps): ReactNode {
  const words = useI18n();
  const stops = timelineOf(entry, today);

  function whenOf({ kind, day }: TimelineStop): string {
    if (kind === 'today' && day !== entry.cycle.dueDate) return waitInWords(entry.cycle, today, words);
    return words.day(day, kind === 'due' ? 'weekday' : 'full');
  }

  return (
    <View role="list">
      {stops.map((stop, place) => {
        const next = stops[place + 1];
        const now = stop.kind === 'today';
        const { icon, tone } = MARKS[stop.kind];
        return (
          <View key={stop.kind} role="listitem" accessible className="flex-row gap-3">
            <View className="items-center">
              <View
                className={cn(
                  'size-7 items-center justify-center rounded-full',
                  stop.reached ? TONES[tone].tint : 'border border-line-strong',
                )}
              >
                <Icon name={icon} size={now ? 12 : 14} color={stop.reached ? TONES[tone].color : 'hint'} />
              </View>
              {next && (
                <View
                  className={cn(
                    'my-0.5 w-0.5 flex-1 rounded-full',
                    next.reached ? 'bg-action opacity-40' : 'bg-line',
                  )}
                />
              )}
            </View>
            <View className={cn('flex-1 flex-row flex-wrap justify-between gap-x-3 pt-1', next && 'pb-5')}>
              <Text variant="label" className={cn('shrink', now ? 'text-info' : 'font-medium')}>
                {words.t(`decision.cycle.stops.${stop.kind}`)}
              </Text>
              <Text variant="meta" className={cn('shrink tabular-nums', now && 'font-semibold text-info')}>
                {whenOf(stop)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
