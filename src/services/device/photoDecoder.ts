import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { listResizeSteps } from '@/core/charts/photoCopies';
import { getLongEdgePx, type PhotoPixels, type PhotoSize } from '@/core/photos/photoSize';
import type { PhotoDecoder } from '@/services/photos';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** The manipulator decodes at full size, which takes 220 MB at this pixel count. */
const MAX_FULL_DECODE_PIXEL_COUNT = 55e6;

async function renderImage(source: ImageSource, resizeSteps: readonly PhotoSize[] = []): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const { widthPx, heightPx } of resizeSteps) context.resize({ width: widthPx, height: heightPx });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** expo-image subsamples while it decodes, so the full-size bitmap never exists. */
async function decodeAtHalfSize(uri: string, storedSize: PhotoSize): Promise<ImageRef> {
  const maxEdgePx = Math.ceil(getLongEdgePx(storedSize) / 2);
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
    const isOversized = storedSize.widthPx * storedSize.heightPx > MAX_FULL_DECODE_PIXEL_COUNT;
    const image = await (isOversized ? decodeAtHalfSize(uri, storedSize) : renderImage(uri));
    return {
      widthPx: image.width,
      heightPx: image.height,
      encodeJpeg: (size, quality) => encodeJpeg(image, size, quality),
      // The manipulator exposes no pixels, so they reach Skia as a JPEG of the highest quality.
      readPixels: async (size) => readJpegPixels(await encodeJpeg(image, size, 1), size),
      releaseBitmap: () => image.release(),
    };
  },
};
