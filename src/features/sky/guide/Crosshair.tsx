import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';

const RING_DIAMETER = 56;
const LINE_LENGTH = 84;
const LINE_WIDTH = 2;

/** Marks the direction in which the phone points: the centre of the map. */
export function Crosshair() {
  const { accent } = usePalette();
  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: accent }]} />
      <View style={[styles.horizontalLine, { backgroundColor: accent }]} />
      <View style={[styles.verticalLine, { backgroundColor: accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  ring: { width: RING_DIAMETER, height: RING_DIAMETER, borderRadius: RADII.pill, borderWidth: LINE_WIDTH },
  horizontalLine: { position: 'absolute', width: LINE_LENGTH, height: LINE_WIDTH },
  verticalLine: { position: 'absolute', width: LINE_WIDTH, height: LINE_LENGTH },
});
