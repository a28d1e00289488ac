import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Rectangle } from '@/core/labels/geometry';
import type { ScreenPoint } from '@/core/sky/projection';

import type { ChartFigure, LineSegment } from '../chartFigures';
import type { ChartView } from '../chartView';

export interface ChartLayers {
  readonly showLines: boolean;
  readonly showNames: boolean;
}

export interface ChartSceneRequest extends ChartLayers {
  readonly view: ChartView;
  readonly selectedObject: SkyObjectRef | null;
}

export type ChartLabelRole =
  'object' | 'faintStar' | 'deepSky' | 'constellation' | 'highlightedConstellation';

export type MeasureLabel = (text: string, role: ChartLabelRole) => { width: number; height: number };

/** A `LineSegment` in screen coordinates, shortened where it meets a star. */
export interface SceneSegment {
  readonly start: ScreenPoint;
  readonly end: ScreenPoint;
  readonly source: LineSegment;
}

export interface ChartSceneFigure {
  readonly figure: ChartFigure;
  readonly isSelected: boolean;
  /** The segments in view. Never empty. */
  readonly segments: readonly SceneSegment[];
  readonly bounds: Rectangle;
}

export interface ChartRing extends ScreenPoint {
  readonly radius: number;
  readonly kind: 'star' | 'body' | 'deepSky' | 'selection';
  readonly coverage: number;
}

export interface ChartLabel {
  readonly text: string;
  readonly role: ChartLabelRole;
  readonly object: SkyObjectRef;
  readonly bounds: Rectangle;
  readonly coverage: number;
}

/** One frame of the overlay, in points. */
export interface ChartScene {
  readonly view: ChartView;
  readonly figures: readonly ChartSceneFigure[];
  readonly rings: readonly ChartRing[];
  readonly labels: readonly ChartLabel[];
}
