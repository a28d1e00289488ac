import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeLimitingMagnitude } from '@/core/astronomy/limitingMagnitude';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import type { Catalog } from '@/core/catalog/catalog';
import { computeSkyState, type SkyState } from '@/core/sky/skyState';
import { MS_PER_MINUTE, type TimeInterval } from '@/core/time/intervals';

export interface ObservingContext {
  readonly catalog: Catalog;
  readonly ephemeris: Ephemeris;
  readonly site: ObservingSite;
}

export interface SkySnapshot extends SkyState {
  /** The magnitude of the faintest star that the naked eye sees at the zenith. */
  readonly limitingMagnitude: number;
}

const SNAPSHOT_STEP_MS = 15 * MS_PER_MINUTE;

export function createSkySnapshot({ ephemeris, site }: ObservingContext, timeMs: number): SkySnapshot {
  const state = computeSkyState(ephemeris, site, timeMs);
  const { bodies } = state;
  const limitingMagnitude = computeLimitingMagnitude({
    bortle: site.bortle,
    sunAltitudeDeg: bodies.sun.altitudeDeg,
    moonAltitudeDeg: bodies.moon.altitudeDeg,
    moonMagnitude: bodies.moon.magnitude,
  });
  return { ...state, limitingMagnitude };
}

/** Returns a snapshot for each quarter hour of the clock in `interval` that is not before `nowMs`. */
export function createRemainingSnapshots(
  context: ObservingContext,
  interval: TimeInterval,
  nowMs: number,
): SkySnapshot[] {
  const firstMs = Math.ceil(Math.max(interval.startMs, nowMs) / SNAPSHOT_STEP_MS) * SNAPSHOT_STEP_MS;
  const snapshots: SkySnapshot[] = [];
  for (let timeMs = firstMs; timeMs <= interval.endMs; timeMs += SNAPSHOT_STEP_MS) {
    snapshots.push(createSkySnapshot(context, timeMs));
  }
  return snapshots;
}
