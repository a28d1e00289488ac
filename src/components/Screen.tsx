import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { SPACING } from '@/theme/tokens';

import { ScreenBackground } from './ScreenBackground';

interface Props {
  /** Stays above the content while it scrolls. */
  header?: ReactNode;
  /** False for content that scrolls itself, such as a FlashList; `useContentPadding` gives it the same padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Returns the padding that keeps scrolling content clear of the screen edges and the tab bar. */
export function useContentPadding() {
  const insets = useScreenInsets();
  return {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
  };
}

/** The frame of a screen: background, safe areas, keyboard avoidance and scrolling. */
export function Screen({ header, isScrollable = true, children }: Props) {
  const insets = useScreenInsets();
  const contentPadding = useContentPadding();
  return (
    <ScreenBackground>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top + SPACING.xs }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={[styles.content, contentPadding]}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg },
});
