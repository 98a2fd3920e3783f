import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderPermission, Reminders } from '@/services/reminders';

const CHANNEL_ID = 'report-times';

/** Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function toPermission({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  return status === 'granted' ? 'granted' : canAskAgain ? 'unasked' : 'denied';
}

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Report reminders',
    importance: Notifications.AndroidImportance.MAX,
  });
}

/** Real local notifications. This is the one module under dev/ that a release contains. */
export function notificationReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(dutyId, times, text) {
      for (const fireAt of times) {
        await Notifications.scheduleNotificationAsync({
          content: { ...text, sound: true, interruptionLevel: 'timeSensitive', data: { dutyId, fireAt } },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
        });
      }
    },
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    async scheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ content }) => ({
        dutyId: String(content.data?.dutyId),
        fireAt: Number(content.data?.fireAt),
      }));
    },
    async permission() {
      // The user can switch the channel off while the app's permission stays granted.
      if ((await ensureChannel())?.importance === Notifications.AndroidImportance.NONE) return 'denied';
      return toPermission(await Notifications.getPermissionsAsync());
    },
    async askPermission() {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    onTap(listener) {
      const deliver = (response: Notifications.NotificationResponse | null) => {
        const dutyId = response?.notification.request.content.data?.dutyId;
        if (typeof dutyId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(dutyId);
      };
      deliver(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      return () => subscription.remove();
    },
  };
}
