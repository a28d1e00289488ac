import type { SkyStyle } from './skyStyleTypes';

/** Maps 80% of the luminance to red, so that the Sun and a full Moon are not the brightest areas. */
const BODY_COLOR_MATRIX = [0.24, 0.47, 0.09, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0];
const MAX_MILKY_WAY_OPACITY = 0.7;
const GLOW_FACTOR = 0.5;

/** Returns `style` with its shapes and fonts unchanged and every colour a red whose green and blue are 0. */
export function applyNightPalette(style: SkyStyle): SkyStyle {
  return {
    atmosphere: [
      {
        sunAltitudeDeg: -18,
        zenith: '#000000',
        horizon: '#160000',
        halo: '#20000000',
        twilight: '#40000000',
      },
      { sunAltitudeDeg: -3, zenith: '#040000', horizon: '#1E0000', halo: '#20000080', twilight: '#400000CC' },
      { sunAltitudeDeg: 8, zenith: '#0A0000', horizon: '#240000', halo: '#28000080', twilight: '#40000000' },
    ],
    lightPollution: '#22000080',
    milkyWay: {
      outerColor: '#500000',
      coreColor: '#780000',
      saturation: 0,
      opacity: Math.min(style.milkyWay.opacity, MAX_MILKY_WAY_OPACITY),
    },
    stars: { colors: ['#FF0000'], highlight: null, glowOpacity: style.stars.glowOpacity * GLOW_FACTOR },
    line: { ...style.line, color: '#FF0000', opacity: 0.45 },
    highlightedLine: { ...style.highlightedLine, color: '#FF0000', opacity: 0.9 },
    starHopLine: { ...style.starHopLine, color: '#FF0000' },
    selectionRing: { ...style.selectionRing, color: '#FF0000' },
    deepSkyGlyph: { ...style.deepSkyGlyph, color: '#FF0000' },
    deepSkyGlow: '#FF000066',
    glowStrength: style.glowStrength * GLOW_FACTOR,
    bodyColorMatrix: BODY_COLOR_MATRIX,
    bodyOutline: null,
    ground: { ...style.ground, color: '#000000', horizonLine: '#FF000066', labelColor: '#F00000' },
    grid: style.grid && '#FF000038',
    labelFonts: style.labelFonts,
    labelColors: {
      object: '#FF0000',
      deepSky: '#F00000',
      constellation: '#F00000',
      highlightedConstellation: '#FF0000',
      cardinal: '#FF0000',
      intercardinal: '#F00000',
      degreeMark: '#F00000',
    },
    labelOutline: { ...style.labelOutline, color: '#000000', opacity: 0.8 },
    labelDetailOffset: style.labelDetailOffset,
  };
}
