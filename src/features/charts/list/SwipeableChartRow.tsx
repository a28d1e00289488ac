import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { Chart } from '@/core/charts/chart';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { ChartRow } from './ChartRow';

interface Props {
  chart: Chart;
  onRequestDelete(chartId: string): void;
}

function renderDeleteHint() {
  return (
    <View aria-hidden style={styles.deleteHint}>
      <Icon name="trash-outline" size={22} tone="danger" />
      <AppText variant="caption" tone="danger">
        Delete
      </AppText>
    </View>
  );
}

/** A swipe to the left asks for confirmation and the row closes again, so a recycled row is never open. */
export function SwipeableChartRow({ chart, onRequestDelete }: Props) {
  const navigation = useNavigation();
  const palette = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  // The touch that drags a row can still end as a press.
  const wasDragged = useRef(false);
  const isSolving = useAppStore('chartJob', ({ job }) => job?.chartId === chart.id);
  const requestDelete = () => onRequestDelete(chart.id);

  function openChart() {
    if (!wasDragged.current) navigation.navigate('Chart', { chartId: chart.id });
  }

  function handleSwipe() {
    swipeable.current?.close();
    requestDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!isSolving}
      renderRightActions={renderDeleteHint}
      onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
      onSwipeableClose={() => (wasDragged.current = false)}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, { backgroundColor: palette.background }]}
    >
      <ChartRow chart={chart} isSolving={isSolving} onOpen={openChart} onDelete={requestDelete} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.sm + 2, overflow: 'visible' },
  row: { borderRadius: RADII.card },
  deleteHint: { minWidth: 96, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
