import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import {
  createUserServices,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '@test/support/renderApp';

jest.mock('@/screens/TermsScreen', () => ({
  TermsScreen() {
    throw new Error('Simulated render error');
  },
}));

describe('error boundary', () => {
  it('returns to the Sky tab after a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp();
    await openTab('Settings');
    await pressButton(/^Terms/);
    consoleError.mockRestore();

    await pressButton('Back to the sky');

    expect(await screen.findByRole('tab', { name: 'Sky' })).toBeSelected();
  });
});

describe('full disk', () => {
  async function changeSettingOnFullDisk(): Promise<FakeServices> {
    const services = await launchApp();
    await openTab('Settings');
    services.storage.isDiskFull = true;
    await pressControl('radio', 'Sparkle');
    return services;
  }

  it('shows that a change was not saved', async () => {
    await changeSettingOnFullDisk();

    expect(await screen.findByText('Couldn’t save your changes')).toBeOnTheScreen();
  });

  it('saves the change on retry', async () => {
    const services = await changeSettingOnFullDisk();
    services.storage.isDiskFull = false;

    await pressButton('Try again');
    await restartApp(services);
    await openTab('Settings');

    expect(await screen.findByRole('radio', { name: 'Sparkle' })).toBeChecked();
  });

  it('does not prevent the app from starting', async () => {
    const services = createUserServices();
    services.storage.isDiskFull = true;

    await launchApp(services);

    expect(await screen.findByRole('tab', { name: 'Sky' })).toBeSelected();
  });
});

describe('usage statistics', () => {
  const listEvents = ({ backend }: FakeServices) => backend.sendUsageEvent.mock.calls.map(([event]) => event);

  async function launchWithStatistics(): Promise<FakeServices> {
    const services = await launchApp(createUserServices({ settings: { analyticsOn: true } }));
    await waitFor(() => expect(listEvents(services)).toHaveLength(2));
    return services;
  }

  it('sends only the feature name, device details and a hashed ID', async () => {
    const services = await launchWithStatistics();

    expect(listEvents(services)[0]).toEqual({
      feature: expect.stringMatching(/^(app|sky)\.open$/),
      device: services.deviceInfo.details,
      deviceId: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  it('keeps the ID across a restart', async () => {
    const services = await launchWithStatistics();

    await restartApp(services);
    await waitFor(() => expect(listEvents(services)).toHaveLength(4));

    expect(new Set(listEvents(services).map(({ deviceId }) => deviceId)).size).toBe(1);
  });

  it('sends nothing after the toggle is turned off', async () => {
    const services = await launchWithStatistics();
    await openTab('Settings');
    await pressControl('switch', /^Send usage statistics/);
    services.backend.sendUsageEvent.mockClear();

    await openTab('Calendar');

    expect(listEvents(services)).toEqual([]);
  });
});
