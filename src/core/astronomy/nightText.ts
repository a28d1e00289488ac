import { getDurationMs } from '@/core/time/intervals';
import { getLocalDate } from '@/core/time/localDates';
import {
  formatClockTime,
  formatDate,
  formatIntervalDuration,
  formatTimeRange,
  type TimeFormat,
} from '@/core/time/timeText';

import type { NightSummary } from './nightSummary';

interface DarknessText {
  /** Such as "18:12 – 06:01", "Dark all day" or "Not fully dark tonight". */
  readonly headline: string;
  /** Short statements, without full stops, on the duration and on polar conditions. */
  readonly notes: readonly string[];
}

const SUN_NOTES = { none: ['The Sun does not set'], window: [], continuous: ['The Sun does not rise'] };

function getDarknessHeadline({ darkness, duskMs, dawnMs }: NightSummary, timeFormat: TimeFormat): string {
  if (duskMs !== null && dawnMs !== null) {
    return formatTimeRange({ startMs: duskMs, endMs: dawnMs }, timeFormat);
  }
  if (duskMs !== null) return `From ${formatClockTime(duskMs, timeFormat)}`;
  if (dawnMs !== null) return `Until ${formatClockTime(dawnMs, timeFormat)}`;
  return darkness === 'none' ? 'Not fully dark tonight' : 'Dark all day';
}

export function describeDarkness(summary: NightSummary, timeFormat: TimeFormat): DarknessText {
  const { duskMs, dawnMs, darknessReturnDate } = summary;
  const notes: string[] = [...SUN_NOTES[summary.sunDown]];
  if (duskMs !== null && dawnMs !== null) {
    notes.push(`${formatIntervalDuration({ startMs: duskMs, endMs: dawnMs })} of full darkness`);
  }
  if (darknessReturnDate) {
    notes.push(`Full darkness returns on ${formatDate(darknessReturnDate, 'monthDay')}`);
  }
  return { headline: getDarknessHeadline(summary, timeFormat), notes };
}

/** Returns a lowercase phrase such as "sets 22:13", "rises 17:40, sets 05:02" or "up all night". */
export function describeMoonTimes(
  { moonUpIntervals, timelineInterval }: NightSummary,
  timeFormat: TimeFormat,
): string {
  if (moonUpIntervals.length === 0) return 'down all night';
  if (getDurationMs(moonUpIntervals[0]) === getDurationMs(timelineInterval)) return 'up all night';
  return moonUpIntervals
    .flatMap(({ startMs, endMs }) => [
      { verb: 'rises', timeMs: startMs },
      { verb: 'sets', timeMs: endMs },
    ])
    .filter(({ timeMs }) => timeMs > timelineInterval.startMs && timeMs < timelineInterval.endMs)
    .map(({ verb, timeMs }) => `${verb} ${formatClockTime(timeMs, timeFormat)}`)
    .join(', ');
}

/** Returns, for example, "Waxing crescent, 19% · sets 22:13". */
export function describeMoonTonight(summary: NightSummary, timeFormat: TimeFormat): string {
  const { name, illuminatedFraction } = summary.moonPhase;
  return `${name}, ${Math.round(illuminatedFraction * 100)}% · ${describeMoonTimes(summary, timeFormat)}`;
}

/** Returns the labels of the timeline's ends, such as "Sunset 16:09" or, without a sunset, "Tue 12:44". */
export function describeTimelineEnds(
  { sunsetMs, sunriseMs, timelineInterval }: NightSummary,
  timeFormat: TimeFormat,
): { startLabel: string; endLabel: string } {
  function describeEnd(crossingName: string, crossingMs: number | null, endMs: number): string {
    if (crossingMs !== null) return `${crossingName} ${formatClockTime(crossingMs, timeFormat)}`;
    const weekday = formatDate(getLocalDate(endMs, timeFormat.getUtcOffsetMs), 'weekday');
    return `${weekday} ${formatClockTime(endMs, timeFormat)}`;
  }

  return {
    startLabel: describeEnd('Sunset', sunsetMs, timelineInterval.startMs),
    endLabel: describeEnd('Sunrise', sunriseMs, timelineInterval.endMs),
  };
}
