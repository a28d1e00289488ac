import type { ChartLabelRole, ChartRing } from '@/core/charts/scene/types';

import { DEFAULT_LABEL_FONTS } from './skyLabelFonts';
import type { HexColor, LabelFont, StrokeStyle } from './skyStyleTypes';

/** The colours and sizes of the overlay on a photo. Lengths are in points. */
export interface ChartStyle {
  /** A 4×5 colour matrix for the photo. Null keeps its colours. */
  readonly photoColorMatrix: readonly number[] | null;
  readonly line: StrokeStyle;
  /** A dark edge that keeps the lines legible on a bright city sky. */
  readonly lineOutline: StrokeStyle;
  readonly selectedLine: StrokeStyle;
  readonly rings: Readonly<Record<ChartRing['kind'], StrokeStyle>>;
  readonly labelColors: Readonly<Record<ChartLabelRole, HexColor>>;
  readonly labelOutline: StrokeStyle;
}

export const CHART_LABEL_FONTS: Readonly<Record<ChartLabelRole, LabelFont>> = {
  ...DEFAULT_LABEL_FONTS,
  faintStar: DEFAULT_LABEL_FONTS.deepSky,
};

const DEFAULT_STYLE: ChartStyle = {
  photoColorMatrix: null,
  line: { color: '#E8BA62', width: 0.9, opacity: 0.72 },
  lineOutline: { color: '#030816', width: 2.2, opacity: 0.22 },
  selectedLine: { color: '#F5CD7E', width: 1.6, opacity: 1 },
  rings: {
    star: { color: '#FFF6D6', width: 0.8, opacity: 0.7 },
    body: { color: '#FFF6D6', width: 1, opacity: 0.85 },
    deepSky: { color: '#B9C8F5', width: 0.9, opacity: 0.7 },
    selection: { color: '#FFF6D6', width: 1.5, opacity: 1 },
  },
  labelColors: {
    object: '#FFF6D6',
    faintStar: '#F0EBDA',
    deepSky: '#C9D3F5',
    constellation: '#EAC06C',
    highlightedConstellation: '#FFF6D6',
  },
  labelOutline: { color: '#030816', width: 2.6, opacity: 0.62 },
};

const NIGHT_RED = '#FF0000';

const NIGHT_STYLE: ChartStyle = {
  // Maps 70% of the luminance to red, so that a bright photo does not dazzle.
  photoColorMatrix: [0.21, 0.41, 0.08, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0],
  line: { ...DEFAULT_STYLE.line, color: NIGHT_RED },
  lineOutline: { ...DEFAULT_STYLE.lineOutline, color: '#000000' },
  selectedLine: { ...DEFAULT_STYLE.selectedLine, color: NIGHT_RED },
  rings: {
    star: { ...DEFAULT_STYLE.rings.star, color: NIGHT_RED },
    body: { ...DEFAULT_STYLE.rings.body, color: NIGHT_RED },
    deepSky: { ...DEFAULT_STYLE.rings.deepSky, color: NIGHT_RED },
    selection: { ...DEFAULT_STYLE.rings.selection, color: NIGHT_RED },
  },
  labelColors: {
    object: NIGHT_RED,
    faintStar: NIGHT_RED,
    deepSky: NIGHT_RED,
    constellation: NIGHT_RED,
    highlightedConstellation: NIGHT_RED,
  },
  labelOutline: { ...DEFAULT_STYLE.labelOutline, color: '#000000', opacity: 0.85 },
};

export function getChartStyle(isNightMode: boolean): ChartStyle {
  return isNightMode ? NIGHT_STYLE : DEFAULT_STYLE;
}
