import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Rectangle } from '@/core/labels/geometry';
import { createLabelLayout, type LabelLayout, type LabelRequest } from '@/core/labels/labelLayout';
import { clampValue, computeSmoothStep } from '@/core/math/scalars';

import { computeAltitudeSine, isInsideViewport, type ScreenPoint } from '../projection';
import { intersectsLines, type LineGroup } from './figures';
import type { FrameContext } from './frameContext';
import type { LabelMetrics, LabelRole, SceneLabel } from './types';

export interface LabelCandidate extends Pick<LabelRequest, 'key' | 'offset' | 'sides' | 'acceptsBounds'> {
  readonly text: string;
  readonly role: LabelRole;
  readonly object: SkyObjectRef | null;
  readonly anchor: ScreenPoint;
}

/** Gathers the labels of one frame, which are offered in order of descending priority. */
export interface LabelCollector extends Pick<LabelLayout, 'reserveSymbol'> {
  readonly labels: readonly SceneLabel[];
  /** 0 at the default zoom, and 1 more for each doubling of the magnification. */
  readonly detailLevel: number;
  /** Returns false if the anchor is out of view, the label does not fit, or its key was already added. */
  addLabel(candidate: LabelCandidate): boolean;
  /** Returns true if no line, other than those of `ignoredLines`, crosses `bounds`. */
  avoidsLines(bounds: Rectangle, ignoredLines?: LineGroup): boolean;
  isAnimating(): boolean;
}

/** The level of detail lags the zoom by up to this much, so that an unsteady pinch changes no label. */
const DETAIL_HYSTERESIS = 0.05;

/** A label appears only once its anchor is this far inside the viewport, and stays until the anchor leaves. */
const ANCHOR_ENTRY_INSET = 8;
const FADE_DURATION_MS = 260;

/** Returns a function that starts the collector of each frame and carries positions and fades between frames. */
export function createLabelCollectorFactory(): (
  context: FrameContext,
  metrics: LabelMetrics,
  lineGroups: readonly LineGroup[],
) => LabelCollector {
  const layout = createLabelLayout();
  let detailLevel: number | undefined;
  let entryTimesMs = new Map<string, number>();

  return ({ request, projection, zoom }, metrics, lineGroups) => {
    const { viewport, excludedAreas = [], animationTimeMs } = request;
    const exactLevel = Math.log2(zoom) + metrics.detailOffset;
    detailLevel = clampValue(
      detailLevel ?? exactLevel,
      exactLevel - DETAIL_HYSTERESIS,
      exactLevel + DETAIL_HYSTERESIS,
    );
    const previousEntryTimesMs = entryTimesMs;
    const labels: SceneLabel[] = [];
    let isFading = false;
    entryTimesMs = new Map();
    layout.beginFrame({ x: 0, y: 0, width: viewport.width, height: viewport.height }, excludedAreas);

    function advanceFade(key: string): number {
      const entryTimeMs = previousEntryTimesMs.get(key) ?? animationTimeMs ?? -Infinity;
      entryTimesMs.set(key, entryTimeMs);
      if (animationTimeMs === undefined || animationTimeMs - entryTimeMs >= FADE_DURATION_MS) return 1;
      isFading = true;
      return computeSmoothStep(0, FADE_DURATION_MS, animationTimeMs - entryTimeMs);
    }

    function addLabel({
      key,
      text,
      role,
      object,
      anchor,
      offset,
      sides,
      acceptsBounds,
    }: LabelCandidate): boolean {
      if (entryTimesMs.has(key)) return false;
      if (!isInsideViewport(anchor, viewport, layout.wasPlaced(key) ? 0 : -ANCHOR_ENTRY_INSET)) return false;
      const { width, height } = metrics.measureLabel(text, role);
      const bounds = layout.placeLabel({
        key,
        anchorX: anchor.x,
        anchorY: anchor.y,
        offset,
        width,
        height,
        sides,
        acceptsBounds,
      });
      if (!bounds) return false;
      const isBelowHorizon = object !== null && computeAltitudeSine(projection, anchor) < 0;
      labels.push({ text, role, object, bounds, isBelowHorizon, opacity: advanceFade(key) });
      return true;
    }

    return {
      labels,
      detailLevel,
      addLabel,
      reserveSymbol: layout.reserveSymbol,
      avoidsLines: (bounds, ignoredLines) =>
        !lineGroups.some((lines) => lines !== ignoredLines && intersectsLines(bounds, lines)),
      isAnimating: () => isFading,
    };
  };
}
