import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { describeEventFacts } from '@/core/events/eventFacts';
import type { SkyEvent } from '@/core/events/skyEvent';
import type { Place } from '@/core/places/place';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { SPACING } from '@/theme/tokens';

import { TimeZoneNote } from './TimeZoneNote';

export function EventFactsCard({ event, place }: { event: SkyEvent; place: Place }) {
  const { headlineLabel, headline, facts } = describeEventFacts(event, useTimeFormat(place));
  return (
    <Card isAccented style={styles.card}>
      <View accessible style={styles.lines}>
        <AppText variant="overline" tone="accent">
          {headlineLabel}
        </AppText>
        <AppText variant="figure">{headline}</AppText>
        <TimeZoneNote place={place} interval={event} />
      </View>
      <Divider />
      <View style={styles.facts}>
        {facts.map(({ label, value, note }) => (
          <View key={label} accessible style={[styles.lines, styles.fact]}>
            <AppText variant="caption" tone="muted">
              {label}
            </AppText>
            <AppText variant="value">{value}</AppText>
            <AppText variant="caption" tone="muted">
              {note}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  lines: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fact: { flexGrow: 1 },
});
