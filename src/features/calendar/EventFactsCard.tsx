import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FigureRow } from '@/components/FigureRow';
import { describeEventFacts, describeEventPeak } from '@/core/events/eventFacts';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { TimeZoneNote } from './TimeZoneNote';

export function EventFactsCard({ event, place }: { event: SkyEvent; place: Place }) {
  const timeFormat = useTimeFormat(place);
  const { headlineLabel, headline, facts } = describeEventFacts(event, timeFormat);
  const peakText = describeEventPeak(event, timeFormat);
  return (
    <Card isAccented style={styles.card}>
      <View accessible style={styles.lines}>
        <AppText variant="overline" tone="accent">
          {headlineLabel}
        </AppText>
        <AppText variant="figure">{headline}</AppText>
        {peakText !== null && (
          <AppText variant="secondary" tone="secondary">
            {peakText}
          </AppText>
        )}
        <TimeZoneNote place={place} interval={event} />
      </View>
      <Divider />
      <FigureRow figures={facts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  lines: { gap: 2 },
});
