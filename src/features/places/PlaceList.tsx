import { RowGroup } from '@/components/RowGroup';
import type { Place } from '@/core/places/place';

import { PlaceRow } from './PlaceRow';

export interface PlaceListProps {
  places: readonly Place[];
  selectedPlace: Place | null;
  onSelect(place: Place): void;
}

export function PlaceList({ places, selectedPlace, onSelect }: PlaceListProps) {
  return (
    <RowGroup>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          isSelected={place.id === selectedPlace?.id}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}
