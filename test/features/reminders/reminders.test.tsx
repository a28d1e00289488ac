import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '@test/fakes/fakeServices';
import { browseSydney, FULL_MOON_MORNING, launchCalendar } from '@test/support/calendar';
import { enableFullMoonReminders, openReminders } from '@test/support/reminders';
import {
  createUserServices,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '@test/support/renderApp';

const FULL_MOON_ID = 'fullMoon-2027-01-22';
const TOGGLE_NAME = 'Remind me: Full Moon';

function waitForPendingIds({ notifier }: FakeServices, expectedIds: string[]): Promise<void> {
  return waitFor(() => expect([...notifier.pendingNotifications.keys()]).toEqual(expectedIds));
}

describe('the Reminders screen', () => {
  it('asks for permission at the first toggle and not before', async () => {
    const { notifier } = await launchApp();
    await openReminders();
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(notifier.requestPermission).not.toHaveBeenCalled();

    await enableFullMoonReminders();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('links to system settings after a refusal, and schedules on return', async () => {
    const { lifecycle, links, notifier } = await launchApp();
    notifier.setPromptResult('denied');
    await openReminders();
    await pressControl('switch', /^Full moons/);

    await pressButton('Open settings');
    expect(links.openSystemSettings).toHaveBeenCalled();
    await act(async () => lifecycle.setInForeground(false));
    notifier.setPermission('granted');
    await act(async () => lifecycle.setInForeground(true));

    expect(await screen.findByText('Reminder Fri, Jan 22 at 11:17')).toBeOnTheScreen();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('shows a failed scheduling call and retries it', async () => {
    const { notifier } = await launchApp();
    notifier.scheduleReminder.mockRejectedValueOnce(new Error('Simulated failure'));
    await openReminders();
    await enableFullMoonReminders();
    expect(screen.getByText('Couldn’t update your reminders')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByText('Reminder Fri, Jan 22 at 11:17')).toBeOnTheScreen();
  });

  it('opens an event that is months away for a free user', async () => {
    await launchApp();
    await openReminders();
    await enableFullMoonReminders();
    await pressControl('switch', /^Meteor showers/);

    await pressButton('Show all 24');
    await pressButton(/^Geminids peak, Dec 14, 2027/);

    expect(await screen.findByRole('heading', { name: 'Geminids peak' })).toBeOnTheScreen();
  });

  it('has its enabled kinds listed in Settings', async () => {
    await launchApp();
    await openReminders();
    await enableFullMoonReminders();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(/Full moons/);
  });

  it('asks for a place when there is none', async () => {
    await launchApp(createUserServices({ ownPlace: null }));

    await openReminders();

    expect(screen.getByText(/^Reminders need your location/)).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  it('opens its event in the running app', async () => {
    const { notifier } = await launchApp();
    await openTab('Settings');

    await act(async () => notifier.tapNotification(FULL_MOON_ID));

    expect(await screen.findByRole('heading', { name: 'Full Moon' })).toBeOnTheScreen();
  });

  it('opens its event from a cold start, and not again at the next launch', async () => {
    const services = createUserServices();
    services.notifier.tapNotification(FULL_MOON_ID);
    await launchApp(services);
    expect(await screen.findByRole('heading', { name: 'Full Moon' })).toBeOnTheScreen();

    await restartApp(services);

    expect(await screen.findByRole('tab', { name: 'Sky' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Full Moon' })).toBeNull();
  });
});

describe("an event's Remind switch", () => {
  it('schedules that event alone and says when', async () => {
    const services = createUserServices();
    services.notifier.tapNotification(FULL_MOON_ID);
    await launchApp(services);

    await pressControl('switch', /^Remind me/);

    expect(screen.getByText('Set for Jan 22 at 11:17 · London')).toBeOnTheScreen();
    await waitForPendingIds(services, [FULL_MOON_ID]);
  });

  it('uses the own place on the detail of a browsed place', async () => {
    const services = await launchCalendar(createUserServices(FULL_MOON_MORNING));
    await browseSydney();
    await pressButton(/^Full Moon/);

    await pressControl('switch', /^Remind me/);
    await waitForPendingIds(services, [FULL_MOON_ID]);

    expect(services.notifier.listPendingNotifications()[0].body).toMatch(/^Visible from 17:19.*\nLondon$/);
  });
});

describe("the reminder toggle of an event's card", () => {
  it('schedules and cancels its reminder', async () => {
    const services = await launchApp(createUserServices(FULL_MOON_MORNING));
    await openTab('Calendar');

    await pressControl('switch', TOGGLE_NAME);
    await waitForPendingIds(services, [FULL_MOON_ID]);
    expect(screen.getByRole('switch', { name: TOGGLE_NAME })).toBeChecked();

    await pressControl('switch', TOGGLE_NAME);
    await waitForPendingIds(services, []);
  });

  it('says that notifications are off after a refusal', async () => {
    const { notifier } = await launchApp(createUserServices(FULL_MOON_MORNING));
    notifier.setPromptResult('denied');
    await openTab('Calendar');

    await pressControl('switch', TOGGLE_NAME);

    expect(await screen.findByRole('heading', { name: 'Notifications are off' })).toBeOnTheScreen();
  });

  it('says why an event in progress gets no reminder, without asking for permission', async () => {
    const { notifier } = await launchApp(createUserServices({ timeUtc: '2027-01-22T20:00Z' }));
    await openTab('Calendar');

    await pressControl('switch', TOGGLE_NAME);

    expect(await screen.findByText('This event has begun.')).toBeOnTheScreen();
    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });
});
