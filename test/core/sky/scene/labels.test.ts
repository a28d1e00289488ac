import fc from 'fast-check';

import {
  computeDistance,
  intersectsRectangle,
  intersectsSegment,
  type Rectangle,
} from '@/core/labels/geometry';
import { clampValue } from '@/core/math/scalars';
import { computeAimRing } from '@/core/sky/scene/symbols';
import type { SceneLabel, SkyScene } from '@/core/sky/scene/types';
import { generateUniform } from '@test/support/arbitraries';
import { BETELGEUSE, listLabelTexts, loadSkyFixture, type SkyFixture } from '@test/support/skyScenes';

const CONTROL_AREAS = [
  { x: 14, y: 56, width: 130, height: 50 },
  { x: 332, y: 56, width: 44, height: 200 },
  { x: 12, y: 684, width: 366, height: 66 },
];

const viewArbitrary = fc.record({
  altitudeDeg: generateUniform(-10, 80),
  azimuthDeg: generateUniform(0, 360),
  fovDeg: generateUniform(20, 120),
});

let sky: SkyFixture;

beforeAll(async () => {
  sky = await loadSkyFixture();
});

/** Calls `checkScene` on each frame of short pans from random views. */
function checkPans(checkScene: (scene: SkyScene) => void): void {
  const buildFrame = sky.createFrameSequence();
  fc.assert(
    fc.property(viewArbitrary, ({ altitudeDeg, azimuthDeg, fovDeg }) => {
      for (let step = 0; step < 10; step++) {
        const center = { altitudeDeg: altitudeDeg + step, azimuthDeg: azimuthDeg + 2 * step };
        checkScene(
          buildFrame({
            center,
            fovDeg,
            limitMagnitude: 6.5,
            excludedAreas: CONTROL_AREAS,
            selectedObject: BETELGEUSE,
          }),
        );
      }
    }),
    { numRuns: 40 },
  );
}

function isBesideOwnLine({ figures }: SkyScene, { object, bounds }: SceneLabel): boolean {
  const surroundings = {
    x: bounds.x - 12,
    y: bounds.y - 12,
    width: bounds.width + 24,
    height: bounds.height + 24,
  };
  return figures
    .filter(({ constellation }) => constellation.id === object?.id)
    .some(({ linePoints }) =>
      linePoints.some(
        (start, index) => index % 2 === 0 && intersectsSegment(surroundings, start, linePoints[index + 1]),
      ),
    );
}

it('overlaps no other label and no control', () => {
  checkPans(({ labels }) => {
    const occupiedAreas = [...CONTROL_AREAS, ...labels.map(({ bounds }) => bounds)];
    const hasOverlap = ({ bounds }: SceneLabel) =>
      occupiedAreas.some((area) => area !== bounds && intersectsRectangle(area, bounds));

    expect(labels.filter(hasOverlap)).toEqual([]);
  });
});

it('stays inside the viewport', () => {
  const isClipped = ({ x, y, width, height }: Rectangle) =>
    x < 0 || y < 0 || x + width > 390 || y + height > 844;

  checkPans(({ labels }) => expect(labels.filter(({ bounds }) => isClipped(bounds))).toEqual([]));
});

it("keeps a constellation's name beside one of its own visible lines", () => {
  checkPans((scene) => {
    const names = scene.labels.filter(({ object }) => object?.kind === 'constellation');

    expect(names.filter((label) => !isBesideOwnLine(scene, label))).toEqual([]);
  });
});

it.each([
  ['Eridanus', 'Achernar', 7588],
  ['Eridanus', 'Cursa', 23875],
  ['Hydra', 'its head', 43813],
  ['Hydra', 'its tail', 68895],
  ['Serpens Caput', 'Unukalhai', 77070],
  ['Serpens Cauda', 'Eta Serpentis', 89962],
])('names %s in a narrow view of %s', (name, _, hipId) => {
  expect(listLabelTexts(sky.buildScene({ center: { kind: 'star', id: hipId }, fovDeg: 20 }))).toContain(name);
});

it('shows the same labels in every frame while the view oscillates by a few points', () => {
  const buildFrame = sky.createFrameSequence();
  fc.assert(
    fc.property(viewArbitrary, ({ altitudeDeg, azimuthDeg, fovDeg }) => {
      const frames = Array.from({ length: 8 }, (_, frameIndex) => {
        const jitterDeg = (frameIndex % 2) * fovDeg * 0.004;
        const center = { altitudeDeg: altitudeDeg + jitterDeg, azimuthDeg: azimuthDeg + jitterDeg };
        return listLabelTexts(
          buildFrame({ center, fovDeg: fovDeg + jitterDeg, excludedAreas: CONTROL_AREAS }),
        ).sort();
      });

      expect(frames[7]).toEqual(frames[6]);
    }),
    // In the example, the zoom oscillates across the level at which labels start to avoid a star next to Wezen.
    { numRuns: 150, examples: [[{ altitudeDeg: -10, azimuthDeg: 142.7650794, fovDeg: 64.1783661 }]] },
  );
});

it('names more of the same stars on zoom', () => {
  expect(listLabelTexts(sky.buildScene({ fovDeg: 120 }))).not.toContain('Mintaka');
  expect(listLabelTexts(sky.buildScene({ fovDeg: 30 }))).toContain('Mintaka');
});

it.each([
  ['N', 0],
  ['E', 90],
  ['S', 180],
  ['W', 270],
])('marks %s on the horizon although names are off', (text, azimuthDeg) => {
  const { labels } = sky.buildScene({ center: { altitudeDeg: 20, azimuthDeg }, showLabels: false });

  expect(labels.filter(({ role }) => role !== 'degreeMark')).toMatchObject([{ text }]);
});

it("moves the target's name outside the Aim ring", () => {
  const buildFrame = sky.createFrameSequence();
  buildFrame({ targetObject: BETELGEUSE });

  const { labels, targetSymbol } = buildFrame({ targetObject: BETELGEUSE, hasAimRing: true });

  const ring = computeAimRing(targetSymbol!);
  const { x, y, width, height } = labels.find(({ text }) => text === 'Betelgeuse')!.bounds;
  const nearestPoint = { x: clampValue(ring.x, x, x + width), y: clampValue(ring.y, y, y + height) };
  expect(computeDistance(nearestPoint, ring)).toBeGreaterThan(ring.radius + 2);
});

it.each([
  ['Sirius', false],
  ['Canopus', true],
])('marks whether %s is below the horizon', (name, isBelowHorizon) => {
  const { labels } = sky.buildScene({ center: { altitudeDeg: 15, azimuthDeg: 165 } });

  expect(labels.find(({ text }) => text === name)).toMatchObject({ isBelowHorizon });
});

it('has no text in a decorative scene', () => {
  expect(sky.buildScene({ isDecorative: true }).labels).toEqual([]);
});

it('fades a new label in and then stops animating', () => {
  const buildFrame = sky.createFrameSequence();

  const frames = [1000, 1130, 1260].map((animationTimeMs) => {
    const { labels, isAnimating } = buildFrame({ animationTimeMs });
    return [labels.find(({ text }) => text === 'Rigel')?.opacity, isAnimating];
  });

  expect(frames).toEqual([
    [0, true],
    [0.5, true],
    [1, false],
  ]);
});
