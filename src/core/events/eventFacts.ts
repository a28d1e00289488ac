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

import type { EventKind, NewMoonEvent, SkyEvent } from './skyEvent';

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

const PEAK_LABELS: Partial<Record<EventKind, string>> = {
  meteorShower: 'Predicted peak',
  opposition: 'Exact opposition',
  fullMoon: 'Exact full Moon',
};

function describeInstant(label: string, timeMs: number, timeFormat: TimeFormat): EventFact {
  return {
    label,
    value: formatClockTime(timeMs, timeFormat),
    caption: formatDate(getLocalDate(timeMs, timeFormat.getUtcOffsetMs)),
  };
}

function describeNewMoonFacts(
  { isFullyDark, viewingWindow, peakMs }: NewMoonEvent,
  timeFormat: TimeFormat,
): EventFacts {
  const instant = describeInstant('Exact new Moon', peakMs, timeFormat);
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
      describeInstant('Best time', timeMs, timeFormat),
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

/** Returns, for example, "Exact full Moon: Fri, Jan 22 at 12:17", or null for a kind whose facts include its peak. */
export function describeEventPeak({ kind, peakMs }: SkyEvent, timeFormat: TimeFormat): string | null {
  const label = PEAK_LABELS[kind];
  if (!label) return null;
  const { value, caption } = describeInstant(label, peakMs, timeFormat);
  return `${label}: ${caption} at ${value}`;
}
