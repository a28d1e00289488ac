import { findConstellationAbbreviation } from '@/core/astronomy/constellationLookup';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import { computeSeparationDeg, type Vector3 } from '@/core/math/vector3';

import { readSourceJson } from '../sourceFiles';
import { convertSourceCoordinates, readFeatures, type SourceCoordinates, type SourceFeature } from './source';

const MAGNITUDE_LIMIT = 6.5;
const MAX_VERTEX_OFFSET_DEG = 0.01;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** A repeated name goes to its brightest star, unless the IAU assigns it to the star with this HIP ID. */
const HIP_ID_BY_REPEATED_NAME: Record<string, number> = {
  Angetenar: 13288,
  Atik: 17448,
  Beemim: 20535,
  Castula: 4422,
  Terebellum: 98066,
};

interface SourceDesignations {
  name?: string;
  bayer?: string;
  flam?: string;
  /** The constellation that `bayer` and `flam` refer to. */
  c?: string;
}

const CORRECTIONS_BY_HIP_ID: Record<number, SourceDesignations> = {
  3179: { name: 'Schedar' },
  20535: { bayer: 'υ3' },
  78727: { name: '', bayer: 'ξ', c: 'Sco' },
};

/** Unofficial names that would not read as star names on the map. */
const OMITTED_NAMES = [
  'Arm',
  "Bidelman's Helium Variable Star",
  'Men',
  'Persian',
  'Revenant of the Swan',
  'Seat',
  'Yen',
];

type StarFeature = SourceFeature<{ mag: number; bv: string }, SourceCoordinates, number>;

/** An absent value is the empty string, 0 for `flamsteed` and NaN for `colorIndex`. */
export interface SourceStar {
  hipId: number;
  name: string;
  bayer: string;
  flamsteed: number;
  constellationId: string;
  magnitude: number;
  colorIndex: number;
  vector: Vector3;
}

function convertStarFeature(feature: StarFeature, designations: SourceDesignations): SourceStar {
  const vector = convertEquatorialToVector(convertSourceCoordinates(feature.geometry.coordinates));
  const constellationId = findConstellationAbbreviation(vector);
  const { name = '' } = designations;
  // A designation from before the IAU boundaries, such as 10 UMa in Lynx, would get the wrong genitive.
  const { bayer = '', flam = '' } = designations.c === constellationId ? designations : {};
  return {
    hipId: feature.id,
    name: OMITTED_NAMES.includes(name) ? '' : name.replaceAll("'", '’'),
    bayer: bayer.replace(/\d/, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]),
    flamsteed: Number(flam),
    constellationId,
    magnitude: feature.properties.mag,
    colorIndex: Number.parseFloat(feature.properties.bv),
    vector,
  };
}

function removeRepeatedNames(sortedStars: SourceStar[]): SourceStar[] {
  const hipIdByName = new Map(Object.entries(HIP_ID_BY_REPEATED_NAME));
  for (const { name, hipId } of sortedStars) {
    if (!hipIdByName.has(name)) hipIdByName.set(name, hipId);
  }
  return sortedStars.map((star) =>
    hipIdByName.get(star.name) === star.hipId ? star : { ...star, name: '' },
  );
}

/** Returns every source star down to magnitude 6.5, brightest first. */
export function readSourceStars(): SourceStar[] {
  const designations = readSourceJson<Record<number, SourceDesignations>>('d3-celestial/data/starnames.json');
  const sortedStars = readFeatures<StarFeature>('stars.8.json')
    .filter((feature) => feature.properties.mag <= MAGNITUDE_LIMIT)
    .map((feature) =>
      convertStarFeature(feature, { ...designations[feature.id], ...CORRECTIONS_BY_HIP_ID[feature.id] }),
    )
    .sort((a, b) => a.magnitude - b.magnitude || a.hipId - b.hipId);
  return removeRepeatedNames(sortedStars);
}

/** Returns the star at a line vertex: the brighter one, where a close pair lies there. */
export function findStarAtVertex(sortedStars: SourceStar[], vertex: SourceCoordinates): SourceStar {
  const vector = convertEquatorialToVector(convertSourceCoordinates(vertex));
  const star = sortedStars.find(
    (candidate) => computeSeparationDeg(candidate.vector, vector) <= MAX_VERTEX_OFFSET_DEG,
  );
  if (!star) throw new Error(`No star is within ${MAX_VERTEX_OFFSET_DEG}° of vertex ${vertex.join(', ')}`);
  return star;
}
