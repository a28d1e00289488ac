import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Glass } from '@/components/Glass';
import { RoundButton } from '@/components/RoundButton';
import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

interface Props {
  stepIndex: number;
  stepCount: number;
  onBack(): void;
}

/** The progress dots and, after the first step, the back button. */
export function OnboardingHeader({ stepIndex, stepCount, onBack }: Props) {
  const palette = usePalette();
  const isScreenFocused = useIsFocused();
  const canGoBack = stepIndex > 0;
  useBackButton(onBack, canGoBack && isScreenFocused);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {canGoBack && <RoundButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <Glass
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: palette.accent },
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
      </Glass>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  dots: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  dot: { width: 7, height: 7, borderRadius: RADII.pill, opacity: 0.4 },
  currentDot: { width: 22, opacity: 1 },
});
