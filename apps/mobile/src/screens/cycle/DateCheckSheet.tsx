import type { ReactNode } from 'react';

import { Sheet, Text } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import { confirmToday } from '@/stores/latestDayStore';

/** Asked before a cycle is counted from a date that has gone back. */
export default function DateCheckSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, day } = useI18n();
  return (
    <Sheet
      visible
      title={t('decision.clock.checkTitle', { date: day(useToday()) })}
      primary={{ label: t('decision.clock.confirm'), onPress: () => void confirmToday() }}
      secondary={{ label: t('common.cancel'), onPress: onClose }}
      onClose={onClose}
    >
      <Text>{t('decision.clock.checkBody')}</Text>
    </Sheet>
  );
}
