import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Viewport } from '@/core/sky/projection';

import type { SkiaModule } from './skiaModule';

/** Records one frame. The caller disposes of the picture, as `useLivePicture` does. */
type RecordFrame = (viewport: Viewport, draw: (canvas: SkCanvas) => void) => SkPicture;

export function createFrameRecorder({ Skia }: SkiaModule): RecordFrame {
  const recorder = Skia.PictureRecorder();
  return ({ width, height }, draw) => {
    draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
    return recorder.finishRecordingAsPicture();
  };
}
