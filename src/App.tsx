import * as skia from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSharedDrawing } from '@/drawing/sharedDrawing';
import { SaveFailureBanner } from '@/features/shell/SaveFailureBanner';
import { AppContext, type AppContextValue, useApp, useAppStore } from '@/hooks/useApp';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { createAppModel } from '@/state/appModel';
import { startBackgroundWork } from '@/state/backgroundWork';

async function loadApp(services: Services): Promise<AppContextValue> {
  const fontsLoaded = services.loadFonts().catch((error) => services.logError('Loading fonts', error));
  const [appModel] = await Promise.all([createAppModel(services), fontsLoaded]);
  return { ...appModel, drawing: createSharedDrawing(skia, services.readAssetBytes) };
}

/** Renders nothing until the stored settings are read, so that the first frame already has the right palette. */
export function App({ services }: { services: Services }) {
  const [app, setApp] = useState<AppContextValue | null>(null);

  useEffect(() => {
    void loadApp(services).then(setApp);
  }, [services]);

  if (!app) return null;
  return (
    <AppContext value={app}>
      <AppContent />
    </AppContext>
  );
}

function AppContent() {
  const appModel = useApp();
  const { display } = appModel.services;
  const palette = usePalette();
  const isNightMode = useNightMode();
  const hasUnsavedChanges = useAppStore('saveStatus', (status) => status.hasUnsavedChanges);

  useEffect(() => {
    if (!isNightMode) return;
    display.setSystemBarsHidden(true);
    // expo-navigation-bar ignores a repeated value, so the next Android activity needs this reset too.
    return () => display.setSystemBarsHidden(false);
  }, [display, isNightMode]);
  useEffect(() => display.hideSplashScreen(), [display]);
  useEffect(() => startBackgroundWork(appModel), [appModel]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: palette.background }]}>
      <SafeAreaProvider>
        <RootNavigator />
        {hasUnsavedChanges && <SaveFailureBanner />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
