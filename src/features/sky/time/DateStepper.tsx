import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { moveTimeToDate } from '@/core/time/datePicking';
import { addDays, getLocalDate, type LocalDate } from '@/core/time/localDates';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { DatePickerSheet } from './DatePickerSheet';
import { Stepper } from './Stepper';
import { useSkyView } from '../map/skyViewContext';

/** Changes the previewed date and keeps the time of day. */
export function DateStepper() {
  const { state, timeFormat } = useSkyView().sky;
  const nowMs = useAppStore('environment', (environment) => environment.nowMs);
  const previewDate = useAppStore('sky', (skyState) => skyState.previewDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const localDate = getLocalDate(state.timeMs, timeFormat.getUtcOffsetMs);

  function showDate(date: LocalDate) {
    setIsPickerOpen(false);
    previewDate(moveTimeToDate(state.timeMs, date, timeFormat.getUtcOffsetMs));
  }

  return (
    <View style={styles.container}>
      <Stepper unit="day" onStep={(direction) => showDate(addDays(localDate, direction))}>
        <Button
          label="Pick a date"
          icon="calendar-outline"
          variant="secondary"
          size="pill"
          onPress={() => setIsPickerOpen(true)}
        />
      </Stepper>
      {isPickerOpen && (
        <DatePickerSheet
          selectedDate={localDate}
          currentDate={getLocalDate(nowMs, timeFormat.getUtcOffsetMs)}
          onPick={showDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.xs },
});
