import type { LabelRole } from '@/core/sky/scene/types';
import type { FontName } from '@/data/assets';

/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = `#${string}`;

/** The sky's colours at one altitude of the Sun. The alpha of `halo` and `twilight` is their strength. */
export interface AtmosphereStop {
  readonly sunAltitudeDeg: number;
  readonly zenith: HexColor;
  readonly horizon: HexColor;
  /** A wide glow centred on the Sun. */
  readonly halo: HexColor;
  /** A band along the horizon below or above the Sun. */
  readonly twilight: HexColor;
}

interface MilkyWayStyle {
  readonly outerColor: HexColor;
  readonly coreColor: HexColor;
  /** The fraction of the photograph's own colour that is kept. */
  readonly saturation: number;
  readonly opacity: number;
}

export interface StarStyle {
  /** From the lowest B−V to the highest. */
  readonly colors: readonly HexColor[];
  /** The centre of a bright star. */
  readonly highlight: HexColor | null;
  readonly glowOpacity: number;
}

export interface StrokeStyle {
  readonly color: HexColor;
  readonly width: number;
  readonly opacity: number;
}

interface GroundStyle {
  readonly color: HexColor;
  readonly opacity: number;
  /** The fraction of the horizon's colour in the farthest ridge. */
  readonly haze: number;
  readonly hasRidges: boolean;
  readonly horizonLine: HexColor;
  /** For the names of objects below the horizon. */
  readonly labelColor: HexColor;
}

export interface LabelFont {
  readonly fontName: FontName;
  readonly size: number;
  readonly letterSpacing: number;
  readonly isUppercase: boolean;
}

/** The colours and sizes of one sky style. Lengths are in points. */
export interface SkyStyle {
  /** In order of ascending `sunAltitudeDeg`. */
  readonly atmosphere: readonly AtmosphereStop[];
  /** The glow along the horizon at Bortle 9. */
  readonly lightPollution: HexColor;
  readonly milkyWay: MilkyWayStyle;
  readonly stars: StarStyle;
  readonly line: StrokeStyle;
  readonly highlightedLine: StrokeStyle;
  readonly starHopLine: StrokeStyle;
  readonly selectionRing: StrokeStyle;
  readonly deepSkyGlyph: StrokeStyle;
  readonly deepSkyGlow: HexColor;
  /** The strength, from 0 to 1, of the glow of bodies, deep-sky objects and highlighted lines. */
  readonly glowStrength: number;
  /** A 4×5 colour matrix for the Sun, Moon and planets. Null keeps their natural colours. */
  readonly bodyColorMatrix: readonly number[] | null;
  readonly bodyOutline: StrokeStyle | null;
  readonly ground: GroundStyle;
  /** The colour of the altitude and azimuth grid. Null for no grid. */
  readonly grid: HexColor | null;
  readonly labelFonts: Readonly<Record<LabelRole, LabelFont>>;
  readonly labelColors: Readonly<Record<LabelRole, HexColor>>;
  readonly labelOutline: StrokeStyle;
  /** See `LabelMetrics.detailOffset`. */
  readonly labelDetailOffset: number;
}
