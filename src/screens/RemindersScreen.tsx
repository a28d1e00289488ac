import { useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { ReminderChoices } from '@/features/reminders/ReminderChoices';
import { ScheduledReminders } from '@/features/reminders/ScheduledReminders';
import { useDeliveryProblem } from '@/features/reminders/useDeliveryProblem';
import { useAppStore } from '@/hooks/useApp';

export function RemindersScreen() {
  const hasOwnPlace = useAppStore('location', ({ ownPlace }) => ownPlace !== null);
  const isInForeground = useAppStore('environment', (environment) => environment.isInForeground);
  const checkPermission = useAppStore('reminders', (reminders) => reminders.checkPermission);
  const problem = useDeliveryProblem();

  useEffect(() => {
    if (isInForeground) void checkPermission();
  }, [checkPermission, isInForeground]);

  return (
    <Screen header={<StackHeader title="Reminders" subtitle="Free, and they work offline" />}>
      {hasOwnPlace ? (
        <>
          {problem && <Banner tone="warning" {...problem} />}
          <ReminderChoices />
          <ScheduledReminders />
        </>
      ) : (
        <NoPlaceState message="Reminders need your location to know which events you can see, and when." />
      )}
    </Screen>
  );
}
