import type { IconName } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { EVENT_KINDS, type EventKind } from '@/core/events/skyEvent';
import { LEAD_MINUTES_OPTIONS } from '@/core/reminders/preferences';
import { KIND_LABELS, LEAD_TIME_LABELS } from '@/core/reminders/reminderText';
import { useApp, useAppStore } from '@/hooks/useApp';

const KIND_DETAILS: Record<EventKind, { icon: IconName; subtitle: string }> = {
  meteorShower: { icon: 'sparkles-outline', subtitle: 'The best night of each shower' },
  eclipse: { icon: 'contrast-outline', subtitle: 'Of the Sun and the Moon' },
  opposition: { icon: 'planet-outline', subtitle: 'At their closest and brightest' },
  conjunction: { icon: 'moon-outline', subtitle: 'The Moon beside a planet' },
  fullMoon: { icon: 'ellipse', subtitle: 'Up from dusk to dawn' },
  newMoon: { icon: 'ellipse-outline', subtitle: 'The darkest nights for stars' },
};

const LEAD_TIME_SEGMENTS = LEAD_MINUTES_OPTIONS.map((value) => ({ value, label: LEAD_TIME_LABELS[value] }));

/** The switches of the event kinds, and the lead time. */
export function ReminderChoices() {
  const { recordUsage, stores } = useApp();
  const { setKindEnabled, setLeadMinutes } = stores.reminders.getState();
  const { enabledKinds, leadMinutes } = useAppStore('reminders', ({ preferences }) => preferences);

  function toggleKind(kind: EventKind, isEnabled: boolean) {
    if (isEnabled) recordUsage('reminders.enable');
    void setKindEnabled(kind, isEnabled);
  }

  return (
    <>
      <Section title="Remind me of">
        <RowGroup>
          {EVENT_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              title={KIND_LABELS[kind]}
              {...KIND_DETAILS[kind]}
              isOn={enabledKinds.includes(kind)}
              onChange={(isOn) => toggleKind(kind, isOn)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section
        title="When"
        footnote="Counted from when an event comes into view, or from its exact moment if that is earlier."
      >
        <SegmentedControl
          label="When to remind me"
          segments={LEAD_TIME_SEGMENTS}
          selectedValue={leadMinutes}
          onChange={setLeadMinutes}
        />
      </Section>
    </>
  );
}
