import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function PrivacyScreen() {
  return (
    <Screen>
      <TabHeader title="Privacy" />
    </Screen>
  );
}
