import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHOWCASE_SKY, SkyImage, type StillSky } from '@/components/SkyImage';
import { usePalette } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { FADE_DURATION_MS, SPACING } from '@/theme/tokens';

import { DUSK_SKY, ORION_SKY } from './onboardingSkies';

interface Backdrop {
  readonly sky: StillSky;
  /** The space below the sky, in points, which the step's content fills at the default text size. */
  readonly contentHeight: number;
}

const STEP_BACKDROPS: readonly Backdrop[] = [
  { sky: SHOWCASE_SKY, contentHeight: 210 },
  { sky: ORION_SKY, contentHeight: 320 },
  { sky: DUSK_SKY, contentHeight: 330 },
];

/** Cross-fades to the sky of `stepIndex`. The next step's sky is mounted too, so that it is rendered in advance. */
export function OnboardingBackdrop({ stepIndex }: { stepIndex: number }) {
  const nextStepIndex = stepIndex + 1;
  return STEP_BACKDROPS.slice(0, nextStepIndex + 1).map((backdrop, index) => (
    <BackdropLayer key={backdrop.sky.cacheKey} isVisible={index <= stepIndex} {...backdrop} />
  ));
}

function BackdropLayer({ sky, contentHeight, isVisible }: Backdrop & { isVisible: boolean }) {
  const palette = usePalette();
  const insets = useScreenInsets();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.layer, { backgroundColor: palette.background }, opacityStyle]}>
      <View style={[styles.sky, { marginBottom: contentHeight + insets.bottom }]}>
        <SkyImage sky={sky} style={styles.sky} />
        <LinearGradient colors={[palette.transparent, palette.background]} style={styles.bottomEdge} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  sky: { flex: 1 },
  bottomEdge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACING.xxl },
});
