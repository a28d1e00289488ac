import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BundledDataError } from '@/components/BundledDataError';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Place } from '@/core/places/place';
import { EventDetail } from '@/features/calendar/EventDetail';
import { useEventLookup } from '@/features/calendar/useEventLookup';
import { useOpenCalendarAction } from '@/features/calendar/useOpenCalendarAction';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { useAppStore } from '@/hooks/useApp';

type EventDetailScreenProps = StaticScreenProps<{
  eventId: string;
  /** A browsed place. Without one, the event is shown for the user's own location. */
  place?: Place;
}>;

/** Reminders and widgets open this screen for free users too, so it checks no entitlement. */
export function EventDetailScreen({ route: { params } }: EventDetailScreenProps) {
  const place = useAppStore('location', (location) => params.place ?? location.ownPlace);
  if (!place) {
    return (
      <StatusScreen>
        <NoPlaceState message="Choose your place to see when and where to look for this event." />
      </StatusScreen>
    );
  }
  return <PlaceEvent key={params.eventId} eventId={params.eventId} place={place} />;
}

function PlaceEvent({ eventId, place }: { eventId: string; place: Place }) {
  const lookup = useEventLookup(eventId, place);
  const openCalendarAction = useOpenCalendarAction();
  if (lookup.value?.outcome === 'found') return <EventDetail {...lookup.value} />;
  return (
    <StatusScreen>
      {lookup.status === 'loading' && <LoadingState message="Finding the event…" />}
      {lookup.status === 'failed' && (
        <BundledDataError title="Couldn’t load the sky data" onRetry={lookup.retry} />
      )}
      {lookup.value?.outcome === 'unknownId' && (
        <EmptyState
          icon="help-outline"
          title="Couldn’t find this event"
          message="The link may be old or incomplete. The Calendar has everything that’s coming up."
          action={openCalendarAction}
        />
      )}
      {lookup.value?.outcome === 'notVisible' && (
        <EmptyState
          icon="eye-off-outline"
          title="Not visible from here"
          message={`This event can’t be seen from your location (${place.label}). The Calendar has the ones that can.`}
          action={openCalendarAction}
        />
      )}
    </StatusScreen>
  );
}

function StatusScreen({ children }: { children: ReactNode }) {
  return <Screen header={<StackHeader title="Sky event" />}>{children}</Screen>;
}
