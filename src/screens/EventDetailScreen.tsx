import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function EventDetailScreen() {
  return (
    <Screen>
      <TabHeader title="EventDetail" />
    </Screen>
  );
}
