import type { ReminderNotification } from '@/core/reminders/notificationText';
import type { NotificationPermission, Notifier } from '@/services/notifier';

import { createEmitter } from './emitter';

export interface MemoryNotifier extends Notifier {
  /** By event ID. Nothing fires on its own. */
  readonly pendingNotifications: Map<string, ReminderNotification>;
  /** Changes the permission, as the user does in system settings. */
  setPermission(permission: NotificationPermission): void;
  /** Sets the result of the next permission prompt, which is `granted` by default. */
  setPromptResult(permission: NotificationPermission): void;
  /** Without a subscriber, the tap is kept for the next one, like a tap that launches the app. */
  tapNotification(eventId: string): void;
}

export function createMemoryNotifier(initialPermission: NotificationPermission = 'granted'): MemoryNotifier {
  const pendingNotifications = new Map<string, ReminderNotification>();
  const taps = createEmitter<string>();
  const undeliveredTaps: string[] = [];
  let currentPermission = initialPermission;
  let promptResult: NotificationPermission = 'granted';

  return {
    pendingNotifications,
    getPermissionStatus: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    async scheduleReminder(notification) {
      pendingNotifications.set(notification.eventId, notification);
    },
    async cancelReminder(eventId) {
      pendingNotifications.delete(eventId);
    },
    listPendingEventIds: async () => [...pendingNotifications.keys()],
    subscribeToTaps(listener) {
      undeliveredTaps.splice(0).forEach((eventId) => listener(eventId));
      return taps.subscribe(listener);
    },
    setPermission(permission) {
      currentPermission = permission;
    },
    setPromptResult(permission) {
      promptResult = permission;
    },
    tapNotification(eventId) {
      if (taps.countListeners() > 0) taps.emit(eventId);
      else undeliveredTaps.push(eventId);
    },
  };
}
