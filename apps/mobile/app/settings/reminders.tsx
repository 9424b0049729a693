import { type Settings } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { TimeSheet } from '@/components/reminders';
import { Banner, MenuGroup, MenuRow, Screen } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import ExtraReminders from '@/screens/reminders/ExtraReminders';
import ReminderNotices from '@/screens/reminders/ReminderNotices';
import { useNextReminder, useTimeInWords } from '@/screens/reminders/useReminderTimes';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { updateSettings } from '@/stores/settingsStore';
import { sendTestReminder, useReminderStore } from '@/stores/surfaces/reminderStore';
import { showToast } from '@/stores/toastStore';

export default function ReminderSettingsRoute(): ReactNode {
  const { t, day } = useI18n();
  const { watch } = useRefusalHandler();
  const settings = useSettings();
  const timeOf = useTimeInWords();
  const next = useNextReminder();
  const worksWhileClosed = useReminderStore((state) => state.worksWhileClosed);
  const [editing, setEditing] = useState<'quietStart' | 'quietEnd' | null>(null);

  function handleChange(changes: Partial<Settings>): void {
    setEditing(null);
    watch(updateSettings(changes));
  }

  async function handleTest(): Promise<void> {
    if (await sendTestReminder()) showToast(t('reminders.testSent'));
    else showToast(t('reminders.testFailed'), 'problem');
  }

  const quietNote =
    settings.quietStart === settings.quietEnd
      ? t('reminders.quiet.off')
      : t('reminders.quiet.note', { time: timeOf('due') });

  return (
    <Screen title={t('reminders.title')} onBack={() => goBack('/settings')}>
      <ReminderNotices />
      {!worksWhileClosed && <Banner tone="info" icon="globe-outline" message={t('reminders.browser')} />}

      <MenuGroup>
        <MenuRow
          icon="alarm-outline"
          tone="action"
          label={t('reminders.next')}
          value={next ? t('reminders.at', { date: day(next.day), time: next.time }) : t('reminders.none')}
        />
        <MenuRow
          icon="paper-plane-outline"
          tone="info"
          label={t('reminders.test')}
          onPress={() => void handleTest()}
        />
      </MenuGroup>

      <MenuGroup title={t('reminders.quiet.heading')} footnote={quietNote}>
        <MenuRow
          icon="moon-outline"
          tone="info"
          label={t('reminders.quiet.start')}
          value={settings.quietStart}
          onPress={() => setEditing('quietStart')}
        />
        <MenuRow
          icon="sunny-outline"
          tone="notice"
          label={t('reminders.quiet.end')}
          value={settings.quietEnd}
          onPress={() => setEditing('quietEnd')}
        />
      </MenuGroup>

      <ExtraReminders />

      {editing && (
        <TimeSheet
          title={t(editing === 'quietStart' ? 'reminders.quiet.startTitle' : 'reminders.quiet.endTitle')}
          time={settings[editing]}
          onSave={(time) => handleChange({ [editing]: time })}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
