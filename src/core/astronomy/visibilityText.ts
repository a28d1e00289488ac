import { lastsAllDay, MS_PER_MINUTE } from '@/core/time/intervals';
import { formatClockTime, formatDayAndTime, formatTimeRange, type TimeFormat } from '@/core/time/timeText';

import { describeDirection, describePosition } from './positionText';
import type { RiseAndSet } from './riseSet';
import type { BodyVisibility, InvisibilityReason, OpticalAid } from './visibility';

export const OPTICAL_AID_TEXTS: Record<OpticalAid, string | null> = {
  none: null,
  binoculars: 'Needs binoculars',
  telescope: 'Needs a telescope',
};

const INVISIBILITY_TEXTS: Record<InvisibilityReason, string> = {
  windowEnded: 'No longer visible tonight',
  nearSun: 'Too close to the Sun tonight',
  brightSky: 'The sky stays too bright tonight',
  lowAltitude: 'Too low to see tonight',
};

/** A best moment this near to the present reads as "now". */
const BEST_NOW_TOLERANCE_MS = 5 * MS_PER_MINUTE;

interface BodyVisibilityText {
  /** "Up now", "Later", or why the body cannot be seen tonight. */
  readonly status: string;
  /** The position of a body that is up, the viewing window of one that is visible later, or else null. */
  readonly statusDetail: string | null;
  /** The best time and the optical aid, each if there is one. */
  readonly notes: readonly string[];
}

function describeStatus(
  { isVisibleNow, position, tonight }: BodyVisibility,
  timeFormat: TimeFormat,
): Omit<BodyVisibilityText, 'notes'> {
  if (isVisibleNow) return { status: 'Up now', statusDetail: describePosition(position) };
  if (!tonight.isVisible) return { status: INVISIBILITY_TEXTS[tonight.reason], statusDetail: null };
  return { status: 'Later', statusDetail: formatTimeRange(tonight.viewingWindow, timeFormat) };
}

function describeBestTime(
  { isVisibleNow, tonight }: BodyVisibility,
  nowMs: number,
  timeFormat: TimeFormat,
): string | null {
  if (!tonight.isVisible) return null;
  const { bestMoment, viewingWindow } = tonight;
  if (!isVisibleNow || bestMoment.timeMs - nowMs > BEST_NOW_TOLERANCE_MS) {
    return `Best at ${formatClockTime(bestMoment.timeMs, timeFormat)} · ${describeDirection(bestMoment)}`;
  }
  if (lastsAllDay(viewingWindow)) return 'Best now · up all day';
  return `Best now · until ${formatClockTime(viewingWindow.endMs, timeFormat)}`;
}

/** Returns the text of one row of the Moon and Planets list. `nowMs` is the time of `visibility`. */
export function describeBodyVisibility(
  visibility: BodyVisibility,
  nowMs: number,
  timeFormat: TimeFormat,
): BodyVisibilityText {
  const notes = [describeBestTime(visibility, nowMs, timeFormat), OPTICAL_AID_TEXTS[visibility.opticalAid]];
  return { ...describeStatus(visibility, timeFormat), notes: notes.filter((note) => note !== null) };
}

/** Returns "Sets today at 22:13", "Rises tomorrow at 01:03", "Never sets" or "Never rises here". */
export function describeNextRiseOrSet(
  { isUp, nextRiseMs, nextSetMs }: RiseAndSet,
  nowMs: number,
  timeFormat: TimeFormat,
): string {
  if (isUp) {
    return nextSetMs === null ? 'Never sets' : `Sets ${formatDayAndTime(nextSetMs, nowMs, timeFormat)}`;
  }
  return nextRiseMs === null
    ? 'Never rises here'
    : `Rises ${formatDayAndTime(nextRiseMs, nowMs, timeFormat)}`;
}
