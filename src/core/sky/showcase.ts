import type { Ephemeris } from '@/core/astronomy/ephemeris';

import { MAX_LIMIT_MAGNITUDE } from './appearance';
import { createLevelOrientation } from './camera';
import type { Viewport } from './projection';
import type { SceneRequest } from './scene/types';
import { computeSkyState } from './skyState';

/** A moonless August evening with no planet near the centre of the galaxy. */
export const SHOWCASE_TIME_MS = Date.UTC(2027, 7, 2, 4, 40);

const SHOWCASE_SITE = { latitudeDeg: 32, longitudeDeg: -109.5, bortle: 1 };

const BACKDROP_VIEW = { altitudeDeg: 22, azimuthDeg: 188, fovDeg: 85, limitMagnitude: MAX_LIMIT_MAGNITUDE };
const THUMBNAIL_VIEW = { altitudeDeg: 22, azimuthDeg: 192, fovDeg: 58, limitMagnitude: 4 };
const MAX_THUMBNAIL_SIZE = 200;

/**
 * Returns an unlabelled view of the Milky Way over Sagittarius and Scorpius, for backdrops and style previews.
 * `ephemeris` must cover `SHOWCASE_TIME_MS`.
 */
export function createShowcaseRequest(ephemeris: Ephemeris, viewport: Viewport): SceneRequest {
  const view =
    Math.max(viewport.width, viewport.height) > MAX_THUMBNAIL_SIZE ? BACKDROP_VIEW : THUMBNAIL_VIEW;
  return {
    state: computeSkyState(ephemeris, SHOWCASE_SITE, SHOWCASE_TIME_MS),
    camera: { orientation: createLevelOrientation(view), fovDeg: view.fovDeg },
    viewport,
    limitMagnitude: view.limitMagnitude,
    showLines: true,
    showLabels: false,
  };
}
