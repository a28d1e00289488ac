import path from 'node:path';

import sharp from 'sharp';

import { interpolateLinear } from '@/core/math/scalars';
import { writeAssetFile } from '@scripts/support/assetFiles';
import { runCommand } from '@scripts/support/commandLine';

const MAX_CHANNEL_VALUE = 255;
const MEDIAN_WINDOW_PX = 7;
/** A pixel may exceed the local median by this factor and offset. The limit removes stars and keeps dust lanes. */
const PEAK_LIMIT = { factor: 1.45, offset: 2 };
const DENOISE_SIGMA_PX = 2.5;
/** Below this channel value the panorama is mostly sensor noise, and its blurred copy is blended in. */
const NOISE_LEVEL = 36;
const MOON_SIZE_PX = 256;

/** Stores the square root of each channel, which keeps the dim outer regions free of JPEG blocks. */
async function convertMilkyWay(sourcePath: string): Promise<Uint8Array> {
  const source = sharp(sourcePath).removeAlpha().raw();
  const { data, info } = await source.clone().toBuffer({ resolveWithObject: true });
  const medians = await source.clone().median(MEDIAN_WINDOW_PX).toBuffer();
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encoded = data.map((value, index) => {
    const limitedValue = Math.min(value, medians[index] * PEAK_LIMIT.factor + PEAK_LIMIT.offset);
    return Math.round(Math.sqrt(limitedValue * MAX_CHANNEL_VALUE));
  });
  const blurred = await sharp(encoded, { raw }).blur(DENOISE_SIGMA_PX).raw().toBuffer();
  const denoised = encoded.map((value, index) => {
    const detailWeight = Math.min(1, medians[index] / NOISE_LEVEL);
    return Math.round(interpolateLinear(blurred[index], value, detailWeight));
  });
  return sharp(denoised, { raw }).jpeg({ quality: 93, chromaSubsampling: '4:4:4' }).toBuffer();
}

/** Keeps the near side, longitudes -90° to 90°, of the equirectangular map. */
async function convertMoon(sourcePath: string): Promise<Uint8Array> {
  const { width, height } = await sharp(sourcePath).metadata();
  return sharp(sourcePath)
    .extract({ left: width / 4, top: 0, width: width / 2, height })
    .resize(MOON_SIZE_PX, MOON_SIZE_PX)
    .greyscale()
    .jpeg({ quality: 90 })
    .toBuffer();
}

runCommand(async ([sourceDirectory]) => {
  if (!sourceDirectory) {
    throw new Error('Usage: convertTextures.ts DIRECTORY, the textures directory of stellarium-data 0.22.2');
  }
  await writeAssetFile(
    'textures/milkyWay.jpg',
    await convertMilkyWay(path.join(sourceDirectory, 'milkyway.png')),
  );
  await writeAssetFile('textures/moon.jpg', await convertMoon(path.join(sourceDirectory, 'moon.png')));
});
