import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import type { PhotoSize } from '@/core/photos/photoSize';
import type { SeededRandom } from '@scripts/support/seededRandom';

/** Returns smooth noise in (-1, 1) whose largest features are about one unit wide. */
export type SampleNoise = (x: number, y: number) => number;

const LATTICE_SIZE = 256;
const OCTAVE_COUNT = 6;
const TREE_COUNT = 70;
const TREE_TIER_COUNT = 16;

export function createFractalNoise(random: SeededRandom): SampleNoise {
  const lattice = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => random.sampleUniform(-1, 1));

  function sampleRow(x: number, row: number): number {
    const offset = row * LATTICE_SIZE + Math.floor(x);
    return interpolateLinear(
      lattice[offset % lattice.length],
      lattice[(offset + 1) % lattice.length],
      computeSmoothStep(0, 1, x % 1),
    );
  }

  return (x, y) => {
    let sum = 0;
    for (let scale = 1; scale < 2 ** OCTAVE_COUNT; scale *= 2) {
      const row = Math.floor(y * scale);
      const fraction = computeSmoothStep(0, 1, (y * scale) % 1);
      sum +=
        interpolateLinear(sampleRow(x * scale, row), sampleRow(x * scale, row + 1), fraction) / scale / 2;
    }
    return sum;
  };
}

function drawRidge(
  { widthPx, heightPx }: PhotoSize,
  getRidgeY: (x: number) => number,
  color: string,
): string {
  const points = Array.from({ length: widthPx + 1 }, (_, x) => `${x},${getRidgeY(x)}`);
  return `<polygon fill="${color}" points="0,${heightPx} ${points.join(' ')} ${widthPx},${heightPx}"/>`;
}

function drawConifer(
  random: SeededRandom,
  x: number,
  baseY: number,
  heightPx: number,
  color: string,
): string {
  const topY = baseY - heightPx;
  const traceSide = (sign: number) =>
    Array.from({ length: TREE_TIER_COUNT }, (_, tier) => {
      const depthPx = (heightPx * (tier + random.sampleUniform(0.6, 1.2))) / TREE_TIER_COUNT;
      const reachPx = sign * depthPx * random.sampleUniform(0.14, 0.26);
      return [`${x + reachPx},${topY + depthPx}`, `${x + 0.4 * reachPx},${topY + 0.98 * depthPx}`];
    }).flat();
  return `<polygon fill="${color}" points="${x},${topY} ${[...traceSide(1), ...traceSide(-1).reverse()].join(' ')}"/>`;
}

/** Returns an SVG of two ridges and a treeline, transparent above about `horizonY`. */
export function drawGround(random: SeededRandom, size: PhotoSize, horizonY: number): string {
  const sampleNoise = createFractalNoise(random);
  const getFarRidgeY = (x: number) => horizonY - 25 + 85 * sampleNoise(x / 330, 0.5);
  const getNearRidgeY = (x: number) => horizonY + 55 + 45 * sampleNoise(x / 520, 7.5);
  const nearColor = '#030509';
  const trees = Array.from({ length: TREE_COUNT }, () => {
    // Trees are denser and taller toward the sides, which frames the sky.
    const side = Math.sin(random.sampleUniform(-Math.PI / 2, Math.PI / 2));
    const x = (size.widthPx * (1 + side)) / 2;
    const heightPx = random.sampleUniform(0.45, 1) * (70 + 230 * side ** 6);
    return drawConifer(random, x, getNearRidgeY(x) + 12, heightPx, nearColor);
  });
  const ridges = [drawRidge(size, getFarRidgeY, '#0d1220'), drawRidge(size, getNearRidgeY, nearColor)];
  return `<svg width="${size.widthPx}" height="${size.heightPx}">${[...ridges, ...trees].join('')}</svg>`;
}
