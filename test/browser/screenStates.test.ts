import { countNonRedPixels, listControlDefects } from '@scripts/browser/audits';
import { openScreenState, type ScreenState, STATE_DIRECTORY } from '@scripts/screenshots/screenState';
import { listModuleNames } from '@scripts/support/modules';
import { setUpPreview } from '@test/support/preview';

/** One state for each tab, sheet, dialog and photo, and the paywall. `npm run screenshots` audits all the others. */
const AUDITED_STATE_NAMES = {
  tabs: ['sky-style-parchment', 'calendar-locked', 'charts-empty', 'settings-free'],
  sheets: [
    'sky-object-moon',
    'sky-layers',
    'sky-in-view',
    'sky-time-date-picker',
    'sky-alignment',
    'charts-consent',
    'dark-places-options',
    'settings-credits-notice',
  ],
  dialogs: [
    'charts-delete',
    'places-coordinates-offline',
    'reminders-bell-denied',
    'settings-offer-code-invalid',
  ],
  photos: ['charts-solving', 'charts-result-object', 'calendar-event-lunar-eclipse'],
  paywall: ['paywall-plans'],
};

const screenStates: ScreenState[] = listModuleNames(STATE_DIRECTORY).flatMap(
  (moduleName) => jest.requireActual(`${STATE_DIRECTORY}/${moduleName}`).SCREEN_STATES,
);
const getPreview = setUpPreview();

describe.each(Object.values(AUDITED_STATE_NAMES).flat())('%s in night mode', (stateName) => {
  let screenshot: Buffer;
  let controlDefects: string[];

  beforeAll(async () => {
    const state = screenStates.find(({ name }) => name === stateName)!;
    const { page } = await openScreenState(getPreview(), state, { settings: { nightMode: true } });
    screenshot = await page.screenshot();
    controlDefects = await listControlDefects(page);
    await page.close();
  });

  it('has green and blue of 0 in every pixel', async () => {
    expect(await countNonRedPixels(screenshot)).toBe(0);
  });

  it('gives every control a name, a state and a 44-point target', () => {
    expect(controlDefects).toEqual([]);
  });
});
