import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import type { WidgetContent } from '@/core/widgets/widgetSchema';
import { usePalette } from '@/hooks/usePalette';
import { RADII, SPACING } from '@/theme/tokens';
import { WIDGET_METRICS as METRICS } from '@/theme/widgetStyle';

import { PreviewGlyph } from './PreviewGlyph';
import { PreviewText } from './PreviewText';

const CIRCULAR_SIZE = 72;
const RECTANGULAR_WIDTH = 164;

export function LockScreenSection({ content }: { content: WidgetContent }) {
  const palette = usePalette();
  const glyph = <PreviewGlyph content={content} size={METRICS.compactGlyphSize} tone="text" />;
  return (
    <Section title="Lock Screen">
      <Card
        accessible
        role="img"
        aria-label={`Lock Screen widgets: ${content.accessibilityLabel}`}
        style={styles.card}
      >
        <View style={[styles.circular, { backgroundColor: palette.cardBorder }]}>
          {glyph}
          <PreviewText text={content.caption} variant="label" fontSize={METRICS.captionSize} />
        </View>
        <View style={styles.rectangular}>
          {glyph}
          <View style={styles.text}>
            <PreviewText text={content.title} variant="label" fontSize={METRICS.compactTitleSize} />
            <PreviewText text={content.detail} fontSize={METRICS.captionSize} />
          </View>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: SPACING.sm },
  circular: {
    width: CIRCULAR_SIZE,
    height: CIRCULAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: METRICS.lineGap,
    borderRadius: RADII.pill,
  },
  rectangular: {
    width: RECTANGULAR_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: METRICS.compactPadding,
  },
  text: { flex: 1 },
});
