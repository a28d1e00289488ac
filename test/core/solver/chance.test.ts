import { computeLog10Chance } from '@/core/solver/fitting/chance';
import { sampleRandomSources } from '@scripts/solver/starField';
import { createSeededRandom } from '@scripts/support/seededRandom';

const SIZE = { widthPx: 1600, heightPx: 1200 };
const FREE_MATCH_COUNT = 3;

function samplePoints(seed: number, count: number, size = SIZE) {
  return sampleRandomSources(createSeededRandom(seed), size, count);
}

describe('computeLog10Chance', () => {
  it('rules out chance for eight coincident stars', () => {
    expect(computeLog10Chance(SIZE, samplePoints(1, 8), samplePoints(1, 8), FREE_MATCH_COUNT)).toBeLessThan(
      -20,
    );
  });

  it('gives no credit for the matches that the camera was fitted to', () => {
    const detections = [...samplePoints(1, FREE_MATCH_COUNT), ...samplePoints(2, 5)];

    expect(computeLog10Chance(SIZE, samplePoints(1, 8), detections, FREE_MATCH_COUNT)).toBe(0);
  });

  it('gives no credit for a star cluster that lands on an unrelated cluster of lights', () => {
    const clusterSize = { widthPx: 60, heightPx: 60 };

    expect(
      computeLog10Chance(
        SIZE,
        samplePoints(1, 20, clusterSize),
        samplePoints(2, 100, clusterSize),
        FREE_MATCH_COUNT,
      ),
    ).toBe(0);
  });
});
