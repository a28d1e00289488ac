import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ChartScreen() {
  return (
    <Screen>
      <TabHeader title="Chart" />
    </Screen>
  );
}
