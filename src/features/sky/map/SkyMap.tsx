import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { LiveCanvas, useLivePicture } from '@/components/LiveCanvas';
import { findObjectAtPoint } from '@/core/sky/hitTest';
import { useApp } from '@/hooks/useApp';

import { createSkyGesture } from './skyGesture';
import { useSkyView } from './skyViewContext';
import { useSelectObject } from '../object/useSelectObject';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function SkyCanvas() {
  const { output } = useSkyView().loop;
  const { picture, showPicture } = useLivePicture();
  useEffect(
    () =>
      output.subscribe((frame) => {
        if (frame.picture) showPicture(frame.picture);
      }),
    [output, showPicture],
  );
  return <LiveCanvas picture={picture} />;
}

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
