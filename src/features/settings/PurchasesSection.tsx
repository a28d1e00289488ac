import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { OutcomeDialog } from '@/features/paywall/OutcomeDialog';
import { type OutcomeText, STORE_FAILURE_TEXT } from '@/features/paywall/outcomeText';
import { useRestorePurchases } from '@/features/paywall/useRestorePurchases';
import { useApp, useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';

import { OfferCodeRow } from './OfferCodeRow';

export function PurchasesSection() {
  // A former subscriber keeps the row, because a failed payment is corrected on the store's page.
  const hasSubscribed = useAppStore('entitlement', (entitlement) => entitlement.hasSubscribed);
  return (
    <Section title="Purchases">
      <RowGroup>
        {hasSubscribed && <ManageSubscriptionRow />}
        <RestoreRow />
        <OfferCodeRow />
      </RowGroup>
    </Section>
  );
}

function ManageSubscriptionRow() {
  const { stores } = useApp();
  const [failure, setFailure] = useState<OutcomeText | null>(null);

  async function openStorePage() {
    const status = await stores.entitlement.getState().openSubscriptionManagement();
    if (status !== 'opened') setFailure(STORE_FAILURE_TEXT[status]);
  }

  return (
    <>
      <Row icon="card-outline" title="Manage subscription" onPress={openStorePage} />
      <OutcomeDialog outcome={failure} onClose={() => setFailure(null)} />
    </>
  );
}

function RestoreRow() {
  const palette = usePalette();
  const { restorePurchases, isRestoring, outcome, clearOutcome } = useRestorePurchases();
  return (
    <>
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        aria-busy={isRestoring}
        trailing={isRestoring ? <ActivityIndicator color={palette.accent} aria-hidden /> : undefined}
        onPress={restorePurchases}
      />
      <OutcomeDialog outcome={outcome} onClose={clearOutcome} />
    </>
  );
}
