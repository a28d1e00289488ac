import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TabHeader } from '@/components/TabHeader';
import { Touchable } from '@/components/Touchable';
import type { Calendar } from '@/core/events/calendar';
import { CALENDAR_DURATION_MS } from '@/core/events/eventSearch';
import type { Place } from '@/core/places/place';
import { formatDate } from '@/core/time/timeText';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { TimeZoneNote } from './TimeZoneNote';

interface Props {
  calendar: Calendar;
  place: Place;
  isOwnPlace: boolean;
}

export function CalendarHeader({ calendar: { nowMs, todayDate }, place, isOwnPlace }: Props) {
  return (
    <View>
      <TabHeader
        title="Tonight"
        overline={formatDate(todayDate, 'long')}
        trailing={<PlacePill label={place.label} isOwnPlace={isOwnPlace} />}
      />
      <View style={styles.placeDetails}>
        {!isOwnPlace && <OwnPlaceLink />}
        <TimeZoneNote place={place} interval={{ startMs: nowMs, endMs: nowMs + CALENDAR_DURATION_MS }} />
      </View>
    </View>
  );
}

function PlacePill({ label, isOwnPlace }: { label: string; isOwnPlace: boolean }) {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <Touchable
      aria-label={`${isOwnPlace ? 'Current location' : 'Showing'}: ${label}. Change place`}
      onPress={() => navigation.navigate('PlacePicker', { purpose: 'browse' })}
      style={[styles.pill, { backgroundColor: palette.accentTint, borderColor: palette.accentBorder }]}
    >
      <Icon name={isOwnPlace ? 'navigate' : 'location'} size={14} tone="highlight" />
      <AppText variant="label" tone="highlight" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={14} tone="highlight" />
    </Touchable>
  );
}

function OwnPlaceLink() {
  const browsePlace = useAppStore('location', (location) => location.browsePlace);
  return (
    <Touchable onPress={() => browsePlace(null)} style={styles.link}>
      <Icon name="arrow-undo-outline" size={16} />
      <AppText variant="label" tone="accent" style={styles.label}>
        Back to my location
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
