import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { PROJECT_DIRECTORY } from '@scripts/support/assetFiles';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';
import { openReminders } from '@test/support/reminders';
import { launchApp, openTab, pressButton } from '@test/support/renderApp';

/** One directory per release. Never edit a released one: users' phones hold the same data. */
const FIXTURE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/fixtures/storedData');

/** Returns the services of a phone that holds the data of `release` and cannot reach the store. */
async function restoreServices(release: string): Promise<FakeServices> {
  const services = createFakeServices();
  services.billing.updateConfiguration({ storeStatus: 'offline' });
  const records = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, release, 'records.json'), 'utf8'));
  for (const [key, record] of Object.entries(records)) {
    services.storage.values.set(key, JSON.stringify(record));
  }
  const photoDirectory = path.join(FIXTURE_DIRECTORY, release, 'photos');
  for (const fileName of readdirSync(photoDirectory)) {
    await services.photoFiles.writeFile(fileName, readFileSync(path.join(photoDirectory, fileName)));
  }
  return services;
}

describe('the stored data of release 2.0.0', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await launchApp(await restoreServices('2.0.0'));
  });

  it('has no unreadable record', async () => {
    await openTab('Charts');
    await screen.findByText('Aquila and Cygnus');

    expect(services.logError).not.toHaveBeenCalled();
  });

  it('restores the settings', async () => {
    await openTab('Settings');

    expect(await screen.findByRole('radio', { name: 'Parchment' })).toBeChecked();
  });

  it('restores the own place', async () => {
    await openTab('Calendar');

    expect(await screen.findByRole('button', { name: /London.*Change place/ })).toBeOnTheScreen();
  });

  it('restores the recent places', async () => {
    await openTab('Calendar');
    await pressButton(/Change place/);

    expect(await screen.findByText('Sydney')).toBeOnTheScreen();
  });

  it('restores Premium', async () => {
    await openTab('Charts');
    await pressButton('New chart');

    expect(services.photoPicker.pickPhoto).toHaveBeenCalled();
  });

  it('restores the reminder preferences', async () => {
    await openReminders();

    expect(await screen.findByRole('switch', { name: /^Full moons/ })).toBeChecked();
  });

  it('restores a solved chart with its planets', async () => {
    await openTab('Charts');
    await pressButton(/Aquila and Cygnus/);

    expect(await screen.findByText('Jupiter')).toBeOnTheScreen();
  });

  it('sends the queued photo', async () => {
    await waitFor(() => expect(services.backend.uploadChartPhoto).toHaveBeenCalledTimes(1));
  });
});

describe('stored data with one truncated record', () => {
  it.each(['entitlement', 'location', 'recentPlaces', 'reminders', 'uploads'])(
    'keeps the charts when "%s" is truncated',
    async (key) => {
      const services = await restoreServices('2.0.0');
      services.storage.values.set(key, services.storage.values.get(key)!.slice(0, 30));

      await launchApp(services);
      await openTab('Charts');

      expect(await screen.findByText('Aquila and Cygnus')).toBeOnTheScreen();
    },
  );
});
