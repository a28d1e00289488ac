import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glass } from '@/components/Glass';
import { MS_PER_DAY } from '@/core/time/intervals';
import { getLocalDate } from '@/core/time/localDates';
import { formatClockTime, formatDate } from '@/core/time/timeText';
import { useApp, useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/tokens';

import { DateStepper } from './DateStepper';
import { TimeScrubber } from './TimeScrubber';
import { CloseButton } from '../controls/CloseButton';
import { useFrameState, useSkyView } from '../map/skyViewContext';

/** A date this near to now shows its weekday instead of its year. */
const MAX_YEARLESS_OFFSET_MS = 60 * MS_PER_DAY;

/** Marks a preview and leads back to now. Expanded, it also changes the time and date. */
export function TimeCard({ isExpanded }: { isExpanded: boolean }) {
  const palette = usePalette();
  const { closePanel, endPreview } = useApp().stores.sky.getState();
  const isPreview = useAppStore('sky', (state) => state.preview !== null);

  return (
    <Glass style={[styles.card, isPreview && { borderColor: palette.accentFillBorder }]}>
      <View style={styles.header}>
        <TimeReadout />
        {isPreview ? (
          <Button label="Back to now" size="medium" onPress={endPreview} />
        ) : (
          <CloseButton label="Close" onPress={closePanel} />
        )}
      </View>
      {isExpanded && <TimeScrubber />}
      {isExpanded && <DateStepper />}
    </Glass>
  );
}

/** The only text that renders while the time is scrubbed. */
function TimeReadout() {
  const { state, timeFormat, timeZoneName } = useSkyView().sky;
  const preview = useAppStore('sky', (skyState) => skyState.preview);
  const timeMs = useFrameState(({ scene }) => (preview && scene ? scene.state : state).timeMs);
  const isNearNow = useAppStore(
    'environment',
    ({ nowMs }) => Math.abs(timeMs - nowMs) < MAX_YEARLESS_OFFSET_MS,
  );
  const dateText = formatDate(
    getLocalDate(timeMs, timeFormat.getUtcOffsetMs),
    isNearNow ? 'short' : 'withYear',
  );
  const placeText = preview?.place && `From ${preview.place.label}`;
  const details = [placeText, timeZoneName].filter(Boolean).join(' · ');

  return (
    <View accessible style={styles.readout}>
      <AppText variant="overline" tone="accent">
        {preview ? 'Preview' : 'Now'}
      </AppText>
      {preview?.title && <AppText variant="row">{preview.title}</AppText>}
      <AppText variant={preview?.title ? 'secondary' : 'label'} style={styles.time}>
        {dateText} · {formatClockTime(timeMs, timeFormat)}
      </AppText>
      {details !== '' && (
        <AppText variant="caption" tone="secondary">
          {details}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, paddingLeft: 6 },
  readout: { flexGrow: 1, flexBasis: '50%' },
  time: { fontVariant: ['tabular-nums'] },
});
