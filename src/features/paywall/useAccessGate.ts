import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getFeatureAccess, type PaidFeature } from '@/core/entitlements/access';
import { useApp } from '@/hooks/useApp';

/**
 * Returns a function that calls `onGranted` at once if `feature` is granted. Otherwise it opens the Paywall route,
 * which calls `onGranted` once if it closes with access granted, even if the caller has unmounted by then.
 */
export function useAccessGate(): (feature: PaidFeature, onGranted: () => void) => void {
  const { stores } = useApp();
  const navigation = useNavigation();

  return useCallback(
    (feature, onGranted) => {
      const { nowMs } = stores.environment.getState();
      if (getFeatureAccess(stores.entitlement.getState(), feature, nowMs) === 'granted') {
        onGranted();
        return;
      }
      stores.entitlement.setState({ blockedAction: onGranted });
      navigation.navigate('Paywall', { feature });
    },
    [navigation, stores],
  );
}
