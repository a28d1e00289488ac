import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

/** Each trail lies on a line through the centre, which is at a `marginLeft` of 50%. */
const TRAILS = [
  { angleDeg: 28, marginLeft: '62%', width: '34%' },
  { angleDeg: 96, marginLeft: '60%', width: '20%' },
  { angleDeg: 148, marginLeft: '64%', width: '32%' },
  { angleDeg: 212, marginLeft: '58%', width: '22%' },
  { angleDeg: 322, marginLeft: '64%', width: '24%' },
] as const;

/** Illustrative meteors that fan out from the centre of the parent, where a shower's picture has its radiant. */
export function MeteorTrails() {
  const palette = usePalette();
  return TRAILS.map(({ angleDeg, marginLeft, width }) => (
    <View key={angleDeg} style={[styles.axis, { transform: [{ rotate: `${angleDeg}deg` }] }]}>
      <LinearGradient
        colors={[palette.transparent, palette.highlight]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.trail, { marginLeft, width }]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  axis: { position: 'absolute', top: '50%', left: 0, right: 0 },
  trail: { height: 1.5, borderRadius: 1 },
});
