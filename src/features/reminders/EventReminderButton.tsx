import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { EventReminderStatus } from '@/core/reminders/eventReminder';
import { isReminderEnabled } from '@/core/reminders/preferences';
import { findReminder, isTooLateToRemind } from '@/core/reminders/reminderPlan';
import { useApp, useAppStore } from '@/hooks/useApp';
import { selectIsBusy } from '@/state/reminderStore';

import { useDeliveryProblem } from './useDeliveryProblem';
import { useEventReminder } from './useEventReminder';

const ICON_SIZE = 22;

/**
 * An event's reminder toggle as an icon. It is on while a reminder is scheduled, and a dialog says why a press set none.
 * Its state belongs to one event, so a list must key it by the event's ID.
 */
export function EventReminderButton({ event }: { event: SkyEvent }) {
  const { logError } = useApp().services;
  const { loadOwnEvents, getStatus, setEnabled } = useEventReminder(event);
  const problem = useDeliveryProblem();
  const isEnabled = useAppStore('reminders', ({ preferences }) => isReminderEnabled(preferences, event));
  const isScheduled = useAppStore('reminders', ({ schedule }) =>
    Boolean(schedule && findReminder(schedule.reminders, event.id)),
  );
  const isTooLate = useAppStore('environment', ({ nowMs }) => isTooLateToRemind(event, nowMs));
  const isBusy = useAppStore('reminders', selectIsBusy);
  const isRequestingPermission = useAppStore('reminders', (reminders) => reminders.isRequestingPermission);
  // True from an enabling press until its update has succeeded or the user has closed the dialog of its failure.
  const [isRequested, setIsRequested] = useState(false);
  const [unavailableStatus, setUnavailableStatus] = useState<EventReminderStatus | null>(null);
  const isOn = isEnabled && (isScheduled || (isRequested && isBusy));
  if (isRequested && !isBusy && !problem) setIsRequested(false);

  async function toggleReminder() {
    if (isOn) return setEnabled(false);
    const status = getStatus(await loadOwnEvents());
    if (status.state === 'unavailable') return setUnavailableStatus(status);
    setIsRequested(true);
    await setEnabled(true);
  }

  return (
    <>
      <Touchable
        role="switch"
        aria-label={`Remind me: ${event.title}`}
        aria-checked={isOn}
        onPress={() => void toggleReminder().catch((error) => logError('Toggling a reminder', error))}
        style={styles.button}
      >
        {isTooLate ? (
          <Icon name="notifications-off-outline" size={ICON_SIZE} tone="muted" />
        ) : (
          <Icon name={isOn ? 'notifications' : 'notifications-outline'} size={ICON_SIZE} />
        )}
      </Touchable>
      {unavailableStatus && (
        <Dialog
          title={unavailableStatus.title}
          message={unavailableStatus.text}
          closeLabel="OK"
          onClose={() => setUnavailableStatus(null)}
        />
      )}
      {isRequested && !isRequestingPermission && problem && (
        <Dialog
          title={problem.title}
          message={problem.message}
          action={problem.action}
          closeLabel="Not now"
          onClose={() => setIsRequested(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
