import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNight } from '@/core/astronomy/nights';
import { summarizeNight } from '@/core/astronomy/nightSummary';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { MS_PER_MINUTE } from '@/core/time/intervals';
import { formatClockTime } from '@/core/time/timeText';
import { NightTimeline } from '@/features/calendar/NightTimeline';
import { useAppStore } from '@/hooks/useApp';

import { SkySlider, SLIDER_TRACK_INSET } from '../controls/SkySlider';
import { useSkyView } from '../map/skyViewContext';

const ACCESSIBILITY_STEP_MINUTES = 30;

/** A slider over the night's timeline, from noon to noon. A drag reaches the frame loop without a render. */
export function TimeScrubber() {
  const { loop, sky } = useSkyView();
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const previewTime = useAppStore('sky', (state) => state.previewTime);
  const { timeMs } = sky.state;
  const summary = useMemo(() => {
    const site = createObservingSite(sky.place);
    const night = findNight(sky.ephemeris, site, sky.state.timeMs);
    return summarizeNight(sky.ephemeris, site, night, night.window);
  }, [sky]);

  // The native slider holds a 32-bit float, so its value counts minutes from the start of the window.
  const firstMinute = Math.ceil(summary.window.startMs / MS_PER_MINUTE);
  const lastMinute = Math.ceil(summary.window.endMs / MS_PER_MINUTE) - 1;
  const convertToTimeMs = (value: number) => Math.round(firstMinute + value) * MS_PER_MINUTE;

  return (
    <View>
      <View style={styles.timeline}>
        <NightTimeline tonight={summary} nowMs={nowMs} timeFormat={sky.timeFormat} />
      </View>
      <View style={styles.slider}>
        <SkySlider
          label="Time"
          value={Math.max(0, Math.floor(timeMs / MS_PER_MINUTE) - firstMinute)}
          valueText={formatClockTime(timeMs, sky.timeFormat)}
          minimumValue={0}
          maximumValue={lastMinute - firstMinute}
          step={1}
          accessibilityStep={ACCESSIBILITY_STEP_MINUTES}
          hasTrack={false}
          onDragStart={() => previewTime(timeMs)}
          onDrag={(value) => loop.setDrafts({ timeMs: convertToTimeMs(value) })}
          onCommit={(value) => previewTime(convertToTimeMs(value))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  /** Centres the timeline's bar under the slider's thumb. */
  timeline: { paddingTop: 10, paddingHorizontal: SLIDER_TRACK_INSET },
  slider: { position: 'absolute', top: 0, left: 0, right: 0 },
});
