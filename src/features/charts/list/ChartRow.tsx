import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Chart } from '@/core/charts/chart';
import { formatChartDate, INTERRUPTED_TITLE, SOLVE_FAILURE_TITLE } from '@/core/charts/chartText';
import { usePalette } from '@/hooks/usePalette';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { Tone } from '@/theme/palette';
import { RADII, SPACING } from '@/theme/tokens';

import { ChartPreview } from '../ChartPreview';
import { UPLOAD_STATUS_LABELS, type UploadStatus, useUploadStatus } from '../useUploadStatus';

interface Props {
  chart: Chart;
  isSolving: boolean;
  onOpen(): void;
  onDelete(): void;
}

const THUMBNAIL_SIZE = { width: 96, height: 96 };
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete chart' }];

const UPLOAD_TONES: Record<UploadStatus, Tone> = {
  sending: 'information',
  queued: 'information',
  sent: 'success',
  notSent: 'warning',
};

function summarizeChart(
  { outcome }: Chart,
  isSolving: boolean,
  uploadStatus: UploadStatus | null,
): { title: string; status: string; tone: Tone } {
  if (isSolving) return { title: 'Charting your photo', status: 'Just a moment', tone: 'information' };
  if (outcome.status === 'pending') {
    return { title: INTERRUPTED_TITLE, status: 'Open to finish', tone: 'warning' };
  }
  if (outcome.status === 'solved') {
    return { title: outcome.title, status: `${outcome.matchedStarCount} stars matched`, tone: 'accent' };
  }
  if (uploadStatus === null) return { title: SOLVE_FAILURE_TITLE, status: 'Open for tips', tone: 'muted' };
  return {
    title: SOLVE_FAILURE_TITLE,
    status: UPLOAD_STATUS_LABELS[uploadStatus],
    tone: UPLOAD_TONES[uploadStatus],
  };
}

export function ChartRow({ chart, isSolving, onOpen, onDelete }: Props) {
  const palette = usePalette();
  const date = formatChartDate(chart, useTimeFormat().getUtcOffsetMs);
  const { title, status, tone } = summarizeChart(chart, isSolving, useUploadStatus(chart.id));
  const deletionProps = {
    accessibilityActions: DELETE_ACTIONS,
    onAccessibilityAction: onDelete,
    onLongPress: onDelete,
  };
  return (
    <Touchable
      aria-label={`${title}, ${date}, ${status}`}
      onPress={onOpen}
      {...(!isSolving && deletionProps)}
    >
      <Card style={styles.card}>
        <View
          style={[styles.thumbnail, { backgroundColor: palette.background, borderColor: palette.cardBorder }]}
        >
          <View style={styles.placeholder}>
            <Icon name="image-outline" size={26} tone="muted" />
          </View>
          <ChartPreview chart={chart} size={THUMBNAIL_SIZE} />
        </View>
        <View style={styles.text}>
          <AppText variant={chart.outcome.status === 'solved' ? 'heading' : 'row'}>{title}</AppText>
          <AppText variant="secondary" tone="muted">
            {date}
          </AppText>
          <AppText variant="secondary" tone={tone}>
            {status}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingRight: SPACING.md },
  thumbnail: { borderRadius: RADII.tile, borderWidth: 1, overflow: 'hidden' },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 2, paddingLeft: SPACING.md },
});
