import { listEphemerisFiles } from '@/core/astronomy/ephemerisLayout';
import { LONDON, SYDNEY, TROMSO } from '@dev/samplePlaces';
import { runOnHermes } from '@scripts/hermes/runOnHermes';
import { readAssetFile } from '@scripts/support/assetFiles';

import { type FixedOffsetQuery, runProgram } from './skyReportProgram';

const QUERIES: FixedOffsetQuery[] = [
  { ...LONDON, timeMs: Date.UTC(2027, 6, 25), utcOffsetHours: 1 },
  { ...SYDNEY, timeMs: Date.UTC(2028, 11, 10), utcOffsetHours: 11 },
  { ...TROMSO, timeMs: Date.UTC(1900, 0, 1), utcOffsetHours: 1 },
  { latitudeDeg: 90, longitudeDeg: 0, timeMs: Date.UTC(2027, 0, 29), utcOffsetHours: 0 },
];

/** The engines' trigonometric functions differ in the last bits. */
function roundNumbers(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value), (_, field) =>
    typeof field === 'number' ? field.toFixed(8) : field,
  );
}

describe('computeSkyReport', () => {
  it('gives the same result on Hermes as on Node', async () => {
    const files = QUERIES.flatMap(({ timeMs }) => listEphemerisFiles({ startMs: timeMs, endMs: timeMs }));
    const expectedReports = await runProgram({ input: QUERIES, readAssetBytes: readAssetFile });

    const reports = await runOnHermes({
      programPath: require.resolve('./skyReportProgram'),
      input: QUERIES,
      assetPaths: files.map(({ assetPath }) => assetPath),
    });

    expect(roundNumbers(reports)).toEqual(roundNumbers(expectedReports));
  });
});
