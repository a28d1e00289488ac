import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LOCATION_RECORD } from '@/state/locationStore';
import { createPersistence } from '@/state/persistence';
import { MOAB } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import type { FakeServices } from '@test/fakes/fakeServices';
import { searchAndPickPlace, searchPlaces } from '@test/support/placePicker';
import { createUserServices, launchApp, openTab, pressButton } from '@test/support/renderApp';
import { layOutSky } from '@test/support/skyScreen';

/** Opens the picker for a user without a place, which mounts the fewest screens. */
async function launchPicker(): Promise<FakeServices> {
  const services = await launchApp(createUserServices({ ownPlace: null }));
  await pressButton('Choose a place');
  return services;
}

/** Opens the picker for a user whose own place is London. */
async function launchPickerFromSettings(): Promise<FakeServices> {
  const services = await launchApp();
  await openTab('Settings');
  await pressButton(/^My location/);
  return services;
}

async function submitCoordinates(latitude: string, longitude: string): Promise<void> {
  await pressButton(/^Enter coordinates/);
  fireEvent.changeText(screen.getByLabelText('Latitude'), latitude);
  fireEvent.changeText(screen.getByLabelText('Longitude'), longitude);
  await pressButton('Use these coordinates');
}

/** Waits for the picker to close, and returns the own place from storage. */
async function waitForStoredPlace(services: FakeServices) {
  await screen.findByRole('tab', { name: 'Settings' });
  return (await createPersistence(services).readRecord(LOCATION_RECORD))?.ownPlace;
}

describe('search', () => {
  it('stores a result as a manual place in its bundled zone, without a lookup', async () => {
    const services = await launchPicker();

    await searchAndPickPlace('  sao  paulo ', /^São Paulo$/);

    expect(await waitForStoredPlace(services)).toMatchObject({
      source: 'manual',
      timeZone: 'America/Sao_Paulo',
    });
    expect(services.backend.lookUpTimeZone).not.toHaveBeenCalled();
  });

  it('marks dark places', async () => {
    await launchPicker();

    await searchPlaces('joshua tree national');

    expect(await screen.findByText('Dark place · California, United States')).toBeOnTheScreen();
  });

  it('suggests the place for a misspelled name', async () => {
    await launchPicker();

    await searchPlaces('tuscon');

    expect(await screen.findByText('Did you mean')).toBeOnTheScreen();
    expect(screen.getByText('Tucson')).toBeOnTheScreen();
  });

  it('offers coordinates when nothing matches', async () => {
    await launchPicker();
    await searchPlaces('Zzyzx');
    await screen.findByText('No places found');

    await pressButton('Enter coordinates');

    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  it('retries after the tables fail to load', async () => {
    const services = await launchApp(createUserServices({ ownPlace: null }));
    services.readAssetBytes.mockRejectedValue(new Error('Read failure'));
    await pressButton('Choose a place');
    await searchPlaces('tromso');
    await screen.findByText('Couldn’t load places');

    services.readAssetBytes.mockImplementation(readAssetFile);
    await pressButton('Try again');

    expect(await screen.findByText('Tromsø')).toBeOnTheScreen();
  });

  it('accepts a pasted pair', async () => {
    const services = await launchPicker();
    services.backend.lookUpTimeZone.mockResolvedValue('Australia/Sydney');

    await searchAndPickPlace('33.87 S, 151.21 E', /Use these coordinates/);

    expect(await waitForStoredPlace(services)).toMatchObject({ latitudeDeg: -33.87, longitudeDeg: 151.21 });
  });

  it('names the cause for a pair that is out of range', async () => {
    await launchPicker();

    await searchPlaces('151.21, -33.87');

    expect(screen.getByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
  });
});

describe('browsing from Calendar', () => {
  async function browseTromso(): Promise<FakeServices> {
    const services = await launchApp();
    await openTab('Calendar');
    await pressButton(/London/);
    await searchAndPickPlace('tromso', /^Tromsø/);
    return services;
  }

  it('leaves the own place unchanged', async () => {
    expect(await waitForStoredPlace(await browseTromso())).toMatchObject({ label: 'London' });
  });

  it('returns to the own place with one row', async () => {
    await browseTromso();
    await pressButton(/Tromsø/);

    await pressButton(/My location/);

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
    expect(screen.queryByText(/Tromsø/)).toBeNull();
  });

  it('lists the place as recent until the list is cleared', async () => {
    await browseTromso();
    await pressButton(/Tromsø/);
    expect(screen.getByRole('button', { name: /^Tromsø/ })).toBeSelected();

    await pressButton('Clear recent places');

    expect(screen.queryByText('Tromsø')).toBeNull();
  });
});

describe('Use my location', () => {
  it('replaces the chosen place with the fix', async () => {
    const services = await launchPickerFromSettings();
    services.location.setResult({ status: 'located', observer: MOAB });

    await pressButton(/^Use my location/);

    expect(await waitForStoredPlace(services)).toMatchObject({ label: 'Moab', source: 'gps' });
  });

  it('shows progress while the fix is pending', async () => {
    const services = await launchPicker();
    services.location.setResult({ status: 'pending' });

    await pressButton(/^Use my location/);

    expect(screen.getByRole('button', { name: /Finding your location…/ })).toBeBusy();
  });

  it('locates when the user returns from allowing it in the system settings', async () => {
    const services = await launchPicker();
    await pressButton(/^Use my location/);
    await pressButton('Open settings');
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);

    services.location.setResult({ status: 'located', observer: MOAB });
    await act(async () => services.lifecycle.setInForeground(true));

    expect(await waitForStoredPlace(services)).toMatchObject({ label: 'Moab' });
  });
});

describe('after permission is revoked', () => {
  it('keeps the last known location as a manual place', async () => {
    const services = createUserServices({ ownPlace: { ...MOAB, source: 'gps' } });
    services.location.setResult({ status: 'denied' });
    await launchApp(services);
    await layOutSky();
    await pressButton('Update location');

    await pressButton(/^Last known location$/);

    expect(await waitForStoredPlace(services)).toMatchObject({ label: 'Moab', source: 'manual' });
  });
});

describe('coordinates', () => {
  it('uses a keyboard with a minus key', async () => {
    await launchPicker();
    await pressButton(/^Enter coordinates/);

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(screen.getByLabelText('Latitude')).toHaveProp('keyboardType', expectedType);
    expect(screen.getByLabelText('Longitude')).toHaveProp('keyboardType', expectedType);
  });

  it('shows each error inline and makes no lookup', async () => {
    const services = await launchPicker();

    await submitCoordinates('91', '');

    expect(screen.getByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a longitude.')).toBeOnTheScreen();
    expect(services.backend.lookUpTimeZone).not.toHaveBeenCalled();
  });

  it('replaces both invalid fields with a pasted pair', async () => {
    await launchPicker();
    await submitCoordinates('91', '');

    fireEvent.changeText(screen.getByLabelText('Longitude'), '-33.87, 151.21');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-33.87');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('looks up the time zone once', async () => {
    const services = await launchPicker();
    services.backend.lookUpTimeZone.mockResolvedValue('Australia/Sydney');

    await submitCoordinates('−33,87', '151.21');

    expect(await waitForStoredPlace(services)).toMatchObject({
      timeZone: 'Australia/Sydney',
      isTimeZoneEstimated: false,
    });
    expect(services.backend.lookUpTimeZone.mock.calls).toEqual([
      [{ latitudeDeg: -33.87, longitudeDeg: 151.21 }],
    ]);
  });

  it('falls back to longitude/15 with a notice', async () => {
    const services = await launchPicker();

    await submitCoordinates('33°52′S', '151.21');
    expect(await screen.findByText(/times use UTC\+10/)).toBeOnTheScreen();
    await pressButton('Use this place');

    expect(await waitForStoredPlace(services)).toMatchObject({
      timeZone: 'Etc/GMT-10',
      isTimeZoneEstimated: true,
    });
  });

  it('discards a lookup that finishes after the user went back', async () => {
    const services = await launchPickerFromSettings();
    let resolveLookup: (timeZone: string) => void;
    services.backend.lookUpTimeZone.mockReturnValue(new Promise((resolve) => (resolveLookup = resolve)));
    await submitCoordinates('-33.87', '151.21');
    expect(screen.getByRole('button', { name: 'Finding the time zone…' })).toBeBusy();

    await pressButton('Back');
    await act(async () => {
      await Promise.all(services.readAssetBytes.mock.results.map(({ value }) => value));
      resolveLookup('Australia/Sydney');
    });
    await pressButton('Back');

    expect(await waitForStoredPlace(services)).toMatchObject({ label: 'London' });
  });
});
