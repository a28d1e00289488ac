import { AppText } from '@/components/AppText';
import type { Place } from '@/core/places/place';
import type { TimeInterval } from '@/core/time/intervals';
import { differsFromPhoneTimeZone, formatTimeZoneName } from '@/core/time/timeText';
import { useAppStore } from '@/hooks/useApp';

/** Names the zone of `place` if its clock differs from the phone's during the displayed `interval`. */
export function TimeZoneNote({ place, interval }: { place: Place; interval: TimeInterval }) {
  const phoneTimeZone = useAppStore('environment', (environment) => environment.phoneTimeZone);
  if (!differsFromPhoneTimeZone(place, phoneTimeZone, interval)) return null;
  return (
    <AppText variant="secondary" tone="muted">
      Shown in {formatTimeZoneName(place, interval.startMs)}
    </AppText>
  );
}
