import { BODY_NAMES, PLANET_IDS } from '@/core/astronomy/bodies';
import { computeAngularRadiusDeg, computeParallaxDeg } from '@/core/astronomy/bodyPositions';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeMoonMagnitude } from '@/core/astronomy/moonPhase';
import type { Catalog } from '@/core/catalog/catalog';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { containsPoint } from '@/core/labels/geometry';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { computeLength, normalizeVector, type Vector3 } from '@/core/math/vector3';
import type { ScreenPoint } from '@/core/sky/projection';
import { listFrameStars } from '@/core/solver/frameStars';

import { type ChartFigure, computeFigureExtent, projectChartFigures } from './chartFigures';
import {
  type ChartFit,
  convertPhotoToChart,
  getCoverage,
  getPhotoBounds,
  projectJ2000ToChart,
} from './chartProjection';

/** A star, deep-sky object or body inside the photo, in chart coordinates. */
export interface ChartObject extends ScreenPoint {
  readonly object: SkyObjectRef;
  /** Null for a star without a proper name. */
  readonly name: string | null;
  readonly magnitude: number;
  /** The radius of the object's extent. 0 for a point. */
  readonly radiusPx: number;
  readonly coverage: number;
}

/** Everything that can be drawn on a photo. It does not depend on the zoom. */
export interface ChartOverlay {
  readonly catalog: Catalog;
  readonly fit: ChartFit;
  readonly figures: readonly ChartFigure[];
  /** Each list is ordered brightest first. */
  readonly stars: readonly ChartObject[];
  readonly deepSkyObjects: readonly ChartObject[];
  readonly bodies: readonly ChartObject[];
}

/** The instant of a photo, with an ephemeris that covers it. */
export interface CaptureSky {
  readonly ephemeris: Ephemeris;
  readonly timeMs: number;
}

interface Candidate extends Pick<ChartObject, 'object' | 'name' | 'magnitude'> {
  readonly directionJ2000: Vector3;
  readonly radiusDeg: number;
}

function projectCandidates(fit: ChartFit, candidates: readonly Candidate[]): ChartObject[] {
  return candidates
    .flatMap(({ directionJ2000, radiusDeg, ...candidate }) => {
      const point = projectJ2000ToChart(fit.camera, directionJ2000);
      if (!point || !containsPoint(getPhotoBounds(fit.camera), point)) return [];
      const radiusPx = radiusDeg * RADIANS_PER_DEGREE * fit.camera.focalLengthPx;
      return { ...candidate, ...point, radiusPx, coverage: getCoverage(fit, point) };
    })
    .sort((a, b) => a.magnitude - b.magnitude);
}

function listBodyCandidates({ ephemeris, timeMs }: CaptureSky): Candidate[] {
  return (['moon', ...PLANET_IDS] as const).map((id) => {
    const positionJ2000 = ephemeris.getGeocentricJ2000(id, timeMs);
    const distanceAu = computeLength(positionJ2000);
    return {
      object: { kind: 'body', id },
      name: BODY_NAMES[id],
      magnitude:
        id === 'moon' ? computeMoonMagnitude(ephemeris, timeMs) : ephemeris.getPlanetMagnitude(id, timeMs),
      directionJ2000: normalizeVector(positionJ2000),
      // The photo's location is never read, so the ring contains the body as seen from anywhere on Earth.
      radiusDeg: computeParallaxDeg(distanceAu) + computeAngularRadiusDeg(id, distanceAu),
    };
  });
}

function listDeepSkyCandidates({ deepSkyObjects }: Catalog): Candidate[] {
  return deepSkyObjects.map((deepSkyObject) => ({
    object: { kind: 'deepSky', id: deepSkyObject.id },
    name: deepSkyObject.name,
    magnitude: deepSkyObject.magnitude,
    directionJ2000: convertEquatorialToVector(deepSkyObject),
    radiusDeg: deepSkyObject.majorAxisDeg / 2,
  }));
}

function projectStars({ stars, starNames }: Catalog, fit: ChartFit): ChartObject[] {
  return listFrameStars(fit.camera, stars).map((frameStar) => {
    const hipId = stars.hipIds[frameStar.starIndex];
    const point = convertPhotoToChart(frameStar);
    return {
      object: { kind: 'star', id: hipId },
      name: starNames[hipId] ?? null,
      magnitude: stars.magnitudes[frameStar.starIndex],
      x: point.x,
      y: point.y,
      radiusPx: 0,
      coverage: getCoverage(fit, point),
    };
  });
}

/** Without `captureSky`, the overlay has no Moon or planets. */
export function buildChartOverlay(
  catalog: Catalog,
  fit: ChartFit,
  captureSky: CaptureSky | null,
): ChartOverlay {
  return {
    catalog,
    fit,
    figures: projectChartFigures(catalog, fit),
    stars: projectStars(catalog, fit),
    deepSkyObjects: projectCandidates(fit, listDeepSkyCandidates(catalog)),
    bodies: captureSky ? projectCandidates(fit, listBodyCandidates(captureSky)) : [],
  };
}

/** Returns undefined for a constellation, and for an object outside the photo. */
export function findChartObject(overlay: ChartOverlay, { kind, id }: SkyObjectRef): ChartObject | undefined {
  const { bodies, deepSkyObjects, stars } = overlay;
  const candidates = { body: bodies, deepSky: deepSkyObjects, star: stars, constellation: [] }[kind];
  return candidates.find(({ object }) => object.id === id);
}

/** Returns an object's position or, for a constellation, the centre of its lines in the photo. */
export function findObjectCenter(overlay: ChartOverlay, object: SkyObjectRef): ScreenPoint | undefined {
  if (object.kind !== 'constellation') return findChartObject(overlay, object);
  const figure = overlay.figures.find(({ constellation }) => constellation.id === object.id);
  return figure && computeFigureExtent([figure]).center;
}
