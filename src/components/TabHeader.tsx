import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Props {
  title: string;
  /** The line above the title. Defaults to the wordmark. */
  overline?: string;
  trailing?: ReactNode;
}

/** The large title at the top of a tab's content. */
export function TabHeader({ title, overline, trailing }: Props) {
  return (
    <View>
      <AppText variant={overline ? 'overline' : 'wordmark'} tone="accent">
        {overline ?? 'Starwend'}
      </AppText>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
