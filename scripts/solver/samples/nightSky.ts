import sharp from 'sharp';

import { convertVectorToEquatorial } from '@/core/astronomy/coordinates';
import { computeSmoothStep, interpolateLinear } from '@/core/math/scalars';
import { computeDotProduct, type Vector3 } from '@/core/math/vector3';
import { type PhotoCamera, projectJ2000ToPhoto, unprojectPhotoToJ2000 } from '@/core/solver/photoCamera';
import { readAssetFile } from '@scripts/support/assetFiles';
import type { SeededRandom } from '@scripts/support/seededRandom';

import { addGaussianSpot, createPlane, type Plane } from '../renderSources';
import { createFractalNoise } from './scenery';

export interface SkyLight {
  readonly directionJ2000: Vector3;
  readonly magnitude: number;
  /** B−V. */
  readonly colorIndex: number;
}

export interface NightScene {
  readonly camera: PhotoCamera;
  readonly zenithJ2000: Vector3;
  readonly lights: readonly SkyLight[];
  readonly isOvercast: boolean;
}

const ZENITH_RGB = [7, 12, 28];
const HORIZON_RGB = [34, 52, 84];
const TOWN_GLOW_RGB = [105, 58, 14];
const MILKY_WAY_RGB = [190, 178, 200];
const HIGH_CLOUD_RGB = [40, 43, 56];
const LOW_CLOUD_RGB = [104, 82, 72];
/** How each channel's share of a star's light changes per unit of colour index. */
const TINT_SLOPES = [0.3, 0, -0.42];
const WHITE_COLOR_INDEX = 0.6;
/** A star's core, bloom and halo. Peaks are those of magnitude 0, and `exponent` compresses their range. */
const STAR_PROFILE = [
  { blurPx: 0.85, peakLevel: 6000, exponent: 0.8 },
  { blurPx: 2.2, peakLevel: 330, exponent: 0.8 },
  { blurPx: 7, peakLevel: 26, exponent: 0.6 },
];
const EXTINCTION_MAGNITUDES_PER_AIRMASS = 0.14;
const NOISE_DEVIATION = 1.6;
/** Large enough that the nearest texel needs no interpolation. */
const TEXTURE_WIDTH = 7200;
const TEXTURE_HEIGHT = TEXTURE_WIDTH / 2;

/** The texture is equirectangular with RA 90° at its left edge, and stores the square root of the brightness. */
function getTexelOffset(directionJ2000: Vector3): number {
  const { raDeg, decDeg } = convertVectorToEquatorial(directionJ2000);
  const column = Math.floor(((450 - raDeg) / 360) * TEXTURE_WIDTH) % TEXTURE_WIDTH;
  return 3 * (Math.floor(((90 - decDeg) / 180) * TEXTURE_HEIGHT) * TEXTURE_WIDTH + column);
}

function renderLights({ camera, zenithJ2000, lights }: NightScene, tintSlope: number): Plane {
  const plane = createPlane(camera);
  for (const { directionJ2000, magnitude, colorIndex } of lights) {
    const point = projectJ2000ToPhoto(camera, directionJ2000);
    const sinAltitude = computeDotProduct(directionJ2000, zenithJ2000);
    if (!point || sinAltitude <= 0) continue;
    const flux = 10 ** (-0.4 * (magnitude + EXTINCTION_MAGNITUDES_PER_AIRMASS / sinAltitude));
    const tint = Math.exp(tintSlope * (colorIndex - WHITE_COLOR_INDEX));
    for (const { blurPx, peakLevel, exponent } of STAR_PROFILE) {
      addGaussianSpot(plane, point, tint * peakLevel * flux ** exponent, blurPx);
    }
  }
  return plane;
}

/** Returns the RGB pixels of the sky, without the ground. */
export async function renderNightSky(random: SeededRandom, scene: NightScene): Promise<Uint8ClampedArray> {
  const { camera, zenithJ2000, isOvercast } = scene;
  const texture = await sharp(await readAssetFile('textures/milkyWay.jpg'))
    .resize(TEXTURE_WIDTH, TEXTURE_HEIGHT)
    .raw()
    .toBuffer();
  const lightPlanes = TINT_SLOPES.map((tintSlope) => renderLights(scene, tintSlope));
  const sampleCloud = createFractalNoise(random);
  const rgb = new Uint8ClampedArray(3 * camera.widthPx * camera.heightPx);

  for (let index = 0; 3 * index < rgb.length; index++) {
    const xPx = index % camera.widthPx;
    const yPx = Math.floor(index / camera.widthPx);
    const directionJ2000 = unprojectPhotoToJ2000(camera, { xPx, yPx });
    const height = Math.max(0, computeDotProduct(directionJ2000, zenithJ2000));
    const texelOffset = getTexelOffset(directionJ2000);
    const cloudDepth = isOvercast ? sampleCloud(xPx / 420, (1 + yPx / 750) ** 2) : -1;
    const cloudOpacity = computeSmoothStep(-1, -0.7, cloudDepth);

    lightPlanes.forEach(({ levels }, channel) => {
      const clearLevel =
        interpolateLinear(ZENITH_RGB[channel], HORIZON_RGB[channel], Math.exp(-3.2 * height)) +
        TOWN_GLOW_RGB[channel] * Math.exp(-15 * height) +
        MILKY_WAY_RGB[channel] *
          (texture[texelOffset + channel] / 255) ** 2 *
          computeSmoothStep(-0.05, 0.35, height) +
        levels[index];
      const cloudLevel =
        interpolateLinear(LOW_CLOUD_RGB[channel], HIGH_CLOUD_RGB[channel], Math.sqrt(height)) *
        (1 + 0.7 * cloudDepth);
      rgb[3 * index + channel] =
        interpolateLinear(clearLevel, cloudLevel, cloudOpacity) + random.sampleGaussian(NOISE_DEVIATION);
    });
  }
  return rgb;
}
