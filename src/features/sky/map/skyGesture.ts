import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { ScreenPoint, Viewport } from '@/core/sky/projection';

import type { FrameLoop } from './frameLoop';

/** A pointer that moves this far is dragging, not tapping. */
const TOUCH_SLOP_POINTS = 10;

/** Returns the map's drag, pinch and tap. They run on the JavaScript thread, with the frame loop. */
export function createSkyGesture(
  loop: FrameLoop,
  viewport: Viewport,
  onTap: (point: ScreenPoint) => void,
): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('sky-drag')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP_POINTS)
    .averageTouches(true)
    .onBegin(() => loop.controlCamera((controller) => controller.stopMotion()))
    .onChange(({ x, y, changeX, changeY }) => {
      const segment = { startPoint: { x: x - changeX, y: y - changeY }, endPoint: { x, y }, viewport };
      loop.controlCamera((controller) => controller.dragView(segment));
    })
    .onEnd(({ x, y, velocityX, velocityY }) => {
      const release = { point: { x, y }, velocity: { x: velocityX, y: velocityY }, viewport };
      loop.controlCamera((controller) => controller.releaseDrag(release));
    });

  const pinch = Gesture.Pinch()
    .withTestId('sky-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange }) => loop.controlCamera((controller) => controller.zoomView(scaleChange)));

  const tap = Gesture.Tap()
    .withTestId('sky-tap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_POINTS)
    .onStart(({ x, y }) => onTap({ x, y }));

  return Gesture.Race(tap, Gesture.Simultaneous(drag, pinch));
}
