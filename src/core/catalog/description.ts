import { BODY_NAMES, type BodyId } from '@/core/astronomy/bodies';
import { getOpticalAid, type OpticalAid } from '@/core/astronomy/visibility';

import { describeMagnitude } from './brightness';
import {
  type Catalog,
  type CatalogStar,
  type DeepSkyObject,
  type DeepSkyType,
  getConstellation,
  getDeepSkyObject,
  getStar,
  getStarIndex,
  type StarTable,
} from './catalog';
import { formatHipDesignation, formatStarDesignation } from './designations';
import { BODY_FACTS } from './facts/bodyFacts';
import { CONSTELLATION_FACTS } from './facts/constellationFacts';
import { DEEP_SKY_FACTS } from './facts/deepSkyFacts';
import { STAR_FACTS } from './facts/starFacts';
import type { SkyObjectRef } from './skyObject';

/** The user-facing text about an object that does not depend on time or place. */
interface SkyObjectDescription {
  readonly title: string;
  /** Such as "Red supergiant star · Orion". */
  readonly kindLine: string;
  /** Such as "Brightest star in Lyra". */
  readonly subtitle: string;
  /** Null for a constellation, and for a body, whose `BodyPosition` has the current magnitude. */
  readonly magnitude: number | null;
  /** Everyday words for `magnitude`, and null when it is. */
  readonly brightness: string | null;
  readonly opticalAid: OpticalAid;
  /** One or two sentences. Null for most stars. */
  readonly facts: string | null;
}

type Details = Omit<SkyObjectDescription, 'title'>;

const NAKED_EYE_MAGNITUDE_LIMIT = 6;
/** Sources disagree on the order of two stars that differ by less, so neither is called the brightest. */
const MIN_BRIGHTEST_STAR_MARGIN = 0.1;
const SUBURBAN_BORTLE = 6;

const STAR_SUBTITLES: Partial<Record<string, string>> = {
  Sirius: 'Brightest star in the night sky',
  Polaris: 'The North Star',
  'Rigil Kentaurus': 'Alpha Centauri, the nearest star system',
};

/** Each color applies to B−V values below its `upperColorIndex`. Higher values are red. */
const STAR_COLOR_RANGES = [
  { upperColorIndex: 0, color: 'Blue-white' },
  { upperColorIndex: 0.3, color: 'White' },
  { upperColorIndex: 0.58, color: 'Yellow-white' },
  { upperColorIndex: 1, color: 'Yellow' },
  { upperColorIndex: 1.55, color: 'Orange' },
];

const DEEP_SKY_TYPE_NAMES: Record<DeepSkyType, string> = {
  galaxy: 'Galaxy',
  nebula: 'Nebula',
  openCluster: 'Open star cluster',
  globularCluster: 'Globular star cluster',
};

const NAMES_WITHOUT_ARTICLE = /^(?:47 Tucanae|Omega Centauri|Orion.s Belt)$/;

function describeStarColor(colorIndex: number | null): string {
  if (colorIndex === null) return 'Star';
  const range = STAR_COLOR_RANGES.find(({ upperColorIndex }) => colorIndex < upperColorIndex);
  return `${range?.color ?? 'Red'} star`;
}

function isBrightestInConstellation(
  { constellationIndices, magnitudes }: StarTable,
  starIndex: number,
): boolean {
  const constellationIndex = constellationIndices[starIndex];
  if (constellationIndices.indexOf(constellationIndex) !== starIndex) return false;
  const secondStarIndex = constellationIndices.indexOf(constellationIndex, starIndex + 1);
  return magnitudes[secondStarIndex] - magnitudes[starIndex] >= MIN_BRIGHTEST_STAR_MARGIN;
}

/** Returns a designation other than the one that serves as the star's title. */
function formatSecondaryDesignation(star: CatalogStar): string {
  if (star.name !== null) return formatStarDesignation(star);
  const hasOnlyHipId = star.bayer === null && star.flamsteed === null;
  return hasOnlyHipId ? 'Known by its catalog number' : formatHipDesignation(star.hipId);
}

function describeStar(catalog: Catalog, hipId: number): Details {
  const starIndex = getStarIndex(catalog, hipId);
  const star = getStar(catalog, starIndex);
  const defaultSubtitle = isBrightestInConstellation(catalog.stars, starIndex)
    ? `Brightest star in ${star.constellation.name}`
    : formatSecondaryDesignation(star);
  return {
    kindLine: `${STAR_FACTS[hipId]?.kind ?? describeStarColor(star.colorIndex)} · ${star.constellation.name}`,
    subtitle: STAR_SUBTITLES[star.name ?? ''] ?? defaultSubtitle,
    magnitude: star.magnitude,
    brightness: describeMagnitude(star.magnitude),
    opticalAid: star.magnitude > NAKED_EYE_MAGNITUDE_LIMIT ? 'binoculars' : 'none',
    facts: STAR_FACTS[hipId]?.facts ?? null,
  };
}

function describeDeepSkyBrightness({ needsBinoculars, minDarkBortle }: DeepSkyObject): string {
  if (needsBinoculars) return 'Very faint';
  return minDarkBortle > SUBURBAN_BORTLE ? 'Easy to see' : 'A faint glow';
}

function describeDeepSkyObject(catalog: Catalog, id: string): Details {
  const deepSkyObject = getDeepSkyObject(catalog, id);
  const constellation = getConstellation(catalog, deepSkyObject.constellationId);
  return {
    ...DEEP_SKY_FACTS[id],
    kindLine: `${DEEP_SKY_TYPE_NAMES[deepSkyObject.type]} · ${constellation.name}`,
    magnitude: deepSkyObject.magnitude,
    brightness: describeDeepSkyBrightness(deepSkyObject),
    opticalAid: deepSkyObject.needsBinoculars ? 'binoculars' : 'none',
  };
}

function describeConstellation(catalog: Catalog, id: string): Details {
  const { isAsterism, meaning } = getConstellation(catalog, id);
  return {
    kindLine: isAsterism ? 'Star pattern' : 'Constellation',
    subtitle: meaning,
    magnitude: null,
    brightness: null,
    opticalAid: 'none',
    facts: CONSTELLATION_FACTS[id],
  };
}

function describeBody(bodyId: BodyId): Details {
  return { ...BODY_FACTS[bodyId], magnitude: null, brightness: null, opticalAid: getOpticalAid(bodyId) };
}

/** Returns the display name: for a star without a proper name, its designation. */
export function getObjectName(catalog: Catalog, object: SkyObjectRef): string {
  switch (object.kind) {
    case 'body':
      return BODY_NAMES[object.id];
    case 'star': {
      const star = getStar(catalog, getStarIndex(catalog, object.id));
      return star.name ?? formatStarDesignation(star);
    }
    case 'deepSky':
      return getDeepSkyObject(catalog, object.id).name;
    case 'constellation':
      return getConstellation(catalog, object.id).name;
  }
}

/** Returns the name as it reads inside a sentence: "Vega", "Orion", "the Moon" or "the Big Dipper". */
export function getObjectPhrase(catalog: Catalog, object: SkyObjectRef): string {
  const name = getObjectName(catalog, object);
  const isAsterism = object.kind === 'constellation' && getConstellation(catalog, object.id).isAsterism;
  const takesArticle = isAsterism || object.kind === 'deepSky' || object.id === 'sun' || object.id === 'moon';
  return takesArticle && !NAMES_WITHOUT_ARTICLE.test(name) ? `the ${name}` : name;
}

/** Throws a `RangeError` if `object` is not in the catalog. */
export function describeSkyObject(catalog: Catalog, object: SkyObjectRef): SkyObjectDescription {
  const title = getObjectName(catalog, object);
  switch (object.kind) {
    case 'body':
      return { title, ...describeBody(object.id) };
    case 'star':
      return { title, ...describeStar(catalog, object.id) };
    case 'deepSky':
      return { title, ...describeDeepSkyObject(catalog, object.id) };
    case 'constellation':
      return { title, ...describeConstellation(catalog, object.id) };
  }
}
