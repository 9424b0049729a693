import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useI18n } from '@/i18n/useI18n';
import { openSystemSettings } from '@/lib/device/systemSettings';
import { askForReminders, useReminderStore } from '@/stores/surfaces/reminderStore';

/** Says why a review day might not be announced. Draws nothing when all is well. */
export default function ReminderNotices(): ReactNode {
  const { t } = useI18n();
  const permission = useReminderStore((state) => state.permission);
  const failed = useReminderStore((state) => state.failed);

  if (permission === 'undetermined') {
    const action = { label: t('reminders.allow'), onPress: () => void askForReminders() };
    return <Banner icon="notifications-outline" message={t('reminders.undetermined')} action={action} />;
  }
  if (permission === 'denied' && openSystemSettings) {
    const action = { label: t('reminders.openSettings'), onPress: openSystemSettings };
    return <Banner icon="notifications-off-outline" message={t('reminders.denied')} action={action} />;
  }
  if (permission === 'denied' || permission === 'unavailable') {
    const message = t(permission === 'denied' ? 'reminders.deniedInBrowser' : 'reminders.unavailable');
    return <Banner icon="notifications-off-outline" message={message} />;
  }
  return failed ? <Banner icon="alert-circle-outline" message={t('reminders.failed')} /> : null;
}
