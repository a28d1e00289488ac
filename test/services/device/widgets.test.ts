import { AppRegistry, Platform } from 'react-native';

import { MS_PER_DAY } from '@/core/time/intervals';
import { EXPIRED_CONTENT } from '@/core/widgets/widgetContent';
import type { WidgetEntry } from '@/core/widgets/widgetSchema';
import { createDeviceWidgets } from '@/services/device/widgets';
import { createAndroidWidgets } from '@/services/device/widgets/androidWidgets';
import { createIosWidgets } from '@/services/device/widgets/iosWidgets';
import { WIDGET_VIEWS } from '@/widgets/widgetViews';
import { LONDON } from '@dev/samplePlaces';
import { createFakeServices, DEFAULT_TIME_MS, type FakeServices } from '@test/fakes/fakeServices';
import { buildContent, buildEntries, listGreenBlueDigits } from '@test/support/widgetTimelines';

jest.mock('expo-widgets/build/ExpoWidgets', () => ({ Widget: jest.fn() }));
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() },
}));

const iosModule: Record<'Widget', jest.Mock> = jest.requireMock('expo-widgets/build/ExpoWidgets');
const androidModule: Record<'drawWidgetById' | 'getWidgetInfo', jest.Mock> = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
).AndroidWidget;
const updateTimeline = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const SMALL_WIDGET = { widgetName: 'SkyEventsSmall', widgetId: 7, width: 160, height: 170 };
const MEDIUM_WIDGET = { widgetName: 'SkyEventsMedium', widgetId: 8, width: 330, height: 170 };

let entries: WidgetEntry[];
let services: FakeServices;

beforeAll(async () => {
  entries = await buildEntries(LONDON, new Date(DEFAULT_TIME_MS).toISOString());
});

beforeEach(() => {
  jest.clearAllMocks();
  services = createFakeServices();
  iosModule.Widget.mockImplementation(() => ({ updateTimeline }));
  androidModule.getWidgetInfo.mockImplementation(async (name) =>
    [SMALL_WIDGET, MEDIUM_WIDGET].filter(({ widgetName }) => widgetName === name),
  );
});

describe('createDeviceWidgets', () => {
  it('calls only the library of its platform', async () => {
    await createDeviceWidgets(WIDGET_VIEWS, services).publishTimeline({ entries, isNightMode: false });

    expect(iosModule.Widget).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
    expect(registerHeadlessTask).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('iOS adapter', () => {
  it('registers the layout as source text', () => {
    createIosWidgets(WIDGET_VIEWS.ios);

    expect(iosModule.Widget).toHaveBeenCalledWith('SkyEvents', expect.stringMatching(/^function\(/));
  });

  it('passes every entry in one request', async () => {
    await createIosWidgets(WIDGET_VIEWS.ios).publishTimeline({ entries, isNightMode: true });

    expect(updateTimeline.mock.calls).toEqual([
      [
        entries.map(({ startMs, content }) => ({
          timestamp: startMs,
          props: WIDGET_VIEWS.ios.createProps(content, true),
        })),
      ],
    ]);
  });
});

describe('Android adapter', () => {
  function publishTimeline(isNightMode = false): Promise<void> {
    return createAndroidWidgets(WIDGET_VIEWS.android, services).publishTimeline({ entries, isNightMode });
  }

  /** Runs the task with a new adapter, as a new process does, and returns the tree that it draws. */
  async function runHeadlessTask(widgetAction = 'WIDGET_UPDATE') {
    jest.clearAllMocks();
    createAndroidWidgets(WIDGET_VIEWS.android, services);
    const [[, getTask]] = registerHeadlessTask.mock.calls;
    await getTask()({ ...SMALL_WIDGET, widgetAction });
    return androidModule.drawWidgetById.mock.lastCall?.[0].light;
  }

  it('redraws each added widget with the current entry', async () => {
    await publishTimeline();

    const config = {
      light: { props: { accessibilityLabel: entries[0].content.accessibilityLabel } },
      dark: null,
    };
    expect(androidModule.drawWidgetById.mock.calls).toMatchObject([
      [config, 'SkyEventsSmall', 7],
      [config, 'SkyEventsMedium', 8],
    ]);
  });

  it.each([1, 3, 40])('draws the current night after %d days with the app closed', async (dayCount) => {
    const timeMs = DEFAULT_TIME_MS + dayCount * MS_PER_DAY;
    const { accessibilityLabel } = await buildContent(LONDON, new Date(timeMs).toISOString());
    await publishTimeline();

    services.clock.setTimeMs(timeMs);

    expect((await runHeadlessTask()).props.accessibilityLabel).toBe(accessibilityLabel);
  });

  it('asks to open the app past its data', async () => {
    await publishTimeline();

    services.clock.setTimeMs(DEFAULT_TIME_MS + 50 * MS_PER_DAY);

    expect((await runHeadlessTask()).props.accessibilityLabel).toBe(EXPIRED_CONTENT.accessibilityLabel);
  });

  it('keeps night mode with the app closed', async () => {
    await publishTimeline(true);

    expect(listGreenBlueDigits(await runHeadlessTask())).toEqual(['0000']);
  });

  it('asks to open the app if a widget is added before the first launch', async () => {
    expect((await runHeadlessTask('WIDGET_ADDED')).props.accessibilityLabel).toBe(
      EXPIRED_CONTENT.accessibilityLabel,
    );
  });

  it.each(['{"entr', '{"entries":[],"isNightMode":false}'])(
    'logs the unreadable value %s and asks to open the app',
    async (text) => {
      services.storage.values.set('widgetTimeline', text);

      expect((await runHeadlessTask()).props.accessibilityLabel).toBe(EXPIRED_CONTENT.accessibilityLabel);
      expect(services.logError).toHaveBeenCalledTimes(1);
    },
  );

  it('draws nothing for a deleted widget', async () => {
    expect(await runHeadlessTask('WIDGET_DELETED')).toBeUndefined();
  });
});
