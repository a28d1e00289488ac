import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';

/**
 * Closes the paywall once `isGranted`, and runs the action that it blocked after the route is gone, so that the
 * action can navigate. It waits for focus and the foreground, because the action may open a system picker.
 */
export function useBlockedAction(isGranted: boolean): void {
  const { stores } = useApp();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isInForeground = useAppStore('environment', (environment) => environment.isInForeground);
  const shouldContinue = isGranted && isFocused && isInForeground;

  const runOrDiscardAction = useEffectEvent(() => {
    const { blockedAction } = stores.entitlement.getState();
    stores.entitlement.setState({ blockedAction: null });
    if (shouldContinue) blockedAction?.();
  });

  useEffect(() => {
    if (shouldContinue) navigation.goBack();
  }, [navigation, shouldContinue]);

  useEffect(() => () => runOrDiscardAction(), []);
}
