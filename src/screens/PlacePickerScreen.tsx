import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function PlacePickerScreen() {
  return (
    <Screen>
      <TabHeader title="PlacePicker" />
    </Screen>
  );
}
