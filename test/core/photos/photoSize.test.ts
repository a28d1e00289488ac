import { checkPixelCount, computeWorkingSize, rescalePoint } from '@/core/photos/photoSize';

describe('computeWorkingSize', () => {
  it.each([
    ['reduces a portrait photo', 3024, 4032, 1200, 1600],
    ['rounds the short edge', 6000, 4000, 1600, 1067],
    ['never upscales', 1024, 768, 1024, 768],
    ['keeps at least one pixel', 30_000, 2, 1600, 1],
  ])('%s', (_, widthPx, heightPx, expectedWidthPx, expectedHeightPx) => {
    expect(computeWorkingSize({ widthPx, heightPx })).toEqual({
      widthPx: expectedWidthPx,
      heightPx: expectedHeightPx,
    });
  });
});

describe('rescalePoint', () => {
  it('maps a pixel centre to the centre of the pixels that replace it', () => {
    const point = rescalePoint(
      { xPx: 0, yPx: 9 },
      { widthPx: 10, heightPx: 10 },
      { widthPx: 40, heightPx: 20 },
    );

    expect(point).toEqual({ xPx: 1.5, yPx: 18.5 });
  });
});

describe('checkPixelCount', () => {
  it('admits a 200-megapixel phone photo', () => {
    expect(() => checkPixelCount({ widthPx: 16_384, heightPx: 12_288 })).not.toThrow();
  });

  it('rejects a larger photo', () => {
    expect(() => checkPixelCount({ widthPx: 20_000, heightPx: 20_000 })).toThrow(
      expect.objectContaining({ unreadableCause: 'tooManyPixels' }),
    );
  });
});
