import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { Place } from '@/core/places/place';
import { RemindersRow } from '@/features/reminders/RemindersRow';
import { useAppStore } from '@/hooks/useApp';
import { useNightMode } from '@/hooks/usePalette';

import { useSetNightMode } from './useSetNightMode';

function describeOwnPlace(place: Place | null): string {
  if (!place) return 'Not set yet';
  if (place.source === 'gps') return `Current location · ${place.label}`;
  return place.region ? `${place.label}, ${place.region}` : place.label;
}

export function ObservingSection() {
  const navigation = useNavigation();
  const isNightMode = useNightMode();
  const setNightMode = useSetNightMode();
  const ownPlace = useAppStore('location', (location) => location.ownPlace);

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
          subtitle={describeOwnPlace(ownPlace)}
          onPress={() => navigation.navigate('PlacePicker', { purpose: 'own' })}
        />
      </RowGroup>
    </Section>
  );
}
