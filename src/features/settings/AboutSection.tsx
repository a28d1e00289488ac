import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/hooks/useApp';

export function AboutSection() {
  const navigation = useNavigation();
  const isAnalyticsOn = useAppStore('settings', (settings) => settings.analyticsOn);
  const updateSettings = useAppStore('settings', (settings) => settings.updateSettings);
  return (
    <Section title="Privacy and legal">
      <RowGroup>
        <SwitchRow
          icon="stats-chart-outline"
          title="Send usage statistics"
          subtitle="Which features you use. Never your location, photos or searches."
          isOn={isAnalyticsOn}
          onChange={(analyticsOn) => updateSettings({ analyticsOn })}
        />
        <Row icon="shield-checkmark-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <Row icon="document-text-outline" title="Terms" onPress={() => navigation.navigate('Terms')} />
        <Row icon="heart-outline" title="Credits" onPress={() => navigation.navigate('Credits')} />
      </RowGroup>
    </Section>
  );
}
