import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import type { SkyEvent } from '@/core/events/skyEvent';
import { NO_PLACE_STATUS } from '@/core/reminders/eventReminder';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { SPACING } from '@/theme/tokens';

import { useDeliveryProblem } from './useDeliveryProblem';
import { useEventReminder } from './useEventReminder';

/** A card with an event's Remind switch, which says when the reminder fires or why it cannot. */
export function EventReminderRow({ event }: { event: SkyEvent }) {
  const navigation = useNavigation();
  const { loadOwnEvents, getStatus, setEnabled } = useEventReminder(event);
  const ownEvents = useAsyncValue(loadOwnEvents).value;
  const problem = useDeliveryProblem();
  const chooseOwnPlace = () => navigation.navigate('PlacePicker', { purpose: 'own' });

  if (!ownEvents) return null;
  const status = getStatus(ownEvents);
  return (
    <View style={styles.container}>
      <RowGroup>
        {status.state === 'unavailable' ? (
          <Row
            icon="notifications-off-outline"
            title={status.title}
            subtitle={status.text}
            onPress={status === NO_PLACE_STATUS ? chooseOwnPlace : undefined}
          />
        ) : (
          <SwitchRow
            icon="notifications-outline"
            title={status.title}
            subtitle={status.state === 'on' && problem ? 'On, but it may not arrive' : status.text}
            isOn={status.state === 'on'}
            onChange={(isOn) => void setEnabled(isOn)}
          />
        )}
      </RowGroup>
      {status.state === 'on' && problem && <Banner tone="warning" {...problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
