import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Dialog } from '@/components/Dialog';
import { useAppStore } from '@/hooks/useApp';

/** Reports the charts whose records cannot be read. They stay stored until the user deletes them. */
export function UnreadableChartsBanner() {
  const chartIds = useAppStore('charts', (charts) => charts.unreadableChartIds);
  const deleteChart = useAppStore('charts', (charts) => charts.deleteChart);
  const [isConfirming, setIsConfirming] = useState(false);
  const chartCountText = chartIds.length === 1 ? '1 chart' : `${chartIds.length} charts`;

  if (chartIds.length === 0) return null;
  return (
    <>
      <Banner
        icon="warning-outline"
        tone="warning"
        title={`Couldn’t read ${chartCountText}`}
        message="The saved data is missing, damaged or from a newer Starwend. Updating the app may help."
        action={{ label: `Delete ${chartCountText}`, onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${chartCountText}?`}
          message="Your other charts and your photo library stay as they are."
          action={{ label: 'Delete', onPress: () => chartIds.forEach(deleteChart) }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
