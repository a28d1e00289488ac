import { BODY_NAMES } from '@/core/astronomy/bodies';
import { describeAltitude, getCompassAbbreviation, getCompassName } from '@/core/astronomy/positionText';
import { normalizeDegrees } from '@/core/math/angles';
import { capitalizeText } from '@/core/text/capitalizeText';
import { getLocalDate } from '@/core/time/localDates';
import {
  formatClockTime,
  formatDate,
  formatIntervalDuration,
  formatTimeRange,
  type TimeFormat,
} from '@/core/time/timeText';

import type { NewMoonEvent, SkyEvent } from './skyEvent';

interface EventFact {
  readonly label: string;
  readonly value: string;
  readonly caption: string;
}

/** When and where to look, as the detail of an event shows it. */
interface EventFacts {
  readonly headlineLabel: string;
  /** The hours in which to look, if there are any. */
  readonly headline: string;
  readonly facts: readonly EventFact[];
}

function describeInstant(timeMs: number, timeFormat: TimeFormat): Omit<EventFact, 'label'> {
  return {
    value: formatClockTime(timeMs, timeFormat),
    caption: formatDate(getLocalDate(timeMs, timeFormat.getUtcOffsetMs)),
  };
}

function describeNewMoonFacts(
  { isFullyDark, viewingWindow, peakMs }: NewMoonEvent,
  timeFormat: TimeFormat,
): EventFacts {
  const instant = { label: 'Exact new Moon', ...describeInstant(peakMs, timeFormat) };
  if (!isFullyDark) return { headlineLabel: 'No moonlight', headline: 'Not fully dark', facts: [instant] };
  return {
    headlineLabel: 'Fully dark',
    headline: capitalizeText(formatTimeRange(viewingWindow, timeFormat)),
    facts: [
      { label: 'Darkness', value: formatIntervalDuration(viewingWindow), caption: 'No moonlight' },
      instant,
    ],
  };
}

/** A new Moon has no altitude or direction. */
export function describeEventFacts(event: SkyEvent, timeFormat: TimeFormat): EventFacts {
  if (event.kind === 'newMoon') return describeNewMoonFacts(event, timeFormat);
  const { timeMs, altitudeDeg, azimuthDeg } = event.bestMoment;
  const hours = event.kind === 'meteorShower' ? event.bestHours : event.viewingWindow;
  return {
    headlineLabel: 'When to look',
    headline: capitalizeText(formatTimeRange(hours, timeFormat)),
    facts: [
      { label: 'Best time', ...describeInstant(timeMs, timeFormat) },
      // Refraction shows a rising body whose geometric altitude is still negative.
      {
        label: 'Altitude',
        value: `${Math.max(0, Math.round(altitudeDeg))}°`,
        caption: capitalizeText(describeAltitude(altitudeDeg)),
      },
      {
        label: 'Direction',
        value: `${getCompassAbbreviation(azimuthDeg)} · ${normalizeDegrees(Math.round(azimuthDeg))}°`,
        caption: capitalizeText(getCompassName(azimuthDeg)),
      },
    ],
  };
}

/** Returns the exact instant or central phase of `event`, or null if `describeEventFacts` already gives all its times. */
export function describeEventPeak(event: SkyEvent, timeFormat: TimeFormat): string | null {
  const { value: timeText, caption: dateText } = describeInstant(event.peakMs, timeFormat);
  switch (event.kind) {
    case 'meteorShower':
      return `Predicted peak: ${dateText} at ${timeText}`;
    case 'opposition':
      return `Exact opposition: ${dateText} at ${timeText}`;
    case 'fullMoon':
      return `Exact full Moon: ${dateText} at ${timeText}`;
    case 'eclipse':
      if (!event.centralPhase) return null;
      return `${capitalizeText(event.eclipseType)} phase: ${formatTimeRange(event.centralPhase, timeFormat)}`;
    case 'conjunction':
      if (!event.occultation) return null;
      return `${BODY_NAMES[event.planetId]} hidden: ${formatTimeRange(event.occultation, timeFormat)}`;
    case 'newMoon':
      return null;
  }
}
