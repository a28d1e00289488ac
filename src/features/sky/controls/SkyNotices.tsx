import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { describeDaylight } from '@/core/learning/daylightText';
import { useAppStore } from '@/hooks/useApp';

import { useSkyView } from '../map/skyViewContext';

/** Shows the missing-sensor notice or else the daytime note, each until it is dismissed. */
export function SkyNotices({ width }: { width: number }) {
  const { sky } = useSkyView();
  const isSensorAvailable = useAppStore('sky', (state) => state.isSensorAvailable);
  const isIdle = useAppStore('sky', (state) => !state.preview && !state.guide && !state.selectedObject);
  const [isSensorNoticeDismissed, setIsSensorNoticeDismissed] = useState(false);
  const [isDaylightNoteDismissed, setIsDaylightNoteDismissed] = useState(false);
  const daylightMessage = useMemo(() => describeDaylight(sky), [sky]);

  if (!isIdle) return null;
  if (!isSensorAvailable && !isSensorNoticeDismissed) {
    return (
      <View style={{ width }}>
        <Banner
          icon="hand-left-outline"
          title="No motion sensors"
          message="The map can’t follow this phone. Drag to look around instead."
          onDismiss={() => setIsSensorNoticeDismissed(true)}
        />
      </View>
    );
  }
  if (daylightMessage === null || isDaylightNoteDismissed) return null;
  return (
    <View style={{ width }}>
      <Banner
        icon="sunny-outline"
        message={daylightMessage}
        onDismiss={() => setIsDaylightNoteDismissed(true)}
      />
    </View>
  );
}
