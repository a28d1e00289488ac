import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { SkyStyleId } from '@/core/sky/appearance';
import type { Viewport } from '@/core/sky/projection';
import type { SceneRequest } from '@/core/sky/scene/types';
import { createShowcaseRequest, SHOWCASE_TIME_MS } from '@/core/sky/showcase';
import type { SkyResources } from '@/drawing/sky/resources';
import { renderSkyImage } from '@/drawing/sky/skyImage';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNightMode, usePalette } from '@/hooks/usePalette';

import { RenderedImage } from './RenderedImage';

/** A higher density adds encoding time without visible detail. */
const MAX_PIXEL_RATIO = 2;

export interface StillSky {
  /** Identifies the place, direction and options of `createRequest`. */
  readonly cacheKey: string;
  readonly timeMs: number;
  createRequest(ephemeris: Ephemeris, viewport: Viewport): SceneRequest;
}

export const SHOWCASE_SKY: StillSky = {
  cacheKey: 'showcase',
  timeMs: SHOWCASE_TIME_MS,
  createRequest: createShowcaseRequest,
};

interface Props {
  sky: StillSky;
  styleId?: SkyStyleId;
  /** Sets the size of the picture. */
  style: StyleProp<ViewStyle>;
}

/** A still picture of the sky, in the user's star shape and in red during night mode. */
export function SkyImage({ sky, styleId = 'deepSpace', style }: Props) {
  const { data } = useApp();
  const palette = usePalette();
  const [size, handleLayout] = useLayoutSize();
  const options = {
    styleId,
    starShape: useAppStore('settings', (settings) => settings.starShape),
    isNightMode: useNightMode(),
    pixelRatio: Math.min(PixelRatio.get(), MAX_PIXEL_RATIO),
  };

  async function renderSky(resources: SkyResources, viewport: Viewport): Promise<string> {
    const { catalog, ephemeris } = await data.loadSkyTables(sky.timeMs);
    return renderSkyImage(resources, catalog, sky.createRequest(ephemeris, viewport), options);
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, { backgroundColor: palette.background }, style]}>
      {size && (
        <RenderedImage
          cacheKey={JSON.stringify([sky.cacheKey, sky.timeMs, size, options])}
          renderDataUri={(resources) => renderSky(resources, size)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
