import type { Observer } from '@/core/astronomy/coordinates';
import { MS_PER_HOUR } from '@/core/time/intervals';
import { createEphemerisLoader } from '@/data/ephemeris';
import { computeSkyReport } from '@scripts/almanac/skyReport';
import type { ProgramContext } from '@scripts/hermes/program';

export interface FixedOffsetQuery extends Observer {
  readonly timeMs: number;
  readonly utcOffsetHours: number;
}

export async function runProgram({ input, readAssetBytes }: ProgramContext<FixedOffsetQuery[]>) {
  const { loadEphemeris } = createEphemerisLoader(readAssetBytes);
  const reports = [];
  for (const { timeMs, utcOffsetHours, ...observer } of input) {
    const ephemeris = await loadEphemeris({ startMs: timeMs, endMs: timeMs });
    const site = { ...observer, bortle: 4, getUtcOffsetMs: () => utcOffsetHours * MS_PER_HOUR };
    reports.push(computeSkyReport(ephemeris, site, timeMs));
  }
  return reports;
}
