import { screen } from '@testing-library/react-native';

import { getEventUrl } from '@/core/links/deepLinks';
import { SYDNEY } from '@dev/samplePlaces';
import { browseSydney, launchCalendar } from '@test/support/calendar';
import { createUserServices, launchApp, pressButton, type UserSetup } from '@test/support/renderApp';
import { layOutSky } from '@test/support/skyScreen';

async function launchEventLink(eventId: string, setup?: UserSetup): Promise<void> {
  const services = createUserServices(setup);
  services.links.getLaunchUrl.mockResolvedValue(getEventUrl(eventId));
  await launchApp(services);
}

describe('event detail', () => {
  it('shows a free user a linked event after tonight, with its reminder switch', async () => {
    await launchEventLink('conjunction-jupiter-2027-01-23');

    expect(await screen.findByText('Night of January 23–24 · London')).toBeOnTheScreen();
    expect(screen.getByText('SE · 114°')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Remind/ })).toBeOnTheScreen();
  });

  it('warns about eye safety and offers no Aim for a solar eclipse', async () => {
    await launchEventLink('eclipse-sun-2027-08-02');

    expect(await screen.findByText(/certified eclipse glasses/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Aim/ })).toBeNull();
  });

  it.each(['fullMoon-2027-01-22', 'eclipse-moon-2027-02-20'])('starts Aim from %s', async (eventId) => {
    await launchEventLink(eventId);

    await pressButton('Aim at the Moon');
    await layOutSky();

    expect(await screen.findByRole('button', { name: 'Stop guiding' })).toBeOnTheScreen();
  });

  it('previews the event of a browsed place on the Sky tab', async () => {
    await launchCalendar(createUserServices({ timeUtc: '2027-03-19T06:00:00Z' }));
    await browseSydney();
    await pressButton(/^Moon covers Jupiter/);

    await pressButton('Show in sky');
    await layOutSky();

    expect(await screen.findByRole('button', { name: 'Back to now' })).toBeOnTheScreen();
    expect(screen.getByText(/Moon covers Jupiter/)).toBeOnTheScreen();
    expect(screen.getAllByText(/Sydney/)[0]).toBeOnTheScreen();
  });

  it('offers neither Aim nor a reminder for an event that has ended', async () => {
    await launchEventLink('fullMoon-2026-12-24');

    expect(await screen.findByText('This event has passed')).toBeOnTheScreen();
    expect(screen.queryByText(/Aim|Remind/)).toBeNull();
  });

  it.each([
    ['comet', 'Couldn’t find this event'],
    ['fullMoon-2500-01-01', 'Couldn’t find this event'],
    ['meteorShower-PER-2027-08-13', 'Not visible from here'],
  ])('leads from the ID %s to the Calendar', async (eventId, expectedTitle) => {
    await launchEventLink(eventId, { ownPlace: SYDNEY });
    await screen.findByRole('heading', { name: expectedTitle });

    await pressButton('Open Calendar');

    expect(await screen.findByText('Moon and Planets')).toBeOnTheScreen();
  });

  it('asks for a place if the user has none', async () => {
    await launchEventLink('fullMoon-2027-01-22', { ownPlace: null });

    expect(await screen.findByText(/when and where to look for this event/)).toBeOnTheScreen();
  });
});
