import type { LayerContext } from './layerContext';

export function drawSelectionRing({ canvas, scene, style, resources }: LayerContext): void {
  if (!scene.selectionRing) return;
  const { x, y, radius } = scene.selectionRing;
  canvas.drawCircle(x, y, radius, resources.paints.getStrokePaint(style.selectionRing));
}
