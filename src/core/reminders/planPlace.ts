import { computeDistanceKm } from '@/core/places/geodesy';
import type { Place } from '@/core/places/place';
import type { TimeInterval } from '@/core/time/intervals';
import { differsFromPhoneTimeZone, formatTimeZoneName } from '@/core/time/timeText';

const MAX_MOVE_KM = 50;

/** Returns true if reminders that were planned for `planPlace` still apply at `ownPlace`. */
export function isPlanPlaceCurrent(planPlace: Place, ownPlace: Place): boolean {
  const maxDistanceKm = planPlace.source === 'gps' && ownPlace.source === 'gps' ? MAX_MOVE_KM : 0;
  return planPlace.timeZone === ownPlace.timeZone && computeDistanceKm(planPlace, ownPlace) <= maxDistanceKm;
}

/** Returns "Moab", or "Moab · Denver time" if its clocks differ from the phone's during `interval`. */
export function describePlanPlace(place: Place, phoneTimeZone: string, interval: TimeInterval): string {
  return place.timeZone !== phoneTimeZone && differsFromPhoneTimeZone(place, phoneTimeZone, interval)
    ? `${place.label} · ${formatTimeZoneName(place, interval.startMs)}`
    : place.label;
}
