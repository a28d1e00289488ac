import { screen } from '@testing-library/react-native';

import { launchCalendar } from '@test/support/calendar';
import { createUserServices, pressButton } from '@test/support/renderApp';
import { layOutSky } from '@test/support/skyScreen';

const FULL_MOON_EVENING = '2027-01-22T19:00:00Z';

describe('acceptance check 6: a free user sees tonight’s events, and later days are locked', () => {
  beforeEach(() => launchCalendar(createUserServices({ timeUtc: FULL_MOON_EVENING })));

  it('shows tonight’s event', () => {
    expect(screen.getByRole('button', { name: /^Full Moon/ })).toBeOnTheScreen();
  });

  it('renders the count of the later events, but no title or date', () => {
    expect(screen.getByText('7 more events coming up')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Moon near|New Moon|opposition|Night of/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('opens the paywall from the upgrade prompt', async () => {
    await pressButton('Unlock the full Calendar');

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });
});

describe('acceptance check 7: a free user can aim at the Moon, but not at Mars', () => {
  beforeEach(() => launchCalendar(createUserServices({ timeUtc: FULL_MOON_EVENING })));

  it('guides to the Moon on the Sky tab', async () => {
    await pressButton(/^Moon\..*Aim$/);
    await layOutSky();

    expect(screen.getByRole('tab', { name: 'Sky' })).toBeSelected();
    expect(await screen.findByRole('button', { name: 'Stop guiding' })).toBeOnTheScreen();
  });

  it('opens the paywall for Mars', async () => {
    await pressButton(/^Mars\..*Aim, locked$/);

    expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  });
});
