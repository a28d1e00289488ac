import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { WidgetEntry } from '@/core/widgets/widgetSchema';
import { findNextEventEntry } from '@/core/widgets/widgetTimeline';
import { DEFAULT_TIME_MS, type FakeServices } from '@test/fakes/fakeServices';
import { launchCalendar, setClockTime } from '@test/support/calendar';
import { searchAndPickPlace } from '@test/support/placePicker';
import { createUserServices, launchApp, openTab, pressButton, restartApp } from '@test/support/renderApp';

async function openWidgetsPage(services = createUserServices()): Promise<void> {
  await launchApp(services);
  await openTab('Settings');
  await pressButton(/^Widgets/);
}

async function waitForEntries({ widgets }: FakeServices, timelineIndex = 0): Promise<WidgetEntry[]> {
  await waitFor(() => expect(widgets.publishedTimelines.length).toBeGreaterThan(timelineIndex));
  return widgets.publishedTimelines[timelineIndex].entries;
}

function sendUrl(services: FakeServices, url: string): Promise<void> {
  return act(async () => services.links.receiveUrl(url));
}

function restartWithUrl(services: FakeServices, url: string): Promise<void> {
  services.links.getLaunchUrl.mockResolvedValue(url);
  return restartApp(services);
}

describe('Widgets page', () => {
  it('previews the sizes of this platform from the timeline', async () => {
    await openWidgetsPage();

    const previews = await screen.findAllByRole('img', { name: /widgets?: Tonight. 18:12 – 06:01.*London/ });

    expect(previews).toHaveLength(Platform.OS === 'ios' ? 3 : 2);
  });

  it('says how to add a widget on this platform', async () => {
    await openWidgetsPage();

    expect(
      await screen.findByText(Platform.OS === 'ios' ? /tap Customize/ : /tap Widgets/),
    ).toBeOnTheScreen();
  });

  it('asks for a place, and then previews it', async () => {
    await openWidgetsPage(createUserServices({ ownPlace: null }));
    await screen.findByRole('img', { name: /^Small widget: .*Set your location/ });

    await pressButton('Choose a place');
    await searchAndPickPlace('sydney australia', /^Sydney$/);

    expect(await screen.findByRole('img', { name: /^Medium widget: .*Sydney/ })).toBeOnTheScreen();
  });

  it('retries a failed update', async () => {
    const services = createUserServices();
    jest.spyOn(services.widgets, 'publishTimeline').mockRejectedValueOnce(new Error('Full disk'));
    await openWidgetsPage(services);

    await pressButton('Try again');

    expect((await waitForEntries(services))[0].content.placeName).toBe('London');
  });
});

describe.each([
  ['the running app', sendUrl],
  ['a cold start', restartWithUrl],
])('a widget tap with %s', (_, openUrl) => {
  it('opens the Calendar from the dark hours', async () => {
    const services = await launchApp();
    const [{ content }] = await waitForEntries(services);

    await openUrl(services, content.url);

    expect(await screen.findByText(content.title)).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
  });

  it('opens the event on its day', async () => {
    const services = await launchApp();
    const { startMs, content } = findNextEventEntry(await waitForEntries(services), DEFAULT_TIME_MS)!;
    await setClockTime(services, new Date(startMs).toISOString());

    await openUrl(services, content.url);

    expect(await screen.findByRole('heading', { name: content.title })).toBeOnTheScreen();
  });
});

describe('a browsed place', () => {
  it('never reaches the timeline, even when that is rebuilt', async () => {
    const services = await launchCalendar();
    await waitForEntries(services);
    await pressButton(/Change place/);
    await searchAndPickPlace('sydney australia', /^Sydney$/);
    await screen.findByText('Shown in Sydney time');

    await setClockTime(services, '2027-01-09T01:00:00Z');

    const [{ startMs, content }] = await waitForEntries(services, 1);
    expect(startMs).toBe(Date.parse('2027-01-09T01:00:00Z'));
    expect(content).toMatchObject({ placeName: 'London', title: '18:12 – 06:01' });
  });
});
