import { interpolatePoints } from '@/core/labels/geometry';
import { findObjectAtPoint } from '@/core/sky/hitTest';
import { findSymbol } from '@/core/sky/scene/symbols';
import type { SkyScene } from '@/core/sky/scene/types';
import { MOAB } from '@dev/samplePlaces';
import { loadSkyFixture, MOON, SIRIUS, type SkyFixture } from '@test/support/skyScenes';

const CENTER = { x: 195, y: 422 };
const SYMBOLS_ONLY = { showLines: false, showLabels: false };
const LINES_ONLY = { limitMagnitude: -1.5, showLabels: false };
const RIGEL = { kind: 'star', id: 24436 } as const;
const TAU_ORIONIS = { kind: 'star', id: 24674 } as const;
const ANDROMEDA_GALAXY = { kind: 'deepSky', id: 'M31' } as const;
const BIG_DIPPER = { kind: 'constellation', id: 'BigDipper' } as const;

let sky: SkyFixture;

beforeAll(async () => {
  sky = await loadSkyFixture();
});

function findLineMidpoint({ figures }: SkyScene, constellationId: string) {
  const [start, end] = figures.find(({ constellation }) => constellation.id === constellationId)!.linePoints;
  return interpolatePoints(start, end, 0.5);
}

it.each([
  [23, SIRIUS],
  [25, null],
])('resolves a tap %d points from the only star to %j', (offset, expected) => {
  const scene = sky.buildScene({ ...SYMBOLS_ONLY, center: SIRIUS, limitMagnitude: 0 });

  expect(findObjectAtPoint(scene, { x: CENTER.x + offset, y: CENTER.y })).toEqual(expected);
});

it.each([
  ['the brighter star from slightly past the midpoint', 0.55, RIGEL],
  ['the fainter star when it is tapped directly', 1, TAU_ORIONIS],
])('selects %s', (_, fraction, expected) => {
  const scene = sky.buildScene(SYMBOLS_ONLY);
  const point = interpolatePoints(findSymbol(scene, RIGEL)!, findSymbol(scene, TAU_ORIONIS)!, fraction);

  expect(findObjectAtPoint(scene, point)).toEqual(expected);
});

it('ignores a star that the limit hides', () => {
  const scene = sky.buildScene({ ...SYMBOLS_ONLY, center: SIRIUS, limitMagnitude: -1.5 });

  expect(findObjectAtPoint(scene, CENTER)).toBeNull();
});

it.each([
  [3, true],
  [9, false],
])('selects a deep-sky object only if it is drawn, at Bortle %d', (bortle, isExpected) => {
  const scene = sky.buildScene({ center: ANDROMEDA_GALAXY, site: { ...MOAB, bortle } });

  expect(findObjectAtPoint(scene, CENTER)?.id === 'M31').toBe(isExpected);
});

it('selects the Moon anywhere on its disc', () => {
  const scene = sky.buildScene({ center: MOON, limitMagnitude: 6.5 });

  expect(findObjectAtPoint(scene, { x: CENTER.x + 14, y: CENTER.y })).toEqual(MOON);
});

it('selects the object of a tapped label', () => {
  const scene = sky.buildScene();
  const { x, y, width, height } = scene.labels.find(({ text }) => text === 'Orion')!.bounds;

  expect(findObjectAtPoint(scene, { x: x + width / 2, y: y + height / 2 })?.id).toBe('Ori');
});

it('selects a constellation by its line', () => {
  const scene = sky.buildScene(LINES_ONLY);

  expect(findObjectAtPoint(scene, findLineMidpoint(scene, 'Ori'))?.id).toBe('Ori');
});

it('ignores lines that are turned off', () => {
  const point = findLineMidpoint(sky.buildScene(LINES_ONLY), 'Ori');

  expect(findObjectAtPoint(sky.buildScene({ ...LINES_ONLY, showLines: false }), point)).toBeNull();
});

it.each([
  ['BigDipper', null],
  ['UMa', BIG_DIPPER],
])('selects %s by a shared line when the selection is %j', (expectedId, selectedObject) => {
  const scene = sky.buildScene({ ...LINES_ONLY, center: BIG_DIPPER, selectedObject });

  expect(findObjectAtPoint(scene, findLineMidpoint(scene, 'BigDipper'))?.id).toBe(expectedId);
});
