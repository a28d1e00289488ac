import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen, useContentPadding } from '@/components/Screen';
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
  const contentPadding = useContentPadding();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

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
    <Screen header={header} isScrollable={false}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        {ownPlace ? (
          <SearchContent query={query} ownPlace={ownPlace} />
        ) : (
          <NoPlaceState message="Choose your place to learn what’s up and when it rises." />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
