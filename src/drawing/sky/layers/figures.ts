import type { SceneFigure } from '@/core/sky/scene/types';

import type { LayerContext } from './layerContext';

const DIMMED_OPACITY = 0.5;
/** Wider translucent strokes stand in for a blur, which would cost an offscreen pass per line. */
const GLOW_STROKES = [
  { width: 7, opacity: 0.06 },
  { width: 3.8, opacity: 0.14 },
];

export function drawFigures({ canvas, scene, style, resources }: LayerContext): void {
  const { drawSegments } = resources.paints;
  const collectPoints = (predicate: (figure: SceneFigure) => boolean) =>
    scene.figures.filter(predicate).flatMap(({ linePoints }) => linePoints);

  // The Dippers' lines are also lines of the Bears, and would be twice as bright if both were drawn.
  const plainPoints = collectPoints(
    ({ isHighlighted, constellation }) => !isHighlighted && !constellation.isAsterism,
  );
  drawSegments(canvas, plainPoints, style.line, scene.hasHighlightedFigure ? DIMMED_OPACITY : 1);

  const highlightedPoints = collectPoints(({ isHighlighted }) => isHighlighted);
  if (style.glowStrength > 0) {
    for (const { width, opacity } of GLOW_STROKES) {
      drawSegments(
        canvas,
        highlightedPoints,
        { color: style.highlightedLine.color, width, opacity },
        style.glowStrength,
      );
    }
  }
  drawSegments(canvas, highlightedPoints, style.highlightedLine);
}
