import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Place } from '@/core/places/place';
import { CoordinateForm } from '@/features/places/CoordinateForm';
import { type PlacePurpose, usePlaceSelection } from '@/features/places/usePlaceSelection';

/** This screen and the place picker below it. */
const PICKER_SCREEN_COUNT = 2;

export function CoordinatesScreen({ route }: StaticScreenProps<{ purpose: PlacePurpose }>) {
  const navigation = useNavigation();
  const { selectPlace } = usePlaceSelection(route.params.purpose);

  function handleSelect(place: Place) {
    selectPlace(place);
    navigation.dispatch(StackActions.pop(PICKER_SCREEN_COUNT));
  }

  return (
    <Screen header={<StackHeader title="Enter coordinates" />}>
      <CoordinateForm onSelect={handleSelect} />
    </Screen>
  );
}
