import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { listResizeSteps } from '@/core/charts/photoCopies';
import { getLongEdgePx, type PhotoPixels, type PhotoSize } from '@/core/photos/photoSize';
import type { PhotoDecoder } from '@/services/photos';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** A bitmap of this size takes 112 MB, and rotating it upright takes a second one. */
const MAX_DECODED_PIXEL_COUNT = 28e6;

async function renderImage(source: ImageSource, resizeSteps: readonly PhotoSize[] = []): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const { widthPx, heightPx } of resizeSteps) context.resize({ width: widthPx, height: heightPx });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Returns a power of two: Android reaches any other size by scaling a larger bitmap. */
function computeSubsamplingFactor({ widthPx, heightPx }: PhotoSize): number {
  let factor = 1;
  while ((widthPx * heightPx) / factor ** 2 > MAX_DECODED_PIXEL_COUNT) factor *= 2;
  return factor;
}

/** Unlike the manipulator, expo-image subsamples while it decodes, so the full-size bitmap never exists. */
async function decodeSubsampledImage(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const subsampledImage = await Image.loadAsync(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
  return renderImage(subsampledImage).finally(() => subsampledImage.release());
}

async function encodeJpeg(image: ImageRef, size: PhotoSize, quality: number): Promise<Uint8Array> {
  const resizeSteps = listResizeSteps({ widthPx: image.width, heightPx: image.height }, size);
  const resizedImage = await renderImage(image, resizeSteps);
  const { uri } = await resizedImage
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => resizedImage.release());
  const temporaryFile = new File(uri);
  return temporaryFile.bytes().finally(() => temporaryFile.delete());
}

function readJpegPixels(jpegBytes: Uint8Array, { widthPx, heightPx }: PhotoSize): PhotoPixels {
  const data = Skia.Data.fromBytes(jpegBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const rgba = image?.readPixels(0, 0, {
    width: widthPx,
    height: heightPx,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  data.dispose();
  if (!rgba) throw new Error(`Skia could not read the pixels of a ${widthPx}×${heightPx} JPEG`);
  return { widthPx, heightPx, rgba: new Uint8Array(rgba.buffer, rgba.byteOffset, rgba.byteLength) };
}

export const devicePhotoDecoder: PhotoDecoder = {
  async decodePhoto(uri, storedSize) {
    const subsamplingFactor = computeSubsamplingFactor(storedSize);
    const maxEdgePx = Math.floor(getLongEdgePx(storedSize) / subsamplingFactor);
    const image = await (subsamplingFactor > 1 ? decodeSubsampledImage(uri, maxEdgePx) : renderImage(uri));
    return {
      widthPx: image.width,
      heightPx: image.height,
      encodeJpeg: (size, quality) => encodeJpeg(image, size, quality),
      // The manipulator exposes no pixels, so they reach Skia as a JPEG of the highest quality.
      readPixels: async (size) => readJpegPixels(await encodeJpeg(image, size, 1), size),
      releaseBitmap() {
        image.release();
        // `Image.loadAsync` always caches on disk, and that copy would outlive the chart.
        if (subsamplingFactor > 1) void Image.clearDiskCache();
      },
    };
  },
};
