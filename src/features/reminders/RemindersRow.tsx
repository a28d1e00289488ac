import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/Row';
import { hasEnabledReminders } from '@/core/reminders/preferences';
import { summarizePreferences } from '@/core/reminders/reminderText';
import { useAppStore } from '@/hooks/useApp';

import { useDeliveryProblem } from './useDeliveryProblem';

/** The Settings row that opens Reminders. */
export function RemindersRow() {
  const navigation = useNavigation();
  const preferences = useAppStore('reminders', (reminders) => reminders.preferences);
  const problem = useDeliveryProblem();
  const summary = summarizePreferences(preferences);
  return (
    <Row
      icon="notifications-outline"
      title="Reminders"
      subtitle={problem && hasEnabledReminders(preferences) ? `${summary} · ${problem.title}` : summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
