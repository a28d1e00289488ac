import type { StarTable } from '@/core/catalog/catalog';
import { computeDotProduct, type Vector3 } from '@/core/math/vector3';
import { getPhotoCenter, isInsidePhoto, type PhotoPoint } from '@/core/photos/photoSize';

import { type PhotoCamera, projectJ2000ToPhoto, unprojectPhotoToJ2000 } from './photoCamera';

/** A catalog star at its projected position. */
export interface FrameStar extends PhotoPoint {
  readonly starIndex: number;
  /** The J2000 unit vector. */
  readonly direction: Vector3;
}

/** Returns the catalog stars inside the photo, brightest first and at most `maxCount`, at the camera's own size. */
export function listFrameStars(camera: PhotoCamera, stars: StarTable, maxCount = Infinity): FrameStar[] {
  const center = unprojectPhotoToJ2000(camera, getPhotoCenter(camera));
  const cornerCosines = [-1, camera.widthPx].flatMap((xPx) =>
    [-1, camera.heightPx].map((yPx) =>
      computeDotProduct(center, unprojectPhotoToJ2000(camera, { xPx, yPx })),
    ),
  );
  const minCosine = Math.min(...cornerCosines);
  const { x: centerX, y: centerY, z: centerZ } = center;
  const { unitVectors, count } = stars;

  const frameStars: FrameStar[] = [];
  for (let starIndex = 0; starIndex < count; starIndex++) {
    const x = unitVectors[3 * starIndex];
    const y = unitVectors[3 * starIndex + 1];
    const z = unitVectors[3 * starIndex + 2];
    if (x * centerX + y * centerY + z * centerZ < minCosine) continue;
    const direction = { x, y, z };
    const point = projectJ2000ToPhoto(camera, direction);
    if (!point || !isInsidePhoto(camera, point)) continue;
    frameStars.push({ xPx: point.xPx, yPx: point.yPx, starIndex, direction });
    if (frameStars.length >= maxCount) break;
  }
  return frameStars;
}
