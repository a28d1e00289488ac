import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useNightMode } from '@/hooks/usePalette';

const BLUR_INTENSITY = 40;

/** Fills its parent with `color`, over a blur on iOS. Night mode has no blur, because iOS tints it grey. */
export function BlurBackground({ color }: { color: string }) {
  const isNightMode = useNightMode();
  return (
    <View style={styles.fill}>
      {Platform.OS === 'ios' && !isNightMode && (
        <BlurView intensity={BLUR_INTENSITY} tint="dark" style={styles.fill} />
      )}
      <View style={[styles.fill, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
