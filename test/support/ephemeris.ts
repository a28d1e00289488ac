import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { SUPPORTED_INTERVAL } from '@/core/astronomy/ephemerisLayout';
import { createEphemerisLoader } from '@/data/ephemeris';
import { readAssetFile } from '@scripts/support/assetFiles';

const loader = createEphemerisLoader(readAssetFile);

/** Returns the bundled ephemeris for all of 1900 to 2100. */
export function loadFullEphemeris(): Promise<Ephemeris> {
  return loader.loadEphemeris(SUPPORTED_INTERVAL);
}
