import { Dialog } from '@/components/Dialog';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useAppStore } from '@/hooks/useApp';

import { useUploadStatus } from './useUploadStatus';

interface Props {
  chartId: string;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteChartDialog({ chartId, onClose, onDeleted }: Props) {
  const deleteChart = useAppStore('charts', (charts) => charts.deleteChart);
  const isSolved = useAppStore('charts', ({ charts }) =>
    charts.some(({ id, outcome }) => id === chartId && outcome.status === 'solved'),
  );
  const isFreeUser = useFeatureAccess() === 'locked';
  const uploadStatus = useUploadStatus(chartId);
  const sentences = [
    'The original stays in your photo library.',
    isSolved && isFreeUser && 'You won’t get your free chart back.',
    (uploadStatus === 'queued' || uploadStatus === 'sending') && 'The photo won’t be sent.',
  ];

  function confirmDeletion() {
    onClose();
    onDeleted?.();
    void deleteChart(chartId);
  }

  return (
    <Dialog
      title="Delete this chart?"
      message={sentences.filter(Boolean).join(' ')}
      action={{ label: 'Delete', onPress: confirmDeletion }}
      closeLabel="Keep it"
      onClose={onClose}
    />
  );
}
