import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'reminders';

/** Creates Android's channel if it is absent. Returns false if the user turned it off in system settings. */
async function prepareChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sky event reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Android 13 and later show the prompt only once a channel exists, and report `denied` before the first prompt. */
async function resolvePermission(
  getResponse: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  const isChannelEnabled = await prepareChannel();
  const { status, granted, canAskAgain } = await getResponse();
  if (status === Notifications.PermissionStatus.GRANTED && isChannelEnabled) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createDeviceNotifier(): Notifier {
  let lastTapKey: string | null = null;

  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: () => resolvePermission(Notifications.getPermissionsAsync),
    requestPermission: () =>
      resolvePermission(() =>
        Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      ),
    async scheduleReminder({ eventId, fireAtMs, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: eventId,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    async listPendingEventIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    subscribeToTaps(listener) {
      function deliverTap({ notification: { request, date } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        const tapKey = `${request.identifier}@${date}`;
        if (tapKey === lastTapKey) return;
        lastTapKey = tapKey;
        listener(request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
