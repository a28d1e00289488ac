import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import type { LocationFailure } from '@/services/location';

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
  const palette = usePalette();
  const { ownPlace, browsedPlace, browsePlace } = useAppStore('location', (location) => location);
  const [failure, setFailure] = useState(initialFailure);
  const [isLocating, locateDevice] = useDeviceLocation((status) =>
    status === 'located' ? selectOwnPlace() : setFailure(status),
  );
  const isOwnPlaceSelected = purpose === 'own' || browsedPlace === null;
  const deviceFix = ownPlace?.source === 'gps' ? ownPlace : null;

  function selectOwnPlace() {
    if (purpose === 'browse') browsePlace(null);
    navigation.goBack();
  }

  // While browsing, an existing own place is only returned to, never replaced.
  const hasOwnPlaceRow = ownPlace !== null && (purpose === 'browse' || !deviceFix);
  const hasDeviceRow = ownPlace === null || purpose === 'own';
  const deviceSubtitle = deviceFix
    ? `${deviceFix.label} · follows you as you travel`
    : 'Follows you as you travel';
  const deviceCheckmark = deviceFix && <Icon name="checkmark" />;

  return (
    <>
      {failure && !isLocating && <LocationFailureBanner failure={failure} onRetry={locateDevice} />}
      <RowGroup>
        {hasOwnPlaceRow && (
          <PlaceRow
            place={ownPlace}
            icon="home-outline"
            subtitle="My location"
            isSelected={isOwnPlaceSelected}
            onPress={selectOwnPlace}
          />
        )}
        {hasDeviceRow && (
          <Row
            icon="navigate-outline"
            title="Use my location"
            subtitle={isLocating ? 'Finding your location…' : deviceSubtitle}
            trailing={isLocating ? <ActivityIndicator color={palette.accent} /> : deviceCheckmark}
            aria-busy={isLocating}
            aria-selected={deviceFix !== null}
            onPress={locateDevice}
          />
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
