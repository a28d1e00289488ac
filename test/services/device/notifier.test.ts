import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from '@/services/device/notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const isAndroid = Platform.OS === 'android';
const EVENT_ID = 'fullMoon-2027-01-22';
const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => jest.resetAllMocks());

describe('scheduling', () => {
  it('requests a date trigger under the ID of the event', async () => {
    await createDeviceNotifier().scheduleReminder({
      eventId: EVENT_ID,
      fireAtMs: 1_800_616_620_000,
      title: 'Title',
      body: 'Body',
    });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: EVENT_ID,
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: 1_800_616_620_000, channelId: 'reminders' },
    });
  });

  it('cancels by the ID of the event', async () => {
    await createDeviceNotifier().cancelReminder(EVENT_ID);

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(EVENT_ID);
  });

  it('lists the IDs of the pending requests', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: EVENT_ID }]);

    expect(await createDeviceNotifier().listPendingEventIds()).toEqual([EVENT_ID]);
  });

  it('shows a notification that fires while the app is open', async () => {
    createDeviceNotifier();

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('permission', () => {
  it.each([
    ['a grant', GRANTED_RESPONSE, 'granted'],
    ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['a grant with notifications disabled', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('maps the response for %s', async (_, response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createDeviceNotifier().getPermissionStatus()).toBe(expectedPermission);
  });

  it('treats a disabled channel as denied, on Android only', async () => {
    library.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
    library.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await createDeviceNotifier().getPermissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('asks for alerts and sounds, after creating the channel on Android', async () => {
    const calls: unknown[][] = [];
    library.setNotificationChannelAsync.mockImplementation(
      async (...parameters) => void calls.push(parameters),
    );
    library.requestPermissionsAsync.mockImplementation(async (...parameters) => {
      calls.push(parameters);
      return GRANTED_RESPONSE;
    });

    await createDeviceNotifier().requestPermission();

    const channelCall = [
      'reminders',
      { name: 'Sky event reminders', importance: Notifications.AndroidImportance.HIGH },
    ];
    const promptCall = [{ ios: { allowAlert: true, allowSound: true } }];
    expect(calls).toEqual(isAndroid ? [channelCall, promptCall] : [promptCall]);
  });
});

describe('taps', () => {
  const listener = jest.fn();
  const removeSubscription = jest.fn();
  const createResponse = (date: number) => ({ notification: { date, request: { identifier: EVENT_ID } } });
  const emitResponse = (date: number) =>
    library.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(date));

  beforeEach(() => {
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeSubscription });
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
  });

  it('delivers the tap of each notification of an event', () => {
    createDeviceNotifier().subscribeToTaps(listener);

    emitResponse(1);
    emitResponse(2);

    expect(listener.mock.calls).toEqual([[EVENT_ID], [EVENT_ID]]);
  });

  it('delivers the launching tap once when it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse(1));

    createDeviceNotifier().subscribeToTaps(listener);
    emitResponse(1);

    expect(listener.mock.calls).toEqual([[EVENT_ID]]);
  });

  it('does not deliver the launching tap again at the next launch', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse(1));

    createDeviceNotifier().subscribeToTaps(listener);
    createDeviceNotifier().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[EVENT_ID]]);
  });

  it('removes the subscription', () => {
    const unsubscribe = createDeviceNotifier().subscribeToTaps(listener);

    unsubscribe();

    expect(removeSubscription).toHaveBeenCalled();
  });
});
