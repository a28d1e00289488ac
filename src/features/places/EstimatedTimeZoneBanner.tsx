import { Banner } from '@/components/Banner';
import type { Place } from '@/core/places/place';
import { formatTimeZoneName } from '@/core/time/timeText';

/** Returns the notice for a place whose time zone is the longitude/15 fallback. */
export function describeEstimatedTimeZone(place: Place): { title: string; message: string } {
  // The fallback zone has a fixed offset, so any instant gives the same name.
  const zoneName = formatTimeZoneName(place, 0);
  return {
    title: 'Time zone estimated',
    message: `We couldn’t look up the time zone here, so times use ${zoneName}, estimated from the longitude. Local clocks may differ.`,
  };
}

/** Renders nothing unless the time zone of `place` is the longitude/15 fallback. */
export function EstimatedTimeZoneBanner({ place }: { place: Place }) {
  if (!place.isTimeZoneEstimated) return null;
  return <Banner icon="time-outline" tone="warning" {...describeEstimatedTimeZone(place)} />;
}
