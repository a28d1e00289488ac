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

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns true if any part of the segment from `start` to `end` is inside `rectangle`. */
export function intersectsSegment(rectangle: Rectangle, start: Point, end: Point): boolean {
  // Separating-axis test on x, y and the segment's normal. All lengths are doubled.
  const { width, height } = rectangle;
  const deltaY = end.y - start.y;
  const offsetY = start.y + end.y - 2 * rectangle.y - height;
  if (Math.abs(offsetY) > height + Math.abs(deltaY)) return false;
  const deltaX = end.x - start.x;
  const offsetX = start.x + end.x - 2 * rectangle.x - width;
  if (Math.abs(offsetX) > width + Math.abs(deltaX)) return false;
  return (
    Math.abs(offsetX * deltaY - offsetY * deltaX) <= width * Math.abs(deltaY) + height * Math.abs(deltaX)
  );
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
  return Math.hypot(a.x - b.x, a.y - b.y);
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
