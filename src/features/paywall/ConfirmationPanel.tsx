import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CONNECT_TO_CONFIRM_TEXT } from '@/core/entitlements/statusText';
import { useAppStore } from '@/hooks/useApp';

import { STORE_FAILURE_TEXT } from './outcomeText';
import { PaywallPanel } from './PaywallPanel';

/** Asks for a store check after the offline cache has expired. It starts one when it appears, and offers no plan. */
export function ConfirmationPanel() {
  const navigation = useNavigation();
  const checkStatus = useAppStore('entitlement', (entitlement) => entitlement.checkStatus);
  const checkEntitlement = useAppStore('entitlement', (entitlement) => entitlement.checkEntitlement);
  const isChecking = checkStatus === 'checking';

  useEffect(() => {
    void checkEntitlement();
  }, [checkEntitlement]);

  return (
    <PaywallPanel title={CONNECT_TO_CONFIRM_TEXT.title} message={CONNECT_TO_CONFIRM_TEXT.detail}>
      {!isChecking && checkStatus !== 'idle' && (
        <Banner {...STORE_FAILURE_TEXT[checkStatus]} icon="cloud-offline-outline" tone="warning" />
      )}
      <View>
        <Button
          label={isChecking ? 'Checking with the store…' : 'Check again'}
          isBusy={isChecking}
          onPress={checkEntitlement}
        />
        <Button label="Not now" variant="plain" onPress={navigation.goBack} />
      </View>
    </PaywallPanel>
  );
}
