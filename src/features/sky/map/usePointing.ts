import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { computeMagneticDeclinationDeg } from '@/core/pointing/magneticDeclination';
import { DEFAULT_FOV_DEG } from '@/core/sky/camera';
import { useApp, useAppStore } from '@/hooks/useApp';
import { selectIsFrozen } from '@/state/skyStore';

import type { FrameLoop } from './frameLoop';

/** Returns the correction from compass alignment, or null if there is none or its night has ended. */
export function useHeadingCorrectionDeg(): number | null {
  const correction = useAppStore('sky', (state) => state.headingCorrection);
  return useAppStore('environment', ({ nowMs }) =>
    correction && nowMs < correction.expiresAtMs ? correction.correctionDeg : null,
  );
}

/** The sensors stay on while a selection holds the view, and while they are unavailable, as samples can follow. */
function useAttitudeSamples(loop: FrameLoop, isActive: boolean): void {
  const { services, stores } = useApp();
  const isSensing = useAppStore('sky', (state) => isActive && state.freezeCause === null);

  useEffect(() => {
    if (!isSensing) return;
    return services.attitude.subscribeToAttitude({
      onSample(sample) {
        const { isSensorAvailable, setSensorAvailable, selectedObject } = stores.sky.getState();
        if (!isSensorAvailable) setSensorAvailable(true);
        if (!selectedObject) loop.controlCamera((controller) => controller.addAttitudeSample(sample));
      },
      onUnavailable: () => stores.sky.getState().setSensorAvailable(false),
    });
  }, [isSensing, loop, services, stores]);
}

/** The declination is that of the phone's real place and time, also during a preview. */
function useTrueNorth(loop: FrameLoop): void {
  const { clock } = useApp().services;
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const correctionDeg = useHeadingCorrectionDeg() ?? 0;

  useEffect(() => {
    const declinationDeg = ownPlace ? computeMagneticDeclinationDeg(ownPlace, clock.getTimeMs()) : 0;
    loop.controlCamera((controller) => {
      controller.setDeclination(declinationDeg);
      controller.setHeadingCorrection(correctionDeg);
    });
  }, [clock, correctionDeg, loop, ownPlace]);
}

function useCameraMode(loop: FrameLoop): void {
  const { stores } = useApp();
  const isReduceMotionEnabled = useReducedMotion();
  const isFrozen = useAppStore('sky', selectIsFrozen);
  const requestedDirection = useAppStore('sky', (state) => state.requestedDirection);

  useEffect(() => {
    loop.controlCamera((controller) => {
      controller.setReduceMotion(isReduceMotionEnabled);
      if (isFrozen) controller.freezeView();
      else controller.unfreezeView();
    });
  }, [isFrozen, isReduceMotionEnabled, loop]);

  useEffect(() => {
    if (!requestedDirection) return;
    loop.controlCamera((controller) => {
      controller.setFov(DEFAULT_FOV_DEG);
      controller.turnToPosition(requestedDirection);
    });
    stores.sky.getState().clearRequestedDirection();
  }, [loop, requestedDirection, stores]);
}

/** Drives the camera from the sensors, while `isActive`, and from the sky store. */
export function usePointing(loop: FrameLoop, isActive: boolean): void {
  useTrueNorth(loop);
  useCameraMode(loop);
  useAttitudeSamples(loop, isActive);
}
