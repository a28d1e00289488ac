import { computeBodyPositions } from '@/core/astronomy/bodyPositions';
import { convertEnuToHorizontal, type HorizontalPosition, type Observer } from '@/core/astronomy/coordinates';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { addVectors, normalizeVector } from '@/core/math/vector3';
import type { Place } from '@/core/places/place';
import { getStartingPosition } from '@/core/pointing/levelView';
import { MIN_LIMIT_MAGNITUDE } from '@/core/sky/appearance';
import { createLevelOrientation } from '@/core/sky/camera';
import type { Viewport } from '@/core/sky/projection';
import type { SceneRequest } from '@/core/sky/scene/types';
import { computeSkyState } from '@/core/sky/skyState';
import { MS_PER_MINUTE } from '@/core/time/intervals';

import { type EventKind, isSolarEclipse, type SkyEvent } from './skyEvent';

/** A `thumbnail` is an unlabelled close-up; an `overview` shows the surroundings with their names. */
type EventFraming = 'thumbnail' | 'overview';

const FOV_DEG: Record<EventKind | 'solarEclipse', Record<EventFraming, number>> = {
  meteorShower: { thumbnail: 30, overview: 80 },
  eclipse: { thumbnail: 3.5, overview: 22 },
  solarEclipse: { thumbnail: 8, overview: 6 },
  opposition: { thumbnail: 1.4, overview: 44 },
  conjunction: { thumbnail: 18, overview: 22 },
  fullMoon: { thumbnail: 3.5, overview: 44 },
  newMoon: { thumbnail: 30, overview: 90 },
};

const NIGHT_LIMIT_MAGNITUDE = 5.5;

/** An occultation is pictured this long before it starts or after it ends, when the planet is beside the Moon. */
const OCCULTATION_MARGIN_MS = 10 * MS_PER_MINUTE;

/** Returns the instant at which a picture or preview shows `event`. */
export function getEventViewTimeMs(event: SkyEvent): number {
  if (event.kind !== 'conjunction' || !event.occultation) return event.bestMoment.timeMs;
  const beforeMs = event.occultation.startMs - OCCULTATION_MARGIN_MS;
  if (beforeMs >= event.viewingWindow.startMs) return beforeMs;
  return Math.min(event.occultation.endMs + OCCULTATION_MARGIN_MS, event.viewingWindow.endMs);
}

/** Returns the body to label, or null for a meteor shower or a new Moon. */
export function getEventSubject(event: SkyEvent): SkyObjectRef | null {
  if (event.kind === 'meteorShower' || event.kind === 'newMoon') return null;
  return { kind: 'body', id: 'planetId' in event ? event.planetId : event.bodyIds[0] };
}

/** Returns the direction of `event` at `getEventViewTimeMs`. A new Moon has none, so its view faces the equator. */
export function computeEventViewDirection(
  ephemeris: Ephemeris,
  observer: Observer,
  event: SkyEvent,
): HorizontalPosition {
  if (event.kind === 'newMoon') return getStartingPosition(observer.latitudeDeg);
  if (event.kind !== 'conjunction') return event.bestMoment;
  const bodies = computeBodyPositions(ephemeris, observer, getEventViewTimeMs(event));
  return convertEnuToHorizontal(
    normalizeVector(addVectors(bodies.moon.directionEnu, bodies[event.planetId].directionEnu)),
  );
}

export interface EventPicture {
  readonly event: SkyEvent;
  readonly place: Place;
  readonly framing: EventFraming;
}

/** Returns the sky of an event, centred on its body, its pair of bodies or its radiant. */
export function createEventSceneRequest(
  ephemeris: Ephemeris,
  { event, place, framing }: EventPicture,
  viewport: Viewport,
): SceneRequest {
  const isOverview = framing === 'overview';
  const isDaytime = isSolarEclipse(event);
  return {
    state: computeSkyState(ephemeris, place, getEventViewTimeMs(event)),
    camera: {
      orientation: createLevelOrientation(computeEventViewDirection(ephemeris, place, event)),
      fovDeg: FOV_DEG[isDaytime ? 'solarEclipse' : event.kind][framing],
    },
    viewport,
    limitMagnitude: isDaytime ? MIN_LIMIT_MAGNITUDE : NIGHT_LIMIT_MAGNITUDE,
    showLines: isOverview && !isDaytime,
    showLabels: isOverview,
    isDecorative: !isOverview,
    targetObject: getEventSubject(event),
  };
}
