import type { ReactNode } from 'react';

import { BundledDataError } from '@/components/BundledDataError';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { isSupportedTime, UNSUPPORTED_DATE_MESSAGE } from '@/core/astronomy/ephemerisLayout';
import type { Place } from '@/core/places/place';
import { CalendarList } from '@/features/calendar/CalendarList';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useSkyTables } from '@/hooks/useSkyTables';
import { useValueWhileFocused } from '@/hooks/useValueWhileFocused';

/** While another screen has focus, the time and the place are held, so nothing is recomputed. */
export function CalendarScreen() {
  const { links, logError } = useApp().services;
  const nowMs = useValueWhileFocused(useAppStore('environment', (environment) => environment.nowMs));
  const ownPlace = useValueWhileFocused(useAppStore('location', (location) => location.ownPlace));
  const browsedPlace = useValueWhileFocused(useAppStore('location', (location) => location.browsedPlace));
  const place = browsedPlace ?? ownPlace;

  function openSettings() {
    links.openSystemSettings().catch((error) => logError('Opening the system settings', error));
  }

  if (!place) {
    return (
      <StatusScreen>
        <NoPlaceState message="Choose your place to see when it gets dark and what’s in your sky tonight." />
      </StatusScreen>
    );
  }
  if (!isSupportedTime(nowMs)) {
    return (
      <StatusScreen>
        <EmptyState
          icon="calendar-outline"
          title="Is your phone’s date right?"
          message={UNSUPPORTED_DATE_MESSAGE}
          action={{ label: 'Open phone settings', onPress: openSettings }}
        />
      </StatusScreen>
    );
  }
  // The key returns the list to its top when the user changes the place.
  return <PlaceCalendar key={browsedPlace?.id} place={place} isOwnPlace={!browsedPlace} nowMs={nowMs} />;
}

function PlaceCalendar({ nowMs, ...placeProps }: { place: Place; isOwnPlace: boolean; nowMs: number }) {
  const tables = useSkyTables(nowMs);
  if (tables.status === 'ready') {
    return (
      <Screen isScrollable={false}>
        <CalendarList tables={tables.value} {...placeProps} />
      </Screen>
    );
  }
  return (
    <StatusScreen>
      {tables.status === 'failed' ? (
        <BundledDataError title="Couldn’t load the sky data" onRetry={tables.retry} />
      ) : (
        <LoadingState message="Working out tonight’s sky…" />
      )}
    </StatusScreen>
  );
}

function StatusScreen({ children }: { children: ReactNode }) {
  return (
    <Screen>
      <TabHeader title="Tonight" />
      {children}
    </Screen>
  );
}
