import { getObjectName } from '@/core/catalog/description';
import { listNotableObjects } from '@/core/sky/notableObjects';
import { loadSkyFixture, type SkyFixture, type SkyView } from '@test/support/skyScenes';

let sky: SkyFixture;

beforeAll(async () => {
  sky = await loadSkyFixture();
});

function listNames(view?: SkyView): string[] {
  return listNotableObjects(sky.buildScene(view)).map((object) => getObjectName(sky.catalog, object));
}

it('lists the stars, constellations and deep-sky objects in view', () => {
  expect(listNames()).toEqual(expect.arrayContaining(['Sirius', 'Rigel', 'Orion', 'Orion Nebula']));
});

it('lists bodies first', () => {
  expect(listNames({ center: { kind: 'body', id: 'jupiter' } })[0]).toBe('Jupiter');
});

it('lists nothing below the horizon', () => {
  expect(listNames({ center: { altitudeDeg: -80, azimuthDeg: 0 } })).toEqual([]);
});
