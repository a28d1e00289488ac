import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { NightSummary } from '@/core/astronomy/nightSummary';
import { describeTimelineEnds } from '@/core/astronomy/nightText';
import { getDistanceToIntervalMs, getDurationMs } from '@/core/time/intervals';
import type { TimeFormat } from '@/core/time/timeText';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { getCalendarColors, TWILIGHT_ALTITUDES_DEG } from '@/theme/calendarColors';
import { RADII, SPACING } from '@/theme/tokens';

const MARKER_WIDTH = 2;

interface Props {
  tonight: NightSummary;
  nowMs: number;
  timeFormat: TimeFormat;
}

/** The sky's colour through the night, a line under the hours of moonlight, and a marker at `nowMs`. */
export function NightTimeline({ tonight, nowMs, timeFormat }: Props) {
  const palette = usePalette();
  const { twilight, moonlight } = getCalendarColors(useNightMode());
  const { timelineInterval, sunSamples, moonUpIntervals } = tonight;
  const { startLabel, endLabel } = describeTimelineEnds(tonight, timeFormat);
  const [firstColor, secondColor, ...otherColors] = sunSamples.map(({ altitudeDeg }) =>
    interpolateColor(altitudeDeg, TWILIGHT_ALTITUDES_DEG, twilight),
  );

  function convertToPercentage(durationMs: number): `${number}%` {
    return `${(100 * durationMs) / getDurationMs(timelineInterval)}%`;
  }

  return (
    <View accessible aria-label={`${startLabel} to ${endLabel}`} style={styles.timeline}>
      <View>
        <LinearGradient
          colors={[firstColor, secondColor, ...otherColors]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.sky}
        >
          <View style={[styles.skyOutline, { borderColor: palette.cardBorder }]} />
          {moonUpIntervals.map((interval) => (
            <View
              key={interval.startMs}
              style={[
                styles.moonlight,
                {
                  left: convertToPercentage(interval.startMs - timelineInterval.startMs),
                  width: convertToPercentage(getDurationMs(interval)),
                  backgroundColor: moonlight,
                },
              ]}
            />
          ))}
        </LinearGradient>
        {getDistanceToIntervalMs(timelineInterval, nowMs) === 0 && (
          <View
            style={[
              styles.marker,
              {
                left: convertToPercentage(nowMs - timelineInterval.startMs),
                backgroundColor: palette.highlight,
              },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" tone="muted" style={styles.startLabel}>
          {startLabel}
        </AppText>
        {moonUpIntervals.length > 0 && (
          <View style={styles.legend}>
            <View style={[styles.legendLine, { backgroundColor: moonlight }]} />
            <AppText variant="caption" tone="muted">
              Moon
            </AppText>
          </View>
        )}
        <AppText variant="caption" tone="muted" style={styles.endLabel}>
          {endLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACING.sm },
  sky: { height: 24, borderRadius: 8, overflow: 'hidden' },
  skyOutline: { position: 'absolute', inset: 0, borderRadius: 8, borderWidth: 1 },
  moonlight: { position: 'absolute', bottom: 4, height: 3, borderRadius: RADII.pill },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: RADII.pill,
  },
  labels: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
  startLabel: { flex: 1 },
  endLabel: { flex: 1, textAlign: 'right' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  legendLine: { width: 10, height: 3, borderRadius: RADII.pill },
});
