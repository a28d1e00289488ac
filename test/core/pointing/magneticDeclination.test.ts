import fc from 'fast-check';

import { normalizeDegrees, normalizeSignedDegrees } from '@/core/math/angles';
import { computeMagneticDeclinationDeg } from '@/core/pointing/magneticDeclination';
import { generateUniform } from '@test/support/arbitraries';

const CAPE_TOWN = { latitudeDeg: -33.92, longitudeDeg: 18.42 };
const TIME_MS = Date.UTC(2027, 0, 8);

describe('computeMagneticDeclinationDeg', () => {
  it('puts magnetic north at azimuth 333° in Cape Town', () => {
    expect(normalizeDegrees(computeMagneticDeclinationDeg(CAPE_TOWN, TIME_MS))).toBeCloseTo(333, 0);
  });

  it.each([90, -90])('is continuous along a meridian at latitude %d°', (latitudeDeg) => {
    const poleDeg = computeMagneticDeclinationDeg({ latitudeDeg, longitudeDeg: 40 }, TIME_MS);
    const nearbyDeg = computeMagneticDeclinationDeg(
      { latitudeDeg: latitudeDeg * 0.9999, longitudeDeg: 40 },
      TIME_MS,
    );

    expect(Math.abs(normalizeSignedDegrees(poleDeg - nearbyDeg))).toBeLessThan(0.2);
  });

  it("holds the model's last value after its validity period", () => {
    const expectedDeg = computeMagneticDeclinationDeg(CAPE_TOWN, Date.UTC(2029, 11, 31));

    expect(computeMagneticDeclinationDeg(CAPE_TOWN, Date.UTC(2100, 0, 1))).toBeCloseTo(expectedDeg, 1);
  });

  it('returns an angle without a console warning for any observer and date', () => {
    const warnSpy = jest.spyOn(console, 'warn');
    const observerArbitrary = fc.record({
      latitudeDeg: generateUniform(-90, 90),
      longitudeDeg: generateUniform(-180, 180),
    });

    fc.assert(
      fc.property(
        observerArbitrary,
        generateUniform(Date.UTC(1900, 0), Date.UTC(2101, 0)),
        (observer, timeMs) => {
          expect(Math.abs(computeMagneticDeclinationDeg(observer, timeMs))).toBeLessThanOrEqual(180);
        },
      ),
    );

    expect(warnSpy).not.toHaveBeenCalled();
    warnSpy.mockRestore();
  });
});
