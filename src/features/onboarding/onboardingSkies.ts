import { SHOWCASE_SKY, type StillSky } from '@/components/SkyImage';
import type { HorizontalPosition, Observer } from '@/core/astronomy/coordinates';
import { MAX_LIMIT_MAGNITUDE } from '@/core/sky/appearance';
import { createLevelOrientation } from '@/core/sky/camera';
import type { SceneRequest } from '@/core/sky/scene/types';
import { computeSkyState } from '@/core/sky/skyState';

const DARKEST_BORTLE_CLASS = 1;

interface SkyView {
  readonly timeUtc: string;
  readonly observer: Observer;
  readonly direction: HorizontalPosition;
  readonly fovDeg: number;
  readonly options: Pick<SceneRequest, 'showLines' | 'showLabels' | 'selectedObject' | 'isDecorative'>;
}

function createStillSky({ timeUtc, observer, direction, fovDeg, options }: SkyView): StillSky {
  const timeMs = Date.parse(timeUtc);
  return {
    cacheKey: `onboarding:${timeUtc}`,
    timeMs,
    createRequest: (ephemeris, viewport) => ({
      state: computeSkyState(ephemeris, { ...observer, bortle: DARKEST_BORTLE_CLASS }, timeMs),
      camera: { orientation: createLevelOrientation(direction), fovDeg },
      viewport,
      limitMagnitude: MAX_LIMIT_MAGNITUDE,
      ...options,
    }),
  };
}

const ORION_RISING = createStillSky({
  timeUtc: '2027-01-06T02:30:00Z',
  observer: { latitudeDeg: 38, longitudeDeg: -109.5 },
  direction: { altitudeDeg: 28, azimuthDeg: 118 },
  fovDeg: 60,
  options: { showLines: true, showLabels: true },
});

const CRESCENT_AT_DUSK = createStillSky({
  timeUtc: '2028-02-28T02:00:00Z',
  observer: { latitudeDeg: 38, longitudeDeg: -109.5 },
  direction: { altitudeDeg: 18, azimuthDeg: 260 },
  fovDeg: 70,
  options: { showLines: false, showLabels: true },
});

/** The backdrop of each step, in order. */
export const ONBOARDING_SKIES: readonly StillSky[] = [SHOWCASE_SKY, ORION_RISING, CRESCENT_AT_DUSK];
