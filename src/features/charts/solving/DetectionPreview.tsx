import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Chart } from '@/core/charts/chart';
import { convertPhotoToChart } from '@/core/charts/chartProjection';
import { createFitView, getPhotoScreenBounds } from '@/core/charts/chartView';
import { computeWorkingSize } from '@/core/photos/photoSize';
import type { Viewport } from '@/core/sky/projection';
import { useAppStore } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { FADE_DURATION_MS, RADII } from '@/theme/tokens';

import { ChartPreview } from '../ChartPreview';

const MAX_MARKER_COUNT = 36;
const MARKER_SIZE = 14;
const MARKER_INTERVAL_MS = 12;

/** The photo being solved. The rings animate on the UI thread, so they keep appearing while the solver runs. */
export function DetectionPreview({ chart, viewport }: { chart: Chart; viewport: Viewport }) {
  const palette = usePalette();
  const detectedStars = useAppStore('chartJob', ({ job }) =>
    job?.progress?.stage === 'matching' ? job.progress.detectedStars : null,
  );
  const view = createFitView(viewport, computeWorkingSize(chart.photo.size));
  const { width, height } = getPhotoScreenBounds(view);
  return (
    <View aria-hidden style={styles.frame}>
      <ChartPreview chart={chart} size={{ width: Math.ceil(width), height: Math.ceil(height) }} />
      {detectedStars?.slice(0, MAX_MARKER_COUNT).map((star, index) => {
        const { x, y } = convertPhotoToChart(star);
        return (
          <Animated.View
            key={index}
            entering={ZoomIn.duration(FADE_DURATION_MS).delay(index * MARKER_INTERVAL_MS)}
            style={[
              styles.marker,
              { left: view.scale * x, top: view.scale * y, borderColor: palette.accent },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
