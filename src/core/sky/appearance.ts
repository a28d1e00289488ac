export const SKY_STYLE_IDS = ['deepSpace', 'parchment', 'technical', 'vibrant', 'clean'] as const;
export const STAR_SHAPES = ['dot', 'sparkle', 'cross', 'disc'] as const;

export type SkyStyleId = (typeof SKY_STYLE_IDS)[number];
export type StarShape = (typeof STAR_SHAPES)[number];

export const MIN_LIMIT_MAGNITUDE = -1.5;
export const MAX_LIMIT_MAGNITUDE = 6.5;
export const DEFAULT_LIMIT_MAGNITUDE = 4.5;

/** The settings that choose how the sky is drawn. */
export interface SkyAppearance {
  readonly styleId: SkyStyleId;
  readonly starShape: StarShape;
  readonly isNightMode: boolean;
}
