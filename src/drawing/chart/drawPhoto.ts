import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { type ChartView, getPhotoScreenBounds } from '@/core/charts/chartView';
import type { ChartStyle } from '@/theme/chartStyle';

import { requireSkiaObject, type SkiaModule } from '../skiaModule';

/** The caller disposes of the image. Skia decodes the pixels when it first draws them. */
export function createPhotoImage({ Skia }: SkiaModule, jpegBytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(jpegBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return requireSkiaObject(image, `an image from ${jpegBytes.length} bytes`);
}

export function drawPhoto(
  canvas: SkCanvas,
  image: SkImage,
  view: ChartView,
  { photoColorMatrix }: ChartStyle,
  { Skia, FilterMode, MipmapMode }: SkiaModule,
): void {
  const paint = Skia.Paint();
  const colorFilter = photoColorMatrix && Skia.ColorFilter.MakeMatrix([...photoColorMatrix]);
  paint.setColorFilter(colorFilter);
  const sourceBounds = { x: 0, y: 0, width: image.width(), height: image.height() };
  // Without mipmaps, stars of a few pixels would flicker while the reduced photo moves.
  canvas.drawImageRectOptions(
    image,
    sourceBounds,
    getPhotoScreenBounds(view),
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
  colorFilter?.dispose();
  paint.dispose();
}
