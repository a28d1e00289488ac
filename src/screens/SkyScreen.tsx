import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import type { Place } from '@/core/places/place';
import type { Viewport } from '@/core/sky/projection';
import { NoPlaceState } from '@/features/places/NoPlaceState';
import { SkyLoadFailure } from '@/features/sky/SkyLoadFailure';
import { SkyView } from '@/features/sky/SkyView';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useSkyTables } from '@/hooks/useSkyTables';

export function SkyScreen() {
  const ownPlace = useAppStore('location', (location) => location.ownPlace);
  const place = useAppStore('sky', ({ preview }) => preview?.place ?? ownPlace);
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View testID="sky-screen" onLayout={handleLayout} style={styles.screen}>
      {place && viewport && <SkyLoader place={place} viewport={viewport} />}
      {!place && (
        <Screen>
          <NoPlaceState message="The sky looks different from every place on Earth. Choose yours to see what’s above you." />
        </Screen>
      )}
    </View>
  );
}

function SkyLoader({ place, viewport }: { place: Place; viewport: Viewport }) {
  const previewTimeMs = useAppStore('sky', ({ preview }) => preview?.timeMs);
  const timeMs = useAppStore('environment', ({ nowMs }) => previewTimeMs ?? nowMs);
  const tables = useSkyTables(timeMs);
  const resources = useAsyncValue(useApp().drawing.loadResources);
  if (tables.value && resources.value) {
    return <SkyView place={place} tables={tables.value} resources={resources.value} viewport={viewport} />;
  }

  const failures = [tables, resources].filter((load) => load.status === 'failed');
  return (
    <Screen>
      {failures.length > 0 ? (
        <SkyLoadFailure timeMs={timeMs} onRetry={() => failures.forEach((failure) => failure.retry())} />
      ) : (
        <LoadingState message="Placing the stars…" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
