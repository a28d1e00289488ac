import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';

import { searchAndPickPlace } from './placePicker';
import { createUserServices, launchApp, openTab, pressButton, type UserSetup } from './renderApp';

/** The full Moon is at 12:17 UTC, and belongs to tonight in both London and Sydney. */
export const FULL_MOON_MORNING: UserSetup = { timeUtc: '2027-01-22T09:00Z' };

/** Launches the app and waits for the content of the Calendar tab. */
export async function launchCalendar(services = createUserServices()): Promise<FakeServices> {
  await launchApp(services);
  await openTab('Calendar');
  await screen.findByText('Moon and Planets');
  return services;
}

/** On the Calendar tab, picks Sydney and waits for its content. */
export async function browseSydney(): Promise<void> {
  await pressButton(/Change place/);
  await searchAndPickPlace('sydney australia', /^Sydney$/);
  await screen.findByText('Shown in Sydney time');
}

export function setClockTime(services: FakeServices, timeUtc: string): Promise<void> {
  return act(async () => services.clock.setTimeMs(Date.parse(timeUtc)));
}
