import type { Ephemeris } from '@/core/astronomy/ephemeris';

import { MAX_LIMIT_MAGNITUDE } from './appearance';
import { createLevelOrientation } from './camera';
import type { Viewport } from './projection';
import type { SceneRequest } from './scene/types';
import { computeSkyState } from './skyState';

/** A moonless August evening with no planet near the centre of the galaxy. */
export const SHOWCASE_TIME_MS = Date.UTC(2027, 7, 2, 4, 40);

const SHOWCASE_SITE = { latitudeDeg: 32, longitudeDeg: -109.5, bortle: 1 };

const GALACTIC_CENTER_VIEW = { altitudeDeg: 27, azimuthDeg: 188 };
const SHORT_EDGE_FOV_DEG = 40;
const MAX_FOV_DEG = 78;
const MIN_TALL_ASPECT_RATIO = 1.3;
/** The field of view of a tall image reaches this far below the horizon, which leaves a strip of ground. */
const GROUND_DEPTH_DEG = 7;
const THUMBNAIL = { maxSize: 200, limitMagnitude: 4 };

/**
 * Returns an unlabelled view of the Milky Way over Sagittarius and Scorpius, for backdrops and style previews.
 * `ephemeris` must cover `SHOWCASE_TIME_MS`.
 */
export function createShowcaseRequest(ephemeris: Ephemeris, viewport: Viewport): SceneRequest {
  const { width, height } = viewport;
  const longEdge = Math.max(width, height);
  const fovDeg = Math.min(MAX_FOV_DEG, (SHORT_EDGE_FOV_DEG * longEdge) / Math.min(width, height));
  const isTall = height > MIN_TALL_ASPECT_RATIO * width;
  const altitudeDeg = isTall ? fovDeg / 2 - GROUND_DEPTH_DEG : GALACTIC_CENTER_VIEW.altitudeDeg;
  return {
    state: computeSkyState(ephemeris, SHOWCASE_SITE, SHOWCASE_TIME_MS),
    camera: { orientation: createLevelOrientation({ ...GALACTIC_CENTER_VIEW, altitudeDeg }), fovDeg },
    viewport,
    limitMagnitude: longEdge > THUMBNAIL.maxSize ? MAX_LIMIT_MAGNITUDE : THUMBNAIL.limitMagnitude,
    showLines: true,
    showLabels: false,
    isDecorative: true,
  };
}
