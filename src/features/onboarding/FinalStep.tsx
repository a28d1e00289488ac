import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { EstimatedTimeZoneBanner } from '@/features/places/EstimatedTimeZoneBanner';
import { useAppStore } from '@/hooks/useApp';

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
          subtitle={ownPlace?.region ?? 'The sky map needs one to show your stars.'}
          accessibilityHint="Changes your location"
          onPress={() => navigation.navigate('PlacePicker', { purpose: 'own' })}
        />
        <SwitchRow
          icon="stats-chart-outline"
          title="Send usage statistics"
          subtitle="Help improve Starwend by sharing the features you use, device details and a scrambled ID. Never your location."
          isOn={analyticsOn}
          onChange={(isOn) => updateSettings({ analyticsOn: isOn })}
        />
      </RowGroup>
      {ownPlace && <EstimatedTimeZoneBanner place={ownPlace} />}
    </OnboardingStep>
  );
}
