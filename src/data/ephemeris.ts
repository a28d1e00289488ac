import { createEphemeris, type Ephemeris } from '@/core/astronomy/ephemeris';
import {
  BYTES_PER_ROW,
  type EphemerisFile,
  listEphemerisFiles,
  SUPPORTED_INTERVAL,
  UNSUPPORTED_DATE_MESSAGE,
} from '@/core/astronomy/ephemerisLayout';
import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';

import type { ReadAssetBytes } from './assets';

export interface EphemerisLoader {
  /**
   * Returns an ephemeris that covers `interval`, 40 days before it and 395 days after it, which suffices for any
   * search that starts in `interval`. Intervals that need the same files get the same object. Rejects with a
   * `RangeError` whose message is `UNSUPPORTED_DATE_MESSAGE` if no part of `interval` is in 1900 to 2100.
   */
  loadEphemeris(interval: TimeInterval): Promise<Ephemeris>;
}

export function createEphemerisLoader(readAssetBytes: ReadAssetBytes): EphemerisLoader {
  const cache = new Map<string, Promise<Ephemeris>>();

  async function readTable({ assetPath, startMs, endMs }: EphemerisFile): Promise<Uint8Array> {
    const table = await readAssetBytes(assetPath);
    const expectedByteCount = ((endMs - startMs) / MS_PER_DAY) * BYTES_PER_ROW;
    if (table.length !== expectedByteCount) {
      throw new Error(`${assetPath} must have ${expectedByteCount} bytes, received ${table.length}`);
    }
    return table;
  }

  async function readEphemeris(files: readonly EphemerisFile[]): Promise<Ephemeris> {
    return createEphemeris(files[0].startMs, await Promise.all(files.map(readTable)));
  }

  async function loadEphemeris(interval: TimeInterval): Promise<Ephemeris> {
    if (!(interval.endMs >= SUPPORTED_INTERVAL.startMs && interval.startMs < SUPPORTED_INTERVAL.endMs)) {
      throw new RangeError(UNSUPPORTED_DATE_MESSAGE);
    }
    const files = listEphemerisFiles(interval);
    const cacheKey = files.map((file) => file.assetPath).join();
    const pendingEphemeris = cache.get(cacheKey) ?? readEphemeris(files);
    cache.set(cacheKey, pendingEphemeris);
    try {
      return await pendingEphemeris;
    } catch (error) {
      cache.delete(cacheKey);
      throw error;
    }
  }

  return { loadEphemeris };
}
