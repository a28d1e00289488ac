import { excludeForeground } from '@/core/charts/foreground';
import { createSeededRandom } from '@scripts/support/seededRandom';

const SIZE = { widthPx: 300, heightPx: 100 };
const FULL_COVERAGE = { columnCount: 3, rowCount: 1, values: [1, 1, 1] };
const LEFT_STAR = { xPx: 50, yPx: 50 };

/** Returns a photo whose left and middle thirds are a noisy sky, and whose right third is strongly textured. */
function createPixels() {
  const { sampleUniform } = createSeededRandom(1);
  const rgba = new Uint8Array(4 * SIZE.widthPx * SIZE.heightPx);
  for (let index = 0; index < SIZE.widthPx * SIZE.heightPx; index++) {
    rgba.fill(sampleUniform(40, index % SIZE.widthPx < 200 ? 46 : 160), 4 * index, 4 * index + 3);
  }
  return { ...SIZE, rgba };
}

it.each([
  ['fades a textured cell beside a sparse sky', [LEFT_STAR], [1, 1, 0]],
  ['keeps a textured cell that has a matched star', [LEFT_STAR, { xPx: 299.9, yPx: -0.4 }], [1, 1, 1]],
  ['keeps the texture of a rich sky, which may be the Milky Way', Array(51).fill(LEFT_STAR), [1, 1, 1]],
])('%s', (_, matchedStars, expectedValues) => {
  expect(excludeForeground(FULL_COVERAGE, createPixels(), matchedStars).values).toEqual(expectedValues);
});
