import { useState } from 'react';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { describePlanPlace } from '@/core/reminders/planPlace';
import { hasEnabledReminders } from '@/core/reminders/preferences';
import { MAX_PENDING_COUNT } from '@/core/reminders/reminderPlan';
import { useAppStore } from '@/hooks/useApp';
import { type ReminderSchedule, selectIsBusy } from '@/state/reminderStore';

import { ScheduledReminderRow } from './ScheduledReminderRow';
import { useDeliveryProblem } from './useDeliveryProblem';

const COLLAPSED_ROW_COUNT = 12;

/** The reminders that the system holds, or why there are none. */
export function ScheduledReminders() {
  const schedule = useAppStore('reminders', (reminders) => reminders.schedule);
  const isEnabled = useAppStore('reminders', ({ preferences }) => hasEnabledReminders(preferences));

  if (isEnabled && schedule && schedule.reminders.length > 0) return <ReminderList schedule={schedule} />;
  return (
    <Section title="Scheduled">
      <RowGroup>
        {isEnabled ? (
          <EmptySchedule />
        ) : (
          <Row
            icon="notifications-outline"
            title="No reminders yet"
            subtitle="Turn on what you’d like to see, or tap the bell beside an event in Calendar."
          />
        )}
      </RowGroup>
    </Section>
  );
}

function EmptySchedule() {
  const problem = useDeliveryProblem();
  const isBusy = useAppStore('reminders', selectIsBusy);

  if (problem) {
    return (
      <Row
        icon={problem.icon}
        title="Your reminders are waiting"
        subtitle="The notice at the top says what to do."
      />
    );
  }
  if (isBusy) return <LoadingState message="Looking at the year ahead…" />;
  return (
    <Row
      icon="telescope-outline"
      title="Nothing in the next 12 months"
      subtitle="None of your choices is coming up at your location. Try another kind of event."
    />
  );
}

function ReminderList({ schedule: { place, reminders } }: { schedule: ReminderSchedule }) {
  const phoneTimeZone = useAppStore('environment', (environment) => environment.phoneTimeZone);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReminders = isExpanded ? reminders : reminders.slice(0, COLLAPSED_ROW_COUNT);
  const interval = { startMs: reminders[0].fireAtMs, endMs: reminders[reminders.length - 1].fireAtMs };

  return (
    <Section
      title={`Scheduled · ${describePlanPlace(place, phoneTimeZone, interval)}`}
      footnote={`Reminders follow your own location, never a place you look up. Starwend keeps the next ${MAX_PENDING_COUNT}, up to a year ahead, and adds more whenever you open it.`}
    >
      <RowGroup>
        {shownReminders.map((reminder) => (
          <ScheduledReminderRow key={reminder.event.id} {...reminder} place={place} />
        ))}
        {shownReminders.length < reminders.length && (
          <Button
            label={`Show all ${reminders.length}`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
