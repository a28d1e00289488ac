import { useCallback } from 'react';

import type { SkyObjectRef } from '@/core/catalog/skyObject';
import { useApp } from '@/hooks/useApp';

/** Returns a function that opens the sheet of an object, or closes it for null. */
export function useSelectObject(): (object: SkyObjectRef | null) => void {
  const { stores, recordUsage } = useApp();
  return useCallback(
    (object) => {
      stores.sky.getState().selectObject(object);
      if (object) {
        recordUsage(object.kind === 'constellation' ? 'sky.selectConstellation' : 'sky.selectObject');
      }
    },
    [recordUsage, stores],
  );
}
