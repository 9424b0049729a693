import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner, MenuGroup, MenuRow, Screen, SwitchRow } from '@/components/ui';
import { useLimits } from '@/hooks/usePlan';
import { useSettings } from '@/hooks/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { openSystemSettings } from '@/lib/device/systemSettings';
import { homeWidgets } from '@/lib/services';
import { goBack } from '@/screens/shell/navigation';
import { useRefusalHandler } from '@/screens/shell/useRefusalHandler';
import { setCalendarSync, useCalendarSyncStore } from '@/stores/surfaces/calendarSyncStore';

export default function CalendarSettingsRoute(): ReactNode {
  const { t } = useI18n();
  const { report, watch } = useRefusalHandler();
  const { calendarSync } = useSettings();
  const pro = useLimits().ritualWidgets;
  const available = useCalendarSyncStore((state) => state.available);
  const problem = useCalendarSyncStore((state) => state.problem);
  const settingsAction =
    openSystemSettings && problem !== 'failed'
      ? { label: t('reminders.openSettings'), onPress: openSystemSettings }
      : undefined;

  return (
    <Screen title={t('systemCalendar.title')} onBack={() => goBack('/settings')}>
      {!available && (
        <Banner
          tone="info"
          icon="globe-outline"
          message={t(Platform.OS === 'web' ? 'systemCalendar.browser' : 'systemCalendar.absentHere')}
        />
      )}
      {problem && (
        <Banner
          icon="alert-circle-outline"
          message={t(`systemCalendar.problems.${problem}`)}
          action={settingsAction}
        />
      )}

      <MenuGroup footnote={t('systemCalendar.note')}>
        <SwitchRow
          icon="calendar-outline"
          tone="action"
          label={t('systemCalendar.sync')}
          disabled={!available}
          on={available && calendarSync}
          onChange={(on) => watch(setCalendarSync(on))}
        />
        <MenuRow
          icon="document-outline"
          tone="info"
          label={t('systemCalendar.ics')}
          onPress={() => router.push('/settings/data')}
        />
      </MenuGroup>

      <MenuGroup title={t('widgets.about.heading')} footnote={t('widgets.about.privacy')}>
        <MenuRow
          icon="apps-outline"
          tone="notice"
          label={t('widgets.about.homeScreen')}
          detail={t(homeWidgets.available ? 'widgets.about.howToAdd' : 'widgets.about.onPhones')}
        />
      </MenuGroup>

      <MenuGroup footnote={t('widgets.about.ritualDetail')}>
        <MenuRow
          icon="mail-outline"
          tone="accent"
          label={t('widgets.about.ritual')}
          pro={!pro}
          onPress={() => (pro ? router.push('/settings/skins') : report({ code: 'needs-pro' }))}
        />
      </MenuGroup>
    </Screen>
  );
}
