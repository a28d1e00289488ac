import { isSupportedTime } from '@/core/astronomy/ephemerisLayout';
import { MAX_PHOTO_FILE_SIZE_MB } from '@/core/photos/photoFile';
import { MAX_PHOTO_MEGAPIXELS } from '@/core/photos/photoSize';
import { getLocalDate, getUtcDate } from '@/core/time/localDates';
import { formatDate } from '@/core/time/timeText';
import type { GetUtcOffsetMs } from '@/core/time/timeZones';

import type { Chart, ChartPhoto, ImportFailureCause } from './chart';

export const SOLVE_FAILURE_TITLE = "Couldn't match stars";
export const INTERRUPTED_TITLE = 'Not charted yet';

const IMPORT_FAILURE_MESSAGES: Record<ImportFailureCause, string> = {
  empty: 'The file is empty. If it’s still downloading, wait a moment and choose it again.',
  fileTooLarge: `The file is larger than ${MAX_PHOTO_FILE_SIZE_MB} MB. Save a smaller copy and choose that.`,
  tooManyPixels: `The photo has more than ${MAX_PHOTO_MEGAPIXELS} megapixels. Save a smaller copy and choose that.`,
  unsupportedFormat:
    'Starwend reads JPEG, HEIC, PNG and WebP photos. If this is a RAW photo, save it as a JPEG first.',
  truncated: 'Part of the file is missing. Download or copy the photo again.',
  undecodable: 'Your phone couldn’t read the file, which may be damaged. Saving it again as a JPEG may help.',
  unavailable:
    'Your photo library couldn’t provide it. If it’s stored in the cloud, connect and choose it again.',
  notSaved: 'Your phone may be out of space. Free some up, then choose the photo again.',
};

export function describeImportFailure(cause: ImportFailureCause): { title: string; message: string } {
  const title = cause === 'notSaved' ? 'Couldn’t save this photo' : "Couldn't open this photo";
  return { title, message: IMPORT_FAILURE_MESSAGES[cause] };
}

/** Returns the instant of the photo, or null if its metadata does not fix one that the ephemeris covers. */
export function getCaptureTimeMs({ captureTime }: ChartPhoto): number | null {
  if (captureTime === null || captureTime.utcOffsetMs === null) return null;
  const timeMs = captureTime.localTimeMs - captureTime.utcOffsetMs;
  return isSupportedTime(timeMs) ? timeMs : null;
}

/** Says why a chart has no Moon or planets. */
export function explainMissingBodies(photo: ChartPhoto): string {
  const prefix = 'Planets and the Moon aren’t marked because this photo';
  if (photo.captureTime === null) {
    return `${prefix} doesn’t say when it was taken. Try the original.`;
  }
  if (photo.captureTime.utcOffsetMs === null) return `${prefix} has a time but no time zone.`;
  if (getCaptureTimeMs(photo) === null) return `${prefix}’s date looks wrong.`;
  return 'The Moon and planets were elsewhere in the sky when this photo was taken.';
}

/** Returns the date on which the photo was taken or, if it does not say, on which the chart was made. */
export function formatChartDate({ photo, createdAtMs }: Chart, getPhoneUtcOffsetMs: GetUtcOffsetMs): string {
  const { captureTime } = photo;
  const date = captureTime
    ? getUtcDate(captureTime.localTimeMs)
    : getLocalDate(createdAtMs, getPhoneUtcOffsetMs);
  return formatDate(date, 'withYear');
}
