import { getObjectName } from '@/core/catalog/description';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { createLabelLayout } from '@/core/labels/labelLayout';

import { type ChartOverlay, findChartObject } from '../chartOverlay';
import { createFigureLabeler } from './figureLabels';
import { listVisibleFigures } from './figures';
import { beginLabelFrame, type LabelFrame } from './labelFrame';
import {
  addObjectLabel,
  type Annotation,
  createRing,
  listAnnotations,
  listVisibleAnnotations,
} from './objectLabels';
import type { ChartScene, ChartSceneFigure, ChartSceneRequest, MeasureLabel } from './types';

export type BuildChartScene = (request: ChartSceneRequest) => ChartScene;

function annotateSelection(overlay: ChartOverlay, selectedObject: SkyObjectRef | null): Annotation | null {
  const chartObject = selectedObject && findChartObject(overlay, selectedObject);
  if (!chartObject) return null;
  const text = getObjectName(overlay.catalog, chartObject.object);
  return {
    chartObject: { ...chartObject, coverage: 1 },
    text,
    role: 'object',
    ringKind: 'selection',
    minDetailLevel: -Infinity,
  };
}

/** Returns a function that builds the frames of one view. Labels keep their positions from one frame to the next. */
export function createChartSceneBuilder(overlay: ChartOverlay, measureLabel: MeasureLabel): BuildChartScene {
  const layout = createLabelLayout();
  const addFigureLabel = createFigureLabeler();
  const allAnnotations = listAnnotations(overlay);

  function listFrameAnnotations(frame: LabelFrame): Annotation[] {
    const annotations = frame.request.showNames ? listVisibleAnnotations(allAnnotations, frame) : [];
    const selection = annotateSelection(overlay, frame.request.selectedObject);
    if (!selection) return annotations;
    return [
      selection,
      ...annotations.filter(({ chartObject }) => chartObject.object !== selection.chartObject.object),
    ];
  }

  /** The priority is the selection, bodies and bright stars, constellations, and then fainter objects. */
  function addLabels(frame: LabelFrame, annotations: Annotation[], figures: ChartSceneFigure[]): void {
    for (const figure of figures) {
      if (figure.isSelected) addFigureLabel(frame, figure, figures);
    }
    for (const annotation of annotations) {
      if (annotation.role === 'object') addObjectLabel(frame, annotation, figures);
    }
    for (const figure of figures) {
      if (frame.request.showNames && !figure.isSelected) addFigureLabel(frame, figure, figures);
    }
    for (const annotation of annotations) {
      if (annotation.role !== 'object') addObjectLabel(frame, annotation, figures);
    }
  }

  return (request) => {
    const { view, showLines } = request;
    const frame = beginLabelFrame(layout, overlay, request, measureLabel);
    const figures = listVisibleFigures(overlay.figures, request);
    const annotations = listFrameAnnotations(frame);
    const rings = annotations.map((annotation) => createRing(annotation, view));
    for (const { x, y, radius, kind } of rings) {
      // A deep-sky object's ring can be large enough to contain other labels.
      if (kind !== 'deepSky') layout.reserveSymbol(x, y, radius);
    }
    addLabels(frame, annotations, figures);
    return {
      view,
      figures: figures.filter(({ isSelected }) => showLines || isSelected),
      rings,
      labels: frame.labels,
    };
  };
}
