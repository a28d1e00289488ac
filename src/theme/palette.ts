export const DEFAULT_PALETTE = {
  background: '#030816',
  surface: '#071225',
  raised: '#0B1630',

  text: '#F8F4EA',
  secondary: '#C0C6D4',
  muted: '#A8AFBF',
  accent: '#D9A84E',
  highlight: '#FFF6D6',
  onAccent: '#17120B',
  success: '#4ADE80',
  warning: '#EF9F27',
  information: '#78C8FF',
  danger: '#FF8F80',

  /** The fill of a primary button, behind `onAccent` text. */
  accentFill: '#D9A84E',
  accentFillBorder: '#D9A84E',
  /** The fill of a secondary button or a selected option. */
  accentTint: 'rgba(217, 168, 78, 0.11)',
  accentBorder: 'rgba(217, 168, 78, 0.28)',
  accentCardBorder: 'rgba(217, 168, 78, 0.34)',
  cardFill: 'rgba(255, 255, 255, 0.05)',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  /** The inactive part of a switch, slider or gauge. */
  track: 'rgba(255, 255, 255, 0.18)',
  inactiveThumb: '#C0C6D4',
  glass: 'rgba(7, 18, 37, 0.85)',
  tabBar: 'rgba(5, 9, 20, 0.985)',
  tabBarBorder: 'rgba(217, 168, 78, 0.18)',
  backdrop: 'rgba(0, 2, 8, 0.66)',
  transparent: 'rgba(3, 8, 22, 0)',
};

export type Palette = Record<keyof typeof DEFAULT_PALETTE, string>;

/** The palette entries for text and icons. */
export type Tone = Extract<
  keyof Palette,
  | 'text'
  | 'secondary'
  | 'muted'
  | 'accent'
  | 'highlight'
  | 'onAccent'
  | 'success'
  | 'warning'
  | 'information'
  | 'danger'
>;

/** Green and blue are 0 in every entry, and fills are dim, to preserve dark adaptation. */
export const NIGHT_PALETTE: Palette = {
  background: '#000000',
  surface: '#000000',
  raised: '#120000',

  text: '#FF0000',
  secondary: '#F00000',
  muted: '#E00000',
  accent: '#FF0000',
  highlight: '#FF0000',
  onAccent: '#FF0000',
  success: '#FF0000',
  warning: '#FF0000',
  information: '#FF0000',
  danger: '#FF0000',

  accentFill: '#300000',
  accentFillBorder: '#C00000',
  accentTint: 'rgba(255, 0, 0, 0.08)',
  accentBorder: 'rgba(255, 0, 0, 0.34)',
  accentCardBorder: 'rgba(255, 0, 0, 0.42)',
  cardFill: 'rgba(255, 0, 0, 0.04)',
  cardBorder: 'rgba(255, 0, 0, 0.2)',
  track: 'rgba(255, 0, 0, 0.24)',
  inactiveThumb: '#700000',
  glass: '#000000',
  tabBar: '#000000',
  tabBarBorder: 'rgba(255, 0, 0, 0.24)',
  backdrop: 'rgba(0, 0, 0, 0.75)',
  transparent: 'rgba(0, 0, 0, 0)',
};

export function getPalette(isNightMode: boolean): Palette {
  return isNightMode ? NIGHT_PALETTE : DEFAULT_PALETTE;
}
