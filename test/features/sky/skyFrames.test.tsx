import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import { createLevelOrientation } from '@/core/sky/camera';
import { CAPE_TOWN, SYDNEY } from '@dev/samplePlaces';
import { createUserServices, openTab } from '@test/support/renderApp';
import {
  countFrames,
  createSkyDriver,
  getLastFrame,
  getScene,
  launchSky,
  readFrameText,
  setUpSkyTests,
} from '@test/support/skyDriver';
import { listLabelTexts } from '@test/support/skyScenes';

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
