import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Place } from '@/core/places/place';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { LocationFailure } from '@/services/location';

import { DeviceLocationRow } from './DeviceLocationRow';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PlaceRow } from './PlaceRow';
import { useDeviceLocation } from './useDeviceLocation';
import type { PlacePurpose } from './usePlaceSelection';

interface Props {
  purpose: PlacePurpose;
  /** Why the device could not be located before the picker opened. */
  initialFailure?: LocationFailure;
  onEnterCoordinates(): void;
}

/** The picker's alternatives to a search: the own place, the device's position and coordinates. */
export function PlaceShortcuts({ purpose, initialFailure, onEnterCoordinates }: Props) {
  const navigation = useNavigation();
  const locationStore = useApp().stores.location;
  const { ownPlace, isFixStale, browsedPlace, browsePlace, chooseOwnPlace } = useAppStore(
    'location',
    (state) => state,
  );
  const [failure, setFailure] = useState(initialFailure);
  const [isLocating, locateDevice] = useDeviceLocation((status) =>
    status === 'located' ? returnToOwnPlace() : setFailure(status),
  );
  const isBrowsing = purpose === 'browse';
  const trackedPlace = ownPlace?.source === 'gps' && !isFixStale ? ownPlace : null;

  // A refresh on resume can succeed while the picker is open.
  useEffect(
    () =>
      locationStore.subscribe((state, previousState) => {
        if (state.ownPlace !== previousState.ownPlace) setFailure(undefined);
      }),
    [locationStore],
  );

  function returnToOwnPlace() {
    if (isBrowsing) browsePlace(null);
    navigation.goBack();
  }

  function keepOwnPlace(place: Place) {
    // Choosing the place discards a pending fix, and turns a stale fix into a manual place.
    if (!isBrowsing) chooseOwnPlace(place);
    returnToOwnPlace();
  }

  return (
    <>
      {failure && !isLocating && <LocationFailureBanner failure={failure} onRetry={locateDevice} />}
      <RowGroup>
        {ownPlace && (isBrowsing || !trackedPlace) && (
          <PlaceRow
            place={ownPlace}
            icon={trackedPlace ? 'navigate-outline' : 'home-outline'}
            subtitle={isFixStale ? 'Last known location' : 'My location'}
            isSelected={!isBrowsing || browsedPlace === null}
            onPress={() => keepOwnPlace(ownPlace)}
          />
        )}
        {(!ownPlace || !isBrowsing) && (
          <DeviceLocationRow trackedPlace={trackedPlace} isLocating={isLocating} onPress={locateDevice} />
        )}
        <Row
          icon="globe-outline"
          title="Enter coordinates"
          subtitle="For a spot far from any town"
          onPress={onEnterCoordinates}
        />
      </RowGroup>
    </>
  );
}
