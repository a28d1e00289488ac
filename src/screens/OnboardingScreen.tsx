import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <TabHeader title="Onboarding" />
    </Screen>
  );
}
