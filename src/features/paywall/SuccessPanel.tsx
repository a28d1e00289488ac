import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';

import { BenefitList } from './BenefitList';
import { PaywallPanel } from './PaywallPanel';
import { usePremiumStatus } from './usePremiumStatus';

export function SuccessPanel() {
  const navigation = useNavigation();
  const { title, detail } = usePremiumStatus();
  return (
    <PaywallPanel title={title} message={detail}>
      <BenefitList isUnlocked />
      <Button label="Done" onPress={navigation.goBack} />
    </PaywallPanel>
  );
}
