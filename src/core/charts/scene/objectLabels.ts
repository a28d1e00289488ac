import { getObjectKey } from '@/core/catalog/skyObject';
import { containsPoint } from '@/core/labels/geometry';
import { POINT_LABEL_SIDES } from '@/core/labels/labelLayout';

import type { ChartObject, ChartOverlay } from '../chartOverlay';
import { type ChartView, convertChartToScreen, getVisibleChartBounds } from '../chartView';
import { type LabelFrame, MIN_LABEL_COVERAGE } from './labelFrame';
import type { ChartLabelRole, ChartRing } from './types';

/** An object with the text and ring that mark it. */
export interface Annotation {
  readonly chartObject: ChartObject;
  readonly text: string;
  readonly role: ChartLabelRole;
  readonly ringKind: ChartRing['kind'] | null;
  readonly minDetailLevel: number;
}

/** The faintest magnitude that is named at detail level 0, and its growth per level. */
const NAME_LIMITS = { star: 2.3, bayerLetter: 1.2, deepSky: 4.5, body: 4.5, magnitudesPerLevel: 1.7 };
/** A star with only a Bayer letter is never labelled below this level, however bright it is. */
const MIN_BAYER_DETAIL_LEVEL = 1;
const MAX_PROMINENT_STAR_MAGNITUDE = 2.3;
const MIN_RING_RADII: Record<ChartRing['kind'], number> = { star: 3.5, body: 7, deepSky: 6, selection: 13 };
const RING_PADDING = 2;
/** The radius of a bright star's image, which grows with the zoom. */
const STAR_IMAGE_RADIUS = { chartPx: 5, maxPoints: 10 };
const LABEL_GAP = 3;

function createAnnotation(
  chartObject: ChartObject,
  text: string | null | undefined,
  limitMagnitude: number,
  appearance: Pick<Annotation, 'role' | 'ringKind'>,
  lowestDetailLevel = -Infinity,
): Annotation[] {
  if (!text) return [];
  const detailLevel = (chartObject.magnitude - limitMagnitude) / NAME_LIMITS.magnitudesPerLevel;
  return [{ chartObject, text, ...appearance, minDetailLevel: Math.max(detailLevel, lowestDetailLevel) }];
}

/** Returns every object that some zoom names, in order of ascending `minDetailLevel`. */
export function listAnnotations({ catalog, bodies, deepSkyObjects, stars }: ChartOverlay): Annotation[] {
  const isInOpenSky = ({ coverage }: ChartObject) => coverage >= MIN_LABEL_COVERAGE;

  function annotateStar(star: ChartObject): Annotation[] {
    const role = star.magnitude <= MAX_PROMINENT_STAR_MAGNITUDE ? 'object' : 'faintStar';
    const appearance = { role, ringKind: star.name ? 'star' : null } as const;
    if (star.name) return createAnnotation(star, star.name, NAME_LIMITS.star, appearance);
    const bayerLetter = catalog.bayerLetters[Number(star.object.id)];
    return createAnnotation(star, bayerLetter, NAME_LIMITS.bayerLetter, appearance, MIN_BAYER_DETAIL_LEVEL);
  }

  return [
    ...bodies.flatMap((body) =>
      createAnnotation(body, body.name, NAME_LIMITS.body, { role: 'object', ringKind: 'body' }),
    ),
    ...deepSkyObjects
      .filter(isInOpenSky)
      .flatMap((object) =>
        createAnnotation(object, object.name, NAME_LIMITS.deepSky, { role: 'deepSky', ringKind: 'deepSky' }),
      ),
    ...stars.filter(isInOpenSky).flatMap(annotateStar),
  ].sort((a, b) => a.minDetailLevel - b.minDetailLevel);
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

/** Returns the radius, in points, of the annotation's ring or of the star's image. */
export function computeSymbolRadius({ chartObject, ringKind }: Annotation, { scale }: ChartView): number {
  const starRadius = Math.min(STAR_IMAGE_RADIUS.chartPx * scale, STAR_IMAGE_RADIUS.maxPoints);
  const radius = Math.max(scale * chartObject.radiusPx, starRadius) + RING_PADDING;
  return Math.max(radius, ringKind ? MIN_RING_RADII[ringKind] : 0);
}

export function addObjectLabel(frame: LabelFrame, annotation: Annotation): void {
  const { chartObject, text, role } = annotation;
  const { view } = frame.request;
  frame.addLabel({
    key: getObjectKey(chartObject.object),
    text,
    role,
    object: chartObject.object,
    coverage: chartObject.coverage,
    anchor: convertChartToScreen(view, chartObject),
    offset: computeSymbolRadius(annotation, view) + LABEL_GAP,
    sides: POINT_LABEL_SIDES,
  });
}
