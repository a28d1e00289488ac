import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { RemindersRow } from '@/features/reminders/RemindersRow';
import { useAppStore } from '@/hooks/useApp';
import { useNightMode } from '@/hooks/usePalette';
import type { LocationState } from '@/state/locationStore';

import { useSetNightMode } from './useSetNightMode';

function describeOwnPlace({ ownPlace, isFixStale }: LocationState): string {
  if (!ownPlace) return 'Not set yet';
  const { source, label, region } = ownPlace;
  if (source === 'gps') return `${isFixStale ? 'Last known location' : 'Current location'} · ${label}`;
  return region ? `${label}, ${region}` : label;
}

export function ObservingSection() {
  const navigation = useNavigation();
  const isNightMode = useNightMode();
  const setNightMode = useSetNightMode();
  const ownPlaceText = useAppStore('location', describeOwnPlace);

  return (
    <Section title="Observing">
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          title="Night mode"
          subtitle="Deep red, for your night vision"
          isOn={isNightMode}
          onChange={setNightMode}
        />
        <RemindersRow />
        <Row
          icon="grid-outline"
          title="Widgets"
          subtitle="Tonight’s sky on your Home Screen"
          onPress={() => navigation.navigate('Widgets')}
        />
        <Row
          icon="location-outline"
          title="My location"
          subtitle={ownPlaceText}
          onPress={() => navigation.navigate('PlacePicker', { purpose: 'own' })}
        />
        <Row
          icon="trail-sign-outline"
          title="Dark Places Nearby"
          subtitle="Where to go for more stars"
          onPress={() => navigation.navigate('DarkPlaces')}
        />
      </RowGroup>
    </Section>
  );
}
