import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAppStore } from '@/hooks/useApp';

import { OutcomeDialog } from './OutcomeDialog';
import { useRestorePurchases } from './useRestorePurchases';

export function PaywallLinks() {
  const navigation = useNavigation();
  const isStoreBusy = useAppStore('entitlement', ({ activeOperation }) => activeOperation !== null);
  const { restorePurchases, isRestoring, outcome, clearOutcome } = useRestorePurchases();
  return (
    <View style={styles.links}>
      <Button
        label="Restore"
        variant="plain"
        size="medium"
        isBusy={isRestoring}
        disabled={isStoreBusy}
        onPress={restorePurchases}
      />
      <Button label="Terms" variant="plain" size="medium" onPress={() => navigation.navigate('Terms')} />
      <Button label="Privacy" variant="plain" size="medium" onPress={() => navigation.navigate('Privacy')} />
      <OutcomeDialog outcome={outcome} onClose={clearOutcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
