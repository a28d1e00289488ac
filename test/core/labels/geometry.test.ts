import { computeBoundingBox, computeSegmentDistance, intersectsSegment } from '@/core/labels/geometry';

const RECTANGLE = { x: 10, y: 10, width: 20, height: 10 };

it.each([
  ['passes through', { x: 0, y: 0 }, { x: 40, y: 30 }, true],
  ['lies inside', { x: 12, y: 12 }, { x: 14, y: 14 }, true],
  ['ends before', { x: 0, y: 15 }, { x: 9, y: 15 }, false],
  ['passes a corner of', { x: 0, y: 19 }, { x: 19, y: 0 }, false],
])('classifies a segment that %s the rectangle', (_, start, end, expected) => {
  expect(intersectsSegment(RECTANGLE, start, end)).toBe(expected);
});

it.each([
  ['beside the segment', { x: 5, y: 3 }, 3],
  ['beyond its end', { x: 13, y: 4 }, 5],
])('measures the distance from a point %s', (_, point, expected) => {
  expect(computeSegmentDistance(point, { x: 0, y: 0 }, { x: 10, y: 0 })).toBe(expected);
});

it('bounds a list of points', () => {
  expect(
    computeBoundingBox([
      { x: 20, y: 20 },
      { x: 10, y: 15 },
      { x: 30, y: 10 },
    ]),
  ).toEqual(RECTANGLE);
});
