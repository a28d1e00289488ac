import Slider from '@react-native-community/slider';
import * as skia from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { convertEnuToHorizontal, type HorizontalPosition } from '@/core/astronomy/coordinates';
import { getObjectPosition } from '@/core/catalog/observation';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Place } from '@/core/places/place';
import { computeMagneticDeclinationDeg } from '@/core/pointing/magneticDeclination';
import { createLevelOrientation } from '@/core/sky/camera';
import { projectEnuToScreen, type ScreenPoint } from '@/core/sky/projection';
import type { SceneRequest, SkyScene } from '@/core/sky/scene/types';
import { getObjectDirectionEnu } from '@/core/sky/skyState';
import { memoizeLoad } from '@/data/memoizeLoad';
import type { SkyDrawingOptions } from '@/drawing/sky/drawSky';
import * as skyResources from '@/drawing/sky/resources';
import * as skyRenderer from '@/drawing/sky/skyRenderer';
import { LONDON } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import type { FakeServices } from '@test/fakes/fakeServices';
import { unprojectScreenToEnu } from '@test/support/unprojection';

import { createUserServices, launchApp, pressButton, type UserSetup } from './renderApp';
import { SKY_VIEWPORT, startSkyLayout } from './skyScreen';

/** Recording a frame is slow under Jest, so these tests run at a low frame rate. */
const FRAME_INTERVAL_MS = 200;
/** Longer than any camera transition or label fade. */
const SETTLE_DURATION_MS = 1500;

interface RecordedFrame extends skyRenderer.SkyFrame {
  readonly request: SceneRequest;
  readonly options: SkyDrawingOptions;
}

let recordedFrames: RecordedFrame[] = [];

/** Runs each test of the file on fake timers, and records the frames that the real renderer draws. */
export function setUpSkyTests(): void {
  // Rasterizing the sprite atlas takes a quarter of a test's time, so the launches of a file share their resources.
  const { loadSkyResources } = skyResources;
  const loadSharedResources = memoizeLoad(() => loadSkyResources(skia, readAssetFile));
  jest.spyOn(skyResources, 'loadSkyResources').mockImplementation(loadSharedResources);
  beforeAll(() => loadSharedResources());

  const { createSkyRenderer } = skyRenderer;
  jest.spyOn(skyRenderer, 'createSkyRenderer').mockImplementation((resources, catalog) => {
    const renderer = createSkyRenderer(resources, catalog);
    return {
      renderFrame(request, options) {
        const frame = renderer.renderFrame(request, options);
        recordedFrames.push({ request, options, ...frame });
        return frame;
      },
    };
  });

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    global.requestAnimationFrame = (callback) =>
      Number(setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS));
    global.cancelAnimationFrame = (requestId) => clearTimeout(requestId ?? undefined);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    recordedFrames = [];
  });
}

export function countFrames(): number {
  return recordedFrames.length;
}

export function getLastFrame(): RecordedFrame {
  return recordedFrames[recordedFrames.length - 1];
}

export function getScene(): SkyScene {
  return getLastFrame().scene;
}

export function getViewCenter(): HorizontalPosition {
  const center = { x: SKY_VIEWPORT.width / 2, y: SKY_VIEWPORT.height / 2 };
  return convertEnuToHorizontal(unprojectScreenToEnu(getScene().projection, center));
}

export function getScreenPoint(object: SkyObjectRef): ScreenPoint {
  const { catalog, projection, state } = getScene();
  return projectEnuToScreen(projection, getObjectDirectionEnu(catalog, state, object));
}

/** Returns the text of the `FrameText` named `label`. */
export function readFrameText(label: 'Facing' | 'Distance'): string {
  return screen.getByLabelText(label).props.jestAnimatedProps.value.text;
}

export function listAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
}

/** Returns the actions of a user who holds the phone at `place`. Each waits until the map is at rest. */
export function createSkyDriver(services: FakeServices, place: Place) {
  async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
    await act(() => Promise.allSettled(services.readAssetBytes.mock.results.map(({ value }) => value)));
    await act(async () => jest.advanceTimersByTime(durationMs));
  }

  /** Emits one sample of a phone that points at the true `position`, and lets one frame pass. */
  function emitSample({ altitudeDeg, azimuthDeg }: HorizontalPosition, compassBiasDeg = 0): void {
    const declinationDeg = computeMagneticDeclinationDeg(place, services.clock.getTimeMs());
    const magneticPosition = { altitudeDeg, azimuthDeg: azimuthDeg - declinationDeg + compassBiasDeg };
    act(() => services.attitude.emitSample(createLevelOrientation(magneticPosition)));
    act(() => jest.advanceTimersByTime(FRAME_INTERVAL_MS));
  }

  async function pointAt(target: HorizontalPosition | SkyObjectRef, compassBiasDeg = 0): Promise<void> {
    const position = 'kind' in target ? getObjectPosition(getScene(), target) : target;
    emitSample(position, compassBiasDeg);
    await advanceTime();
  }

  async function fireGesture(name: string, events: Parameters<typeof fireGestureHandler>[1]): Promise<void> {
    act(() => fireGestureHandler(getByGestureTestId(`sky-${name}`), events));
    await advanceTime();
  }

  async function fireSliderEvent(
    eventName: 'slidingStart' | 'valueChange' | 'slidingComplete',
    value: number,
  ) {
    fireEvent(screen.UNSAFE_getByType(Slider), eventName, value);
    await advanceTime();
  }

  async function searchFor(query: string): Promise<void> {
    await pressButton('Search the sky');
    await screen.findByText('Tonight for you');
    fireEvent.changeText(screen.getByLabelText('Search by name'), query);
    await advanceTime();
  }

  async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await pressButton(name);
      await advanceTime();
    }
  }

  return {
    services,
    advanceTime,
    emitSample,
    fireSliderEvent,
    pointAt,
    pressButtons,
    searchFor,
    tapMap: (point: ScreenPoint) => fireGesture('tap', [{ state: State.ACTIVE, ...point }]),
    pinchMap: (scale: number) =>
      fireGesture('pinch', [{ state: State.ACTIVE, scale: 1 }, { scale }, { state: State.END }]),
    dragMap: (start: ScreenPoint, end: ScreenPoint) =>
      fireGesture('drag', [
        { state: State.ACTIVE, ...start, translationX: 0, translationY: 0 },
        { ...end, translationX: end.x - start.x, translationY: end.y - start.y },
        { state: State.END, ...end, velocityX: 0, velocityY: 0 },
      ]),
    async showMap(): Promise<void> {
      startSkyLayout();
      await advanceTime();
    },
    async reportNoSensors(): Promise<void> {
      act(() => services.attitude.emitUnavailable());
      await advanceTime();
    },
    async setClock(timeUtc: string): Promise<void> {
      await act(async () => services.clock.setTimeMs(Date.parse(timeUtc)));
      await advanceTime();
    },
  };
}

/** Launches the app and waits for the first frame of the map. */
export async function launchSky(setup: UserSetup = {}, services = createUserServices(setup)) {
  await launchApp(services);
  const driver = createSkyDriver(services, setup.ownPlace ?? LONDON);
  await driver.showMap();
  return driver;
}
