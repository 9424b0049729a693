import { firstDayOf, type Month } from '@journal/core/calendar';
import type { ReactNode } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';

interface MonthTitleProps {
  month: Month;
  /** Makes it a button. */
  onPress?: () => void;
}

export default function MonthTitle({ month, onPress }: MonthTitleProps): ReactNode {
  const { t, day } = useI18n();
  const name = day(firstDayOf(month), 'month');
  if (!onPress) {
    return (
      <Text variant="strong" level={2} aria-live="polite" className="flex-1 text-center">
        {name}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`${name}, ${t('calendar.pickMonth')}`}
      onPress={onPress}
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1"
    >
      <Text variant="subheading" aria-live="polite" className="shrink text-center">
        {name}
      </Text>
      <Icon name="caret-down" size={12} color="action" />
    </Touchable>
  );
}
