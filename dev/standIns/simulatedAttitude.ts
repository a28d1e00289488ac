import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import { createLevelOrientation } from '@/core/sky/camera';
import type { AttitudeListener, AttitudeSensor } from '@/services/attitude';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';

import { createEmitter } from './emitter';

const SAMPLE_INTERVAL_MS = 16;

/** The direction in which the phone points, with a magnetic azimuth, or a phone without sensors. */
export type SimulatedPose = HorizontalPosition | 'unavailable';

export interface SimulatedAttitude extends AttitudeSensor {
  /** Null returns to the base sensor. */
  setPose(pose: SimulatedPose | null): void;
}

/** Returns a sensor that samples `getDirection` at about 60 Hz. */
export function createPollingSensor(getDirection: () => HorizontalPosition): AttitudeSensor {
  return {
    subscribeToAttitude(listener) {
      const timer = setInterval(
        () => listener.onSample(createLevelOrientation(getDirection())),
        SAMPLE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}

export function createSimulatedAttitude(baseSensor: AttitudeSensor): SimulatedAttitude {
  const poseChanges = createEmitter();
  let poseOverride: SimulatedPose | null = null;

  function subscribeToPose(pose: SimulatedPose | null, listener: AttitudeListener): Unsubscribe {
    if (pose === null) return baseSensor.subscribeToAttitude(listener);
    if (pose !== 'unavailable') return createPollingSensor(() => pose).subscribeToAttitude(listener);
    const timer = setTimeout(listener.onUnavailable);
    return () => clearTimeout(timer);
  }

  return {
    subscribeToAttitude(listener) {
      let unsubscribeFromPose = subscribeToPose(poseOverride, listener);
      const unsubscribeFromChanges = poseChanges.subscribe(() => {
        unsubscribeFromPose();
        unsubscribeFromPose = subscribeToPose(poseOverride, listener);
      });
      return combineSubscriptions(unsubscribeFromChanges, () => unsubscribeFromPose());
    },
    setPose(pose) {
      poseOverride = pose;
      poseChanges.emit();
    },
  };
}
