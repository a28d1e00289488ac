import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from './renderApp';

export async function openReminders(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Reminders/);
}

/** On the Reminders screen, turns on full moons and waits for the scheduled list. */
export async function enableFullMoonReminders(): Promise<void> {
  await pressControl('switch', /^Full moons/);
  await screen.findByText(/^Scheduled · /);
}
