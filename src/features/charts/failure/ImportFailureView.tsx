import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { ImportFailureCause } from '@/core/charts/chart';
import { describeImportFailure } from '@/core/charts/chartText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useChartActions } from '../useChartActions';

export function ImportFailureView({ cause }: { cause: ImportFailureCause }) {
  const { startNewChart } = useChartActions();
  const { title, message } = describeImportFailure(cause);
  useAnnouncement(title);
  return (
    <Screen header={<StackHeader title="New chart" />}>
      <EmptyState
        icon={cause === 'notSaved' ? 'warning-outline' : 'image-outline'}
        title={title}
        message={message}
        action={{ label: 'Choose another photo', onPress: startNewChart }}
      />
    </Screen>
  );
}
