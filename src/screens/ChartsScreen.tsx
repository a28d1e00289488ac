import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ChartsScreen() {
  return (
    <Screen>
      <TabHeader title="Charts" />
    </Screen>
  );
}
