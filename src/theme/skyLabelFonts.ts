import type { FontName } from '@/data/assets';

import type { LabelFont, SkyStyle } from './skyStyleTypes';

function defineFont(fontName: FontName, size: number): LabelFont {
  return { fontName, size, letterSpacing: 0, isUppercase: false };
}

function defineCapitals(fontName: FontName, size: number, letterSpacing: number): LabelFont {
  return { fontName, size, letterSpacing, isUppercase: true };
}

export const DEFAULT_LABEL_FONTS: SkyStyle['labelFonts'] = {
  object: defineFont('Inter_600SemiBold', 12),
  deepSky: defineFont('Inter_400Regular', 11),
  constellation: defineCapitals('Cinzel_500Medium', 11.5, 1.6),
  highlightedConstellation: defineCapitals('Cinzel_500Medium', 15, 2),
  cardinal: defineFont('Cinzel_500Medium', 19),
  intercardinal: defineFont('Cinzel_500Medium', 12),
  degreeMark: defineFont('Inter_400Regular', 11),
};

export const SERIF_LABEL_FONTS: SkyStyle['labelFonts'] = {
  ...DEFAULT_LABEL_FONTS,
  object: defineFont('PlayfairDisplay_600SemiBold', 13),
  deepSky: defineFont('PlayfairDisplay_600SemiBold', 11),
};

export const SANS_LABEL_FONTS: SkyStyle['labelFonts'] = {
  ...DEFAULT_LABEL_FONTS,
  constellation: defineCapitals('Inter_400Regular', 11, 1.6),
  highlightedConstellation: defineCapitals('Inter_600SemiBold', 13, 2),
  cardinal: defineFont('Inter_600SemiBold', 17),
  intercardinal: defineFont('Inter_600SemiBold', 12),
};
