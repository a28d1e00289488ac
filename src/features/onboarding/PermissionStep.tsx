import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useDeviceLocation } from '@/features/places/useDeviceLocation';
import type { LocationFailure } from '@/services/location';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { OnboardingStep } from './OnboardingStep';

/** Explains location and motion. As Apple's guidelines ask, its one button leads to the system prompt. */
export function PermissionStep({ onContinue }: { onContinue(): void }) {
  const navigation = useNavigation();
  const [isLocating, locateDevice] = useDeviceLocation((status) =>
    status === 'located' ? onContinue() : continueWithPicker(status),
  );

  function continueWithPicker(locationFailure?: LocationFailure) {
    onContinue();
    navigation.navigate('PlacePicker', { purpose: 'own', locationFailure });
  }

  return (
    <OnboardingStep
      overline="Point and learn"
      title="The sky above you"
      button={
        <Button
          label={isLocating ? 'Finding your location…' : 'Continue'}
          isBusy={isLocating}
          onPress={locateDevice}
        />
      }
    >
      <RowGroup>
        <Row
          accessible
          icon="location-outline"
          title="Location"
          subtitle="Sets which stars are up where you are. It stays on your phone."
        />
        <Row
          accessible
          icon="compass-outline"
          title="Motion"
          subtitle="Turns the map as you move your phone. No camera needed."
        />
      </RowGroup>
      {isLocating ? (
        <Button
          label="Choose a place instead"
          variant="plain"
          size="medium"
          onPress={() => continueWithPicker()}
        />
      ) : (
        <AppText variant="secondary" tone="muted" isCentered style={styles.note}>
          Next, your phone asks about location. If you’d rather not share it, you can choose a place.
        </AppText>
      )}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  /** As tall as the button that replaces it, so that the content does not shift. */
  note: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.xs },
});
