import type { LabeledAction } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { hasEnabledReminders } from '@/core/reminders/preferences';
import { useApp, useAppStore } from '@/hooks/useApp';

interface DeliveryProblem {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly action: LabeledAction;
}

/** Returns what keeps reminders from arriving, with the action that resolves it, or null if nothing does. */
export function useDeliveryProblem(): DeliveryProblem | null {
  const { services, stores } = useApp();
  const { requestPermission, retryUpdate } = stores.reminders.getState();
  const isDenied = useAppStore('reminders', ({ permission }) => permission === 'denied');
  const needsPrompt = useAppStore(
    'reminders',
    ({ permission, isRequestingPermission, preferences }) =>
      permission === 'undetermined' && !isRequestingPermission && hasEnabledReminders(preferences),
  );
  const hasFailed = useAppStore('reminders', ({ updateStatus }) => updateStatus === 'failed');

  function openSystemSettings() {
    services.links.openSystemSettings().catch((error) => services.logError('Opening system settings', error));
  }

  if (isDenied) {
    return {
      icon: 'notifications-off-outline',
      title: 'Notifications are off',
      message: 'Allow them for Starwend in your phone’s settings to get your reminders.',
      action: { label: 'Open settings', onPress: openSystemSettings },
    };
  }
  if (needsPrompt) {
    return {
      icon: 'notifications-off-outline',
      title: 'Notifications are off',
      message: 'Starwend needs your permission to send your reminders.',
      action: { label: 'Allow notifications', onPress: () => void requestPermission() },
    };
  }
  if (!hasFailed) return null;
  return {
    icon: 'alert-circle-outline',
    title: 'Couldn’t update your reminders',
    message: 'Some may not arrive. Your choices are saved.',
    action: { label: 'Try again', onPress: retryUpdate },
  };
}
