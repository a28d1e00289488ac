import { createMemoryNotifier } from '@dev/standIns/memoryNotifier';

/** Returns an in-memory notifier that records its calls. Its permission starts `undetermined`. */
export function createFakeNotifier() {
  const notifier = createMemoryNotifier('undetermined');
  const listPendingNotifications = () =>
    [...notifier.pendingNotifications.values()].sort((a, b) => a.fireAtMs - b.fireAtMs);

  return {
    ...notifier,
    getPermissionStatus: jest.fn(notifier.getPermissionStatus),
    requestPermission: jest.fn(notifier.requestPermission),
    scheduleReminder: jest.fn(notifier.scheduleReminder),
    cancelReminder: jest.fn(notifier.cancelReminder),
    listPendingEventIds: jest.fn(notifier.listPendingEventIds),
    /** In order of `fireAtMs`. */
    listPendingNotifications,
    /** Removes the notifications that are due at `nowMs`, as the system does when it shows them. */
    deliverNotifications(nowMs: number) {
      const dueNotifications = listPendingNotifications().filter(({ fireAtMs }) => fireAtMs <= nowMs);
      dueNotifications.forEach(({ eventId }) => notifier.pendingNotifications.delete(eventId));
      return dueNotifications;
    },
  };
}
