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
  const { x, y, width, height } = getPhotoScreenBounds(view);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(width / image.width(), height / image.height());
  // Without mipmaps, stars flicker while a reduced photo moves. The native `drawImageRectOptions` ignores them.
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
  colorFilter?.dispose();
  paint.dispose();
}
