import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';

import { createPhoneWidgets } from './phone/phoneWidgets';

async function loadApp() {
  if (Platform.OS === 'web') {
    const { loadBrowserApp } = await import('./browser/loadBrowserApp');
    return loadBrowserApp();
  } else {
    const widgets = createPhoneWidgets();
    const { loadPhoneApp } = await import('./phone/loadPhoneApp');
    return loadPhoneApp(widgets);
  }
}

const pendingApp = loadApp();

registerRootComponent(function Root() {
  return use(pendingApp);
});
