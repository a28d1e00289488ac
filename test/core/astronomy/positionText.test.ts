import { describePosition, getCompassAbbreviation } from '@/core/astronomy/positionText';

describe('describePosition', () => {
  it.each([
    [-5, 0, 'below the horizon'],
    [-0.8, 90, 'on the horizon in the east'],
    [6, 270, 'very low in the west'],
    [15, 225, 'low in the southwest'],
    [45, 350, 'halfway up in the north'],
    [60, 180, 'high in the south'],
    [85, 10, 'almost overhead'],
  ])('describes altitude %d° and azimuth %d° as "%s"', (altitudeDeg, azimuthDeg, expectedText) => {
    expect(describePosition({ altitudeDeg, azimuthDeg })).toBe(expectedText);
  });
});

describe('getCompassAbbreviation', () => {
  it.each([
    [22, 'N'],
    [23, 'NE'],
    [360, 'N'],
    [-45, 'NW'],
  ])('abbreviates %d° as %s', (azimuthDeg, expectedText) => {
    expect(getCompassAbbreviation(azimuthDeg)).toBe(expectedText);
  });
});
