import { LRUCache } from 'lru-cache';

import type { ReadAssetBytes } from '@/data/assets';
import { memoizeLoad } from '@/data/memoizeLoad';
import { yieldToEventLoop } from '@/services/scheduling';

import type { SkiaModule } from './skiaModule';
import { loadSkyResources, type SkyResources } from './sky/resources';

const MAX_CACHED_CHARACTER_COUNT = 12_000_000;

export type RenderDataUri = (resources: SkyResources) => string | Promise<string>;

/** The Skia resources and rendered images that all screens share. */
export interface SharedDrawing {
  loadResources(): Promise<SkyResources>;
  /**
   * Returns the image for `cacheKey`, rendering it if needed. Images render one per event-loop turn, and one whose
   * `abortSignal` is aborted before its turn resolves to null.
   */
  loadImage(cacheKey: string, renderDataUri: RenderDataUri, abortSignal: AbortSignal): Promise<string | null>;
  findCachedImage(cacheKey: string): string | undefined;
}

export function createSharedDrawing(skia: SkiaModule, readAssetBytes: ReadAssetBytes): SharedDrawing {
  const loadResources = memoizeLoad(() => loadSkyResources(skia, readAssetBytes));
  const images = new LRUCache<string, string>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (dataUri) => dataUri.length,
  });
  let renderQueue: Promise<unknown> = Promise.resolve();

  async function renderImage(cacheKey: string, renderDataUri: RenderDataUri, abortSignal: AbortSignal) {
    const cachedUri = images.get(cacheKey);
    if (cachedUri) return cachedUri;
    const resources = await loadResources();
    if (!abortSignal.aborted) await yieldToEventLoop();
    if (abortSignal.aborted) return null;
    const dataUri = await renderDataUri(resources);
    images.set(cacheKey, dataUri);
    return dataUri;
  }

  return {
    loadResources,
    loadImage(cacheKey, renderDataUri, abortSignal) {
      const pendingImage = renderQueue.then(() => renderImage(cacheKey, renderDataUri, abortSignal));
      renderQueue = Promise.allSettled([pendingImage]);
      return pendingImage;
    },
    findCachedImage: (cacheKey) => images.get(cacheKey),
  };
}
