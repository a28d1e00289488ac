import { describePosition } from '@/core/astronomy/positionText';
import { formatClockTime, type TimeFormat } from '@/core/time/timeText';

import type { MeteorShowerEvent } from './skyEvent';

const MOONLIGHT_ADVICE: Record<MeteorShowerEvent['moonlight'], string> = {
  none: 'Moonlight will not get in the way.',
  untilMoonset: 'You will see more once the Moon has set.',
  fromMoonrise: 'You will see more before the Moon rises.',
  atBestMoment: 'Moonlight will hide the fainter ones, so keep the Moon behind you.',
};

/** Above this rate, an estimate is rounded to a multiple of `RATE_ROUNDING_STEP`. */
const MAX_EXACT_RATE = 10;
const RATE_ROUNDING_STEP = 5;

/** Returns a lowercase phrase such as "up to 25 meteors an hour". */
export function describeMeteorRate(meteorsPerHour: number): string {
  const step = meteorsPerHour > MAX_EXACT_RATE ? RATE_ROUNDING_STEP : 1;
  const roundedRate = Math.round(meteorsPerHour / step) * step;
  return roundedRate > 1 ? `up to ${roundedRate} meteors an hour` : 'one meteor an hour at most';
}

export function listShowerAdvice(event: MeteorShowerEvent, timeFormat: TimeFormat): string[] {
  const startText = formatClockTime(event.bestHours.startMs, timeFormat);
  const endText = formatClockTime(event.bestHours.endMs, timeFormat);
  return [
    `Watch between ${startText} and ${endText}, and expect ${describeMeteorRate(event.meteorsPerHour)} from here.`,
    MOONLIGHT_ADVICE[event.moonlight],
    `The meteors fan out from a point ${describePosition(event.bestMoment)}, but can appear anywhere.`,
    'Lie back away from lights and give your eyes 20 minutes to adjust. You need no equipment.',
  ];
}
