import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PENDING_PURCHASE_TEXT } from '@/core/entitlements/statusText';
import { useAppStore } from '@/hooks/useApp';

import { BenefitList } from './BenefitList';
import { PaywallPanel } from './PaywallPanel';

/** Replaces the plans while a purchase is pending. The user can return to them, since no store reports a decline. */
export function PendingPanel() {
  const navigation = useNavigation();
  const clearPendingPurchase = useAppStore('entitlement', (entitlement) => entitlement.clearPendingPurchase);
  return (
    <PaywallPanel title={PENDING_PURCHASE_TEXT.title} message={PENDING_PURCHASE_TEXT.detail}>
      <BenefitList />
      <View>
        <Button label="Keep stargazing" variant="secondary" onPress={navigation.goBack} />
        <Button
          label="Declined? Choose a plan again"
          variant="plain"
          size="medium"
          onPress={clearPendingPurchase}
        />
      </View>
    </PaywallPanel>
  );
}
