import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/tokens';

import { OnboardingStep } from './OnboardingStep';

export function WelcomeStep({ onContinue }: { onContinue(): void }) {
  return (
    <OnboardingStep
      image={<StarwendMark />}
      overline="Starwend"
      title="Know the night sky"
      button={<Button label="Get started" onPress={onContinue} />}
    >
      <AppText variant="largeBody" tone="secondary" isCentered style={styles.introduction}>
        Hold up your phone to name the stars, planets and constellations above you.
      </AppText>
      <AppText variant="secondary" tone="muted" isCentered>
        No account. No ads. Works offline.
      </AppText>
    </OnboardingStep>
  );
}

function StarwendMark() {
  const palette = usePalette();
  const isNightMode = useNightMode();
  return (
    <Image
      source={require('../../../assets/images/mark.png')}
      tintColor={isNightMode ? palette.accent : undefined}
      style={styles.mark}
      alt=""
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.md },
  mark: { width: 96, height: 96 },
});
