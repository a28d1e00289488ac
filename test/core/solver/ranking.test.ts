import fc from 'fast-check';

import { selectSmallest, sortByScore } from '@/core/solver/ranking';

describe('selectSmallest', () => {
  it('returns the start of a stable sort', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -9, max: 9 })),
        fc.integer({ min: 1, max: 12 }),
        (scores, count) => {
          const sortedIndices = sortByScore([...scores.keys()], (index) => scores[index]);

          expect(selectSmallest(scores, count)).toEqual(sortedIndices.slice(0, count));
        },
      ),
    );
  });
});
