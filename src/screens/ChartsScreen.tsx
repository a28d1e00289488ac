import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { ChartList } from '@/features/charts/list/ChartList';
import { ChartsIntroduction } from '@/features/charts/list/ChartsIntroduction';
import { UnreadableChartsBanner } from '@/features/charts/list/UnreadableChartsBanner';
import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';

export function ChartsScreen() {
  const chartsLoad = useAsyncValue(useAppStore('charts', (charts) => charts.loadCharts));
  const hasCharts = useAppStore('charts', ({ charts }) => charts.length > 0);

  if (hasCharts) return <ChartList />;
  return (
    <Screen>
      <TabHeader title="Charts" />
      <UnreadableChartsBanner />
      {chartsLoad.status === 'loading' && <LoadingState message="Loading your charts" />}
      {chartsLoad.status === 'ready' && <ChartsIntroduction />}
      {chartsLoad.status === 'failed' && (
        <EmptyState
          icon="warning-outline"
          title="Couldn’t load your charts"
          message="They’re still on your phone."
          action={{ label: 'Try again', onPress: chartsLoad.retry }}
        />
      )}
    </Screen>
  );
}
