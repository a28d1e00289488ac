import { useCallback } from 'react';

import type { SkyTables } from '@/data/bundledData';

import { useApp } from './useApp';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

/** Loads the catalog and the ephemeris. Compute with the result's `timeMs`, which trails the argument during a load. */
export function useSkyTables(timeMs: number): AsyncValue<SkyTables> {
  const { data } = useApp();
  return useAsyncValue(useCallback(() => data.loadSkyTables(timeMs), [data, timeMs]));
}
