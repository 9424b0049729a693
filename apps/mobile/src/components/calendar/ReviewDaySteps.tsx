import type { Day } from '@journal/core';
import type { NearestDays } from '@journal/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { cn } from '@/theme';

interface ReviewDayStepsProps {
  days: NearestDays;
  onGo: (day: Day) => void;
}

/** Steps to the review day before or after. Both stay in place at the ends, so that neither loses the focus. */
export default function ReviewDaySteps({ days, onGo }: ReviewDayStepsProps): ReactNode {
  const { t, day } = useI18n();
  if (!days.previous && !days.next) return null;

  return (
    <View className="flex-row gap-2">
      {(['previous', 'next'] as const).map((way) => {
        const target = days[way];
        const [name, date] = [
          t(`calendar.reviewDay.${way}`),
          target ? day(target) : t('calendar.reviewDay.none'),
        ];
        return (
          <Touchable
            key={way}
            repeats
            aria-label={`${name}, ${date}`}
            aria-disabled={!target}
            onPress={() => target && onGo(target)}
            className={cn(
              'min-h-12 flex-1 items-center gap-1 rounded-card border border-line px-2 py-1.5',
              way === 'next' ? 'flex-row-reverse' : 'flex-row',
              target && 'bg-card',
            )}
          >
            <Icon
              name={way === 'next' ? 'arrow-forward' : 'arrow-back'}
              size={16}
              color={target ? 'action' : 'hint'}
            />
            <View className="flex-1">
              <Text variant="caption" className="text-center">
                {name}
              </Text>
              <Text variant={target ? 'label' : 'meta'} className="text-center tabular-nums">
                {date}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
