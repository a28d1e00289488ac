import { screen } from '@testing-library/react-native';

import { LONDON } from '@dev/samplePlaces';
import { searchAndPickPlace } from '@test/support/placePicker';
import { enableFullMoonReminders, openReminders } from '@test/support/reminders';
import { createUserServices, launchApp, openTab, pressButton, pressControl } from '@test/support/renderApp';

// The next full Moon is on 2027-01-22 at 12:17 UTC.
it.each([
  ['1 hour before', '2027-01-22T11:17Z', 'Full Moon tonight'],
  ['1 day before', '2027-01-21T12:17Z', 'Full Moon tomorrow night'],
])(
  'acceptance check 10: a full-moon reminder is scheduled %s the next full moon',
  async (leadTime, fireTimeUtc, title) => {
    const { notifier } = await launchApp();
    await openReminders();

    await pressControl('radio', leadTime);
    await enableFullMoonReminders();

    expect(notifier.listPendingNotifications()[0]).toEqual({
      eventId: 'fullMoon-2027-01-22',
      fireAtMs: Date.parse(fireTimeUtc),
      title,
      body: 'Visible from 17:19. Best at 00:39, high in the south.\nLondon',
    });
  },
);

it('acceptance check 11: a searched place changes the Calendar but not the reminders', async () => {
  const { notifier } = await launchApp(createUserServices({ ownPlace: { ...LONDON, source: 'gps' } }));
  await openTab('Calendar');
  await pressButton(/Change place/);
  await searchAndPickPlace('sydney, australia', 'Sydney');
  expect(await screen.findByRole('button', { name: /^Showing: Sydney/ })).toBeOnTheScreen();

  await openReminders();
  await enableFullMoonReminders();

  expect(screen.getByText('Scheduled · London')).toBeOnTheScreen();
  expect(screen.getByText('Reminder Sat, Nov 13 at 15:50')).toBeOnTheScreen();
  expect(notifier.listPendingNotifications()).toMatchObject(
    Array(12).fill({ body: expect.stringMatching(/London$/) }),
  );
});
