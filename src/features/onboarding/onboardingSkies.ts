import type { StillSky } from '@/components/SkyImage';
import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import { createLevelOrientation } from '@/core/sky/camera';
import type { SceneRequest } from '@/core/sky/scene/types';
import { computeSkyState } from '@/core/sky/skyState';

const DESERT_SITE = { latitudeDeg: 32, longitudeDeg: -109.5, bortle: 1 };
/** Labels avoid the status bar and progress dots at the top, and the step's text at the bottom. In points. */
const LABEL_MARGINS = { top: 110, bottom: 80 };

interface SkyView extends Pick<SceneRequest, 'limitMagnitude' | 'showLines' | 'selectedObject'> {
  readonly timeUtc: string;
  readonly center: HorizontalPosition;
  readonly fovDeg: number;
}

function createStillSky({ timeUtc, center, fovDeg, ...requestOptions }: SkyView): StillSky {
  const timeMs = Date.parse(timeUtc);
  return {
    cacheKey: `onboarding:${timeUtc}`,
    timeMs,
    createRequest: (ephemeris, { width, height }) => ({
      ...requestOptions,
      state: computeSkyState(ephemeris, DESERT_SITE, timeMs),
      camera: { orientation: createLevelOrientation(center), fovDeg },
      viewport: { width, height },
      showLabels: true,
      excludedAreas: [
        { x: 0, y: 0, width, height: LABEL_MARGINS.top },
        { x: 0, y: height - LABEL_MARGINS.bottom, width, height: LABEL_MARGINS.bottom },
      ],
    }),
  };
}

export const ORION_SKY = createStillSky({
  timeUtc: '2027-01-06T04:30:00Z',
  center: { altitudeDeg: 54, azimuthDeg: 142 },
  fovDeg: 50,
  limitMagnitude: 6.5,
  showLines: true,
  selectedObject: { kind: 'constellation', id: 'Ori' },
});

/** The crescent Moon with Venus, Jupiter and Mercury after sunset. */
export const DUSK_SKY = createStillSky({
  timeUtc: '2026-06-18T03:03:00Z',
  center: { altitudeDeg: 19, azimuthDeg: 284 },
  fovDeg: 52,
  limitMagnitude: 5,
  showLines: false,
});
