import { fillViewport, type LayerContext } from './layerContext';

export function drawGrid(context: LayerContext): void {
  const { style, resources } = context;
  if (!style.grid) return;
  fillViewport(context, resources.programs.grid, { gridColor: resources.paints.getColor(style.grid) });
}
