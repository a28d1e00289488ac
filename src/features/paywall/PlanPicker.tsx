import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/LoadingState';
import { describeOffering } from '@/core/entitlements/paywallText';
import type { Offering } from '@/core/entitlements/products';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { BillingFailure } from '@/services/billing';
import { SPACING } from '@/theme/tokens';

import { STORE_FAILURE_TEXT } from './outcomeText';
import { PlanOption } from './PlanOption';

/** The height of two plans with their button and terms, so that the headline stays still while they load. */
const PLACEHOLDER_HEIGHT = 230;

interface Props {
  onPurchase(productId: string): void;
  /** Must remount this component, which loads the offerings once. */
  onReload(): void;
}

export function PlanPicker({ onPurchase, onReload }: Props) {
  const { billing } = useApp().services;
  const result = useAsyncValue(useCallback(() => billing.getOfferings(), [billing])).value;

  if (result?.status === 'loaded') return <PlanForm offerings={result.offerings} onPurchase={onPurchase} />;
  return (
    <Card style={styles.placeholder}>
      {result ? (
        <LoadFailure status={result.status} onReload={onReload} />
      ) : (
        <LoadingState message="Loading plans…" />
      )}
    </Card>
  );
}

function PlanForm({ offerings, onPurchase }: Pick<Props, 'onPurchase'> & { offerings: readonly Offering[] }) {
  const activeOperation = useAppStore('entitlement', (entitlement) => entitlement.activeOperation);
  const [selectedOffering, setSelectedOffering] = useState(offerings[0]);
  const { buttonLabel, renewalTerms } = describeOffering(selectedOffering);
  const isPurchasing = activeOperation === 'purchase';
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label="Plan" style={styles.stack}>
        {offerings.map((offering) => (
          <PlanOption
            key={offering.productId}
            offering={offering}
            isSelected={offering === selectedOffering}
            disabled={activeOperation !== null}
            onSelect={() => setSelectedOffering(offering)}
          />
        ))}
      </View>
      <Button
        label={isPurchasing ? 'Waiting for the store…' : buttonLabel}
        isBusy={isPurchasing}
        disabled={activeOperation !== null}
        onPress={() => onPurchase(selectedOffering.productId)}
        style={styles.button}
      />
      <AppText variant="caption" tone="muted" isCentered>
        {renewalTerms}
      </AppText>
    </View>
  );
}

function LoadFailure({ status, onReload }: Pick<Props, 'onReload'> & BillingFailure) {
  const { network } = useApp().services;
  const { title, message } = STORE_FAILURE_TEXT[status];
  useAnnouncement(title);

  useEffect(
    () =>
      network.subscribeToConnectionType((connectionType) => {
        if (connectionType !== 'none') onReload();
      }),
    [network, onReload],
  );

  return (
    <>
      <View accessible role="alert" style={styles.failure}>
        <Icon name={status === 'offline' ? 'cloud-offline-outline' : 'storefront-outline'} size={28} />
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="secondary" isCentered>
          {message}
        </AppText>
      </View>
      <Button label="Try again" onPress={onReload} />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: PLACEHOLDER_HEIGHT, gap: SPACING.md },
  stack: { gap: SPACING.sm },
  button: { marginTop: 6 },
  failure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
