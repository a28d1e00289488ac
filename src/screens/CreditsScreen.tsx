import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function CreditsScreen() {
  return (
    <Screen>
      <TabHeader title="Credits" />
    </Screen>
  );
}
