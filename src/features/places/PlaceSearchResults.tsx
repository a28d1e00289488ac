import { type ReactNode, useCallback } from 'react';

import { BundledDataError } from '@/components/BundledDataError';
import { LoadingState } from '@/components/LoadingState';
import { resemblesCoordinates } from '@/core/places/coordinateParser';
import type { Gazetteer } from '@/data/gazetteer';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';

import { CoordinateMatch } from './CoordinateMatch';
import { NoExactMatch } from './NoExactMatch';
import { PlaceList, type PlaceListProps } from './PlaceList';

interface Props extends Omit<PlaceListProps, 'places'> {
  searchText: string;
  onEnterCoordinates(): void;
  /** Shown while `searchText` is empty. */
  children: ReactNode;
}

async function runSearch(gazetteer: Gazetteer, searchText: string) {
  const matches = await gazetteer.searchPlaces(searchText);
  const isExact = matches.length > 0;
  return { searchText, isExact, places: isExact ? matches : await gazetteer.suggestPlaces(searchText) };
}

export function PlaceSearchResults({ searchText, onEnterCoordinates, children, ...listProps }: Props) {
  const { gazetteer } = useApp().data;
  // The search for the initial empty text loads the tables before the first keystroke.
  const search = useAsyncValue(useCallback(() => runSearch(gazetteer, searchText), [gazetteer, searchText]));

  if (searchText === '') return children;
  if (resemblesCoordinates(searchText)) {
    return <CoordinateMatch text={searchText} onSelect={listProps.onSelect} />;
  }
  if (search.status === 'loading') return <LoadingState message="Loading places…" />;
  if (search.status === 'failed') {
    return <BundledDataError title="Couldn’t load places" onRetry={search.retry} />;
  }
  if (search.value.searchText === '') return children;

  const { isExact, places } = search.value;
  if (isExact) return <PlaceList places={places} {...listProps} />;
  return <NoExactMatch places={places} onEnterCoordinates={onEnterCoordinates} {...listProps} />;
}
