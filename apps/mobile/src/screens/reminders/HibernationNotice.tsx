import type { Decision } from '@journal/core';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { openSystemSettings, pausesUnusedApps } from '@/lib/device/systemSettings';
import { markNoticeSeen } from '@/stores/settingsStore';

const LONG_CYCLE_DAYS = 90;

interface HibernationNoticeProps {
  decision: Decision;
}

/** Shown on Android beside a long cycle, until it has been dismissed or followed once. */
export default function HibernationNotice({ decision }: HibernationNoticeProps): ReactNode {
  const { t } = useI18n();
  const seen = useSettings().seenNotices.includes('hibernation');
  const hasLongCycle = decision.cycles.some((cycle) => !cycle.review && cycle.lengthDays >= LONG_CYCLE_DAYS);
  if (!pausesUnusedApps || seen || !hasLongCycle) return null;

  const handleDismiss = (): void => void markNoticeSeen('hibernation');
  const handleOpen = (): void => {
    openSystemSettings?.();
    handleDismiss();
  };

  return (
    <Banner
      icon="moon-outline"
      message={t('reminders.hibernation')}
      action={{ label: t('reminders.openSettings'), onPress: handleOpen }}
      onDismiss={handleDismiss}
    />
  );
}
