import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getObjectKey, type SkyObjectRef } from '@/core/catalog/skyObject';
import { listNotableObjects } from '@/core/sky/notableObjects';

import { PositionRow } from './PositionRow';
import { useSelectObject } from './useSelectObject';
import { useSkyView } from '../map/skyViewContext';

/** Lists what the map showed when the sheet opened. */
export function InViewSheet({ onClose }: { onClose(): void }) {
  const { loop, sky } = useSkyView();
  const selectObject = useSelectObject();
  const [notableObjects] = useState(() => {
    const { scene } = loop.output.getState();
    return scene ? listNotableObjects(scene) : [];
  });

  function handleSelect(object: SkyObjectRef) {
    onClose();
    selectObject(object);
  }

  return (
    <Sheet title="What’s in view" onClose={onClose}>
      {notableObjects.length === 0 ? (
        <AppText tone="secondary">
          Nothing well known is in view. Point the phone higher, or zoom out.
        </AppText>
      ) : (
        <RowGroup>
          {notableObjects.map((object) => (
            <PositionRow key={getObjectKey(object)} sky={sky} object={object} onPress={handleSelect} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
