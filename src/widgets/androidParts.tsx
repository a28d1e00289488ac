import Ionicons from '@expo/vector-icons/Ionicons';
import { type HexColor, SvgWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import type { WidgetIcon, WidgetMoon } from '@/core/widgets/widgetSchema';
import type { WidgetColors } from '@/theme/widgetStyle';

import { createMoonSvg } from './moonSvg';
import { WIDGET_ICONS } from './widgetIcons';

interface LabelProps extends Omit<TextWidgetStyle, 'color'> {
  text: string;
  color: string;
  maxLines?: number;
}

/** Ignores the system's text size, because the launcher fixes the widget's size. */
export function Label({ text, color, maxLines = 1, ...style }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: color as HexColor }}
    />
  );
}

interface GlyphProps {
  colors: WidgetColors;
  size: number;
}

export function MoonGlyph({ moon, colors, size }: GlyphProps & { moon: WidgetMoon }) {
  return <SvgWidget svg={createMoonSvg(moon, colors)} style={{ width: size, height: size }} />;
}

export function IconGlyph({ icon, colors, size }: GlyphProps & { icon: WidgetIcon }) {
  const codePoint = Number(Ionicons.glyphMap[WIDGET_ICONS[icon].iconName]);
  return (
    <Label
      text={String.fromCodePoint(codePoint)}
      color={colors.accent}
      fontFamily="Ionicons"
      fontSize={size}
    />
  );
}
