import type { LayerContext } from './layerContext';

const COMPLETED_LEG_OPACITY = 0.42;

export function drawStarHop({ canvas, scene, style, resources }: LayerContext): void {
  const { drawSegments } = resources.paints;
  drawSegments(canvas, scene.starHop.completedPoints, style.starHopLine, COMPLETED_LEG_OPACITY);
  drawSegments(canvas, scene.starHop.currentPoints, style.starHopLine);
}
