import type { ReminderNotification } from '@/core/reminders/notificationText';

import type { Unsubscribe } from './subscriptions';

/** `undetermined` means that the system's prompt can still be shown; `denied` that only system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Local notifications, at most one pending for each event. */
export interface Notifier {
  /** Never prompts. */
  getPermissionStatus(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the permission is `undetermined`, and returns the resulting status. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification with the same `eventId`. `fireAtMs` must be in the future. */
  scheduleReminder(notification: ReminderNotification): Promise<void>;
  cancelReminder(eventId: string): Promise<void>;
  listPendingEventIds(): Promise<string[]>;
  /**
   * Calls `listener` once for each tapped notification. A tap that preceded the subscription, such as the one that
   * launched the app, is delivered before this function returns.
   */
  subscribeToTaps(listener: (eventId: string) => void): Unsubscribe;
}
