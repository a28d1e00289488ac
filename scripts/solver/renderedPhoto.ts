import type { StarTable } from '@/core/catalog/catalog';
import type { PhotoPixels, PhotoSize } from '@/core/photos/photoSize';
import type { Lens, PhotoCamera } from '@/core/solver/photoCamera';
import { createSeededRandom } from '@scripts/support/seededRandom';

import { type RenderOptions, renderSources } from './renderSources';
import {
  createFieldCamera,
  type PointSource,
  sampleField,
  sampleStarSources,
  type StarFieldOptions,
} from './starField';

export interface SkyPhotoOptions extends Partial<StarFieldOptions>, RenderOptions {
  /** Chooses the direction, the rotation and the noise. */
  readonly seed: number;
  readonly fovDeg: number;
  readonly size?: PhotoSize;
  readonly divisionDistortion?: number;
  /** Replaces properties of the lens, for example to mirror or crop the photo. */
  readonly lensOverrides?: Partial<Lens>;
  /** Changes the lights before they are drawn, for example to hide those behind the ground. */
  readonly editSources?: (sources: PointSource[]) => PointSource[];
}

const DEFAULT_SIZE: PhotoSize = { widthPx: 1600, heightPx: 1200 };
const DEFAULT_DIVISION_DISTORTION = -0.04;
const DEFAULT_STAR_FIELD: StarFieldOptions = { visibleStarCount: 120, missingShare: 0.15, falseStarCount: 3 };

/** Renders a random part of the sky with barrel distortion, noise, false stars and missing stars. */
export function renderSkyPhoto(
  stars: StarTable,
  options: SkyPhotoOptions,
): { camera: PhotoCamera; pixels: PhotoPixels } {
  const { seed, fovDeg, size = DEFAULT_SIZE, divisionDistortion = DEFAULT_DIVISION_DISTORTION } = options;
  const random = createSeededRandom(seed);
  const camera = {
    ...createFieldCamera(size, sampleField(random, fovDeg), divisionDistortion),
    ...options.lensOverrides,
  };
  const sources = sampleStarSources(random, camera, stars, { ...DEFAULT_STAR_FIELD, ...options });
  return { camera, pixels: renderSources(random, size, options.editSources?.(sources) ?? sources, options) };
}
