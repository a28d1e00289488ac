import { Gesture } from 'react-native-gesture-handler';

import type { SkyObjectRef } from '@/core/catalog/skyObject';

import type { ChartViewController } from './chartViewController';

const MAX_TAP_DISTANCE = 12;
/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;

/** The callbacks run on the JavaScript thread, where the controller builds its frames. */
export function createChartGesture(
  controller: ChartViewController,
  onTap: (object: SkyObjectRef | null) => void,
) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => controller.panChart(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => controller.startFling(velocityX, velocityY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      controller.zoomChart(scaleChange, { x: focalX, y: focalY }),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart((point) => controller.toggleZoom(point));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => onTap(controller.findObjectAt(point)));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
