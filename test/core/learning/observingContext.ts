import { createObservingSite } from '@/core/astronomy/observingSite';
import type { ObservedSky } from '@/core/catalog/observation';
import type { ObservingContext } from '@/core/learning/skySnapshot';
import type { Place } from '@/core/places/place';
import { computeSkyState } from '@/core/sky/skyState';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';
import { loadFullEphemeris } from '@test/support/ephemeris';

const tablesPromise = Promise.all([loadCatalog(readAssetFile), loadFullEphemeris()]);

export async function loadObservingContext(place: Place): Promise<ObservingContext> {
  const [catalog, ephemeris] = await tablesPromise;
  return { catalog, ephemeris, site: createObservingSite(place) };
}

export async function loadObservedSky(place: Place, timeUtc: string): Promise<ObservedSky> {
  const { catalog, ephemeris, site } = await loadObservingContext(place);
  const timeFormat = { getUtcOffsetMs: site.getUtcOffsetMs, uses24HourClock: true };
  return { catalog, ephemeris, state: computeSkyState(ephemeris, place, Date.parse(timeUtc)), timeFormat };
}
