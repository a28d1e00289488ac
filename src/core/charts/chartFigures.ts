import {
  type Catalog,
  type Constellation,
  type ConstellationPart,
  getStarVector,
} from '@/core/catalog/catalog';
import {
  computeBoundingBox,
  containsPoint,
  interpolatePoints,
  intersectsSegment,
  type Rectangle,
} from '@/core/labels/geometry';
import { DEGREES_PER_RADIAN } from '@/core/math/angles';
import { clampValue } from '@/core/math/scalars';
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
  convertChartToPhoto,
  getCoverage,
  getPhotoBounds,
  projectJ2000ToChart,
} from './chartProjection';
import { isInForeground } from './foreground';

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
  /** Clipped to the photo. Never empty. */
  readonly segments: readonly LineSegment[];
}

const SEGMENTS_PER_LONG_EDGE = 20;
/** After this many bisections, a segment is shorter than a cell of the foreground mask. */
const SKYLINE_BISECTION_COUNT = 2;

function interpolateDirections(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return normalizeVector(addVectors(scaleVector(start, 1 - fraction), scaleVector(end, fraction)));
}

/** Moves `point` toward `otherPoint` until it is inside `bounds`, which the segment between them must touch. */
function clipEndpoint(
  { width, height }: Rectangle,
  point: ScreenPoint,
  otherPoint: ScreenPoint,
): ScreenPoint {
  const fractionX = (clampValue(point.x, 0, width) - point.x) / (otherPoint.x - point.x) || 0;
  const fractionY = (clampValue(point.y, 0, height) - point.y) / (otherPoint.y - point.y) || 0;
  return interpolatePoints(point, otherPoint, Math.max(fractionX, fractionY));
}

/** Returns the points, after `start` and up to `end`, that divide a segment more finely where it crosses the skyline. */
function subdivideAtSkyline(
  fit: ChartFit,
  start: ScreenPoint,
  end: ScreenPoint,
  bisectionCount: number,
): ScreenPoint[] {
  const isHidden = (point: ScreenPoint) =>
    isInForeground(fit.foreground, convertChartToPhoto(point), fit.camera);
  if (bisectionCount === 0 || isHidden(start) === isHidden(end)) return [end];
  const midpoint = interpolatePoints(start, end, 0.5);
  return [
    ...subdivideAtSkyline(fit, start, midpoint, bisectionCount - 1),
    ...subdivideAtSkyline(fit, midpoint, end, bisectionCount - 1),
  ];
}

/** Returns points along the great circle between two stars, with null for each one that the lens cannot see. */
function listLinePoints(fit: ChartFit, startJ2000: Vector3, endJ2000: Vector3): (ScreenPoint | null)[] {
  const { camera } = fit;
  const maxSegmentDeg =
    (DEGREES_PER_RADIAN * getLongEdgePx(camera)) / camera.focalLengthPx / SEGMENTS_PER_LONG_EDGE;
  const segmentCount = Math.ceil(computeSeparationDeg(startJ2000, endJ2000) / maxSegmentDeg);
  const points = [projectJ2000ToChart(camera, startJ2000)];
  for (let index = 1; index <= segmentCount; index++) {
    const start = points[points.length - 1];
    const end = projectJ2000ToChart(
      camera,
      interpolateDirections(startJ2000, endJ2000, index / segmentCount),
    );
    if (start && end) points.push(...subdivideAtSkyline(fit, start, end, SKYLINE_BISECTION_COUNT));
    else points.push(end);
  }
  return points;
}

function projectLine(fit: ChartFit, startJ2000: Vector3, endJ2000: Vector3): LineSegment[] {
  const bounds = getPhotoBounds(fit.camera);
  const points = listLinePoints(fit, startJ2000, endJ2000);
  const segments: LineSegment[] = [];
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    if (start && end && intersectsSegment(bounds, start, end)) {
      segments.push({
        start: clipEndpoint(bounds, start, end),
        end: clipEndpoint(bounds, end, start),
        startsAtStar: index === 1 && containsPoint(bounds, start),
        endsAtStar: index === points.length - 1 && containsPoint(bounds, end),
        coverage: getCoverage(fit, interpolatePoints(start, end, 0.5)),
      });
    }
  }
  return segments;
}

/** Returns the constellations and Dippers whose lines touch the photo, the highest rank first. */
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
    .filter(({ segments }) => segments.length > 0)
    .sort((a, b) => a.constellation.rank - b.constellation.rank);
}

/** Returns the box around the lines of `figures`, which must not be empty. */
export function computeFigureExtent(figures: readonly ChartFigure[]) {
  const points = figures.flatMap(({ segments }) => segments.flatMap(({ start, end }) => [start, end]));
  const { x, y, width, height } = computeBoundingBox(points);
  return { center: { x: x + width / 2, y: y + height / 2 }, width, height };
}
