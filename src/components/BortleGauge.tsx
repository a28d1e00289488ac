import { StyleSheet, View } from 'react-native';

import { useNightMode, usePalette } from '@/hooks/usePalette';
import { getBortleColors } from '@/theme/bortleColors';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  /** From 1 (darkest) to 9. */
  bortle: number;
  /** A thin gauge for a list row. It has no room for the number, which the row must show. */
  isCompact?: boolean;
}

/** Nine segments with that of `bortle` enlarged. Night mode has no hues, so there the segment shows its number. */
export function BortleGauge({ bortle, isCompact = false }: Props) {
  const palette = usePalette();
  const isNightMode = useNightMode();
  const colors = getBortleColors(isNightMode);
  const sizes = isCompact ? compactSizes : regularSizes;
  const showsNumber = isNightMode && !isCompact;
  return (
    <View
      accessible
      role="img"
      aria-label={`Bortle ${bortle} of ${colors.length}`}
      style={[styles.gauge, sizes.gauge]}
    >
      {colors.map((color, index) =>
        index + 1 === bortle ? (
          <View
            key={color}
            style={[
              styles.selectedSegment,
              sizes.selectedSegment,
              { backgroundColor: showsNumber ? palette.raised : color, borderColor: palette.highlight },
            ]}
          >
            {showsNumber && (
              <AppText variant="label" isCentered>
                {bortle}
              </AppText>
            )}
          </View>
        ) : (
          <View key={color} style={[styles.segment, sizes.segment, { backgroundColor: color }]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center' },
  segment: { flex: 1, borderRadius: RADII.pill, opacity: 0.75 },
  selectedSegment: { flex: 1, justifyContent: 'center' },
});

const regularSizes = StyleSheet.create({
  gauge: { gap: SPACING.xs },
  segment: { height: 8 },
  selectedSegment: { minHeight: 20, borderRadius: 7, borderWidth: 2 },
});

const compactSizes = StyleSheet.create({
  gauge: { width: 112, gap: 2 },
  segment: { height: 5 },
  selectedSegment: { height: 12, borderRadius: 4, borderWidth: 1.5 },
});
