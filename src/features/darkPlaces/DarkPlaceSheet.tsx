import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Sheet } from '@/components/Sheet';
import { SkyDarkness } from '@/components/SkyDarkness';
import type { NearbyDarkPlace } from '@/core/places/darkPlaces';
import { buildMapsUrl } from '@/core/places/mapsUrl';
import { describeDarkPlace, formatCoordinates, formatDistanceAndDirection } from '@/core/places/placeText';
import { useApp } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { useDistanceUnit } from './useDistanceUnit';

const MAPS_PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

export function DarkPlaceSheet({ darkPlace, onClose }: { darkPlace: NearbyDarkPlace; onClose(): void }) {
  const { services, stores, recordUsage } = useApp();
  const navigation = useNavigation();
  const [hasMapsError, setHasMapsError] = useState(false);
  const { kindLabel, accessNote } = describeDarkPlace(darkPlace);
  const distanceText = formatDistanceAndDirection(darkPlace, useDistanceUnit());

  function showCalendar() {
    stores.location.getState().browsePlace(darkPlace);
    recordUsage('calendar.changePlace');
    navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
  }

  function openInMaps() {
    recordUsage('darkPlaces.openInMaps');
    setHasMapsError(false);
    services.links.openUrl(buildMapsUrl(darkPlace, MAPS_PLATFORM)).catch((error) => {
      services.logError('Opening the maps app', error);
      setHasMapsError(true);
    });
  }

  return (
    <Sheet title={darkPlace.label} overline={kindLabel} onClose={onClose}>
      <AppText tone="secondary">
        {darkPlace.region} · {distanceText}
      </AppText>
      <Divider />
      <SkyDarkness bortle={darkPlace.bortle} />
      <Divider />
      <AppText variant="secondary" tone="secondary">
        {accessNote}
      </AppText>
      {hasMapsError && (
        <Banner
          icon="map-outline"
          tone="warning"
          title="Couldn’t open a maps app"
          message={`Look up ${formatCoordinates(darkPlace)} on any map.`}
        />
      )}
      <View style={styles.actions}>
        <Button label="Show Calendar here" icon="calendar-outline" onPress={showCalendar} />
        <Button label="Open in Maps" icon="map-outline" variant="secondary" onPress={openInMaps} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
