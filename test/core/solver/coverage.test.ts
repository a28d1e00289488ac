import type { PhotoPoint } from '@/core/photos/photoSize';
import { computeCoverageGrid, sampleCoverage } from '@/core/solver/coverage';
import { sampleRandomSources } from '@scripts/solver/starField';
import { createSeededRandom } from '@scripts/support/seededRandom';

const SIZE = { widthPx: 1600, heightPx: 1200 };
const FRAME_STARS = sampleRandomSources(createSeededRandom(1), SIZE, 200);

function computeGrid(isMatched: (star: PhotoPoint, rank: number) => boolean) {
  const matchedRanks = [...FRAME_STARS.keys()].filter((rank) => isMatched(FRAME_STARS[rank], rank));
  return computeCoverageGrid(SIZE, FRAME_STARS, matchedRanks);
}

describe('computeCoverageGrid', () => {
  it('covers the sky and not the ground', () => {
    const grid = computeGrid(({ yPx }) => yPx < 700);

    expect([500, 1000].map((yPx) => sampleCoverage(grid, { xPx: 800, yPx }, SIZE))).toEqual([1, 0]);
  });

  it('covers the whole of a city sky that shows only its nine brightest stars', () => {
    expect(Math.min(...computeGrid((_, rank) => rank < 9).values)).toBe(1);
  });
});

describe('sampleCoverage', () => {
  const grid = { columnCount: 2, rowCount: 2, values: [1, 0, 0, 0] };

  it('interpolates between cell centres', () => {
    expect(sampleCoverage(grid, { xPx: 799.5, yPx: 599.5 }, SIZE)).toBe(0.25);
  });

  it('extends the edge cells beyond the photo', () => {
    expect(sampleCoverage(grid, { xPx: -500, yPx: -500 }, SIZE)).toBe(1);
  });
});
