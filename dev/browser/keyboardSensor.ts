import { clampValue } from '@/core/math/scalars';
import type { AttitudeSensor } from '@/services/attitude';
import { createPollingSensor } from '@dev/standIns/simulatedAttitude';

const STEP_DEG = 3;
const ALTITUDE_STEPS_DEG: Record<string, number> = { ArrowUp: STEP_DEG, ArrowDown: -STEP_DEG };
const AZIMUTH_STEPS_DEG: Record<string, number> = { ArrowRight: STEP_DEG, ArrowLeft: -STEP_DEG };

/** Returns the sensor of a phone that starts facing south and turns with the arrow keys. */
export function createKeyboardSensor(): AttitudeSensor {
  let direction = { altitudeDeg: 28, azimuthDeg: 180 };
  window.addEventListener('keydown', ({ key }) => {
    direction = {
      altitudeDeg: clampValue(direction.altitudeDeg + (ALTITUDE_STEPS_DEG[key] ?? 0), -90, 90),
      azimuthDeg: direction.azimuthDeg + (AZIMUTH_STEPS_DEG[key] ?? 0),
    };
  });
  return createPollingSensor(() => direction);
}
