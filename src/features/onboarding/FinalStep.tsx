import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { OnboardingStep } from './OnboardingStep';

/** Confirms the own place and asks, this once, about usage statistics. */
export function FinalStep() {
  const navigation = useNavigation();
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const analyticsOn = useAppStore('settings', (settings) => settings.analyticsOn);
  const updateSettings = useAppStore('settings', (settings) => settings.updateSettings);

  return (
    <OnboardingStep
      overline="One last thing"
      title={ownPlace ? 'Your sky is ready' : 'Almost there'}
      button={
        <Button
          label={ownPlace ? 'Start stargazing' : 'Continue without a place'}
          onPress={() => updateSettings({ hasCompletedOnboarding: true })}
        />
      }
    >
      <RowGroup>
        <Row
          icon={ownPlace?.source === 'gps' ? 'navigate-outline' : 'location-outline'}
          title={ownPlace?.label ?? 'Choose a place'}
          subtitle={ownPlace?.region ?? 'The sky map needs one'}
          accessibilityHint="Changes your location"
          onPress={() => navigation.navigate('PlacePicker', { purpose: 'own' })}
        />
        <SwitchRow
          icon="stats-chart-outline"
          title="Send usage statistics"
          subtitle="Optional"
          isOn={analyticsOn}
          onChange={(isOn) => updateSettings({ analyticsOn: isOn })}
        />
      </RowGroup>
      <AppText variant="secondary" tone="muted" isCentered>
        Statistics list the features you use, device details and a scrambled ID, never your location.
      </AppText>
      <Button
        label="Privacy policy"
        variant="plain"
        size="medium"
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacyLink}
      />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  /** The button's own padding replaces the gaps around it. */
  privacyLink: { alignSelf: 'center', marginVertical: -SPACING.md },
});
