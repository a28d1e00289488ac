import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SkyImage, type StillSky } from '@/components/SkyImage';
import { usePalette } from '@/hooks/usePalette';
import { FADE_DURATION_MS } from '@/theme/tokens';

import { ONBOARDING_SKIES } from './onboardingSkies';

/** Cross-fades to the sky of `stepIndex`. The next step's sky is mounted too, so that it is rendered in advance. */
export function OnboardingBackdrop({ stepIndex }: { stepIndex: number }) {
  const palette = usePalette();
  return (
    <View style={styles.backdrop}>
      {ONBOARDING_SKIES.filter((_, index) => index <= stepIndex + 1).map((sky, index) => (
        <FadingSky key={sky.cacheKey} sky={sky} isVisible={index <= stepIndex} />
      ))}
      <LinearGradient colors={[palette.transparent, palette.background]} style={styles.bottomEdge} />
    </View>
  );
}

function FadingSky({ sky, isVisible }: { sky: StillSky; isVisible: boolean }) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <SkyImage sky={sky} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '72%', pointerEvents: 'none' },
  bottomEdge: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '10%' },
});
