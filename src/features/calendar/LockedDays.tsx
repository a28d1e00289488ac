import { useNavigation } from '@react-navigation/native';
import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Section } from '@/components/Section';
import type { Access } from '@/core/entitlements/access';
import { CONNECT_TO_CONFIRM_TEXT } from '@/core/entitlements/statusText';
import { CALENDAR_DAY_COUNT } from '@/core/events/eventSearch';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { getCalendarColors } from '@/theme/calendarColors';
import { RADII, SPACING } from '@/theme/tokens';

const BADGE_SIZE = 52;
const BLUR_INTENSITY = 28;

const PROMPTS = {
  locked: {
    icon: 'lock-closed',
    message: 'Tonight is always free. Premium shows the whole month, so you can plan ahead.',
    actionLabel: 'Unlock the full Calendar',
  },
  needsConfirmation: {
    icon: 'cloud-offline-outline',
    message: CONNECT_TO_CONFIRM_TEXT.detail,
    actionLabel: CONNECT_TO_CONFIRM_TEXT.title,
  },
} as const;

interface Props {
  access: Exclude<Access, 'granted'>;
  eventCount: number;
}

/** Replaces the days after tonight. It receives only their event count, so it can reveal nothing else. */
export function LockedDays({ access, eventCount }: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { icon, message, actionLabel } = PROMPTS[access];
  return (
    <Section title={`Next ${CALENDAR_DAY_COUNT} days`}>
      <Card isAccented style={styles.card}>
        <View>
          <BlurredPlaceholders eventCount={eventCount} />
          <View style={styles.badgeLayer}>
            <View style={[styles.badge, { backgroundColor: palette.surface }]}>
              <IconBadge name={icon} size={BADGE_SIZE} />
            </View>
          </View>
        </View>
        <View style={styles.prompt}>
          <AppText variant="heading" isCentered>
            {eventCount} more {eventCount === 1 ? 'event' : 'events'} coming up
          </AppText>
          <AppText tone="secondary" isCentered>
            {message}
          </AppText>
          <Button
            label={actionLabel}
            onPress={() => navigation.navigate('Paywall', { feature: 'fullCalendar' })}
            style={styles.action}
          />
        </View>
      </Card>
    </Section>
  );
}

/** One row for each event, up to three. Night mode has no blur, because its tint is grey. */
function BlurredPlaceholders({ eventCount }: { eventCount: number }) {
  const palette = usePalette();
  const isNightMode = useNightMode();
  const blurTarget = useRef<View>(null);
  const pictureColors = getCalendarColors(isNightMode).placeholders.slice(0, eventCount);
  return (
    <View aria-hidden>
      <BlurTargetView ref={blurTarget}>
        <View style={[styles.placeholders, { backgroundColor: palette.raised }]}>
          {pictureColors.map((pictureColor, index) => (
            <View key={index} style={styles.placeholder}>
              <View style={[styles.picture, { backgroundColor: pictureColor }]} />
              <View style={styles.lines}>
                <View style={[styles.titleLine, { backgroundColor: palette.inactiveThumb }]} />
                <View style={[styles.subtitleLine, { backgroundColor: palette.track }]} />
              </View>
            </View>
          ))}
        </View>
      </BlurTargetView>
      {!isNightMode && (
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurViewSdk31Plus"
          intensity={BLUR_INTENSITY}
          tint="dark"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  badge: { borderRadius: RADII.pill },
  badgeLayer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  prompt: { gap: SPACING.xs, padding: SPACING.card },
  action: { marginTop: SPACING.sm },
  placeholders: { gap: SPACING.md, padding: SPACING.card },
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 44, height: 44, borderRadius: RADII.tile },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '45%', height: 10, borderRadius: RADII.pill, opacity: 0.5 },
  subtitleLine: { width: '80%', height: 8, borderRadius: RADII.pill },
});
