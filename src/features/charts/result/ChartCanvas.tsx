import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { LiveCanvas, useLivePicture } from '@/components/LiveCanvas';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { ChartLayers } from '@/core/charts/scene/types';
import type { Viewport } from '@/core/sky/projection';
import { useNightMode } from '@/hooks/usePalette';
import { useScaledLabels } from '@/hooks/useScaledLabels';
import { getChartStyle } from '@/theme/chartStyle';

import { createChartGesture } from './chartGesture';
import { createChartViewController } from './chartViewController';
import type { LoadedOverlay } from './useChartOverlay';

interface Props extends Pick<LoadedOverlay, 'overlay' | 'resources'> {
  image: SkImage | null;
  viewport: Viewport;
  layers: ChartLayers;
  selectedObject: SkyObjectRef | null;
  /** The height of the canvas that the selected object's sheet covers. */
  bottomInset: number;
  onTap(object: SkyObjectRef | null): void;
}

/** The photo and its overlay, with pinch, pan, double tap and tap. React does not render during a gesture. */
export function ChartCanvas({
  overlay,
  resources,
  image,
  viewport,
  layers,
  selectedObject,
  bottomInset,
  onTap,
}: Props) {
  const style = getChartStyle(useNightMode());
  const reducesMotion = useReducedMotion();
  const { picture, showPicture } = useLivePicture();
  const scaledResources = useScaledLabels(resources);
  const controller = useMemo(
    () => createChartViewController(scaledResources, overlay, viewport, showPicture),
    [overlay, scaledResources, showPicture, viewport],
  );

  useEffect(() => {
    controller.setOptions({
      ...layers,
      selectedObject,
      image,
      style,
      pixelRatio: PixelRatio.get(),
      reducesMotion,
    });
    return () => controller.setOptions(null);
  }, [controller, image, layers, reducesMotion, selectedObject, style]);

  useEffect(
    () => controller.revealObject(selectedObject, bottomInset),
    [bottomInset, controller, selectedObject],
  );

  return (
    <GestureDetector gesture={createChartGesture(controller, onTap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <LiveCanvas picture={picture} />
      </View>
    </GestureDetector>
  );
}
