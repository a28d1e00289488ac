import type { Observer } from '@/core/astronomy/coordinates';
import { estimateTimeZone } from '@/core/places/fallbackTimeZone';
import type { Place } from '@/core/places/place';
import type { Gazetteer } from '@/data/gazetteer';
import type { Backend } from '@/services/backend';
import type { Clock } from '@/services/clock';

/** 0.0001° is about 11 m. */
const ID_DECIMAL_COUNT = 4;

async function describePosition({ latitudeDeg, longitudeDeg }: Observer, gazetteer: Gazetteer) {
  const observer = { latitudeDeg, longitudeDeg };
  const [description, bortle] = await Promise.all([
    gazetteer.describeLocation(observer),
    gazetteer.getBortleClass(observer),
  ]);
  const id = `position:${latitudeDeg.toFixed(ID_DECIMAL_COUNT)},${longitudeDeg.toFixed(ID_DECIMAL_COUNT)}`;
  return { id, ...observer, ...description, bortle };
}

/** Returns the place of a device fix, in the phone's time zone. It makes no request. */
export async function createPlaceFromFix(
  observer: Observer,
  gazetteer: Gazetteer,
  clock: Clock,
): Promise<Place> {
  const position = await describePosition(observer, gazetteer);
  return { ...position, timeZone: clock.getTimeZone(), isTimeZoneEstimated: false, source: 'gps' };
}

/** Returns the place of typed coordinates after one time-zone lookup, which falls back to longitude/15. */
export async function createPlaceFromCoordinates(
  observer: Observer,
  gazetteer: Gazetteer,
  backend: Backend,
): Promise<Place> {
  const [position, timeZone] = await Promise.all([
    describePosition(observer, gazetteer),
    backend.lookUpTimeZone(observer),
  ]);
  return {
    ...position,
    timeZone: timeZone ?? estimateTimeZone(observer.longitudeDeg),
    isTimeZoneEstimated: timeZone === null,
    source: 'search',
  };
}
