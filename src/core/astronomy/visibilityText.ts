import { formatClockTime, formatDayAndTime, type TimeFormat } from '@/core/time/timeText';

import { describePosition } from './positionText';
import type { RiseAndSet } from './riseSet';
import type { InvisibilityReason, OpticalAid, TonightVisibility } from './visibility';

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

/** Returns, for example, "Best at 21:40 · high in the south" or "Too close to the Sun tonight". */
export function describeTonightVisibility(tonight: TonightVisibility, timeFormat: TimeFormat): string {
  if (!tonight.isVisible) return INVISIBILITY_TEXTS[tonight.reason];
  return `Best at ${formatClockTime(tonight.bestMoment.timeMs, timeFormat)} · ${describePosition(tonight.bestMoment)}`;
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
