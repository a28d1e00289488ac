import { computeSeparationDeg } from '@/core/math/vector3';
import { computeEarthShadow, computeEclipseDarkness } from '@/core/sky/eclipseAppearance';
import { computeSkyState } from '@/core/sky/skyState';
import { LONDON, SYDNEY } from '@dev/samplePlaces';
import referenceEclipses from '@test/fixtures/reference/almanac/eclipses.json';
import { loadFullEphemeris } from '@test/support/ephemeris';
import { LUXOR } from '@test/support/skyScenes';

const MAR_DEL_PLATA = { latitudeDeg: -38.0055, longitudeDeg: -57.5426, bortle: 7 };

it.each(referenceEclipses.filter(({ type }) => type === 'lunar'))(
  'reproduces the umbral magnitude of the lunar eclipse of $peakUtc',
  async ({ peakUtc, umbralMagnitude }) => {
    for (const site of [LONDON, SYDNEY]) {
      const state = computeSkyState(await loadFullEphemeris(), site, Date.parse(peakUtc));
      const { directionEnu, angularRadiusDeg } = state.bodies.moon;

      const shadow = computeEarthShadow(state);

      const depthDeg =
        shadow.umbraRadiusDeg + angularRadiusDeg - computeSeparationDeg(shadow.directionEnu, directionEnu);
      expect(Math.abs(depthDeg / (2 * angularRadiusDeg) - umbralMagnitude!)).toBeLessThan(0.01);
    }
  },
);

it.each([
  ['totality', LUXOR, '2027-08-02T10:05:00Z', 1],
  ['the partial phase', LUXOR, '2027-08-02T09:20:00Z', 0],
])('gives the darkness of %s', async (_, site, timeUtc, expected) => {
  expect(computeEclipseDarkness(computeSkyState(await loadFullEphemeris(), site, Date.parse(timeUtc)))).toBe(
    expected,
  );
});

it('keeps daylight in an annular eclipse', async () => {
  const state = computeSkyState(await loadFullEphemeris(), MAR_DEL_PLATA, Date.parse('2027-02-06T15:28:14Z'));

  expect(computeEclipseDarkness(state)).toBeLessThan(0.3);
});
