import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, useContentPadding } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useAppStore } from '@/hooks/useApp';
import { SPACING } from '@/theme/tokens';

import { DeleteChartDialog } from '../DeleteChartDialog';
import { useChartActions } from '../useChartActions';
import { SwipeableChartRow } from './SwipeableChartRow';
import { UnreadableChartsBanner } from './UnreadableChartsBanner';

/** By default the list keeps its rows in place, which would put a new chart above the viewport. */
const CONTENT_POSITION = { disabled: true };

function ListHeader() {
  const { isBusy, startNewChart } = useChartActions();
  const icon = useFeatureAccess('newChart') === 'locked' ? 'lock-closed' : 'add';
  return (
    <View style={styles.header}>
      <TabHeader
        title="Charts"
        trailing={
          <Button label="New chart" icon={icon} size="pill" isBusy={isBusy} onPress={startNewChart} />
        }
      />
      <UnreadableChartsBanner />
    </View>
  );
}

export function ChartList() {
  const charts = useAppStore('charts', (state) => state.charts);
  const contentPadding = useContentPadding();
  const [chartIdToDelete, setChartIdToDelete] = useState<string | null>(null);
  return (
    <Screen isScrollable={false}>
      <FlashList
        data={charts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SwipeableChartRow chart={item} onRequestDelete={setChartIdToDelete} />}
        ListHeaderComponent={ListHeader}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={contentPadding}
        showsVerticalScrollIndicator={false}
      />
      {chartIdToDelete !== null && (
        <DeleteChartDialog chartId={chartIdToDelete} onClose={() => setChartIdToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
