import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { Place } from '@/core/places/place';
import type { Settings } from '@/state/settingsStore';
import { LONDON } from '@dev/samplePlaces';
import { buildStoredValues } from '@dev/storedValues';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

export interface UserSetup {
  /** Also sets the phone's time zone. Defaults to London. */
  readonly ownPlace?: Place | null;
  readonly settings?: Partial<Settings>;
  /** Defaults to `DEFAULT_TIME_MS`. */
  readonly timeUtc?: string;
}

/** Returns the services of a free user who finished onboarding. `createFakeServices` is a fresh install. */
export function createUserServices({ ownPlace = LONDON, settings, timeUtc }: UserSetup = {}): FakeServices {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(buildStoredValues(ownPlace, settings))) {
    services.storage.values.set(key, value);
  }
  if (timeUtc) services.clock.setTimeMs(Date.parse(timeUtc));
  if (ownPlace) services.clock.setTimeZone(ownPlace.timeZone);
  if (ownPlace?.source === 'gps') services.location.setResult({ status: 'located', observer: ownPlace });
  return services;
}

/** Renders the whole app and waits for its first screen. */
export async function launchApp(services = createUserServices()): Promise<FakeServices> {
  services.display.hideSplashScreen.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.display.hideSplashScreen).toHaveBeenCalled());
  return services;
}

/** Unmounts the app and launches it again on the same storage. */
export async function restartApp(services: FakeServices): Promise<void> {
  await flushPromises();
  screen.unmount();
  await launchApp(services);
}

export function flushPromises(): Promise<void> {
  return act(async () => {});
}

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role: 'button' | 'radio' | 'switch' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}
