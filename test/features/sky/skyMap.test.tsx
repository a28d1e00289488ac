import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { createLevelOrientation } from '@/core/sky/camera';
import { CAPE_TOWN, SYDNEY } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { setFontScale } from '@test/support/fontScale';
import { createUserServices, openTab, pressControl, restartApp } from '@test/support/renderApp';
import {
  countFrames,
  createSkyDriver,
  getLastFrame,
  getScene,
  getScreenPoint,
  getViewCenter,
  launchSky,
  readFrameText,
  setUpSkyTests,
} from '@test/support/skyDriver';
import { ALNILAM, BETELGEUSE, listLabelTexts, SIRIUS } from '@test/support/skyScenes';
import { SKY_VIEWPORT } from '@test/support/skyScreen';

setUpSkyTests();

describe('frame loop', () => {
  async function launchProfiledSky() {
    const onRender = jest.fn();
    const services = createUserServices({ ownPlace: SYDNEY, timeUtc: '2027-01-08T12:00:00Z' });
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await screen.findByTestId('sky-screen');
    const sky = createSkyDriver(services, SYDNEY);
    await sky.showMap();

    /** Returns the number of React commits during a turn from azimuth 270° to 300°. */
    async function countRendersDuringTurn(): Promise<number> {
      await sky.pointAt({ altitudeDeg: 45, azimuthDeg: 270 });
      expect(onRender).toHaveBeenCalled();
      onRender.mockClear();
      for (let azimuthDeg = 272; azimuthDeg <= 300; azimuthDeg += 2) {
        sky.emitSample({ altitudeDeg: 45, azimuthDeg });
      }
      await sky.advanceTime();
      return onRender.mock.calls.length;
    }
    return { ...sky, countRendersDuringTurn };
  }

  it('updates the map and the heading without a React render', async () => {
    const sky = await launchProfiledSky();

    expect(await sky.countRendersDuringTurn()).toBe(0);
    expect(readFrameText('Facing')).toBe('Northwest · 300°');
  });

  it('updates the Aim distance without a React render', async () => {
    const sky = await launchProfiledSky();
    await sky.searchFor('betelgeuse');
    await sky.pressButtons('Guide me to Betelgeuse');
    const initialDistance = readFrameText('Distance');

    expect(await sky.countRendersDuringTurn()).toBe(0);
    expect(readFrameText('Distance')).not.toBe(initialDistance);
  });

  it('draws no frame for the samples of a stationary phone', async () => {
    const sky = await launchSky();
    const position = { altitudeDeg: 30, azimuthDeg: 100 };
    await sky.pointAt(position);
    const expectedFrameCount = countFrames();

    for (let index = 0; index < 40; index++) sky.emitSample(position);

    expect(countFrames()).toBe(expectedFrameCount);
  });

  it('disposes of a picture only after the next one has replaced it', async () => {
    const sky = await launchSky();
    const dispose = jest.spyOn(getLastFrame().picture, 'dispose');
    await sky.advanceTime();
    expect(dispose).not.toHaveBeenCalled();

    await sky.pointAt({ altitudeDeg: 30, azimuthDeg: 100 });
    await sky.advanceTime();

    expect(dispose).toHaveBeenCalledTimes(1);
  });

  it('stops the sensors and keep-awake on another tab', async () => {
    const { services } = await launchSky();
    expect(services.display.setKeepAwake).toHaveBeenLastCalledWith(true);

    await openTab('Charts');

    expect(services.attitude.countListeners()).toBe(0);
    expect(services.display.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('stops the sensors in the background and restarts them on resume', async () => {
    const { services } = await launchSky();

    await act(async () => services.lifecycle.setInForeground(false));
    expect(services.attitude.countListeners()).toBe(0);

    await act(async () => services.lifecycle.setInForeground(true));
    expect(services.attitude.countListeners()).toBe(1);
  });

  it('follows the clock between minute ticks while frozen', async () => {
    const sky = await launchSky();
    await sky.pressButtons('Freeze');
    const expectedTimeMs = sky.services.clock.getTimeMs() + 30_000;

    jest.spyOn(sky.services.clock, 'getTimeMs').mockReturnValue(expectedTimeMs);
    await sky.advanceTime();

    expect(getScene().state.timeMs).toBe(expectedTimeMs);
  });
});

describe('pointing', () => {
  it('shows a magnetic heading of 0° in Cape Town as 333°', async () => {
    const sky = await launchSky({ ownPlace: CAPE_TOWN });

    sky.services.attitude.emitSample(createLevelOrientation({ altitudeDeg: 20, azimuthDeg: 0 }));
    await sky.advanceTime();

    expect(readFrameText('Facing')).toBe('Northwest · 333°');
  });

  it('follows the phone again after Unfreeze', async () => {
    const sky = await launchSky();

    await sky.pressButtons('Freeze', 'Unfreeze');
    await sky.pointAt({ altitudeDeg: 20, azimuthDeg: 90 });

    expect(readFrameText('Facing')).toBe('East · 90°');
  });

  it('zooms in to a field of 20° with a pinch', async () => {
    const sky = await launchSky();

    await sky.pinchMap(100);

    expect(getLastFrame().request.camera.fovDeg).toBe(20);
  });

  it('starts frozen toward the equator with a notice if there are no sensors', async () => {
    const sky = await launchSky({ ownPlace: SYDNEY });

    await sky.reportNoSensors();

    expect(screen.getByText('No motion sensors')).toBeOnTheScreen();
    expect(screen.getByText('Frozen · drag to look around')).toBeOnTheScreen();
    expect(listLabelTexts(getScene())).toContain('N');
  });

  it('follows the phone if samples arrive after the no-sensor notice', async () => {
    const sky = await launchSky();
    await sky.reportNoSensors();

    await sky.pointAt({ altitudeDeg: 20, azimuthDeg: 90 });

    expect(screen.queryByText('No motion sensors')).toBeNull();
    expect(readFrameText('Facing')).toBe('East · 90°');
  });
});

describe('selection', () => {
  it('moves an object that the sheet would cover into the upper half', async () => {
    const sky = await launchSky();
    await sky.pointAt({ altitudeDeg: 40, azimuthDeg: 145 });
    expect(getScreenPoint(SIRIUS).y).toBeGreaterThan(600);

    await sky.tapMap(getScreenPoint(SIRIUS));

    expect(getScene().selectionRing?.y).toBeLessThan(SKY_VIEWPORT.height / 2);
  });

  it('holds the view while the sheet is open and releases it on Close', async () => {
    const sky = await launchSky();
    const loweredPosition = { altitudeDeg: -50, azimuthDeg: 180 };
    await sky.pointAt(ALNILAM);
    const expectedAltitudeDeg = getViewCenter().altitudeDeg;

    await sky.tapMap(getScreenPoint(BETELGEUSE));
    await sky.pointAt(loweredPosition);
    expect(getViewCenter().altitudeDeg).toBeCloseTo(expectedAltitudeDeg);

    await sky.pressButtons('Close');
    await sky.pointAt(loweredPosition);
    expect(getViewCenter().altitudeDeg).toBeCloseTo(-50, 1);
  });

  it('lets a screen reader list what is in view from the map and select from it', async () => {
    const sky = await launchSky();
    await sky.pointAt(ALNILAM);

    fireEvent(screen.getByLabelText('Sky map'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    await sky.pressButtons(/Betelgeuse/);

    expect(screen.getByRole('heading', { name: 'Betelgeuse' })).toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('draws a slider drag without saving it', async () => {
    const sky = await launchSky();
    const expectedSettings = sky.services.storage.values.get('settings');

    await sky.fireSliderEvent('valueChange', 2);

    expect(getLastFrame().request.limitMagnitude).toBe(2);
    expect(sky.services.storage.values.get('settings')).toBe(expectedSettings);
  });

  it('keeps a screen reader’s slider change across a restart', async () => {
    const sky = await launchSky();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await restartApp(sky.services);
    await sky.showMap();

    expect(getLastFrame().request.limitMagnitude).toBe(5);
  });

  it('hides the constellation lines from the layers sheet', async () => {
    const sky = await launchSky();

    await sky.pressButtons('Layers');
    await pressControl('switch', 'Constellation lines');
    await sky.advanceTime();

    expect(getScene().figures).toEqual([]);
  });

  it('sets the slider to the naked-eye limit of a Bortle 8 sky with Match my sky', async () => {
    const sky = await launchSky();

    await sky.pressButtons('Layers', /Match my sky/);

    expect(getLastFrame().request.limitMagnitude).toBe(4.3);
  });

  it('draws the map in night mode after one tap', async () => {
    const sky = await launchSky();

    await pressControl('switch', 'Night mode');
    await sky.advanceTime();

    expect(getLastFrame().options.isNightMode).toBe(true);
  });

  it('keeps labels out of the area of the controls', async () => {
    const sky = await launchSky();
    const layout = { x: 0, y: 400, width: 390, height: 444 };
    const countCoveredLabels = () =>
      getScene().labels.filter(({ bounds }) => bounds.y + bounds.height > layout.y).length;
    expect(countCoveredLabels()).toBeGreaterThan(0);

    fireEvent(screen.getByTestId('sky-bottom-area'), 'layout', { nativeEvent: { layout } });
    await sky.advanceTime();

    expect(countCoveredLabels()).toBe(0);
  });
});

describe('system text size', () => {
  const getSiriusLabelWidth = () => getScene().labels.find(({ text }) => text === 'Sirius')!.bounds.width;

  it.each([
    [0.8, 1],
    [1.5, 1.5],
    [3, 2],
  ])('at a fontScale of %d multiplies the width of a label by %d', async (fontScale, expectedRatio) => {
    const sky = await launchSky();
    await sky.pointAt(SIRIUS);
    const defaultWidth = getSiriusLabelWidth();

    act(() => setFontScale(fontScale));
    await sky.advanceTime();

    expect(getSiriusLabelWidth() / defaultWidth).toBeCloseTo(expectedRatio, 1);
  });
});

describe('states', () => {
  it('says by day when the stars come out', async () => {
    await launchSky({ timeUtc: '2027-01-08T12:00:00Z' });

    expect(screen.getByText(/The first come out today at 16:(4[6-9]|50)\./)).toBeOnTheScreen();
  });

  it('shows the estimated time zone first and the daytime note once that is dismissed', async () => {
    const ownPlace = { ...CAPE_TOWN, isTimeZoneEstimated: true };
    const sky = await launchSky({ ownPlace, timeUtc: '2027-01-08T12:00:00Z' });
    expect(screen.getByRole('alert')).toHaveTextContent(/^Time zone estimated/);

    await sky.pressButtons('Dismiss');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Daylight hides these stars/);
  });

  it('says that the location is stale after the permission is revoked', async () => {
    const services = createUserServices({ ownPlace: { ...CAPE_TOWN, source: 'gps' } });
    services.location.setResult({ status: 'denied' });

    await launchSky({}, services);

    expect(screen.getByText('Location isn’t updating')).toBeOnTheScreen();
  });

  it('names the time zone of a place that is not in the phone’s', async () => {
    const services = createUserServices({ ownPlace: SYDNEY });
    services.clock.setTimeZone('Europe/London');

    await launchSky({ ownPlace: SYDNEY }, services);

    expect(screen.getByText('Sydney · 08:00 Sydney time')).toBeOnTheScreen();
  });

  it('asks for a place instead of assuming one', async () => {
    await launchSky({ ownPlace: null });

    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
    expect(countFrames()).toBe(0);
  });

  it('draws the map when Try again follows a failed load', async () => {
    const services = createUserServices();
    services.readAssetBytes.mockRejectedValue(new Error('Simulated read error'));
    const sky = await launchSky({}, services);

    services.readAssetBytes.mockImplementation(readAssetFile);
    await sky.pressButtons('Try again');

    expect(getScene().stars.length).toBeGreaterThan(0);
  });

  it('explains a phone date outside 1900 to 2100', async () => {
    await launchSky({ timeUtc: '2150-01-01T00:00:00Z' });

    expect(screen.getByText(/covers the years 1900 to 2100/)).toBeOnTheScreen();
  });
});
