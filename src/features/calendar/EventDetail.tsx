import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { formatEventDate } from '@/core/events/eventGroups';
import { getSafetyWarning, listViewingAdvice } from '@/core/events/eventText';
import { computeEventViewDirection, getEventSubject, getEventViewTimeMs } from '@/core/events/eventView';
import { offersMoonAim, type SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { EstimatedTimeZoneBanner } from '@/features/places/EstimatedTimeZoneBanner';
import { EventReminderRow } from '@/features/reminders/EventReminderRow';
import { useShowInSky } from '@/features/sky/useShowInSky';
import { useAppStore } from '@/hooks/useApp';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { RADII, SPACING } from '@/theme/tokens';

import { EventFactsCard } from './EventFactsCard';
import { EventImage } from './EventImage';
import { MoonAimButton } from './MoonAimButton';
import { useOpenCalendarAction } from './useOpenCalendarAction';

interface Props {
  ephemeris: Ephemeris;
  event: SkyEvent;
  place: Place;
}

export function EventDetail({ ephemeris, event, place }: Props) {
  const timeFormat = useTimeFormat(place);
  const hasEnded = useAppStore('environment', ({ nowMs }) => nowMs >= event.endMs);
  const openCalendarAction = useOpenCalendarAction();
  const showInSky = useShowInSky();
  const safetyWarning = getSafetyWarning(event);

  function previewEvent() {
    showInSky({
      title: event.title,
      timeMs: getEventViewTimeMs(event),
      place,
      direction: computeEventViewDirection(ephemeris, place, event),
      object: getEventSubject(event),
    });
  }

  return (
    <Screen
      header={<StackHeader title={event.title} subtitle={`${formatEventDate(event)} · ${place.label}`} />}
    >
      <View style={styles.overview}>
        {hasEnded && (
          <Banner
            icon="time-outline"
            title="This event has passed"
            message="See what’s coming up next."
            action={openCalendarAction}
          />
        )}
        <EventImage event={event} place={place} framing="overview" style={styles.picture} />
        {safetyWarning !== null && (
          <Banner icon="warning-outline" tone="warning" title="Protect your eyes" message={safetyWarning} />
        )}
        <EventFactsCard event={event} place={place} />
        <EstimatedTimeZoneBanner place={place} />
        <View style={styles.actions}>
          <Button label="Show in sky" icon="sparkles" onPress={previewEvent} style={styles.action} />
          {offersMoonAim(event) && !hasEnded && <MoonAimButton variant="secondary" style={styles.action} />}
        </View>
        {!hasEnded && <EventReminderRow event={event} />}
      </View>
      {!hasEnded && (
        <Section title="How to watch">
          <Card style={styles.advice}>
            {listViewingAdvice(event, timeFormat).map((sentence) => (
              <AppText key={sentence} tone="secondary">
                {sentence}
              </AppText>
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  picture: { aspectRatio: 1.45, borderRadius: RADII.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  advice: { gap: SPACING.sm },
});
