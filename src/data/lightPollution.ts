import { decodeLightPollutionGrid, type LightPollutionGrid } from '@/core/places/lightPollutionGrid';

import type { ReadAssetBytes } from './assets';

export const LIGHT_POLLUTION_ASSET_PATH = 'data/light-pollution.bin';

export async function loadLightPollutionGrid(readAssetBytes: ReadAssetBytes): Promise<LightPollutionGrid> {
  return decodeLightPollutionGrid(await readAssetBytes(LIGHT_POLLUTION_ASSET_PATH));
}
