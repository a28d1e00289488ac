import { createStore } from 'zustand';

import { getObjectPosition, type ObservedSky } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Rectangle } from '@/core/labels/geometry';
import { clampValue } from '@/core/math/scalars';
import { type AimGuidance, computeAimGuidance } from '@/core/pointing/aimGuidance';
import { CameraController } from '@/core/pointing/cameraController';
import { getStartingPosition } from '@/core/pointing/levelView';
import type { SkyCamera } from '@/core/sky/camera';
import type { SceneRequest } from '@/core/sky/scene/types';
import { computeSkyState, type SkyState } from '@/core/sky/skyState';
import { MS_PER_DAY, MS_PER_SECOND } from '@/core/time/intervals';
import type { SkyDrawingOptions } from '@/drawing/sky/drawSky';
import type { SkyFrame, SkyRenderer } from '@/drawing/sky/skyRenderer';
import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscriptions';

import {
  computeArrowLimits,
  type ControlAreaName,
  type ControlAreas,
  getArrowArea,
  listControlAreas,
} from './controlAreas';

/** The sky turns by about 0.2 points in this time, per degree of the field of view. */
const CLOCK_REDRAW_MS_PER_FOV_DEG = 60;

/** The part of a frame that React state decides. */
export interface FrameInputs {
  readonly renderer: SkyRenderer;
  readonly sky: ObservedSky;
  /** True if the map follows the clock from the time of `sky`. */
  readonly isLive: boolean;
  /** The object that the arrow leads to. */
  readonly aimObject: SkyObjectRef | null;
  readonly request: Omit<SceneRequest, 'state' | 'camera'>;
  readonly options: SkyDrawingOptions;
}

/** The value of a slider that is being dragged. */
interface SliderDrafts {
  readonly timeMs?: number;
  readonly limitMagnitude?: number;
}

export interface FrameOutput extends Partial<SkyFrame> {
  readonly camera: SkyCamera;
  readonly guidance: AimGuidance | null;
}

/** Draws the map outside React, at most once per animation frame and only if something changed. */
export class FrameLoop {
  /** The last frame. */
  readonly output;

  private readonly controller: CameraController;
  private state: SkyState;
  private drafts: SliderDrafts = {};
  private controlAreas: ControlAreas = {};
  private frameRequestId: number | null = null;
  private isRunning = false;
  private needsRedraw = true;

  constructor(
    private readonly clock: Clock,
    private inputs: FrameInputs,
  ) {
    this.state = inputs.sky.state;
    this.controller = new CameraController(getStartingPosition(this.state.site.latitudeDeg));
    this.output = createStore<FrameOutput>(() => ({ camera: this.controller.getCamera(), guidance: null }));
  }

  /** Changes made while the loop is stopped are drawn when it starts again. */
  startFrames(): Unsubscribe {
    const clockTimer = setInterval(() => this.checkClock(), MS_PER_SECOND);
    this.isRunning = true;
    this.requestRedraw();
    return () => {
      clearInterval(clockTimer);
      if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
      this.frameRequestId = null;
      this.isRunning = false;
    };
  }

  /** A new sky or limit magnitude replaces the corresponding draft. */
  setInputs(inputs: FrameInputs): void {
    const { sky, request, aimObject } = this.inputs;
    if (inputs.sky !== sky) {
      this.state = inputs.sky.state;
      this.setDrafts({ timeMs: undefined });
    }
    if (inputs.request.limitMagnitude !== request.limitMagnitude) {
      this.setDrafts({ limitMagnitude: undefined });
    }
    if (inputs.aimObject !== aimObject) this.output.setState({ guidance: null });
    this.inputs = inputs;
    this.requestRedraw();
  }

  setDrafts(changes: SliderDrafts): void {
    this.drafts = { ...this.drafts, ...changes };
    this.requestRedraw();
  }

  setControlArea(name: ControlAreaName, area: Rectangle | undefined): void {
    this.controlAreas = { ...this.controlAreas, [name]: area };
    this.requestRedraw();
  }

  getControlAreas(): ControlAreas {
    return this.controlAreas;
  }

  /** Calls `operation` with the camera controller, and schedules the frame that shows its effect. */
  controlCamera<Result>(operation: (controller: CameraController) => Result): Result {
    const wasFrozen = this.controller.isFrozen();
    const result = operation(this.controller);
    // The Aim instruction depends on the mode, even if the camera does not move.
    if (this.controller.isFrozen() === wasFrozen) this.requestFrame();
    else this.requestRedraw();
    return result;
  }

  private getSkyTimeMs(): number {
    const { timeMs } = this.inputs.sky.state;
    if (this.drafts.timeMs !== undefined) return this.drafts.timeMs;
    // After a jump of the clock, the loaded ephemeris may not cover it until new inputs arrive.
    return this.inputs.isLive ? clampValue(this.clock.getTimeMs(), timeMs, timeMs + MS_PER_DAY) : timeMs;
  }

  private checkClock(): void {
    const maxLagMs = this.controller.getCamera().fovDeg * CLOCK_REDRAW_MS_PER_FOV_DEG;
    if (Math.abs(this.getSkyTimeMs() - this.state.timeMs) >= maxLagMs) this.requestRedraw();
  }

  private requestRedraw(): void {
    this.needsRedraw = true;
    this.requestFrame();
  }

  private requestFrame(): void {
    if (!this.isRunning) return;
    this.frameRequestId ??= requestAnimationFrame((frameTimeMs) => this.handleFrame(frameTimeMs));
  }

  private handleFrame(frameTimeMs: number): void {
    const { needsRedraw } = this;
    this.frameRequestId = null;
    this.needsRedraw = false;
    if (needsRedraw) this.updateSkyState();
    if (this.controller.advanceToTime(frameTimeMs) || needsRedraw) this.drawFrame(frameTimeMs);
    if (this.controller.isAnimating()) this.requestFrame();
  }

  private updateSkyState(): void {
    const timeMs = this.getSkyTimeMs();
    if (timeMs === this.state.timeMs) return;
    this.state = computeSkyState(this.inputs.sky.ephemeris, this.state.site, timeMs);
  }

  private computeGuidance(camera: SkyCamera): AimGuidance | null {
    const { aimObject, request, sky } = this.inputs;
    if (!aimObject) return null;
    const query = {
      camera,
      target: getObjectPosition({ catalog: sky.catalog, state: this.state }, aimObject),
      viewport: request.viewport,
      isFrozen: this.controller.isFrozen(),
      ...computeArrowLimits(this.controlAreas, request.viewport),
    };
    return computeAimGuidance(query, this.output.getState().guidance?.direction ?? null);
  }

  private drawFrame(frameTimeMs: number): void {
    const { renderer, request, options } = this.inputs;
    const camera = this.controller.getCamera();
    const guidance = this.computeGuidance(camera);
    const excludedAreas = listControlAreas(this.controlAreas);
    const hasAimRing = guidance?.direction === 'onTarget';
    if (guidance && !hasAimRing) excludedAreas.push(getArrowArea(guidance.arrowPoint));

    const limitMagnitude = this.drafts.limitMagnitude ?? request.limitMagnitude;
    const frame = renderer.renderFrame(
      {
        ...request,
        state: this.state,
        camera,
        limitMagnitude,
        hasAimRing,
        excludedAreas,
        animationTimeMs: frameTimeMs,
      },
      options,
    );
    this.output.setState({ ...frame, camera, guidance });
    if (frame.scene.isAnimating) this.requestRedraw();
  }
}
