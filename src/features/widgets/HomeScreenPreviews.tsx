import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { WidgetContent, WidgetMoon } from '@/core/widgets/widgetSchema';
import { useNightMode, usePalette } from '@/hooks/usePalette';
import { RADII } from '@/theme/tokens';
import { getWidgetColors, WIDGET_METRICS as METRICS } from '@/theme/widgetStyle';

import { PreviewGlyph, PreviewMoon } from './PreviewGlyph';
import { PreviewText } from './PreviewText';

const WIDGET_HEIGHT = 162;

interface Props {
  content: WidgetContent;
}

interface FrameProps extends Props {
  name: string;
  style: ViewStyle;
  children: ReactNode;
}

function Frame({ content, name, style, children }: FrameProps) {
  const { gradientTop, gradientBottom } = getWidgetColors(useNightMode());
  const palette = usePalette();
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={`${name}: ${content.accessibilityLabel}`}
      colors={[gradientTop, gradientBottom]}
      style={[styles.frame, { borderColor: palette.cardBorder }, style]}
    >
      {children}
    </LinearGradient>
  );
}

function Overline({ content }: Props) {
  return (
    <PreviewText
      text={content.overline}
      variant="overline"
      tone="accent"
      fontSize={METRICS.overlineSize}
      style={styles.overline}
    />
  );
}

function Summary({ content, titleSize }: Props & { titleSize: number }) {
  return (
    <>
      <PreviewText text={content.title} variant="heading" fontSize={titleSize} />
      <PreviewText text={content.detail} tone="secondary" fontSize={METRICS.detailSize} />
    </>
  );
}

function MoonColumn({ moon }: { moon: WidgetMoon }) {
  return (
    <View style={styles.moonColumn}>
      <PreviewMoon moon={moon} size={METRICS.mediumGlyphSize} />
      <View style={[styles.lines, styles.moonText]}>
        <PreviewText text={moon.name} variant="label" fontSize={METRICS.detailSize} style={styles.centered} />
        <PreviewText text={moon.detail} tone="muted" fontSize={METRICS.captionSize} style={styles.centered} />
      </View>
    </View>
  );
}

export function SmallPreview({ content }: Props) {
  return (
    <Frame content={content} name="Small widget" style={styles.small}>
      <View style={[styles.row, styles.smallHeader]}>
        <Overline content={content} />
        <PreviewGlyph content={content} size={METRICS.glyphSize} />
      </View>
      <View style={styles.lines}>
        <Summary content={content} titleSize={METRICS.titleSize} />
        <PreviewText text={content.placeName} tone="muted" fontSize={METRICS.captionSize} />
      </View>
    </Frame>
  );
}

export function MediumPreview({ content }: Props) {
  return (
    <Frame content={content} name="Medium widget" style={styles.row}>
      <View style={styles.textColumn}>
        <Overline content={content} />
        <View style={[styles.lines, styles.mediumSummary]}>
          <Summary content={content} titleSize={METRICS.mediumTitleSize} />
          <PreviewText text={content.note} tone="accent" fontSize={METRICS.detailSize} />
        </View>
        <PreviewText text={content.placeName} tone="muted" fontSize={METRICS.captionSize} />
      </View>
      {content.moon ? (
        <MoonColumn moon={content.moon} />
      ) : (
        <PreviewGlyph content={content} size={METRICS.mediumGlyphSize} />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: WIDGET_HEIGHT, padding: METRICS.padding, borderRadius: RADII.card, borderWidth: 1 },
  small: { flexGrow: 1, justifyContent: 'space-between' },
  smallHeader: { height: METRICS.glyphSize },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  lines: { gap: METRICS.lineGap },
  overline: { letterSpacing: METRICS.overlineTracking },
  textColumn: { flex: 1, alignSelf: 'stretch', marginRight: METRICS.columnGap },
  mediumSummary: { flexGrow: 1, justifyContent: 'center' },
  moonColumn: { width: METRICS.moonColumnWidth, alignItems: 'center', gap: METRICS.columnGap },
  moonText: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
