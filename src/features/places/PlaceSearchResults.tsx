import { type ReactNode, useCallback } from 'react';

import { BundledDataError } from '@/components/BundledDataError';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { hasCoordinatePairForm } from '@/core/places/coordinateParser';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';

import { CoordinateMatch } from './CoordinateMatch';
import { PlaceList, type PlaceListProps } from './PlaceList';

interface Props extends Omit<PlaceListProps, 'places'> {
  searchText: string;
  onEnterCoordinates(): void;
  /** Shown while `searchText` is empty. */
  children: ReactNode;
}

export function PlaceSearchResults({ searchText, onEnterCoordinates, children, ...listProps }: Props) {
  const { gazetteer } = useApp().data;
  // The search for the initial empty text loads the tables before the first keystroke.
  const search = useAsyncValue(
    useCallback(
      async () => ({ searchText, places: await gazetteer.searchPlaces(searchText) }),
      [gazetteer, searchText],
    ),
  );

  if (searchText === '') return children;
  if (hasCoordinatePairForm(searchText)) {
    return <CoordinateMatch key={searchText} text={searchText} onSelect={listProps.onSelect} />;
  }
  if (search.status === 'loading') return <LoadingState message="Loading places…" />;
  if (search.status === 'failed') {
    return <BundledDataError title="Couldn’t load places" onRetry={search.retry} />;
  }
  if (search.value.searchText === '') return children;
  if (search.value.places.length > 0) return <PlaceList places={search.value.places} {...listProps} />;
  return (
    <EmptyState
      icon="search-outline"
      title="No places found"
      message="Check the spelling, or try the nearest larger town. Its sky is almost the same."
      action={{ label: 'Enter coordinates', onPress: onEnterCoordinates }}
    />
  );
}
