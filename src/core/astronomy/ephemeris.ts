import { interpolateLinear } from '@/core/math/scalars';
import type { Vector3 } from '@/core/math/vector3';
import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';

import { BODY_IDS, type BodyId, PLANET_IDS, type PlanetId } from './bodies';
import { BYTES_PER_ROW, MAGNITUDE_BYTE_OFFSET, MAGNITUDE_SCALE } from './ephemerisLayout';

/** Immutable daily tables of the Sun, Moon and planets. */
export interface Ephemeris {
  /** The instants that can be looked up; `endMs` is exclusive. A lookup at any other throws a `RangeError`. */
  readonly coverage: TimeInterval;
  /** Returns the apparent geocentric position in AU, in J2000 equatorial axes. */
  getGeocentricJ2000(bodyId: BodyId, timeMs: number): Vector3;
  getPlanetMagnitude(planetId: PlanetId, timeMs: number): number;
}

const FLOATS_PER_ROW = BYTES_PER_ROW / Float32Array.BYTES_PER_ELEMENT;

/** The interpolation nodes are the rows at these offsets from the row that precedes the instant. */
const FIRST_NODE = -2;
const LAST_NODE = 3;

/** Returns the Lagrange weights of the nodes -2 to 3 at `t` in [0, 1). */
function computeLagrangeWeights(t: number): number[] {
  const outerProduct = (t + 2) * (t - 3);
  const middleProduct = (t + 1) * (t - 2);
  const innerProduct = t * (t - 1);
  return [
    (middleProduct * innerProduct * (t - 3)) / -120,
    (outerProduct * innerProduct * (t - 2)) / 24,
    (outerProduct * middleProduct * (t - 1)) / -12,
    (outerProduct * middleProduct * t) / 12,
    (outerProduct * innerProduct * (t + 1)) / -24,
    (middleProduct * innerProduct * (t + 2)) / 120,
  ];
}

function concatenateTables(tables: readonly Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(tables.reduce((byteCount, table) => byteCount + table.length, 0));
  let byteOffset = 0;
  for (const table of tables) {
    bytes.set(table, byteOffset);
    byteOffset += table.length;
  }
  return bytes.buffer;
}

/** Creates an ephemeris from consecutive `tables` whose first row is for `firstRowMs`. */
export function createEphemeris(firstRowMs: number, tables: readonly Uint8Array[]): Ephemeris {
  const buffer = concatenateTables(tables);
  const coordinates = new Float32Array(buffer);
  const magnitudes = new Int8Array(buffer);
  const coverage = {
    startMs: firstRowMs - FIRST_NODE * MS_PER_DAY,
    endMs: firstRowMs + (buffer.byteLength / BYTES_PER_ROW - LAST_NODE) * MS_PER_DAY,
  };

  function getFractionalRow(timeMs: number): number {
    if (!(timeMs >= coverage.startMs && timeMs < coverage.endMs)) {
      throw new RangeError(
        `timeMs must be in the ephemeris coverage [${coverage.startMs}, ${coverage.endMs}), received ${timeMs}`,
      );
    }
    return (timeMs - firstRowMs) / MS_PER_DAY;
  }

  function getGeocentricJ2000(bodyId: BodyId, timeMs: number): Vector3 {
    const fractionalRow = getFractionalRow(timeMs);
    const rowIndex = Math.floor(fractionalRow);
    const weights = computeLagrangeWeights(fractionalRow - rowIndex);
    let offset = (rowIndex + FIRST_NODE) * FLOATS_PER_ROW + BODY_IDS.indexOf(bodyId) * 3;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let nodeIndex = 0; nodeIndex < weights.length; nodeIndex++, offset += FLOATS_PER_ROW) {
      const weight = weights[nodeIndex];
      x += weight * coordinates[offset];
      y += weight * coordinates[offset + 1];
      z += weight * coordinates[offset + 2];
    }
    return { x, y, z };
  }

  function getPlanetMagnitude(planetId: PlanetId, timeMs: number): number {
    const fractionalRow = getFractionalRow(timeMs);
    const rowIndex = Math.floor(fractionalRow);
    const offset = rowIndex * BYTES_PER_ROW + MAGNITUDE_BYTE_OFFSET + PLANET_IDS.indexOf(planetId);
    return (
      interpolateLinear(magnitudes[offset], magnitudes[offset + BYTES_PER_ROW], fractionalRow - rowIndex) /
      MAGNITUDE_SCALE
    );
  }

  return { coverage, getGeocentricJ2000, getPlanetMagnitude };
}
