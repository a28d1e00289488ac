import { describeBortleClass } from '@/core/places/bortle';

describe('describeBortleClass', () => {
  it.each([
    [1, 'Pristine dark sky'],
    [5, 'Suburban sky'],
    [9, 'Inner-city sky'],
  ])('names class %d "%s"', (bortle, expectedName) => {
    expect(describeBortleClass(bortle).name).toBe(expectedName);
  });

  it.each([0, 10, 4.5, NaN])('throws for class %d', (bortle) => {
    expect(() => describeBortleClass(bortle)).toThrow(RangeError);
  });
});
