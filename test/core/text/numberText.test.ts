import { formatAzimuth, formatSignedNumber } from '@/core/text/numberText';

it.each([
  [-1.46, '−1.5'],
  [-0.04, '0.0'],
  [3, '3.0'],
])('formatSignedNumber formats %d as %s', (value, expected) => {
  expect(formatSignedNumber(value, 1)).toBe(expected);
});

it('formatAzimuth wraps an azimuth that rounds to 360°', () => {
  expect(formatAzimuth(359.7)).toBe('0°');
});
