import fc from 'fast-check';

import { computeBodyPosition } from '@/core/astronomy/bodyPositions';
import { convertVectorToEquatorial } from '@/core/astronomy/coordinates';
import { getStarVector } from '@/core/catalog/catalog';
import { listChartContents } from '@/core/charts/chartContents';
import { buildChartOverlay, type ChartOverlay, findChartObject } from '@/core/charts/chartOverlay';
import { projectJ2000ToChart } from '@/core/charts/chartProjection';
import { composeChartTitle } from '@/core/charts/chartTitle';
import {
  centerView,
  convertChartToScreen,
  createFitView,
  getVisibleScreenBounds,
  panView,
  zoomView,
} from '@/core/charts/chartView';
import { findChartObjectAtPoint } from '@/core/charts/scene/hitTest';
import { createChartSceneBuilder } from '@/core/charts/scene/sceneBuilder';
import { createThumbnailScene } from '@/core/charts/scene/thumbnailScene';
import type { ChartScene, ChartSceneRequest } from '@/core/charts/scene/types';
import {
  computeDistance,
  containsPoint,
  interpolatePoints,
  intersectsRectangle,
} from '@/core/labels/geometry';
import type { PhotoField } from '@/core/solver/photoCamera';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import { CHART_VIEWPORT, createChartFit, estimateLabelSize } from '@scripts/bench/programs/chartFrames';
import { ALNILAM, BETELGEUSE, loadSkyFixture, MOON, type SkyFixture } from '@test/support/skyScenes';

const ORION: PhotoField = { center: { raDeg: 84, decDeg: 0 }, fovDeg: 65, rotationDeg: 0 };
const LEO: PhotoField = { center: { raDeg: 155, decDeg: 15 }, fovDeg: 65, rotationDeg: 0 };
/** Jupiter is near Regulus. */
const TIME_MS = Date.parse('2027-01-09T03:00:00Z');
/** The lower half of the photo has no stars. */
const GROUND_COVERAGES = [1, 1, 1, 1, 1, 0, 0, 0, 0, 0];

const anyField = fc.record({
  center: fc.record({ raDeg: fc.nat(359), decDeg: fc.integer({ min: -89, max: 89 }) }),
  fovDeg: fc.integer({ min: 10, max: 120 }),
  rotationDeg: fc.nat(359),
});

let sky: SkyFixture;
beforeAll(async () => {
  sky = await loadSkyFixture();
});

function createOverlay(field: PhotoField, rowCoverages?: number[], timeMs?: number): ChartOverlay {
  const captureSky = timeMs === undefined ? null : { ephemeris: sky.ephemeris, timeMs };
  return buildChartOverlay(sky.catalog, createChartFit(field, rowCoverages), captureSky);
}

function createRequest({ fit }: ChartOverlay, zoom = 1): ChartSceneRequest {
  const view = zoomView(createFitView(CHART_VIEWPORT, fit.camera), zoom, { x: 195, y: 260 });
  return { view, showLines: true, showNames: true, selectedObject: null };
}

function buildScene(overlay: ChartOverlay, zoom = 1, changes: Partial<ChartSceneRequest> = {}): ChartScene {
  return createChartSceneBuilder(overlay, estimateLabelSize)({ ...createRequest(overlay, zoom), ...changes });
}

const listTexts = ({ labels }: ChartScene) => labels.map(({ text }) => text);

describe('title', () => {
  it.each([
    ['Cygnus and Lyra', { center: { raDeg: 297, decDeg: 40 }, fovDeg: 50, rotationDeg: 90 }],
    ['Orion', { ...ORION, fovDeg: 28 }],
    ['Canis Major and Orion', { ...ORION, center: { raDeg: 98, decDeg: -16 } }],
  ])('is "%s" for that field', (expectedTitle, field) => {
    expect(composeChartTitle(sky.catalog, createChartFit(field))).toBe(expectedTitle);
  });

  it('omits a constellation that is behind the ground', () => {
    const fit = createChartFit({ ...ORION, center: { raDeg: 98, decDeg: -8 } }, GROUND_COVERAGES);

    expect(composeChartTitle(sky.catalog, fit)).not.toContain('Canis Major');
  });

  it('exists for any field', () => {
    fc.assert(
      fc.property(anyField, (field) => {
        expect(composeChartTitle(sky.catalog, createChartFit(field))).not.toBe('');
      }),
    );
  });
});

it('lists at least one object for any field', () => {
  fc.assert(
    fc.property(anyField, (field) => {
      expect(listChartContents(createOverlay(field)).objects).not.toHaveLength(0);
    }),
  );
});

it('fills the thumbnail with the photo for any field', () => {
  const size = { width: 96, height: 96 };
  fc.assert(
    fc.property(anyField, (field) => {
      const { view } = createThumbnailScene(sky.catalog, createChartFit(field), size);

      const { width, height } = getVisibleScreenBounds(view);
      expect(width * height).toBeCloseTo(size.width * size.height);
    }),
  );
});

describe('lines', () => {
  it('start on their stars and stay inside the photo, for any field', () => {
    const photoBounds = { x: -0.001, y: -0.001, width: 1200.002, height: 1600.002 };
    fc.assert(
      fc.property(anyField, (field) => {
        const { figures, fit } = createOverlay(field);
        for (const { part, segments } of figures) {
          const starPoints = part.lines.map(([index]) =>
            projectJ2000ToChart(fit.camera, getStarVector(sky.catalog.stars, index)),
          );
          const startPoints = segments.filter(({ startsAtStar }) => startsAtStar).map(({ start }) => start);

          expect(starPoints).toEqual(expect.arrayContaining(startPoints));
          expect(
            segments
              .flatMap(({ start, end }) => [start, end])
              .filter((point) => !containsPoint(photoBounds, point)),
          ).toEqual([]);
        }
      }),
      { numRuns: 30 },
    );
  });

  it('stop within half a mask cell of the skyline', () => {
    const skylineY = 800;
    const foreground = { columnCount: 1, rowSpans: [[], [[0, 0] as const]] };
    const { figures } = buildChartOverlay(sky.catalog, { ...createChartFit(ORION), foreground }, null);

    const overshootsPx = figures
      .flatMap(({ segments }) => segments)
      .map(({ start, end, coverage }) =>
        coverage > 0 ? Math.max(start.y, end.y) - skylineY : skylineY - Math.min(start.y, end.y),
      );

    expect(Math.max(...overshootsPx)).toBeLessThan(12.5);
  });

  it('have no coverage where no stars were found', () => {
    const { figures } = createOverlay(ORION, GROUND_COVERAGES);
    const listCoverages = (id: string) =>
      new Set(
        figures
          .find(({ constellation }) => constellation.id === id)!
          .segments.map(({ coverage }) => coverage),
      );

    expect([listCoverages('Gem'), listCoverages('Lep')]).toEqual([new Set([1]), new Set([0])]);
  });
});

describe('labels', () => {
  it('name the brightest stars and the constellations of the whole photo', () => {
    expect(listTexts(buildScene(createOverlay(ORION)))).toEqual(
      expect.arrayContaining(['Betelgeuse', 'Rigel', 'Sirius', 'Orion', 'Taurus']),
    );
  });

  it.each(['Hatysa', 'σ Ori'])('include %s only after zooming in', (text) => {
    const overlay = createOverlay(ORION);

    expect([1, 4].map((zoom) => listTexts(buildScene(overlay, zoom)).includes(text))).toEqual([false, true]);
  });

  it('name nothing on the ground', () => {
    const { labels } = buildScene(createOverlay(ORION, GROUND_COVERAGES));

    expect(labels.filter(({ bounds }) => bounds.y > 0.6 * CHART_VIEWPORT.height)).toEqual([]);
  });

  it('never overlap, for any field and zoom', () => {
    fc.assert(
      fc.property(anyField, fc.integer({ min: 1, max: 10 }), (field, zoom) => {
        const { labels } = buildScene(createOverlay(field), zoom);

        expect(
          labels.filter((a) => labels.some((b) => a !== b && intersectsRectangle(a.bounds, b.bounds))),
        ).toEqual([]);
      }),
    );
  });

  it('move with the photo during a small pan', () => {
    const overlay = createOverlay(ORION);
    const buildFrame = createChartSceneBuilder(overlay, estimateLabelSize);
    const request = createRequest(overlay, 2);
    const { labels } = buildFrame(request);

    const movedLabels = buildFrame({ ...request, view: panView(request.view, 3, 0) }).labels;

    for (const { object, bounds } of labels) {
      const movedBounds = movedLabels.find((label) => label.object.id === object.id)?.bounds;
      expect(movedBounds).toMatchObject({ x: expect.closeTo(bounds.x + 3), y: expect.closeTo(bounds.y) });
    }
  });

  it('name only the selection on the original photo', () => {
    const scene = buildScene(createOverlay(ORION), 1, {
      showLines: false,
      showNames: false,
      selectedObject: BETELGEUSE,
    });

    expect(scene).toMatchObject({
      figures: [],
      rings: [{ kind: 'selection' }],
      labels: [{ text: 'Betelgeuse' }],
    });
  });
});

describe('bodies', () => {
  it('are absent without a capture time', () => {
    expect(createOverlay(LEO).bodies).toEqual([]);
  });

  it('lead the list of objects', () => {
    const { objects } = listChartContents(createOverlay(LEO, undefined, TIME_MS));

    expect(objects.slice(0, 3).map(({ title }) => title)).toEqual(['Jupiter', 'Mars', 'Regulus']);
  });

  it('come last, as possibly hidden, where no stars were found', () => {
    const { objects } = listChartContents(createOverlay(LEO, [1, 0, 0], TIME_MS));

    expect(objects).toContainEqual(
      expect.objectContaining({ title: 'Jupiter', subtitle: 'May be hidden from view' }),
    );
    expect(objects[0].object.kind).toBe('star');
  });

  it.each([LONDON, SYDNEY])('include a ring that contains the Moon as seen from $label', (observer) => {
    const { directionJ2000 } = computeBodyPosition(sky.ephemeris, 'moon', observer, TIME_MS);
    const overlay = createOverlay(
      { ...LEO, center: convertVectorToEquatorial(directionJ2000) },
      undefined,
      TIME_MS,
    );

    const moon = findChartObject(overlay, MOON)!;

    expect(computeDistance(moon, { x: 600, y: 800 })).toBeLessThan(moon.radiusPx);
  });
});

describe('a tap', () => {
  it('beside a bright star selects it', () => {
    const overlay = createOverlay(ORION);
    const scene = buildScene(overlay);
    const { x, y } = convertChartToScreen(scene.view, findChartObject(overlay, BETELGEUSE)!);

    expect(findChartObjectAtPoint(overlay, scene, { x: x - 8, y: y + 8 })).toEqual(BETELGEUSE);
  });

  it('on one of three close stars selects that star', () => {
    const overlay = createOverlay(ORION);
    const view = centerView(createRequest(overlay, 3).view, findChartObject(overlay, ALNILAM)!);

    expect(findChartObjectAtPoint(overlay, buildScene(overlay, 3, { view }), { x: 195, y: 260 })).toEqual(
      ALNILAM,
    );
  });

  it('on a line selects its constellation', () => {
    const overlay = createOverlay(ORION);
    const scene = buildScene(overlay, 2, { showNames: false });
    const alnitak = findChartObject(overlay, { kind: 'star', id: 26727 })!;
    const midpoint = interpolatePoints(findChartObject(overlay, BETELGEUSE)!, alnitak, 0.5);

    const object = findChartObjectAtPoint(overlay, scene, convertChartToScreen(scene.view, midpoint));

    expect(object).toEqual({ kind: 'constellation', id: 'Ori' });
  });

  it('on a line that is hidden by the ground selects nothing', () => {
    const overlay = createOverlay(ORION, GROUND_COVERAGES);
    const scene = buildScene(overlay);
    const { segments } = scene.figures.find(({ figure }) => figure.constellation.id === 'Lep')!;

    expect(findChartObjectAtPoint(overlay, scene, segments[0].end)).toBeNull();
  });

  it('on a label selects its object', () => {
    const overlay = createOverlay(ORION);
    const scene = buildScene(overlay, 2);

    for (const { object, bounds } of scene.labels) {
      const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
      expect(findChartObjectAtPoint(overlay, scene, center)).toEqual(object);
    }
  });
});
