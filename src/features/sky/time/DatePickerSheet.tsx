import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { addMonths, createMonthGrid } from '@/core/time/datePicking';
import type { LocalDate } from '@/core/time/localDates';
import { formatDate } from '@/core/time/timeText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { Stepper } from './Stepper';

const MONTHS_PER_YEAR = 12;
const MONTHS_PER_DECADE = 120;

interface Props {
  selectedDate: LocalDate;
  /** Today, which is outlined. */
  currentDate: LocalDate;
  onPick(date: LocalDate): void;
  onClose(): void;
}

/** The app's own date picker, which follows night mode, for 1900 to 2100. */
export function DatePickerSheet({ selectedDate, currentDate, onPick, onClose }: Props) {
  const palette = usePalette();
  const [monthDate, setMonthDate] = useState(selectedDate);
  const firstWeekdayIndex = useAppStore('environment', (environment) => environment.firstWeekdayIndex);
  const { year, monthName, weekdayInitials, weeks } = createMonthGrid(monthDate, firstWeekdayIndex);
  const stepMonths = (monthCount: number) => setMonthDate(addMonths(monthDate, monthCount));
  useAnnouncement(`${monthName} ${year}`);

  function getDayColors(date: LocalDate) {
    if (date === selectedDate) {
      return { backgroundColor: palette.accentFill, borderColor: palette.accentFillBorder };
    }
    return { borderColor: date === currentDate ? palette.accentCardBorder : palette.transparent };
  }

  return (
    <Sheet title="Pick a date" onClose={onClose}>
      <View style={styles.steppers}>
        <Stepper unit="decade" onStep={(direction) => stepMonths(direction * MONTHS_PER_DECADE)}>
          <Stepper unit="year" onStep={(direction) => stepMonths(direction * MONTHS_PER_YEAR)}>
            <AppText variant="heading" isCentered numberOfLines={1} adjustsFontSizeToFit>
              {year}
            </AppText>
          </Stepper>
        </Stepper>
        <Stepper unit="month" onStep={stepMonths}>
          <AppText variant="heading" isCentered>
            {monthName}
          </AppText>
        </Stepper>
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weekdayInitials.map((initial, columnIndex) => (
            <AppText key={columnIndex} variant="caption" tone="muted" isCentered style={styles.weekday}>
              {initial}
            </AppText>
          ))}
        </View>
        {weeks.map((days, rowIndex) => (
          <View key={rowIndex} style={styles.week}>
            {days.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {day && (
                  <Touchable
                    aria-label={`${formatDate(day.date, 'long')}, ${year}`}
                    aria-selected={day.date === selectedDate}
                    onPress={() => onPick(day.date)}
                    style={[styles.day, getDayColors(day.date)]}
                  >
                    <AppText variant="row" tone={day.date === selectedDate ? 'onAccent' : 'text'}>
                      {day.dayOfMonth}
                    </AppText>
                  </Touchable>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steppers: { gap: SPACING.sm },
  /** Leaves room for seven touch targets on the narrowest phone. */
  grid: { marginHorizontal: -12 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill, borderWidth: 1 },
});
