import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';

import { requireSkiaObject, type SkiaModule } from './skiaModule';

interface ImageOptions {
  /** In points. */
  readonly width: number;
  readonly height: number;
  readonly pixelRatio: number;
  /** JPEG encodes several times faster, but has no alpha and adds green and blue to pure red. */
  readonly format: 'jpeg' | 'png';
}

export interface OffscreenRenderer {
  /** Calls `draw` with a transparent canvas in points, and returns the image as a data URI. */
  renderDataUri(options: ImageOptions, draw: (canvas: SkCanvas) => void): string;
}

const MAX_IMAGE_SIZE_PX = 4096;
const SURFACE_SIZE_STEP_PX = 512;
const JPEG_QUALITY = 92;

function convertToPixels(name: string, points: number, pixelRatio: number): number {
  const pixelCount = Math.round(points * pixelRatio);
  if (!(pixelCount >= 1 && pixelCount <= MAX_IMAGE_SIZE_PX)) {
    throw new RangeError(`${name} × pixelRatio must be in [1, ${MAX_IMAGE_SIZE_PX}], received ${pixelCount}`);
  }
  return pixelCount;
}

/** Keeps one GPU surface and enlarges it on demand: in a browser, each new surface takes one of 16 contexts. */
export function createOffscreenRenderer({ Skia, ImageFormat }: SkiaModule): OffscreenRenderer {
  let surface: SkSurface | null = null;

  function getSurface(widthPx: number, heightPx: number): SkSurface {
    if (surface && surface.width() >= widthPx && surface.height() >= heightPx) return surface;
    const roundUp = (sizePx: number) => Math.ceil(sizePx / SURFACE_SIZE_STEP_PX) * SURFACE_SIZE_STEP_PX;
    const width = roundUp(Math.max(widthPx, surface?.width() ?? 0));
    const height = roundUp(Math.max(heightPx, surface?.height() ?? 0));
    const largerSurface = requireSkiaObject(
      Skia.Surface.MakeOffscreen(width, height),
      `a ${width}×${height} surface`,
    );
    surface?.dispose();
    surface = largerSurface;
    return surface;
  }

  return {
    renderDataUri({ width, height, pixelRatio, format }, draw) {
      const bounds = {
        x: 0,
        y: 0,
        width: convertToPixels('width', width, pixelRatio),
        height: convertToPixels('height', height, pixelRatio),
      };
      const target = getSurface(bounds.width, bounds.height);
      const canvas = target.getCanvas();
      canvas.clear(Skia.Color('transparent'));
      const saveCount = canvas.save();
      try {
        canvas.scale(bounds.width / width, bounds.height / height);
        draw(canvas);
      } finally {
        canvas.restoreToCount(saveCount);
      }
      target.flush();

      const snapshot = target.makeImageSnapshot(bounds);
      const image = requireSkiaObject(snapshot.makeNonTextureImage(), 'a raster copy of the surface');
      const base64 = image.encodeToBase64(
        format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG,
        JPEG_QUALITY,
      );
      image.dispose();
      snapshot.dispose();
      return `data:image/${format};base64,${base64}`;
    },
  };
}
