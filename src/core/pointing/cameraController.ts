import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import { computeRotationAngleDeg, multiplyQuaternions, type Quaternion } from '@/core/math/quaternion';
import { clampValue } from '@/core/math/scalars';
import {
  addAzimuthOffset,
  computeMagnifiedFovDeg,
  createLevelOrientation,
  DEFAULT_FOV_DEG,
  MAX_FOV_DEG,
  MIN_FOV_DEG,
  type SkyCamera,
} from '@/core/sky/camera';

import { createAttitudeTracker } from './attitudeTracker';
import {
  type CameraAnimation,
  createInertiaAnimation,
  createTransitionAnimation,
  createTurnAnimation,
  type DragRelease,
} from './cameraAnimations';
import { computeDraggedPosition, type DragSegment, findLevelPosition } from './levelView';

/** The smallest rotation that is drawn, as a fraction of the field of view: about 0.2 points. */
const REDRAW_THRESHOLD_FRACTION = 1 / 4000;

/**
 * Turns attitude samples and gestures into one `SkyCamera`. Inputs take effect at the next `advanceToTime`:
 * request a frame after each input, and further frames while `isAnimating` returns true.
 */
export class CameraController {
  private tracker = createAttitudeTracker();
  private camera: SkyCamera;
  private mode: 'following' | 'frozen' = 'following';
  private fovDeg = DEFAULT_FOV_DEG;
  private isReduceMotionEnabled = false;

  private magneticAttitude: Quaternion | null = null;
  private declinationDeg = 0;
  private headingCorrectionDeg = 0;
  /** True from an unfreeze until the next sample, because the sensors can be off while the view is frozen. */
  private isAttitudeStale = false;

  /** The level view that is shown while frozen, and before the first sample. */
  private levelPosition: HorizontalPosition;
  private levelAnimation: CameraAnimation<HorizontalPosition> | null = null;

  private transition: CameraAnimation<Quaternion> | null = null;
  private isTransitionRequested = false;

  /** The controller starts unfrozen, and shows `startingPosition` until the first sample. */
  constructor(startingPosition: HorizontalPosition) {
    this.levelPosition = startingPosition;
    this.camera = { orientation: createLevelOrientation(startingPosition), fovDeg: this.fovDeg };
  }

  /** Returns the camera of the last frame. It is the same object until `advanceToTime` returns true. */
  getCamera(): SkyCamera {
    return this.camera;
  }

  /**
   * Returns the filtered rotation from device axes to true ENU at the last frame, without the heading
   * correction, in either mode. Returns null before the first sample.
   */
  getUncorrectedAttitude(): Quaternion | null {
    return this.magneticAttitude && addAzimuthOffset(this.magneticAttitude, this.declinationDeg);
  }

  isFrozen(): boolean {
    return this.mode === 'frozen';
  }

  /** Returns true if a later frame can change the camera without further input. */
  isAnimating(): boolean {
    const isTransitioning = this.isTransitionRequested || this.transition !== null;
    return isTransitioning || this.levelAnimation !== null || (!this.isFrozen() && this.tracker.isActive());
  }

  /** Computes the camera for the monotonic `frameTimeMs`, and returns true if it changed visibly. */
  advanceToTime(frameTimeMs: number): boolean {
    const isAnimationFrame = this.levelAnimation !== null || this.transition !== null;
    const orientation = this.applyTransition(this.advanceTarget(frameTimeMs), frameTimeMs);
    const hasChanged =
      isAnimationFrame || this.fovDeg !== this.camera.fovDeg || this.isVisibleRotation(orientation);
    if (hasChanged) this.camera = { orientation, fovDeg: this.fovDeg };
    return hasChanged;
  }

  addAttitudeSample(deviceToMagneticEnu: Quaternion): void {
    if (this.isAttitudeStale) {
      this.isAttitudeStale = false;
      this.tracker = createAttitudeTracker();
      this.requestSensorTransition();
    }
    this.tracker.addSample(deviceToMagneticEnu);
  }

  /** Sets the true azimuth of magnetic north. */
  setDeclination(declinationDeg: number): void {
    if (this.magneticAttitude && declinationDeg !== this.declinationDeg) this.requestSensorTransition();
    this.declinationDeg = declinationDeg;
  }

  /** Sets the azimuth offset from compass alignment, which is added to the declination. 0 removes it. */
  setHeadingCorrection(correctionDeg: number): void {
    if (this.magneticAttitude && correctionDeg !== this.headingCorrectionDeg) this.requestSensorTransition();
    this.headingCorrectionDeg = correctionDeg;
  }

  /** While enabled, transitions and turns complete in one frame and a drag has no inertia. */
  setReduceMotion(isEnabled: boolean): void {
    this.isReduceMotionEnabled = isEnabled;
  }

  /** Holds the current view direction and levels the horizon. */
  freezeView(): void {
    if (this.isFrozen()) return;
    this.mode = 'frozen';
    this.levelPosition = findLevelPosition(this.camera);
    this.startTransition(createLevelOrientation(this.levelPosition));
  }

  /** Eases back to the device's attitude. */
  unfreezeView(): void {
    if (!this.isFrozen()) return;
    this.mode = 'following';
    this.levelAnimation = null;
    this.isAttitudeStale = true;
    this.requestSensorTransition();
  }

  /** Freezes the view and turns it to `position`. */
  turnToPosition(position: HorizontalPosition): void {
    this.freezeView();
    this.levelAnimation = this.isReduceMotionEnabled
      ? null
      : createTurnAnimation(this.levelPosition, position);
    if (this.isReduceMotionEnabled) this.levelPosition = position;
  }

  /** Stops inertia or a turn at its current position. Call it when a pointer goes down. */
  stopMotion(): void {
    this.levelAnimation = null;
  }

  /** Moves a frozen view with the pointer, by the movement since the last call. Ignored unless frozen. */
  dragView(segment: DragSegment): void {
    if (!this.isFrozen()) return;
    this.levelAnimation = null;
    this.levelPosition = computeDraggedPosition(this.levelPosition, segment, this.fovDeg);
  }

  /** Starts inertia. Ignored unless frozen. */
  releaseDrag(release: DragRelease): void {
    if (!this.isFrozen() || this.isReduceMotionEnabled) return;
    this.levelAnimation = createInertiaAnimation(this.levelPosition, release, this.fovDeg);
  }

  /** Sets the field of view, clamped to its limits. */
  setFov(fovDeg: number): void {
    this.fovDeg = clampValue(fovDeg, MIN_FOV_DEG, MAX_FOV_DEG);
  }

  /** Magnifies the picture by `scaleChange`, the pinch scale relative to the last call, in either mode. */
  zoomView(scaleChange: number): void {
    // Coincident pointers give a scale of 0, and then a ratio that is not finite.
    if (!Number.isFinite(scaleChange) || scaleChange <= 0) return;
    this.setFov(computeMagnifiedFovDeg(this.fovDeg, scaleChange));
  }

  private requestSensorTransition(): void {
    if (!this.isFrozen()) this.isTransitionRequested = true;
  }

  private advanceTarget(frameTimeMs: number): Quaternion {
    this.magneticAttitude = this.tracker.advanceToTime(frameTimeMs);
    if (this.magneticAttitude && !this.isFrozen()) {
      return addAzimuthOffset(this.magneticAttitude, this.declinationDeg + this.headingCorrectionDeg);
    }
    if (this.levelAnimation) {
      const { value, isFinished } = this.levelAnimation(frameTimeMs);
      this.levelPosition = value;
      if (isFinished) this.levelAnimation = null;
    }
    return createLevelOrientation(this.levelPosition);
  }

  private applyTransition(target: Quaternion, frameTimeMs: number): Quaternion {
    if (this.isTransitionRequested) this.startTransition(target);
    if (!this.transition) return target;

    const { value: offset, isFinished } = this.transition(frameTimeMs);
    if (isFinished) this.transition = null;
    return multiplyQuaternions(offset, target);
  }

  private startTransition(target: Quaternion): void {
    const isAnimated = !this.isReduceMotionEnabled && this.isVisibleRotation(target);
    this.transition = isAnimated ? createTransitionAnimation(this.camera.orientation, target) : null;
    this.isTransitionRequested = false;
  }

  private isVisibleRotation(orientation: Quaternion): boolean {
    const angleDeg = computeRotationAngleDeg(this.camera.orientation, orientation);
    return angleDeg > this.fovDeg * REDRAW_THRESHOLD_FRACTION;
  }
}
