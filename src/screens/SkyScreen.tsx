import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SkyScreen() {
  return (
    <Screen>
      <TabHeader title="Sky" />
    </Screen>
  );
}
