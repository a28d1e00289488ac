import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/lifecycle';

export const deviceLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    let wasInForeground = AppState.currentState !== 'background';
    // iOS reports `inactive` under a system prompt, while the app is still on screen.
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = state !== 'background';
      if (isInForeground === wasInForeground) return;
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
