import { Canvas, createPicture, Picture, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';

import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { ChartLayers } from '@/core/charts/scene/types';
import type { Viewport } from '@/core/sky/projection';
import { useNightMode } from '@/hooks/usePalette';
import { getChartStyle } from '@/theme/chartStyle';

import { createChartGesture } from './chartGesture';
import { createChartViewController } from './chartViewController';
import type { LoadedOverlay } from './useChartOverlay';

export interface ChartSelection {
  readonly object: SkyObjectRef;
  /** An object that was chosen from the list may be out of view, so the photo moves to it. */
  readonly source: 'photo' | 'list';
}

interface Props extends Pick<LoadedOverlay, 'overlay' | 'resources'> {
  image: SkImage | null;
  viewport: Viewport;
  layers: ChartLayers;
  selection: ChartSelection | null;
  onTap(object: SkyObjectRef | null): void;
}

/** The photo and its overlay, with pinch, pan, double tap and tap. React does not render during a gesture. */
export function ChartCanvas({ overlay, resources, image, viewport, layers, selection, onTap }: Props) {
  const style = getChartStyle(useNightMode());
  const reducesMotion = useReducedMotion();
  const picture = useSharedValue(useMemo(() => createPicture(() => {}), []));
  const controller = useMemo(
    () => createChartViewController(resources, overlay, viewport, (frame) => picture.set(frame)),
    [overlay, picture, resources, viewport],
  );

  useEffect(() => {
    const selectedObject = selection?.object ?? null;
    controller.setOptions({
      ...layers,
      selectedObject,
      image,
      style,
      pixelRatio: PixelRatio.get(),
      reducesMotion,
    });
    return () => controller.setOptions(null);
  }, [controller, image, layers, reducesMotion, selection, style]);

  useEffect(() => {
    if (selection?.source === 'list') controller.centerObject(selection.object);
  }, [controller, selection]);

  return (
    <GestureDetector gesture={createChartGesture(controller, onTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas style={styles.canvas}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
