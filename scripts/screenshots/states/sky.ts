import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { getEventUrl } from '@/core/links/deepLinks';
import { LONDON } from '@dev/samplePlaces';
import { pressButton, waitForText } from '@scripts/browser/actions';
import type { AppSetup } from '@scripts/browser/openApp';
import { tapObject, waitForHeading, waitForSheet } from '@scripts/browser/sky';

import type { ScreenState } from '../screenState';

const WINTER_EVENING_UTC = '2027-01-09T04:30:00Z';
const DARK_SKY_LIMIT = 5.8;
const SOUTH_POSE = { altitudeDeg: 24, azimuthDeg: 176 };
const IN_VIEW_ROW = /What’s in view/;
const ALIGNMENT_ROW = /Sky looks off/;
const SHEET_BUTTON_NAMES = ['Layers', 'Pick a date', IN_VIEW_ROW, ALIGNMENT_ROW];

function createMapState(name: string, setup: AppSetup): ScreenState {
  return {
    name: `sky-${name}`,
    setup: { scenario: { pose: SOUTH_POSE }, ...setup },
    navigate: (page) => waitForHeading(page),
  };
}

/** Returns the state that shows `text` after the buttons in `buttonNames` are pressed. */
function createPanelState(
  name: string,
  buttonNames: (string | RegExp)[],
  text: string,
  setup?: AppSetup,
): ScreenState {
  return {
    ...createMapState(name, setup ?? {}),
    async navigate(page) {
      for (const buttonName of buttonNames) {
        await pressButton(page, buttonName);
        if (SHEET_BUTTON_NAMES.includes(buttonName)) await waitForSheet(page);
      }
      await waitForText(page, text);
    },
  };
}

function createSelectionState(name: string, object: SkyObjectRef, timeUtc: string): ScreenState {
  return {
    ...createMapState(name, { timeUtc }),
    async navigate(page) {
      await tapObject(page, object, timeUtc);
      await waitForText(page, 'Guide me there');
      await waitForSheet(page);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  createMapState('style-deep-space', { settings: { limitMag: DARK_SKY_LIMIT } }),
  ...(['parchment', 'technical', 'vibrant', 'clean'] as const).map((style) =>
    createMapState(`style-${style}`, { settings: { style, limitMag: DARK_SKY_LIMIT } }),
  ),
  createMapState('twilight', {
    timeUtc: '2027-08-06T03:05:00Z',
    scenario: { pose: { altitudeDeg: 20, azimuthDeg: 255 } },
  }),
  createMapState('city', { ownPlace: LONDON, timeUtc: '2027-01-08T22:30:00Z' }),
  createPanelState('daytime', [], 'Daylight hides these stars', { timeUtc: '2027-01-08T19:00:00Z' }),
  createPanelState('frozen', ['Freeze'], 'Unfreeze'),
  createPanelState('no-sensors', [], 'No motion sensors', { scenario: { pose: 'unavailable' } }),
  createPanelState('estimated-time-zone', [], 'Time zone estimated', {
    ownPlace: { ...LONDON, timeZone: 'Etc/GMT', isTimeZoneEstimated: true },
  }),
  createPanelState('no-place', [], 'Where are you?', { ownPlace: null }),
  createPanelState('loading', [], 'Placing the stars', {
    scenario: { faults: { pendingAssetPrefix: 'data/stars' } },
  }),
  createPanelState('error', [], 'Couldn’t load the sky', {
    scenario: { faults: { failingAssetPrefix: 'data/stars' } },
  }),
  createSelectionState('object-star', { kind: 'star', id: 27989 }, WINTER_EVENING_UTC),
  createSelectionState('object-planet', { kind: 'body', id: 'saturn' }, WINTER_EVENING_UTC),
  createSelectionState('object-moon', { kind: 'body', id: 'moon' }, '2027-01-18T04:30:00Z'),
  createPanelState('layers', ['Layers'], 'Match my sky'),
  createPanelState('in-view', ['Layers', IN_VIEW_ROW], 'Antares'),
  createPanelState('time', ['Change time'], 'Pick a date'),
  createPanelState('time-preview', ['Change time', 'Next day'], 'Back to now'),
  createPanelState('time-preview-collapsed', ['Change time', 'Next day', 'Change time'], 'Freeze'),
  createPanelState('time-event-preview', ['Show in sky'], 'Back to now', {
    launchUrl: getEventUrl('meteorShower-PER-2027-08-13'),
  }),
  createPanelState('time-date-picker', ['Change time', 'Pick a date'], 'August'),
  createPanelState('alignment', ['Layers', ALIGNMENT_ROW], 'Pick one you can see'),
  createPanelState('alignment-daytime', ['Layers', ALIGNMENT_ROW], 'Nothing to align on', {
    timeUtc: '2027-01-08T19:00:00Z',
  }),
  createPanelState('alignment-refused', ['Layers', ALIGNMENT_ROW, /Altair/, 'Align'], 'pointing too low'),
  createPanelState('alignment-done', ['Layers', ALIGNMENT_ROW, /Antares/, 'Align'], 'Compass corrected'),
];
