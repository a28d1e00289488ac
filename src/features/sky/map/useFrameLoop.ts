import { useLayoutEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import type { ObservedSky } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { createStarHopPath } from '@/core/learning/tourPath';
import type { Viewport } from '@/core/sky/projection';
import type { SkyResources } from '@/drawing/sky/resources';
import { createSkyRenderer, type SkyRenderer } from '@/drawing/sky/skyRenderer';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useScaledLabels } from '@/hooks/useScaledLabels';
import type { SkyGuide } from '@/state/skyStore';

import { type FrameInputs, FrameLoop } from './frameLoop';

function getAimObject(guide: SkyGuide | null): SkyObjectRef | null {
  if (guide?.kind === 'tour') return guide.tour.steps.at(guide.stepIndex)?.target ?? null;
  return guide?.kind === 'aim' ? guide.object : null;
}

function useFrameInputs(renderer: SkyRenderer, sky: ObservedSky, viewport: Viewport): FrameInputs {
  const settings = useAppStore('settings', (state) => state);
  const guide = useAppStore('sky', (state) => state.guide);
  const preview = useAppStore('sky', (state) => state.preview);
  const selectedObject = useAppStore('sky', (state) => state.selectedObject);

  return useMemo(() => {
    const aimObject = getAimObject(guide);
    return {
      renderer,
      sky,
      aimObject,
      isLive: preview === null,
      request: {
        viewport,
        selectedObject,
        targetObject: aimObject ?? preview?.object,
        starHopPath: guide?.kind === 'tour' ? createStarHopPath(guide.tour, guide.stepIndex) : null,
        limitMagnitude: settings.limitMag,
        showLines: settings.showLines,
        showLabels: settings.showLabels && guide?.kind !== 'alignment',
      },
      options: {
        styleId: settings.style,
        starShape: settings.starShape,
        isNightMode: settings.nightMode,
        pixelRatio: PixelRatio.get(),
      },
    };
  }, [guide, preview, renderer, selectedObject, settings, sky, viewport]);
}

/** Creates a stopped frame loop, and keeps it current with the settings and the sky store. */
export function useFrameLoop(resources: SkyResources, sky: ObservedSky, viewport: Viewport): FrameLoop {
  const { clock } = useApp().services;
  const scaledResources = useScaledLabels(resources);
  const renderer = useMemo(
    () => createSkyRenderer(scaledResources, sky.catalog),
    [scaledResources, sky.catalog],
  );
  const inputs = useFrameInputs(renderer, sky, viewport);
  const [loop] = useState(() => new FrameLoop(clock, inputs));
  useLayoutEffect(() => loop.setInputs(inputs), [inputs, loop]);
  return loop;
}
