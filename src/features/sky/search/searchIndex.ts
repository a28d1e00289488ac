import { useEffect } from 'react';

import type { Catalog } from '@/core/catalog/catalog';
import { createObjectSearchIndex, type ObjectSearchIndex } from '@/core/search/objectSearch';
import { FADE_DURATION_MS } from '@/theme/tokens';

const searchIndexCache = new WeakMap<Catalog, ObjectSearchIndex>();

export function getSearchIndex(catalog: Catalog): ObjectSearchIndex {
  const index = searchIndexCache.get(catalog) ?? createObjectSearchIndex(catalog);
  searchIndexCache.set(catalog, index);
  return index;
}

/** Builds the index once the screen has faded in, so that the first keystroke does not wait for it. */
export function usePreloadSearchIndex(catalog: Catalog): void {
  useEffect(() => {
    const timer = setTimeout(() => getSearchIndex(catalog), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [catalog]);
}
