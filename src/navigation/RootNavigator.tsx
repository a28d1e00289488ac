import {
  createStaticNavigation,
  DarkTheme,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { UsageFeature } from '@/core/backend/usageFeatures';
import { ErrorBoundary } from '@/features/shell/ErrorBoundary';
import { useApp, useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import type { Palette } from '@/theme/palette';

import { startDeepLinks } from './deepLinks';
import { RootStack, type RootStackParamList } from './routes';

const Navigation = createStaticNavigation(RootStack);

const ROUTE_USAGE_FEATURES: Partial<Record<string, UsageFeature>> = {
  Sky: 'sky.open',
  Calendar: 'calendar.open',
  Charts: 'charts.open',
  Settings: 'settings.open',
  DarkPlaces: 'darkPlaces.open',
  EventDetail: 'calendar.openEvent',
  Paywall: 'paywall.open',
  Reminders: 'reminders.open',
};

function createNavigationTheme(palette: Palette): Theme {
  return {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: palette.background, card: palette.surface },
  };
}

export function RootNavigator() {
  const app = useApp();
  const { services, recordUsage } = app;
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const hasCompletedOnboarding = useAppStore('settings', (settings) => settings.hasCompletedOnboarding);
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [routeName, setRouteName] = useState<string>();
  const canOpenLinks = routeName !== undefined && hasCompletedOnboarding;
  const usageFeature = routeName && ROUTE_USAGE_FEATURES[routeName];

  useEffect(() => {
    if (canOpenLinks) return startDeepLinks(navigation, app);
  }, [canOpenLinks, navigation, app]);

  useEffect(() => {
    if (usageFeature) recordUsage(usageFeature);
  }, [usageFeature, recordUsage]);

  const updateRouteName = () => setRouteName(navigation.getCurrentRoute()?.name);
  return (
    <ErrorBoundary logError={services.logError}>
      <Navigation ref={navigation} theme={theme} onReady={updateRouteName} onStateChange={updateRouteName} />
    </ErrorBoundary>
  );
}
