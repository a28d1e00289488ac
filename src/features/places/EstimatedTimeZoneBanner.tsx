import { Banner } from '@/components/Banner';
import type { Place } from '@/core/places/place';

/** Renders nothing unless the time zone of `place` is the longitude/15 fallback. */
export function EstimatedTimeZoneBanner({ place }: { place: Place }) {
  if (!place.isTimeZoneEstimated) return null;
  return (
    <Banner
      icon="time-outline"
      tone="warning"
      title="Time zone estimated"
      message="We couldn’t look up the time zone here, so times follow the longitude. Local clocks may differ by an hour or more."
    />
  );
}
