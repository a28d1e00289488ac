import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { createObservingSite } from '@/core/astronomy/observingSite';
import { roundLimitMagnitude } from '@/core/catalog/brightness';
import { createSkySnapshot } from '@/core/learning/skySnapshot';
import { useAppStore } from '@/hooks/useApp';

import { useSkyView } from '../map/skyViewContext';

export function LayersSheet({ onClose }: { onClose(): void }) {
  const { sky } = useSkyView();
  const { showLines, showLabels, updateSettings } = useAppStore('settings', (settings) => settings);
  const isSensorAvailable = useAppStore('sky', (state) => state.isSensorAvailable);
  const openPanel = useAppStore('sky', (state) => state.openPanel);

  function matchSky() {
    const snapshot = createSkySnapshot({ ...sky, site: createObservingSite(sky.place) }, sky.state.timeMs);
    updateSettings({ limitMag: roundLimitMagnitude(snapshot.limitingMagnitude) });
    onClose();
  }

  return (
    <Sheet title="Layers" onClose={onClose}>
      <RowGroup>
        <SwitchRow
          icon="analytics-outline"
          title="Constellation lines"
          isOn={showLines}
          onChange={(isOn) => updateSettings({ showLines: isOn })}
        />
        <SwitchRow
          icon="text-outline"
          title="Names"
          isOn={showLabels}
          onChange={(isOn) => updateSettings({ showLabels: isOn })}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="eye-outline"
          title="Match my sky"
          subtitle="Show only the stars your eyes can see"
          trailing={null}
          onPress={matchSky}
        />
        <Row
          icon="list-outline"
          title="What’s in view"
          subtitle="List what the map is showing"
          onPress={() => openPanel('inView')}
        />
        {isSensorAvailable && (
          <Row
            icon="compass-outline"
            title="Sky looks off?"
            subtitle="Line the map up with the real sky"
            onPress={() => openPanel('alignment')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
