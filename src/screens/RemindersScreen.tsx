import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function RemindersScreen() {
  return (
    <Screen>
      <TabHeader title="Reminders" />
    </Screen>
  );
}
