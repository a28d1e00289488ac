import { describePosition } from '@/core/astronomy/positionText';
import { getOpticalAid } from '@/core/astronomy/visibility';
import { summarizeEclipse } from '@/core/events/eclipseText';
import { describeMeteorRate } from '@/core/events/meteorShowerText';
import { isSolarEclipse, type SkyEvent } from '@/core/events/skyEvent';
import { countDaysBetween, getLocalDate } from '@/core/time/localDates';
import { formatClockTime, formatDate, formatTimeRange, type TimeFormat } from '@/core/time/timeText';

import type { PlannedReminder } from './reminderPlan';

export interface ReminderNotification {
  readonly eventId: string;
  readonly fireAtMs: number;
  readonly title: string;
  readonly body: string;
}

/** Indexed by the number of calendar days from the fire time to the start of the viewing window. */
const DAY_PHRASES = {
  daytime: ['today', 'tomorrow'],
  evening: ['tonight', 'tomorrow night'],
  afterMidnight: ['this morning', 'tomorrow morning'],
};

const OPTICAL_AID_NOTES = {
  none: null,
  binoculars: 'You need binoculars.',
  telescope: 'You need a telescope.',
};

function describeDay({ event, fireAtMs }: PlannedReminder, { getUtcOffsetMs }: TimeFormat): string {
  const viewingDate = getLocalDate(event.viewingWindow.startMs, getUtcOffsetMs);
  const nightPhrases = viewingDate > event.localDate ? DAY_PHRASES.afterMidnight : DAY_PHRASES.evening;
  const phrases = isSolarEclipse(event) ? DAY_PHRASES.daytime : nightPhrases;
  const dayCount = countDaysBetween(getLocalDate(fireAtMs, getUtcOffsetMs), viewingDate);
  return phrases[dayCount] ?? `on ${formatDate(viewingDate)}`;
}

function describeViewing(event: SkyEvent, timeFormat: TimeFormat): string {
  const startText = formatClockTime(event.viewingWindow.startMs, timeFormat);
  const bestText = formatClockTime(event.bestMoment.timeMs, timeFormat);
  const positionText = describePosition(event.bestMoment);
  switch (event.kind) {
    case 'meteorShower':
      return `Best ${formatTimeRange(event.bestHours, timeFormat)}, with ${describeMeteorRate(event.meteorsPerHour)}. Look ${positionText}.`;
    case 'eclipse':
      return `Visible from ${startText}. ${summarizeEclipse(event, timeFormat)}, ${positionText}.`;
    case 'newMoon':
      return event.isFullyDark
        ? `No moonlight, and fully dark ${formatTimeRange(event.viewingWindow, timeFormat)}.`
        : `No moonlight, but not fully dark. Darkest around ${bestText}.`;
    case 'conjunction':
    case 'opposition':
    case 'fullMoon':
      return startText === bestText
        ? `Look ${positionText} at ${bestText}.`
        : `Visible from ${startText}. Best at ${bestText}, ${positionText}.`;
  }
}

function getViewingNote({ event, mergedEventId }: PlannedReminder, timeFormat: TimeFormat): string | null {
  if (mergedEventId) return 'It’s a full Moon too.';
  if (isSolarEclipse(event)) return 'Never look at the Sun without eclipse glasses.';
  if (event.kind === 'conjunction' && event.occultation && getOpticalAid(event.planetId) === 'none') {
    return `Hidden ${formatTimeRange(event.occultation, timeFormat)}.`;
  }
  return 'planetId' in event ? OPTICAL_AID_NOTES[getOpticalAid(event.planetId)] : null;
}

/** Returns the notification of `reminder`, worded for the moment it fires. `placeText` names where its times apply. */
export function createNotification(
  reminder: PlannedReminder,
  timeFormat: TimeFormat,
  placeText: string,
): ReminderNotification {
  const { event, fireAtMs } = reminder;
  const sentences = [describeViewing(event, timeFormat), getViewingNote(reminder, timeFormat)];
  return {
    eventId: event.id,
    fireAtMs,
    title: `${event.title} ${describeDay(reminder, timeFormat)}`,
    body: `${sentences.filter(Boolean).join(' ')}\n${placeText}`,
  };
}
