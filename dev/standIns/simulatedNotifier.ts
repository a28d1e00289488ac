import type { Notifier } from '@/services/notifier';

/** `denied` overrides the permission, and `failing` rejects every scheduling call. */
export type NotifierFault = 'denied' | 'failing';

export interface SimulatedNotifier extends Notifier {
  /** Null returns to the base notifier. */
  setFault(fault: NotifierFault | null): void;
}

export function createSimulatedNotifier(baseNotifier: Notifier): SimulatedNotifier {
  let currentFault: NotifierFault | null = null;

  return {
    ...baseNotifier,
    getPermissionStatus: async () =>
      currentFault === 'denied' ? 'denied' : baseNotifier.getPermissionStatus(),
    requestPermission: async () => (currentFault === 'denied' ? 'denied' : baseNotifier.requestPermission()),
    async scheduleReminder(notification) {
      if (currentFault === 'failing') {
        throw new Error(`Simulated failure to schedule "${notification.eventId}"`);
      }
      await baseNotifier.scheduleReminder(notification);
    },
    setFault(fault) {
      currentFault = fault;
    },
  };
}
