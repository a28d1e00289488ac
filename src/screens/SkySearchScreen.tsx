import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { TextField } from '@/components/TextField';
import { MAX_OBJECT_QUERY_LENGTH } from '@/core/search/objectSearch';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { SearchContent } from '@/features/sky/search/SearchContent';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

export function SkySearchScreen() {
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  const header = (
    <>
      <StackHeader title="Find in the sky" subtitle={ownPlace?.label} />
      <View style={styles.field}>
        <TextField
          isSearch
          label="Search by name"
          placeholder="Star, planet or constellation"
          maxLength={MAX_OBJECT_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {ownPlace ? (
        <SearchContent query={query} ownPlace={ownPlace} />
      ) : (
        <NoPlaceState message="Choose your place to learn what’s up and when it rises." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
