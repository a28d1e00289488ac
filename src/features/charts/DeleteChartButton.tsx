import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';

import { DeleteChartDialog } from './DeleteChartDialog';

/** Deletes the open chart after a confirmation, and leaves its screen. */
export function DeleteChartButton({ chartId }: { chartId: string }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete chart"
        icon="trash-outline"
        variant="plain"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteChartDialog
          chartId={chartId}
          onClose={() => setIsConfirming(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </>
  );
}
