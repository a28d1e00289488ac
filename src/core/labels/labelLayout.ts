import type { Rectangle } from './geometry';

/** A label's direction from its anchor. Each component is -1, 0 or 1, with y down. */
export interface LabelSide {
  readonly x: number;
  readonly y: number;
}

export const LABEL_SIDES = {
  center: { x: 0, y: 0 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  aboveRight: { x: 1, y: -1 },
  aboveLeft: { x: -1, y: -1 },
  belowRight: { x: 1, y: 1 },
  belowLeft: { x: -1, y: 1 },
} as const satisfies Record<string, LabelSide>;

/** The sides for the name of a point symbol, in order of preference. */
export const POINT_LABEL_SIDES: readonly LabelSide[] = [
  LABEL_SIDES.aboveRight,
  LABEL_SIDES.belowRight,
  LABEL_SIDES.aboveLeft,
  LABEL_SIDES.belowLeft,
  LABEL_SIDES.right,
  LABEL_SIDES.left,
  LABEL_SIDES.above,
  LABEL_SIDES.below,
];

export interface LabelRequest {
  /** Identifies the label from one frame to the next. */
  readonly key: string;
  readonly anchorX: number;
  readonly anchorY: number;
  /** The distance from the anchor to the nearest point of the label. */
  readonly offset: number;
  readonly width: number;
  readonly height: number;
  /** The permitted sides, in order of preference. */
  readonly sides: readonly LabelSide[];
  /** A further condition on a new position. It is not applied to the position of the previous frame. */
  readonly acceptsBounds?: (bounds: Rectangle) => boolean;
}

/**
 * A greedy label layout with hysteresis: a label keeps its side for as long as it fits, and needs a wider
 * margin to appear than to stay, so small movements change nothing. Keep one instance per view.
 */
export interface LabelLayout {
  /** Starts a frame in which labels stay inside `area` and outside every one of `excludedAreas`. */
  beginFrame(area: Rectangle, excludedAreas: readonly Rectangle[]): void;
  /** Keeps the labels that are placed afterwards off a symbol, except those anchored at its centre. */
  reserveSymbol(x: number, y: number, radius: number): void;
  /** Returns the label's bounds, or null if no side is free. Call it in order of descending priority. */
  placeLabel(request: LabelRequest): Rectangle | null;
  /** Returns true if the previous frame placed the label. */
  wasPlaced(key: string): boolean;
}

interface Margins {
  /** The minimum distance to the edge of the area and to the excluded areas. */
  readonly edge: number;
  readonly label: number;
  readonly symbol: number;
}

const RETAINED_MARGINS: Margins = { edge: 2, label: 1, symbol: 0 };
const ENTRY_MARGINS: Margins = { edge: 10, label: 5, symbol: 1.5 };

function computeBounds(
  { anchorX, anchorY, offset, width, height }: LabelRequest,
  side: LabelSide,
): Rectangle {
  const axisOffset = side.x !== 0 && side.y !== 0 ? offset * Math.SQRT1_2 : offset;
  return {
    x: anchorX + side.x * (axisOffset + width / 2) - width / 2,
    y: anchorY + side.y * (axisOffset + height / 2) - height / 2,
    width,
    height,
  };
}

function isInsideArea({ x, y, width, height }: Rectangle, area: Rectangle, margin: number): boolean {
  return (
    x - margin >= area.x &&
    y - margin >= area.y &&
    x + width + margin <= area.x + area.width &&
    y + height + margin <= area.y + area.height
  );
}

function overlapsRectangle(bounds: Rectangle, rectangles: readonly Rectangle[], margin: number): boolean {
  const left = bounds.x - margin;
  const top = bounds.y - margin;
  const right = bounds.x + bounds.width + margin;
  const bottom = bounds.y + bounds.height + margin;
  for (let index = rectangles.length - 1; index >= 0; index--) {
    const other = rectangles[index];
    if (other.y < bottom && other.y + other.height > top && other.x < right && other.x + other.width > left) {
      return true;
    }
  }
  return false;
}

interface Circle {
  readonly x: number;
  readonly y: number;
  readonly radius: number;
}

function overlapsSymbol(
  bounds: Rectangle,
  request: LabelRequest,
  symbols: readonly Circle[],
  margin: number,
): boolean {
  const top = bounds.y - margin;
  const bottom = bounds.y + bounds.height + margin;
  for (let index = symbols.length - 1; index >= 0; index--) {
    const { x, y, radius } = symbols[index];
    if (y - radius >= bottom || y + radius <= top) continue;
    if (x - radius >= bounds.x + bounds.width + margin || x + radius <= bounds.x - margin) continue;
    if (x !== request.anchorX || y !== request.anchorY) return true;
  }
  return false;
}

export function createLabelLayout(): LabelLayout {
  let frameArea: Rectangle = { x: 0, y: 0, width: 0, height: 0 };
  let frameExcludedAreas: readonly Rectangle[] = [];
  let labelBounds: Rectangle[] = [];
  let symbols: Circle[] = [];
  let previousSides = new Map<string, LabelSide>();
  let currentSides = new Map<string, LabelSide>();

  function isFree(bounds: Rectangle, request: LabelRequest, margins: Margins): boolean {
    return (
      isInsideArea(bounds, frameArea, margins.edge) &&
      !overlapsRectangle(bounds, frameExcludedAreas, margins.edge) &&
      !overlapsRectangle(bounds, labelBounds, margins.label) &&
      !overlapsSymbol(bounds, request, symbols, margins.symbol)
    );
  }

  function commitLabel(key: string, side: LabelSide, bounds: Rectangle): Rectangle {
    currentSides.set(key, side);
    labelBounds.push(bounds);
    return bounds;
  }

  return {
    beginFrame(area, excludedAreas) {
      frameArea = area;
      frameExcludedAreas = excludedAreas;
      labelBounds = [];
      symbols = [];
      previousSides = currentSides;
      currentSides = new Map();
    },

    reserveSymbol(x, y, radius) {
      symbols.push({ x, y, radius });
    },

    placeLabel(request) {
      const { key, sides, acceptsBounds } = request;
      const previousSide = previousSides.get(key);
      if (previousSide) {
        const bounds = computeBounds(request, previousSide);
        if (isFree(bounds, request, RETAINED_MARGINS)) return commitLabel(key, previousSide, bounds);
      }
      for (const side of sides) {
        const bounds = computeBounds(request, side);
        if (isFree(bounds, request, ENTRY_MARGINS) && (acceptsBounds?.(bounds) ?? true)) {
          return commitLabel(key, side, bounds);
        }
      }
      return null;
    },

    wasPlaced: (key) => previousSides.has(key),
  };
}
