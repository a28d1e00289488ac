import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Screen, useContentPadding } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { Chart } from '@/core/charts/chart';
import type { SolveProgress } from '@/core/solver/solveResult';
import { useAppStore } from '@/hooks/useApp';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';

import { DetectionPreview } from './DetectionPreview';

/** The share of the progress bar that reading the photo takes. */
const READING_PERCENT = 10;

function describeStage(progress: SolveProgress | null): string {
  if (progress === null) return 'Reading your photo';
  if (progress.stage === 'detecting') return 'Looking for stars';
  return 'Matching the stars';
}

function SolveProgressCard() {
  const palette = usePalette();
  const progress = useAppStore('chartJob', ({ job }) => job?.progress ?? null);
  const stage = describeStage(progress);
  const percent = Math.round(READING_PERCENT + (100 - READING_PERCENT) * (progress?.fraction ?? 0));
  return (
    <Card
      isAccented
      accessible
      role="progressbar"
      aria-label={stage}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <AppText variant="row">{stage}</AppText>
      <View style={[styles.track, { backgroundColor: palette.track }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: palette.accent }]} />
      </View>
    </Card>
  );
}

/** The running solve. `chart` is undefined until the photo has been read. */
export function SolvingView({ chart }: { chart?: Chart }) {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const cancelJob = useAppStore('chartJob', (chartJob) => chartJob.cancelJob);
  const [viewport, handleLayout] = useLayoutSize();

  function handleCancel() {
    navigation.goBack();
    cancelJob();
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Charting your photo" subtitle="It stays on your phone" />}
    >
      <View onLayout={handleLayout} style={styles.photo}>
        {chart && viewport ? (
          <DetectionPreview chart={chart} viewport={viewport} />
        ) : (
          <IconBadge name="image-outline" size={64} />
        )}
      </View>
      <View style={[styles.controls, contentPadding]}>
        <SolveProgressCard />
        <Button label="Cancel" variant="secondary" onPress={handleCancel} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: { gap: SPACING.md, marginTop: SPACING.sm },
  progress: { gap: SPACING.md },
  track: { height: 4, borderRadius: RADII.pill },
});
