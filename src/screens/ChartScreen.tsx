import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { ImportFailureView } from '@/features/charts/failure/ImportFailureView';
import { UnsolvedChartView } from '@/features/charts/failure/UnsolvedChartView';
import { SolvedChartView } from '@/features/charts/result/SolvedChartView';
import { SolvingView } from '@/features/charts/solving/SolvingView';
import { useAppStore } from '@/hooks/useApp';

export function ChartScreen({ route }: StaticScreenProps<{ chartId: string }>) {
  const { chartId } = route.params;
  const chart = useAppStore('charts', ({ charts }) => charts.find(({ id }) => id === chartId));
  const isSolving = useAppStore('chartJob', ({ job }) => job?.chartId === chartId);
  const importFailure = useAppStore('chartJob', (chartJob) => chartJob.importFailure);

  if (importFailure?.chartId === chartId) return <ImportFailureView cause={importFailure.cause} />;
  if (isSolving) return <SolvingView chart={chart} />;
  // A cancelled or deleted chart is gone while its screen closes.
  if (!chart) return <Screen header={<StackHeader title="Chart" />}>{null}</Screen>;
  if (chart.outcome.status === 'solved') {
    return <SolvedChartView key={chartId} chart={chart} outcome={chart.outcome} />;
  }
  return <UnsolvedChartView key={chartId} chart={chart} />;
}
