import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BodyImage } from '@/components/BodyImage';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { SkyDarkness } from '@/components/SkyDarkness';
import { Touchable } from '@/components/Touchable';
import { createMoonGlyph } from '@/core/astronomy/moonPhase';
import { describeDarkness, describeMoonTonight } from '@/core/astronomy/nightText';
import type { Calendar } from '@/core/events/calendar';
import type { Place } from '@/core/places/place';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { SPACING } from '@/theme/tokens';

import { NightTimeline } from './NightTimeline';

const MOON_SIZE = 64;

interface Props {
  calendar: Calendar;
  place: Place;
  isOwnPlace: boolean;
}

export function TodayCard({ calendar: { tonight, nowMs }, place, isOwnPlace }: Props) {
  const navigation = useNavigation();
  const timeFormat = useTimeFormat(place);
  const { headline, notes } = describeDarkness(tonight, timeFormat);
  return (
    <Card isAccented style={styles.card}>
      <View>
        <View style={styles.summary}>
          <View accessible style={styles.darkness}>
            <AppText variant="overline" tone="accent">
              {tonight.darkInterval ? 'Fully dark' : 'Today'}
            </AppText>
            <AppText variant="figure">{headline}</AppText>
            {notes.map((note) => (
              <AppText key={note} variant="secondary" tone="secondary">
                {note}
              </AppText>
            ))}
          </View>
          <BodyImage glyph={createMoonGlyph(tonight.moonPhase, place)} size={MOON_SIZE} />
        </View>
        <AppText variant="secondary" tone="secondary">
          {describeMoonTonight(tonight, timeFormat)}
        </AppText>
      </View>
      <NightTimeline tonight={tonight} nowMs={nowMs} timeFormat={timeFormat} />
      <Divider />
      <View>
        <SkyDarkness bortle={place.bortle} />
        <Touchable onPress={() => navigation.navigate('DarkPlaces')} style={styles.link}>
          <AppText variant="label" tone="accent" style={styles.linkText}>
            {isOwnPlace ? 'Dark places nearby' : 'Dark places near my location'}
          </AppText>
          <Icon name="chevron-forward" size={14} />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: SPACING.xs },
  summary: { flexDirection: 'row', gap: SPACING.sm, marginBottom: 2 },
  darkness: { flex: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  linkText: { flexShrink: 1 },
});
