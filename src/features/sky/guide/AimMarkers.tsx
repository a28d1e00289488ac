import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { computeAimRing } from '@/core/sky/scene/symbols';
import { usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';

import { ARROW_DIAMETER } from '../map/controlAreas';
import type { FrameOutput } from '../map/frameLoop';
import { PulsingRing } from '../map/PulsingRing';
import { useFrameValue } from '../map/skyViewContext';

const HALO_WIDTH = 7;

function selectRing({ guidance, scene }: FrameOutput) {
  if (guidance?.direction !== 'onTarget' || !guidance.targetPoint) return null;
  return computeAimRing(scene?.targetSymbol ?? { ...guidance.targetPoint, radius: 0 });
}

function selectArrow({ guidance }: FrameOutput) {
  if (!guidance || guidance.direction === 'onTarget') return null;
  return { ...guidance.arrowPoint, angleDeg: guidance.arrowAngleDeg };
}

/** The arrow toward the Aim target, which becomes a ring around it when the view is on target. */
export function AimMarkers() {
  const palette = usePalette();
  const arrow = useFrameValue(selectArrow);
  const arrowStyle = useAnimatedStyle(() => {
    const { x, y, angleDeg } = arrow.get() ?? { x: 0, y: 0, angleDeg: 0 };
    return {
      opacity: arrow.get() ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angleDeg.toFixed(1)}deg` }],
    };
  });

  return (
    <>
      <PulsingRing selectCircle={selectRing} hasOutline />
      <Animated.View testID="aim-arrow" style={[styles.arrow, arrowStyle]}>
        <View style={[styles.halo, { backgroundColor: palette.accentBorder }]} />
        <View
          style={[
            styles.disc,
            { backgroundColor: palette.accentFill, borderColor: palette.accentFillBorder },
          ]}
        >
          <Icon name="arrow-up" size={30} tone="onAccent" />
        </View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: 'absolute',
    left: -ARROW_DIAMETER / 2,
    top: -ARROW_DIAMETER / 2,
    width: ARROW_DIAMETER,
    height: ARROW_DIAMETER,
    pointerEvents: 'none',
  },
  halo: { position: 'absolute', inset: -HALO_WIDTH, borderRadius: RADII.pill },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, borderWidth: 1 },
});
