import {
  epochMsAt,
  reminderId,
  type Clock,
  type ReminderPermission,
  type Reminders,
  type WallTime,
} from '@journal/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';

const CHANNEL_ID = 'review-days';

function triggerFor(
  { day, time }: WallTime,
  zone: string,
): Notifications.SchedulableNotificationTriggerInput {
  // Android takes only a fixed instant, so the plan is rebuilt after travel.
  if (Platform.OS === 'android') {
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: epochMsAt(zone, day, time),
      channelId: CHANNEL_ID,
    };
  }
  // With no zone given, iOS fires when the local clock shows this time, wherever the phone then is.
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    year,
    month,
    day: dayOfMonth,
    hour,
    minute,
    repeats: false,
  };
}

/** Android 13 shows no prompt until a channel exists. Setting it again renames it in today's language. */
async function ensureChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createReminders(clock: Clock): Reminders {
  let lastPermission: ReminderPermission | undefined;
  let asked = false;

  async function permission(): Promise<ReminderPermission> {
    const channel = await ensureChannel();
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    const silenced = channel?.importance === Notifications.AndroidImportance.NONE;
    // Android 13 gives the same answer before its first prompt as after one refusal, so only we know which.
    if (status === 'granted') lastPermission = silenced ? 'denied' : 'granted';
    else lastPermission = canAskAgain && !asked ? 'undetermined' : 'denied';
    return lastPermission;
  }

  return {
    worksWhileClosed: true,
    permission,

    async requestPermission() {
      if ((await permission()) === 'undetermined') {
        await Notifications.requestPermissionsAsync();
        asked = true;
      }
      return permission();
    },

    async schedule(cycleId, fireAt, kind, words) {
      if ((lastPermission ?? (await permission())) !== 'granted') return { status: 'denied' };
      const id = await Notifications.scheduleNotificationAsync({
        identifier: reminderId(fireAt),
        content: { ...words, sound: true, data: cycleId ? { kind, cycleId } : { kind } },
        trigger: triggerFor(fireAt, clock.now().zone),
      });
      return { status: 'scheduled', id };
    },

    async cancel(ids) {
      for (const id of ids) await Notifications.cancelScheduledNotificationAsync(id);
    },

    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

    async sendNow(words) {
      const trigger = Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null;
      await Notifications.scheduleNotificationAsync({
        content: { ...words, sound: true, data: { kind: 'test' } },
        trigger,
      });
    },

    onTap(listener) {
      // Without a handler, a reminder that fires while the app is open is dropped.
      Notifications.setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
      });
      const report = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const cycleId = response.notification.request.content.data?.cycleId;
        listener(typeof cycleId === 'string' ? cycleId : null);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
