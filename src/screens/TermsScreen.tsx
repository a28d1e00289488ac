import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function TermsScreen() {
  return (
    <Screen>
      <TabHeader title="Terms" />
    </Screen>
  );
}
