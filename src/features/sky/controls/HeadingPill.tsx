import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Glass } from '@/components/Glass';
import { getCompassName } from '@/core/astronomy/positionText';
import { findLevelPosition } from '@/core/pointing/levelView';
import { capitalizeText } from '@/core/text/capitalizeText';
import { formatAzimuth } from '@/core/text/numberText';
import { formatClockTime } from '@/core/time/timeText';
import { useAppStore } from '@/hooks/useApp';
import { selectIsFrozen } from '@/state/skyStore';
import { SPACING } from '@/theme/tokens';

import type { FrameOutput } from '../map/frameLoop';
import { FrameText } from '../map/FrameText';
import { useSkyView } from '../map/skyViewContext';

/** Uses the level view, whose azimuth is steady at the zenith too. */
function selectHeading({ camera }: FrameOutput): string {
  const { azimuthDeg } = findLevelPosition(camera);
  return `${capitalizeText(getCompassName(azimuthDeg))} · ${formatAzimuth(azimuthDeg)}`;
}

export function HeadingPill() {
  const { place, state, timeFormat, timeZoneName } = useSkyView().sky;
  const isFrozen = useAppStore('sky', selectIsFrozen);
  const isPreview = useAppStore('sky', ({ preview }) => preview !== null);
  const timeText = [formatClockTime(state.timeMs, timeFormat), timeZoneName].filter(Boolean).join(' ');
  const placeAndTime = `${place.label} · ${isPreview ? 'Preview' : timeText}`;

  return (
    <Glass style={styles.pill}>
      <FrameText label="Facing" selectText={selectHeading} widestText="Southwest · 240°" variant="row" />
      <AppText variant="caption" tone="secondary">
        {isFrozen ? 'Frozen · drag to look around' : placeAndTime}
      </AppText>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: 6 },
});
