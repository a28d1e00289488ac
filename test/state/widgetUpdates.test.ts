import { waitFor } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/core/time/intervals';
import { yieldToEventLoop } from '@/services/scheduling';
import type { Unsubscribe } from '@/services/subscriptions';
import { type AppModel, createAppModel } from '@/state/appModel';
import { startWidgetUpdates } from '@/state/widgetUpdates';
import { LONDON, MOAB, SYDNEY } from '@dev/samplePlaces';
import { createFakeServices, DEFAULT_TIME_MS, type FakeServices } from '@test/fakes/fakeServices';

let services: FakeServices;
let stores: AppModel['stores'];
let stopUpdates: Unsubscribe;

/** In the background an update does not yield, so it ends before the next timer. */
async function finishUpdate(): Promise<void> {
  stores.environment.setState({ isInForeground: false });
  await yieldToEventLoop();
}

function listFirstEntries() {
  return services.widgets.publishedTimelines.map(({ entries }) => entries[0]);
}

beforeEach(async () => {
  services = createFakeServices();
  const appModel = await createAppModel(services);
  await appModel.data.loadEphemeris({ startMs: DEFAULT_TIME_MS, endMs: DEFAULT_TIME_MS });
  stores = appModel.stores;
  stores.location.getState().chooseOwnPlace(LONDON);
  stopUpdates = startWidgetUpdates(appModel);
  await finishUpdate();
});

afterEach(() => stopUpdates());

describe('startWidgetUpdates', () => {
  it('publishes only the last of several quickly chosen places, with its time zone', async () => {
    stores.location.getState().chooseOwnPlace(SYDNEY);
    stores.location.getState().chooseOwnPlace(MOAB);
    await finishUpdate();

    expect(listFirstEntries().map(({ content }) => content.placeName)).toEqual([
      'London',
      'Moab · Denver time',
    ]);
  });

  it('does not publish for a minute tick or the noise of a device fix', async () => {
    stores.environment.setState({ nowMs: DEFAULT_TIME_MS + MS_PER_MINUTE });
    stores.location.setState({
      ownPlace: { ...LONDON, source: 'gps', latitudeDeg: LONDON.latitudeDeg + 0.001 },
    });
    await finishUpdate();

    expect(listFirstEntries()).toHaveLength(1);
  });

  it('extends the timeline on the next day', async () => {
    stores.environment.setState({ nowMs: DEFAULT_TIME_MS + MS_PER_DAY });
    await finishUpdate();

    expect(listFirstEntries()[1].startMs).toBe(DEFAULT_TIME_MS + MS_PER_DAY);
  });

  it('follows the 12-hour setting', async () => {
    stores.environment.setState({ uses24HourClock: false });
    await finishUpdate();

    expect(listFirstEntries()[1].content.title).toMatch(/^6:12\sPM – 6:01\sAM$/);
  });

  it('republishes the same entries in night mode', async () => {
    stores.settings.getState().updateSettings({ nightMode: true });
    await finishUpdate();

    const [first, second] = services.widgets.publishedTimelines;
    expect(second.entries).toBe(first.entries);
    expect(second.isNightMode).toBe(true);
  });

  it('retries a failed update on the next return to the foreground', async () => {
    jest.spyOn(services.widgets, 'publishTimeline').mockRejectedValueOnce(new Error('Full disk'));
    stores.location.getState().chooseOwnPlace(SYDNEY);
    await finishUpdate();

    stores.environment.setState({ isInForeground: true });

    await waitFor(() => expect(listFirstEntries()[1].content.placeName).toMatch(/^Sydney/));
  });

  it('publishes nothing once stopped', async () => {
    stores.location.getState().chooseOwnPlace(SYDNEY);

    stopUpdates();
    await finishUpdate();

    expect(listFirstEntries()).toHaveLength(1);
  });
});
