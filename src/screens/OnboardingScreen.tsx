import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FinalStep } from '@/features/onboarding/FinalStep';
import { OnboardingBackdrop } from '@/features/onboarding/OnboardingBackdrop';
import { OnboardingHeader } from '@/features/onboarding/OnboardingHeader';
import { PermissionStep } from '@/features/onboarding/PermissionStep';
import { WelcomeStep } from '@/features/onboarding/WelcomeStep';
import { usePalette } from '@/hooks/usePalette';
import { useScreenInsets } from '@/hooks/useScreenInsets';

const STEPS = [WelcomeStep, PermissionStep, FinalStep];

export function OnboardingScreen() {
  const palette = usePalette();
  const insets = useScreenInsets();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  return (
    <View style={[styles.screen, { backgroundColor: palette.background, paddingTop: insets.top }]}>
      <OnboardingBackdrop stepIndex={stepIndex} />
      <OnboardingHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => setStepIndex(stepIndex - 1)}
      />
      <Step onContinue={() => setStepIndex(stepIndex + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
