import path from 'node:path';

import sharp from 'sharp';

import { computeBodyPosition } from '@/core/astronomy/bodyPositions';
import { convertHorizontalToEnu } from '@/core/astronomy/coordinates';
import { computeJ2000ToEnuRotation } from '@/core/astronomy/earthOrientation';
import { multiplyMatrices } from '@/core/math/matrix3';
import { computeCrossProduct } from '@/core/math/vector3';
import { listFrameStars } from '@/core/solver/frameStars';
import { createIdealLens, type PhotoCamera, unprojectPhotoToJ2000 } from '@/core/solver/photoCamera';
import { loadCatalog } from '@/data/catalog';
import { createEphemerisLoader } from '@/data/ephemeris';
import { PROJECT_DIRECTORY, readAssetFile } from '@scripts/support/assetFiles';
import { runCommand } from '@scripts/support/commandLine';
import { createSeededRandom } from '@scripts/support/seededRandom';

import { sampleRandomSources } from '../starField';
import { type NightScene, renderNightSky, type SkyLight } from './nightSky';
import { drawGround } from './scenery';

/** The Summer Triangle above Jupiter and Saturn, from the Cairngorms. */
const OBSERVER = { latitudeDeg: 57.1, longitudeDeg: -3.6 };
const TIME_MS = Date.parse('2020-09-14T22:15:00+01:00');
const EXIF_TAGS = {
  DateTimeOriginal: '2020:09:14 22:15:00',
  OffsetTimeOriginal: '+01:00',
  FocalLengthIn35mmFilm: '17',
};
const PLANETS = [
  { bodyId: 'jupiter', magnitude: -2.5, colorIndex: 0.8 },
  { bodyId: 'saturn', magnitude: 0.4, colorIndex: 1 },
] as const;
const SIZE = { widthPx: 1200, heightPx: 1600 };
const FOCAL_LENGTH_PX = 780;
const VIEW = { altitudeDeg: 38, azimuthDeg: 204 };
const HORIZON_Y = 1425;
/** Stars below the catalog's limit, at random positions. */
const FAINT_STAR_COUNT = 9000;
const FAINT_STAR_MAGNITUDES = { brightest: 6.5, faintest: 8 };

const J2000_TO_ENU = computeJ2000ToEnuRotation(OBSERVER, TIME_MS);

function createCamera(): PhotoCamera {
  const forward = convertHorizontalToEnu(VIEW);
  const down = convertHorizontalToEnu({ ...VIEW, altitudeDeg: VIEW.altitudeDeg - 90 });
  return {
    ...createIdealLens(SIZE, FOCAL_LENGTH_PX),
    divisionDistortion: -0.02,
    j2000ToCamera: multiplyMatrices([computeCrossProduct(down, forward), down, forward], J2000_TO_ENU),
  };
}

async function listLights(camera: PhotoCamera): Promise<SkyLight[]> {
  const { stars } = await loadCatalog(readAssetFile);
  const ephemeris = await createEphemerisLoader(readAssetFile).loadEphemeris({
    startMs: TIME_MS,
    endMs: TIME_MS,
  });
  const random = createSeededRandom(1);
  return [
    ...listFrameStars(camera, stars).map(({ starIndex, direction }) => ({
      directionJ2000: direction,
      magnitude: stars.magnitudes[starIndex],
      colorIndex: stars.colorIndices[starIndex] || 0,
    })),
    ...sampleRandomSources(random, SIZE, FAINT_STAR_COUNT).map((source) => ({
      directionJ2000: unprojectPhotoToJ2000(camera, source),
      magnitude: Math.max(
        FAINT_STAR_MAGNITUDES.brightest,
        FAINT_STAR_MAGNITUDES.faintest - source.brightness,
      ),
      colorIndex: random.sampleUniform(0, 1),
    })),
    ...PLANETS.map(({ bodyId, magnitude, colorIndex }) => ({
      directionJ2000: computeBodyPosition(ephemeris, bodyId, OBSERVER, TIME_MS).directionJ2000,
      magnitude,
      colorIndex,
    })),
  ];
}

async function writePhoto(fileName: string, scene: NightScene): Promise<void> {
  const random = createSeededRandom(2);
  const groundSvg = drawGround(random, SIZE, HORIZON_Y);
  await sharp(await renderNightSky(random, scene), {
    raw: { width: SIZE.widthPx, height: SIZE.heightPx, channels: 3 },
  })
    .composite([{ input: Buffer.from(groundSvg) }])
    .withExif({ IFD2: EXIF_TAGS })
    .jpeg({ quality: 86, chromaSubsampling: '4:4:4' })
    .toFile(path.join(PROJECT_DIRECTORY, 'dev/photos', fileName));
}

runCommand(async () => {
  const camera = createCamera();
  const scene = { camera, zenithJ2000: J2000_TO_ENU[2], lights: await listLights(camera) };
  await writePhoto('sample.jpg', { ...scene, isOvercast: false });
  await writePhoto('cloudy.jpg', { ...scene, isOvercast: true });
});
