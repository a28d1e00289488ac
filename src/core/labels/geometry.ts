import { clampValue } from '@/core/math/scalars';

/** An axis-aligned rectangle whose `x` and `y` are its top-left corner. */
export interface Rectangle {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

export function createCenteredRectangle({ x, y }: Point, halfWidth: number, halfHeight: number): Rectangle {
  return { x: x - halfWidth, y: y - halfHeight, width: 2 * halfWidth, height: 2 * halfHeight };
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns true if any part of the segment from `start` to `end` is inside `rectangle`. */
export function intersectsSegment(rectangle: Rectangle, start: Point, end: Point): boolean {
  // A separating-axis test on y, x and the segment's normal.
  const { x: left, y: top, width, height } = rectangle;
  const { x: startX, y: startY } = start;
  const { x: endX, y: endY } = end;
  if ((startY < top && endY < top) || (startY > top + height && endY > top + height)) return false;
  if ((startX < left && endX < left) || (startX > left + width && endX > left + width)) return false;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const normalOffset = (startX - left - width / 2) * deltaY - (startY - top - height / 2) * deltaX;
  return 2 * Math.abs(normalOffset) <= width * Math.abs(deltaY) + height * Math.abs(deltaX);
}

export function intersectsRectangle(a: Rectangle, b: Rectangle): boolean {
  return a.y < b.y + b.height && b.y < a.y + a.height && a.x < b.x + b.width && b.x < a.x + a.width;
}

/** Returns the smallest rectangle that contains `points`, which must not be empty. */
export function computeBoundingBox(points: readonly Point[]): Rectangle {
  let { x: left, y: top } = points[0];
  let { x: right, y: bottom } = points[0];
  for (let index = 1; index < points.length; index++) {
    const { x, y } = points[index];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function computeDistance(a: Point, b: Point): number {
  const deltaX = a.x - b.x;
  const deltaY = a.y - b.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns `start` for a `fraction` of 0 and `end` for a `fraction` of 1. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the distance from `point` to the nearest point of the segment, whose ends must differ. */
export function computeSegmentDistance(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampValue(projection / (deltaX * deltaX + deltaY * deltaY), 0, 1);
  return computeDistance(point, interpolatePoints(start, end, fraction));
}
