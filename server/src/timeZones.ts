// The package's default data set merges zones that have agreed since 1970, such as Oslo into Berlin.
import { find, setCache } from 'geo-tz/all';

/** At exactly 90° geo-tz returns every nautical zone, whatever the longitude. */
const MAX_LATITUDE_DEG = 89.999;

// The default cache keeps every decoded boundary tile. A tile of a detailed border takes megabytes of memory
// and only milliseconds to decode, so this store keeps none.
setCache({ store: { get: () => undefined, set: () => undefined } });

/** Returns an IANA identifier: a nautical `Etc/GMT±N` zone at sea, and the first zone where several overlap. */
export function findTimeZone(latitudeDeg: number, longitudeDeg: number): string {
  return find(Math.min(latitudeDeg, MAX_LATITUDE_DEG), longitudeDeg)[0];
}
