import { EVENT_KINDS } from '@/core/events/skyEvent';
import { createNotification } from '@/core/reminders/notificationText';
import type { LeadMinutes } from '@/core/reminders/preferences';
import { findReminder, planReminders } from '@/core/reminders/reminderPlan';
import { getUtcOffsetLookup } from '@/core/time/timeZones';
import { LONDON, SYDNEY } from '@dev/samplePlaces';

import { createPlanRequest } from './planRequest';

async function findNotification(eventId: string, leadMinutes: LeadMinutes = 60, place = LONDON) {
  const request = await createPlanRequest('2027-01-08', { enabledKinds: EVENT_KINDS, leadMinutes }, place);
  const reminder = findReminder(planReminders(request).reminders, eventId);
  const timeFormat = { uses24HourClock: true, getUtcOffsetMs: getUtcOffsetLookup(place) };
  return reminder && createNotification(reminder, timeFormat, place.label);
}

it.each<[string, LeadMinutes, string]>([
  ['fullMoon-2027-11-14', 60, 'Full Moon tonight'],
  ['fullMoon-2027-11-14', 1440, 'Full Moon tomorrow night'],
  ['eclipse-sun-2027-08-02', 60, 'Partial solar eclipse today'],
  ['eclipse-sun-2027-08-02', 1440, 'Partial solar eclipse tomorrow'],
  ['conjunction-jupiter-2027-02-20', 60, 'Moon near Jupiter this morning'],
  ['conjunction-jupiter-2027-02-20', 1440, 'Moon near Jupiter tomorrow morning'],
  ['meteorShower-ETA-2027-05-06', 60, 'Eta Aquariids peak tomorrow morning'],
  ['meteorShower-ETA-2027-05-06', 1440, 'Eta Aquariids peak on Fri, May 7'],
])('titles %s, %i minutes ahead, "%s"', async (eventId, leadMinutes, title) => {
  expect(await findNotification(eventId, leadMinutes)).toMatchObject({ title });
});

it.each([
  ['fullMoon-2027-01-22', 'Visible from 17:19. Best at 00:39, high in the south.'],
  ['newMoon-2027-02-06', 'No moonlight, and fully dark 18:52 – 05:35.'],
  ['newMoon-2027-06-04', 'No moonlight, but not fully dark. Darkest around 00:58.'],
  [
    'meteorShower-PER-2027-08-13',
    'Best 00:31 – 04:33, with up to 15 meteors an hour. Look high in the northeast.',
  ],
  [
    'opposition-uranus-2027-11-30',
    'Visible from 16:34. Best at 23:46, high in the south. You need binoculars.',
  ],
  [
    'eclipse-moon-2027-02-20',
    'Visible from 21:12. Subtle dimming at 23:12, halfway up in the south. It’s a full Moon too.',
  ],
  [
    'eclipse-sun-2027-08-02',
    'Visible from 09:03. 42% covered at 10:00, halfway up in the southeast. Never look at the Sun without eclipse glasses.',
  ],
])('says when and where to look for %s', async (eventId, expectedText) => {
  expect(await findNotification(eventId)).toMatchObject({ body: `${expectedText}\nLondon` });
});

it('gives the times of an occultation', async () => {
  const notification = await findNotification('conjunction-jupiter-2027-03-19', 60, SYDNEY);

  expect(notification?.body).toContain('Hidden 19:32 – 20:49.');
});
