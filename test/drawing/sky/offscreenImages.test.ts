import * as skia from '@shopify/react-native-skia';

import { BODY_IDS } from '@/core/astronomy/bodies';
import { createShowcaseRequest } from '@/core/sky/showcase';
import { type BodyGlyph, renderBodyGlyph } from '@/drawing/sky/bodyGlyph';
import { loadSkyResources, type SkyResources } from '@/drawing/sky/resources';
import { renderSkyImage } from '@/drawing/sky/skyImage';
import { readAssetFile } from '@scripts/support/assetFiles';
import { computeChannelMaxima, decodeDataUri, getPixel } from '@test/support/skiaPixels';
import { loadSkyFixture, type SkyFixture } from '@test/support/skyScenes';

let sky: SkyFixture;
let resources: SkyResources;

beforeAll(async () => {
  [sky, resources] = await Promise.all([loadSkyFixture(), loadSkyResources(skia, readAssetFile)]);
});

function renderShowcase(width: number, height: number, isNightMode = false) {
  const request = createShowcaseRequest(sky.ephemeris, { width, height });
  return decodeDataUri(
    renderSkyImage(resources, sky.catalog, request, {
      styleId: 'vibrant',
      starShape: 'dot',
      isNightMode,
      pixelRatio: 2,
    }),
  );
}

function renderGlyph(glyph: BodyGlyph, isNightMode = false) {
  return decodeDataUri(renderBodyGlyph(resources, glyph, { size: 40, pixelRatio: 1, isNightMode }));
}

describe('renderSkyImage', () => {
  it.each([
    [30, 44],
    [300, 20],
    [20, 20],
  ])('renders %d×%d points at the pixel ratio', (width, height) => {
    expect(renderShowcase(width, height)).toMatchObject({ width: 2 * width, height: 2 * height });
  });

  it('encodes night mode without green or blue', () => {
    expect(computeChannelMaxima(renderShowcase(66, 96, true))).toEqual({ red: 255, green: 0, blue: 0 });
  });

  it.each([0, 3000, NaN])('rejects a width of %d', (width) => {
    expect(() => renderShowcase(width, 100)).toThrow('width × pixelRatio must be in [1, 4096]');
  });
});

describe('renderBodyGlyph', () => {
  const glyphs = BODY_IDS.map((bodyId) => ({ bodyId, illuminatedFraction: 0.5, litSide: 'left' as const }));

  it.each(glyphs)('draws $bodyId on a transparent background', (glyph) => {
    const pixels = renderGlyph(glyph);

    expect([getPixel(pixels, 20, 20).alpha, getPixel(pixels, 0, 0).alpha]).toEqual([255, 0]);
  });

  it.each(glyphs)('draws $bodyId in red only in night mode', (glyph) => {
    const { red, green, blue } = computeChannelMaxima(renderGlyph(glyph, true));

    expect(red).toBeGreaterThan(90);
    expect([green, blue]).toEqual([0, 0]);
  });

  it.each([
    ['left', 5, 34],
    ['right', 34, 5],
  ] as const)('lights the %s side of a crescent', (litSide, litX, unlitX) => {
    const pixels = renderGlyph({ bodyId: 'moon', illuminatedFraction: 0.25, litSide });

    expect(getPixel(pixels, litX, 20).red).toBeGreaterThan(120);
    expect(Math.max(getPixel(pixels, 20, 20).red, getPixel(pixels, unlitX, 20).red)).toBeLessThan(50);
  });

  it('rejects a percentage as the illuminated fraction', () => {
    expect(() => renderGlyph({ bodyId: 'moon', illuminatedFraction: 19, litSide: 'left' })).toThrow(
      RangeError,
    );
  });
});
