import { screen } from '@testing-library/react-native';

import { computeDistance } from '@/core/labels/geometry';
import { computeSeparationDeg } from '@/core/math/vector3';
import { unprojectScreenToCamera } from '@/core/sky/projection';
import { findSymbol } from '@/core/sky/scene/symbols';
import { LONDON } from '@dev/samplePlaces';
import { completeOnboarding } from '@test/support/onboarding';
import {
  createSkyDriver,
  getScene,
  getScreenPoint,
  launchSky,
  readFrameText,
  setUpSkyTests,
} from '@test/support/skyDriver';
import { ALNILAM, BETELGEUSE, listLabelTexts, SIRIUS } from '@test/support/skyScenes';

setUpSkyTests();

function measureDrawnSeparationDeg(): number {
  const scene = getScene();
  const [first, second] = [ALNILAM, BETELGEUSE].map((star) =>
    unprojectScreenToCamera(scene.projection, findSymbol(scene, star)!),
  );
  return computeSeparationDeg(first, second);
}

it('acceptance check 1: a fresh install aimed south in the evening shows the horizon’s S and stars', async () => {
  const sky = createSkyDriver(await completeOnboarding(LONDON), LONDON);
  await sky.showMap();
  await sky.pointAt({ altitudeDeg: 20, azimuthDeg: 0 });

  await sky.pointAt({ altitudeDeg: 20, azimuthDeg: 180 });

  expect(readFrameText('Facing')).toBe('South · 180°');
  expect(listLabelTexts(getScene())).toEqual(expect.arrayContaining(['S', 'Rigel']));
  expect(getScene().stars.length).toBeGreaterThan(50);
});

it('acceptance check 2: a frozen view ignores the phone and pans rigidly with a drag', async () => {
  const sky = await launchSky();
  await sky.pointAt(ALNILAM);
  const startPoint = getScreenPoint(ALNILAM);
  const endPoint = { x: startPoint.x + 80, y: startPoint.y + 120 };
  const expectedSeparationDeg = measureDrawnSeparationDeg();

  await sky.pressButtons('Freeze');
  await sky.pointAt({ altitudeDeg: -60, azimuthDeg: 10 });
  await sky.dragMap(startPoint, endPoint);

  expect(computeDistance(getScreenPoint(ALNILAM), endPoint)).toBeLessThan(1);
  expect(measureDrawnSeparationDeg()).toBeCloseTo(expectedSeparationDeg, 2);
});

it('acceptance check 3: tapping a bright star shows its name and magnitude', async () => {
  const sky = await launchSky();
  await sky.pointAt({ altitudeDeg: 10, azimuthDeg: 150 });

  await sky.tapMap(getScreenPoint(SIRIUS));

  expect(screen.getByRole('heading', { name: 'Sirius' })).toBeOnTheScreen();
  expect(screen.getByText(/^−1\.[45]$/)).toBeOnTheScreen();
});

it('acceptance check 4: the slider’s minimum leaves only the planets', async () => {
  const sky = await launchSky();
  await sky.pointAt({ kind: 'body', id: 'saturn' });

  await sky.fireSliderEvent('slidingComplete', -1.5);

  expect(getScene().stars).toEqual([]);
  expect(listLabelTexts(getScene())).toContain('Saturn');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /Moon and planets only/ });
});

it('acceptance check 4: the slider’s maximum shows dim stars', async () => {
  const sky = await launchSky();

  await sky.fireSliderEvent('slidingComplete', 6.5);

  expect(Math.max(...getScene().stars.map(({ magnitude }) => magnitude))).toBeGreaterThan(6.3);
});

it('acceptance check 5: tapping a constellation’s line highlights it with its name', async () => {
  const sky = await launchSky({ settings: { limitMag: 1, showLabels: false } });
  await sky.pointAt(ALNILAM);
  const shoulder = getScreenPoint(BETELGEUSE);
  const belt = getScreenPoint({ kind: 'star', id: 26727 });

  await sky.tapMap({ x: (shoulder.x + belt.x) / 2, y: (shoulder.y + belt.y) / 2 });

  const highlightedFigures = getScene().figures.filter((figure) => figure.isHighlighted);
  expect(highlightedFigures.map((figure) => figure.constellation.name)).toEqual(['Orion']);
  expect(listLabelTexts(getScene())).toContain('Orion');
  expect(screen.getByRole('heading', { name: 'Orion' })).toBeOnTheScreen();
});
