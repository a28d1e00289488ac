import path from 'node:path';

import type { Page } from 'playwright-core';

import { type AppSetup, openApp, type OpenedApp } from '@scripts/browser/openApp';
import type { Preview } from '@scripts/browser/preview';

export const STATE_DIRECTORY = path.join(__dirname, 'states');

/** Longer than a fade and a sheet's spring. */
const SETTLE_DURATION_MS = 700;

/** A screen in one of its states. Each module of `states/` exports an array of them as `SCREEN_STATES`. */
export interface ScreenState {
  /** In kebab case, starting with the feature's name. */
  readonly name: string;
  readonly setup?: AppSetup;
  /** Drives the launched app to the state, and waits until its content is on screen. */
  navigate(page: Page): Promise<void>;
}

export async function openScreenState(
  preview: Preview,
  state: ScreenState,
  overrides: AppSetup,
): Promise<OpenedApp> {
  const settings = { ...state.setup?.settings, ...overrides.settings };
  const app = await openApp(preview, { ...state.setup, ...overrides, settings });
  try {
    await state.navigate(app.page);
  } catch (error) {
    await app.page.close();
    throw new Error([`State "${state.name}" was not reached: ${error}`, ...app.errorMessages].join('\n'));
  }
  await app.page.waitForTimeout(SETTLE_DURATION_MS);
  return app;
}
