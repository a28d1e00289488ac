import { addEventListener, getInitialURL, openSettings, openURL } from 'expo-linking';

import type { Links } from '@/services/links';

export const deviceLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
  getLaunchUrl: getInitialURL,
  subscribeToUrls(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
