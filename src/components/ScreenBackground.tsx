import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export function ScreenBackground({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <LinearGradient colors={[palette.background, palette.surface]} style={styles.screen}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
