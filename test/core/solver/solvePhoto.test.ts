import { computePercentile } from '@/core/math/scalars';
import { computeDistancePx, type PhotoPixels } from '@/core/photos/photoSize';
import { listFrameStars } from '@/core/solver/frameStars';
import { projectJ2000ToPhoto } from '@/core/solver/photoCamera';
import { coverageGridSchema, photoCameraSchema } from '@/core/solver/solutionSchema';
import { type SolveOptions, solvePhoto } from '@/core/solver/solvePhoto';
import type { PhotoSolution, SolveProgress } from '@/core/solver/solveResult';
import type { SolverIndex } from '@/core/solver/solverIndex';
import { loadIndexWithCatalog } from '@scripts/solver/loadIndex';
import { renderRandomField } from '@scripts/solver/randomFields';
import { renderSkyPhoto, type SkyPhotoOptions } from '@scripts/solver/renderedPhoto';
import { renderSources } from '@scripts/solver/renderSources';
import { runToCompletion } from '@scripts/solver/runToCompletion';
import { solveOnHermes } from '@scripts/solver/solveOnHermes';
import {
  createFieldCamera,
  type PointSource,
  sampleRandomSources,
  sampleStarSources,
} from '@scripts/solver/starField';
import { readAssetFile } from '@scripts/support/assetFiles';
import { createSeededRandom } from '@scripts/support/seededRandom';

const PHONE_PHOTO = { seed: 1, fovDeg: 68 };
const HORIZON_Y = 720;

let index: SolverIndex;

beforeAll(async () => {
  index = await loadIndexWithCatalog(readAssetFile);
});

function renderPhoto(options: Partial<SkyPhotoOptions> = {}) {
  return renderSkyPhoto(index.stars, { ...PHONE_PHOTO, ...options });
}

function solvePixels(pixels: PhotoPixels, options?: SolveOptions) {
  return runToCompletion(solvePhoto(pixels, index, options));
}

function getSolution(pixels: PhotoPixels, options?: SolveOptions): PhotoSolution {
  const result = solvePixels(pixels, options);
  if (result.status === 'failed') throw new Error(`Expected a solution, received cause ${result.cause}`);
  return result.solution;
}

/** Returns the 95th percentile of the overlay's error over all catalog stars in the frame, drawn or not. */
function measureOverlayErrorPx(photoOptions: Partial<SkyPhotoOptions>, solveOptions?: SolveOptions): number {
  const { camera, pixels } = renderPhoto(photoOptions);
  const solution = getSolution(pixels, solveOptions);
  const errorsPx = listFrameStars(camera, index.stars).map((star) => {
    const point = projectJ2000ToPhoto(solution.camera, star.direction);
    return point ? computeDistancePx(point, star) : Infinity;
  });
  return computePercentile(errorsPx, 95);
}

/** Returns the options for a photo of exactly `visibleStarCount` stars, none of them double or at the edge. */
function createSparseOptions(visibleStarCount: number): Partial<SkyPhotoOptions> {
  return { seed: 4, visibleStarCount, missingShare: 0, falseStarCount: 0 };
}

function listProgressReports(): SolveProgress[] {
  const { pixels } = renderPhoto(createSparseOptions(12));
  return Array.from(solvePhoto(pixels, index));
}

function addCityLights(sources: PointSource[]): PointSource[] {
  const lights = sampleRandomSources(createSeededRandom(1), { widthPx: 1600, heightPx: 480 }, 300);
  return [
    ...sources.filter(({ yPx }) => yPx < HORIZON_Y),
    ...lights.map(({ xPx, yPx, brightness }) => ({ xPx, yPx: HORIZON_Y + yPx, brightness: 4 + brightness })),
  ];
}

/** Ripples spread a reflected star over more pixels, so it outranks its saturated original. */
function addReflection(sources: PointSource[]): PointSource[] {
  const sky = sources.filter(({ yPx }) => yPx < HORIZON_Y);
  const reflection = sky
    .slice(0, 30)
    .map(({ xPx, yPx, brightness }) => ({ xPx, yPx: 2 * 599.5 - yPx, brightness: brightness + 1 }));
  return [...sky, ...reflection.filter(({ yPx }) => yPx > HORIZON_Y)];
}

/** Renders `exposureCount` stacked exposures, between which the sky turns by `stepDeg`. */
function renderDottedTrails(exposureCount: number, stepDeg: number): PhotoPixels {
  const size = { widthPx: 1200, heightPx: 900 };
  const random = createSeededRandom(1);
  const exposures = Array.from({ length: exposureCount }, (_, exposureIndex) => {
    const center = { raDeg: 80 + exposureIndex * stepDeg, decDeg: 30 };
    const camera = createFieldCamera(size, { center, fovDeg: 68, rotationDeg: 20 });
    return sampleStarSources(random, camera, index.stars, {
      visibleStarCount: 40,
      missingShare: 0,
      falseStarCount: 0,
    });
  });
  return renderSources(random, size, exposures.flat());
}

function roundNumbers(value: unknown): unknown {
  return JSON.parse(
    JSON.stringify(value, (_, entry) => (typeof entry === 'number' ? Number(entry.toFixed(3)) : entry)),
  );
}

describe('solvePhoto', () => {
  it.each([10, 14, 20, 30, 45, 60, 75, 90, 105, 120])('solves a field of %d°', (fovDeg) => {
    expect(measureOverlayErrorPx({ seed: fovDeg, fovDeg })).toBeLessThan(1.5);
  });

  it.each<[string, Partial<SkyPhotoOptions>]>([
    ['a mirrored photo', { lensOverrides: { isMirrored: true } }],
    [
      'a corner cropped from a wider photo',
      { fovDeg: 36, lensOverrides: { principalPoint: { xPx: 0, yPx: 0 } } },
    ],
    ['a stretched photo', { lensOverrides: { aspectRatio: 1.02 } }],
    ['a fisheye photo', { fovDeg: 120, divisionDistortion: -0.3 }],
    ['a small portrait photo', { size: { widthPx: 480, heightPx: 640 } }],
    ['a defocused photo', { blurPx: 4 }],
    ['a bright sky', { skyLevel: 140 }],
    ['a sky with 40 false stars', { falseStarCount: 40 }],
    ['a sky above brighter city lights', { editSources: addCityLights }],
    ['the sky and not its reflection', { editSources: addReflection }],
  ])('solves %s', (_, options) => {
    expect(measureOverlayErrorPx(options)).toBeLessThan(2);
  });

  it('solves eight stars', () => {
    expect(measureOverlayErrorPx(createSparseOptions(8))).toBeLessThan(4);
  });

  it.each([0, 13, 200])('solves a photo whose metadata claims %d mm', (focalLength35mm) => {
    expect(measureOverlayErrorPx({}, { focalLength35mm })).toBeLessThan(1);
  });

  it('reports each matched star at its position in the photo', () => {
    const { camera, pixels } = renderPhoto(createSparseOptions(12));
    const expectedStars = listFrameStars(camera, index.stars, 12).map(({ starIndex, xPx, yPx }) => ({
      hipId: index.stars.hipIds[starIndex],
      xPx: expect.closeTo(xPx, -0.5),
      yPx: expect.closeTo(yPx, -0.5),
    }));

    expect(getSolution(pixels).matchedStars).toEqual(expectedStars);
  });

  it('returns a camera and a coverage grid that survive storage as JSON', () => {
    const solution = getSolution(renderPhoto().pixels);
    const stored = JSON.parse(JSON.stringify(solution));

    expect(photoCameraSchema.parse(stored.camera)).toEqual(solution.camera);
    expect(coverageGridSchema.parse(stored.coverage)).toEqual(solution.coverage);
  });

  it('reports progress that never decreases', () => {
    const fractions = listProgressReports().map(({ fraction }) => fraction);

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  it('reports the detected stars once matching starts', () => {
    const summaries = listProgressReports().map(
      ({ stage, detectedStars }) => `${stage} ${detectedStars.length}`,
    );

    expect([...new Set(summaries)]).toEqual(['detecting 0', 'matching 12']);
  });

  it('refuses seven stars', () => {
    const { pixels } = renderPhoto({ ...createSparseOptions(7), size: { widthPx: 800, heightPx: 600 } });

    expect(solvePixels(pixels)).toEqual({ status: 'failed', cause: 'tooFewStars', detectedStarCount: 7 });
  });

  it.each([
    ['daylight', { widthPx: 400, heightPx: 300 }, 160, 'tooBright'],
    ['a single pixel', { widthPx: 1, heightPx: 1 }, 20, 'tooFewStars'],
    ['a narrow strip', { widthPx: 1600, heightPx: 9 }, 20, 'tooFewStars'],
  ])('refuses %s', (_, size, skyLevel, cause) => {
    expect(solvePixels(renderSources(createSeededRandom(1), size, [], { skyLevel }))).toMatchObject({
      status: 'failed',
      cause,
    });
  });

  it.each([
    [2, 3],
    [5, 2],
  ])('refuses star trails of %d dots %d° apart', (exposureCount, stepDeg) => {
    expect(solvePixels(renderDottedTrails(exposureCount, stepDeg))).toMatchObject({
      status: 'failed',
      cause: 'noMatch',
    });
  });

  it.each([1, 2, 3, 4, 5, 6])('refuses random point field %d', (seed) => {
    expect(solvePixels(renderRandomField(seed))).toMatchObject({ status: 'failed', cause: 'noMatch' });
  });

  it.each([
    ['above the working size', { widthPx: 1601, heightPx: 1, rgba: new Uint8Array(6404) }],
    ['without an alpha channel', { widthPx: 2, heightPx: 2, rgba: new Uint8Array(12) }],
  ])('throws for pixels %s', (_, pixels) => {
    expect(() => solvePixels(pixels)).toThrow(RangeError);
  });

  it("gives Node's result on the Hermes VM", async () => {
    const { pixels } = renderPhoto({ size: { widthPx: 800, heightPx: 600 } });

    const [{ result }] = await solveOnHermes([pixels]);

    expect(roundNumbers(result)).toEqual(roundNumbers({ status: 'solved', solution: getSolution(pixels) }));
  });
});
