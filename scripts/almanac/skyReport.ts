import { computeBodyPositions } from '@/core/astronomy/bodyPositions';
import type { Ephemeris } from '@/core/astronomy/ephemeris';
import { findTonight } from '@/core/astronomy/nights';
import type { ObservingSite } from '@/core/astronomy/observingSite';
import { findUpcomingEvents } from '@/core/events/eventSearch';

function formatUtc(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** Returns the almanac fields that need only the ephemeris. This module also runs on the Hermes VM. */
export function computeSkyReport(ephemeris: Ephemeris, site: ObservingSite, timeMs: number) {
  const bodyPositions = Object.values(computeBodyPositions(ephemeris, site, timeMs));
  const { duskMs, dawnMs } = findTonight(ephemeris, site, timeMs);
  return {
    positions: Object.fromEntries(
      bodyPositions.map(({ bodyId, altitudeDeg, azimuthDeg }) => [bodyId, { altitudeDeg, azimuthDeg }]),
    ),
    darkInterval: { duskUtc: formatUtc(duskMs), dawnUtc: formatUtc(dawnMs) },
    events: findUpcomingEvents(ephemeris, site, timeMs)
      .sort((a, b) => a.peakMs - b.peakMs)
      .map(({ kind, bodyIds, peakMs }) => ({ kind, bodyIds, peakUtc: formatUtc(peakMs) })),
  };
}
