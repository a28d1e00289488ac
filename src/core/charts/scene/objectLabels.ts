import { type Catalog, getStarIndex } from '@/core/catalog/catalog';
import { getObjectKey } from '@/core/catalog/skyObject';
import { containsPoint, type Rectangle } from '@/core/labels/geometry';
import { POINT_LABEL_SIDES } from '@/core/labels/labelLayout';

import type { ChartObject, ChartOverlay } from '../chartOverlay';
import { type ChartView, convertChartToScreen, getVisibleChartBounds } from '../chartView';
import { avoidsFigureLines } from './figures';
import type { LabelFrame } from './labelFrame';
import type { ChartLabelRole, ChartRing, ChartSceneFigure } from './types';

/** An object with the text and ring that mark it. */
export interface Annotation {
  readonly chartObject: ChartObject;
  readonly text: string;
  readonly role: ChartLabelRole;
  readonly ringKind: ChartRing['kind'];
  readonly minDetailLevel: number;
}

/** The faintest magnitude that is labelled at detail level 0. */
const LIMIT_MAGNITUDES = { namedStar: 2.3, unnamedStar: 0.9, deepSky: 3.8, body: 4.5 };
/** The limit rises quickly above level 0, and falls slowly below it, so that a wide photo keeps its main stars. */
const MAGNITUDES_PER_LEVEL = { above: 1.7, below: 0.6 };
/** An unnamed star is never labelled below this level, however bright it is. */
const MIN_DESIGNATION_DETAIL_LEVEL = 1;
/** Nothing but a body or the selection is labelled where the coverage is lower. */
const MIN_LABEL_COVERAGE = 0.25;
const MIN_RING_RADII: Record<ChartRing['kind'], number> = { star: 3.5, body: 7, deepSky: 6, selection: 13 };
const RING_PADDING = 2;
/** The radius of a bright star's image, which grows with the zoom. */
const STAR_IMAGE_RADIUS = { chartPx: 5, maxPoints: 10 };
const LABEL_GAP = 3;

function computeMinDetailLevel({ magnitude }: ChartObject, limitMagnitude: number): number {
  const excessMagnitude = magnitude - limitMagnitude;
  return excessMagnitude / (excessMagnitude > 0 ? MAGNITUDES_PER_LEVEL.above : MAGNITUDES_PER_LEVEL.below);
}

/** Returns "λ Lyr" or "17 Lyr", or null for a star that has only a catalog number. */
function formatShortDesignation(catalog: Catalog, hipId: number): string | null {
  const { bayerLetters, constellations, stars } = catalog;
  const starIndex = getStarIndex(catalog, hipId);
  const prefix = bayerLetters[hipId] ?? stars.flamsteedNumbers[starIndex];
  return prefix ? `${prefix} ${constellations[stars.constellationIndices[starIndex]].id}` : null;
}

function annotateStar(catalog: Catalog, star: ChartObject): Annotation[] {
  const text = star.name ?? formatShortDesignation(catalog, Number(star.object.id));
  if (text === null) return [];
  const minDetailLevel = star.name
    ? computeMinDetailLevel(star, LIMIT_MAGNITUDES.namedStar)
    : Math.max(computeMinDetailLevel(star, LIMIT_MAGNITUDES.unnamedStar), MIN_DESIGNATION_DETAIL_LEVEL);
  const role = minDetailLevel <= 0 ? 'object' : 'faintStar';
  return [{ chartObject: star, text, role, ringKind: 'star', minDetailLevel }];
}

function annotateObject(catalog: Catalog, chartObject: ChartObject): Annotation[] {
  const { object, name, coverage } = chartObject;
  if (object.kind !== 'body' && coverage < MIN_LABEL_COVERAGE) return [];
  if (name === null || (object.kind !== 'body' && object.kind !== 'deepSky')) {
    return annotateStar(catalog, chartObject);
  }
  const minDetailLevel = computeMinDetailLevel(chartObject, LIMIT_MAGNITUDES[object.kind]);
  const role = object.kind === 'body' ? 'object' : 'deepSky';
  return [{ chartObject, text: name, role, ringKind: object.kind, minDetailLevel }];
}

/** Returns every object that some zoom labels, in order of ascending `minDetailLevel`. */
export function listAnnotations({ catalog, bodies, deepSkyObjects, stars }: ChartOverlay): Annotation[] {
  return bodies
    .concat(deepSkyObjects, stars)
    .flatMap((chartObject) => annotateObject(catalog, chartObject))
    .sort((a, b) => a.minDetailLevel - b.minDetailLevel);
}

/** Returns the annotations in view that the frame's level of detail admits. */
export function listVisibleAnnotations(
  annotations: readonly Annotation[],
  { request, detailLevel }: LabelFrame,
) {
  const visibleBounds = getVisibleChartBounds(request.view);
  const visibleAnnotations: Annotation[] = [];
  for (const annotation of annotations) {
    if (annotation.minDetailLevel > detailLevel) break;
    if (containsPoint(visibleBounds, annotation.chartObject)) visibleAnnotations.push(annotation);
  }
  return visibleAnnotations;
}

/** Returns the annotation's ring in points. It leaves the object's image uncovered. */
export function createRing({ chartObject, ringKind }: Annotation, view: ChartView): ChartRing {
  const starRadius = Math.min(STAR_IMAGE_RADIUS.chartPx * view.scale, STAR_IMAGE_RADIUS.maxPoints);
  const imageRadius = Math.max(view.scale * chartObject.radiusPx, starRadius);
  const radius = Math.max(imageRadius + RING_PADDING, MIN_RING_RADII[ringKind]);
  const { x, y } = convertChartToScreen(view, chartObject);
  return { x, y, radius, kind: ringKind, coverage: chartObject.coverage };
}

/** Prefers a side of the ring on which the label crosses none of the lines of `figures`. */
export function addObjectLabel(
  frame: LabelFrame,
  annotation: Annotation,
  figures: readonly ChartSceneFigure[],
): void {
  const {
    chartObject: { object, coverage },
    text,
    role,
  } = annotation;
  const anchor = createRing(annotation, frame.request.view);
  const offset = anchor.radius + LABEL_GAP;
  const key = getObjectKey(object);
  const addLabel = (acceptsBounds?: (bounds: Rectangle) => boolean) =>
    frame.addLabel({
      key,
      text,
      role,
      object,
      coverage,
      anchor,
      offset,
      sides: POINT_LABEL_SIDES,
      acceptsBounds,
    });
  const isClearOfLines = addLabel((bounds) => avoidsFigureLines(bounds, figures));
  if (!isClearOfLines) addLabel();
}
