import Slider from '@react-native-community/slider';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { getObjectPosition } from '@/core/catalog/observation';
import { TOURS } from '@/core/learning/tours';
import { normalizeSignedDegrees } from '@/core/math/angles';
import * as localSky from '@/features/sky/useLocalSky';
import { TROMSO } from '@dev/samplePlaces';
import { DEFAULT_TIME_MS } from '@test/fakes/fakeServices';
import { openTab, type UserSetup } from '@test/support/renderApp';
import {
  getLastFrame,
  getScene,
  getViewCenter,
  launchSky,
  listAnnouncements,
  readFrameText,
  setUpSkyTests,
} from '@test/support/skyDriver';
import { listLabelTexts, SIRIUS } from '@test/support/skyScenes';

setUpSkyTests();

async function launchAim(name: string, setup?: UserSetup) {
  const sky = await launchSky(setup);
  await sky.searchFor(name);
  await sky.pressButtons(`Guide me to ${name}`);
  return sky;
}

function getPositionAboveSirius(offsetDeg: number) {
  const { altitudeDeg, azimuthDeg } = getObjectPosition(getScene(), SIRIUS);
  return { altitudeDeg: altitudeDeg + offsetDeg, azimuthDeg };
}

describe('search', () => {
  it('finds a nickname and says that the object is up', async () => {
    const sky = await launchSky();

    await sky.searchFor('north star');

    expect(screen.getByText(/North Star\s+Up now · halfway up in the north$/)).toBeOnTheScreen();
  });

  it('says when an object below the horizon rises', async () => {
    const sky = await launchSky({ timeUtc: '2027-01-28T12:00:00Z' });

    await sky.searchFor('moon');

    expect(screen.getByText(/Rises tomorrow at 01:0[1-5]/)).toBeOnTheScreen();
  });

  it('shows a free user a planet on the map with its sheet', async () => {
    const sky = await launchSky();
    await sky.searchFor('jupiter');

    await sky.pressButtons(/^Jupiter/);

    expect(screen.getByRole('heading', { name: 'Jupiter' })).toBeOnTheScreen();
    expect(listLabelTexts(getScene())).toContain('Jupiter');
  });

  it('offers no guide to the Sun', async () => {
    const sky = await launchSky();

    await sky.searchFor('sun');

    expect(screen.getByText('Sun')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Guide me to Sun' })).toBeNull();
  });

  it('suggests five objects for tonight, each with a time and Guide', async () => {
    const sky = await launchSky();

    await sky.searchFor('');

    expect(screen.getAllByText(/^Best at \d\d:\d\d · \w+$/)).toHaveLength(5);
    expect(screen.getAllByRole('button', { name: /^Guide me to/ })).toHaveLength(5);
  });

  it('explains why the midnight sun leaves no suggestions', async () => {
    const sky = await launchSky({ ownPlace: TROMSO, timeUtc: '2027-06-21T21:00:00Z' });

    await sky.searchFor('');

    expect(screen.getByText(/The Sun does not set tonight/)).toBeOnTheScreen();
  });
});

describe('Aim', () => {
  it('shows and announces the direction and the remaining angle', async () => {
    const sky = await launchAim('Sirius');

    await sky.pointAt(getPositionAboveSirius(40));

    expect(screen.getByText('Look lower for Sirius')).toBeOnTheScreen();
    expect(readFrameText('Distance')).toBe('40° to go');
    expect(screen.getByTestId('aim-arrow')).toHaveAnimatedStyle({ opacity: 1 });
    expect(listAnnouncements().at(-1)).toMatch(/^Look lower for Sirius\. \d+° to go\.$/);
  });

  it('stays on target from 5° to 7° with one haptic', async () => {
    const sky = await launchAim('Sirius');

    for (const offsetDeg of [4.5, 6.5, 4.5, 6.5]) await sky.pointAt(getPositionAboveSirius(offsetDeg));

    expect(screen.getByText('On target')).toBeOnTheScreen();
    expect(screen.getByTestId('aim-arrow')).toHaveAnimatedStyle({ opacity: 0 });
    expect(sky.services.haptics.playHaptic.mock.calls.filter(([kind]) => kind === 'success')).toHaveLength(1);
  });

  it('gives drag instructions without sensors', async () => {
    const sky = await launchAim('Sirius');

    await sky.reportNoSensors();

    expect(screen.getByText('Drag the sky right for Sirius')).toBeOnTheScreen();
  });

  it('says when a target below the horizon rises', async () => {
    await launchAim('Moon', { timeUtc: '2027-01-28T12:00:00Z' });

    expect(screen.getByText(/^Below the horizon · Rises tomorrow at 01:0[1-5]$/)).toBeOnTheScreen();
  });

  it('warns about a target near the Sun', async () => {
    await launchAim('Moon', { timeUtc: '2027-01-08T12:00:00Z' });

    expect(screen.getByText(/Never look at the Sun/)).toBeOnTheScreen();
  });

  it('draws a target that the slider would hide', async () => {
    const sky = await launchAim('Sirius', { settings: { limitMag: -1.5 } });

    await sky.pointAt(SIRIUS);

    expect(getScene().stars).toHaveLength(1);
  });

  it('can be cancelled', async () => {
    const sky = await launchAim('Sirius');

    await sky.pressButtons('Stop guiding');

    expect(screen.queryByTestId('aim-arrow')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('ends with the back button', async () => {
      await launchAim('Sirius');

      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.queryByTestId('aim-arrow')).toBeNull();
    });
  }

  it('opens the paywall for a planet instead of the arrow', async () => {
    const sky = await launchSky();
    await sky.searchFor('saturn');

    await sky.pressButtons('Guide me to Saturn, Premium');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('aim-arrow', { includeHiddenElements: true })).toBeNull();
  });
});

describe('time control', () => {
  const TWO_HOURS_LATER_MS = Date.parse('2027-01-08T23:00:00Z');

  async function startScrubbing() {
    const sky = await launchSky();
    await sky.pressButtons('Change time');
    const startValue: number = screen.UNSAFE_getByType(Slider).props.value;
    await sky.fireSliderEvent('slidingStart', startValue);
    return { sky, startValue };
  }

  it('scrubs the map and the readout without rendering the screen', async () => {
    const { sky, startValue } = await startScrubbing();
    const useLocalSky = jest.spyOn(localSky, 'useLocalSky');

    await sky.fireSliderEvent('valueChange', startValue + 120);

    expect(getScene().state.timeMs).toBe(TWO_HOURS_LATER_MS);
    expect(screen.getByText('Fri, Jan 8 · 23:00')).toBeOnTheScreen();
    expect(useLocalSky).not.toHaveBeenCalled();
    useLocalSky.mockRestore();
  });

  it('returns to the live sky with Back to now', async () => {
    const { sky, startValue } = await startScrubbing();
    await sky.fireSliderEvent('slidingComplete', startValue + 120);

    await sky.pressButtons('Back to now');

    expect(getScene().state.timeMs).toBe(DEFAULT_TIME_MS);
    expect(screen.queryByText('Preview')).toBeNull();
  });

  it('guides to where an object is at the previewed time', async () => {
    const { sky, startValue } = await startScrubbing();
    await sky.fireSliderEvent('slidingComplete', startValue + 120);
    await sky.searchFor('sirius');

    await sky.pressButtons(/^Sirius/, 'Guide me there');

    expect(getLastFrame().request.targetObject).toEqual(SIRIUS);
    expect(getScene().state.timeMs).toBe(TWO_HOURS_LATER_MS);
  });

  it('shows a picked date in another decade at the same local time', async () => {
    const sky = await launchSky();

    await sky.pressButtons(
      'Change time',
      'Pick a date',
      'Previous decade',
      'Previous month',
      'Sunday, December 25, 2016',
    );

    expect(getScene().state.timeMs).toBe(Date.parse('2016-12-25T21:00:00Z'));
  });

  it('opens an event’s moment and direction, and Back to now releases the view', async () => {
    const sky = await launchSky({ timeUtc: '2027-08-02T06:00:00Z' });
    await openTab('Calendar');

    await sky.pressButtons(/solar eclipse/i, 'Show in sky');
    expect(new Date(getScene().state.timeMs).toISOString()).toMatch(/^2027-08-02T(08:5|09:0)/);
    expect(getViewCenter().azimuthDeg).toBeCloseTo(getScene().state.bodies.sun.azimuthDeg, 0);

    await sky.pressButtons('Back to now');
    expect(screen.getByRole('button', { name: 'Freeze' })).toBeOnTheScreen();
  });

  it('stores nothing about a preview', async () => {
    const sky = await launchSky();
    const expectedValues = new Map(sky.services.storage.values);

    await sky.pressButtons('Change time', 'Next day');

    expect(screen.getByText('Sat, Jan 9 · 21:00')).toBeOnTheScreen();
    expect(sky.services.storage.values).toEqual(expectedValues);
  });
});

describe('compass alignment', () => {
  const COMPASS_BIAS_DEG = 25;

  async function alignOnSirius(altitudeErrorDeg = 0) {
    const sky = await launchSky();
    await sky.pressButtons('Layers', /Sky looks off/, /^Sirius/);
    await sky.pointAt(getPositionAboveSirius(altitudeErrorDeg), COMPASS_BIAS_DEG);
    await sky.pressButtons('Align');

    async function measureHeadingErrorDeg(azimuthDeg: number): Promise<number> {
      await sky.pointAt({ altitudeDeg: 5, azimuthDeg }, COMPASS_BIAS_DEG);
      return Math.abs(normalizeSignedDegrees(getViewCenter().azimuthDeg - azimuthDeg));
    }
    return { ...sky, measureHeadingErrorDeg };
  }

  it('leaves under 1° of a 25° bias around the whole horizon', async () => {
    const sky = await alignOnSirius();

    for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += 45) {
      expect(await sky.measureHeadingErrorDeg(azimuthDeg)).toBeLessThan(1);
    }
  });

  it('shows the correction, which can be reset', async () => {
    const sky = await alignOnSirius();

    await sky.pressButtons('Compass corrected by 25°', 'Reset compass', 'Close');

    expect(await sky.measureHeadingErrorDeg(90)).toBeCloseTo(COMPASS_BIAS_DEG, 1);
  });

  it('drops the correction at sunrise', async () => {
    const sky = await alignOnSirius();

    await sky.setClock('2027-01-09T07:55:00Z');
    expect(await sky.measureHeadingErrorDeg(90)).toBeLessThan(1);

    await sky.setClock('2027-01-09T08:10:00Z');
    expect(await sky.measureHeadingErrorDeg(90)).toBeCloseTo(COMPASS_BIAS_DEG, 1);
  });

  it('refuses a sighting far above the reference', async () => {
    await alignOnSirius(20);

    expect(screen.getByText(/pointing too high/)).toBeOnTheScreen();
    expect(screen.queryByText(/Compass corrected/)).toBeNull();
  });
});

describe('star-hops', () => {
  const tour = TOURS.find(({ id }) => id === 'dipperToPolaris')!;

  async function launchTour() {
    const sky = await launchSky();
    await sky.searchFor('');
    await sky.pressButtons(/Big Dipper to Polaris/);
    return sky;
  }

  it('advances at each target until the tour is complete', async () => {
    const sky = await launchTour();

    for (const { instruction, target } of tour.steps) {
      expect(await screen.findByText(instruction)).toBeOnTheScreen();
      await sky.pointAt(target);
    }

    expect(await screen.findByText('Star-hop complete')).toBeOnTheScreen();
  });

  it('draws the hop to the current target', async () => {
    const sky = await launchTour();

    await sky.pressButtons('Next', 'Next');
    await sky.pointAt(tour.steps[1].target);

    expect(getScene().starHop.currentPoints).not.toEqual([]);
  });

  it('does not advance while the user is off target', async () => {
    const sky = await launchTour();

    await sky.advanceTime(5000);
    await sky.advanceTime(5000);

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('offers no tour by day', async () => {
    const sky = await launchSky({ timeUtc: '2027-01-08T12:00:00Z' });

    await sky.searchFor('');

    expect(screen.getAllByText(/^Ready from \d\d:\d\d$/)).toHaveLength(3);
    expect(TOURS.filter(({ title }) => screen.queryByRole('button', { name: title }))).toEqual([]);
  });
});
