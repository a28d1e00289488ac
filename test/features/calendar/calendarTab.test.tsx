import { act, screen } from '@testing-library/react-native';

import { BodyImage } from '@/components/BodyImage';
import type { EntitlementSource } from '@/core/entitlements/entitlement';
import * as calendarModule from '@/core/events/calendar';
import * as eventSearch from '@/core/events/eventSearch';
import { createPlace, LONDON, SYDNEY, TROMSO } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { browseSydney, FULL_MOON_MORNING, launchCalendar, setClockTime } from '@test/support/calendar';
import { createUserServices, launchApp, openTab, pressButton } from '@test/support/renderApp';
import { layOutSky } from '@test/support/skyScreen';

const NORTH_POLE = createPlace({ latitudeDeg: 90, longitudeDeg: 0 });

function createEntitledServices(entitlementSource: EntitlementSource) {
  const services = createUserServices();
  services.billing.updateConfiguration({ entitlementSource });
  return services;
}

describe('Today card', () => {
  it.each([
    ['18:12 – 06:01', LONDON, '2027-01-09T01:00:00Z'],
    ['Full darkness returns on Sep 17', TROMSO, '2027-06-15T21:00:00Z'],
    ['Not fully dark tonight', NORTH_POLE, '2027-03-18T15:00:00Z'],
  ])('shows "%s"', async (expectedText, ownPlace, timeUtc) => {
    await launchCalendar(createUserServices({ ownPlace, timeUtc }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('draws a waxing Moon lit on the left in Sydney', async () => {
    await launchCalendar(createUserServices({ ownPlace: SYDNEY, timeUtc: '2027-01-12T09:00:00Z' }));

    expect(screen.UNSAFE_getAllByType(BodyImage)[0].props.glyph).toMatchObject({ litSide: 'left' });
  });

  it('puts the number in the Bortle gauge in night mode', async () => {
    await launchCalendar(createUserServices({ settings: { nightMode: true } }));

    expect(screen.getByRole('img', { name: 'Bortle 8 of 9' })).toHaveTextContent('8');
  });
});

describe('updates', () => {
  it('changes the date but keeps the night at midnight', async () => {
    await setClockTime(await launchCalendar(), '2027-01-09T00:01:00Z');

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(screen.getByText('18:12 – 06:01')).toBeOnTheScreen();
  });

  it('shows the current night when the app resumes', async () => {
    const services = await launchCalendar();
    await act(async () => services.lifecycle.setInForeground(false));
    jest.spyOn(services.clock, 'getTimeMs').mockReturnValue(Date.parse('2027-01-23T19:30:00Z'));

    await act(async () => services.lifecycle.setInForeground(true));

    expect(await screen.findByText('Moon near Jupiter')).toBeOnTheScreen();
  });

  it('names the zone after the phone’s zone changes', async () => {
    const services = await launchCalendar();

    await act(async () => services.clock.setTimeZone('America/Denver'));

    expect(screen.getByText('Shown in London time')).toBeOnTheScreen();
  });

  it('searches the 30 days once a day', async () => {
    const services = await launchCalendar();
    const findCandidates = jest.spyOn(eventSearch, 'findCalendarCandidates');

    for (const timeUtc of [
      '2027-01-08T23:58Z',
      '2027-01-08T23:59Z',
      '2027-01-09T00:00Z',
      '2027-01-09T00:01Z',
    ]) {
      await setClockTime(services, timeUtc);
    }

    expect(findCandidates).toHaveBeenCalledTimes(1);
  });

  it('defers an update until the tab has focus again', async () => {
    const services = await launchCalendar();
    await openTab('Sky');
    const buildCalendar = jest.spyOn(calendarModule, 'buildCalendar');

    await setClockTime(services, '2027-01-23T19:30:00Z');
    expect(buildCalendar).not.toHaveBeenCalled();

    await openTab('Calendar');
    expect(await screen.findByText('Saturday, January 23')).toBeOnTheScreen();
  });
});

describe('place', () => {
  it('shows a browsed place in its own zone', async () => {
    await launchCalendar();

    await browseSydney();

    expect(screen.getByText('Shown in Sydney time')).toBeOnTheScreen();
    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  });

  it('returns to the own place with one press', async () => {
    await launchCalendar();
    await browseSydney();

    await pressButton('Back to my location');

    expect(await screen.findByText('18:12 – 06:01')).toBeOnTheScreen();
    expect(screen.queryByText(/Shown in/)).toBeNull();
  });

  it('has no reminder toggle or Aim button on the event card of a browsed place', async () => {
    await launchCalendar(createUserServices(FULL_MOON_MORNING));

    await browseSydney();

    expect(screen.getByText('Full Moon')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Remind me|Aim at the Moon/)).toBeNull();
  });

  it('shows the notice of an estimated zone', async () => {
    await launchCalendar(createUserServices({ ownPlace: { ...NORTH_POLE, isTimeZoneEstimated: true } }));

    expect(screen.getByText('Time zone estimated')).toBeOnTheScreen();
  });
});

describe('event cards', () => {
  it('starts Aim from the single button of tonight’s eclipse and full Moon', async () => {
    await launchCalendar(createUserServices({ timeUtc: '2027-02-20T20:00:00Z' }));

    await pressButton('Aim at the Moon');
    await layOutSky();

    expect(await screen.findByRole('button', { name: 'Stop guiding' })).toBeOnTheScreen();
  });

  it('has no Aim button for the full Moon of a later night', async () => {
    await launchCalendar(createEntitledServices('subscription'));

    expect(await screen.findByText('Full Moon')).toBeOnTheScreen();
    expect(screen.queryByText('Aim at the Moon')).toBeNull();
  });
});

describe('access', () => {
  it.each(['subscription', 'legacyCalendar'] as const)(
    'lists the 30 days for the source %s',
    async (source) => {
      await launchCalendar(createEntitledServices(source));

      expect(await screen.findByRole('heading', { name: 'Night of February 6–7' })).toBeOnTheScreen();
      expect(screen.queryByText(/more events/)).toBeNull();
    },
  );

  it('asks a subscriber to connect, not to pay, after 8 days offline', async () => {
    const services = await launchCalendar(createEntitledServices('subscription'));
    services.billing.updateConfiguration({ storeStatus: 'offline' });

    await setClockTime(services, '2027-01-16T22:00:00Z');

    expect(screen.getByRole('button', { name: 'Connect to confirm' })).toBeOnTheScreen();
    expect(screen.queryByText(/Unlock|Night of/)).toBeNull();
  });
});

describe('states without content', () => {
  it('asks for a place', async () => {
    await launchApp(createUserServices({ ownPlace: null }));
    await openTab('Calendar');

    await pressButton('Choose a place');

    expect(await screen.findByLabelText('Search places')).toBeOnTheScreen();
  });

  it.each(['1899-12-31T12:00:00Z', '2101-01-01T12:00:00Z'])(
    'names the supported years at %s',
    async (timeUtc) => {
      await launchApp(createUserServices({ timeUtc }));

      await openTab('Calendar');

      expect(screen.getByText(/covers the years 1900 to 2100/)).toBeOnTheScreen();
    },
  );

  it('recovers from a failed asset read', async () => {
    const services = createUserServices();
    services.readAssetBytes.mockRejectedValue(new Error('Simulated read error'));
    await launchApp(services);
    await openTab('Calendar');
    await screen.findByText('Couldn’t load the sky data');
    services.readAssetBytes.mockImplementation(readAssetFile);

    await pressButton('Try again');

    expect(await screen.findByText('18:12 – 06:01')).toBeOnTheScreen();
  });
});
