import { useState } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';

import { type OutcomeText, RESTORE_OUTCOME_TEXT } from './outcomeText';

/** Returns the restore action, its progress, and the outcome to show until `clearOutcome` is called. */
export function useRestorePurchases() {
  const { stores, recordUsage } = useApp();
  const isRestoring = useAppStore('entitlement', ({ activeOperation }) => activeOperation === 'restore');
  const [outcome, setOutcome] = useState<OutcomeText | null>(null);

  async function restorePurchases() {
    const status = await stores.entitlement.getState().restorePurchases();
    if (status === 'busy' || status === 'cancelled') return;
    if (status === 'restored') recordUsage('paywall.restore');
    setOutcome(RESTORE_OUTCOME_TEXT[status]);
  }

  return { restorePurchases, isRestoring, outcome, clearOutcome: () => setOutcome(null) };
}
