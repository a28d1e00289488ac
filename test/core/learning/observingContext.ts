import { createObservingSite } from '@/core/astronomy/observingSite';
import type { ObservingContext } from '@/core/learning/skySnapshot';
import type { Place } from '@/core/places/place';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';
import { loadFullEphemeris } from '@test/support/ephemeris';

const tablesPromise = Promise.all([loadCatalog(readAssetFile), loadFullEphemeris()]);

export async function loadObservingContext(place: Place): Promise<ObservingContext> {
  const [catalog, ephemeris] = await tablesPromise;
  return { catalog, ephemeris, site: createObservingSite(place) };
}
