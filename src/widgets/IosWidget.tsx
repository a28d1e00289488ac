import type * as SwiftUi from '@expo/ui/swift-ui';
import type * as SwiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetContent, WidgetMoon } from '@/core/widgets/widgetSchema';
import { getWidgetColors, LOCK_SCREEN_COLORS, WIDGET_METRICS } from '@/theme/widgetStyle';

import { WIDGET_ICONS } from './widgetIcons';

// These are globals of the widget extension's runtime. The app must not import them: they have no Android module.
declare const {
  AccessoryWidgetBackground,
  Circle,
  Ellipse,
  HStack,
  Image,
  Spacer,
  Text,
  VStack,
  ZStack,
}: typeof SwiftUi;
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  luminanceToAlpha,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  textCase,
  widgetURL,
}: typeof SwiftUiModifiers;

/** Returns everything that `IosWidget` reads, as property-list values. */
export function createIosWidgetProps(content: WidgetContent, isNightMode: boolean) {
  const homeScreenColors = getWidgetColors(isNightMode);
  return {
    content,
    homeScreenColors,
    lockScreenColors: { ...homeScreenColors, ...LOCK_SCREEN_COLORS },
    metrics: WIDGET_METRICS,
    ...(content.icon && { symbolName: WIDGET_ICONS[content.icon].symbolName }),
  };
}

/** WidgetKit renders its placeholder with empty props. */
type Props = ReturnType<typeof createIosWidgetProps> | { content?: undefined };

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can therefore use
 * only its arguments, its nested functions and the globals above, and no syntax that compiles to a Babel helper.
 * A `Text` applies its modifiers twice, so padding belongs on a stack.
 */
export function IosWidget(props: Props, environment: WidgetEnvironment) {
  'widget';
  if (!props.content) return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  const { content, metrics, symbolName } = props;
  const isLockScreen = environment.widgetFamily.startsWith('accessory');
  const colors = isLockScreen ? props.lockScreenColors : props.homeScreenColors;
  const MIN_TEXT_SCALE = 0.75;
  const SYMBOL_FONT_SCALE = 0.8;

  function renderText(
    text: string | undefined,
    color: string,
    fontOptions: Parameters<typeof font>[0],
    maxLineCount = 1,
  ) {
    const modifiers = [
      font(fontOptions),
      foregroundStyle(color),
      lineLimit(maxLineCount),
      minimumScaleFactor(MIN_TEXT_SCALE),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderTitle(size: number) {
    return renderText(content.title, colors.text, { size, weight: 'semibold', design: 'serif' }, 2);
  }

  function renderOverline() {
    return (
      <HStack modifiers={[textCase('uppercase'), kerning(metrics.overlineTracking)]}>
        {renderText(content.overline, colors.accent, { size: metrics.overlineSize, weight: 'semibold' })}
      </HStack>
    );
  }

  function renderMoon({ litSide, terminatorWidth }: WidgetMoon, size: number) {
    const alignment = litSide === 'left' ? 'leading' : 'trailing';
    const discFrame = frame({ width: size, height: size, alignment });
    const halfFrame = frame({ width: size / 2, height: size, alignment });
    const terminatorFrame = frame({ width: size * Math.abs(terminatorWidth), height: size });
    const terminatorColor = terminatorWidth > 0 ? colors.moonLit : colors.moonUnlit;
    // A tinted Home Screen keeps only opacity, which would turn every phase into a full disc.
    const isTinted = environment.widgetRenderingMode === 'accented';
    return (
      <ZStack modifiers={isTinted ? [luminanceToAlpha()] : []}>
        <Circle modifiers={[foregroundStyle(colors.moonUnlit), discFrame]} />
        <Circle modifiers={[foregroundStyle(colors.moonLit), discFrame, halfFrame, clipped(), discFrame]} />
        <Ellipse modifiers={[foregroundStyle(terminatorColor), terminatorFrame]} />
      </ZStack>
    );
  }

  function renderGlyph(size: number) {
    if (content.moon && !symbolName) return renderMoon(content.moon, size);
    return <Image systemName={symbolName} size={size * SYMBOL_FONT_SCALE} color={colors.accent} />;
  }

  function renderSmall() {
    return (
      <VStack alignment="leading" spacing={metrics.lineGap}>
        <HStack>
          {renderOverline()}
          <Spacer minLength={0} />
          {renderGlyph(metrics.glyphSize)}
        </HStack>
        <Spacer minLength={0} />
        {renderTitle(metrics.titleSize)}
        {renderText(content.detail, colors.secondary, { size: metrics.detailSize }, 2)}
        {renderText(content.placeName, colors.muted, { size: metrics.captionSize })}
      </VStack>
    );
  }

  function renderMoonColumn(moon: WidgetMoon) {
    const modifiers = [frame({ width: metrics.moonColumnWidth }), multilineTextAlignment('center')];
    return (
      <VStack spacing={metrics.columnGap} modifiers={modifiers}>
        {renderMoon(moon, metrics.mediumGlyphSize)}
        <VStack spacing={metrics.lineGap}>
          {renderText(moon.name, colors.text, { size: metrics.detailSize, weight: 'semibold' })}
          {renderText(moon.detail, colors.muted, { size: metrics.captionSize }, 3)}
        </VStack>
      </VStack>
    );
  }

  function renderMedium() {
    return (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={metrics.lineGap}>
          {renderOverline()}
          <Spacer minLength={0} />
          {renderTitle(metrics.mediumTitleSize)}
          {renderText(content.detail, colors.secondary, { size: metrics.detailSize }, 2)}
          {renderText(content.note, colors.accent, { size: metrics.detailSize })}
          <Spacer minLength={0} />
          {renderText(content.placeName, colors.muted, { size: metrics.captionSize })}
        </VStack>
        <Spacer minLength={metrics.columnGap} />
        {content.moon ? renderMoonColumn(content.moon) : renderGlyph(metrics.mediumGlyphSize)}
      </HStack>
    );
  }

  function renderCircular() {
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={metrics.lineGap} modifiers={[padding({ horizontal: metrics.compactPadding })]}>
          {renderGlyph(metrics.compactGlyphSize)}
          {renderText(content.caption, colors.text, { size: metrics.captionSize, weight: 'semibold' })}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular() {
    return (
      <HStack spacing={metrics.compactPadding}>
        {renderGlyph(metrics.compactGlyphSize)}
        <VStack alignment="leading" spacing={0}>
          {renderText(content.title, colors.text, { size: metrics.compactTitleSize, weight: 'semibold' }, 2)}
          {renderText(content.detail, colors.text, { size: metrics.captionSize }, 2)}
        </VStack>
      </HStack>
    );
  }

  const rootModifiers = [
    widgetURL(content.url),
    accessibilityElement('ignore'),
    accessibilityLabel(content.accessibilityLabel),
  ];
  if (isLockScreen) {
    return (
      <ZStack modifiers={rootModifiers.concat(containerBackground('clear', 'widget'))}>
        {environment.widgetFamily === 'accessoryCircular' ? renderCircular() : renderRectangular()}
      </ZStack>
    );
  }

  const gradient = {
    type: 'linearGradient' as const,
    colors: [colors.gradientTop, colors.gradientBottom],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  // Content margins and container backgrounds both exist from iOS 17.
  const fill = environment.widgetContentMargins
    ? containerBackground(gradient, 'widget')
    : background(gradient);
  return (
    <ZStack modifiers={rootModifiers.concat(padding({ all: metrics.padding }), fill)}>
      {environment.widgetFamily === 'systemSmall' ? renderSmall() : renderMedium()}
    </ZStack>
  );
}
