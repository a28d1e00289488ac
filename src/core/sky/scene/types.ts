import type { BodyId } from '@/core/astronomy/bodies';
import type { Catalog, Constellation, DeepSkyObject } from '@/core/catalog/catalog';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Rectangle } from '@/core/labels/geometry';

import type { SkyCamera } from '../camera';
import type { ScreenPoint, SkyProjection, Viewport } from '../projection';
import type { SkyState } from '../skyState';

export type LabelRole =
  | 'object'
  | 'deepSky'
  | 'constellation'
  | 'highlightedConstellation'
  | 'cardinal'
  | 'intercardinal'
  | 'degreeMark';

/** What the label layout needs from the visual style. */
export interface LabelMetrics {
  measureLabel(text: string, role: LabelRole): { readonly width: number; readonly height: number };
  /** Shifts the zoom at which labels appear: at -1, each needs twice the magnification. */
  readonly detailOffset: number;
  readonly hasDegreeMarks: boolean;
}

export interface StarHopPath {
  readonly legs: readonly { readonly from: SkyObjectRef; readonly to: SkyObjectRef }[];
  /** Earlier legs are drawn as completed, and later legs are not drawn. */
  readonly currentLegIndex: number;
}

export interface SceneRequest {
  readonly state: SkyState;
  readonly camera: SkyCamera;
  readonly viewport: Viewport;
  readonly limitMagnitude: number;
  /** Constellation lines and names. A highlighted constellation is drawn in any case. */
  readonly showLines: boolean;
  /** The names of objects and constellations. The compass points are drawn in any case. */
  readonly showLabels: boolean;
  /** Omits all text and the deep-sky objects other than a target, as suits a backdrop or a thumbnail. */
  readonly isDecorative?: boolean;
  /** Always drawn, ringed and labelled. A star also highlights its constellation. */
  readonly selectedObject?: SkyObjectRef | null;
  /** Always drawn and labelled. */
  readonly targetObject?: SkyObjectRef | null;
  /** Keeps labels outside the ring that marks the target: see `computeAimRing`. */
  readonly hasAimRing?: boolean;
  /** The ends of its drawn legs are always drawn and labelled. */
  readonly starHopPath?: StarHopPath | null;
  /** Areas that labels avoid, such as those of controls. */
  readonly excludedAreas?: readonly Rectangle[];
  /** A monotonic clock, by which new labels fade in. Without it they appear at once. */
  readonly animationTimeMs?: number;
}

export interface ScreenCircle extends ScreenPoint {
  readonly radius: number;
}

export interface SceneStar extends ScreenCircle {
  readonly starIndex: number;
  readonly hipId: number;
  readonly magnitude: number;
}

/** The Earth's shadow relative to the Moon's centre, in Moon radii and screen axes. */
export interface DiscShadow extends ScreenPoint {
  readonly umbraRadius: number;
  readonly penumbraRadius: number;
}

/** The enlarged disc of the Sun, the Moon or a planet. Angles run clockwise from the screen's x axis. */
export interface BodyDisc extends ScreenCircle {
  readonly bodyId: BodyId;
  readonly northAngleRad: number;
  readonly sunAngleRad: number;
  /** 0 for a fully lit disc and π for an unlit one. */
  readonly phaseAngleRad: number;
  /** Null except for the Moon during a lunar eclipse. */
  readonly earthShadow: DiscShadow | null;
}

/** A deep-sky object whose glyph has `radius`. The semi-axes are its true size in points. */
export interface DeepSkySymbol extends ScreenCircle {
  readonly object: DeepSkyObject;
  readonly semiMajorAxis: number;
  /** The direction of the major axis, clockwise from the screen's x axis. */
  readonly angleRad: number;
}

export interface SceneFigure {
  readonly constellation: Constellation;
  readonly isHighlighted: boolean;
  /** The start and end of each line in view. */
  readonly linePoints: readonly ScreenPoint[];
}

export interface SceneLabel {
  readonly text: string;
  readonly role: LabelRole;
  /** Null for a compass point or a degree mark. */
  readonly object: SkyObjectRef | null;
  readonly bounds: Rectangle;
  /** Always false without an `object`. */
  readonly isBelowHorizon: boolean;
  /** Under 1 only while the label fades in. */
  readonly opacity: number;
}

/** The start and end of each stroke of a star-hop path. */
export interface StarHopStrokes {
  readonly completedPoints: ScreenPoint[];
  readonly currentPoints: ScreenPoint[];
}

/** One frame, in points. It is valid until its builder builds the next, which reuses the objects of `stars`. */
export interface SkyScene {
  readonly catalog: Catalog;
  readonly state: SkyState;
  readonly projection: SkyProjection;
  /** In no particular order. */
  readonly stars: readonly SceneStar[];
  /** Farthest first. */
  readonly bodies: readonly BodyDisc[];
  readonly deepSkySymbols: readonly DeepSkySymbol[];
  readonly figures: readonly SceneFigure[];
  readonly hasHighlightedFigure: boolean;
  readonly starHop: StarHopStrokes;
  readonly labels: readonly SceneLabel[];
  readonly selectedObject: SkyObjectRef | null;
  /** The ring around the selected object. Null for a constellation or an object out of view. */
  readonly selectionRing: ScreenCircle | null;
  /** The target's symbol. Null for a constellation or an object out of view. */
  readonly targetSymbol: ScreenCircle | null;
  /** True while a label fades in, which needs a further frame although no input changes. */
  readonly isAnimating: boolean;
}
