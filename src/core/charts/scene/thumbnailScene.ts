import type { Catalog } from '@/core/catalog/catalog';
import { clampValue } from '@/core/math/scalars';
import type { Viewport } from '@/core/sky/projection';

import { type ChartFigure, computeFigureExtent, projectChartFigures } from '../chartFigures';
import type { ChartFit } from '../chartProjection';
import { listTitleConstellations } from '../chartTitle';
import { centerView, type ChartView, createCoverView } from '../chartView';
import { listVisibleFigures } from './figures';
import type { ChartScene } from './types';

/** The share of the thumbnail that the figures span, unless that needs more than `MAX_MAGNIFICATION`. */
const FIGURE_FILL_FRACTION = 0.8;
const MAX_MAGNIFICATION = 2.5;

function frameFigures(coverView: ChartView, figures: readonly ChartFigure[]): ChartView {
  if (figures.length === 0) return coverView;
  const { center, width, height } = computeFigureExtent(figures);
  const { viewport, scale: minScale } = coverView;
  const fittingScale = FIGURE_FILL_FRACTION * Math.min(viewport.width / width, viewport.height / height);
  const scale = clampValue(fittingScale, minScale, MAX_MAGNIFICATION * minScale);
  return centerView({ ...coverView, scale }, center);
}

/** Returns a crop around the constellations of the chart's title, with only their lines. */
export function createThumbnailScene(catalog: Catalog, fit: ChartFit, viewport: Viewport): ChartScene {
  const allFigures = projectChartFigures(catalog, fit);
  const titleConstellations = listTitleConstellations(catalog, fit, allFigures);
  const figures = allFigures.filter(({ constellation }) => titleConstellations.includes(constellation));
  const view = frameFigures(createCoverView(viewport, fit.camera), figures);
  return {
    view,
    figures: listVisibleFigures(figures, { view, selectedObject: null }, 0),
    rings: [],
    labels: [],
  };
}
