import type { Rectangle } from '@/core/labels/geometry';
import { computeSeparationDeg, type Vector3 } from '@/core/math/vector3';
import { getPhotoCenter, type PhotoPoint, type PhotoSize } from '@/core/photos/photoSize';
import type { ScreenPoint } from '@/core/sky/projection';
import { sampleCoverage } from '@/core/solver/coverage';
import { type PhotoCamera, projectJ2000ToPhoto, unprojectPhotoToJ2000 } from '@/core/solver/photoCamera';

import type { SolvedOutcome } from './chart';
import { isInForeground } from './foreground';

export type ChartFit = Pick<SolvedOutcome, 'camera' | 'coverage' | 'foreground'>;

/** Below this coverage, an object is probably behind the ground, a building or a cloud. */
export const MIN_VISIBLE_COVERAGE = 0.4;

const PIXEL_CENTER = 0.5;

/** Chart coordinates are working-size pixels from the photo's top-left corner, not from the first pixel's centre. */
export function convertPhotoToChart({ xPx, yPx }: PhotoPoint): ScreenPoint {
  return { x: xPx + PIXEL_CENTER, y: yPx + PIXEL_CENTER };
}

export function convertChartToPhoto({ x, y }: ScreenPoint): PhotoPoint {
  return { xPx: x - PIXEL_CENTER, yPx: y - PIXEL_CENTER };
}

export function getPhotoBounds({ widthPx, heightPx }: PhotoSize): Rectangle {
  return { x: 0, y: 0, width: widthPx, height: heightPx };
}

/** Returns chart coordinates, which may lie outside the photo, or null for a direction that the lens cannot see. */
export function projectJ2000ToChart(camera: PhotoCamera, directionJ2000: Vector3): ScreenPoint | null {
  const point = projectJ2000ToPhoto(camera, directionJ2000);
  return point && convertPhotoToChart(point);
}

/** Returns 1 if the chart coordinates `point` are in open sky, and 0 in the foreground or where no stars were found. */
export function getCoverage({ camera, coverage, foreground }: ChartFit, point: ScreenPoint): number {
  const photoPoint = convertChartToPhoto(point);
  return isInForeground(foreground, photoPoint, camera) ? 0 : sampleCoverage(coverage, photoPoint, camera);
}

/** Returns the circle on the sky, around the photo's centre, that contains its corners. */
export function computeFieldCircle(camera: PhotoCamera): { centerJ2000: Vector3; radiusDeg: number } {
  const centerJ2000 = unprojectPhotoToJ2000(camera, getPhotoCenter(camera));
  const cornerRadiiDeg = [0, camera.widthPx].flatMap((xPx) =>
    [0, camera.heightPx].map((yPx) =>
      computeSeparationDeg(centerJ2000, unprojectPhotoToJ2000(camera, { xPx, yPx })),
    ),
  );
  return { centerJ2000, radiusDeg: Math.max(...cornerRadiiDeg) };
}
