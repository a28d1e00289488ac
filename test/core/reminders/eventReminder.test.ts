import { getEventReminderStatus } from '@/core/reminders/eventReminder';

import { createPlanRequest } from './planRequest';

const UTC_FORMAT = { uses24HourClock: true, getUtcOffsetMs: () => 0 };
const FULL_MOON_ID = 'fullMoon-2027-01-22';

it.each([
  ['2027-01-08T21:00Z', 'off', 'Jan 21 at 12:17'],
  ['2027-01-21T20:00Z', 'off', 'Tomorrow at 11:17'],
  ['2027-01-22T14:00Z', 'off', 'Today at 16:19'],
  ['2027-01-22T17:00Z', 'unavailable', 'This event is almost here.'],
  ['2027-01-22T20:00Z', 'unavailable', 'This event has begun.'],
  ['2027-01-23T12:00Z', 'unavailable', 'This event is over.'],
])('at %s a disabled event is %s: "%s"', async (timeUtc, state, text) => {
  const request = await createPlanRequest(timeUtc, { leadMinutes: 1440 });

  expect(getEventReminderStatus(FULL_MOON_ID, request, UTC_FORMAT)).toMatchObject({ state, text });
});

it.each([
  ['2027-01-21T20:00Z', { state: 'off', text: 'Already sent. Get another tomorrow at 11:17' }],
  ['2027-01-22T17:00Z', { state: 'unavailable', title: 'Reminder sent' }],
])('reports a fired reminder at %s', async (timeUtc, expectedStatus) => {
  const request = await createPlanRequest(timeUtc, { enabledKinds: ['fullMoon'], leadMinutes: 1440 });
  const fireTimesMs = { [FULL_MOON_ID]: Date.parse('2027-01-21T12:17Z') };

  expect(getEventReminderStatus(FULL_MOON_ID, { ...request, fireTimesMs }, UTC_FORMAT)).toMatchObject(
    expectedStatus,
  );
});

it.each([
  ['2027-02-01T00:00Z', 'Set for Feb 19 at 21:12, with the eclipse'],
  ['2027-02-20T00:00Z', 'It came with your reminder for the eclipse.'],
])('refers an eclipsed full Moon to its eclipse at %s', async (timeUtc, expectedText) => {
  const request = await createPlanRequest(timeUtc, {
    enabledKinds: ['eclipse', 'fullMoon'],
    leadMinutes: 1440,
  });
  const fireTimesMs = { 'eclipse-moon-2027-02-20': Date.parse('2027-02-19T21:12Z') };

  const status = getEventReminderStatus('fullMoon-2027-02-20', { ...request, fireTimesMs }, UTC_FORMAT);

  expect(status.text).toBe(expectedText);
});

it('refuses an event that is not visible from the own place', async () => {
  const request = await createPlanRequest('2027-03-01', {});

  expect(getEventReminderStatus('conjunction-jupiter-2027-03-19', request, UTC_FORMAT)).toMatchObject({
    state: 'unavailable',
    text: 'Reminders follow your own location, and this isn’t visible from there.',
  });
});
