import { MISSED_DAYS, MOST_PRE_DUE_DAYS, type Settings } from '@journal/core';
import { useState, type ReactNode } from 'react';

import { NumberGrid } from '@/components/reminders';
import { MenuGroup, MenuRow, Sheet, SwitchRow } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { updateSettings } from '@/stores/settingsStore';

import { useTimeInWords } from './useReminderTimes';
import { useProGate } from '../paywall/useProGate';
import { useRefusalHandler } from '../shell/useRefusalHandler';

const PRE_DUE_CHOICES = Array.from({ length: MOST_PRE_DUE_DAYS + 1 }, (_, days) => days);

const SWITCHES = [
  { setting: 'followUp', kind: 'follow-up', name: 'followUp', icon: 'repeat-outline', tone: 'action' },
  { setting: 'importanceBoost', kind: 'important', name: 'boost', icon: 'flag-outline', tone: 'accent' },
  { setting: 'missedReminder', kind: 'missed', name: 'missed', icon: 'time-outline', tone: 'info' },
] as const;

/** The settings of the reminders that Pro adds. */
export default function ExtraReminders(): ReactNode {
  const { t } = useI18n();
  const { watch } = useRefusalHandler();
  const settings = useSettings();
  const locked = !useLimits().extraReminders;
  const withPro = useProGate();
  const timeOf = useTimeInWords();
  const [picking, setPicking] = useState(false);
  const preDue = settings.preDueReminderDays;
  const [first, last] = MISSED_DAYS;
  const notice = preDue > 0 ? t('reminders.extras.daysBefore', { count: preDue }) : t('reminders.extras.off');

  function handleChange(changes: Partial<Settings>): void {
    setPicking(false);
    watch(updateSettings(changes));
  }

  return (
    <>
      <MenuGroup title={t('reminders.extras.heading')}>
        <MenuRow
          icon="hourglass-outline"
          tone="notice"
          label={t('reminders.extras.before')}
          value={locked ? undefined : notice}
          detail={
            locked || preDue === 0
              ? undefined
              : t('reminders.extras.beforeDetail', { time: timeOf('before') })
          }
          pro={locked}
          onPress={() => withPro(locked, () => setPicking(true))}
        />
        {SWITCHES.map(({ setting, kind, name, ...look }) => (
          <SwitchRow
            key={setting}
            {...look}
            label={t(`reminders.extras.${name}`)}
            detail={t(`reminders.extras.${name}Detail`, { time: timeOf(kind), first, last })}
            pro={locked}
            on={!locked && settings[setting]}
            onChange={(on) => withPro(locked, () => handleChange({ [setting]: on }))}
          />
        ))}
      </MenuGroup>
      <Sheet visible={picking} title={t('reminders.extras.before')} onClose={() => setPicking(false)}>
        <NumberGrid
          label={t('reminders.extras.daysLabel')}
          numbers={PRE_DUE_CHOICES}
          value={preDue}
          format={(days) => (days > 0 ? String(days) : t('reminders.extras.off'))}
          onChange={(preDueReminderDays) => handleChange({ preDueReminderDays })}
        />
      </Sheet>
    </>
  );
}
