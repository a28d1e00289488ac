import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function WidgetsScreen() {
  return (
    <Screen>
      <TabHeader title="Widgets" />
    </Screen>
  );
}
