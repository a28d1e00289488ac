import fc from 'fast-check';

import { detectForeground, isInForeground } from '@/core/charts/foreground';
import type { PhotoPixels, PhotoPoint } from '@/core/photos/photoSize';
import { createSeededRandom } from '@scripts/support/seededRandom';

/** A cell of the mask is 5 px wide. */
const SIZE = { widthPx: 320, heightPx: 240 };
const SKY_BRIGHTNESS = 40;
const STARS = [
  { xPx: 50, yPx: 50 },
  { xPx: 90, yPx: 30 },
  { xPx: 120, yPx: 80 },
];

/** Returns a grey photo with noise of ±3. */
function createPixels(getBrightness: (xPx: number, yPx: number) => number): PhotoPixels {
  const { sampleUniform } = createSeededRandom(1);
  const rgba = new Uint8Array(4 * SIZE.widthPx * SIZE.heightPx);
  for (let index = 0; index < SIZE.widthPx * SIZE.heightPx; index++) {
    const brightness = getBrightness(index % SIZE.widthPx, Math.floor(index / SIZE.widthPx));
    rgba.fill(brightness + sampleUniform(-3, 3), 4 * index, 4 * index + 3);
  }
  return { ...SIZE, rgba };
}

function classifyPoints(pixels: PhotoPixels, points: PhotoPoint[], stars = STARS): string[] {
  const mask = detectForeground(pixels, stars);
  return points.map((point) => (isInForeground(mask, point, SIZE) ? 'foreground' : 'sky'));
}

it.each([
  ['dark', 15],
  ['lit', 120],
])('follows the skyline of a %s hill within two cells', (_, hillBrightness) => {
  const getSkylineYPx = (xPx: number) => 180 + 25 * Math.sin(xPx / 50);
  const pixels = createPixels((xPx, yPx) => (yPx > getSkylineYPx(xPx) ? hillBrightness : SKY_BRIGHTNESS));
  const listSkylinePoints = (offsetPx: number) =>
    Array.from({ length: SIZE.widthPx }, (__, xPx) => ({ xPx, yPx: getSkylineYPx(xPx) + offsetPx }));

  expect(new Set(classifyPoints(pixels, listSkylinePoints(-10)))).toEqual(new Set(['sky']));
  expect(new Set(classifyPoints(pixels, listSkylinePoints(10)))).toEqual(new Set(['foreground']));
});

it.each<[string, (xPx: number, yPx: number) => number]>([
  ['a starless glow toward the horizon', (_, yPx) => 20 + 180 * (yPx / SIZE.heightPx) ** 2],
  ['dark corners', (xPx, yPx) => 90 - Math.hypot(xPx - 160, yPx - 120) ** 2 / 700],
  ['the Moon', (xPx, yPx) => (Math.hypot(xPx - 220, yPx - 120) < 30 ? 250 : SKY_BRIGHTNESS)],
])('finds no foreground in a sparse sky with %s', (_, getBrightness) => {
  expect(detectForeground(createPixels(getBrightness), STARS).rowSpans.flat()).toEqual([]);
});

it('keeps the sky on both sides of a tower', () => {
  const pixels = createPixels((xPx, yPx) => (Math.abs(xPx - 200) < 25 && yPx > 40 ? 10 : SKY_BRIGHTNESS));
  const points = [150, 200, 250].map((xPx) => ({ xPx, yPx: 200 }));

  expect(classifyPoints(pixels, points)).toEqual(['sky', 'foreground', 'sky']);
});

it('never covers a matched star', () => {
  const pixels = createPixels((xPx, yPx) => (yPx < 120 ? SKY_BRIGHTNESS : 110 + 100 * Math.sin(xPx / 3)));
  const anyPoint = fc.record({ xPx: fc.nat(SIZE.widthPx), yPx: fc.nat(SIZE.heightPx) });
  fc.assert(
    fc.property(anyPoint, (star) => {
      expect(classifyPoints(pixels, [star], [...STARS, star])).toEqual(['sky']);
    }),
    { numRuns: 30 },
  );
});
