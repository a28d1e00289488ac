import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes, unless the component is on a hidden screen.
 * `aria-live` would do so only on Android.
 */
export function useAnnouncement(message: string | undefined): void {
  const screenNavigation = use(NavigationContext);
  const isOnHiddenScreen = useEffectEvent(() => screenNavigation?.isFocused() === false);

  useEffect(() => {
    if (message && !isOnHiddenScreen()) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
