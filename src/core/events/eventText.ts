import { BODY_NAMES, type PlanetId } from '@/core/astronomy/bodies';
import { describeDirection, describePosition } from '@/core/astronomy/positionText';
import { getOpticalAid } from '@/core/astronomy/visibility';
import { OPTICAL_AID_TEXTS } from '@/core/astronomy/visibilityText';
import { formatClockTime, formatTimeRange, type TimeFormat } from '@/core/time/timeText';

import { listEclipseAdvice, summarizeEclipse } from './eclipseText';
import { describeMeteorRate, listShowerAdvice } from './meteorShowerText';
import { type ConjunctionEvent, isSolarEclipse, type NewMoonEvent, type SkyEvent } from './skyEvent';

const SOLAR_SAFETY_WARNING =
  'Never look at the Sun without certified eclipse glasses (ISO 12312-2). Sunglasses are not safe, and neither is a camera, binoculars or a telescope without its own solar filter.';

/** Returns the eye-safety warning that a solar eclipse must show, or null for any other event. */
export function getSafetyWarning(event: SkyEvent): string | null {
  return isSolarEclipse(event) ? SOLAR_SAFETY_WARNING : null;
}

/** Returns the short caution or rate that an event's card adds to `summarizeEvent`, or null if it has none. */
export function getEventCardNote(event: SkyEvent): string | null {
  if (isSolarEclipse(event)) return 'Never look without eclipse glasses';
  if (event.kind === 'meteorShower') return `Expect ${describeMeteorRate(event.meteorsPerHour)}`;
  return 'planetId' in event ? OPTICAL_AID_TEXTS[getOpticalAid(event.planetId)] : null;
}

function summarizeTiming(event: SkyEvent, timeFormat: TimeFormat): string {
  const bestTimeText = formatClockTime(event.bestMoment.timeMs, timeFormat);
  switch (event.kind) {
    case 'meteorShower':
      return `Best ${formatTimeRange(event.bestHours, timeFormat)}`;
    case 'eclipse':
      return summarizeEclipse(event, timeFormat);
    case 'conjunction':
      return event.occultation
        ? `Hidden ${formatTimeRange(event.occultation, timeFormat)}`
        : `${event.separationDeg.toFixed(1)}° apart at ${bestTimeText}`;
    case 'opposition':
    case 'fullMoon':
      return `Highest at ${bestTimeText}`;
    case 'newMoon':
      return event.isFullyDark
        ? `Dark sky ${formatTimeRange(event.viewingWindow, timeFormat)}`
        : 'No moonlight, but not fully dark';
  }
}

/** Returns one line on when and where to look, such as "Highest at 00:40 · south". */
export function summarizeEvent(event: SkyEvent, timeFormat: TimeFormat): string {
  const timingText = summarizeTiming(event, timeFormat);
  return event.visibleFromPlace ? `${timingText} · ${describeDirection(event.bestMoment)}` : timingText;
}

function describeWhereToLook({ bestMoment }: SkyEvent, timeFormat: TimeFormat): string {
  return `Look ${describePosition(bestMoment)} around ${formatClockTime(bestMoment.timeMs, timeFormat)}.`;
}

function describeEquipment(planetId: PlanetId): string {
  const name = BODY_NAMES[planetId];
  const texts = {
    none: `You can see ${name} with your eyes alone.`,
    binoculars: `You need binoculars to see ${name}.`,
    telescope: `You need a telescope to see ${name}.`,
  };
  return texts[getOpticalAid(planetId)];
}

function listConjunctionAdvice(event: ConjunctionEvent, timeFormat: TimeFormat): string[] {
  const { planetId, occultation, separationDeg, bestMoment } = event;
  const planetName = BODY_NAMES[planetId];
  if (!occultation) {
    return [
      `${planetName} is ${separationDeg.toFixed(1)}° from the Moon, close enough to cover both with two fingers at arm’s length.`,
      describeWhereToLook(event, timeFormat),
    ];
  }
  const startText = formatClockTime(occultation.startMs, timeFormat);
  const endText = formatClockTime(occultation.endMs, timeFormat);
  return [
    `The Moon passes in front of ${planetName} and hides it from ${startText} until ${endText}.`,
    `Find the Moon ${describePosition(bestMoment)} and watch its edge.`,
  ];
}

function listNewMoonAdvice({ isFullyDark, viewingWindow }: NewMoonEvent, timeFormat: TimeFormat): string[] {
  const introduction = 'The Moon is next to the Sun, so there is no moonlight all night.';
  if (!isFullyDark) return [introduction, 'The sky here does not get fully dark at this time of year.'];
  return [
    introduction,
    `The sky is fully dark ${formatTimeRange(viewingWindow, timeFormat)}.`,
    'The nights around it are the best of the month for the Milky Way and faint objects. Get away from city lights if you can.',
  ];
}

/** Returns sentences on what happens and how to watch, to show as a list or to join with spaces. */
export function listViewingAdvice(event: SkyEvent, timeFormat: TimeFormat): string[] {
  switch (event.kind) {
    case 'meteorShower':
      return listShowerAdvice(event, timeFormat);
    case 'eclipse':
      return listEclipseAdvice(event, timeFormat);
    case 'conjunction':
      return [...listConjunctionAdvice(event, timeFormat), describeEquipment(event.planetId)];
    case 'opposition':
      return [
        `${BODY_NAMES[event.planetId]} is opposite the Sun, near its closest and brightest. It stays almost as good for a few weeks.`,
        describeWhereToLook(event, timeFormat),
        describeEquipment(event.planetId),
      ];
    case 'fullMoon':
      return [
        'The whole face of the Moon is lit, and its glow hides the fainter stars.',
        describeWhereToLook(event, timeFormat),
        'Binoculars show its dark plains and the bright rays around the crater Tycho.',
      ];
    case 'newMoon':
      return listNewMoonAdvice(event, timeFormat);
  }
}
