import type { Catalog } from '@/core/catalog/catalog';

import { projectBodies } from './bodies';
import { projectDeepSkyObjects } from './deepSky';
import { createFigureLabeler } from './figureLabels';
import { createFigureGeometries, listHighlightedIds, type ProjectedFigure, projectFigures } from './figures';
import { createFrameContext, type FrameContext } from './frameContext';
import { addCompassLabels, addDegreeLabels } from './horizonLabels';
import { createLabelCollectorFactory, type LabelCollector } from './labelCollector';
import {
  addBodyLabels,
  addDeepSkyLabels,
  addPinnedLabels,
  addStarLabels,
  reserveBodySymbols,
} from './objectLabels';
import { projectStarHop } from './starHop';
import { createStarProjector } from './stars';
import { computeRing, findSymbol, type SceneSymbols } from './symbols';
import type { LabelMetrics, SceneRequest, SkyScene } from './types';

/** Culls, projects and labels the sky. It keeps buffers and label positions between frames: use one per view. */
export interface SceneBuilder {
  /** Throws a `RangeError` if `request` refers to an object that is not in the catalog. */
  buildScene(request: SceneRequest, labelMetrics: LabelMetrics): SkyScene;
}

export function createSceneBuilder(catalog: Catalog): SceneBuilder {
  const figureGeometries = createFigureGeometries(catalog);
  const projectStars = createStarProjector(catalog.stars);
  const createLabelCollector = createLabelCollectorFactory();
  const addFigureLabels = createFigureLabeler();

  function collectLabels(
    context: FrameContext,
    symbols: SceneSymbols,
    figures: readonly ProjectedFigure[],
    metrics: LabelMetrics,
  ): LabelCollector {
    const collector = createLabelCollector(context, metrics, figures);
    const { showLabels, isDecorative } = context.request;
    if (isDecorative) return collector;

    reserveBodySymbols(collector, symbols);
    addPinnedLabels(context, collector, symbols);
    addCompassLabels(context, collector);
    if (showLabels) addBodyLabels(collector, symbols);
    addFigureLabels(
      context,
      collector,
      figures.filter((figure) => figure.isHighlighted),
    );
    if (showLabels) {
      addStarLabels(collector, symbols);
      addFigureLabels(
        context,
        collector,
        figures.filter((figure) => !figure.isHighlighted),
      );
      addDeepSkyLabels(collector, symbols);
    }
    if (metrics.hasDegreeMarks) addDegreeLabels(context, collector);
    return collector;
  }

  function buildScene(request: SceneRequest, labelMetrics: LabelMetrics): SkyScene {
    const { state, selectedObject = null, targetObject } = request;
    const context = createFrameContext(catalog, request);
    const stars = projectStars(context);
    const bodies = projectBodies(context);
    const deepSkySymbols = projectDeepSkyObjects(context);
    const symbols = { catalog, stars, bodies, deepSkySymbols };
    const highlightedIds = listHighlightedIds(context);
    const figures = projectFigures(context, figureGeometries, highlightedIds);
    const collector = collectLabels(context, symbols, figures, labelMetrics);
    const selectedSymbol = selectedObject && findSymbol(symbols, selectedObject);
    return {
      ...symbols,
      state,
      projection: context.projection,
      figures,
      hasHighlightedFigure: highlightedIds.length > 0,
      starHop: projectStarHop(context, symbols),
      labels: collector.labels,
      selectedObject,
      selectionRing: selectedSymbol && computeRing(selectedSymbol),
      targetSymbol: targetObject ? findSymbol(symbols, targetObject) : null,
      isAnimating: collector.isAnimating(),
    };
  }

  return { buildScene };
}
