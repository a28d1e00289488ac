import type { BodyId, PlanetId } from '@/core/astronomy/bodies';
import type { SkyMoment } from '@/core/astronomy/skyTrack';
import type { TimeInterval } from '@/core/time/intervals';
import type { LocalDate } from '@/core/time/localDates';

export const EVENT_KINDS = [
  'meteorShower',
  'eclipse',
  'opposition',
  'conjunction',
  'fullMoon',
  'newMoon',
] as const;

export type EventKind = (typeof EVENT_KINDS)[number];

/** When and where an event is seen from one place. */
export interface EventCircumstances {
  /** The astronomical instant; for a solar eclipse or a conjunction, the best moment visible from the place. */
  readonly peakMs: number;
  /** The earlier of `peakMs` and the start of `viewingWindow`; for an eclipse, its first visible moment. */
  readonly startMs: number;
  /** The later of `peakMs` and the end of `viewingWindow`; for an eclipse, its last visible moment. */
  readonly endMs: number;
  /** When to look. For a new Moon, the darkest part of the night. */
  readonly viewingWindow: TimeInterval;
  /** In `viewingWindow`. The position is that of the first of `bodyIds`, or of a shower's radiant. */
  readonly bestMoment: SkyMoment;
  /** The lowest altitude of that position during `viewingWindow`. */
  readonly minAltDeg: number;
  /** False for a new Moon, whose position is no direction to look in. Other invisible events are not listed. */
  readonly visibleFromPlace: boolean;
  /** The evening of the night in which to look; for a solar eclipse, its day. */
  readonly localDate: LocalDate;
}

interface BaseEvent<Kind extends EventKind> extends EventCircumstances {
  /** URL-safe and the same for every place, such as `opposition-mars-2027-02-19`. */
  readonly id: string;
  readonly kind: Kind;
  readonly title: string;
  readonly bodyIds: readonly BodyId[];
}

export interface MeteorShowerEvent extends BaseEvent<'meteorShower'> {
  /** The part of `viewingWindow` with rates near the highest. */
  readonly bestHours: TimeInterval;
  /** The expected count for one observer at `bestMoment`, not rounded. */
  readonly meteorsPerHour: number;
  readonly moonlight: 'none' | 'untilMoonset' | 'fromMoonrise' | 'atBestMoment';
}

export interface SolarEclipseEvent extends BaseEvent<'eclipse'> {
  readonly eclipsedBodyId: 'sun';
  /** As seen from the place at `bestMoment`. */
  readonly eclipseType: 'partial' | 'annular' | 'total';
  /** The fraction of the disc's area that is covered at `bestMoment`. */
  readonly coveredFraction: number;
  /** The visible part of the total or annular phase. */
  readonly centralPhase: TimeInterval | null;
  /** From first to last contact, ignoring the horizon. `viewingWindow` is its visible part. */
  readonly contacts: TimeInterval;
}

export interface LunarEclipseEvent extends BaseEvent<'eclipse'> {
  readonly eclipsedBodyId: 'moon';
  /** As seen from the place: a total eclipse whose totality is below the horizon is `partial`. */
  readonly eclipseType: 'penumbral' | 'partial' | 'total';
  /** The fraction of the disc's area in the umbra at `bestMoment`; in the penumbra for a penumbral eclipse. */
  readonly coveredFraction: number;
  /** The visible part of totality. */
  readonly centralPhase: TimeInterval | null;
  /** The umbral phase or, without one, the penumbral phase. `viewingWindow` is its visible part. */
  readonly contacts: TimeInterval;
}

export type EclipseEvent = SolarEclipseEvent | LunarEclipseEvent;

export interface OppositionEvent extends BaseEvent<'opposition'> {
  readonly planetId: PlanetId;
}

export interface ConjunctionEvent extends BaseEvent<'conjunction'> {
  readonly planetId: PlanetId;
  /** Topocentric and centre to centre, at `bestMoment`. */
  readonly separationDeg: number;
  /** From disappearance to reappearance, if the Moon covers the planet during any of `viewingWindow`. */
  readonly occultation: TimeInterval | null;
}

export type FullMoonEvent = BaseEvent<'fullMoon'>;

export interface NewMoonEvent extends BaseEvent<'newMoon'> {
  /** True if the Sun is below -18° in `viewingWindow`. */
  readonly isFullyDark: boolean;
}

export type SkyEvent =
  MeteorShowerEvent | EclipseEvent | OppositionEvent | ConjunctionEvent | FullMoonEvent | NewMoonEvent;

export function isSolarEclipse(event: SkyEvent): event is SolarEclipseEvent {
  return event.kind === 'eclipse' && event.eclipsedBodyId === 'sun';
}

/** Returns true for a full Moon or a lunar eclipse. */
export function offersMoonAim(event: SkyEvent): boolean {
  return event.kind === 'fullMoon' || (event.kind === 'eclipse' && event.eclipsedBodyId === 'moon');
}
