import { useDeferredValue, useState } from 'react';

import { SearchableScreen } from '@/components/SearchableScreen';
import { StackHeader } from '@/components/StackHeader';
import { MAX_OBJECT_QUERY_LENGTH } from '@/core/search/objectSearch';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { SearchContent } from '@/features/sky/search/SearchContent';
import { useAppStore } from '@/hooks/useApp';

export function SkySearchScreen() {
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <SearchableScreen
      header={<StackHeader title="Find in the sky" subtitle={ownPlace?.label} />}
      label="Search by name"
      placeholder="Try “North Star”"
      maxLength={MAX_OBJECT_QUERY_LENGTH}
      value={text}
      onChangeText={setText}
    >
      {ownPlace ? (
        <SearchContent query={query} ownPlace={ownPlace} />
      ) : (
        <NoPlaceState message="Choose your place to learn what’s up and when it rises." />
      )}
    </SearchableScreen>
  );
}
