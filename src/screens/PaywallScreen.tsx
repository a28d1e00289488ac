import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function PaywallScreen() {
  return (
    <Screen>
      <TabHeader title="Paywall" />
    </Screen>
  );
}
