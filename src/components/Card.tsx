import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

interface Props extends ViewProps {
  /** Gives the card a gold border, for the main card of a screen. */
  isAccented?: boolean;
}

export function Card({ isAccented = false, style, ...viewProps }: Props) {
  const palette = usePalette();
  const borderColor = isAccented ? palette.accentCardBorder : palette.cardBorder;
  return (
    <View style={[styles.card, { backgroundColor: palette.cardFill, borderColor }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, borderRadius: RADII.card, borderWidth: 1 },
});
