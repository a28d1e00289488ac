import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface Figure {
  readonly label: string;
  readonly value: string;
  readonly caption: string | null;
}

/** Labelled values side by side. They wrap at large text sizes. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, caption }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="value">{value}</AppText>
          {caption !== null && (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, gap: 2 },
});
