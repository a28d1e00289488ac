import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import type { Place } from '@/core/places/place';
import type { PlannedReminder } from '@/core/reminders/reminderPlan';
import { getLocalDate, type LocalDate } from '@/core/time/localDates';
import { formatClockTime, formatDate } from '@/core/time/timeText';
import { usePalette } from '@/hooks/usePalette';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

interface Props extends PlannedReminder {
  place: Place;
}

export const ScheduledReminderRow = memo(function ScheduledReminderRow({
  event,
  fireAtMs,
  mergedEventId,
  place,
}: Props) {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat(place);
  const title = mergedEventId ? `${event.title} and full Moon` : event.title;
  const fireDateText = formatDate(getLocalDate(fireAtMs, timeFormat.getUtcOffsetMs));
  const subtitle = `Reminder ${fireDateText} at ${formatClockTime(fireAtMs, timeFormat)}`;

  return (
    <Row
      aria-label={`${title}, ${formatDate(event.localDate, 'withYear')}. ${subtitle}`}
      leading={<DateTile localDate={event.localDate} />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
});

function DateTile({ localDate }: { localDate: LocalDate }) {
  const palette = usePalette();
  const [monthText, dayText] = formatDate(localDate, 'monthDay').split(' ');
  return (
    <View style={[styles.tile, { borderColor: palette.accentCardBorder }]}>
      <AppText variant="selectedTab" tone="accent">
        {monthText}
      </AppText>
      <AppText variant="value">{dayText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    paddingBottom: 1,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
});
