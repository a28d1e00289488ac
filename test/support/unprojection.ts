import { transformVector, transposeMatrix } from '@/core/math/matrix3';
import type { Vector3 } from '@/core/math/vector3';
import { type ScreenPoint, type SkyProjection, unprojectScreenToCamera } from '@/core/sky/projection';

/** The inverse of `projectEnuToScreen`. */
export function unprojectScreenToEnu(projection: SkyProjection, point: ScreenPoint): Vector3 {
  return transformVector(transposeMatrix(projection.enuToCamera), unprojectScreenToCamera(projection, point));
}
