import { createStaticNavigation, DarkTheme, type Theme } from '@react-navigation/native';

import { usePalette } from '@/hooks/usePalette';

import { RootStack } from './routes';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator() {
  const palette = usePalette();
  const theme: Theme = {
    ...DarkTheme,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.cardBorder,
      notification: palette.accent,
    },
  };
  return <Navigation theme={theme} />;
}
