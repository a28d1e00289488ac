import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SearchableScreen } from '@/components/SearchableScreen';
import { StackHeader } from '@/components/StackHeader';
import { MAX_LINK_LENGTH } from '@/core/places/coordinateParser';
import type { Place } from '@/core/places/place';
import { PlaceSearchResults } from '@/features/places/PlaceSearchResults';
import { PlaceShortcuts } from '@/features/places/PlaceShortcuts';
import { RecentPlaces } from '@/features/places/RecentPlaces';
import { type PlacePurpose, usePlaceSelection } from '@/features/places/usePlaceSelection';
import type { LocationFailure } from '@/services/location';

const HEADER_TEXTS: Record<PlacePurpose, { title: string; subtitle: string }> = {
  own: { title: 'Where are you?', subtitle: 'For your sky map and reminders' },
  browse: { title: 'Choose a place', subtitle: 'Reminders still use your own location' },
};

type Props = StaticScreenProps<{
  purpose: PlacePurpose;
  /** Why the device could not be located, if that is what opened the picker. */
  locationFailure?: LocationFailure;
}>;

export function PlacePickerScreen({ route }: Props) {
  const { purpose, locationFailure } = route.params;
  const navigation = useNavigation();
  const { selectedPlace, selectPlace } = usePlaceSelection(purpose);
  const [searchText, setSearchText] = useState('');

  function handleSelect(place: Place) {
    selectPlace(place);
    navigation.goBack();
  }

  function openCoordinates() {
    navigation.navigate('Coordinates', { purpose });
  }

  return (
    <SearchableScreen
      header={<StackHeader {...HEADER_TEXTS[purpose]} />}
      label="Search places"
      placeholder="Town, city or park"
      maxLength={MAX_LINK_LENGTH}
      value={searchText}
      onChangeText={setSearchText}
    >
      <PlaceSearchResults
        searchText={searchText.trim()}
        selectedPlace={selectedPlace}
        onSelect={handleSelect}
        onEnterCoordinates={openCoordinates}
      >
        <PlaceShortcuts
          purpose={purpose}
          initialFailure={locationFailure}
          onEnterCoordinates={openCoordinates}
        />
        <RecentPlaces selectedPlace={selectedPlace} onSelect={handleSelect} />
      </PlaceSearchResults>
    </SearchableScreen>
  );
}
