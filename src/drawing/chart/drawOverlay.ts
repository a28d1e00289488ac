import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { ChartScene, ChartSceneFigure, MeasureLabel } from '@/core/charts/scene/types';
import { interpolateLinear } from '@/core/math/scalars';
import { CHART_LABEL_FONTS, type ChartStyle } from '@/theme/chartStyle';

import type { SkyResources } from '../sky/resources';

export interface ChartAppearance {
  readonly style: ChartStyle;
  readonly pixelRatio: number;
}

type OverlayResources = Pick<SkyResources, 'paints' | 'textCache'>;

/** Segments are grouped into this many steps of coverage, so the lines take a few draw calls in all. */
const FADE_STEP_COUNT = 6;
/** The opacity at a coverage of 0. */
const FADED_OPACITY = { line: 0, selectedLine: 0.25, label: 0.3 };
const UNSELECTED_OPACITY = 0.5;

/** Returns alternating starts and ends, indexed by step of coverage. */
function groupByCoverage(figures: readonly ChartSceneFigure[]): SkPoint[][] {
  const groups = Array.from({ length: FADE_STEP_COUNT + 1 }, (): SkPoint[] => []);
  for (const { segments } of figures) {
    for (const { start, end, source } of segments) {
      groups[Math.round(source.coverage * FADE_STEP_COUNT)].push(start, end);
    }
  }
  return groups;
}

function drawFigures(
  canvas: SkCanvas,
  { figures }: ChartScene,
  style: ChartStyle,
  { paints }: OverlayResources,
) {
  const selectedFigures = figures.filter(({ isSelected }) => isSelected);
  // The Dippers share their lines with the Bears.
  const otherFigures = figures.filter(
    ({ figure, isSelected }) => !isSelected && !figure.constellation.isAsterism,
  );
  const passes = [
    {
      passFigures: otherFigures,
      stroke: style.line,
      fadedOpacity: FADED_OPACITY.line,
      opacity: selectedFigures.length > 0 ? UNSELECTED_OPACITY : 1,
    },
    {
      passFigures: selectedFigures,
      stroke: style.selectedLine,
      fadedOpacity: FADED_OPACITY.selectedLine,
      opacity: 1,
    },
  ];
  for (const { passFigures, stroke, fadedOpacity, opacity } of passes) {
    groupByCoverage(passFigures).forEach((points, step) => {
      const stepOpacity = interpolateLinear(fadedOpacity, opacity, step / FADE_STEP_COUNT);
      paints.drawSegments(canvas, points, style.lineOutline, stepOpacity);
      paints.drawSegments(canvas, points, stroke, stepOpacity);
    });
  }
}

export function createLabelMeasurer({ textCache }: OverlayResources): MeasureLabel {
  return (text, role) => textCache.getShapedText(text, CHART_LABEL_FONTS[role]);
}

/** Draws lines, rings and labels as vectors, at the same size in points whatever the zoom. */
export function drawOverlay(
  canvas: SkCanvas,
  scene: ChartScene,
  { style, pixelRatio }: ChartAppearance,
  resources: OverlayResources,
): void {
  const roundToPixel = (points: number) => Math.round(points * pixelRatio) / pixelRatio;
  const { paints, textCache } = resources;
  const getOpacity = (coverage: number) => interpolateLinear(FADED_OPACITY.label, 1, coverage);
  drawFigures(canvas, scene, style, resources);
  for (const { x, y, radius, kind, coverage } of scene.rings) {
    const getPaint = kind === 'deepSky' ? paints.getDottedPaint : paints.getStrokePaint;
    canvas.drawCircle(x, y, radius, getPaint(style.rings[kind], getOpacity(coverage)));
  }
  for (const { text, role, bounds, coverage } of scene.labels) {
    const { blob, baseline } = textCache.getShapedText(text, CHART_LABEL_FONTS[role]);
    const opacity = getOpacity(coverage);
    // From a whole-pixel origin, glyph spacing is the same in every frame.
    const x = roundToPixel(bounds.x);
    const y = roundToPixel(bounds.y + baseline);
    canvas.drawTextBlob(blob, x, y, paints.getStrokePaint(style.labelOutline, opacity));
    canvas.drawTextBlob(blob, x, y, paints.getFillPaint(style.labelColors[role], opacity));
  }
}
