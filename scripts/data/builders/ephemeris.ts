import { type Body, GeoVector, Illumination, MakeTime } from 'astronomy-engine';

import { BODY_IDS, BODY_NAMES, PLANET_IDS } from '@/core/astronomy/bodies';
import {
  BYTES_PER_ROW,
  type EphemerisFile,
  listEphemerisFiles,
  MAGNITUDE_BYTE_OFFSET,
  MAGNITUDE_SCALE,
  SUPPORTED_INTERVAL,
} from '@/core/astronomy/ephemerisLayout';
import { MS_PER_DAY } from '@/core/time/intervals';
import { writeAssetFile } from '@scripts/support/assetFiles';

function encodeRow(timeMs: number): Uint8Array {
  const time = MakeTime(new Date(timeMs));
  const coordinates = BODY_IDS.flatMap((bodyId) => {
    const { x, y, z } = GeoVector(BODY_NAMES[bodyId] as Body, time, true);
    return [x, y, z];
  });
  const magnitudes = PLANET_IDS.map((planetId) =>
    Math.round(Illumination(BODY_NAMES[planetId] as Body, time).mag * MAGNITUDE_SCALE),
  );
  const row = new Uint8Array(BYTES_PER_ROW);
  new Float32Array(row.buffer).set(coordinates);
  new Int8Array(row.buffer).set(magnitudes, MAGNITUDE_BYTE_OFFSET);
  return row;
}

function encodeTable({ startMs, endMs }: EphemerisFile): Uint8Array {
  const rowCount = (endMs - startMs) / MS_PER_DAY;
  return Buffer.concat(
    Array.from({ length: rowCount }, (_, rowIndex) => encodeRow(startMs + rowIndex * MS_PER_DAY)),
  );
}

export async function buildAssets(): Promise<void> {
  for (const file of listEphemerisFiles(SUPPORTED_INTERVAL)) {
    await writeAssetFile(file.assetPath, encodeTable(file));
  }
}
