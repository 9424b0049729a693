import {
  codedError,
  type Device,
  type Fields,
  type Host,
  type NotificationRequest,
  type StandIns,
} from './device';
import { permissionOf, requestPermission } from './permissions';

const MOST_PENDING = { ios: 64, android: 500 };
const ANDROID_TRIGGERS = ['timeInterval', 'date', 'daily', 'weekly', 'monthly', 'yearly', 'channel'];

/** Android hands a notification's data back as a string. */
function asDelivered({ platform }: Device, request: NotificationRequest): NotificationRequest {
  if (platform === 'ios') return request;
  const { data, ...content } = request.content;
  return { ...request, content: { ...content, dataString: JSON.stringify(data) } };
}

export const responseTo = (device: Device, request: NotificationRequest, date: number): Fields => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { date, request: asDelivered(device, request) },
});

/** expo-notifications. */
export function notifications(host: Host): StandIns {
  const { device } = host;
  const { platform, notifications: pending, channels } = device;
  const refusal = (why: string): Error => codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', why);

  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => permissionOf(device, 'notifications'),
      async requestPermissionsAsync() {
        const prompts = platform === 'ios' || channels.size > 0;
        return prompts ? requestPermission(host, 'notifications') : permissionOf(device, 'notifications');
      },
    },
    ExpoNotificationChannelManager: {
      async setNotificationChannelAsync(id: string, channel: Fields) {
        // Only the owner can change the importance of a channel that exists.
        channels.set(id, { id, ...channel, importance: channels.get(id)?.importance ?? channel.importance });
        return channels.get(id);
      },
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier: string, content: Fields, trigger: Fields | null) {
        if (platform === 'android' && trigger && !ANDROID_TRIGGERS.includes(String(trigger.type))) {
          throw refusal(`Trigger of type: ${trigger.type} is not supported on Android.`);
        }
        const isFull = !pending.has(identifier) && pending.size >= MOST_PENDING[platform];
        if (isFull && platform === 'android') throw refusal('Maximum limit of concurrent alarms 500 reached');
        const isLater = trigger?.type === 'calendar' || Number(trigger?.timestamp) > host.now();
        // What is past, or over the limit on iOS, is dropped without a word.
        if (isLater && !isFull) pending.set(identifier, { identifier, content, trigger });
        return identifier;
      },
      cancelScheduledNotificationAsync: async (identifier: string) => void pending.delete(identifier),
      getAllScheduledNotificationsAsync: async () =>
        [...pending.values()].map((request) => asDelivered(device, request)),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => device.tapped && responseTo(device, device.tapped, host.now()),
      clearLastNotificationResponse: () => void (device.tapped = null),
    },
    // The library loads these, and the app calls nothing in them.
    ExpoNotificationsHandlerModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoTopicSubscriptionModule: {},
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
}
