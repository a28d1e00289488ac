import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';

import { createUserServices, launchApp, openTab } from './renderApp';

/** Launches the app and waits for the content of the Calendar tab. */
export async function launchCalendar(services = createUserServices()): Promise<FakeServices> {
  await launchApp(services);
  await openTab('Calendar');
  await screen.findByText('Moon and Planets');
  return services;
}

export function setClockTime(services: FakeServices, timeUtc: string): Promise<void> {
  return act(async () => services.clock.setTimeMs(Date.parse(timeUtc)));
}
