import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import type { Observer } from '@/core/astronomy/coordinates';
import type { Place } from '@/core/places/place';
import { useApp } from '@/hooks/useApp';
import { createPlaceFromCoordinates } from '@/state/placeCreation';
import { SPACING } from '@/theme/tokens';

import { describeEstimatedTimeZone } from './EstimatedTimeZoneBanner';
import { usePendingAction } from './usePendingAction';

interface Props {
  /** Called on each press. Returns null if the input is invalid, in which case no request is made. */
  validateInput(): Observer | null;
  onSelect(place: Place): void;
}

/** The button that turns coordinates into a place, with the time-zone lookup's progress and fallback notice. */
export function CoordinateConfirmation({ validateInput, onSelect }: Props) {
  const { data, services } = useApp();
  const [estimatedPlace, setEstimatedPlace] = useState<Place | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isLookingUp, startLookup] = usePendingAction(createPlace, (place) => {
    setHasFailed(place === null);
    if (place?.isTimeZoneEstimated) setEstimatedPlace(place);
    else if (place) onSelect(place);
  });

  function createPlace(observer: Observer): Promise<Place | null> {
    return createPlaceFromCoordinates(observer, data.gazetteer, services.backend).catch((error) => {
      services.logError('Creating a place from coordinates', error);
      return null;
    });
  }

  function handlePress() {
    const observer = validateInput();
    if (!observer) return;
    Keyboard.dismiss();
    startLookup(observer);
  }

  return (
    <View style={styles.container}>
      {hasFailed && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message="Couldn’t load this place. Please try again."
        />
      )}
      <Button
        label={isLookingUp ? 'Finding the time zone…' : 'Use these coordinates'}
        isBusy={isLookingUp}
        onPress={handlePress}
      />
      <AppText variant="caption" tone="muted" isCentered>
        To find the time zone, Starwend sends these coordinates to its server once, rounded to about 1 km.
        They aren’t kept.
      </AppText>
      {estimatedPlace && (
        <Dialog
          {...describeEstimatedTimeZone(estimatedPlace)}
          action={{ label: 'Use this place', onPress: () => onSelect(estimatedPlace) }}
          onClose={() => setEstimatedPlace(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
