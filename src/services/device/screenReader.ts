import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/services/screenReader';

export const deviceScreenReader: ScreenReader = {
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
