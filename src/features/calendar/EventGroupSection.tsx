import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import type { EventGroup } from '@/core/events/eventGroups';
import { getEventCardNote, summarizeEvent } from '@/core/events/eventText';
import { isSolarEclipse, offersMoonAim, type SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { EventReminderButton } from '@/features/reminders/EventReminderButton';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { RADII, SPACING } from '@/theme/tokens';

import { EventImage } from './EventImage';
import { MoonAimButton } from './MoonAimButton';

const THUMBNAIL_SIZE = 58;

interface PlaceProps {
  place: Place;
  isOwnPlace: boolean;
}

interface Props extends PlaceProps {
  group: EventGroup;
  /** Aim guides to the Moon as it is now at the own place, so only an event of that place's current night offers it. */
  isTonight?: boolean;
}

/** The events of one night or day. */
export function EventGroupSection({ group, isTonight = false, ...placeProps }: Props) {
  const offersAim = isTonight && placeProps.isOwnPlace && group.events.some(offersMoonAim);
  return (
    <Section title={group.heading}>
      <RowGroup>
        {group.events.map((event) => (
          <EventRow key={event.id} event={event} {...placeProps} />
        ))}
        {offersAim && <MoonAimButton variant="plain" />}
      </RowGroup>
    </Section>
  );
}

function EventRow({ event, place, isOwnPlace }: PlaceProps & { event: SkyEvent }) {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat(place);
  const note = getEventCardNote(event);
  return (
    <View style={[styles.event, isOwnPlace && styles.eventWithReminderButton]}>
      <View style={styles.summary}>
        <Row
          title={event.title}
          subtitle={
            <>
              {summarizeEvent(event, timeFormat)}
              {note !== null && (
                <AppText
                  variant="secondary"
                  tone={isSolarEclipse(event) ? 'warning' : 'muted'}
                >{`\n${note}`}</AppText>
              )}
            </>
          }
          leading={<EventImage event={event} place={place} framing="thumbnail" style={styles.thumbnail} />}
          // The reminder button replaces the default chevron.
          trailing={isOwnPlace ? null : undefined}
          onPress={() =>
            navigation.navigate('EventDetail', { eventId: event.id, place: isOwnPlace ? undefined : place })
          }
        />
      </View>
      {isOwnPlace && <EventReminderButton event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', alignItems: 'center' },
  eventWithReminderButton: { marginRight: -10 },
  summary: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
