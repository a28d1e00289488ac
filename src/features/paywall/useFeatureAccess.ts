import {
  type Access,
  getFeatureAccess,
  getPremiumAccess,
  type PaidFeature,
} from '@/core/entitlements/access';
import { useAppStore } from '@/hooks/useApp';

/** Returns the current access to `feature` or, without one, to Premium as a whole. */
export function useFeatureAccess(feature?: PaidFeature): Access {
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  return useAppStore('entitlement', (entitlement) =>
    feature ? getFeatureAccess(entitlement, feature, nowMs) : getPremiumAccess(entitlement, nowMs),
  );
}
