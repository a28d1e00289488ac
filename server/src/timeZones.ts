// The package's default data set merges zones that have agreed since 1970, such as Oslo into Berlin.
import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

/** The default cache keeps every decoded boundary tile, and so grows without limit. */
const MAX_CACHED_TILE_COUNT = 256;

/** At exactly 90° geo-tz returns every nautical zone, whatever the longitude. */
const MAX_LATITUDE_DEG = 89.999;

setCache({ store: new LRUCache<string, object>({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns an IANA identifier: a nautical `Etc/GMT±N` zone at sea, and the first zone where several overlap. */
export function findTimeZone(latitudeDeg: number, longitudeDeg: number): string {
  return find(Math.min(latitudeDeg, MAX_LATITUDE_DEG), longitudeDeg)[0];
}
