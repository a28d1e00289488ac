import { Body, Illumination } from 'astronomy-engine';
import fc from 'fast-check';

import { getStarVector } from '@/core/catalog/catalog';
import { computeDistance } from '@/core/labels/geometry';
import { transformVector } from '@/core/math/matrix3';
import { isInsideViewport, projectEnuToScreen } from '@/core/sky/projection';
import { findSymbol } from '@/core/sky/scene/symbols';
import type { SkyScene } from '@/core/sky/scene/types';
import { MOAB } from '@dev/samplePlaces';
import { generateUniform } from '@test/support/arbitraries';
import {
  ALNILAM,
  BETELGEUSE,
  listLabelTexts,
  loadSkyFixture,
  LUXOR,
  MOON,
  SIRIUS,
  type SkyFixture,
  SUN,
} from '@test/support/skyScenes';

const ORION_NEBULA = { kind: 'deepSky', id: 'M42' } as const;
const NEPTUNE = { kind: 'body', id: 'neptune' } as const;

let sky: SkyFixture;

beforeAll(async () => {
  sky = await loadSkyFixture();
});

function listHighlightedIds({ figures }: SkyScene): string[] {
  return figures.filter(({ isHighlighted }) => isHighlighted).map(({ constellation }) => constellation.id);
}

describe('stars', () => {
  it('culls no star that projects into the viewport', () => {
    const buildFrame = sky.createFrameSequence();
    const { stars } = sky.catalog;
    fc.assert(
      fc.property(
        generateUniform(-90, 90),
        generateUniform(0, 360),
        generateUniform(20, 120),
        generateUniform(300, 900),
        (altitudeDeg, azimuthDeg, fovDeg, width) => {
          const viewport = { width, height: 844 };
          const scene = buildFrame({
            center: { altitudeDeg, azimuthDeg },
            fovDeg,
            viewport,
            limitMagnitude: 6.5,
          });
          const drawnIndices = new Set(scene.stars.map(({ starIndex }) => starIndex));

          const missingHipIds = stars.hipIds.filter((_, starIndex) => {
            const directionEnu = transformVector(scene.state.j2000ToEnu, getStarVector(stars, starIndex));
            return (
              isInsideViewport(projectEnuToScreen(scene.projection, directionEnu), viewport) &&
              !drawnIndices.has(starIndex)
            );
          });

          expect(missingHipIds).toHaveLength(0);
        },
      ),
      { numRuns: 40 },
    );
  });

  it('draws no star fainter than the limit', () => {
    const { stars } = sky.buildScene({ limitMagnitude: 2 });

    expect(Math.max(...stars.map(({ magnitude }) => magnitude))).toBeLessThanOrEqual(2);
  });

  it('draws only bodies at the lowest limit', () => {
    const scene = sky.buildScene({ center: NEPTUNE, limitMagnitude: -1.5 });

    expect(scene).toMatchObject({ stars: [], deepSkySymbols: [] });
    expect(findSymbol(scene, NEPTUNE)).not.toBeNull();
  });
});

describe('deep-sky objects', () => {
  it.each([
    ['at its Bortle limit', { site: { ...MOAB, bortle: 7 } }, true],
    ['above its Bortle limit', { site: { ...MOAB, bortle: 8 } }, false],
    ['with the Sun at -11°', { timeUtc: '2027-01-09T01:10:00Z' }, false],
    ['with the Sun at -13°', { timeUtc: '2027-01-09T01:21:00Z' }, true],
  ])('applies the darkness rule to the Orion Nebula %s', (_, view, isExpected) => {
    expect(findSymbol(sky.buildScene(view), ORION_NEBULA) !== null).toBe(isExpected);
  });
});

describe('selection and target', () => {
  it.each([
    ['Betelgeuse', BETELGEUSE],
    ['Orion Nebula', ORION_NEBULA],
  ])('draws and labels the target %s whatever the settings', (name, targetObject) => {
    const scene = sky.buildScene({
      targetObject,
      limitMagnitude: -1.5,
      showLabels: false,
      site: { ...MOAB, bortle: 9 },
    });

    expect(scene.targetSymbol).not.toBeNull();
    expect(listLabelTexts(scene)).toContain(name);
  });

  it('reports the position of the selected object', () => {
    const { selectionRing } = sky.buildScene({ center: SIRIUS, selectedObject: SIRIUS });

    expect(selectionRing).toMatchObject({ x: expect.closeTo(195), y: expect.closeTo(422) });
  });

  it('reports no position once the selected object has left the view', () => {
    const buildFrame = sky.createFrameSequence();
    buildFrame({ center: SIRIUS, selectedObject: SIRIUS, limitMagnitude: -1.5 });

    const scene = buildFrame({
      center: { altitudeDeg: 30, azimuthDeg: 0 },
      selectedObject: SIRIUS,
      limitMagnitude: -1.5,
    });

    expect(scene.selectionRing).toBeNull();
  });

  it("highlights the selected star's constellation", () => {
    expect(listHighlightedIds(sky.buildScene({ selectedObject: BETELGEUSE }))).toEqual(['Ori']);
  });

  it('draws only the highlighted figure when lines are off', () => {
    const { figures } = sky.buildScene({
      showLines: false,
      selectedObject: { kind: 'constellation', id: 'Ori' },
    });

    expect(figures.map(({ constellation }) => constellation.id)).toEqual(['Ori']);
  });

  it('highlights and names every constellation and asterism', () => {
    const buildFrame = sky.createFrameSequence();

    const unnamedFigures = [...sky.catalog.constellations, ...sky.catalog.extraAsterisms].filter(({ id }) => {
      const object = { kind: 'constellation', id } as const;
      const { labels } = buildFrame({ center: object, selectedObject: object, fovDeg: 120 });
      return !labels.some((label) => label.role === 'highlightedConstellation');
    });

    expect(unnamedFigures.map(({ id }) => id)).toEqual([]);
  });
});

describe('star hop', () => {
  const legs = [
    { from: BETELGEUSE, to: ALNILAM },
    { from: ALNILAM, to: SIRIUS },
  ];

  it('ends the current leg just short of its star', () => {
    const scene = sky.buildScene({ starHopPath: { legs, currentLegIndex: 1 } });
    const sirius = findSymbol(scene, SIRIUS)!;

    const gap = Math.min(...scene.starHop.currentPoints.map((point) => computeDistance(point, sirius)));

    expect(gap).toBeGreaterThan(sirius.radius);
    expect(gap).toBeLessThan(20);
  });

  it('draws neither later legs nor their stars', () => {
    const scene = sky.buildScene({ starHopPath: { legs, currentLegIndex: 0 }, limitMagnitude: -1.5 });

    expect(scene).toMatchObject({ stars: { length: 2 }, starHop: { completedPoints: [] } });
  });
});

it.each([
  ['venus', Body.Venus],
  ['mercury', Body.Mercury],
  ['moon', Body.Moon],
] as const)('gives %s its true phase', (id, body) => {
  const timeUtc = '2026-09-25T02:15:00Z';
  const { bodies } = sky.buildScene({ center: { kind: 'body', id }, timeUtc });

  expect(bodies.find(({ bodyId }) => bodyId === id)?.phaseAngleRad).toBeCloseTo(
    (Illumination(body, new Date(timeUtc)).phase_angle * Math.PI) / 180,
    1,
  );
});

describe('enlarged discs', () => {
  function computeSunMoonGeometry(timeUtc: string, site = LUXOR) {
    const scene = sky.buildScene({ center: SUN, timeUtc, site });
    const sun = findSymbol(scene, SUN)!;
    const moon = findSymbol(scene, MOON)!;
    return { distance: computeDistance(sun, moon), sunRadius: sun.radius, moonRadius: moon.radius };
  }

  it('covers the Sun completely in a total eclipse', () => {
    const { distance, sunRadius, moonRadius } = computeSunMoonGeometry('2027-08-02T10:05:00Z');

    expect(distance + sunRadius).toBeLessThan(moonRadius);
  });

  it('leaves a ring in an annular eclipse', () => {
    const albuquerque = { latitudeDeg: 35.08, longitudeDeg: -106.65, bortle: 7 };
    const { distance, sunRadius, moonRadius } = computeSunMoonGeometry('2023-10-14T16:37:00Z', albuquerque);

    expect(distance + moonRadius).toBeLessThan(sunRadius);
  });

  it.each([
    ['before', '2027-08-02T08:35:00Z', false],
    ['after', '2027-08-02T08:45:00Z', true],
  ])('matches the true overlap five minutes %s first contact', (_, timeUtc, isOverlapExpected) => {
    const { distance, sunRadius, moonRadius } = computeSunMoonGeometry(timeUtc);

    expect(distance < sunRadius + moonRadius).toBe(isOverlapExpected);
  });

  it('keeps Mars outside the Moon an hour after an occultation', () => {
    const scene = sky.buildScene({ center: MOON, timeUtc: '2025-01-14T04:00:00Z' });
    const mars = findSymbol(scene, { kind: 'body', id: 'mars' })!;
    const moon = findSymbol(scene, MOON)!;

    expect(computeDistance(mars, moon)).toBeGreaterThan(mars.radius + moon.radius);
  });
});
