import { dueReminderAt, MOST_PRE_DUE_DAYS, type Settings } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { NumberGrid, TimeSheet } from '@/components/reminders';
import { Banner, MenuGroup, MenuRow, Screen, Sheet, SwitchRow } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useI18n } from '@/i18n/useI18n';
import ReminderNotices from '@/screens/reminders/ReminderNotices';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { updateSettings } from '@/stores/settingsStore';
import { sendTestReminder, useReminderStore } from '@/stores/surfaces/reminderStore';
import { showToast } from '@/stores/toastStore';

const PRE_DUE_CHOICES = Array.from({ length: MOST_PRE_DUE_DAYS + 1 }, (_, days) => days);

export default function ReminderSettingsRoute(): ReactNode {
  const { t, day } = useI18n();
  const { report, watch } = useRefusalHandler();
  const settings = useSettings();
  const today = useToday();
  const pro = useLimits().extraReminders;
  const next = useReminderStore((state) => state.scheduled[0]?.fireAt);
  const worksWhileClosed = useReminderStore((state) => state.worksWhileClosed);
  const [editing, setEditing] = useState<'quietStart' | 'quietEnd' | 'preDue' | null>(null);

  function handleChange(changes: Partial<Settings>): void {
    setEditing(null);
    watch(updateSettings(changes));
  }

  function ifPro(action: () => void): void {
    if (pro) action();
    else report({ code: 'needs-pro' });
  }

  async function handleTest(): Promise<void> {
    if (await sendTestReminder()) showToast(t('reminders.testSent'));
    else showToast(t('reminders.testFailed'), 'problem');
  }

  const quietNote =
    settings.quietStart === settings.quietEnd
      ? t('reminders.quiet.off')
      : t('reminders.quiet.note', { time: dueReminderAt(today, settings).time });
  const preDue = settings.preDueReminderDays;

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

      <MenuGroup title={t('reminders.extras.heading')}>
        <MenuRow
          icon="hourglass-outline"
          tone="notice"
          label={t('reminders.extras.before')}
          value={
            pro
              ? preDue > 0
                ? t('reminders.extras.daysBefore', { count: preDue })
                : t('reminders.extras.off')
              : undefined
          }
          pro={!pro}
          onPress={() => ifPro(() => setEditing('preDue'))}
        />
        <SwitchRow
          icon="repeat-outline"
          tone="action"
          label={t('reminders.extras.followUp')}
          detail={t('reminders.extras.followUpDetail')}
          pro={!pro}
          on={pro && settings.followUp}
          onChange={(followUp) => ifPro(() => handleChange({ followUp }))}
        />
        <SwitchRow
          icon="flag-outline"
          tone="accent"
          label={t('reminders.extras.boost')}
          detail={t('reminders.extras.boostDetail')}
          pro={!pro}
          on={pro && settings.importanceBoost}
          onChange={(importanceBoost) => ifPro(() => handleChange({ importanceBoost }))}
        />
      </MenuGroup>

      {(editing === 'quietStart' || editing === 'quietEnd') && (
        <TimeSheet
          title={t(editing === 'quietStart' ? 'reminders.quiet.startTitle' : 'reminders.quiet.endTitle')}
          time={settings[editing]}
          onSave={(time) => handleChange({ [editing]: time })}
          onClose={() => setEditing(null)}
        />
      )}
      <Sheet
        visible={editing === 'preDue'}
        title={t('reminders.extras.before')}
        onClose={() => setEditing(null)}
      >
        <NumberGrid
          label={t('reminders.extras.daysLabel')}
          numbers={PRE_DUE_CHOICES}
          value={preDue}
          format={(days) => (days > 0 ? String(days) : t('reminders.extras.off'))}
          onChange={(preDueReminderDays) => handleChange({ preDueReminderDays })}
        />
      </Sheet>
    </Screen>
  );
}
