import type { ChartPhoto } from '@/core/charts/chart';
import { explainMissingBodies, formatChartDate, getCaptureTimeMs } from '@/core/charts/chartText';
import { parseCaptureTime } from '@/core/charts/photoMetadata';
import { getUtcOffsetLookup } from '@/core/time/timeZones';

function createPhoto(dateTimeText?: string, offsetText?: string): ChartPhoto {
  return {
    size: { widthPx: 4, heightPx: 3 },
    captureTime: parseCaptureTime(dateTimeText, offsetText),
    focalLength35mm: null,
  };
}

it.each([
  ['-06:00', '2027-08-06T04:40:00Z'],
  ['+00:00', '2027-08-05T22:40:00Z'],
])('converts a capture time with offset %s to %s', (offsetText, expectedUtc) => {
  expect(getCaptureTimeMs(createPhoto('2027:08:05 22:40:00', offsetText))).toBe(Date.parse(expectedUtc));
});

it.each([
  [undefined, undefined, 'doesn’t say when it was taken'],
  ['2027:08:05 22:40:00', undefined, 'no time zone'],
  ['1870:01:01 00:00:00', '+01:00', 'date looks wrong'],
  ['2027:08:05 22:40:00', '+01:00', 'elsewhere in the sky'],
])('explains missing planets for time %p and offset %p', (dateTimeText, offsetText, expectedText) => {
  expect(explainMissingBodies(createPhoto(dateTimeText, offsetText))).toContain(expectedText);
});

it.each([
  ['the camera’s own date', '2026:12:31 23:30:00', 'Dec 31, 2026'],
  ['the phone’s date of creation without a capture time', undefined, 'Jan 9, 2027'],
])('dates a chart with %s', (_, dateTimeText, expectedDate) => {
  const createdAtMs = Date.parse('2027-01-08T21:00:00Z');
  const chart = {
    id: '',
    createdAtMs,
    photo: createPhoto(dateTimeText),
    outcome: { status: 'pending' },
  } as const;

  expect(formatChartDate(chart, getUtcOffsetLookup({ timeZone: 'Australia/Sydney' }))).toBe(expectedDate);
});
