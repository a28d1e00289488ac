import type { Place } from '@/core/places/place';
import { useApp, useAppStore } from '@/hooks/useApp';

/** `own` sets the user's own place, and `browse` the place that Calendar shows. */
export type PlacePurpose = 'own' | 'browse';

interface PlaceSelection {
  readonly selectedPlace: Place | null;
  selectPlace(place: Place): void;
}

export function usePlaceSelection(purpose: PlacePurpose): PlaceSelection {
  const { recordUsage } = useApp();
  const { ownPlace, browsedPlace, chooseOwnPlace, browsePlace } = useAppStore(
    'location',
    (location) => location,
  );

  if (purpose === 'own') return { selectedPlace: ownPlace, selectPlace: chooseOwnPlace };
  return {
    selectedPlace: browsedPlace,
    selectPlace(place) {
      browsePlace(place);
      recordUsage('calendar.changePlace');
    },
  };
}
