import fc from 'fast-check';

import { EVENT_KINDS } from '@/core/events/skyEvent';
import { KM_PER_DEGREE } from '@/core/places/geodesy';
import type { Place } from '@/core/places/place';
import type { ReminderPreferences } from '@/core/reminders/preferences';
import { yieldToEventLoop } from '@/services/scheduling';
import { combineSubscriptions, type Unsubscribe } from '@/services/subscriptions';
import { type AppModel, createAppModel } from '@/state/appModel';
import { startEnvironmentUpdates } from '@/state/environmentStore';
import { selectIsBusy } from '@/state/reminderStore';
import { startReminderUpdates } from '@/state/reminderUpdates';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { buildStoredReminders } from '@dev/storedReminders';
import { createFakeServices, type FakeServices } from '@test/fakes/fakeServices';

const FULL_MOONS: Partial<ReminderPreferences> = { enabledKinds: ['fullMoon'] };
const FULL_MOON_COUNT = 12;
const NEXT_FULL_MOON_ID = 'fullMoon-2027-01-22';

let services: FakeServices;
let stores: AppModel['stores'];
let stopApp: Unsubscribe;

function createFixNorthOfLondon(distanceKm: number): Place {
  return { ...LONDON, source: 'gps', latitudeDeg: LONDON.latitudeDeg + distanceKm / KM_PER_DEGREE };
}

async function waitForUpdate(): Promise<void> {
  while (selectIsBusy(stores.reminders.getState())) await yieldToEventLoop();
}

async function startApp(): Promise<void> {
  const appModel = await createAppModel(services);
  stores = appModel.stores;
  stores.location.setState({ ownPlace: createFixNorthOfLondon(0) });
  stopApp = combineSubscriptions(
    startEnvironmentUpdates(stores.environment, services),
    startReminderUpdates(appModel),
  );
}

async function launchWithPreferences(preferences: Partial<ReminderPreferences>): Promise<void> {
  services.storage.values.set(...buildStoredReminders(preferences));
  await startApp();
  await waitForUpdate();
  services.notifier.scheduleReminder.mockClear();
}

async function relaunchApp(): Promise<void> {
  stopApp();
  await yieldToEventLoop();
  await startApp();
  await waitForUpdate();
}

function resumeApp(): Promise<void> {
  services.lifecycle.setInForeground(false);
  services.lifecycle.setInForeground(true);
  return waitForUpdate();
}

function moveToPlace(ownPlace: Place): Promise<void> {
  stores.location.setState({ ownPlace });
  return waitForUpdate();
}

function advanceClockTo(timeUtc: string): Promise<void> {
  services.notifier.deliverNotifications(Date.parse(timeUtc));
  services.clock.setTimeMs(Date.parse(timeUtc));
  return waitForUpdate();
}

const listNotifications = () => services.notifier.listPendingNotifications();
const listPendingIds = () => listNotifications().map(({ eventId }) => eventId);
const getReminderState = () => stores.reminders.getState();

beforeEach(() => {
  services = createFakeServices();
  services.notifier.setPermission('granted');
});

afterEach(() => stopApp());

describe('at launch', () => {
  it('does no work while nothing is enabled', async () => {
    await launchWithPreferences({});
    await resumeApp();

    expect(services.readAssetBytes).not.toHaveBeenCalled();
    expect(services.notifier.getPermissionStatus).not.toHaveBeenCalled();
    expect(services.notifier.listPendingEventIds).not.toHaveBeenCalled();
  });

  it('starts no work before the first frame', async () => {
    services.storage.values.set(...buildStoredReminders(FULL_MOONS));

    await startApp();

    expect(services.notifier.getPermissionStatus).not.toHaveBeenCalled();
  });

  it('registers every reminder again without a prompt', async () => {
    await launchWithPreferences(FULL_MOONS);

    await relaunchApp();

    expect(services.notifier.scheduleReminder).toHaveBeenCalledTimes(FULL_MOON_COUNT);
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });

  it('cancels a pending notification that is not in the plan', async () => {
    await services.notifier.scheduleReminder({ eventId: 'orphan', fireAtMs: Infinity, title: '', body: '' });

    await launchWithPreferences(FULL_MOONS);

    expect(listPendingIds()).not.toContain('orphan');
  });

  it('finishes a cancellation that the last run did not reach', async () => {
    await launchWithPreferences(FULL_MOONS);

    await getReminderState().setKindEnabled('fullMoon', false);
    await relaunchApp();

    expect(listNotifications()).toEqual([]);
  });
});

describe('preference changes', () => {
  it('schedules only the added reminders', async () => {
    await launchWithPreferences(FULL_MOONS);

    await getReminderState().setEventEnabled({ id: 'newMoon-2027-02-06', kind: 'newMoon' }, true);
    await waitForUpdate();

    expect(services.notifier.scheduleReminder.mock.calls).toMatchObject([
      [{ eventId: 'newMoon-2027-02-06' }],
    ]);
  });

  it('ends with the notifications of a fresh launch after any toggles on a slow system', async () => {
    const toggleArbitrary = fc.record({
      kind: fc.constantFrom(...EVENT_KINDS),
      isEnabled: fc.boolean(),
      turnCount: fc.nat(8),
    });
    await launchWithPreferences(FULL_MOONS);
    services.notifier.scheduleReminder.mockImplementation(async (notification) => {
      await yieldToEventLoop();
      services.notifier.pendingNotifications.set(notification.eventId, notification);
    });

    await fc.assert(
      fc.asyncProperty(fc.array(toggleArbitrary, { minLength: 6 }), async (toggles) => {
        for (const { kind, isEnabled, turnCount } of toggles) {
          void getReminderState().setKindEnabled(kind, isEnabled);
          for (let turn = 0; turn < turnCount; turn++) await yieldToEventLoop();
        }
        await waitForUpdate();
        const pendingAfterToggles = listNotifications();

        services.notifier.pendingNotifications.clear();
        await relaunchApp();

        expect(pendingAfterToggles).toEqual(listNotifications());
      }),
      { numRuns: 6 },
    );
  });
});

describe('place changes', () => {
  it('keeps the plan after a move of 49 km', async () => {
    await launchWithPreferences(FULL_MOONS);

    await moveToPlace(createFixNorthOfLondon(49));

    expect(services.notifier.scheduleReminder).not.toHaveBeenCalled();
  });

  it('measures a move from where the plan was made', async () => {
    await launchWithPreferences(FULL_MOONS);

    await moveToPlace(createFixNorthOfLondon(30));
    await moveToPlace({ ...createFixNorthOfLondon(51), label: 'Baldock' });

    expect(listNotifications()[0].body).toMatch(/\nBaldock$/);
  });

  it('follows a chosen own place at any distance', async () => {
    await launchWithPreferences(FULL_MOONS);

    await moveToPlace({ ...createFixNorthOfLondon(16), label: 'Enfield', source: 'manual' });

    expect(listNotifications()[0].body).toMatch(/\nEnfield$/);
  });

  it('cancels an event that is not visible from the new place', async () => {
    await launchWithPreferences({ eventOverrides: { 'meteorShower-PER-2027-08-13': true } });

    await moveToPlace({ ...SYDNEY, source: 'gps' });

    expect(services.notifier.cancelReminder.mock.calls).toEqual([['meteorShower-PER-2027-08-13']]);
  });
});

describe('phone settings', () => {
  it('rewrites the times when the zone of the place changes', async () => {
    await launchWithPreferences(FULL_MOONS);

    await moveToPlace({ ...createFixNorthOfLondon(0), timeZone: 'Europe/Paris' });

    expect(listNotifications()[0].body).toContain('Visible from 18:19.');
  });

  it("names the zone of the place when the phone's differs", async () => {
    await launchWithPreferences(FULL_MOONS);

    services.clock.setTimeZone('Asia/Tokyo');
    await waitForUpdate();

    expect(listNotifications()[0].body).toContain('London time');
  });

  it('rewrites the times for a 12-hour clock', async () => {
    await launchWithPreferences(FULL_MOONS);

    services.deviceInfo.getFormatPreferences.mockReturnValue({
      uses24HourClock: false,
      usesMiles: false,
      firstWeekdayIndex: 1,
    });
    await resumeApp();

    expect(listNotifications()[0].body).toMatch(/Visible from 5:19\sPM\./);
  });
});

describe('permission', () => {
  it('schedules once it is granted in system settings', async () => {
    services.notifier.setPermission('denied');
    await launchWithPreferences(FULL_MOONS);
    expect(listNotifications()).toEqual([]);

    services.notifier.setPermission('granted');
    await resumeApp();

    expect(listNotifications()).toHaveLength(FULL_MOON_COUNT);
  });

  it('lists nothing once it is revoked, but leaves the notifications for a later grant', async () => {
    await launchWithPreferences(FULL_MOONS);

    services.notifier.setPermission('denied');
    await resumeApp();

    expect(getReminderState().schedule?.reminders).toEqual([]);
    expect(listNotifications()).toHaveLength(FULL_MOON_COUNT);
  });

  it('cancels outdated notifications while it is revoked', async () => {
    await launchWithPreferences(FULL_MOONS);
    services.notifier.setPermission('denied');

    getReminderState().setLeadMinutes(1440);
    await waitForUpdate();

    expect(listNotifications()).toEqual([]);
  });
});

describe('as time passes', () => {
  it('extends the plan while the app stays resident for weeks', async () => {
    await launchWithPreferences(FULL_MOONS);

    await advanceClockTo('2027-03-01');

    expect(listPendingIds().at(-1)).toBe('fullMoon-2028-02-10');
  });

  it('removes a reminder from the list when it fires', async () => {
    await launchWithPreferences(FULL_MOONS);
    await advanceClockTo('2027-01-22T11:16Z');

    await advanceClockTo('2027-01-22T11:17Z');

    expect(getReminderState().schedule?.reminders[0].event.id).toBe('fullMoon-2027-02-20');
  });

  it('leaves an overdue notification for Android to deliver late', async () => {
    await launchWithPreferences(FULL_MOONS);

    services.clock.setTimeMs(Date.parse('2027-01-22T11:40Z'));
    await relaunchApp();

    expect(listPendingIds()).toContain(NEXT_FULL_MOON_ID);
  });

  it('sends no 1-hour reminder after the 1-day reminder', async () => {
    await launchWithPreferences({ ...FULL_MOONS, leadMinutes: 1440 });

    await advanceClockTo('2027-01-21T13:00Z');
    await relaunchApp();

    expect(listPendingIds()).not.toContain(NEXT_FULL_MOON_ID);
  });

  it('sends a 1-hour reminder after the 1-day reminder on request', async () => {
    await launchWithPreferences({ ...FULL_MOONS, leadMinutes: 1440 });
    await advanceClockTo('2027-01-21T13:00Z');

    await getReminderState().setEventEnabled({ id: NEXT_FULL_MOON_ID, kind: 'fullMoon' }, true);
    await waitForUpdate();

    expect(listNotifications()[0].fireAtMs).toBe(Date.parse('2027-01-22T11:17Z'));
  });

  it('prunes the override and fire time of a past event', async () => {
    await launchWithPreferences({ eventOverrides: { [NEXT_FULL_MOON_ID]: true } });

    await advanceClockTo('2027-02-01');

    expect(getReminderState().preferences.eventOverrides).toEqual({});
    expect(getReminderState().fireTimesMs).toEqual({});
  });
});

describe('failures', () => {
  it('registers the other reminders when the system rejects one', async () => {
    services.notifier.scheduleReminder.mockRejectedValueOnce(new Error('Simulated failure'));

    await launchWithPreferences(FULL_MOONS);

    expect(getReminderState().updateStatus).toBe('failed');
    expect(getReminderState().schedule?.reminders).toHaveLength(FULL_MOON_COUNT - 1);
  });

  it('searches again on resume after the ephemeris failed to load', async () => {
    services.readAssetBytes.mockRejectedValueOnce(new Error('Simulated failure'));
    await launchWithPreferences(FULL_MOONS);
    expect(getReminderState().updateStatus).toBe('failed');

    await resumeApp();

    expect(listNotifications()).toHaveLength(FULL_MOON_COUNT);
  });

  it('repeats a failed cancellation on retry', async () => {
    await launchWithPreferences(FULL_MOONS);
    services.notifier.cancelReminder.mockRejectedValueOnce(new Error('Simulated failure'));
    await getReminderState().setKindEnabled('fullMoon', false);
    await waitForUpdate();

    getReminderState().retryUpdate();
    await waitForUpdate();

    expect(listNotifications()).toEqual([]);
  });
});
