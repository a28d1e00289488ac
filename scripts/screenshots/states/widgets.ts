import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { openTab, pressButton, scrollToText, waitForText } from '@scripts/browser/actions';
import type { AppSetup } from '@scripts/browser/openApp';

import type { ScreenState } from '../screenState';

function defineScreenState(name: string, setup: AppSetup, text: string, showText = waitForText): ScreenState {
  return {
    name: `widgets-${name}`,
    setup,
    async navigate(page) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Widgets/);
      await showText(page, text);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  defineScreenState('dark-hours', { ownPlace: SYDNEY, timeUtc: '2027-01-12T08:00:00Z' }, 'of full darkness'),
  defineScreenState('event', { timeUtc: '2027-08-12T20:00:00Z' }, 'Perseids peak'),
  defineScreenState(
    'solar-eclipse',
    { ownPlace: LONDON, timeUtc: '2027-08-02T06:00:00Z' },
    'eclipse glasses',
  ),
  defineScreenState(
    'not-fully-dark',
    { ownPlace: LONDON, timeUtc: '2027-06-23T18:00:00Z' },
    'Not fully dark tonight',
  ),
  defineScreenState('how-to-add', {}, 'How to add one', scrollToText),
  defineScreenState('no-place', { ownPlace: null }, 'Set your location'),
  defineScreenState(
    'loading',
    { scenario: { faults: { pendingAssetPrefix: 'data/ephemeris' } } },
    'nights ahead',
  ),
  defineScreenState(
    'failed',
    { scenario: { faults: { failingAssetPrefix: 'data/ephemeris' } } },
    'couldn’t be updated',
  ),
];
