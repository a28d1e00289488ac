import type { Quaternion } from '@/core/math/quaternion';
import type { AttitudeSensor } from '@/services/attitude';
import { combineSubscriptions } from '@/services/subscriptions';
import { createEmitter } from '@dev/standIns/emitter';

export interface FakeAttitudeSensor extends AttitudeSensor {
  emitSample(deviceToMagneticEnu: Quaternion): void;
  emitUnavailable(): void;
  countListeners(): number;
}

export function createFakeAttitudeSensor(): FakeAttitudeSensor {
  const samples = createEmitter<Quaternion>();
  const unavailability = createEmitter();
  return {
    subscribeToAttitude: ({ onSample, onUnavailable }) =>
      combineSubscriptions(samples.subscribe(onSample), unavailability.subscribe(onUnavailable)),
    emitSample: samples.emit,
    emitUnavailable: unavailability.emit,
    countListeners: samples.countListeners,
  };
}
