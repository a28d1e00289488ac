import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Screen, useContentPadding } from './Screen';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  header: ReactNode;
  children: ReactNode;
}

/** A screen with a fixed search field. Its content scrolls back to the top whenever the text changes. */
export function SearchableScreen({ header, children, ...fieldProps }: Props) {
  const contentPadding = useContentPadding();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [fieldProps.value]);

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.field}>
        <TextField isSearch {...fieldProps} />
      </View>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.lg },
});
