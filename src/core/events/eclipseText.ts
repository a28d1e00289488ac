import { BODY_NAMES } from '@/core/astronomy/bodies';
import { describePosition } from '@/core/astronomy/positionText';
import { formatClockTime, formatTimeRange, type TimeFormat } from '@/core/time/timeText';

import type { EclipseEvent, LunarEclipseEvent, SolarEclipseEvent } from './skyEvent';

const SOLAR_DESCRIPTIONS: Record<SolarEclipseEvent['eclipseType'], string> = {
  partial: 'The Moon passes in front of part of the Sun.',
  annular: 'The Moon passes in front of the Sun and leaves a bright ring around its edge.',
  total: 'The Moon hides the whole Sun, and for a moment day turns to twilight.',
};

const LUNAR_DESCRIPTIONS: Record<LunarEclipseEvent['eclipseType'], string> = {
  penumbral:
    'A subtle eclipse: the Moon crosses only the pale outer shadow of the Earth, and the dimming is easy to miss.',
  partial: 'The shadow of the Earth darkens part of the Moon. It is safe to watch with your eyes alone.',
  total: 'The Moon turns a coppery red in the shadow of the Earth. It is safe to watch with your eyes alone.',
};

/** Returns, for example, "86%". A partial eclipse never reads "0%" or "100%". */
export function formatCoveredFraction(coveredFraction: number): string {
  if (coveredFraction < 0.01) return 'Under 1%';
  return coveredFraction < 1 ? `${Math.min(99, Math.round(coveredFraction * 100))}%` : '100%';
}

/** Returns, for example, "Total at 16:52" or "42% covered at 10:00". */
export function summarizeEclipse(event: EclipseEvent, timeFormat: TimeFormat): string {
  const phaseTexts = {
    penumbral: 'Subtle dimming',
    partial: `${formatCoveredFraction(event.coveredFraction)} covered`,
    annular: 'Ring of fire',
    total: 'Total',
  };
  return `${phaseTexts[event.eclipseType]} at ${formatClockTime(event.bestMoment.timeMs, timeFormat)}`;
}

function describeVisiblePart(
  { eclipsedBodyId, contacts, startMs, endMs }: EclipseEvent,
  timeFormat: TimeFormat,
): string {
  const startText = startMs > contacts.startMs ? `${eclipsedBodyId}rise at ` : '';
  const endText = endMs < contacts.endMs ? `${eclipsedBodyId}set at ` : '';
  return `You can see it from ${startText}${formatClockTime(startMs, timeFormat)} until ${endText}${formatClockTime(endMs, timeFormat)}.`;
}

export function listEclipseAdvice(event: EclipseEvent, timeFormat: TimeFormat): string[] {
  const { bestMoment, centralPhase, eclipseType } = event;
  const maximumText = centralPhase
    ? `The ${eclipseType} phase is ${formatTimeRange(centralPhase, timeFormat)}`
    : `It is deepest at ${formatClockTime(bestMoment.timeMs, timeFormat)}`;
  return [
    event.eclipsedBodyId === 'sun'
      ? SOLAR_DESCRIPTIONS[event.eclipseType]
      : LUNAR_DESCRIPTIONS[event.eclipseType],
    describeVisiblePart(event, timeFormat),
    `${maximumText}, with the ${BODY_NAMES[event.eclipsedBodyId]} ${describePosition(bestMoment)}.`,
  ];
}
