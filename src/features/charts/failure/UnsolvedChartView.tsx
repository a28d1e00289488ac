import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Chart } from '@/core/charts/chart';
import { formatChartDate, INTERRUPTED_TITLE, SOLVE_FAILURE_TITLE } from '@/core/charts/chartText';
import { FULL_COPY, getCopyFileName } from '@/core/charts/photoCopies';
import type { SolveFailureCause } from '@/core/solver/solveResult';
import { useFeatureAccess } from '@/features/paywall/useFeatureAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { SPACING } from '@/theme/tokens';

import { ChartPreview } from '../ChartPreview';
import { DeleteChartButton } from '../DeleteChartButton';
import { type PhotoTipId, PhotoTips } from '../PhotoTips';
import { useChartActions } from '../useChartActions';
import { SendPhotoControl } from './SendPhotoControl';

const FAILURE_ADVICE: Record<SolveFailureCause, { message: string; tipIds: PhotoTipId[] }> = {
  tooBright: {
    message: 'This photo is too bright for stars to show. Daylight, lamps or lit-up clouds can do that.',
    tipIds: ['darkness', 'clearSky', 'width'],
  },
  tooFewStars: {
    message: 'Too few stars show. Clouds, haze or a short exposure may be hiding them.',
    tipIds: ['clearSky', 'exposure', 'steadiness'],
  },
  noMatch: {
    message: 'No star pattern stands out. Clouds, lights or blur may be hiding it.',
    tipIds: ['clearSky', 'steadiness', 'width', 'original'],
  },
};

function SummaryCard({ chart, title, message }: { chart: Chart; title: string; message: string }) {
  const [photoSize, handleLayout] = useLayoutSize();
  useAnnouncement(title);
  return (
    <Card style={styles.summary}>
      <View onLayout={handleLayout} style={styles.photo}>
        {photoSize && <ChartPreview chart={chart} size={photoSize} />}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
        <AppText tone="secondary">{message}</AppText>
      </View>
    </Card>
  );
}

function FailedSolve({ chart, cause }: { chart: Chart; cause: SolveFailureCause }) {
  const { isBusy, retryChart, startNewChart } = useChartActions();
  const { message, tipIds } = FAILURE_ADVICE[cause];
  const canStartChart = useFeatureAccess('newChart') === 'granted';
  const hasFreeChart = useFeatureAccess() === 'locked' && canStartChart;
  return (
    <>
      <SummaryCard
        chart={chart}
        title={SOLVE_FAILURE_TITLE}
        message={hasFreeChart ? `${message} You still have your free chart.` : message}
      />
      <View style={styles.actions}>
        <Button label="Choose another photo" isBusy={isBusy} onPress={startNewChart} />
        <SendPhotoControl chartId={chart.id} />
      </View>
      <PhotoTips title="For your next photo" tipIds={tipIds} />
      <Button
        label="Try this photo again"
        icon="refresh"
        variant="secondary"
        size="medium"
        disabled={isBusy}
        onPress={() => retryChart(chart)}
      />
    </>
  );
}

function InterruptedSolve({ chart }: { chart: Chart }) {
  const { isBusy, retryChart } = useChartActions();
  return (
    <>
      <SummaryCard
        chart={chart}
        title={INTERRUPTED_TITLE}
        message="Charting stopped before it finished. If it stops again, your phone may be low on space."
      />
      <Button label="Try again" isBusy={isBusy} onPress={() => retryChart(chart)} />
    </>
  );
}

function MissingPhoto() {
  const { startNewChart } = useChartActions();
  return (
    <EmptyState
      icon="image-outline"
      title="This photo is missing"
      message="Starwend’s copy is no longer on this phone. You can choose the original again."
      action={{ label: 'Choose another photo', onPress: startNewChart }}
    />
  );
}

/** A chart whose solve failed or was interrupted. */
export function UnsolvedChartView({ chart }: { chart: Chart }) {
  const { photoFiles } = useApp().services;
  const { getUtcOffsetMs } = useTimeFormat();
  const { id, outcome } = chart;
  const photoUri = useAsyncValue(
    useCallback(() => photoFiles.findFileUri(getCopyFileName(id, FULL_COPY)), [id, photoFiles]),
  );
  const hasPhoto = photoUri.value !== null;
  return (
    <Screen header={<StackHeader title="Your photo" subtitle={formatChartDate(chart, getUtcOffsetMs)} />}>
      {!hasPhoto && <MissingPhoto />}
      {hasPhoto && outcome.status === 'failed' && <FailedSolve chart={chart} cause={outcome.cause} />}
      {hasPhoto && outcome.status === 'pending' && <InterruptedSolve chart={chart} />}
      <DeleteChartButton chartId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 0, overflow: 'hidden' },
  photo: { height: 168, overflow: 'hidden' },
  text: { gap: SPACING.xs, padding: SPACING.card },
  actions: { gap: SPACING.sm },
});
