import {
  type Catalog,
  type Constellation,
  type ConstellationPart,
  getStarVector,
} from '@/core/catalog/catalog';
import { interpolatePoints, intersectsSegment } from '@/core/labels/geometry';
import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import {
  addVectors,
  computeSeparationDeg,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '@/core/math/vector3';
import { getLongEdgePx } from '@/core/photos/photoSize';
import type { ScreenPoint } from '@/core/sky/projection';

import {
  type ChartFit,
  computeFieldCircle,
  getCoverage,
  getPhotoBounds,
  projectJ2000ToChart,
} from './chartProjection';

/** A short piece of a constellation line, in chart coordinates. Pieces follow the lens's distortion and the fade. */
export interface LineSegment {
  readonly start: ScreenPoint;
  readonly end: ScreenPoint;
  readonly startsAtStar: boolean;
  readonly endsAtStar: boolean;
  /** At the midpoint, from 0 (no stars were found nearby) to 1. */
  readonly coverage: number;
}

export interface ChartFigure {
  readonly constellation: Constellation;
  readonly part: ConstellationPart;
  /** The segments that touch the photo. Never empty. */
  readonly segments: readonly LineSegment[];
}

const SEGMENTS_PER_LONG_EDGE = 20;

function interpolateDirections(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return normalizeVector(addVectors(scaleVector(start, 1 - fraction), scaleVector(end, fraction)));
}

function projectLine(fit: ChartFit, startJ2000: Vector3, endJ2000: Vector3): LineSegment[] {
  const { camera } = fit;
  const maxSegmentDeg =
    (DEGREES_PER_RADIAN * getLongEdgePx(camera)) / camera.focalLengthPx / SEGMENTS_PER_LONG_EDGE;
  const segmentCount = Math.ceil(computeSeparationDeg(startJ2000, endJ2000) / maxSegmentDeg);
  const bounds = getPhotoBounds(camera);
  const segments: LineSegment[] = [];
  let start = projectJ2000ToChart(camera, startJ2000);
  for (let index = 1; index <= segmentCount; index++) {
    const end = projectJ2000ToChart(
      camera,
      interpolateDirections(startJ2000, endJ2000, index / segmentCount),
    );
    if (start && end && intersectsSegment(bounds, start, end)) {
      const coverage = getCoverage(fit, interpolatePoints(start, end, 0.5));
      segments.push({ start, end, startsAtStar: index === 1, endsAtStar: index === segmentCount, coverage });
    }
    start = end;
  }
  return segments;
}

/** Returns the constellations and Dippers whose lines touch the photo. */
export function projectChartFigures({ constellations, stars }: Catalog, fit: ChartFit): ChartFigure[] {
  const { centerJ2000, radiusDeg } = computeFieldCircle(fit.camera);

  function projectPart({ lines }: ConstellationPart): LineSegment[] {
    return lines.flatMap(([startIndex, endIndex]) => {
      const start = getStarVector(stars, startIndex);
      const end = getStarVector(stars, endIndex);
      const canReachPhoto =
        computeSeparationDeg(centerJ2000, start) < radiusDeg + computeSeparationDeg(start, end);
      return canReachPhoto ? projectLine(fit, start, end) : [];
    });
  }

  return constellations
    .flatMap((constellation) =>
      constellation.parts.map((part) => ({ constellation, part, segments: projectPart(part) })),
    )
    .filter(({ segments }) => segments.length > 0);
}
