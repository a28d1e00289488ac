import { strToU8 } from 'fflate';

import type { CatalogRecords, Constellation, ConstellationLine } from '@/core/catalog/catalog';
import { BYTES_PER_STAR, createStarTable } from '@/core/catalog/starTableFormat';
import { CATALOG_RECORDS_ASSET_PATH, STAR_TABLE_ASSET_PATH } from '@/data/catalog';
import { writeAssetFile } from '@scripts/support/assetFiles';

import { readDeepSkyObjects } from '../catalog/deepSky';
import { readFigures, type SourceFigure } from '../catalog/figures';
import { readSourceStars, type SourceStar } from '../catalog/stars';

const STAR_COUNT = 8389;

/** Returns every line vertex plus the brightest other stars, `STAR_COUNT` in total, in the input order. */
function selectStars(sortedStars: SourceStar[], figures: SourceFigure[]): SourceStar[] {
  const hipIds = new Set(figures.flatMap(({ parts }) => parts.flatMap(({ polylines }) => polylines.flat())));
  for (const { hipId } of sortedStars) {
    if (hipIds.size < STAR_COUNT) hipIds.add(hipId);
  }
  return sortedStars.filter(({ hipId }) => hipIds.has(hipId));
}

function convertPolylineToLines(polyline: number[], stars: SourceStar[]): ConstellationLine[] {
  const starIndices = polyline.map((hipId) => stars.findIndex((star) => star.hipId === hipId));
  return starIndices.slice(1).map((endIndex, lineIndex) => [starIndices[lineIndex], endIndex]);
}

function convertFigure(figure: SourceFigure, stars: SourceStar[]): Constellation {
  const parts = figure.parts.map(({ name, polylines }) => ({
    name,
    lines: polylines.flatMap((polyline) => convertPolylineToLines(polyline, stars)),
  }));
  return { ...figure, parts };
}

function collectByHipId(stars: SourceStar[], field: 'name' | 'bayer'): Record<number, string> {
  return Object.fromEntries(stars.filter((star) => star[field]).map((star) => [star.hipId, star[field]]));
}

function encodeStarTable(stars: SourceStar[], constellations: SourceFigure[]): Uint8Array {
  const buffer = new ArrayBuffer(stars.length * BYTES_PER_STAR);
  const table = createStarTable(buffer);
  stars.forEach((star, starIndex) => {
    table.hipIds[starIndex] = star.hipId;
    table.unitVectors.set([star.vector.x, star.vector.y, star.vector.z], 3 * starIndex);
    table.magnitudes[starIndex] = star.magnitude;
    table.colorIndices[starIndex] = star.colorIndex;
    table.constellationIndices[starIndex] = constellations.findIndex(({ id }) => id === star.constellationId);
    table.flamsteedNumbers[starIndex] = star.flamsteed;
  });
  return new Uint8Array(buffer);
}

/** Returns `records` as JSON with every non-ASCII character escaped. */
function encodeRecords(records: CatalogRecords): Uint8Array {
  const escapeCharacter = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return strToU8(JSON.stringify(records).replace(/[^ -~]/g, escapeCharacter));
}

export async function buildAssets(): Promise<void> {
  const sourceStars = readSourceStars();
  const { constellations, extraAsterisms } = readFigures(sourceStars);
  const stars = selectStars(sourceStars, [...constellations, ...extraAsterisms]);
  const records: CatalogRecords = {
    starNames: collectByHipId(stars, 'name'),
    bayerLetters: collectByHipId(stars, 'bayer'),
    constellations: constellations.map((figure) => convertFigure(figure, stars)),
    extraAsterisms: extraAsterisms.map((figure) => convertFigure(figure, stars)),
    deepSkyObjects: readDeepSkyObjects(),
  };
  await writeAssetFile(STAR_TABLE_ASSET_PATH, encodeStarTable(stars, constellations));
  await writeAssetFile(CATALOG_RECORDS_ASSET_PATH, encodeRecords(records));
}
