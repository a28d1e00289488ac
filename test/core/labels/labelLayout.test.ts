import {
  createLabelLayout,
  LABEL_SIDES,
  type LabelLayout,
  type LabelRequest,
} from '@/core/labels/labelLayout';

const AREA = { x: 0, y: 0, width: 300, height: 200 };
const REQUEST: LabelRequest = {
  key: 'first',
  anchorX: 150,
  anchorY: 100,
  offset: 5,
  width: 50,
  height: 10,
  sides: [LABEL_SIDES.right, LABEL_SIDES.left],
};
const RIGHT_BOUNDS = { x: 155, y: 95, width: 50, height: 10 };
const LEFT_BOUNDS = { ...RIGHT_BOUNDS, x: 95 };

let layout: LabelLayout;

beforeEach(() => {
  layout = createLabelLayout();
  layout.beginFrame(AREA, []);
});

it('uses the sides in order and returns null when none is free', () => {
  const results = ['first', 'second', 'third'].map((key) => layout.placeLabel({ ...REQUEST, key }));

  expect(results).toEqual([RIGHT_BOUNDS, LEFT_BOUNDS, null]);
});

it('avoids an excluded area', () => {
  layout.beginFrame(AREA, [{ x: 200, y: 0, width: 100, height: 200 }]);

  expect(layout.placeLabel(REQUEST)).toEqual(LEFT_BOUNDS);
});

it("avoids another object's symbol", () => {
  layout.reserveSymbol(180, 100, 3);

  expect(layout.placeLabel(REQUEST)).toEqual(LEFT_BOUNDS);
});

it('ignores the symbol at its own anchor', () => {
  layout.reserveSymbol(150, 100, 5);

  expect(layout.placeLabel(REQUEST)).toEqual(RIGHT_BOUNDS);
});

it('skips a side that acceptsBounds rejects', () => {
  expect(layout.placeLabel({ ...REQUEST, acceptsBounds: ({ x }) => x < 150 })).toEqual(LEFT_BOUNDS);
});

it('keeps its side after the preferred side becomes free', () => {
  layout.reserveSymbol(180, 100, 3);
  layout.placeLabel(REQUEST);
  layout.beginFrame(AREA, []);

  expect(layout.placeLabel(REQUEST)).toEqual(LEFT_BOUNDS);
});

it('retains a label closer to the edge than it admits a new one', () => {
  const requestAtEdge = { ...REQUEST, anchorX: 240, sides: [LABEL_SIDES.right] };
  layout.placeLabel(REQUEST);
  layout.beginFrame(AREA, []);

  expect(layout.placeLabel({ ...requestAtEdge, key: 'second' })).toBeNull();
  expect(layout.placeLabel(requestAtEdge)).not.toBeNull();
});
