import { findConstellationAbbreviation } from '@/core/astronomy/constellationLookup';
import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import type { Catalog } from '@/core/catalog/catalog';
import { getFixedDirectionJ2000 } from '@/core/catalog/direction';
import type { FixedObjectRef } from '@/core/catalog/skyObject';
import { computeSeparationDeg } from '@/core/math/vector3';
import { loadCatalog } from '@/data/catalog';
import { readAssetFile } from '@scripts/support/assetFiles';

let catalog: Catalog;

beforeAll(async () => {
  catalog = await loadCatalog(readAssetFile);
});

describe('getFixedDirectionJ2000', () => {
  it.each<[FixedObjectRef, number, number]>([
    [{ kind: 'star', id: 91262 }, 279.23, 38.78],
    [{ kind: 'deepSky', id: 'NGC5139' }, 201.7, -47.48],
    [{ kind: 'constellation', id: 'OrionsBelt' }, 84.05, -1.2],
  ])('locates %j at RA %d°, declination %d°', (object, raDeg, decDeg) => {
    const direction = getFixedDirectionJ2000(catalog, object);

    expect(computeSeparationDeg(direction, convertEquatorialToVector({ raDeg, decDeg }))).toBeLessThan(0.02);
  });

  it('returns a direction inside the IAU boundary of each constellation', () => {
    const ids = catalog.constellations.filter(({ isAsterism }) => !isAsterism).map(({ id }) => id);

    const directions = ids.map((id) => getFixedDirectionJ2000(catalog, { kind: 'constellation', id }));

    expect(directions.map(findConstellationAbbreviation)).toEqual(ids);
  });
});
