import { act, fireEvent, screen } from '@testing-library/react-native';

import { CAPE_TOWN, SYDNEY } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { setFontScale } from '@test/support/fontScale';
import { createUserServices, pressControl, restartApp } from '@test/support/renderApp';
import {
  countFrames,
  getLastFrame,
  getScene,
  getScreenPoint,
  getViewCenter,
  launchSky,
  setUpSkyTests,
} from '@test/support/skyDriver';
import { ALNILAM, BETELGEUSE, SIRIUS } from '@test/support/skyScenes';
import { SKY_VIEWPORT } from '@test/support/skyScreen';

setUpSkyTests();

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
