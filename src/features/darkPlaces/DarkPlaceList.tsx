import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BundledDataError } from '@/components/BundledDataError';
import { LoadingState } from '@/components/LoadingState';
import { useContentPadding } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DARKEST_MAX_BORTLE, type NearbyDarkPlace } from '@/core/places/darkPlaces';
import type { Place } from '@/core/places/place';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { SPACING } from '@/theme/tokens';

import { DarkPlaceRow } from './DarkPlaceRow';
import { DarkPlaceSheet } from './DarkPlaceSheet';

const MAX_BORTLE_SEGMENTS = [
  { value: Infinity, label: 'All places' },
  { value: DARKEST_MAX_BORTLE, label: 'Darkest only' },
];

/** The dark places nearest to `origin`, nearest first. */
export function DarkPlaceList({ origin }: { origin: Place }) {
  const { gazetteer } = useApp().data;
  const contentPadding = useContentPadding();
  const [maxBortle, setMaxBortle] = useState(Infinity);
  const [selectedPlace, setSelectedPlace] = useState<NearbyDarkPlace | null>(null);
  const darkPlaces = useAsyncValue(
    useCallback(() => gazetteer.findNearestDarkPlaces(origin, { maxBortle }), [gazetteer, origin, maxBortle]),
  );

  if (darkPlaces.status === 'loading') return <LoadingState message="Finding dark places…" />;
  if (darkPlaces.status === 'failed') {
    return <BundledDataError title="Couldn’t load the dark places" onRetry={darkPlaces.retry} />;
  }
  return (
    <>
      <FlashList
        data={darkPlaces.value}
        keyExtractor={(darkPlace) => darkPlace.id}
        renderItem={({ item }) => <DarkPlaceRow darkPlace={item} onPress={() => setSelectedPlace(item)} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SegmentedControl
              label="Filter"
              segments={MAX_BORTLE_SEGMENTS}
              selectedValue={maxBortle}
              onChange={setMaxBortle}
            />
            <AppText variant="secondary" tone="muted" isCentered>
              Your sky is Bortle {origin.bortle}. Lower means more stars.
            </AppText>
          </View>
        }
        ListFooterComponent={
          <AppText variant="caption" tone="muted" isCentered style={styles.footer}>
            Distances are in a straight line, and darkness is an estimate.
          </AppText>
        }
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
      {selectedPlace && <DarkPlaceSheet darkPlace={selectedPlace} onClose={() => setSelectedPlace(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});
