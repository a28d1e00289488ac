import type { BodyId } from '@/core/astronomy/bodies';
import { type BodyPosition, computeBodyPositions } from '@/core/astronomy/bodyPositions';
import { computeJ2000ToEnuRotation } from '@/core/astronomy/earthOrientation';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { computeLimitingMagnitude } from '@/core/astronomy/limitingMagnitude';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import type { Catalog } from '@/core/catalog/catalog';
import type { Matrix3 } from '@/core/math/matrix3';
import { MS_PER_MINUTE, type TimeInterval } from '@/core/time/intervals';

export interface ObservingContext {
  readonly catalog: Catalog;
  readonly ephemeris: Ephemeris;
  readonly site: ObservingSite;
}

/** The state of the sky at one instant, as far as it decides what the naked eye sees. */
export interface SkySnapshot {
  readonly timeMs: number;
  readonly bortle: number;
  readonly j2000ToEnu: Matrix3;
  readonly bodies: Record<BodyId, BodyPosition>;
  /** At the zenith. */
  readonly limitingMagnitude: number;
}

const SNAPSHOT_STEP_MS = 15 * MS_PER_MINUTE;

export function createSkySnapshot({ ephemeris, site }: ObservingContext, timeMs: number): SkySnapshot {
  const { bortle } = site;
  const bodies = computeBodyPositions(ephemeris, site, timeMs);
  const limitingMagnitude = computeLimitingMagnitude({
    bortle,
    sunAltitudeDeg: bodies.sun.altitudeDeg,
    moonAltitudeDeg: bodies.moon.altitudeDeg,
    moonMagnitude: bodies.moon.magnitude,
  });
  return { timeMs, bortle, bodies, limitingMagnitude, j2000ToEnu: computeJ2000ToEnuRotation(site, timeMs) };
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
