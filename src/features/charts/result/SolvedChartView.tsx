import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { LoadingState } from '@/components/LoadingState';
import { Screen, useContentPadding } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { SkyObjectRef } from '@/core/catalog/skyObject';
import type { Chart, SolvedOutcome } from '@/core/charts/chart';
import { formatChartDate } from '@/core/charts/chartText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { SPACING } from '@/theme/tokens';

import { DeleteChartButton } from '../DeleteChartButton';
import { ChartCanvas } from './ChartCanvas';
import { ChartContentsList } from './ChartContentsList';
import { ChartObjectSheet } from './ChartObjectSheet';
import { ALL_LAYERS, LayerToggles } from './LayerToggles';
import { ShareChartButton } from './ShareChartButton';
import { useChartOverlay } from './useChartOverlay';
import { useChartPhoto } from './useChartPhoto';

/** A wider photo gets margins above and below, which it fills when zoomed. */
const MAX_FRAME_ASPECT_RATIO = 4 / 3;

export function SolvedChartView({ chart, outcome }: { chart: Chart; outcome: SolvedOutcome }) {
  const { haptics } = useApp().services;
  const contentPadding = useContentPadding();
  const date = formatChartDate(chart, useTimeFormat().getUtcOffsetMs);
  const photo = useChartPhoto(chart.id);
  const loadedOverlay = useChartOverlay(chart.photo, outcome);
  const [viewport, handleLayout] = useLayoutSize();
  const [layers, setLayers] = useState(ALL_LAYERS);
  const [selectedObject, setSelectedObject] = useState<SkyObjectRef | null>(null);
  const [sheetOverlap, setSheetOverlap] = useState(0);
  const frame = useRef<View>(null);
  const { title, matchedStarCount, camera } = outcome;
  useAnnouncement(title);

  function selectTappedObject(object: SkyObjectRef | null) {
    if (object) haptics.playHaptic('medium');
    setSelectedObject(object);
  }

  function measureSheetOverlap(sheetTop: number) {
    frame.current?.measure((x, y, width, height, pageX, pageY) =>
      setSheetOverlap(Math.max(0, pageY + height - sheetTop)),
    );
  }

  const shareButton = loadedOverlay.value && photo.value && (
    <ShareChartButton {...loadedOverlay.value} image={photo.value} layers={layers} />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={title}
          subtitle={`${date} · ${matchedStarCount} stars matched`}
          trailing={shareButton}
        />
      }
    >
      <View
        ref={frame}
        accessible
        role="img"
        aria-label={`Your photo of ${title}`}
        onLayout={handleLayout}
        style={styles.frame}
      >
        <View
          style={[
            styles.frameSpacer,
            { aspectRatio: Math.min(camera.widthPx / camera.heightPx, MAX_FRAME_ASPECT_RATIO) },
          ]}
        />
        {loadedOverlay.value && viewport && photo.status !== 'loading' && (
          <ChartCanvas
            {...loadedOverlay.value}
            image={photo.value ?? null}
            viewport={viewport}
            layers={layers}
            selectedObject={selectedObject}
            bottomInset={selectedObject ? sheetOverlap : 0}
            onTap={selectTappedObject}
          />
        )}
      </View>
      <ScrollView
        style={styles.details}
        contentContainerStyle={[contentPadding, styles.content]}
        showsVerticalScrollIndicator={false}
      >
        {photo.status === 'failed' && (
          <Banner
            icon="image-outline"
            tone="warning"
            title="This photo is missing"
            message="Starwend’s copy is no longer on this phone, but its lines and names are still here."
          />
        )}
        <LayerToggles layers={layers} onChange={setLayers} />
        {loadedOverlay.status === 'loading' && <LoadingState message="Drawing your chart" />}
        {loadedOverlay.status === 'failed' && (
          <Banner
            icon="warning-outline"
            tone="warning"
            message="Couldn’t draw this chart."
            action={{ label: 'Try again', onPress: loadedOverlay.retry }}
          />
        )}
        {loadedOverlay.value && (
          <ChartContentsList {...loadedOverlay.value} photo={chart.photo} onSelect={setSelectedObject} />
        )}
        <DeleteChartButton chartId={chart.id} />
      </ScrollView>
      {loadedOverlay.value && selectedObject && (
        <ChartObjectSheet
          overlay={loadedOverlay.value.overlay}
          object={selectedObject}
          onTopChange={measureSheetOverlap}
          onClose={() => setSelectedObject(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  /** The spacer gives the frame the photo's height, from which it shrinks to leave room for the details. */
  frame: { flexShrink: 1, overflow: 'hidden' },
  frameSpacer: { width: '100%' },
  details: { flexGrow: 1, flexShrink: 0, flexBasis: '30%' },
  content: { gap: SPACING.lg, paddingTop: SPACING.md },
});
