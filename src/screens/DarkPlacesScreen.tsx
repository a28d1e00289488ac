import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function DarkPlacesScreen() {
  return (
    <Screen>
      <TabHeader title="DarkPlaces" />
    </Screen>
  );
}
