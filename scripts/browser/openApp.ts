import type { Page, ViewportSize } from 'playwright-core';

import type { Place } from '@/core/places/place';
import type { Settings } from '@/state/settingsStore';
import { MOAB } from '@dev/samplePlaces';
import type { Scenario } from '@dev/scenario';
import { buildStoredValues } from '@dev/storedValues';

import { PREVIEW_BACKEND_PORT } from './exportPreview';
import type { Preview } from './preview';

/** A moonless August evening, with the Milky Way in the south of Moab. */
const DEFAULT_TIME_UTC = '2027-08-06T04:40:00Z';
const DEFAULT_VIEWPORT: ViewportSize = { width: 390, height: 844 };
const NOTCH_INSETS = { top: 47, bottom: 34 };

export interface AppSetup {
  /** Defaults to a user who finished onboarding. */
  readonly settings?: Partial<Settings>;
  /** Also sets the phone's time zone. Defaults to Moab. */
  readonly ownPlace?: Place | null;
  readonly timeUtc?: string;
  readonly locale?: string;
  readonly scenario?: Scenario;
  /** Further storage entries, as `serializeRecord` writes them. */
  readonly storedValues?: Record<string, string>;
  /** The deep link that launches the app. */
  readonly launchUrl?: string;
  readonly viewport?: ViewportSize;
  readonly pixelRatio?: number;
}

export interface OpenedApp {
  readonly page: Page;
  /** The text of every console error and uncaught exception so far. */
  readonly errorMessages: readonly string[];
}

/** Opens the preview in a new phone-sized page. Backend requests fail unless a later `page.route` answers them. */
export async function openApp({ browser, url }: Preview, setup: AppSetup = {}): Promise<OpenedApp> {
  const { ownPlace = MOAB, timeUtc = DEFAULT_TIME_UTC, launchUrl } = setup;
  const storedValues = { ...buildStoredValues(ownPlace, setup.settings), ...setup.storedValues };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: setup.viewport ?? DEFAULT_VIEWPORT,
    deviceScaleFactor: setup.pixelRatio ?? 1,
    locale: setup.locale ?? 'en-US',
    timezoneId: (ownPlace ?? MOAB).timeZone,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });

  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });

  const scenario: Scenario = {
    timeMs: Date.parse(timeUtc),
    location: ownPlace?.source === 'gps' ? { status: 'located', observer: ownPlace } : { status: 'denied' },
    ...setup.scenario,
  };
  await page.addInitScript(`window.initialScenario = ${JSON.stringify(scenario)};`);
  await page.route(`http://127.0.0.1:${PREVIEW_BACKEND_PORT}/**`, (route) => route.abort('aborted'));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_INSETS });
  await page.goto(launchUrl ? `${url}/?${new URLSearchParams({ launchUrl })}` : url);
  return { page, errorMessages };
}

export function applyScenario(page: Page, scenario: Scenario): Promise<void> {
  return page.evaluate((changes) => window.applyScenario(changes), scenario);
}
