import type { HorizontalPosition } from '@/core/astronomy/coordinates';
import { computeMoonPhase } from '@/core/astronomy/moonPhase';
import { describePosition, getCompassAbbreviation } from '@/core/astronomy/positionText';
import type { RiseAndSet } from '@/core/astronomy/riseSet';
import { describeNextRiseOrSet, OPTICAL_AID_TEXTS } from '@/core/astronomy/visibilityText';
import { capitalizeText } from '@/core/text/capitalizeText';
import { formatAzimuth, formatSignedNumber } from '@/core/text/numberText';
import { MS_PER_DAY } from '@/core/time/intervals';
import { countDaysBetween, getLocalDate } from '@/core/time/localDates';
import { formatClockTime, formatDate } from '@/core/time/timeText';

import { describeMagnitude, describeMoonPhase } from './brightness';
import { describeSkyObject } from './description';
import {
  findObjectRiseAndSet,
  findPartlyUpPosition,
  getObjectPosition,
  hasRisingStar,
  type ObservedSky,
} from './observation';
import type { SkyObjectRef } from './skyObject';

interface ObjectFigure {
  readonly label: string;
  readonly value: string;
  readonly caption: string | null;
}

/** The user-facing text about an object at one place and instant. */
interface ObservationText {
  /** Such as "Very bright, low in the southwest". */
  readonly summary: string;
  /** The magnitude (except for a constellation), the position, and the next rise or set. */
  readonly figures: readonly ObjectFigure[];
}

function describeMagnitudeFigure(magnitude: number): ObjectFigure {
  return { label: 'Magnitude', value: formatSignedNumber(magnitude, 1), caption: 'Lower is brighter' };
}

function describePositionFigure({ altitudeDeg, azimuthDeg }: HorizontalPosition): ObjectFigure {
  return {
    label: 'Altitude',
    value: `${formatSignedNumber(altitudeDeg, 0)}°`,
    caption: `${getCompassAbbreviation(azimuthDeg)} · ${formatAzimuth(azimuthDeg)}`,
  };
}

/** Returns the clock time of an instant within a day of the sky's, and the date of any other. */
function formatTimeOrDate({ state, timeFormat }: ObservedSky, timeMs: number): string {
  return Math.abs(timeMs - state.timeMs) < MS_PER_DAY
    ? formatClockTime(timeMs, timeFormat)
    : formatDate(getLocalDate(timeMs, timeFormat.getUtcOffsetMs), 'monthDay');
}

/** Returns `verb` followed by the day of `timeMs`, unless that is the sky's own day. */
function appendDay(verb: string, { state, timeFormat }: ObservedSky, timeMs: number): string {
  const localDate = getLocalDate(timeMs, timeFormat.getUtcOffsetMs);
  const dayCount = countDaysBetween(getLocalDate(state.timeMs, timeFormat.getUtcOffsetMs), localDate);
  if (dayCount === 0) return verb;
  return `${verb} ${dayCount === 1 ? 'tomorrow' : formatDate(localDate, 'monthDay')}`;
}

function describeNextCrossing(sky: ObservedSky, object: SkyObjectRef, riseAndSet: RiseAndSet): string {
  const isAlwaysDown = !riseAndSet.isUp && riseAndSet.nextRiseMs === null;
  return isAlwaysDown && hasRisingStar(sky, object)
    ? 'Only partly rises here'
    : describeNextRiseOrSet(riseAndSet, sky.state.timeMs, sky.timeFormat);
}

function describeRiseAndSetFigure(sky: ObservedSky, object: SkyObjectRef): ObjectFigure {
  const riseAndSet = findObjectRiseAndSet(sky, object);
  const { isUp, nextRiseMs, nextSetMs, previousRiseMs, previousSetMs } = riseAndSet;
  const nextMs = isUp ? nextSetMs : nextRiseMs;
  if (nextMs === null) {
    return { label: 'Rise and set', value: describeNextCrossing(sky, object, riseAndSet), caption: null };
  }
  const previousMs = previousRiseMs ?? previousSetMs;
  const previousVerb = isUp ? 'Rose' : 'Set';
  return {
    label: appendDay(isUp ? 'Sets' : 'Rises', sky, nextMs),
    value: formatClockTime(nextMs, sky.timeFormat),
    caption: previousMs === null ? null : `${previousVerb} ${formatTimeOrDate(sky, previousMs)}`,
  };
}

function describeBodyAppearance({ ephemeris, state }: ObservedSky, object: SkyObjectRef): string | null {
  if (object.kind !== 'body') return null;
  if (object.id !== 'moon') return describeMagnitude(state.bodies[object.id].magnitude);
  return describeMoonPhase(computeMoonPhase(ephemeris, state.timeMs));
}

export function describeObservation(sky: ObservedSky, object: SkyObjectRef): ObservationText {
  const description = describeSkyObject(sky.catalog, object);
  const position = getObjectPosition(sky, object);
  const magnitude = object.kind === 'body' ? sky.state.bodies[object.id].magnitude : description.magnitude;
  const appearance = description.brightness ?? describeBodyAppearance(sky, object);
  const positionText = findPartlyUpPosition(sky, object)
    ? 'partly below the horizon'
    : describePosition(position);
  const sentence = capitalizeText([appearance, positionText].filter(Boolean).join(', '));
  return {
    summary: [sentence, OPTICAL_AID_TEXTS[description.opticalAid]].filter(Boolean).join(' · '),
    figures: [
      ...(magnitude === null ? [] : [describeMagnitudeFigure(magnitude)]),
      describePositionFigure(position),
      describeRiseAndSetFigure(sky, object),
    ],
  };
}

/** Returns "Rises tomorrow at 01:03" or "Never rises here", or null if `object` is up. */
export function describeNextRise(sky: ObservedSky, object: SkyObjectRef): string | null {
  if (getObjectPosition(sky, object).altitudeDeg > 0) return null;
  const riseAndSet = findObjectRiseAndSet(sky, object);
  return riseAndSet.isUp ? null : describeNextCrossing(sky, object, riseAndSet);
}
