import { useNavigation } from '@react-navigation/native';

import { Row } from '@/components/Row';
import { summarizePreferences } from '@/core/reminders/reminderText';
import { useAppStore } from '@/hooks/useApp';

/** The Settings row that opens Reminders. */
export function RemindersRow() {
  const navigation = useNavigation();
  const summary = useAppStore('reminders', ({ preferences }) => summarizePreferences(preferences));
  return (
    <Row
      icon="notifications-outline"
      title="Reminders"
      subtitle={summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
