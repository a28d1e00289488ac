import { getPalette } from './palette';

const WIDGET_COLORS = {
  gradientTop: '#17275A',
  gradientBottom: '#060D20',
  moonLit: '#F6ECCB',
  moonUnlit: '#2B3862',
};

const NIGHT_WIDGET_COLORS: typeof WIDGET_COLORS = {
  gradientTop: '#1C0000',
  gradientBottom: '#000000',
  moonLit: '#B00000',
  moonUnlit: '#380000',
};

/** iOS draws Lock Screen widgets in its own tint, and takes only the brightness of these colours. */
export const LOCK_SCREEN_COLORS = {
  accent: '#FFFFFF',
  text: '#FFFFFF',
  moonLit: '#FFFFFF',
  moonUnlit: '#404040',
};

/** Lengths and font sizes in points, shared by the iOS view, the Android view and the preview. */
export const WIDGET_METRICS = {
  padding: 14,
  compactPadding: 8,
  lineGap: 2,
  columnGap: 10,
  overlineSize: 11,
  overlineTracking: 1.5,
  titleSize: 19,
  mediumTitleSize: 22,
  detailSize: 12,
  captionSize: 11,
  compactTitleSize: 14,
  glyphSize: 24,
  compactGlyphSize: 28,
  mediumGlyphSize: 64,
  moonColumnWidth: 108,
} as const;

/** Every colour has the form `#RRGGBB`. */
export function getWidgetColors(isNightMode: boolean) {
  const { accent, text, secondary, muted } = getPalette(isNightMode);
  return { accent, text, secondary, muted, ...(isNightMode ? NIGHT_WIDGET_COLORS : WIDGET_COLORS) };
}

export type WidgetColors = ReturnType<typeof getWidgetColors>;
