import { useNavigation } from '@react-navigation/native';

import type { Chart } from '@/core/charts/chart';
import { useAccessGate } from '@/features/paywall/useAccessGate';
import { useApp, useAppStore } from '@/hooks/useApp';

/** Returns the two ways to start a solve. Both pass the Premium gate first, and continue after a purchase. */
export function useChartActions() {
  const navigation = useNavigation();
  const runWithAccess = useAccessGate();
  const { chartJob } = useApp().stores;
  const isBusy = useAppStore('chartJob', ({ isPicking, job }) => isPicking || job !== null);

  async function pickAndShowPhoto(): Promise<void> {
    const chartId = await chartJob.getState().startNewChart();
    if (chartId !== null) navigation.navigate('Chart', { chartId });
  }

  return {
    isBusy,
    startNewChart: () => runWithAccess('newChart', pickAndShowPhoto),
    retryChart: (chart: Chart) => runWithAccess('newChart', () => chartJob.getState().retryChart(chart)),
  };
}
