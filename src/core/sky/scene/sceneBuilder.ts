import type { Catalog } from '@/core/catalog/catalog';

import { projectBodies } from './bodies';
import { createDeepSkyProjector } from './deepSky';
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
  computeMaxReservedMagnitude,
  type LabelledSymbols,
  reserveBodySymbols,
} from './objectLabels';
import { projectStarHop } from './starHop';
import { createStarProjector } from './stars';
import { computeSelectionRing, findSymbol } from './symbols';
import type { LabelMetrics, SceneRequest, SkyScene } from './types';

/** Culls, projects and labels the sky. It keeps its stars and label positions between frames: use one per view. */
interface SceneBuilder {
  /** Throws a `RangeError` if `request` refers to an object that is not in the catalog. */
  buildScene(request: SceneRequest, labelMetrics: LabelMetrics): SkyScene;
}

export function createSceneBuilder(catalog: Catalog): SceneBuilder {
  const figureGeometries = createFigureGeometries(catalog);
  const projectStars = createStarProjector(catalog.stars);
  const projectDeepSkyObjects = createDeepSkyProjector(catalog.deepSkyObjects);
  const createLabelCollector = createLabelCollectorFactory();
  const addFigureLabels = createFigureLabeler();

  function addLabels(
    context: FrameContext,
    symbols: LabelledSymbols,
    figures: readonly ProjectedFigure[],
    collector: LabelCollector,
    metrics: LabelMetrics,
  ): void {
    const { showLabels, isDecorative } = context.request;
    if (isDecorative) return;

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
  }

  function buildScene(request: SceneRequest, labelMetrics: LabelMetrics): SkyScene {
    const { state, selectedObject = null, targetObject } = request;
    const context = createFrameContext(catalog, request);
    const { stars, pinnedStars, listBrightStars } = projectStars(context);
    const bodies = projectBodies(context);
    const deepSkySymbols = projectDeepSkyObjects(context);
    const symbols = { catalog, stars: pinnedStars, bodies, deepSkySymbols };
    const highlightedIds = listHighlightedIds(context);
    const figures = projectFigures(context, figureGeometries, highlightedIds);
    const starHop = projectStarHop(context, symbols);
    const starHopLines = { linePoints: starHop.currentPoints, bounds: { x: 0, y: 0, ...request.viewport } };
    const collector = createLabelCollector(context, labelMetrics, [...figures, starHopLines]);
    const brightStars = listBrightStars(computeMaxReservedMagnitude(collector));
    addLabels(context, { ...symbols, brightStars }, figures, collector, labelMetrics);
    const selectedSymbol = selectedObject && findSymbol(symbols, selectedObject);
    return {
      catalog,
      stars,
      bodies,
      deepSkySymbols,
      state,
      projection: context.projection,
      figures,
      hasHighlightedFigure: highlightedIds.length > 0,
      starHop,
      labels: collector.labels,
      selectedObject,
      selectionRing: selectedSymbol && computeSelectionRing(selectedSymbol),
      targetSymbol: targetObject ? findSymbol(symbols, targetObject) : null,
      isAnimating: collector.isAnimating(),
    };
  }

  return { buildScene };
}
