import type { Catalog } from '@/core/catalog/catalog';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import { type Matrix3, multiplyMatrices } from '@/core/math/matrix3';
import { clampValue } from '@/core/math/scalars';
import { addVectors, normalizeVector, scaleVector, type Vector3 } from '@/core/math/vector3';

import { computeEnuToCamera, DEFAULT_FOV_DEG } from '../camera';
import {
  computeProjectionScale,
  createProjection,
  projectEnuToScreen,
  projectToScreen,
  type ScreenPoint,
  type SkyProjection,
} from '../projection';
import type { SceneRequest } from './types';

/** The values that every stage of the scene builder derives from one request. */
export interface FrameContext {
  readonly catalog: Catalog;
  readonly request: SceneRequest;
  readonly projection: SkyProjection;
  readonly j2000ToCamera: Matrix3;
  /** The magnification relative to a phone's screen at the default field of view. */
  readonly zoom: number;
  /** The factor for symbol sizes, which grow more slowly than `zoom`. */
  readonly symbolScale: number;
  /** The distinct objects that are drawn and labelled whatever the settings, most important first. */
  readonly pinnedObjects: readonly SkyObjectRef[];
}

const REFERENCE_SCALE = computeProjectionScale(DEFAULT_FOV_DEG, { width: 390, height: 844 });
const SYMBOL_SCALE = { zoomExponent: 0.3, minimum: 0.5, maximum: 1.6 };
const TANGENT_STEP = 1e-3;

function listPinnedObjects({ selectedObject, targetObject, starHopPath }: SceneRequest): SkyObjectRef[] {
  const drawnLegs = starHopPath?.legs.slice(0, starHopPath.currentLegIndex + 1).reverse() ?? [];
  const objectsByKey = new Map<string, SkyObjectRef>();
  for (const object of [selectedObject, targetObject, ...drawnLegs.flatMap(({ from, to }) => [to, from])]) {
    if (object) objectsByKey.set(getObjectKey(object), object);
  }
  return Array.from(objectsByKey.values());
}

export function createFrameContext(catalog: Catalog, request: SceneRequest): FrameContext {
  const { camera, viewport, state } = request;
  const enuToCamera = computeEnuToCamera(camera.orientation);
  const projection = createProjection(enuToCamera, camera.fovDeg, viewport);
  const zoom = projection.scale / REFERENCE_SCALE;
  return {
    catalog,
    request,
    projection,
    j2000ToCamera: multiplyMatrices(enuToCamera, state.j2000ToEnu),
    zoom,
    symbolScale: clampValue(zoom ** SYMBOL_SCALE.zoomExponent, SYMBOL_SCALE.minimum, SYMBOL_SCALE.maximum),
    pinnedObjects: listPinnedObjects(request),
  };
}

export function projectJ2000ToScreen(context: FrameContext, directionJ2000: Vector3): ScreenPoint {
  return projectToScreen(context.projection, context.j2000ToCamera, directionJ2000);
}

/** Returns the angle, clockwise from the x axis, at which the great circle to `towardEnu` leaves `fromEnu`. */
export function computeScreenAngleRad(
  { projection }: FrameContext,
  fromEnu: Vector3,
  towardEnu: Vector3,
): number {
  const start = projectEnuToScreen(projection, fromEnu);
  const end = projectEnuToScreen(
    projection,
    normalizeVector(addVectors(fromEnu, scaleVector(towardEnu, TANGENT_STEP))),
  );
  return Math.atan2(end.y - start.y, end.x - start.x);
}
