import fc from 'fast-check';

import { getItemText } from '@/core/places/packedList';
import { getRowId, getRowRegion } from '@/core/places/placeTable';
import { createGazetteer } from '@/data/gazetteer';
import { createPlaceTableLoader, SETTLEMENT_ASSET_PATHS } from '@/data/placeTables';
import { readAssetFile } from '@scripts/support/assetFiles';

const { searchPlaces, suggestPlaces, getBortleClass } = createGazetteer(readAssetFile);

async function expectFirstResult(
  text: string,
  expectedLabel: string,
  expectedRegionPart: string,
): Promise<void> {
  const [place] = await searchPlaces(text);

  expect(place).toMatchObject({ label: expectedLabel, region: expect.stringContaining(expectedRegionPart) });
}

describe('searchPlaces', () => {
  it.each([
    ['tromso', 'Tromsø', 'Norway'],
    ['sao paulo', 'São Paulo', 'Brazil'],
    ['  SAO   PAULO ', 'São Paulo', 'Brazil'],
    ['lodz', 'Łódź', 'Poland'],
    ['winston salem', 'Winston-Salem', 'North Carolina'],
    ['los-angeles', 'Los Angeles', 'California'],
    ['coeur d alene', "Coeur d'Alene", 'Idaho'],
    ['capetown', 'Cape Town', 'South Africa'],
  ])('ignores case, accents, spaces and punctuation in %j', expectFirstResult);

  it.each([
    ['München', 'Munich', 'Germany'],
    ['munich', 'Munich', 'Germany'],
    ['muenchen', 'Munich', 'Germany'],
    ['geneva', 'Geneva', 'Switzerland'],
    ['köln', 'Cologne', 'Germany'],
    ['roma', 'Rome', 'Italy'],
    ['Москва', 'Moscow', 'Russia'],
    ['Суздаль', 'Suzdal’', 'Russia'],
    ['東京', 'Tokyo', 'Japan'],
    ['서울', 'Seoul', 'Korea'],
    ['nyc', 'New York City', 'New York'],
  ])('finds the native or English name %j', expectFirstResult);

  it.each([
    ['st louis', 'St. Louis', 'Missouri'],
    ['saint louis', 'St. Louis', 'Missouri'],
    ['St. Paul mn', 'Saint Paul', 'Minnesota'],
    ['st gallen', 'Sankt Gallen', 'Switzerland'],
    ['mt isa', 'Mount Isa', 'Queensland'],
    ['ft worth', 'Fort Worth', 'Texas'],
  ])('accepts either form of the abbreviation in %j', expectFirstResult);

  it.each([
    ['portland, me', 'Portland', 'Maine'],
    ['portland me', 'Portland', 'Maine'],
    ['paris texas', 'Paris', 'Texas'],
    ['paris tex', 'Paris', 'Texas'],
    ['london uk', 'London', 'England'],
    ['london, on', 'London', 'Ontario'],
    ['Washington, D.C.', 'Washington', 'District of Columbia'],
    ['newcastle nsw', 'Newcastle', 'Australia'],
    ['Athens, Georgia, U.S.A.', 'Athens', 'Georgia'],
    ['cordoba españa', 'Córdoba', 'Spain'],
    ['las vegas new mexico', 'Las Vegas', 'New Mexico'],
  ])('applies the region or country in %j', expectFirstResult);

  it.each([
    ['vegas', 'Las Vegas', 'Nevada'],
    ['rio janeiro', 'Rio de Janeiro', 'Brazil'],
    ['upon tyne', 'Newcastle upon Tyne', 'England'],
  ])('matches the words %j inside a name', expectFirstResult);

  it.each([
    ['lond', 'London', 'England'],
    ['portland', 'Portland', 'Oregon'],
    ['san fr', 'San Francisco', 'California'],
    ['paris,', 'Paris', 'France'],
  ])('ranks the largest match of %j first', expectFirstResult);

  it.each([
    ['york', 'York', 'England'],
    ['waterloo', 'Waterloo', 'Ontario'],
  ])('ranks the exact name %j above other names of larger cities', expectFirstResult);

  it('lists the largest places of a region for its name alone', () =>
    expectFirstResult('utah', 'Salt Lake City', 'Utah'));

  it('returns a settlement with its bundled zone and the Bortle class of its position', async () => {
    const [place] = await searchPlaces('tromso');

    expect(place).toMatchObject({
      latitudeDeg: expect.closeTo(69.65, 1),
      longitudeDeg: expect.closeTo(18.96, 1),
      timeZone: 'Europe/Oslo',
      isTimeZoneEstimated: false,
      bortle: await getBortleClass(place),
      source: 'search',
    });
  });

  it.each(['zion', 'zion np', 'Zion National Park, Utah'])('returns a dark place for %j', async (text) => {
    const [place] = await searchPlaces(text);

    expect(place).toMatchObject({
      label: 'Zion National Park',
      source: 'darkPlace',
      timeZone: 'America/Denver',
    });
  });

  it.each(['', '  ', ',', '.*', '🌙', 'qqqzzz', 'paris, qqq', 'a'.repeat(201)])(
    'returns nothing for %j',
    async (text) => {
      expect(await searchPlaces(text)).toEqual([]);
    },
  );

  it('finds any settlement by its displayed name and region', async () => {
    const settlements = await createPlaceTableLoader(readAssetFile, SETTLEMENT_ASSET_PATHS).loadTable();

    await fc.assert(
      fc.asyncProperty(fc.nat(settlements.names.itemCount - 1), async (rowIndex) => {
        const places = await searchPlaces(
          `${getItemText(settlements.names, rowIndex)}, ${getRowRegion(settlements, rowIndex)}`,
        );

        expect(places.map(({ id }) => id)).toContain(getRowId(settlements, rowIndex));
      }),
    );
  });

  it('returns at most 20 distinct places for any text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ maxLength: 4 }), async (text) => {
        const ids = (await searchPlaces(text)).map(({ id }) => id);

        expect(ids).toEqual([...new Set(ids)].slice(0, 20));
      }),
    );
  });
});

describe('suggestPlaces', () => {
  async function expectFirstSuggestion(text: string, expectedName: string): Promise<void> {
    const [{ label, region }] = await suggestPlaces(text);

    expect(`${label}, ${region}`).toContain(expectedName);
  }

  it.each([
    ['olso', 'Oslo, Oslo'],
    ['tuscon', 'Tucson, Arizona'],
    ['chicgo', 'Chicago, Illinois'],
    ['cincinatti', 'Cincinnati, Ohio'],
    ['albaquerqe', 'Albuquerque, New Mexico'],
    ['los angelos', 'Los Angeles, California'],
    ['melborne, fl', 'Melbourne, Florida'],
    ['yosemitee', 'Yosemite National Park'],
  ])('corrects the spelling of %j', expectFirstSuggestion);

  it.each([
    ['75001 Paris, France', 'Paris, Île-de-France'],
    ['London SW1A 1AA', 'London, England'],
    ['123 Main St, Springfield, IL 62701', 'Springfield, Illinois'],
    ['Canterbury, Kent', 'Canterbury, England'],
    ['Portland, Cumberland County, Maine', 'Portland, Maine'],
    ['reading berkshire', 'Reading, England'],
    ['the lake district', 'Lake District National Park'],
    ['yosemite park', 'Yosemite National Park'],
  ])('ignores the words of %j that the index lacks', expectFirstSuggestion);

  it.each(['', '90210', 'the', 'qqqzzz', 'san qqqzzz', `paris ${'a'.repeat(200)}`])(
    'returns nothing for %j',
    async (text) => {
      expect(await suggestPlaces(text)).toEqual([]);
    },
  );

  it('corrects the substitution of any letter after the first', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('Johannesburg', 'Stockholm', 'Vancouver', 'Auckland'),
        fc.integer({ min: 1, max: 7 }),
        fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
        async (name, letterIndex, letter) => {
          const places = await suggestPlaces(
            name.slice(0, letterIndex) + letter + name.slice(letterIndex + 1),
          );

          expect(places.map(({ label }) => label)).toContain(name);
        },
      ),
    );
  });
});
