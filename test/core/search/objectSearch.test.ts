import fc from 'fast-check';

import { getObjectName } from '@/core/catalog/description';
import { getObjectKey } from '@/core/catalog/skyObject';
import { NICKNAMES } from '@/core/search/nicknames';
import {
  createObjectSearchIndex,
  MAX_OBJECT_QUERY_LENGTH,
  type ObjectSearchIndex,
  searchSkyObjects,
} from '@/core/search/objectSearch';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';

let index: ObjectSearchIndex;

beforeAll(async () => {
  index = createObjectSearchIndex(await loadCatalog(readAssetFile));
});

function searchNames(text: string): string[] {
  return searchSkyObjects(index, text).map(({ name }) => name);
}

function searchKeys(text: string): string[] {
  return searchSkyObjects(index, text).map(({ object }) => getObjectKey(object));
}

describe('searchSkyObjects', () => {
  it.each([
    ['north star', 'Polaris'],
    ['plough', 'Big Dipper'],
    ['seven sisters', 'Pleiades'],
    ["orion's belt", 'Orion’s Belt'],
    ['Orion’s Belt', 'Orion’s Belt'],
    ['southern cross', 'Crux'],
    ['the swan', 'Cygnus'],
    ['great bear', 'Ursa Major'],
    ['scorpio', 'Scorpius'],
    ['summer triangle', 'Summer Triangle'],
    ['evening star', 'Venus'],
    ['  THE   Moon ', 'Moon'],
    ['bootes', 'Boötes'],
    ['andromeda', 'Andromeda'],
  ])('reads the common name "%s" as %s', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it.each([
    ['m 31', 'Andromeda Galaxy'],
    ['M31', 'Andromeda Galaxy'],
    ['messier 31', 'Andromeda Galaxy'],
    ['NGC 0224', 'Andromeda Galaxy'],
    ['ngc884', 'Double Cluster'],
    ['alpha cen', 'Rigil Kentaurus'],
    ['α Centauri', 'Rigil Kentaurus'],
    ['α² Cen', 'Toliman'],
    ['αOri', 'Betelgeuse'],
    ['alf CMa', 'Sirius'],
    ['beta ursae minoris', 'Kochab'],
    ['alpha crucis', 'Acrux'],
    ['gamma leo', 'Algieba'],
    ['pi 3 ori', 'Tabit'],
    ['ω Cen', 'Omega Centauri'],
    ['47 tuc', '47 Tucanae'],
    ['51 peg', 'Helvetios'],
    ['61 Cygni', '61 Cygni'],
    ['p cyg', 'P Cygni'],
    ['HIP 32349', 'Sirius'],
    ['hip11767', 'Polaris'],
  ])('reads the designation "%s" as %s', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it.each([
    ['ju', 'Jupiter'],
    ['bet', 'Betelgeuse'],
    ['ori', 'Orion'],
    ['north', 'Polaris'],
    ['dipper', 'Big Dipper'],
    ['large cloud', 'Large Magellanic Cloud'],
  ])('completes "%s" as %s', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it.each([
    ['beetlejuice', 'Betelgeuse'],
    ['beetle', 'Betelgeuse'],
    ['serious', 'Sirius'],
    ['pleadies', 'Pleiades'],
    ['casiopia', 'Cassiopeia'],
    ['ofyukus', 'Ophiuchus'],
    ['mras', 'Mars'],
    ['satern', 'Saturn'],
    ['big diper', 'Big Dipper'],
    ['orion belt', 'Orion’s Belt'],
    ['andromida galaxy', 'Andromeda Galaxy'],
    ['gama cas', 'Navi'],
    ['messer 31', 'Andromeda Galaxy'],
    ['47 tucane', '47 Tucanae'],
    ['epsilon eridanni', 'Ran'],
  ])('reads the misspelling "%s" as %s', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it.each([
    ['where is the planet mars?', 'Mars'],
    ['orion constellation', 'Orion'],
    ['pleiades cluster', 'Pleiades'],
  ])('reads the phrase "%s" as %s', (text, expectedName) => {
    expect(searchNames(text)[0]).toBe(expectedName);
  });

  it('returns the reference, the name and the alias that matched', () => {
    expect(searchSkyObjects(index, 'dog star')).toEqual([
      { object: { kind: 'star', id: 32349 }, name: 'Sirius', matchedAlias: 'Dog Star' },
    ]);
  });

  it.each(['sirius', 'tau ceti', 'ori'])('returns no alias when "%s" matches the name', (text) => {
    expect(searchSkyObjects(index, text)[0].matchedAlias).toBeNull();
  });

  it('lists the members of a category', () => {
    expect(searchNames('planets')).toEqual([
      'Mercury',
      'Venus',
      'Mars',
      'Jupiter',
      'Saturn',
      'Uranus',
      'Neptune',
    ]);
  });

  it.each([
    '',
    '  ',
    '.*',
    'm57',
    'm 25',
    'm106',
    'messier 32',
    'hip 1',
    '300 cyg',
    'crab nebula',
    'pluto',
    'constructor',
  ])('finds nothing for "%s"', (text) => {
    expect(searchNames(text)).toEqual([]);
  });

  it('finds nothing for text over the length limit', () => {
    expect(searchNames('sirius'.padEnd(MAX_OBJECT_QUERY_LENGTH + 1))).toEqual([]);
  });

  it('ranks each named object first for its own name', () => {
    const names = index.names
      .filter(({ alias }) => alias === null)
      .map(({ object }) => getObjectName(index.catalog, object));

    expect(names.filter((name) => searchNames(name)[0] !== name)).toEqual([]);
  });

  it('finds each nickname', () => {
    const missingNicknames = Object.entries(NICKNAMES).flatMap(([key, nicknames = []]) =>
      nicknames.filter((nickname) => !searchKeys(nickname).includes(key)),
    );

    expect(missingNicknames).toEqual([]);
  });

  it('finds any star by its display name', () => {
    const { hipIds, count } = index.catalog.stars;
    fc.assert(
      fc.property(fc.nat(count - 1), (starIndex) => {
        const star = { kind: 'star', id: hipIds[starIndex] } as const;

        expect(searchKeys(getObjectName(index.catalog, star))).toContain(getObjectKey(star));
      }),
      { numRuns: 1000 },
    );
  });

  it('returns at most 20 distinct objects for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{1,6}$/)),
        (text) => {
          const keys = searchKeys(text);

          expect(keys).toEqual([...new Set(keys)].slice(0, 20));
        },
      ),
    );
  });
});
