import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LONDON, MOAB } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { launchCalendar } from '@test/support/calendar';
import { searchAndPickPlace } from '@test/support/placePicker';
import { createUserServices, flushPromises, launchApp, openTab, pressButton } from '@test/support/renderApp';

/** Unlike `pressButton`, this does not compute the accessible name of every row. */
async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
  await flushPromises();
}

async function launchDarkPlaces(services = createUserServices({ ownPlace: MOAB })) {
  await launchCalendar(services);
  await pressText('Dark places nearby');
  await screen.findByText('Darkest only');
  return services;
}

function listRowLabels(): string[] {
  return screen.getAllByLabelText(/\. Bortle \d/).map((row) => row.props.accessibilityLabel);
}

function listRowNumbers(pattern: RegExp): number[] {
  return listRowLabels().map((label) => Number(pattern.exec(label)![1]));
}

describe('Dark Places', () => {
  it('gives a place its kind, distance, bearing and Bortle class', async () => {
    await launchDarkPlaces();

    expect(listRowLabels()[0]).toBe(
      'Arches National Park. Park · about 18 km north. Bortle 2, Very dark sky',
    );
  });

  it('sorts by distance', async () => {
    await launchDarkPlaces();

    const distancesKm = listRowNumbers(/(\d+) km/);

    expect(distancesKm).toEqual([...distancesKm].sort((a, b) => a - b));
  });

  it('follows the phone’s distance unit', async () => {
    const services = createUserServices({ ownPlace: MOAB });
    services.deviceInfo.getFormatPreferences.mockReturnValue({
      uses24HourClock: false,
      usesMiles: true,
      firstWeekdayIndex: 0,
    });

    await launchDarkPlaces(services);

    expect(listRowLabels()[0]).toContain('about 11 miles');
  });

  it('filters to Bortle 3 or darker', async () => {
    await launchDarkPlaces(createUserServices({ ownPlace: LONDON }));
    expect(Math.max(...listRowNumbers(/Bortle (\d)/))).toBeGreaterThan(3);

    await pressText('Darkest only');

    expect(Math.max(...listRowNumbers(/Bortle (\d)/))).toBe(3);
  });

  it('shows the Calendar of a place with its Bortle class', async () => {
    await launchDarkPlaces();
    await pressText(/^Natural Bridges/);

    await pressText('Show Calendar here');

    expect(await screen.findByRole('button', { name: /^Showing: Natural Bridges/ })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Bortle 1 of 9' })).toBeOnTheScreen();
  });

  it('opens the platform’s maps app', async () => {
    const services = await launchDarkPlaces();
    await pressText(/^Arches/);

    await pressText('Open in Maps');

    const expectedPattern =
      Platform.OS === 'ios' ? /^https:\/\/maps\.apple\.com\/\?q=Arches/ : /^geo:.*Arches/;
    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedPattern));
  });

  it('gives the coordinates if no maps app opens', async () => {
    const services = await launchDarkPlaces();
    services.links.openUrl.mockRejectedValue(new Error('No handler for the URL'));
    await pressText(/^Arches/);

    await pressText('Open in Maps');

    expect(screen.getByText(/Look up 38\.\d\d° N, 109\.\d\d° W/)).toBeOnTheScreen();
  });

  it('asks for a place if the user has none, and then lists the places near it', async () => {
    await launchApp(createUserServices({ ownPlace: null }));
    await openTab('Settings');
    await pressButton(/^Dark Places Nearby/);

    await pressButton('Choose a place');
    await searchAndPickPlace('moab utah', /^Moab$/);

    expect(await screen.findByText('Arches National Park')).toBeOnTheScreen();
  });

  it('recovers from a failed asset read', async () => {
    const services = await launchCalendar();
    services.readAssetBytes.mockRejectedValue(new Error('Simulated read error'));
    await pressText('Dark places nearby');
    await screen.findByText('Couldn’t load the dark places');
    services.readAssetBytes.mockImplementation(readAssetFile);

    await pressButton('Try again');

    expect(await screen.findByText('Darkest only')).toBeOnTheScreen();
  });
});
