import fc from 'fast-check';

import { EVENT_KINDS } from '@/core/events/skyEvent';
import { type ByEventId, LEAD_MINUTES_OPTIONS } from '@/core/reminders/preferences';
import { planReminders, type PlanRequest } from '@/core/reminders/reminderPlan';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/core/time/intervals';
import { SYDNEY } from '@dev/samplePlaces';

import { createPlanRequest } from './planRequest';

const JANUARY_8 = '2027-01-08T21:00Z';
/** At 12:17 UTC, before its viewing window in London. */
const JANUARY_FULL_MOON = 'fullMoon-2027-01-22';
const FEBRUARY_FULL_MOON = 'fullMoon-2027-02-20';
const FEBRUARY_ECLIPSE = 'eclipse-moon-2027-02-20';

function listPlannedIds(request: PlanRequest): string[] {
  return planReminders(request).reminders.map(({ event }) => event.id);
}

function getFireTimeUtc(request: PlanRequest, eventId: string): string | undefined {
  const reminder = planReminders(request).reminders.find(({ event }) => event.id === eventId);
  return reminder && new Date(reminder.fireAtMs).toISOString().slice(0, 16);
}

describe('fire time', () => {
  it.each([
    [60, '2027-01-22T11:17'],
    [1440, '2027-01-21T12:17'],
  ] as const)(
    'is %i minutes before an instant that precedes the viewing window',
    async (leadMinutes, expectedUtc) => {
      const request = await createPlanRequest(JANUARY_8, { enabledKinds: ['fullMoon'], leadMinutes });

      expect(getFireTimeUtc(request, JANUARY_FULL_MOON)).toBe(expectedUtc);
    },
  );

  it('is on the evening before a full Moon at 03:25', async () => {
    const request = await createPlanRequest(JANUARY_8, { enabledKinds: ['fullMoon'] });

    expect(getFireTimeUtc(request, 'fullMoon-2027-11-14')).toBe('2027-11-13T15:50');
  });

  it('is measured from moonrise for an eclipse that begins below the horizon', async () => {
    const request = await createPlanRequest('2028-12-01', { enabledKinds: ['eclipse'] });

    expect(getFireTimeUtc(request, 'eclipse-moon-2028-12-31')).toBe('2028-12-31T14:51');
  });

  it('uses 1 hour when the 1-day lead time has passed', async () => {
    const eventOverrides = { [JANUARY_FULL_MOON]: true };
    const request = await createPlanRequest('2027-01-22T08:00Z', { eventOverrides, leadMinutes: 1440 });

    expect(getFireTimeUtc(request, JANUARY_FULL_MOON)).toBe('2027-01-22T11:17');
  });

  it.each(['2027-01-22T11:16:58Z', '2027-01-22T14:00Z'])(
    'is 1 hour before the viewing window at %s, too late for the exact instant',
    async (timeUtc) => {
      const request = await createPlanRequest(timeUtc, { enabledKinds: ['fullMoon'] });

      expect(getFireTimeUtc(request, JANUARY_FULL_MOON)).toBe('2027-01-22T16:19');
    },
  );

  it.each(['2027-01-22T16:18:58Z', '2027-01-22T16:30Z'])(
    'does not exist at %s, too late to schedule',
    async (timeUtc) => {
      const request = await createPlanRequest(timeUtc, { enabledKinds: ['fullMoon'] });

      expect(listPlannedIds(request)[0]).toBe(FEBRUARY_FULL_MOON);
    },
  );
});

describe('selection', () => {
  it('covers a year of the enabled kind', async () => {
    const request = await createPlanRequest(JANUARY_8, { enabledKinds: ['fullMoon'] });

    expect(listPlannedIds(request)).toEqual(Array(12).fill(expect.stringMatching(/^fullMoon-2027/)));
  });

  it('omits an event that is not visible from the place', async () => {
    const eventOverrides = { 'meteorShower-PER-2027-08-13': true };

    expect(listPlannedIds(await createPlanRequest(JANUARY_8, { eventOverrides }, SYDNEY))).toEqual([]);
  });

  it('includes an enabled event of a disabled kind', async () => {
    const request = await createPlanRequest(JANUARY_8, { eventOverrides: { [FEBRUARY_FULL_MOON]: true } });

    expect(listPlannedIds(request)).toEqual([FEBRUARY_FULL_MOON]);
  });

  it('omits a disabled event of an enabled kind', async () => {
    const eventOverrides = { [JANUARY_FULL_MOON]: false };
    const request = await createPlanRequest(JANUARY_8, { enabledKinds: ['fullMoon'], eventOverrides });

    expect(listPlannedIds(request)[0]).toBe(FEBRUARY_FULL_MOON);
  });

  it.each([
    ['60', {}, 60],
    ['59 beside a due one', { 'daily-0': 0 }, 59],
  ])('keeps the nearest %s', async (_, fireTimesMs, expectedCount) => {
    const request = await createPlanRequest(JANUARY_8, { enabledKinds: EVENT_KINDS });
    const events = Array.from({ length: 100 }, (_, dayIndex) => ({
      ...request.events[0],
      id: `daily-${dayIndex}`,
      startMs: request.nowMs + dayIndex * MS_PER_DAY,
    }));

    const plannedIds = listPlannedIds({ ...request, events: [...events].reverse(), fireTimesMs });

    expect(plannedIds).toEqual(events.slice(1, expectedCount + 1).map(({ id }) => id));
  });
});

describe('a lunar eclipse and its full Moon', () => {
  it('share the notification of the eclipse', async () => {
    const request = await createPlanRequest('2027-02-01', { enabledKinds: ['eclipse', 'fullMoon'] });

    expect(planReminders(request).reminders.slice(0, 2)).toMatchObject([
      { event: { id: FEBRUARY_ECLIPSE }, mergedEventId: FEBRUARY_FULL_MOON },
      { event: { id: 'fullMoon-2027-03-22' }, mergedEventId: null },
    ]);
  });

  it('leave the full Moon its own notification when the eclipse is disabled', async () => {
    const request = await createPlanRequest('2027-02-01', {
      enabledKinds: ['eclipse', 'fullMoon'],
      eventOverrides: { [FEBRUARY_ECLIPSE]: false },
    });

    expect(listPlannedIds(request)[0]).toBe(FEBRUARY_FULL_MOON);
  });
});

describe('replanning', () => {
  it('does not repeat a fired reminder whose time a short move has delayed', async () => {
    const request = await createPlanRequest('2027-01-22T11:15:30Z', { enabledKinds: ['fullMoon'] });
    const fireTimesMs = { [JANUARY_FULL_MOON]: Date.parse('2027-01-22T11:15Z') };

    expect(listPlannedIds({ ...request, fireTimesMs })).not.toContain(JANUARY_FULL_MOON);
  });

  it('keeps an imminent reminder whose time a short move has put in the past', async () => {
    const request = await createPlanRequest('2027-01-22T16:20Z', { enabledKinds: ['fullMoon'] });
    const fireTimesMs = { [JANUARY_FULL_MOON]: Date.parse('2027-01-22T16:21Z') };

    expect(planReminders({ ...request, fireTimesMs }).dueEventIds).toEqual([JANUARY_FULL_MOON]);
  });

  it('announces each event exactly once, however often the plan is made', async () => {
    const request = await createPlanRequest('2028-12-25', { enabledKinds: EVENT_KINDS });
    const events = request.events.filter(({ startMs }) => startMs > request.nowMs + MS_PER_DAY).slice(0, 4);
    const endMs = events[events.length - 1].endMs + MS_PER_DAY;

    fc.assert(
      fc.property(
        fc.constantFrom(...LEAD_MINUTES_OPTIONS),
        fc.integer({ min: 20, max: 1440 }),
        (leadMinutes, stepMinutes) => {
          const preferences = { ...request.preferences, leadMinutes };
          const stepMs = stepMinutes * MS_PER_MINUTE;
          const announcedIds: (string | null)[] = [];
          let fireTimesMs: ByEventId<number> = {};

          for (let nowMs = request.nowMs; nowMs < endMs; nowMs += stepMs) {
            const { reminders } = planReminders({ events, preferences, fireTimesMs, nowMs });
            for (const { event, fireAtMs, mergedEventId } of reminders) {
              fireTimesMs = { ...fireTimesMs, [event.id]: fireAtMs };
              if (fireAtMs <= nowMs + stepMs) announcedIds.push(event.id, mergedEventId);
            }
          }

          expect(announcedIds.filter(Boolean).sort()).toEqual(events.map(({ id }) => id).sort());
        },
      ),
    );
  });
});
