import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ScreenCircle } from '@/core/sky/scene/types';
import { usePalette } from '@/hooks/usePalette';
import { PULSE_DURATION_MS, RADII } from '@/theme/tokens';

import type { FrameOutput } from './frameLoop';
import { useFrameValue } from './skyViewContext';

/** The view is laid out at this radius and scaled, so that a frame changes only its transform. */
const LAYOUT_RADIUS = 32;
const PULSE_GROWTH = 0.9;
const PULSE_START_OPACITY = 0.8;

interface Props {
  /** Returns null to hide the ring. Must be stable. */
  selectCircle(output: FrameOutput): ScreenCircle | null;
  /** Also draws the circle from which the pulse starts. */
  hasOutline?: boolean;
}

/** A ring that repeatedly expands from a circle on the map. Under Reduce Motion there is no pulse. */
export function PulsingRing({ selectCircle, hasOutline = false }: Props) {
  const ringStyle = [styles.ring, { borderColor: usePalette().accent }];
  const circle = useFrameValue(selectCircle);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1),
    );
    return () => cancelAnimation(progress);
  }, [progress]);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, radius } = circle.get() ?? { x: 0, y: 0, radius: LAYOUT_RADIUS };
    return {
      opacity: circle.get() ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { scale: radius / LAYOUT_RADIUS }],
    };
  });
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: PULSE_START_OPACITY * (1 - progress.get()),
    transform: [{ scale: 1 + PULSE_GROWTH * progress.get() }],
  }));

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      {hasOutline && <View style={ringStyle} />}
      <Animated.View style={[ringStyle, pulseStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -LAYOUT_RADIUS,
    top: -LAYOUT_RADIUS,
    width: 2 * LAYOUT_RADIUS,
    height: 2 * LAYOUT_RADIUS,
    pointerEvents: 'none',
  },
  ring: { position: 'absolute', inset: 0, borderRadius: RADII.pill, borderWidth: 2 },
});
