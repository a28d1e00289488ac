import {
  type Catalog,
  getConstellation,
  getDeepSkyObject,
  getStar,
  getStarIndex,
} from '@/core/catalog/catalog';
import { getFigureStarIndices } from '@/core/catalog/direction';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';

let catalog: Catalog;

beforeAll(async () => {
  catalog = await loadCatalog(readAssetFile);
});

function getFigureStarNames(id: string): (string | null)[] {
  const starIndices = getFigureStarIndices(getConstellation(catalog, id).parts[0]);
  return starIndices.map((starIndex) => getStar(catalog, starIndex).name);
}

describe('loadCatalog', () => {
  it('reads bytes that start at an unaligned offset', async () => {
    const readUnalignedBytes = async (assetPath: string) =>
      Uint8Array.from([0, ...(await readAssetFile(assetPath))]).subarray(1);

    expect(getStar(await loadCatalog(readUnalignedBytes), 0)).toEqual(getStar(catalog, 0));
  });

  it('rejects a truncated star table', async () => {
    const readTruncatedBytes = async (assetPath: string) => (await readAssetFile(assetPath)).subarray(0, 100);

    await expect(loadCatalog(readTruncatedBytes)).rejects.toThrow('multiple of 26, received 100');
  });
});

describe('stars', () => {
  it('has 8,389 distinct HIP IDs', () => {
    expect([catalog.stars.count, catalog.starIndexByHipId.size]).toEqual([8389, 8389]);
  });

  it('is sorted by magnitude, down to at most 6.5', () => {
    const { magnitudes } = catalog.stars;

    expect(magnitudes).toEqual(magnitudes.slice().sort());
    expect(magnitudes.at(-1)).toBeLessThanOrEqual(6.5);
  });

  it('starts with Sirius', () => {
    expect(getStar(catalog, 0)).toMatchObject({
      hipId: 32349,
      name: 'Sirius',
      bayer: 'α',
      flamsteed: 9,
      constellation: { id: 'CMa' },
      magnitude: -1.44,
      colorIndex: 0.009,
      raDeg: expect.closeTo(101.287, 3),
      decDeg: expect.closeTo(-16.716, 3),
    });
  });

  it('repeats no proper name', () => {
    const names = Object.values(catalog.starNames);

    expect(new Set(names).size).toBe(names.length);
  });

  it.each([
    ['Alnair', 109268],
    ['Markab', 113963],
    ['Atik', 17448],
  ])('assigns the repeated name %s to HIP %i', (name, hipId) => {
    expect(catalog.starNames[hipId]).toBe(name);
  });

  it('assigns stars to each of the 88 constellations and to nothing else', () => {
    const { constellationIndices } = catalog.stars;

    expect([new Set(constellationIndices).size, Math.max(...constellationIndices)]).toEqual([88, 87]);
  });

  it('throws for an unknown HIP ID', () => {
    expect(() => getStarIndex(catalog, 1)).toThrow('hipId must be in the catalog, received 1');
  });
});

describe('constellations', () => {
  it('lists the Dippers after the 88 constellations', () => {
    expect(catalog.constellations.slice(88).map(({ name }) => name)).toEqual(['Big Dipper', 'Little Dipper']);
  });

  it('has Serpens in two parts, with Unukalhai in the head', () => {
    expect(getConstellation(catalog, 'Ser').parts.map(({ name }) => name)).toEqual([
      'Serpens Caput',
      'Serpens Cauda',
    ]);
    expect(getFigureStarNames('Ser')).toContain('Unukalhai');
  });

  it('connects two different catalog stars with each line', () => {
    const lines = [...catalog.constellations, ...catalog.extraAsterisms].flatMap(({ parts }) =>
      parts.flatMap((part) => part.lines),
    );

    expect(lines.length).toBeGreaterThan(743);
    expect(
      lines.filter(([startIndex, endIndex]) => startIndex === endIndex || Math.min(startIndex, endIndex) < 0),
    ).toEqual([]);
  });

  it('draws the Big Dipper through its seven stars', () => {
    expect(getFigureStarNames('BigDipper')).toEqual([
      'Alioth',
      'Dubhe',
      'Alkaid',
      'Mizar',
      'Merak',
      'Phecda',
      'Megrez',
    ]);
  });

  it('ends a line at the brighter star of a close pair', () => {
    expect(getFigureStarNames('Cen').slice(0, 3)).toEqual(['Rigil Kentaurus', 'Hadar', 'Menkent']);
  });

  it.each([
    ['Cru', 'Crucis'],
    ['CrA', 'Coronae Australis'],
  ])('gives %s the IAU genitive %s', (id, genitive) => {
    expect(getConstellation(catalog, id).genitive).toBe(genitive);
  });
});

describe('deep-sky objects', () => {
  it('has 25, each with a numeric magnitude', () => {
    expect(catalog.deepSkyObjects.map(({ magnitude }) => Number.isFinite(magnitude))).toEqual(
      Array(25).fill(true),
    );
  });

  it.each([
    ['M45', 8, 'Tau'],
    ['M42', 7, 'Ori'],
    ['M31', 5, 'And'],
  ])('shows %s up to Bortle %i, in %s', (id, minDarkBortle, constellationId) => {
    expect(getDeepSkyObject(catalog, id)).toMatchObject({ minDarkBortle, constellationId });
  });
});
