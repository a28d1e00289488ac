import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { isPurchasePending, type PaidFeature } from '@/core/entitlements/access';
import { ConfirmationPanel } from '@/features/paywall/ConfirmationPanel';
import { OfferPanel } from '@/features/paywall/OfferPanel';
import { PaywallFrame } from '@/features/paywall/PaywallFrame';
import { PendingPanel } from '@/features/paywall/PendingPanel';
import { SuccessPanel } from '@/features/paywall/SuccessPanel';
import { useBlockedAction } from '@/features/paywall/useBlockedAction';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useAppStore } from '@/hooks/useApp';

/** The screen closes once `feature` is granted. Without one, it stays open to show the result. */
type Props = StaticScreenProps<{ feature: PaidFeature } | undefined>;

export function PaywallScreen({ route }: Props) {
  const feature = route.params?.feature;
  const access = useFeatureAccess(feature);
  const [initialAccess] = useState(access);
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const isPending = useAppStore('entitlement', (entitlement) => isPurchasePending(entitlement, nowMs));
  useBlockedAction(feature !== undefined && access === 'granted');

  return (
    <PaywallFrame>
      {access === 'locked' && isPending && <PendingPanel />}
      {access === 'locked' && !isPending && (
        <OfferPanel reason={initialAccess === 'locked' ? (feature ?? 'general') : 'lapsed'} />
      )}
      {access === 'needsConfirmation' && <ConfirmationPanel />}
      {access === 'granted' && <SuccessPanel />}
    </PaywallFrame>
  );
}
