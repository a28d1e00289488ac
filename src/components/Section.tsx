import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

/** Content under a gold overline. */
export function Section({ title, footnote, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="accent" style={styles.text}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" tone="muted" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  text: { paddingHorizontal: 2 },
});
