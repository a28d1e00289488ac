import { computeDistancePx } from '@/core/photos/photoSize';
import { detectStars } from '@/core/solver/detection/detectStars';
import { type RenderOptions, renderSources } from '@scripts/solver/renderSources';
import { runToCompletion } from '@scripts/solver/runToCompletion';
import type { PointSource } from '@scripts/solver/starField';
import { createSeededRandom } from '@scripts/support/seededRandom';

const SIZE = { widthPx: 500, heightPx: 400 };
const POSITION = { xPx: 211.3, yPx: 187.8 };

function detectSources(sources: PointSource[], options?: RenderOptions) {
  return runToCompletion(detectStars(renderSources(createSeededRandom(1), SIZE, sources, options)));
}

describe('detectStars', () => {
  it('finds nothing in noise on a gradient', () => {
    expect(detectSources([])).toEqual([]);
  });

  it.each([0.7, 1.5, 3, 6])('finds the centre of a star blurred by %d px', (blurPx) => {
    const detections = detectSources([{ ...POSITION, brightness: 1.5 }], { blurPx });

    expect(detections).toHaveLength(1);
    expect(computeDistancePx(detections[0], POSITION)).toBeLessThan(0.3);
  });

  it.each([5, 9, 13, 17, 21, 25, 30])('finds the centre of a saturated disc %d px across', (diameterPx) => {
    const pixels = renderSources(createSeededRandom(1), SIZE, []);
    for (let index = 0; index < SIZE.widthPx * SIZE.heightPx; index++) {
      const point = { xPx: index % SIZE.widthPx, yPx: Math.floor(index / SIZE.widthPx) };
      if (computeDistancePx(point, POSITION) <= diameterPx / 2) {
        pixels.rgba.fill(255, 4 * index, 4 * index + 4);
      }
    }

    const detections = runToCompletion(detectStars(pixels));

    expect(detections).toHaveLength(1);
    expect(computeDistancePx(detections[0], POSITION)).toBeLessThan(0.5);
  });

  it('orders saturated stars by flux', () => {
    const detections = detectSources(
      [4, 7, 5.5].map((brightness, index) => ({ xPx: 100 * (index + 1), yPx: 200, brightness })),
    );

    expect(detections.map(({ xPx }) => Math.round(xPx))).toEqual([200, 300, 100]);
  });

  it('ignores a trail, including its ends', () => {
    const trail = Array.from({ length: 120 }, (_, index) => ({
      xPx: 150 + index,
      yPx: 150 + 0.6 * index,
      brightness: 0.5,
    }));

    expect(detectSources(trail)).toEqual([]);
  });
});
