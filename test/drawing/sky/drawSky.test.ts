import * as skia from '@shopify/react-native-skia';
import { Body, DefineStar, Equator, Horizon, Observer } from 'astronomy-engine';

import { SKY_STYLE_IDS, type SkyAppearance, STAR_SHAPES } from '@/core/sky/appearance';
import { createSceneBuilder } from '@/core/sky/scene/sceneBuilder';
import { createLabelMetrics, drawSky } from '@/drawing/sky/drawSky';
import { loadSkyResources, type SkyResources } from '@/drawing/sky/resources';
import { MOAB } from '@dev/samplePlaces';
import { readAssetFile } from '@scripts/support/assetFiles';
import { computeChannelMaxima, decodeDataUri, type DecodedPixels, getPixel } from '@test/support/skiaPixels';
import {
  ALNILAM,
  BETELGEUSE,
  loadSkyFixture,
  LUXOR,
  MOON,
  SIRIUS,
  type SkyFixture,
  type SkyView,
  SUN,
  WINTER_NIGHT_UTC,
} from '@test/support/skyScenes';

const RADIANS_PER_DEGREE = Math.PI / 180;
/** The same scale as a phone's default view, in which the Moon has a radius of 16. */
const CLOSE_UP = { viewport: { width: 60, height: 60 }, fovDeg: 6.7, showLines: false, isDecorative: true };

let sky: SkyFixture;
let resources: SkyResources;

beforeAll(async () => {
  [sky, resources] = await Promise.all([loadSkyFixture(), loadSkyResources(skia, readAssetFile)]);
});

function renderPng(view: SkyView, appearance: Partial<SkyAppearance> = {}): string {
  const options = {
    styleId: 'deepSpace',
    starShape: 'dot',
    isNightMode: false,
    pixelRatio: 1,
    ...appearance,
  } as const;
  const request = sky.createRequest(view);
  const scene = createSceneBuilder(sky.catalog).buildScene(request, createLabelMetrics(resources, options));
  return resources.offscreenRenderer.renderDataUri(
    { ...request.viewport, pixelRatio: 1, format: 'png' },
    (canvas) => drawSky(canvas, scene, options, resources),
  );
}

function renderPixels(view: SkyView, appearance?: Partial<SkyAppearance>): DecodedPixels {
  return decodeDataUri(renderPng(view, appearance));
}

describe('a 90° view to the south on a winter evening', () => {
  const center = { altitudeDeg: 42, azimuthDeg: 170 };
  let pixels: DecodedPixels;

  beforeAll(() => {
    pixels = renderPixels({ center, showLines: false, isDecorative: true, limitMagnitude: 2 });
  });

  /** Uses astronomy-engine and the oblique stereographic formulas of map projection, and no code of the app. */
  function computeExpectedPixel(raHours: number, decDeg: number) {
    const date = new Date(WINTER_NIGHT_UTC);
    const observer = new Observer(MOAB.latitudeDeg, MOAB.longitudeDeg, 0);
    DefineStar(Body.Star1, raHours, decDeg, 1000);
    const { ra, dec } = Equator(Body.Star1, date, observer, true, false);
    const { altitude, azimuth } = Horizon(date, observer, ra, dec);
    const [latitude, centerLatitude, longitude] = [
      altitude,
      center.altitudeDeg,
      azimuth - center.azimuthDeg,
    ].map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
    const { sin, cos, tan } = Math;
    const cosDistance =
      sin(centerLatitude) * sin(latitude) + cos(centerLatitude) * cos(latitude) * cos(longitude);
    const factor = 422 / tan(22.5 * RADIANS_PER_DEGREE) / (1 + cosDistance);
    return {
      x: 195 + factor * cos(latitude) * sin(longitude),
      y:
        422 -
        factor * (cos(centerLatitude) * sin(latitude) - sin(centerLatitude) * cos(latitude) * cos(longitude)),
    };
  }

  function computeBrightCentroid(near: { x: number; y: number }) {
    const sums = { x: 0, y: 0, weight: 0 };
    for (let y = Math.round(near.y) - 15; y < near.y + 15; y++) {
      for (let x = Math.round(near.x) - 15; x < near.x + 15; x++) {
        const weight = Math.max(0, getPixel(pixels, x, y).red - 128);
        sums.x += (x + 0.5) * weight;
        sums.y += (y + 0.5) * weight;
        sums.weight += weight;
      }
    }
    return { x: sums.x / sums.weight, y: sums.y / sums.weight };
  }

  it('has Sirius within a quarter pixel of an independent calculation', () => {
    const expected = computeExpectedPixel(6.752477, -16.716116);

    const actual = computeBrightCentroid(expected);

    expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(0.25);
  });

  it('has orange Betelgeuse above and left of blue Rigel', () => {
    const betelgeuse = computeBrightCentroid(computeExpectedPixel(5.919529, 7.407064));
    const rigel = computeBrightCentroid(computeExpectedPixel(5.242298, -8.201638));
    const computeRedExcess = ({ x, y }: typeof rigel) =>
      getPixel(pixels, x + 3, y).red - getPixel(pixels, x + 3, y).blue;

    expect(betelgeuse.x).toBeLessThan(rigel.x);
    expect(betelgeuse.y).toBeLessThan(rigel.y);
    expect(computeRedExcess(betelgeuse)).toBeGreaterThan(0);
    expect(computeRedExcess(rigel)).toBeLessThan(0);
  });
});

describe('appearance', () => {
  it('differs for each of the 20 combinations of style and star shape', () => {
    const images = SKY_STYLE_IDS.flatMap((styleId) =>
      STAR_SHAPES.map((starShape) => renderPng({ ...CLOSE_UP, center: SIRIUS }, { styleId, starShape })),
    );

    expect(new Set(images).size).toBe(20);
  });

  const orionRising = {
    timeUtc: '2027-01-19T01:50:00Z',
    selectedObject: BETELGEUSE,
    starHopPath: { legs: [{ from: ALNILAM, to: SIRIUS }], currentLegIndex: 0 },
  };
  const sunWithPlanets = { timeUtc: '2026-05-20T01:50:00Z', center: SUN };

  it.each(SKY_STYLE_IDS)('has no green or blue in night mode with the %s style', (styleId) => {
    for (const view of [orionRising, sunWithPlanets]) {
      const pixels = renderPixels(
        { ...view, viewport: { width: 160, height: 240 }, fovDeg: 110 },
        { styleId, isNightMode: true },
      );

      expect(computeChannelMaxima(pixels)).toEqual({ red: 255, green: 0, blue: 0 });
    }
  });
});

describe('Milky Way', () => {
  const starCloud = {
    ...CLOSE_UP,
    center: { kind: 'star', id: 88635 },
    timeUtc: '2027-08-02T04:40:00Z',
    limitMagnitude: -1.5,
  } as const;
  const measureRed = (view: SkyView) => getPixel(renderPixels({ ...starCloud, ...view }), 30, 30).red;

  it('is bright in Sagittarius and absent at Arcturus', () => {
    expect(measureRed({})).toBeGreaterThan(120);
    expect(measureRed({ center: { kind: 'star', id: 69673 } })).toBeLessThan(12);
  });

  it('is dimmer in a city', () => {
    expect(measureRed({ site: { ...MOAB, bortle: 9 } })).toBeLessThan(0.7 * measureRed({}));
  });
});

describe('Sun and Moon', () => {
  it('lights the western half of a first-quarter Moon in the south', () => {
    const pixels = renderPixels({ ...CLOSE_UP, center: MOON, timeUtc: '2027-01-16T01:30:00Z' });

    expect(getPixel(pixels, 39, 33).red).toBeGreaterThan(120);
    expect(getPixel(pixels, 21, 27).red).toBeLessThan(50);
  });

  it('draws a full Moon grey and a totally eclipsed Moon dark copper', () => {
    const renderCenter = (timeUtc: string) =>
      getPixel(renderPixels({ ...CLOSE_UP, center: MOON, timeUtc }), 30, 30);
    const full = renderCenter('2026-03-03T07:00:00Z');
    const eclipsed = renderCenter('2026-03-03T11:34:00Z');

    expect(full.blue).toBeGreaterThan(0.9 * full.red);
    expect(eclipsed.blue).toBeLessThan(0.4 * eclipsed.red);
    expect(eclipsed.red).toBeLessThan(0.7 * full.red);
  });

  it('draws a dark disc inside a corona in a total solar eclipse', () => {
    const pixels = renderPixels({ ...CLOSE_UP, center: SUN, site: LUXOR, timeUtc: '2027-08-02T10:05:00Z' });

    expect(getPixel(pixels, 30, 30).red).toBeLessThan(30);
    expect(getPixel(pixels, 49, 30).red).toBeGreaterThan(100);
  });
});
