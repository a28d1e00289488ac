import { BODY_IDS } from '@/core/astronomy/bodies';
import { describeMagnitude } from '@/core/catalog/brightness';
import type { Catalog } from '@/core/catalog/catalog';
import { describeSkyObject, getObjectPhrase } from '@/core/catalog/description';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { TOUR_STARS } from '@/core/learning/tourContent/tourStars';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';

let catalog: Catalog;

beforeAll(async () => {
  catalog = await loadCatalog(readAssetFile);
});

describe('describeSkyObject', () => {
  it.each<[SkyObjectRef, object]>([
    [
      { kind: 'star', id: 27989 },
      { title: 'Betelgeuse', kindLine: 'Red supergiant star · Orion', subtitle: 'Alpha Orionis' },
    ],
    [
      { kind: 'star', id: 91262 },
      {
        kindLine: 'Blue-white star · Lyra',
        subtitle: 'Brightest star in Lyra',
        magnitude: 0.03,
        brightness: 'Very bright',
      },
    ],
    [
      { kind: 'star', id: 8102 },
      { title: 'Tau Ceti', kindLine: 'Yellow star · Cetus', subtitle: 'HIP 8102', facts: null },
    ],
    [{ kind: 'star', id: 104214 }, { title: '61 Cygni' }],
    [
      { kind: 'star', id: 114622 },
      { title: 'HIP 114622', kindLine: 'Orange star · Cassiopeia' },
    ],
    [
      { kind: 'deepSky', id: 'M13' },
      { kindLine: 'Globular star cluster · Hercules', opticalAid: 'binoculars' },
    ],
    [
      { kind: 'constellation', id: 'UMa' },
      { title: 'Ursa Major', subtitle: 'The Great Bear', magnitude: null },
    ],
    [
      { kind: 'body', id: 'neptune' },
      { title: 'Neptune', opticalAid: 'telescope' },
    ],
  ])('describes %j', (object, expectedFields) => {
    expect(describeSkyObject(catalog, object)).toMatchObject(expectedFields);
  });

  it('calls no star the brightest of its constellation when the second is as bright', () => {
    expect(describeSkyObject(catalog, TOUR_STARS.alpheratz).subtitle).toBe('Alpha Andromedae');
  });

  it('does not call an extended object bright for its integrated magnitude', () => {
    expect(describeSkyObject(catalog, { kind: 'deepSky', id: 'LMC' })).toMatchObject({
      magnitude: 0.4,
      brightness: 'A faint glow',
    });
  });

  it('has one or two sentences for each body, figure, deep-sky object, tour star and top 50 star', () => {
    const objects: SkyObjectRef[] = [
      ...BODY_IDS.map((id) => ({ kind: 'body', id }) as const),
      ...[...catalog.constellations, ...catalog.extraAsterisms].map(
        ({ id }) => ({ kind: 'constellation', id }) as const,
      ),
      ...catalog.deepSkyObjects.map(({ id }) => ({ kind: 'deepSky', id }) as const),
      ...Array.from(catalog.stars.hipIds.subarray(0, 50), (id) => ({ kind: 'star', id }) as const),
      ...Object.values(TOUR_STARS),
    ];

    const invalidObjects = objects.filter((object) => {
      const sentenceCount = describeSkyObject(catalog, object).facts?.split('. ').length;
      return sentenceCount !== 1 && sentenceCount !== 2;
    });

    expect(invalidObjects).toEqual([]);
  });

  it('leaves no missing value in the text of any star', () => {
    const texts = Array.from(catalog.stars.hipIds, (id) => {
      const { title, kindLine, subtitle } = describeSkyObject(catalog, { kind: 'star', id });
      return [title, kindLine, subtitle].map(String).join(' ');
    });

    expect(texts.filter((text) => /undefined|null|NaN/.test(text))).toEqual([]);
  });

  it('throws for an object that is not in the catalog', () => {
    expect(() => describeSkyObject(catalog, { kind: 'deepSky', id: 'M1' })).toThrow('received "M1"');
  });
});

describe('describeMagnitude', () => {
  it.each([
    [-4.2, 'Dazzling'],
    [-1.44, 'Very bright'],
    [1.97, 'Bright'],
    [4.5, 'Faint'],
    [7.8, 'Too faint for the eye'],
  ])('describes %d as "%s"', (magnitude, expectedText) => {
    expect(describeMagnitude(magnitude)).toBe(expectedText);
  });
});

describe('getObjectPhrase', () => {
  it.each<[string, SkyObjectRef]>([
    ['the Moon', { kind: 'body', id: 'moon' }],
    ['Mars', { kind: 'body', id: 'mars' }],
    ['Orion', { kind: 'constellation', id: 'Ori' }],
    ['the Big Dipper', { kind: 'constellation', id: 'BigDipper' }],
    ['the Pleiades', { kind: 'deepSky', id: 'M45' }],
    ['Omega Centauri', { kind: 'deepSky', id: 'NGC5139' }],
  ])('returns "%s"', (expected, object) => {
    expect(getObjectPhrase(catalog, object)).toBe(expected);
  });
});
