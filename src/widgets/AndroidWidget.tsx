import { FlexWidget, type HexColor } from 'react-native-android-widget';

import type { WidgetContent, WidgetMoon } from '@/core/widgets/widgetSchema';
import { RADII } from '@/theme/tokens';
import { TEXT_STYLES } from '@/theme/typography';
import { getWidgetColors, WIDGET_METRICS as METRICS, type WidgetColors } from '@/theme/widgetStyle';

import { IconGlyph, Label, MoonGlyph } from './androidParts';

const MIN_MEDIUM_WIDTH_DP = 250;
/** A lower widget has a smaller title, and omits the note and the place. */
const MIN_FULL_HEIGHT_DP = 166;

interface PartProps {
  content: WidgetContent;
  colors: WidgetColors;
  isCompact: boolean;
}

function Overline({ content, colors }: PartProps) {
  return (
    <Label
      text={content.overline.toUpperCase()}
      color={colors.accent}
      fontSize={METRICS.overlineSize}
      fontWeight="600"
      letterSpacing={METRICS.overlineTracking}
    />
  );
}

function Summary({ content, colors, isCompact, titleSize }: PartProps & { titleSize: number }) {
  // A widget cannot select the serif's lining figures, so clock times use the system typeface.
  const fontFamily = /\d/.test(content.title) ? undefined : TEXT_STYLES.heading.fontFamily;
  const fontSize = isCompact ? METRICS.compactTitleSize : titleSize;
  return (
    <FlexWidget>
      <Label
        text={content.title}
        color={colors.text}
        fontFamily={fontFamily}
        fontSize={fontSize}
        fontWeight="500"
        maxLines={2}
      />
      <Label text={content.detail} color={colors.secondary} fontSize={METRICS.detailSize} maxLines={2} />
    </FlexWidget>
  );
}

function Spacer() {
  return <FlexWidget style={{ flex: 1 }} />;
}

function SmallLayout(props: PartProps) {
  const { content, colors, isCompact } = props;
  const { icon, moon, placeName } = content;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <Overline {...props} />
        <Spacer />
        {icon && <IconGlyph icon={icon} colors={colors} size={METRICS.glyphSize} />}
        {!icon && moon && <MoonGlyph moon={moon} colors={colors} size={METRICS.glyphSize} />}
      </FlexWidget>
      <Spacer />
      <Summary {...props} titleSize={METRICS.titleSize} />
      {!isCompact && placeName && (
        <Label text={placeName} color={colors.muted} fontSize={METRICS.captionSize} />
      )}
    </FlexWidget>
  );
}

function MoonColumn({ moon, colors, isCompact }: PartProps & { moon: WidgetMoon }) {
  return (
    <FlexWidget style={{ width: METRICS.moonColumnWidth, alignItems: 'center' }}>
      <MoonGlyph
        moon={moon}
        colors={colors}
        size={isCompact ? METRICS.compactGlyphSize : METRICS.mediumGlyphSize}
      />
      <Label
        text={moon.name}
        color={colors.text}
        fontSize={METRICS.detailSize}
        fontWeight="600"
        marginTop={METRICS.columnGap}
      />
      <Label
        text={moon.detail}
        color={colors.muted}
        fontSize={METRICS.captionSize}
        textAlign="center"
        maxLines={3}
      />
    </FlexWidget>
  );
}

function MediumLayout(props: PartProps) {
  const { content, colors, isCompact } = props;
  const { icon, moon, note, placeName } = content;
  return (
    <FlexWidget
      style={{ width: 'match_parent', height: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
    >
      <FlexWidget style={{ flex: 1, width: 0, height: 'match_parent', marginRight: METRICS.columnGap }}>
        <Overline {...props} />
        <Spacer />
        <Summary {...props} titleSize={METRICS.mediumTitleSize} />
        {!isCompact && note && <Label text={note} color={colors.accent} fontSize={METRICS.detailSize} />}
        <Spacer />
        {!isCompact && placeName && (
          <Label text={placeName} color={colors.muted} fontSize={METRICS.captionSize} />
        )}
      </FlexWidget>
      {moon && <MoonColumn {...props} moon={moon} />}
      {!moon && icon && <IconGlyph icon={icon} colors={colors} size={METRICS.mediumGlyphSize} />}
    </FlexWidget>
  );
}

interface Props {
  content: WidgetContent;
  isNightMode: boolean;
  widthDp: number;
  heightDp: number;
}

/**
 * The library calls these components as plain functions and maps them to Android views. They can use no hook or
 * fragment, and cannot return null.
 */
export function AndroidWidget({ content, isNightMode, widthDp, heightDp }: Props) {
  const colors = getWidgetColors(isNightMode);
  const isCompact = heightDp < MIN_FULL_HEIGHT_DP;
  const Layout = widthDp < MIN_MEDIUM_WIDTH_DP ? SmallLayout : MediumLayout;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: METRICS.padding,
        paddingVertical: isCompact ? METRICS.compactPadding : METRICS.padding,
        borderRadius: RADII.card,
        backgroundGradient: {
          from: colors.gradientTop as HexColor,
          to: colors.gradientBottom as HexColor,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      <Layout content={content} colors={colors} isCompact={isCompact} />
    </FlexWidget>
  );
}
