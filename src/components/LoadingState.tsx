import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }) {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={message} aria-busy style={styles.container}>
      <ActivityIndicator color={palette.accent} aria-hidden />
      <AppText tone="muted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
