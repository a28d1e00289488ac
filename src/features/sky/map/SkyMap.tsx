import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { findObjectAtPoint } from '@/core/sky/hitTest';
import { useApp } from '@/hooks/useApp';

import type { FrameOutput } from './frameLoop';
import { createSkyGesture } from './skyGesture';
import { useFrameValue, useSkyView } from './skyViewContext';
import { useSelectObject } from '../object/useSelectObject';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const SkyCanvas = memo(function SkyCanvas() {
  const [emptyPicture] = useState(() => createPicture(() => {}));
  const selectPicture = useCallback((output: FrameOutput) => output.picture ?? emptyPicture, [emptyPicture]);
  const picture = useFrameValue(selectPicture);
  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

/** The drawn sky and its gestures. A screen reader's double tap calls `onListObjects`. */
export function SkyMap({ onListObjects }: { onListObjects(): void }) {
  const { haptics } = useApp().services;
  const { loop, viewport } = useSkyView();
  const selectObject = useSelectObject();

  const gesture = useMemo(
    () =>
      createSkyGesture(loop, viewport, (point) => {
        const { scene } = loop.output.getState();
        const object = scene ? findObjectAtPoint(scene, point) : null;
        if (object) haptics.playHaptic('medium');
        selectObject(object);
      }),
    [haptics, loop, selectObject, viewport],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Sky map"
        accessibilityHint="Double tap to list what is in view"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onListObjects}
        onAccessibilityTap={onListObjects}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <SkyCanvas />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
