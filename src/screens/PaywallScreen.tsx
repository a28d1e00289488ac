import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import type { PaidFeature } from '@/core/entitlements/access';
import { useBlockedAction } from '@/features/paywall/useBlockedAction';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';

type Props = StaticScreenProps<{ feature: PaidFeature } | undefined>;

export function PaywallScreen({ route }: Props) {
  const feature = route.params?.feature;
  const access = useFeatureAccess(feature);
  useBlockedAction(feature !== undefined && access === 'granted');
  return (
    <Screen>
      <TabHeader title="Paywall" />
    </Screen>
  );
}
