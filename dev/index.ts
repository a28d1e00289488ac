import { registerRootComponent } from 'expo';
import { use } from 'react';
import { Platform } from 'react-native';

const pendingApp =
  Platform.OS === 'web'
    ? import('./browser/loadBrowserApp').then(({ loadBrowserApp }) => loadBrowserApp())
    : import('./phone/loadPhoneApp').then(({ loadPhoneApp }) => loadPhoneApp());

registerRootComponent(function Root() {
  return use(pendingApp);
});
