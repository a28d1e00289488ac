import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { EventReminderStatus } from '@/core/reminders/eventReminder';
import { isReminderEnabled } from '@/core/reminders/preferences';
import { findReminder } from '@/core/reminders/reminderPlan';
import { useApp, useAppStore } from '@/hooks/useApp';
import { selectIsBusy } from '@/state/reminderStore';

import { useDeliveryProblem } from './useDeliveryProblem';
import { useEventReminder } from './useEventReminder';

/** The bell beside an event. It is filled while a reminder is scheduled, and a dialog says why a press set none. */
export function EventReminderButton({ event }: { event: SkyEvent }) {
  // The key resets the state when a list recycles the row.
  return <ReminderBell key={event.id} event={event} />;
}

function ReminderBell({ event }: { event: SkyEvent }) {
  const { logError } = useApp().services;
  const { loadOwnEvents, getStatus, setEnabled } = useEventReminder(event);
  const problem = useDeliveryProblem();
  const isEnabled = useAppStore('reminders', ({ preferences }) => isReminderEnabled(preferences, event));
  const isScheduled = useAppStore('reminders', ({ schedule }) =>
    Boolean(schedule && findReminder(schedule.reminders, event.id)),
  );
  const isBusy = useAppStore('reminders', selectIsBusy);
  const isRequestingPermission = useAppStore('reminders', (reminders) => reminders.isRequestingPermission);
  const [isRequested, setIsRequested] = useState(false);
  const [refusal, setRefusal] = useState<EventReminderStatus | null>(null);
  const isOn = isEnabled && (isScheduled || (isRequested && isBusy));
  if (isRequested && !isBusy && !problem) setIsRequested(false);

  async function toggleReminder() {
    if (isOn) return setEnabled(false);
    const status = getStatus(await loadOwnEvents());
    if (status.state === 'unavailable') return setRefusal(status);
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
        <Icon name={isOn ? 'notifications' : 'notifications-outline'} size={22} />
      </Touchable>
      {refusal && (
        <Dialog
          title={refusal.title}
          message={refusal.text}
          closeLabel="OK"
          onClose={() => setRefusal(null)}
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
