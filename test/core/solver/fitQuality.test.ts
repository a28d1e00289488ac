import { isUsableFit } from '@/core/solver/fitting/fitQuality';
import type { FrameFit } from '@/core/solver/fitting/growFit';
import { createFieldCamera } from '@scripts/solver/starField';

const CAMERA = createFieldCamera(
  { widthPx: 1600, heightPx: 1200 },
  { center: { raDeg: 0, decDeg: 0 }, fovDeg: 70, rotationDeg: 0 },
);

/** Returns a fit that matches every `rankStep`th star of the frame to every `rankStep`th of 300 detections. */
function createFit({
  matchCount = 60,
  rankStep = 1,
  residualRmsPx = 0.5,
  isMirrored = false,
  skyHeightPx = 1200,
}): FrameFit {
  const matches = Array.from({ length: matchCount }, (_, starIndex) => ({
    point: { xPx: 800, yPx: (skyHeightPx * (starIndex % 8)) / 8 },
    direction: CAMERA.j2000ToCamera[2],
    starIndex,
    starRank: starIndex * rankStep,
    detectionRank: starIndex * rankStep,
    residualPx: residualRmsPx,
  }));
  return {
    camera: { ...CAMERA, isMirrored },
    frameStars: [],
    matches,
    residualRmsPx,
    detectionCount: 300,
    log10Chance: -20,
  };
}

describe('isUsableFit', () => {
  it.each([
    ['soft stars across the frame', { residualRmsPx: 1.9 }],
    ['a few stars among much noise', { matchCount: 10 }],
    ['many stars in a third of the frame', { rankStep: 3 }],
    ['a few stars in a quarter of the frame above a city', { matchCount: 12, rankStep: 4, skyHeightPx: 300 }],
    ['many stars in a strip above a dark landscape', { rankStep: 8, skyHeightPx: 150 }],
    ['a mirrored sky above the ground', { rankStep: 2, isMirrored: true }],
  ])('accepts %s', (_, options) => {
    expect(isUsableFit(createFit(options))).toBe(true);
  });

  it.each([
    ['a residual of 2 px', { residualRmsPx: 2 }],
    ['an imprecise fit to half of the stars', { rankStep: 2, residualRmsPx: 1.6 }],
    ['a reflection', { matchCount: 20, rankStep: 2, isMirrored: true }],
    ['a few stars in a strip above a city', { matchCount: 12, rankStep: 3, skyHeightPx: 180 }],
  ])('rejects %s', (_, options) => {
    expect(isUsableFit(createFit(options))).toBe(false);
  });
});
