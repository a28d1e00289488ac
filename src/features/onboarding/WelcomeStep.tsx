import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';

import { OnboardingStep } from './OnboardingStep';

export function WelcomeStep({ onContinue }: { onContinue(): void }) {
  return (
    <OnboardingStep
      overline="Starwend"
      title="Know the night sky"
      button={<Button label="Get started" onPress={onContinue} />}
    >
      <AppText variant="largeBody" tone="secondary" isCentered>
        Hold up your phone to name any star, planet or constellation. No account, no ads, and no signal
        needed.
      </AppText>
    </OnboardingStep>
  );
}
