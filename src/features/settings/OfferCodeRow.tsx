import { useState } from 'react';

import { Row } from '@/components/Row';
import { OutcomeDialog } from '@/features/paywall/OutcomeDialog';
import { type OutcomeText, STORE_FAILURE_TEXT } from '@/features/paywall/outcomeText';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import type { RedeemResult } from '@/services/billing';

import { OfferCodeDialog } from './OfferCodeDialog';

const FAILURE_TEXT = {
  ...STORE_FAILURE_TEXT,
  invalidCode: { title: 'That doesn’t look like a code', message: 'Enter its letters and numbers only.' },
} satisfies Record<string, OutcomeText>;

/** Opens the store's redemption page. The store never reports a refused code, so the row shows the resulting access. */
export function OfferCodeRow() {
  const { services, stores } = useApp();
  const isPremium = useFeatureAccess() === 'granted';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  const [redeemStatus, setRedeemStatus] = useState<RedeemResult['status'] | null>(null);
  const [hadPremium, setHadPremium] = useState(isPremium);
  const failure = redeemStatus === null || redeemStatus === 'opened' ? null : FAILURE_TEXT[redeemStatus];
  const accessText =
    isPremium && !hadPremium
      ? 'All set. Premium is unlocked.'
      : 'Your offer applies as soon as the store accepts your code.';
  const subtitle = redeemStatus === 'opened' ? accessText : undefined;
  useAnnouncement(subtitle);

  async function redeemCode() {
    setHadPremium(isPremium);
    const status = await stores.entitlement.getState().redeemOfferCode(typedCode);
    setRedeemStatus(status);
    if (status === 'opened') setIsDialogOpen(false);
  }

  function startRedemption() {
    if (services.billing.getOfferCodeEntry() === 'typedCode') setIsDialogOpen(true);
    else void redeemCode();
  }

  function editCode(text: string) {
    setTypedCode(text);
    setRedeemStatus(null);
  }

  function closeDialog() {
    setIsDialogOpen(false);
    setRedeemStatus(null);
  }

  return (
    <>
      <Row icon="ticket-outline" title="Redeem offer code" subtitle={subtitle} onPress={startRedemption} />
      {isDialogOpen ? (
        <OfferCodeDialog
          initialCode={typedCode}
          errorMessage={failure ? `${failure.title}. ${failure.message}` : undefined}
          onChangeCode={editCode}
          onSubmit={redeemCode}
          onClose={closeDialog}
        />
      ) : (
        <OutcomeDialog outcome={failure} onClose={closeDialog} />
      )}
    </>
  );
}
