import { useReducer, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import type { PaidFeature } from '@/core/entitlements/access';
import { useApp } from '@/hooks/useApp';

import { BenefitList } from './BenefitList';
import { PURCHASE_OUTCOME_TEXT } from './outcomeText';
import { PaywallLinks } from './PaywallLinks';
import { PaywallPanel } from './PaywallPanel';
import { PlanPicker } from './PlanPicker';

/** `lapsed` follows a "Connect to confirm" whose check found no purchase. */
type OfferReason = PaidFeature | 'general' | 'lapsed';

const HEADLINES: Record<OfferReason, { title: string; message?: string }> = {
  general: { title: 'Never miss a night' },
  newChart: { title: 'Chart every photo' },
  fullCalendar: { title: 'See the month ahead' },
  planetAim: { title: 'Find every planet' },
  lapsed: {
    title: 'Premium has ended',
    message: 'The store shows no active purchase for this account. Your charts are still yours.',
  },
};

/** An unsuccessful purchase's notice replaces the benefits, so that the button stays in view on a small phone. */
export function OfferPanel({ reason }: { reason: OfferReason }) {
  const { services, stores, recordUsage } = useApp();
  const [outcome, setOutcome] = useState<keyof typeof PURCHASE_OUTCOME_TEXT | null>(null);
  const [reloadCount, reloadPlans] = useReducer((count: number) => count + 1, 0);

  async function purchaseProduct(productId: string) {
    setOutcome(null);
    const status = await stores.entitlement.getState().purchaseProduct(productId);
    if (status === 'purchased') {
      services.haptics.playHaptic('success');
      recordUsage('paywall.purchase');
    } else if (status !== 'busy' && status !== 'pending') {
      setOutcome(status);
    }
  }

  return (
    <PaywallPanel {...HEADLINES[reason]}>
      {outcome ? (
        <Banner
          {...PURCHASE_OUTCOME_TEXT[outcome]}
          tone={outcome === 'cancelled' ? 'information' : 'warning'}
        />
      ) : (
        <BenefitList />
      )}
      <View>
        <PlanPicker key={reloadCount} onPurchase={purchaseProduct} onReload={reloadPlans} />
        <PaywallLinks />
      </View>
    </PaywallPanel>
  );
}
