import { convertVectorToEquatorial, type EquatorialPosition } from '@/core/astronomy/coordinates';
import type { Vector3 } from '@/core/math/vector3';

/** The stars as parallel arrays, brightest first. A `starIndex` is an index into these arrays. */
export interface StarTable {
  readonly count: number;
  readonly hipIds: Uint32Array;
  /** J2000 unit vectors, interleaved: x, y and z start at `3 * starIndex`. */
  readonly unitVectors: Float32Array;
  readonly magnitudes: Float32Array;
  /** B−V color indices. NaN where the source has none. */
  readonly colorIndices: Float32Array;
  /** Indices into `Catalog.constellations`, by the IAU boundaries. */
  readonly constellationIndices: Uint8Array;
  /** 0 for a star without a Flamsteed number. */
  readonly flamsteedNumbers: Uint8Array;
}

export interface CatalogStar extends EquatorialPosition {
  readonly hipId: number;
  /** The proper name, unique in the catalog. */
  readonly name: string | null;
  /** The Bayer letter with its superscript, such as `α¹`. */
  readonly bayer: string | null;
  readonly flamsteed: number | null;
  readonly constellation: Constellation;
  readonly magnitude: number;
  /** B−V. */
  readonly colorIndex: number | null;
}

/** The star indices of the two ends of a line. */
export type ConstellationLine = readonly [number, number];

export interface ConstellationPart {
  readonly name: string;
  readonly lines: readonly ConstellationLine[];
}

export interface Constellation {
  /** The IAU abbreviation, such as `UMa`, or an asterism ID, such as `BigDipper`. */
  readonly id: string;
  readonly name: string;
  /** The Latin genitive, such as "Ursae Majoris". Empty for an asterism. */
  readonly genitive: string;
  /** The English meaning, such as "The Great Bear". For an asterism, where it lies: "Part of Ursa Major". */
  readonly meaning: string;
  readonly isAsterism: boolean;
  /** Prominence, from 1 (highest) to 3. */
  readonly rank: number;
  /** The separately labelled figures: two for Serpens, otherwise one. */
  readonly parts: readonly ConstellationPart[];
}

export type DeepSkyType = 'galaxy' | 'nebula' | 'openCluster' | 'globularCluster';

export interface DeepSkyObject extends EquatorialPosition {
  /** The first of `designations` without spaces, such as `M31`. */
  readonly id: string;
  readonly name: string;
  /** Catalog numbers, such as "M31" and "NGC 224". */
  readonly designations: readonly string[];
  readonly type: DeepSkyType;
  /** The integrated magnitude. An extended object looks much fainter than a star of the same magnitude. */
  readonly magnitude: number;
  readonly majorAxisDeg: number;
  readonly minorAxisDeg: number;
  /** The direction of the major axis, east of north. */
  readonly positionAngleDeg: number;
  readonly constellationId: string;
  /** The highest (brightest) Bortle class in which a beginner can find the object. */
  readonly minDarkBortle: number;
  readonly needsBinoculars: boolean;
}

/** The part of the catalog that is stored as JSON. */
export interface CatalogRecords {
  /** Proper names by HIP ID. */
  readonly starNames: Readonly<Partial<Record<number, string>>>;
  /** Bayer letters by HIP ID. */
  readonly bayerLetters: Readonly<Partial<Record<number, string>>>;
  /** The figures that the map draws: the 88 constellations, then the Big Dipper and the Little Dipper. */
  readonly constellations: readonly Constellation[];
  /** Other asterisms, such as Orion's Belt. Search and tours refer to them; draw one only to highlight it. */
  readonly extraAsterisms: readonly Constellation[];
  readonly deepSkyObjects: readonly DeepSkyObject[];
}

export interface Catalog extends CatalogRecords {
  readonly stars: StarTable;
  readonly starIndexByHipId: ReadonlyMap<number, number>;
}

export function createCatalog(stars: StarTable, records: CatalogRecords): Catalog {
  const starIndexByHipId = new Map<number, number>();
  stars.hipIds.forEach((hipId, starIndex) => starIndexByHipId.set(hipId, starIndex));
  return { ...records, stars, starIndexByHipId };
}

/** Throws a `RangeError` if the catalog has no star with `hipId`. */
export function getStarIndex(catalog: Catalog, hipId: number): number {
  const starIndex = catalog.starIndexByHipId.get(hipId);
  if (starIndex === undefined) throw new RangeError(`hipId must be in the catalog, received ${hipId}`);
  return starIndex;
}

/** Returns the J2000 unit vector of a star. */
export function getStarVector({ unitVectors }: StarTable, starIndex: number): Vector3 {
  const offset = 3 * starIndex;
  return { x: unitVectors[offset], y: unitVectors[offset + 1], z: unitVectors[offset + 2] };
}

/** Removes the Float32 representation error from a source value with at most three decimals. */
function roundToSourcePrecision(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Returns a new object on each call. Per-frame code reads `catalog.stars` instead. */
export function getStar(catalog: Catalog, starIndex: number): CatalogStar {
  const { stars } = catalog;
  const hipId = stars.hipIds[starIndex];
  const colorIndex = stars.colorIndices[starIndex];
  return {
    hipId,
    name: catalog.starNames[hipId] ?? null,
    bayer: catalog.bayerLetters[hipId] ?? null,
    flamsteed: stars.flamsteedNumbers[starIndex] || null,
    constellation: catalog.constellations[stars.constellationIndices[starIndex]],
    magnitude: roundToSourcePrecision(stars.magnitudes[starIndex]),
    colorIndex: Number.isNaN(colorIndex) ? null : roundToSourcePrecision(colorIndex),
    ...convertVectorToEquatorial(getStarVector(stars, starIndex)),
  };
}

/** Returns the constellation or asterism with `id`. Throws a `RangeError` if there is none. */
export function getConstellation(catalog: Catalog, id: string): Constellation {
  const hasId = (candidate: Constellation) => candidate.id === id;
  const constellation = catalog.constellations.find(hasId) ?? catalog.extraAsterisms.find(hasId);
  if (!constellation) throw new RangeError(`id must be a constellation or asterism ID, received "${id}"`);
  return constellation;
}

/** Throws a `RangeError` if the catalog has no deep-sky object with `id`. */
export function getDeepSkyObject(catalog: Catalog, id: string): DeepSkyObject {
  const deepSkyObject = catalog.deepSkyObjects.find((candidate) => candidate.id === id);
  if (!deepSkyObject) throw new RangeError(`id must be a deep-sky object ID, received "${id}"`);
  return deepSkyObject;
}
