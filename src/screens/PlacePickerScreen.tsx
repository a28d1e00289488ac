import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, useContentPadding } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import { MAX_LINK_LENGTH } from '@/core/places/coordinateParser';
import type { Place } from '@/core/places/place';
import { PlaceSearchResults } from '@/features/places/PlaceSearchResults';
import { PlaceShortcuts } from '@/features/places/PlaceShortcuts';
import { RecentPlaces } from '@/features/places/RecentPlaces';
import { type PlacePurpose, usePlaceSelection } from '@/features/places/usePlaceSelection';
import type { LocationFailure } from '@/services/location';
import { SPACING } from '@/theme/tokens';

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
  const scrollView = useRef<ScrollView>(null);
  const contentPadding = useContentPadding();

  function handleSearchChange(text: string) {
    setSearchText(text);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  function handleSelect(place: Place) {
    selectPlace(place);
    navigation.goBack();
  }

  function openCoordinates() {
    navigation.navigate('Coordinates', { purpose });
  }

  const header = (
    <>
      <StackHeader {...HEADER_TEXTS[purpose]} />
      <View style={styles.searchField}>
        <TextField
          isSearch
          label="Search places"
          placeholder="Town, city or park"
          maxLength={MAX_LINK_LENGTH}
          value={searchText}
          onChangeText={handleSearchChange}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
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
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  searchField: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
