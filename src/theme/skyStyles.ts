import type { SkyAppearance, SkyStyleId } from '@/core/sky/appearance';

import { DEFAULT_LABEL_FONTS, SANS_LABEL_FONTS, SERIF_LABEL_FONTS } from './skyLabelFonts';
import { applyNightPalette } from './skyNightPalette';
import type { AtmosphereStop, HexColor, SkyStyle } from './skyStyleTypes';

function defineStop(
  sunAltitudeDeg: number,
  zenith: HexColor,
  horizon: HexColor,
  halo: HexColor,
  twilight: HexColor,
): AtmosphereStop {
  return { sunAltitudeDeg, zenith, horizon, halo, twilight };
}

const DEEP_SPACE: SkyStyle = {
  atmosphere: [
    defineStop(-18, '#030614', '#14244C', '#1B2F6600', '#3A4A8000'),
    defineStop(-12, '#050B24', '#1C2F62', '#22408899', '#8A5A6E80'),
    defineStop(-6, '#0A173F', '#3D4482', '#4468B8CC', '#FA8A48F0'),
    defineStop(0, '#11275E', '#635E94', '#5478BCB3', '#FFAA4EFF'),
    defineStop(8, '#0A2460', '#3668A8', '#4078C259', '#E8D0A800'),
  ],
  lightPollution: '#4E4A8CA6',
  milkyWay: { outerColor: '#6470CC', coreColor: '#E6D2F4', saturation: 0.48, opacity: 1 },
  stars: {
    colors: ['#B8D4FF', '#DCE8FF', '#FFFFFF', '#FFF4D8', '#FFE4A8', '#FFCB8A', '#FFAE70', '#FF8866'],
    highlight: '#FFFFFF',
    glowOpacity: 0.85,
  },
  line: { color: '#E2B25A', width: 0.9, opacity: 0.58 },
  highlightedLine: { color: '#E8BA62', width: 1.5, opacity: 0.95 },
  starHopLine: { color: '#78C8FF', width: 2, opacity: 1 },
  selectionRing: { color: '#FFF6D6', width: 1.5, opacity: 1 },
  deepSkyGlyph: { color: '#B9C8F5', width: 0.9, opacity: 0.6 },
  deepSkyGlow: '#C9BEFF80',
  glowStrength: 1,
  bodyColorMatrix: null,
  bodyOutline: null,
  ground: {
    color: '#010309',
    opacity: 0.84,
    haze: 0.36,
    hasRidges: true,
    horizonLine: '#D9A84E59',
    labelColor: '#868EA2',
  },
  grid: null,
  labelFonts: DEFAULT_LABEL_FONTS,
  labelColors: {
    object: '#FFF6D6',
    deepSky: '#C9D3F5',
    constellation: '#EAC06C',
    highlightedConstellation: '#FFF6D6',
    cardinal: '#E8BA62',
    intercardinal: '#C9A05A',
    degreeMark: '#A8AFBF',
  },
  labelOutline: { color: '#030816', width: 2.6, opacity: 0.68 },
  labelDetailOffset: 0,
};

const PARCHMENT: SkyStyle = {
  atmosphere: [
    defineStop(-18, '#EFE2C2', '#E0C897', '#F6E6C000', '#E0A86A00'),
    defineStop(-4, '#F0E4C6', '#E4CC9E', '#F8E8C099', '#E2A268B3'),
    defineStop(8, '#F3EBD4', '#EADAB4', '#FFF6DCB3', '#EBC89000'),
  ],
  lightPollution: '#D8B88066',
  milkyWay: { outerColor: '#B8935A', coreColor: '#8A6234', saturation: 0, opacity: 0.62 },
  stars: { colors: ['#2B1D0E'], highlight: null, glowOpacity: 0 },
  line: { color: '#8A4B26', width: 0.9, opacity: 0.62 },
  highlightedLine: { color: '#8E2F16', width: 1.6, opacity: 0.95 },
  starHopLine: { color: '#1F4E79', width: 2, opacity: 1 },
  selectionRing: { color: '#8E2F16', width: 1.5, opacity: 1 },
  deepSkyGlyph: { color: '#3F4A5E', width: 0.9, opacity: 0.75 },
  deepSkyGlow: '#8A623400',
  glowStrength: 0,
  // Maps luminance from ink to a light paper tone.
  bodyColorMatrix: [
    0.28, 0.55, 0.1, 0, 0.02, 0.27, 0.53, 0.1, 0, -0.05, 0.24, 0.47, 0.09, 0, -0.13, 0, 0, 0, 1, 0,
  ],
  bodyOutline: { color: '#2B1D0E', width: 1, opacity: 0.9 },
  ground: {
    color: '#94764C',
    opacity: 0.84,
    haze: 0.55,
    hasRidges: true,
    horizonLine: '#4A2E1466',
    labelColor: '#3E2A14',
  },
  grid: null,
  labelFonts: SERIF_LABEL_FONTS,
  labelColors: {
    object: '#2B1D0E',
    deepSky: '#333D52',
    constellation: '#63300F',
    highlightedConstellation: '#741F0A',
    cardinal: '#1E1206',
    intercardinal: '#1E1206',
    degreeMark: '#63300F',
  },
  labelOutline: { color: '#EFE2C2', width: 2.6, opacity: 0.45 },
  labelDetailOffset: 0,
};

const TECHNICAL: SkyStyle = {
  atmosphere: [
    defineStop(-18, '#010A0D', '#03191E', '#06303800', '#0E4A5000'),
    defineStop(-4, '#02141B', '#073039', '#0A425099', '#2A7C78B3'),
    defineStop(8, '#05262F', '#0C434F', '#15607099', '#2A7C7800'),
  ],
  lightPollution: '#12383C80',
  milkyWay: { outerColor: '#127080', coreColor: '#58C0C4', saturation: 0, opacity: 0.24 },
  stars: { colors: ['#E2FBFF'], highlight: null, glowOpacity: 0.12 },
  line: { color: '#3FD8E8', width: 0.9, opacity: 0.7 },
  highlightedLine: { color: '#8CF4FF', width: 1.5, opacity: 1 },
  starHopLine: { color: '#FFC857', width: 2, opacity: 1 },
  selectionRing: { color: '#FFFFFF', width: 1.5, opacity: 1 },
  deepSkyGlyph: { color: '#8CF0B8', width: 0.9, opacity: 0.8 },
  deepSkyGlow: '#8CF0B880',
  glowStrength: 0.35,
  bodyColorMatrix: null,
  bodyOutline: null,
  ground: {
    color: '#000405',
    opacity: 0.78,
    haze: 0,
    hasRidges: false,
    horizonLine: '#3FD8E8E6',
    labelColor: '#4A9098',
  },
  grid: '#2BB5B04D',
  labelFonts: SANS_LABEL_FONTS,
  labelColors: {
    object: '#E2FBFF',
    deepSky: '#8CF0B8',
    constellation: '#4FD8E8',
    highlightedConstellation: '#E2FBFF',
    cardinal: '#8CF4FF',
    intercardinal: '#4FD8E8',
    degreeMark: '#4A9FA0',
  },
  labelOutline: { color: '#010A0D', width: 3, opacity: 0.8 },
  labelDetailOffset: 0.15,
};

const VIBRANT: SkyStyle = {
  ...DEEP_SPACE,
  atmosphere: [
    defineStop(-18, '#0C0430', '#5C1668', '#4A1C9000', '#B0308000'),
    defineStop(-12, '#120740', '#661C78', '#4A24A099', '#D040888C'),
    defineStop(-6, '#1C0E5C', '#85288C', '#7A3CC8CC', '#FF6A62F0'),
    defineStop(0, '#281C80', '#A8489C', '#B068D0B3', '#FFA45EFF'),
    defineStop(8, '#2A2A9C', '#7A5CC8', '#A088F073', '#FFB8C000'),
  ],
  lightPollution: '#A8387880',
  milkyWay: { outerColor: '#8A48FF', coreColor: '#FFC8F0', saturation: 0.75, opacity: 1.2 },
  stars: {
    colors: ['#6FB8FF', '#A8DCFF', '#FFFFFF', '#FFF2A8', '#FFDA70', '#FFB454', '#FF8E4E', '#FF6060'],
    highlight: '#FFFFFF',
    glowOpacity: 0.85,
  },
  line: { color: '#FFA8E4', width: 1, opacity: 0.6 },
  highlightedLine: { color: '#FFC4EE', width: 1.6, opacity: 1 },
  starHopLine: { color: '#6CF0FF', width: 2, opacity: 1 },
  deepSkyGlyph: { color: '#9CF0FF', width: 0.9, opacity: 0.7 },
  deepSkyGlow: '#FF9CE099',
  ground: {
    color: '#070114',
    opacity: 0.86,
    haze: 0.4,
    hasRidges: true,
    horizonLine: '#FFA8E466',
    labelColor: '#A286B4',
  },
  labelColors: {
    object: '#FFFFFF',
    deepSky: '#B4F2FF',
    constellation: '#FFC0EC',
    highlightedConstellation: '#FFFFFF',
    cardinal: '#FFC0EC',
    intercardinal: '#E0A0D4',
    degreeMark: '#E0A0D4',
  },
  labelOutline: { color: '#14042E', width: 2.6, opacity: 0.7 },
};

const CLEAN: SkyStyle = {
  atmosphere: [
    defineStop(-18, '#141B29', '#141B29', '#141B2900', '#141B2900'),
    defineStop(8, '#2F4260', '#2F4260', '#2F426000', '#2F426000'),
  ],
  lightPollution: '#141B2900',
  milkyWay: { outerColor: '#141B29', coreColor: '#141B29', saturation: 0, opacity: 0 },
  stars: { colors: ['#FFFFFF'], highlight: null, glowOpacity: 0 },
  line: { color: '#C0C6D4', width: 0.9, opacity: 0.45 },
  highlightedLine: { color: '#FFFFFF', width: 1.5, opacity: 0.95 },
  starHopLine: DEEP_SPACE.starHopLine,
  selectionRing: { color: '#FFFFFF', width: 1.5, opacity: 1 },
  deepSkyGlyph: { color: '#C0C6D4', width: 0.9, opacity: 0.6 },
  deepSkyGlow: '#C0C6D400',
  glowStrength: 0,
  bodyColorMatrix: null,
  bodyOutline: null,
  ground: {
    color: '#080C14',
    opacity: 0.84,
    haze: 0.3,
    hasRidges: true,
    horizonLine: '#C0C6D459',
    labelColor: '#868EA2',
  },
  grid: null,
  labelFonts: SANS_LABEL_FONTS,
  labelColors: {
    object: '#FFFFFF',
    deepSky: '#C0C6D4',
    constellation: '#B4BCCC',
    highlightedConstellation: '#FFFFFF',
    cardinal: '#FFFFFF',
    intercardinal: '#B4BCCC',
    degreeMark: '#B4BCCC',
  },
  labelOutline: { color: '#141B29', width: 2.6, opacity: 0.6 },
  labelDetailOffset: -0.7,
};

const SKY_STYLES: Readonly<Record<SkyStyleId, SkyStyle>> = {
  deepSpace: DEEP_SPACE,
  parchment: PARCHMENT,
  technical: TECHNICAL,
  vibrant: VIBRANT,
  clean: CLEAN,
};

const nightStyles: Partial<Record<SkyStyleId, SkyStyle>> = {};

/** Returns the same object for the same style and mode. */
export function getSkyStyle({
  styleId,
  isNightMode,
}: Pick<SkyAppearance, 'styleId' | 'isNightMode'>): SkyStyle {
  if (!isNightMode) return SKY_STYLES[styleId];
  nightStyles[styleId] ??= applyNightPalette(SKY_STYLES[styleId]);
  return nightStyles[styleId];
}
