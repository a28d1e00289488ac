import type { TextStyle } from 'react-native';

import type { FontName } from '@/data/assets';

const DISPLAY: FontName = 'Cinzel_500Medium';
const SERIF: FontName = 'PlayfairDisplay_600SemiBold';
const SANS: FontName = 'Inter_400Regular';
const SANS_BOLD: FontName = 'Inter_600SemiBold';

/** Playfair Display defaults to old-style figures, in which a time such as 10:07 reads as letters. */
const SERIF_STYLE: TextStyle = { fontFamily: SERIF, fontVariant: ['lining-nums'] };

export const TEXT_STYLES = {
  wordmark: {
    fontFamily: DISPLAY,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 3,
    textTransform: 'uppercase',
  },
  largeTitle: { ...SERIF_STYLE, fontSize: 32, lineHeight: 42 },
  title: { ...SERIF_STYLE, fontSize: 28, lineHeight: 36 },
  figure: { ...SERIF_STYLE, fontSize: 24, lineHeight: 32 },
  heading: { ...SERIF_STYLE, fontSize: 20, lineHeight: 27 },
  value: { fontFamily: SANS_BOLD, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: SANS_BOLD, fontSize: 15, lineHeight: 20 },
  largeBody: { fontFamily: SANS, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: SANS_BOLD, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: SANS, fontSize: 14, lineHeight: 21 },
  secondary: { fontFamily: SANS, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: SANS, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: SANS, fontSize: 11, lineHeight: 14 },
  selectedTab: { fontFamily: SANS_BOLD, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: SANS_BOLD,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 2;
