import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { StarTable } from '@/core/catalog/catalog';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '@/core/math/angles';
import { createAxisRotation, rotateVector } from '@/core/math/quaternion';
import { computeCrossProduct } from '@/core/math/vector3';
import { getLongEdgePx, type PhotoPoint, type PhotoSize } from '@/core/photos/photoSize';
import { listFrameStars } from '@/core/solver/frameStars';
import { createIdealLens, type PhotoCamera, type PhotoField } from '@/core/solver/photoCamera';
import type { SeededRandom } from '@scripts/support/seededRandom';

/** A light in a rendered photo. */
export interface PointSource extends PhotoPoint {
  /** Magnitudes above the faintest visible star. */
  readonly brightness: number;
}

export interface StarFieldOptions {
  /** The number of brightest catalog stars in the frame that are bright enough to show. */
  readonly visibleStarCount: number;
  /** The share of them that is left out. */
  readonly missingShare: number;
  /** The number of added lights, such as planets and hot pixels, of any brightness. */
  readonly falseStarCount: number;
}

/** A sensor's colour response changes the order of brightness. */
const MAGNITUDE_DEVIATION = 0.25;
const POSITION_DEVIATION_PX = 0.3;
/** Star counts triple with each magnitude. */
const MAGNITUDES_PER_E_FOLD = 0.9;

/** Returns a camera that shows `field` through a lens with `divisionDistortion`. */
export function createFieldCamera(size: PhotoSize, field: PhotoField, divisionDistortion = 0): PhotoCamera {
  const forward = convertEquatorialToVector(field.center);
  const south = convertEquatorialToVector({ raDeg: field.center.raDeg, decDeg: field.center.decDeg - 90 });
  const down = rotateVector(createAxisRotation(forward, -field.rotationDeg), south);
  const pinholeRadius = Math.tan((field.fovDeg / 2) * RADIANS_PER_DEGREE);
  const edgeRadius = (2 * pinholeRadius) / (1 + Math.sqrt(1 - 4 * divisionDistortion * pinholeRadius ** 2));
  return {
    ...createIdealLens(size, getLongEdgePx(size) / 2 / edgeRadius),
    divisionDistortion,
    j2000ToCamera: [computeCrossProduct(down, forward), down, forward],
  };
}

/** Returns a field with a uniformly distributed centre and rotation. */
export function sampleField(random: SeededRandom, fovDeg: number): PhotoField {
  const center = {
    raDeg: random.sampleUniform(0, 360),
    decDeg: Math.asin(random.sampleUniform(-1, 1)) * DEGREES_PER_RADIAN,
  };
  return { center, fovDeg, rotationDeg: random.sampleUniform(0, 360) };
}

/** Returns uniformly scattered lights whose brightness is distributed like that of stars. */
export function sampleRandomSources(random: SeededRandom, size: PhotoSize, count: number): PointSource[] {
  return Array.from({ length: count }, () => ({
    xPx: random.sampleUniform(0, size.widthPx - 1),
    yPx: random.sampleUniform(0, size.heightPx - 1),
    brightness: -MAGNITUDES_PER_E_FOLD * Math.log(1 - random.sampleUniform(0, 1)),
  }));
}

/** Returns the lights that `camera` sees, with errors of position and brightness. */
export function sampleStarSources(
  random: SeededRandom,
  camera: PhotoCamera,
  stars: StarTable,
  { visibleStarCount, missingShare, falseStarCount }: StarFieldOptions,
): PointSource[] {
  const frameStars = listFrameStars(camera, stars, visibleStarCount);
  const magnitudes = frameStars.map(({ starIndex }) => stars.magnitudes[starIndex]);
  const limitingMagnitude = Math.max(...magnitudes);
  const starSources = frameStars
    .map(({ xPx, yPx }, index) => ({
      xPx: xPx + random.sampleGaussian(POSITION_DEVIATION_PX),
      yPx: yPx + random.sampleGaussian(POSITION_DEVIATION_PX),
      brightness: limitingMagnitude - magnitudes[index] + random.sampleGaussian(MAGNITUDE_DEVIATION),
    }))
    .filter(() => random.sampleUniform(0, 1) >= missingShare);
  const falseSources = sampleRandomSources(random, camera, falseStarCount).map((source) => ({
    ...source,
    brightness: random.sampleUniform(0, limitingMagnitude - magnitudes[0]),
  }));
  return [...starSources, ...falseSources];
}
