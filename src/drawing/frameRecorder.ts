import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/sky/projection';

import type { SkiaModule } from './skiaModule';

/** Records one frame. The recorder owns the picture, and disposes of it several frames later. */
export type RecordFrame = (viewport: Viewport, draw: (canvas: SkCanvas) => void) => SkPicture;

/** The UI thread receives a picture asynchronously, and reading a disposed one throws there. */
const RETAINED_PICTURE_COUNT = 8;

export function createFrameRecorder({ Skia }: SkiaModule): RecordFrame {
  const recorder = Skia.PictureRecorder();
  const pictures: SkPicture[] = [];
  return ({ width, height }, draw) => {
    draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
    const picture = recorder.finishRecordingAsPicture();
    pictures.push(picture);
    if (pictures.length > RETAINED_PICTURE_COUNT) pictures.shift()?.dispose();
    return picture;
  };
}
