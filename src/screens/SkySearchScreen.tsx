import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function SkySearchScreen() {
  return (
    <Screen>
      <TabHeader title="SkySearch" />
    </Screen>
  );
}
