import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';
import { SPACING } from '@/theme/tokens';

interface Props {
  /** Completes the accessible names, as in "Previous month". */
  unit: 'day' | 'month' | 'year' | 'decade';
  onStep(direction: -1 | 1): void;
  children: ReactNode;
}

/** A row with a back and a forward button around `children`. */
export function Stepper({ unit, onStep, children }: Props) {
  const isLargeStep = unit === 'decade';
  return (
    <View style={styles.row}>
      <RoundButton
        icon={isLargeStep ? 'play-back-outline' : 'chevron-back'}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <RoundButton
        icon={isLargeStep ? 'play-forward-outline' : 'chevron-forward'}
        label={`Next ${unit}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1 },
});
