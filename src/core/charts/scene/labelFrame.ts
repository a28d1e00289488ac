import type { LabelLayout, LabelRequest } from '@/core/labels/labelLayout';
import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import type { ScreenPoint } from '@/core/sky/projection';

import type { ChartOverlay } from '../chartOverlay';
import { type ChartView, getVisibleScreenBounds } from '../chartView';
import type { ChartLabel, ChartSceneRequest, MeasureLabel } from './types';

interface LabelCandidate
  extends Omit<ChartLabel, 'bounds'>, Pick<LabelRequest, 'key' | 'offset' | 'sides' | 'acceptsBounds'> {
  readonly anchor: ScreenPoint;
}

/** Collects the labels of one frame, which are offered in order of descending priority. */
export interface LabelFrame {
  readonly request: ChartSceneRequest;
  readonly labels: readonly ChartLabel[];
  readonly detailLevel: number;
  /** Returns false if the label does not fit. */
  addLabel(candidate: LabelCandidate): boolean;
}

const BASE_POINTS_PER_DEGREE = 6.5;

/** Returns 0 for a whole photo from a phone's main camera, and 1 more for each doubling of the points per degree. */
export function computeDetailLevel({ fit }: ChartOverlay, { scale }: ChartView): number {
  return Math.log2((scale * fit.camera.focalLengthPx * RADIANS_PER_DEGREE) / BASE_POINTS_PER_DEGREE);
}

export function beginLabelFrame(
  layout: LabelLayout,
  overlay: ChartOverlay,
  request: ChartSceneRequest,
  measureLabel: MeasureLabel,
): LabelFrame {
  const labels: ChartLabel[] = [];
  layout.beginFrame(getVisibleScreenBounds(request.view), []);
  return {
    request,
    labels,
    detailLevel: computeDetailLevel(overlay, request.view),
    addLabel({ key, text, role, object, coverage, anchor, offset, sides, acceptsBounds }) {
      const { width, height } = measureLabel(text, role);
      const { x: anchorX, y: anchorY } = anchor;
      const bounds = layout.placeLabel({
        key,
        anchorX,
        anchorY,
        offset,
        width,
        height,
        sides,
        acceptsBounds,
      });
      if (bounds) labels.push({ text, role, object, bounds, coverage });
      return bounds !== null;
    },
  };
}
